import {AUDIO_DIRECTORY} from '../../src/course/clipNames.js';
import {listClips} from './clipList.js';
import {getOverridesFile, getRecordingFile, PRONUNCIATIONS_DIRECTORY, RECORDINGS_DIRECTORY} from './clipPlans.js';
import {listFiles} from './files.js';
import {GENERATED_DIRECTORY, renderGeneratedFiles} from './generatedFiles.js';
import {getManifestFile, MANIFESTS_DIRECTORY} from './manifests.js';

function findUnexpectedFiles(rootDirectory, directories, expectedFiles) {
  const expectedFileSet = new Set(expectedFiles);
  return directories.flatMap(directory => listFiles(rootDirectory, directory)).filter(file => !expectedFileSet.has(file));
}

/** Build output that belongs to no lesson or clip. */
export function findOrphanOutputs(rootDirectory, lessons) {
  return findUnexpectedFiles(
    rootDirectory,
    [AUDIO_DIRECTORY, MANIFESTS_DIRECTORY, GENERATED_DIRECTORY],
    [
      ...lessons.flatMap(listClips).map(clip => clip.audioFile),
      ...lessons.map(lesson => getManifestFile(lesson.id)),
      ...renderGeneratedFiles(rootDirectory, lessons).map(([file]) => file),
    ],
  );
}

/** Authored overrides and recordings that belong to no lesson or clip. */
export function findOrphanInputs(rootDirectory, lessons) {
  return findUnexpectedFiles(
    rootDirectory,
    [PRONUNCIATIONS_DIRECTORY, RECORDINGS_DIRECTORY],
    [
      ...lessons.map(lesson => getOverridesFile(lesson.id)),
      ...lessons.flatMap(listClips).map(clip => getRecordingFile(clip.id)),
    ],
  );
}

import path from 'node:path';
import {formatJsonLines, readJsonFile, writeFileIfChanged} from './files.js';

// A manifest records the built clips of one lesson: {[clipName]: {hash, ipa}}.
export const MANIFESTS_DIRECTORY = 'content/manifests';

export function getManifestFile(lessonId) {
  return `${MANIFESTS_DIRECTORY}/${lessonId}.json`;
}

export function readManifest(rootDirectory, lessonId) {
  return readJsonFile(path.join(rootDirectory, getManifestFile(lessonId)), {});
}

export function writeManifest(rootDirectory, lessonId, manifest) {
  writeFileIfChanged(path.join(rootDirectory, getManifestFile(lessonId)), formatJsonLines(manifest));
}

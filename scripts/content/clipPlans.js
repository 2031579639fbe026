import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {VOICES} from './audio/voices.js';
import {listClips} from './clipList.js';
import {readJsonFile} from './files.js';
import {readManifest} from './manifests.js';
import {formatIpa} from './pronunciation/ipa.js';
import {pronounceClip} from './pronunciation/pronounceClip.js';
import {formatSsml} from './pronunciation/ssml.js';

// Increment after a change in scripts/content/audio/ that must rebuild every clip.
const AUDIO_FORMAT_VERSION = 1;
const HASH_LENGTH = 12;

export const PRONUNCIATIONS_DIRECTORY = 'content/pronunciations';
export const RECORDINGS_DIRECTORY = 'content/recordings';

export function getOverridesFile(lessonId) {
  return `${PRONUNCIATIONS_DIRECTORY}/${lessonId}.json`;
}

export function getRecordingFile(clipId) {
  return `${RECORDINGS_DIRECTORY}/${clipId}.wav`;
}

function computeHash(data) {
  return createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);
}

function findRecording(rootDirectory, clip) {
  const filePath = path.join(rootDirectory, getRecordingFile(clip.id));
  return fs.existsSync(filePath) ? {hash: computeHash(fs.readFileSync(filePath)), text: clip.text} : undefined;
}

function checkRecordedText(recording, builtRecording) {
  const isOutdated = recording && recording.hash === builtRecording?.hash && recording.text !== builtRecording.text;
  return isOutdated ? [`the recording says "${builtRecording.text}"; record the new text or delete the recording`] : [];
}

function planClip(rootDirectory, clip, lexicon, overrides, builtEntry) {
  const {sentences, errors} = pronounceClip(clip, lexicon, overrides);
  const recording = findRecording(rootDirectory, clip);
  const utterances = sentences.map(sentence => ({ssml: formatSsml(sentence), isRising: sentence.isRising}));
  const hash = computeHash(JSON.stringify([AUDIO_FORMAT_VERSION, recording?.hash ?? [VOICES[clip.voice].profile, utterances]]));
  return {
    ...clip,
    sentences,
    utterances,
    builtEntry,
    entry: {hash, ipa: formatIpa(sentences), recording},
    hasAudioFile: fs.existsSync(path.join(rootDirectory, clip.audioFile)),
    errors: [...errors, ...checkRecordedText(recording, builtEntry?.recording)],
  };
}

/**
 * Works out, without an audio tool, what each clip of a lesson must be. A plan's
 * `entry` is the expected manifest entry, and `builtEntry` the stored one.
 */
export function planLessonClips(rootDirectory, lesson, lexicon) {
  const overridesFile = getOverridesFile(lesson.id);
  const overridesByClipName = readJsonFile(path.join(rootDirectory, overridesFile), {});
  const manifest = readManifest(rootDirectory, lesson.id);
  const plans = listClips(lesson).map(clip =>
    planClip(rootDirectory, clip, lexicon, overridesByClipName[clip.name], manifest[clip.name]),
  );
  const findings = [
    ...plans.flatMap(({key, errors}) => errors.map(message => ({file: lesson.file, key, message}))),
    ...Object.keys(overridesByClipName)
      .filter(name => !plans.some(plan => plan.name === name))
      .map(key => ({file: overridesFile, key, message: 'names no clip of the lesson'})),
  ];
  return {plans: plans.filter(plan => plan.errors.length === 0), findings};
}

import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {getRecordingFile} from '../clipPlans.js';
import {writeFileAtomically} from '../files.js';
import {normalizeLoudness} from './loudness.js';
import {concatenateSamples, createSilence, parseWav, SAMPLE_RATE, trimSilence} from './pcm.js';
import {runTool, withTemporaryDirectory} from './runTool.js';
import {VOICES} from './voices.js';


const LEADING_SECONDS = 0.04;
const TRAILING_SECONDS = 0.1;
const SENTENCE_PAUSE_SECONDS = 0.35;
const PITCH_SCRIPT_PATH = fileURLToPath(new URL('raise-final-pitch.praat', import.meta.url));
const PCM_FORMAT = ['-ar', SAMPLE_RATE, '-ac', 1];
const MP3_FORMAT = '-c:a libmp3lame -b:a 32k -fflags +bitexact -flags:a +bitexact -map_metadata -1'.split(' ');

async function synthesizeUtterance({ssml, isRising}, voice, wavPath) {
  const {profile, pitchRange} = VOICES[voice];
  const ssmlPath = `${wavPath}.ssml`;
  fs.writeFileSync(ssmlPath, ssml);
  await runTool('RHVoice-test', ['-s', '-p', profile, '-q', 'max', '-R', SAMPLE_RATE, '-i', ssmlPath, '-o', wavPath]);
  if (isRising) {
    await runTool('praat', ['--no-pref-files', '--run', PITCH_SCRIPT_PATH, wavPath, ...pitchRange]);
  }
  return trimSilence(parseWav(fs.readFileSync(wavPath)));
}

async function synthesizeClip({utterances, voice}, basePath) {
  const parts = [];
  for (const [index, utterance] of utterances.entries()) {
    const samples = await synthesizeUtterance(utterance, voice, `${basePath}.${index}.wav`);
    parts.push(createSilence(index === 0 ? 0 : SENTENCE_PAUSE_SECONDS), samples);
  }
  return concatenateSamples(parts);
}

async function decodeRecording(recordingPath, basePath) {
  const wavPath = `${basePath}.wav`;
  await runTool('ffmpeg', ['-v', 'error', '-i', recordingPath, ...PCM_FORMAT, '-map_metadata', -1, wavPath]);
  return trimSilence(parseWav(fs.readFileSync(wavPath)));
}

async function renderPcm(rootDirectory, plan, basePath) {
  const samples = plan.entry.recording
    ? await decodeRecording(path.join(rootDirectory, getRecordingFile(plan.id)), basePath)
    : await synthesizeClip(plan, basePath);
  if (samples.every(sample => sample === 0)) {
    throw new Error(`Clip ${plan.id} is silent`);
  }
  return concatenateSamples([createSilence(LEADING_SECONDS), normalizeLoudness(samples), createSilence(TRAILING_SECONDS)]);
}

/** Writes the MP3 file of each plan. One ffmpeg process encodes them all. */
export function renderClips(rootDirectory, plans) {
  return withTemporaryDirectory(async directory => {
    const getBasePath = plan => path.join(directory, plan.id);
    for (const plan of plans) {
      fs.writeFileSync(`${getBasePath(plan)}.pcm`, await renderPcm(rootDirectory, plan, getBasePath(plan)));
    }
    await runTool('ffmpeg', [
      ...['-v', 'error'],
      ...plans.flatMap(plan => ['-f', 's16le', ...PCM_FORMAT, '-i', `${getBasePath(plan)}.pcm`]),
      ...plans.flatMap((plan, index) => ['-map', index, ...MP3_FORMAT, `${getBasePath(plan)}.mp3`]),
    ]);
    for (const plan of plans) {
      writeFileAtomically(path.join(rootDirectory, plan.audioFile), fs.readFileSync(`${getBasePath(plan)}.mp3`));
    }
  });
}

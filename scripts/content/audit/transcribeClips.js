import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {runTool, withTemporaryDirectory} from '../audio/runTool.js';

// Where Debian's pocketsphinx-en-us package installs the model.
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const MODEL_ARGUMENTS = [
  ...['-hmm', `${MODEL_DIRECTORY}/en-us`],
  ...['-lm', `${MODEL_DIRECTORY}/en-us.lm.bin`],
  ...['-dict', `${MODEL_DIRECTORY}/cmudict-en-us.dict`],
];
// The acoustic model expects 16 kHz audio with silence around the speech.
const DECODE_ARGUMENTS = '-af adelay=150,apad=pad_dur=0.1 -ar 16000 -f s16le'.split(' ');

/** Returns PocketSphinx's transcript of each audio file, in order. */
export function transcribeFiles(audioPaths) {
  return withTemporaryDirectory(async directory => {
    const controlPath = path.join(directory, 'control.txt');
    const hypothesisPath = path.join(directory, 'hypotheses.txt');
    fs.writeFileSync(controlPath, audioPaths.map((_, index) => `${index}\n`).join(''));
    await runTool('ffmpeg', [
      ...['-v', 'error'],
      ...audioPaths.flatMap(audioPath => ['-i', audioPath]),
      ...audioPaths.flatMap((_, index) => ['-map', index, ...DECODE_ARGUMENTS, path.join(directory, `${index}.raw`)]),
    ]);
    await runTool('pocketsphinx_batch', [
      ...MODEL_ARGUMENTS,
      ...['-adcin', 'yes', '-cepdir', directory, '-cepext', '.raw'],
      ...['-ctl', controlPath, '-hyp', hypothesisPath, '-logfn', os.devNull],
    ]);
    // Each line is "the transcript (utteranceId score)".
    return fs.readFileSync(hypothesisPath, 'utf8').trimEnd().split('\n').map(line => line.replace(/ ?\(.*/, ''));
  });
}

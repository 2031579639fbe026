import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {UtteranceBuffer} from '../../server/call/UtteranceBuffer.js';
import {
  buildPcm,
  buildSilence,
  buildSpeech,
  SAMPLE_RATE,
  splitFrames,
} from './support/audioBuilders.js';

function fillBuffer(parts, {sampleRate = SAMPLE_RATE, frameByteCount} = {}) {
  const buffer = new UtteranceBuffer(sampleRate);
  for (const frame of splitFrames(Buffer.concat(parts), frameByteCount)) {
    buffer.appendFrame(frame);
  }
  return buffer;
}

const NON_SPEECH = [
  ['a steady hum', [buildSpeech(3, 900)]],
  ['a DC offset', [buildSilence(0.5), buildPcm(2, () => 5000)]],
  ['a click', [buildSilence(0.5), buildSpeech(0.04, 20000), buildSilence(0.5)]],
];

for (const [description, parts] of NON_SPEECH) {
  test(`${description} is not speech`, () => {
    assert.equal(fillBuffer(parts).takeUtterance(), null);
  });
}

test('a quiet voice in a quiet room is speech', () => {
  const buffer = fillBuffer([buildSpeech(0.3, 20), buildSpeech(0.3, 300)]);

  assert.notEqual(buffer.takeUtterance(), null);
});

test('a turn ends in a noisy room', () => {
  const buffer = fillBuffer([
    buildSpeech(1, 600),
    buildSpeech(1),
    buildSpeech(1.3, 600),
  ]);

  assert.ok(buffer.isFollowedBySilence);
});

test('only the last second of a long wait is kept', () => {
  const {pcm} = fillBuffer([buildSilence(90), buildSpeech(1)]).takeUtterance();

  assert.equal(pcm.length, 2 * SAMPLE_RATE * 2);
});

test('the end of a turn is found at any sample rate and frame size', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(8000, 16000, 22050, 44100, 48000),
      fc.integer({min: 16, max: 32768}),
      (sampleRate, frameSampleCount) => {
        const isEndedAfter = pauseSeconds =>
          fillBuffer(
            [
              buildSpeech(0.4, 8000, sampleRate),
              buildSpeech(pauseSeconds, 0, sampleRate),
            ],
            {
              sampleRate,
              frameByteCount: frameSampleCount * 2,
            },
          ).isFollowedBySilence;

        return !isEndedAfter(1.1) && isEndedAfter(1.3);
      },
    ),
    {seed: 5, numRuns: 50},
  );
});

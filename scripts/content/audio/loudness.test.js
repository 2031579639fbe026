import {measureLoudness, normalizeLoudness} from './loudness.js';
import {concatenateSamples, countSamples, createSilence, FULL_SCALE, SAMPLE_RATE, trimSilence} from './pcm.js';

function createTone(seconds, amplitude) {
  return Int16Array.from({length: countSamples(seconds)}, (_, index) =>
    Math.round(amplitude * FULL_SCALE * Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE)),
  );
}

test("a full-scale 997 Hz tone measures the standard's -3.01 LUFS", () => {
  expect(measureLoudness(createTone(2, 1))).toBeCloseTo(-3.01, 1);
});

test.each([0.2, 3])('normalises a clip of %s s to -19 LUFS', seconds => {
  expect(measureLoudness(normalizeLoudness(createTone(seconds, 0.02)))).toBeCloseTo(-19, 1);
});

test('normalisation does not clip a peak', () => {
  const samples = createTone(2, 0.01);
  samples[100] = FULL_SCALE / 2;

  expect(normalizeLoudness(samples)[100]).toBe(Math.round(FULL_SCALE * 0.95));
});

test('trimming removes outer silence and keeps a pause', () => {
  const speech = concatenateSamples([Int16Array.of(900), createSilence(0.1), Int16Array.of(-900)]);

  expect(trimSilence(concatenateSamples([createSilence(1), speech, createSilence(1)]))).toEqual(speech);
});

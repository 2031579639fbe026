import {getLevel, resampleForCall} from './coachPcm.js';

test.each([8000, 22050, 44100, 48000])(
  '100 ms at %i Hz becomes 1,600 samples of the same amplitude',
  sampleRate => {
    const samples = new Int16Array(sampleRate / 10).fill(-32768);

    expect(resampleForCall(samples, sampleRate)).toEqual(
      new Int16Array(1600).fill(-32768),
    );
  },
);

test.each([
  [[], 0],
  [[0, 0], 0],
  [[32767, -32768], 1],
])('the level of %j is %i', (samples, expectedLevel) => {
  expect(getLevel(Int16Array.from(samples))).toBe(expectedLevel);
});

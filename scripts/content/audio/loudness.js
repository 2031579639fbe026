import {countSamples, FULL_SCALE, getPeak} from './pcm.js';

// ffmpeg's loudnorm needs a second pass to stay linear and cannot measure a
// word shorter than one block, so loudness (ITU-R BS.1770) is measured here.
const TARGET_LUFS = -19;
const MAX_PEAK = FULL_SCALE * 0.95;
const BLOCK_SECONDS = 0.4;
const BLOCK_STEP_SECONDS = 0.1;
const RELATIVE_GATE_RATIO = 0.1;
const LOUDNESS_OFFSET = -0.691;

// The standard's high-shelf and high-pass stages at 24 kHz, as [b0, b1, b2, a1, a2].
const K_WEIGHTING_STAGES = [[1.4879002, -2.2462055, 0.9049091, -1.3902346, 0.5368385], [1, -2, 1, -1.9801441, 0.9802428]];

function applyBiquad(input, [b0, b1, b2, a1, a2]) {
  const output = new Float64Array(input.length);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < input.length; index += 1) {
    output[index] = b0 * input[index] + firstState;
    firstState = b1 * input[index] - a1 * output[index] + secondState;
    secondState = b2 * input[index] - a2 * output[index];
  }
  return output;
}

const getMean = values => values.reduce((sum, value) => sum + value, 0) / values.length;

export function measureLoudness(samples) {
  const squares = K_WEIGHTING_STAGES.reduce(applyBiquad, samples).map(value => (value / FULL_SCALE) ** 2);
  const blockLength = Math.min(countSamples(BLOCK_SECONDS), squares.length);
  const blockPowers = [];
  for (let start = 0; start + blockLength <= squares.length; start += countSamples(BLOCK_STEP_SECONDS)) {
    blockPowers.push(getMean(squares.subarray(start, start + blockLength)));
  }
  const gate = getMean(blockPowers) * RELATIVE_GATE_RATIO;
  return LOUDNESS_OFFSET + 10 * Math.log10(getMean(blockPowers.filter(power => power > gate)));
}

/** Scales to the target loudness, or as near to it as is possible without clipping. */
export function normalizeLoudness(samples) {
  const gain = Math.min(10 ** ((TARGET_LUFS - measureLoudness(samples)) / 20), MAX_PEAK / getPeak(samples));
  return samples.map(sample => Math.round(sample * gain));
}

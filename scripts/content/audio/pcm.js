// Audio passes between the tools as an Int16Array of mono samples.
export const SAMPLE_RATE = 24000;
export const FULL_SCALE = 32767;

const SILENCE_THRESHOLD_RATIO = 0.004;
const WAV_CHUNK_HEADER_LENGTH = 8;

export function countSamples(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function parseWav(buffer) {
  const dataOffset = buffer.indexOf('data') + WAV_CHUNK_HEADER_LENGTH;
  return new Int16Array(Uint8Array.from(buffer.subarray(dataOffset)).buffer);
}

export function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function trimSilence(samples) {
  const threshold = getPeak(samples) * SILENCE_THRESHOLD_RATIO;
  const isAudible = sample => Math.abs(sample) > threshold;
  return samples.subarray(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

export function createSilence(seconds) {
  return new Int16Array(countSamples(seconds));
}

export function concatenateSamples(parts) {
  const samples = new Int16Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export const CALL_SAMPLE_RATE = 16000;

const FULL_SCALE = 32768;
const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -20;

/** Converts 16-bit mono samples to CALL_SAMPLE_RATE; averaging limits aliasing. */
export function resampleForCall(samples, sampleRate) {
  if (sampleRate === CALL_SAMPLE_RATE) {
    return samples;
  }
  const ratio = sampleRate / CALL_SAMPLE_RATE;
  const output = new Int16Array(Math.floor(samples.length / ratio));
  for (let index = 0; index < output.length; index += 1) {
    const start = Math.floor(index * ratio);
    const end = Math.max(start + 1, Math.floor((index + 1) * ratio));
    let sum = 0;
    for (let sourceIndex = start; sourceIndex < end; sourceIndex += 1) {
      sum += samples[sourceIndex];
    }
    output[index] = sum / (end - start);
  }
  return output;
}

/** Returns the loudness of 16-bit samples, from 0 to 1. */
export function getLevel(samples) {
  const squareSum = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const rms = Math.sqrt(squareSum / Math.max(1, samples.length));
  const dbfs = 20 * Math.log10(rms / FULL_SCALE);
  const level = (dbfs - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS);
  return Math.min(1, Math.max(0, level));
}

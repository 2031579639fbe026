export const SAMPLE_RATE = 16000;

export function buildPcm(seconds, getSample, sampleRate = SAMPLE_RATE) {
  const samples = Int16Array.from(
    {length: Math.round(seconds * sampleRate)},
    (_, index) => getSample(index / sampleRate),
  );
  return Buffer.from(samples.buffer);
}

export function buildSpeech(
  seconds,
  amplitude = 8000,
  sampleRate = SAMPLE_RATE,
) {
  return buildPcm(
    seconds,
    time => amplitude * Math.sin(2 * Math.PI * 200 * time),
    sampleRate,
  );
}

export function buildSilence(seconds) {
  return buildPcm(seconds, () => 0);
}

export function splitFrames(pcm, frameByteCount = 3200) {
  return Array.from(
    {length: Math.ceil(pcm.length / frameByteCount)},
    (_, index) =>
      pcm.subarray(index * frameByteCount, (index + 1) * frameByteCount),
  );
}

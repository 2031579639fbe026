import {BYTES_PER_SAMPLE} from '../wav.js';

const WINDOW_MS = 20;
const NOISE_HISTORY_WINDOW_COUNT = 150;
const SPEECH_TO_NOISE_RATIO = 3;
// RMS levels of 16-bit samples: about -47 and -27 dBFS.
const MIN_SPEECH_THRESHOLD = 150;
const MAX_SPEECH_THRESHOLD = 1500;
// A click or a tap on the phone is shorter than this.
const MIN_SPEECH_RUN_MS = 100;

/** Finds speech by its level over the quietest 20 ms of the last three seconds. */
export class SpeechDetector {
  #windowSampleCount;
  #sampleCount = 0;
  #sum = 0;
  #squareSum = 0;
  #recentLevels = [];
  #loudRunMs = 0;

  /** Whether speech has occurred since the last reset. */
  hasSpeech = false;
  /** The duration of the audio after the latest speech. */
  trailingSilenceMs = 0;

  constructor(sampleRate) {
    this.#windowSampleCount = Math.round((sampleRate * WINDOW_MS) / 1000);
  }

  /** Returns whether `pcm` holds speech. */
  analyzeFrame(pcm) {
    let isSpeechFrame = false;
    let offset = 0;
    while (offset < pcm.length) {
      const missingCount = this.#windowSampleCount - this.#sampleCount;
      const endOffset = offset + missingCount * BYTES_PER_SAMPLE;
      this.#addSamples(pcm.subarray(offset, endOffset));
      offset = endOffset;
      if (this.#sampleCount === this.#windowSampleCount) {
        isSpeechFrame = this.#classifyWindow() || isSpeechFrame;
      }
    }
    return isSpeechFrame;
  }

  /** Starts a new utterance and keeps the noise estimate. */
  reset() {
    this.hasSpeech = false;
    this.trailingSilenceMs = 0;
    this.#loudRunMs = 0;
  }

  #addSamples(pcm) {
    const view = new DataView(pcm.buffer, pcm.byteOffset, pcm.length);
    let sum = 0;
    let squareSum = 0;
    for (let offset = 0; offset < pcm.length; offset += BYTES_PER_SAMPLE) {
      const sample = view.getInt16(offset, true);
      sum += sample;
      squareSum += sample * sample;
    }
    this.#sum += sum;
    this.#squareSum += squareSum;
    this.#sampleCount += pcm.length / BYTES_PER_SAMPLE;
  }

  // The standard deviation is the RMS level without a microphone's DC offset.
  #takeWindowLevel() {
    const mean = this.#sum / this.#sampleCount;
    const variance = this.#squareSum / this.#sampleCount - mean * mean;
    this.#sum = 0;
    this.#squareSum = 0;
    this.#sampleCount = 0;
    return Math.sqrt(Math.max(0, variance));
  }

  #classifyWindow() {
    const level = this.#takeWindowLevel();
    this.#recentLevels.push(level);
    if (this.#recentLevels.length > NOISE_HISTORY_WINDOW_COUNT) {
      this.#recentLevels.shift();
    }
    const noiseLevel = this.#recentLevels.reduce((minimum, recentLevel) =>
      Math.min(minimum, recentLevel),
    );
    const threshold = Math.min(
      MAX_SPEECH_THRESHOLD,
      Math.max(MIN_SPEECH_THRESHOLD, noiseLevel * SPEECH_TO_NOISE_RATIO),
    );

    this.#loudRunMs = level >= threshold ? this.#loudRunMs + WINDOW_MS : 0;
    const isSpeech = this.#loudRunMs >= MIN_SPEECH_RUN_MS;
    this.hasSpeech ||= isSpeech;
    this.trailingSilenceMs = isSpeech ? 0 : this.trailingSilenceMs + WINDOW_MS;
    return isSpeech;
  }
}

import {
  AUTO_TURN_SILENCE_MS,
  MAX_UTTERANCE_SECONDS,
} from '../../protocol/limits.js';
import {BYTES_PER_SAMPLE} from '../wav.js';
import {SpeechDetector} from './SpeechDetector.js';

// Kept from before the detected speech, which can miss a quiet first word.
const PRE_ROLL_SECONDS = 1;

/** Collects the PCM of one learner turn. */
export class UtteranceBuffer {
  #sampleRate;
  #bytesPerSecond;
  #detector;
  #frames = [];
  #byteCount = 0;

  /** The duration of all utterances taken so far. */
  takenSeconds = 0;

  constructor(sampleRate) {
    this.#sampleRate = sampleRate;
    this.#bytesPerSecond = sampleRate * BYTES_PER_SAMPLE;
    this.#detector = new SpeechDetector(sampleRate);
  }

  get isFull() {
    return this.#byteCount >= MAX_UTTERANCE_SECONDS * this.#bytesPerSecond;
  }

  get isFollowedBySilence() {
    return (
      this.#detector.hasSpeech &&
      this.#detector.trailingSilenceMs >= AUTO_TURN_SILENCE_MS
    );
  }

  /** Returns whether `pcm` holds speech. */
  appendFrame(pcm) {
    if (pcm.length === 0) {
      return false;
    }
    const isSpeechFrame = this.#detector.analyzeFrame(pcm);
    this.#frames.push(pcm);
    this.#byteCount += pcm.length;
    if (!this.#detector.hasSpeech) {
      this.#discardLeadingSilence();
    }
    return isSpeechFrame;
  }

  /** Empties the buffer. Returns `{pcm, sampleRate}`, or null without speech. */
  takeUtterance() {
    const {hasSpeech} = this.#detector;
    const pcm = Buffer.concat(
      this.#frames,
      Math.min(this.#byteCount, MAX_UTTERANCE_SECONDS * this.#bytesPerSecond),
    );
    this.#frames = [];
    this.#byteCount = 0;
    this.#detector.reset();
    if (!hasSpeech) {
      return null;
    }
    this.takenSeconds += pcm.length / this.#bytesPerSecond;
    return {pcm, sampleRate: this.#sampleRate};
  }

  #discardLeadingSilence() {
    const preRollByteCount = PRE_ROLL_SECONDS * this.#bytesPerSecond;
    while (this.#byteCount - this.#frames[0].length >= preRollByteCount) {
      this.#byteCount -= this.#frames.shift().length;
    }
  }
}

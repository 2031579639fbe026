import {LRUCache} from 'lru-cache';
import {BYTES_PER_SAMPLE, encodeWav} from '../../server/wav.js';

const SAMPLE_RATE = 16000;
const WORD_MS = 120;
const WORD_SAMPLE_COUNT = (SAMPLE_RATE * WORD_MS) / 1000;
const AMPLITUDE = 8000;
const BASE_FREQUENCIES = {female: 440, male: 294};
const MAX_SESSION_COUNT = 100;

// Each has an error that ScriptedCoachModel corrects.
const LEARNER_LINES = [
  'I want discuss about the plan. Why did the date change?',
  'It depend of the team, but we can start with one part.',
  'I am agree. I will send you the details today.',
];

/** Returns one tone per word, with a pitch that follows the word's length. */
function createTones(words, baseFrequency) {
  const pcm = Buffer.alloc(words.length * WORD_SAMPLE_COUNT * BYTES_PER_SAMPLE);
  let offset = 0;
  for (const word of words) {
    const frequency = baseFrequency * 2 ** ((word.length % 6) / 12);
    for (let index = 0; index < WORD_SAMPLE_COUNT; index += 1) {
      const envelope = Math.sin((Math.PI * index) / WORD_SAMPLE_COUNT);
      const wave = Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
      offset = pcm.writeInt16LE(
        Math.round(AMPLITUDE * envelope * wave),
        offset,
      );
    }
  }
  return pcm;
}

export class ScriptedSpeechModel {
  #utteranceCounts = new LRUCache({max: MAX_SESSION_COUNT});

  async transcribeSpeech(utterance, {sessionId}) {
    const utteranceCount = this.#utteranceCounts.get(sessionId) ?? 0;
    this.#utteranceCounts.set(sessionId, utteranceCount + 1);
    return LEARNER_LINES[utteranceCount % LEARNER_LINES.length];
  }

  async synthesizeSpeech({text, voice}) {
    const words = text.split(/\s+/);
    const pcm = createTones(words, BASE_FREQUENCIES[voice]);
    return {
      mimeType: 'audio/wav',
      audio: encodeWav({pcm, sampleRate: SAMPLE_RATE}),
      durationMs: words.length * WORD_MS,
    };
  }
}

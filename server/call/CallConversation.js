import {limitReplyLength, truncateTurn} from '../conversation/turns.js';
import {splitSentences} from './splitSentences.js';

/** A call's transcript, and the model requests that extend it. */
export class CallConversation {
  #coachModel;
  #speechModel;
  #coachCase;
  #sessionId;

  turns;

  constructor({coachModel, speechModel}, {coachCase, sessionId, turns}) {
    this.#coachModel = coachModel;
    this.#speechModel = speechModel;
    this.#coachCase = coachCase;
    this.#sessionId = sessionId;
    this.turns = turns;
  }

  get isReplyDue() {
    return this.turns.at(-1)?.role !== 'ai';
  }

  /** Appends the learner's turn and returns its text, or '' without words. */
  async transcribeTurn(utterance, signal) {
    const text = truncateTurn(
      await this.#speechModel.transcribeSpeech(utterance, {
        sessionId: this.#sessionId,
        signal,
      }),
    );
    if (text !== '') {
      this.turns.push({role: 'user', text});
    }
    return text;
  }

  /**
   * Synthesizes each sentence while the model writes the next, and passes the
   * clips to `onSegment` in order. The transcript keeps only delivered sentences.
   */
  async speakReply({signal, onSegment}) {
    const requestOptions = {sessionId: this.#sessionId, signal};
    const getClip = this.#createClipCache(requestOptions);
    const sentences = splitSentences(
      this.#streamReplyText(requestOptions),
      getClip,
    );
    const deliveredSentences = [];
    let delivery = Promise.resolve();
    try {
      for await (const text of sentences) {
        delivery = Promise.all([getClip(text), delivery]).then(([clip]) => {
          signal.throwIfAborted();
          deliveredSentences.push(text);
          onSegment(text, clip);
        });
        // A failure is awaited after the loop and must not be unhandled until then.
        delivery.catch(() => {});
      }
      await delivery;
    } finally {
      if (deliveredSentences.length > 0) {
        this.turns.push({role: 'ai', text: deliveredSentences.join(' ')});
      }
    }
  }

  // Lets synthesis start on a probable sentence, one token before it is confirmed.
  #createClipCache(requestOptions) {
    const clips = new Map();
    return text => {
      if (!clips.has(text)) {
        const clip = this.#speechModel.synthesizeSpeech(
          {text, voice: this.#coachCase.voice},
          requestOptions,
        );
        // The clip of a sentence that turns out to continue is never awaited.
        clip.catch(() => {});
        clips.set(text, clip);
      }
      return clips.get(text);
    };
  }

  #streamReplyText(requestOptions) {
    if (this.turns.length === 0) {
      return [this.#coachCase.initialMessage];
    }
    return limitReplyLength(
      this.#coachModel.streamReply(
        {coachCase: this.#coachCase, turns: [...this.turns]},
        requestOptions,
      ),
    );
  }
}

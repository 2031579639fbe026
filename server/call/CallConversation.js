import {limitReplyLength, truncateTurn} from '../conversation/turns.js';
import {splitSentences} from './splitSentences.js';

/** Calls `onClip` in sentence order. Rejects on a failed clip even if `sentences` stalls. */
function deliverClips(sentences, getClip, onClip) {
  return new Promise((resolve, reject) => {
    async function queueDeliveries() {
      let delivery = Promise.resolve();
      for await (const text of sentences) {
        delivery = Promise.all([getClip(text), delivery]).then(([clip]) =>
          onClip(text, clip),
        );
        delivery.catch(reject);
      }
      await delivery;
    }
    queueDeliveries().then(resolve, reject);
  });
}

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
    try {
      await deliverClips(sentences, getClip, (text, clip) => {
        signal.throwIfAborted();
        deliveredSentences.push(text);
        onSegment(text, clip);
      });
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

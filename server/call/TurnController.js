import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {MAX_UTTERANCE_SECONDS} from '../../protocol/limits.js';
import {CoachError} from '../CoachError.js';
import {UtteranceBuffer} from './UtteranceBuffer.js';

// Only call time is metered, so this bounds the audio sent for transcription.
const MAX_AUDIO_LEAD_SECONDS = 2 * MAX_UTTERANCE_SECONDS;

/** Half-duplex turn-taking: listens to the learner, or answers, never both. */
export class TurnController {
  #clock;
  #callSocket;
  #meter;
  #conversation;
  #listener;
  #utteranceBuffer;
  #replyController = null;
  #pendingResponse = Promise.resolve();
  #silenceStartTime;

  turnMode;

  /** `listener` has `onAnswer`, `onTurnLimit` and `onError`. */
  constructor({clock, callSocket, meter, conversation, listener}, settings) {
    this.#clock = clock;
    this.#callSocket = callSocket;
    this.#meter = meter;
    this.#conversation = conversation;
    this.#listener = listener;
    this.#utteranceBuffer = new UtteranceBuffer(settings.sampleRate);
    this.#silenceStartTime = clock.getTime();
    this.turnMode = settings.turnMode;
  }

  /** The time since either side last spoke; negative while clips still play. */
  get silenceMs() {
    return this.#isListening
      ? this.#clock.getTime() - this.#silenceStartTime
      : 0;
  }

  get #isListening() {
    return this.#replyController === null;
  }

  start() {
    const {isReplyDue, turns} = this.#conversation;
    if (!this.#meter.hasRepliesRemaining) {
      this.#listener.onTurnLimit();
      return;
    }
    if (isReplyDue && turns.length > 0) {
      this.#meter.countReply();
    }
    this.#queueResponse(signal => this.#sendReply(signal));
  }

  receiveAudio(pcm) {
    if (!this.#isListening) {
      return;
    }
    if (this.#utteranceBuffer.appendFrame(pcm)) {
      this.#silenceStartTime = this.#clock.getTime();
    }
    if (this.#utteranceBuffer.isFull) {
      this.#callSocket.send('error', {
        code: ERROR_CODES.utteranceTooLong,
        message: `The utterance reached ${MAX_UTTERANCE_SECONDS} s and was ended there.`,
      });
      this.endTurn();
    } else if (
      this.turnMode === 'autoTurn' &&
      this.#utteranceBuffer.isFollowedBySilence
    ) {
      this.endTurn();
    }
  }

  endTurn() {
    if (!this.#isListening) {
      return;
    }
    const utterance = this.#takeUtterance();
    if (!utterance) {
      this.#sendNoSpeech();
      return;
    }
    const audioLeadSeconds =
      this.#utteranceBuffer.takenSeconds - this.#meter.elapsedSeconds;
    if (audioLeadSeconds > MAX_AUDIO_LEAD_SECONDS) {
      throw new CoachError(
        ERROR_CODES.invalidRequest,
        `The audio is more than ${MAX_AUDIO_LEAD_SECONDS} s ahead of real time.`,
      );
    }
    this.#queueResponse(async signal => {
      if (await this.#sendTranscript(utterance)) {
        await this.#sendReply(signal);
      } else {
        this.#sendNoSpeech();
      }
    });
  }

  interruptReply() {
    this.#replyController?.abort();
    this.#replyController = null;
    this.#silenceStartTime = this.#clock.getTime();
  }

  /** Aborts the reply, and resolves once the last utterance is transcribed. */
  async finish() {
    this.interruptReply();
    const utterance = this.#takeUtterance();
    await this.#pendingResponse;
    if (utterance) {
      await this.#sendTranscript(utterance).catch(this.#listener.onError);
    }
  }

  #takeUtterance() {
    const utterance = this.#utteranceBuffer.takeUtterance();
    if (!utterance || !this.#meter.hasRepliesRemaining) {
      return null;
    }
    this.#meter.countReply();
    return utterance;
  }

  // Responses run in order, since an interrupted one may still be transcribing.
  #queueResponse(respond) {
    const controller = new AbortController();
    this.#replyController = controller;
    this.#pendingResponse = this.#pendingResponse
      .then(() => respond(controller.signal))
      .catch(error => {
        controller.abort();
        this.#listener.onError(error);
      })
      .then(() => {
        const isLatestResponse =
          this.#isListening || this.#replyController === controller;
        if (isLatestResponse) {
          this.#replyController = null;
          if (!this.#meter.hasRepliesRemaining) {
            this.#listener.onTurnLimit();
          }
        }
      });
  }

  // An interrupt does not abort transcription, so the learner's turn is kept.
  async #sendTranscript(utterance) {
    const text = await this.#conversation.transcribeTurn(
      utterance,
      this.#callSocket.disconnectSignal,
    );
    if (text !== '') {
      this.#callSocket.send('userTranscript', {text});
    }
    return text !== '';
  }

  async #sendReply(signal) {
    try {
      if (this.#conversation.isReplyDue && !signal.aborted) {
        await this.#conversation.speakReply({
          signal,
          onSegment: (text, clip) => this.#sendSegment(text, clip),
        });
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
    this.#callSocket.send('replyComplete');
    this.#listener.onAnswer();
  }

  #sendSegment(text, {mimeType, audio, durationMs}) {
    this.#callSocket.sendSegment({text, mimeType, audio});
    this.#silenceStartTime =
      Math.max(this.#silenceStartTime, this.#clock.getTime()) + durationMs;
    this.#listener.onAnswer();
  }

  #sendNoSpeech() {
    this.#callSocket.send('error', {
      code: ERROR_CODES.noSpeech,
      message: 'The turn contained no speech.',
    });
  }
}

import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CALL_SILENCE_TIMEOUT_SECONDS} from '../../protocol/limits.js';
import {CoachError} from '../CoachError.js';
import {
  evaluateSession,
  UNSCORED_RESULT,
} from '../conversation/evaluateSession.js';
import {getLearnerTurns} from '../conversation/turns.js';
import {reportError} from '../errorHandling.js';
import {
  createSessionLimitError,
  reserveEvaluation,
} from '../usage/requestCounters.js';
import {CallConversation} from './CallConversation.js';
import {CallMeter} from './CallMeter.js';
import {TurnController} from './TurnController.js';

const START_TIMEOUT_MS = 10_000;

function createSequenceError(message) {
  return new CoachError(ERROR_CODES.invalidRequest, message);
}

/** One connection of a call, from its lease to its result. */
export class CallSession {
  #dependencies;
  #callSocket;
  #log;
  #session;
  #coachCase;
  #meter;
  #conversation = null;
  #turnController = null;
  #cancelStartTimeout;
  #resolveOutcome;
  #isLive = true;

  constructor(dependencies, {callSocket, lease, log}) {
    this.#dependencies = dependencies;
    this.#callSocket = callSocket;
    this.#log = log;
    this.#session = lease.session;
    this.#coachCase = dependencies.caseCatalog.getCase(lease.session.caseId);
    this.#meter = new CallMeter(dependencies, lease);
  }

  /** Resolves after sending the result. Rejects if the call or its scoring fails. */
  async run() {
    const {endReason, error} = await this.#waitForOutcome();
    this.#cancelStartTimeout();
    this.#meter.stop();

    if (error) {
      this.#turnController?.interruptReply();
      // Released before the error is sent, so that the client can retry at once.
      await this.#meter.releaseLease({isRefundable: true});
      throw error;
    }

    const {secondsUsed} = this.#meter.getUsage();
    this.#callSocket.send('callEnded', {secondsUsed, endReason});
    await Promise.all([
      this.#turnController?.finish(),
      this.#meter.releaseLease({isRefundable: false}),
    ]);
    const result = await this.#evaluateCall();
    this.#callSocket.send('result', {...result, secondsUsed, endReason});
  }

  /** Ends a live call as failed. A call that is being scored continues. */
  fail(error) {
    this.#end({error});
  }

  #end(outcome) {
    this.#isLive = false;
    this.#resolveOutcome(outcome);
  }

  #waitForOutcome() {
    const {clock} = this.#dependencies;
    const {disconnectSignal} = this.#callSocket;
    const outcome = new Promise(resolve => {
      this.#resolveOutcome = resolve;
    });

    this.#meter.startRenewing(error => this.fail(error));
    this.#cancelStartTimeout = clock.startTimer(() => {
      this.fail(
        createSequenceError(`No startSession within ${START_TIMEOUT_MS} ms.`),
      );
    }, START_TIMEOUT_MS);
    disconnectSignal.addEventListener('abort', () =>
      this.fail(disconnectSignal.reason),
    );
    if (disconnectSignal.aborted) {
      this.fail(disconnectSignal.reason);
    }
    this.#callSocket.listen({
      clock,
      onMessage: message => this.#isLive && this.#handleMessage(message),
      onError: error => this.fail(error),
    });
    return outcome;
  }

  #handleMessage(message) {
    if (message.type === 'endSession') {
      this.#end({endReason: 'hangUp'});
      return;
    }
    if ((message.type === 'startSession') !== (this.#turnController === null)) {
      throw createSequenceError('startSession must be sent first and once.');
    }
    switch (message.type) {
      case 'startSession':
        this.#startConversation(message);
        break;
      case 'audio':
        this.#turnController.receiveAudio(message.pcm);
        break;
      case 'endTurn':
        this.#turnController.endTurn();
        break;
      case 'interruptReply':
        this.#turnController.interruptReply();
        break;
      case 'setTurnMode':
        this.#turnController.turnMode = message.turnMode;
        break;
    }
  }

  #startConversation({turns, sampleRate, turnMode}) {
    this.#cancelStartTimeout();
    this.#conversation = new CallConversation(this.#dependencies, {
      coachCase: this.#coachCase,
      sessionId: this.#session.sessionId,
      turns,
    });
    this.#turnController = new TurnController(
      {
        clock: this.#dependencies.clock,
        callSocket: this.#callSocket,
        meter: this.#meter,
        conversation: this.#conversation,
        listener: {
          onAnswer: () =>
            this.#isLive && this.#meter.startCounting(() => this.#handleTick()),
          onTurnLimit: () => this.#end({endReason: 'turnLimit'}),
          // After the call ends, a failed transcription must not prevent scoring.
          onError: error =>
            this.#isLive ? this.fail(error) : reportError(error, this.#log),
        },
      },
      {sampleRate, turnMode},
    );
    this.#turnController.start();
  }

  #handleTick() {
    this.#callSocket.send('usage', this.#meter.getUsage());
    if (this.#meter.isAllowanceExhausted) {
      this.#end({endReason: 'allowanceExhausted'});
    } else if (
      this.#turnController.silenceMs >=
      CALL_SILENCE_TIMEOUT_SECONDS * 1000
    ) {
      this.#end({endReason: 'silenceTimeout'});
    }
  }

  async #evaluateCall() {
    const turns = this.#conversation?.turns ?? [];
    if (getLearnerTurns(turns).length === 0) {
      return UNSCORED_RESULT;
    }
    if (
      !(await reserveEvaluation(this.#dependencies.database, this.#session))
    ) {
      throw createSessionLimitError();
    }
    return evaluateSession(this.#dependencies, {
      session: this.#session,
      coachCase: this.#coachCase,
      turns,
      signal: this.#callSocket.disconnectSignal,
    });
  }
}

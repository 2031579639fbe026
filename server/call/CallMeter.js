import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {
  CALL_GRACE_SECONDS,
  CALL_WARNING_SECONDS,
} from '../../protocol/limits.js';
import {startInterval} from '../clock.js';
import {CoachError} from '../CoachError.js';
import {saveCallLease} from '../usage/callLeases.js';

const TICK_INTERVAL_MS = 1000;

/** Counts one connection's seconds and replies, and keeps its lease renewed. */
export class CallMeter {
  #database;
  #clock;
  #leaseTiming;
  #lease;
  #leaseExpiryTime;
  #replyCount;
  #startTime = null;
  #finalSeconds = null;
  #pendingRenewal = null;
  #stopRenewing;
  #stopTicking;

  constructor({database, clock, leaseTiming}, lease) {
    this.#database = database;
    this.#clock = clock;
    this.#leaseTiming = leaseTiming;
    this.#lease = lease;
    this.#leaseExpiryTime = lease.expiryTime;
    this.#replyCount = lease.initialReplyCount;
  }

  get elapsedSeconds() {
    if (this.#startTime === null) {
      return 0;
    }
    return (
      this.#finalSeconds ??
      Math.round((this.#clock.getTime() - this.#startTime) / 1000)
    );
  }

  get isAllowanceExhausted() {
    return (
      this.elapsedSeconds >=
      this.#lease.initialSecondsRemaining + CALL_GRACE_SECONDS
    );
  }

  get hasRepliesRemaining() {
    return this.#replyCount < this.#lease.maxReplyCount;
  }

  getUsage() {
    const {initialSecondsUsed, initialSecondsRemaining} = this.#lease;
    const {elapsedSeconds} = this;
    const secondsRemaining = Math.max(
      0,
      initialSecondsRemaining - elapsedSeconds,
    );
    return {
      secondsUsed: initialSecondsUsed + elapsedSeconds,
      secondsRemaining,
      isAllowanceLow: secondsRemaining <= CALL_WARNING_SECONDS,
    };
  }

  countReply() {
    this.#replyCount += 1;
  }

  startRenewing(onLeaseLost) {
    this.#stopRenewing = startInterval(
      this.#clock,
      () => {
        this.#pendingRenewal ??= this.#renewLease()
          .catch(onLeaseLost)
          .finally(() => {
            this.#pendingRenewal = null;
          });
      },
      this.#leaseTiming.renewalIntervalMs,
    );
  }

  /** Calls `onTick` now and every second. Does nothing the second time. */
  startCounting(onTick) {
    if (this.#startTime === null) {
      this.#startTime = this.#clock.getTime();
      this.#stopTicking = startInterval(this.#clock, onTick, TICK_INTERVAL_MS);
      onTick();
    }
  }

  stop() {
    this.#stopRenewing();
    this.#stopTicking?.();
    // An answered call costs at least a second.
    this.#finalSeconds = Math.max(1, this.elapsedSeconds);
  }

  async releaseLease({isRefundable}) {
    await this.#pendingRenewal;
    await this.#save({isRefundable, expiryTime: null});
  }

  #save({isRefundable, expiryTime}) {
    return saveCallLease(this.#database, this.#lease, {
      elapsedSeconds: this.elapsedSeconds,
      replyCount: this.#replyCount,
      isRefundable,
      expiryTime,
    });
  }

  async #renewLease() {
    const expiryTime = this.#clock.getTime() + this.#leaseTiming.durationMs;
    let isLeaseHeld;
    try {
      isLeaseHeld = await this.#save({isRefundable: true, expiryTime});
    } catch (error) {
      // The call outlasts a database outage for as long as its lease is valid.
      if (this.#clock.getTime() < this.#leaseExpiryTime) {
        return;
      }
      throw error;
    }
    if (!isLeaseHeld) {
      throw new CoachError(
        ERROR_CODES.serviceUnavailable,
        'The call lease expired before it was renewed.',
      );
    }
    this.#leaseExpiryTime = expiryTime;
  }
}

import {MAX_CYCLE_REFUND_MINUTES} from '../../../protocol/limits.js';

/** Says what the retry of a failed session costs. */
export function getRetryMessage({turns, retryCount, secondsUsed}, mode) {
  if (turns.length === 0) {
    return 'Please try again.';
  }
  if (retryCount === 0 && secondsUsed > MAX_CYCLE_REFUND_MINUTES * 60) {
    return `Your conversation is saved. You get back up to ${MAX_CYCLE_REFUND_MINUTES} minutes.`;
  }
  if (retryCount === 0) {
    return 'Your conversation is saved. This retry is free.';
  }
  return mode === 'chat'
    ? 'Your conversation is saved. Another retry can use one of your chats.'
    : 'Your conversation is saved. Your minutes count as usual.';
}

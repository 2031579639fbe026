/** Says what the retry of a failed session costs. */
export function getRetryMessage({turns, retryCount}, mode) {
  if (turns.length === 0) {
    return 'Please try again.';
  }
  if (retryCount === 0) {
    return 'Your conversation is saved. This retry is free.';
  }
  return mode === 'chat'
    ? 'Your conversation is saved. Another retry can use one of your chats.'
    : 'Your conversation is saved. Your minutes count as usual.';
}

/** Returns the chats, or the started minutes, that remain for a case's mode. */
export function getRemainingAllowance(usage, mode) {
  const remaining =
    mode === 'chat'
      ? usage.chatsAllowance - usage.chatsUsed
      : usage.minutesAllowance - usage.minutesUsed;
  return Math.max(0, Math.ceil(remaining));
}

const LOCAL_HOST_PATTERNS = [
  /^(localhost|\[::1\]|.+\.local)$/,
  /^(10|127)(\.\d+){3}$/,
  /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
];

function parseCoachUrl(value) {
  const url = new URL(value);
  const isLocalHost = LOCAL_HOST_PATTERNS.some(pattern =>
    pattern.test(url.hostname),
  );
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLocalHost)) {
    throw new Error('the protocol must be https, or http on a local host');
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('credentials, a query and a fragment are not allowed');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/**
 * Returns the coach server's base URL without a trailing slash. An unset or invalid
 * value gives null, which makes the coach unreachable and leaves the lessons working.
 */
export function getCoachUrl(value = process.env.EXPO_PUBLIC_COACH_URL) {
  if (!value?.trim()) {
    return null;
  }
  try {
    return parseCoachUrl(value.trim());
  } catch (error) {
    console.error(`EXPO_PUBLIC_COACH_URL is invalid: ${error.message}`);
    return null;
  }
}

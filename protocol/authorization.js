const PREFIX_PATTERN = /^Bearer (apple|google):(?=\S)/;

/** Returns the `Authorization` header value that carries a purchase proof. */
export function formatAuthorization({store, token}) {
  return `Bearer ${store}:${token}`;
}

/** Returns the purchase proof in `headerValue`, or null if it is malformed. */
export function parseAuthorization(headerValue = '') {
  const match = PREFIX_PATTERN.exec(headerValue);
  return match && {store: match[1], token: headerValue.slice(match[0].length)};
}

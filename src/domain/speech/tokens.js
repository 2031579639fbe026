export function hasText(token, ...texts) {
  return texts.includes(token?.text);
}

/** Returns the index after tokens[index] if it is one of texts, else index. */
export function skipOptional(tokens, index, ...texts) {
  return texts.includes(tokens[index]?.text) ? index + 1 : index;
}

const IRREGULAR_CONTRACTIONS = new Map([
  ["can't", [['can', 'not']]],
  ['cannot', [['can', 'not']]],
  ["won't", [['will', 'not']]],
  ["shan't", [['shall', 'not']]],
  ["let's", [['let', 'us']]],
]);

const LONG_FORMS_BY_SUFFIX = new Map([
  ["n't", ['not']],
  ["'re", ['are']],
  ["'ve", ['have']],
  ["'ll", ['will']],
  ["'m", ['am']],
  ["'d", ['would', 'had']],
  ["'s", ['is', 'has']],
]);

// After any other word, 's is read as a possessive.
const VERB_S_HOSTS = new Set(
  'he she it that there here what who where when why how'.split(' '),
);

/** Returns every long form of token as an array of words; [] if it has none. */
export function getLongForms(token) {
  if (IRREGULAR_CONTRACTIONS.has(token)) {
    return IRREGULAR_CONTRACTIONS.get(token);
  }
  const [, host, suffix] = token.match(/^(.+?)(n't|'[a-z]+)$/) ?? [];
  if (suffix === "'s" && !VERB_S_HOSTS.has(host)) {
    return [];
  }
  return (LONG_FORMS_BY_SUFFIX.get(suffix) ?? []).map(word => [host, word]);
}

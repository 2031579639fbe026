// A reading {keys, endIndex} is one way to say the tokens from some index up to
// endIndex. Two spellings are the same speech when they share a sequence of keys.
// A key is a lowercase word, which may join its neighbours into a compound, or an
// opaque value in angle brackets, which only equals itself.

const SIGNIFICANT_DIGIT_COUNT = 15;

// Rounding removes the error of products such as 1.1 × 1,000.
function roundValue(value) {
  return typeof value === 'number' && !Number.isInteger(value)
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : value;
}

/** createKey('date', 3, 15) → "<date 3 15>". */
export function createKey(kind, ...values) {
  return `<${kind} ${values.map(roundValue).join(' ')}>`;
}

export function createReading(endIndex, ...keys) {
  return {keys, endIndex};
}

/** Returns a reading for each phrase, whose words are joined by "_". */
export function createPhraseReadings(endIndex, phrases = []) {
  return phrases.map(phrase => createReading(endIndex, ...phrase.split('_')));
}

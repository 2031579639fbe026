const APOSTROPHES = /[‘’‛′ʼ`´]/g;
const DOUBLE_QUOTES = /[“”„‟«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

/** Folds case, character width, quote and dash style, and whitespace. */
function normalizeCharacters(text) {
  return (
    text
      // Precedes NFKC, which would split the acute accent into two characters.
      .replace(APOSTROPHES, "'")
      .normalize('NFKC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(DOUBLE_QUOTES, '"')
      .replace(DASHES, '-')
      // The Turkish dotted capital would lowercase to "i" and a combining dot.
      .replace(/İ/g, 'i')
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .trim()
  );
}

export function normalizeTypedText(text) {
  return normalizeCharacters(text).replace(/ ?[.。]$/, '');
}

export function normalizeSearchText(text) {
  return normalizeCharacters(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '');
}

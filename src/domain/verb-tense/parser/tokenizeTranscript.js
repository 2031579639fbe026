import {createWordSet} from '../lexicon/wordClasses.js';

const WORD_PATTERN =
  /\d+(?:[.,:]\d+)+|[a-z0-9À-ÖØ-öø-ɏ]+(?:['’‘ʼ-][a-z0-9À-ÖØ-öø-ɏ]+)*/gi;
const CONTRACTION_PATTERN = /^(?!ain't)(.+?)(n't|'(?:ll|ve|re|m|d|s))$/;
const BARE_CONTRACTION_PATTERN =
  /^(do|does|did|is|are|was|were|has|have|had|would|could|should|wo|ca)(nt)$|^(can)(not)$|^(i)(m|ve)$/;
const TITLES = createWordSet('mr mrs ms dr');

// 's and 'd are ambiguous and are expanded once their context is tagged.
const LONG_FORMS = new Map([
  ["n't", 'not'],
  ['nt', 'not'],
  ["'ll", 'will'],
  ["'ve", 'have'],
  ['ve', 'have'],
  ["'re", 'are'],
  ["'m", 'am'],
  ['m', 'am'],
  ['wo', 'will'],
  ['ca', 'can'],
  ['sha', 'shall'],
]);

function splitContraction(word) {
  const match =
    word.match(CONTRACTION_PATTERN) ?? word.match(BARE_CONTRACTION_PATTERN);
  return match ? match.slice(1).filter(Boolean) : [word];
}

function getPause(gap, previousWord) {
  if (/[.!?;:\n…]/.test(gap) && !TITLES.has(previousWord)) {
    return 'sentence';
  }
  return /[,()"“”—–-]/.test(gap) ? 'comma' : null;
}

/**
 * Splits transcript into lowercase tokens; a contraction gives two. pause is
 * the punctuation before a token: 'sentence', 'comma' or null.
 */
export function tokenizeTranscript(transcript) {
  const tokens = [];
  for (const {0: text, index} of transcript.matchAll(WORD_PATTERN)) {
    const previous = tokens.at(-1);
    const pause = previous
      ? getPause(transcript.slice(previous.endOffset, index), previous.word)
      : 'sentence';
    const parts = splitContraction(text.toLowerCase().replace(/[’‘ʼ]/g, "'"));
    const wordEndOffset = index + text.length;
    const cliticOffset = wordEndOffset - (parts[1]?.length ?? 0);
    parts.forEach((part, partIndex) => {
      const isClitic = partIndex > 0;
      tokens.push({
        word: (parts.length > 1 && LONG_FORMS.get(part)) || part,
        startOffset: isClitic ? cliticOffset : index,
        endOffset: isClitic ? wordEndOffset : cliticOffset,
        wordStartOffset: index,
        wordEndOffset,
        pause: isClitic ? null : pause,
        isClitic,
        isCapitalized: !isClitic && /^[A-Z][a-z]/.test(text),
      });
    });
  }
  return tokens;
}

import {isVowel} from './phonemes.js';

const SIBILANTS = ['S', 'Z', 'SH', 'ZH', 'CH', 'JH'];
const VOICELESS_CONSONANTS = ['P', 'T', 'K', 'F', 'TH', 'S', 'SH', 'CH'];

export function appendS(phonemes) {
  const lastPhoneme = phonemes.at(-1);
  if (SIBILANTS.includes(lastPhoneme)) {
    return [...phonemes, 'IH0', 'Z'];
  }
  return [...phonemes, VOICELESS_CONSONANTS.includes(lastPhoneme) ? 'S' : 'Z'];
}

function appendEd(phonemes) {
  const lastPhoneme = phonemes.at(-1);
  if (['T', 'D'].includes(lastPhoneme)) {
    return [...phonemes, 'IH0', 'D'];
  }
  return [...phonemes, VOICELESS_CONSONANTS.includes(lastPhoneme) ? 'T' : 'D'];
}

const appendIng = phonemes => [...phonemes, 'IH0', 'NG'];
const appendLl = phonemes => [...phonemes, ...(isVowel(phonemes.at(-1)) ? [] : ['AH0']), 'L'];

// [spelling of the ending, spelling of the stem's ending, phoneme rule]
const INFLECTION_RULES = [
  [/'s$/, '', appendS],
  [/'ll$/, '', appendLl],
  [/(?<!s)s$/, '', appendS],
  [/(s|x|z|ch|sh)es$/, '$1', appendS],
  [/ies$/, 'y', appendS],
  [/ed$/, 'e', appendEd],
  [/ed$/, '', appendEd],
  [/ied$/, 'y', appendEd],
  [/([^s])\1ed$/, '$1', appendEd],
  [/ing$/, 'e', appendIng],
  [/ing$/, '', appendIng],
  [/([^s])\1ing$/, '$1', appendIng],
];

/** Lists the stems that `word` could be a regular inflection of. */
export function listStems(word) {
  return INFLECTION_RULES.filter(([pattern]) => pattern.test(word)).map(([pattern, replacement, inflect]) => ({
    stem: word.replace(pattern, replacement),
    inflect,
  }));
}

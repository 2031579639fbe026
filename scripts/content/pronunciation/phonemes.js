// A pronunciation is an array of ARPAbet symbols. A vowel ends in its stress:
// 1 primary, 2 secondary, 0 none. "." forces a syllable boundary.
export const SYLLABLE_BOUNDARY = '.';

const PHONEME_PATTERN =
  /^(\.|(AA|AE|AH|AO|AW|AY|EH|ER|EY|IH|IY|OW|OY|UH|UW)[012]|CH|DH|HH|JH|NG|SH|TH|ZH|[BDFGKLMNPRSTVWYZ])$/;

export function parsePhonemes(arpabet) {
  const phonemes = arpabet.split(' ');
  if (!phonemes.every(phoneme => PHONEME_PATTERN.test(phoneme))) {
    throw new Error(`"${arpabet}" is not an ARPAbet pronunciation`);
  }
  return phonemes;
}

export function isVowel(phoneme) {
  return /\d$/.test(phoneme);
}

export function countSyllables(phonemes) {
  return phonemes.filter(isVowel).length;
}

export function demoteStress(phonemes) {
  return phonemes.map(phoneme => phoneme.replace('1', '2'));
}

/** CMUdict gives some words two primary stresses; the later one is the main stress. */
export function keepLastPrimaryStress(phonemes) {
  const index = phonemes.findLastIndex(phoneme => phoneme.endsWith('1'));
  return index === -1 ? phonemes : [...demoteStress(phonemes.slice(0, index)), ...phonemes.slice(index)];
}

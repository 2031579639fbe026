import {countSyllables, isVowel, SYLLABLE_BOUNDARY} from './phonemes.js';

// prettier-ignore
const IPA_BY_PHONEME = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɝ', ER0: 'ɚ',
  EY: 'eɪ', IH: 'ɪ', IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm',
  N: 'n', NG: 'ŋ', P: 'p', R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j',
  Z: 'z', ZH: 'ʒ', [SYLLABLE_BOUNDARY]: '',
};
const STRESS_MARKS = {1: 'ˈ', 2: 'ˌ'};
const ONSET_PATTERN =
  /^((?!NG)[A-Z]+|[PBKGF] [LRY]|(T|D|TH|SH) R|(T|D|K|G|TH) W|(M|V|HH) Y|S [PTKMNLW]|S [PTK] R|S [PK] [LY]|S K W)$/;

/** Index at which the syllable of the vowel at `vowelIndex` begins, by the maximal onset principle. */
function findOnsetIndex(phonemes, vowelIndex) {
  const clusterIndex = phonemes.slice(0, vowelIndex).findLastIndex(isVowel) + 1;
  const cluster = phonemes.slice(clusterIndex, vowelIndex);
  if (clusterIndex === 0) {
    return 0;
  }
  if (cluster.includes(SYLLABLE_BOUNDARY)) {
    return clusterIndex + cluster.indexOf(SYLLABLE_BOUNDARY);
  }
  const onsetOffset = cluster.findIndex((_, index) => ONSET_PATTERN.test(cluster.slice(index).join(' ')));
  return onsetOffset === -1 ? vowelIndex : clusterIndex + onsetOffset;
}

// Before a vowel, the r of ɚ opens the next syllable: əˈraʊnd, not ɚˈaʊnd.
function splitRhoticVowels(phonemes) {
  return phonemes.flatMap((phoneme, index) =>
    phoneme === 'ER0' && isVowel(phonemes[index + 1] ?? '') ? ['AH0', 'R'] : phoneme,
  );
}

function formatWord(wordPhonemes, showsStress) {
  const phonemes = splitRhoticVowels(wordPhonemes);
  const symbols = phonemes.map(phoneme => IPA_BY_PHONEME[phoneme] ?? IPA_BY_PHONEME[phoneme.slice(0, -1)]);
  phonemes.forEach((phoneme, index) => {
    const stressMark = showsStress && STRESS_MARKS[phoneme.at(-1)];
    if (stressMark) {
      const onsetIndex = findOnsetIndex(phonemes, index);
      symbols[onsetIndex] = stressMark + symbols[onsetIndex];
    }
  });
  return symbols.join('');
}

/**
 * Formats pronounced sentences as General American IPA, without slashes.
 * "|" marks a pause and "‖" the end of a sentence.
 */
export function formatIpa(sentences) {
  const isSingleWord = sentences.length === 1 && sentences[0].words.length === 1;
  const formatSentence = ({words}) =>
    words
      .map(({phonemes, isUnstressed, endsClause}, index) => {
        const showsStress = countSyllables(phonemes) > 1 || !(isUnstressed || isSingleWord);
        const ipa = formatWord(phonemes, showsStress);
        return endsClause && index < words.length - 1 ? `${ipa} |` : ipa;
      })
      .join(' ');
  return sentences.map(formatSentence).join(' ‖ ');
}

import {dictionary} from 'cmu-pronouncing-dictionary';
import {listStems} from './inflections.js';
import {isVowel, keepLastPrimaryStress, parsePhonemes, SYLLABLE_BOUNDARY} from './phonemes.js';

const MIN_COMPOUND_PART_LENGTH = 3;
const SHORT_COMPOUND_PARTS = ['up', 'in', 'on', 'un'];
// Dictionary entries that only look like parts, as in mis-take or Sept-ember.
const FALSE_COMPOUND_PARTS = ['des', 'dis', 'ember', 'ever', 'imp', 'mis', 'mist', 'res', 'with'];

// CMUdict is inconsistent in these syllables: [spelling, phonemes, replacement].
const CORRECTIONS = [
  [/(y|ies|ied|i|ie)$/, /IY2( [ZD])?$/, 'IY0$1'],
  [/(o|o'?s|oes|[^fkh][lr]ow(s|'s|ed)?|dows?)$/, /OW2( [ZD])?$/, 'OW0$1'],
  [/ing$/, /IH2 NG$/, 'IH0 NG'],
  [/at(e|es|ed|ing)$/, /EY0 T/, 'EY2 T'],
  [/^(i|e|de|re)/, /^([DR] )?IH2(?=( [A-Z]+)+ [A-Z]+1)/, '$1IH0'],
  [/^e[mnx]/, /^EH[02](?=( [A-Z]+)+ [A-Z]+1)/, 'IH0'],
  [/^(ad|ac)/, /^AE0/, 'AH0'],
  [/^[dr]e/, /^([DR]) AH0(?=( [A-Z]+)+ [A-Z]+1)/, '$1 IH0'],
  [/^un(?!less|til)/, /^AH0 N/, 'AH2 N'],
  [/[td]ed$/, /AH0 D$/, 'IH0 D'],
  [/(s|c|z|x|g|ch|sh)e'?s$/, /AH0 Z$/, 'IH0 Z'],
  [/(ag|eg|edg)(e|es|ed|ing|ers?|er's|ement)$/, /AH0 JH/, 'IH0 JH'],
  [/(ic|is)(e|es|ed)$|sis$/, /AH0 S( T| IH0 Z)?$/, 'IH0 S$1'],
  [/[ei]sts?$/, /AH0 S T( S)?$/, 'IH0 S T$1'],
  [/[^aeiou][ei]t(s|ed|ing)?$/, /AH0 T( S| IH0 D| IH0 NG)?$/, 'IH0 T$1'],
  [/ical(ly)?$/, /AH0 K(?=( AH0)? L)/, 'IH0 K'],
  [/ual/, /AH0 W AH0 L/, 'UW0 AH0 L'],
  [/ire[ds]?$/, /AY1 R( [DZ])?$/, 'AY1 ER0$1'],
  [/^[^o]*a[uw]|ought|fall/, /AA1/, 'AO1'],
  [/^(mon|tues|wednes|thurs|fri|satur|sun)day/, /D (IY0|EY0)( Z)?$/, 'D EY2$2'],
];

function getEntry(word) {
  return Object.hasOwn(dictionary, word) ? parsePhonemes(dictionary[word].replace(/ #.*/, '')) : undefined;
}

const removeStress = phonemes => phonemes.join(' ').replace(/\d/g, '');

function getCompoundPart(text) { const isPart = text.length >= MIN_COMPOUND_PART_LENGTH ? !FALSE_COMPOUND_PARTS.includes(text) : SHORT_COMPOUND_PARTS.includes(text); return isPart ? getEntry(text) : undefined; }

/** Marks the boundary in a word such as back-log, whose second part begins with a stressed syllable. */
function markCompoundBoundary(word, phonemes) {
  for (let index = 1; index < word.length; index += 1) {
    const firstPart = getCompoundPart(word.slice(0, index));
    const secondPart = firstPart && getCompoundPart(word.slice(index));
    if (secondPart && removeStress([...firstPart, ...secondPart]) === removeStress(phonemes)) {
      const remainder = phonemes.slice(firstPart.length);
      if (/[12]$/.test(remainder.find(isVowel))) {
        return phonemes.toSpliced(firstPart.length, 0, SYLLABLE_BOUNDARY);
      }
    }
  }
  return phonemes;
}

export function lookUpDictionary(word) {
  const entry = getEntry(word);
  if (!entry) {
    return undefined;
  }
  const arpabet = CORRECTIONS.filter(([spellingPattern]) => spellingPattern.test(word)).reduce(
    (text, [, pattern, replacement]) => text.replace(pattern, replacement),
    keepLastPrimaryStress(entry).join(' '),
  );
  return markCompoundBoundary(word, arpabet.split(' '));
}

/** Derives a regular plural, possessive, -ed or -ing form from a stem that `lookUpStem` knows. */
export function lookUpInflection(word, lookUpStem) {
  for (const {stem, inflect} of listStems(word)) {
    const phonemes = lookUpStem(stem);
    if (phonemes) {
      return inflect(phonemes);
    }
  }
  return undefined;
}

import {dictionary} from 'cmu-pronouncing-dictionary';
import fc from 'fast-check';
import {lookUpDictionary} from './dictionary.js';
import {formatIpa} from './ipa.js';
import {countSyllables} from './phonemes.js';

const formatWord = word => formatIpa([{words: [{phonemes: lookUpDictionary(word)}]}]);

test.each([
  ['omits the stress mark of a lone monosyllable', 'cheap', 'tʃip'],
  ['puts the stress mark before the whole onset', 'describe', 'dɪˈskraɪb'],
  ['splits a cluster that cannot begin a syllable', 'deadline', 'ˈdɛdˌlaɪn'],
  ['keeps the boundary of a compound', 'checklist', 'ˈtʃɛkˌlɪst'],
  ['keeps the boundary before a particle', 'backup', 'ˈbækˌʌp'],
  ['finds no compound in a word that only looks like one', 'september', 'sɛpˈtɛmbɚ'],
  ['finds no compound in "within"', 'within', 'wɪˈðɪn'],
  ['finds no compound before -ever', 'whenever', 'wɛˈnɛvɚ'],
  ['tells ʌ from ə', 'custom', 'ˈkʌstəm'],
  ['tells ɝ from ɚ', 'server', 'ˈsɝvɚ'],
  ['moves r to the next syllable before a vowel', 'around', 'əˈraʊnd'],
  ['keeps one primary stress', 'engineer', 'ˌɛndʒəˈnɪr'],
  ['removes a spurious final stress', 'photo', 'ˈfoʊtoʊ'],
  ['gives the prefix un- its full vowel', 'unfair', 'ˌʌnˈfɛr'],
  ['writes the ending -age with ɪ', 'message', 'ˈmɛsɪdʒ'],
])('%s', (_, word, expectedIpa) => {
  expect(formatWord(word)).toBe(expectedIpa);
});

test('any stressed polysyllable becomes IPA with exactly one primary stress', () => {
  const words = Object.keys(dictionary).filter(word => /^[a-z]+$/.test(word) && dictionary[word].includes('1'));

  fc.assert(
    fc.property(fc.nat(words.length - 1), index => {
      fc.pre(countSyllables(lookUpDictionary(words[index])) > 1);

      expect(formatWord(words[index])).toMatch(/^[a-zæðŋɑɔəɚɛɝɡɪʃʊʌʒθˌ]*ˈ[a-zæðŋɑɔəɚɛɝɡɪʃʊʌʒθˌ]+$/);
    }),
    {seed: 1, numRuns: 2000},
  );
});

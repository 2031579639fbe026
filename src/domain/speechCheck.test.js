import fc from 'fast-check';
import {distance} from 'fastest-levenshtein';
import numberToWords from 'number-to-words';
import {checkSpeech} from './speechCheck.js';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 300};
const VOCABULARY = ['budget', 'client', 'report', 'plan', 'quickly', 'send'];

const getAccuracy = (targetText, transcript) =>
  checkSpeech(targetText, transcript).accuracy;
const getMissedWords = (targetText, transcript) =>
  checkSpeech(targetText, transcript)
    .words.filter(word => !word.matched)
    .map(word => word.text);
const spellNumber = value => numberToWords.toWords(value).replace(/,/g, '');
const assertProperty = (...args) =>
  fc.assert(fc.property(...args), PROPERTY_OPTIONS);

describe('score', () => {
  test('ignores case and punctuation', () => {
    expect(
      checkSpeech('We need to cut costs.', 'we need to cut costs'),
    ).toMatchObject({accuracy: 1, passed: true});
  });

  test('passes at exactly 0.8', () => {
    expect(
      checkSpeech('We need to cut costs.', 'we need to cut jobs'),
    ).toMatchObject({accuracy: 0.8, passed: true});
  });

  test('fails below 0.8', () => {
    expect(checkSpeech('We must cut costs.', 'we must cut jobs').passed).toBe(
      false,
    );
  });

  test('is 0 for an empty transcript', () => {
    expect(getAccuracy('We need to cut costs.', ' ')).toBe(0);
  });

  test('is 0 for a 100 KB transcript', () => {
    expect(getAccuracy('Cut costs.', 'cut costs '.repeat(10_000))).toBe(0);
  });

  test('counts a 100 KB word as one error', () => {
    expect(
      getAccuracy(
        'We need to cut costs.',
        `we need to cut costs ${'1-'.repeat(50_000)}`,
      ),
    ).toBe(0.8);
  });

  test('counts a wrong number as one error, however it is spelled', () => {
    expect(
      getAccuracy(
        'The new laptop costs $2,500.',
        'the new laptop costs two thousand six hundred dollars',
      ),
    ).toBe(0.8);
  });

  test('is the word edit distance formula, clamped to 0, for plain words', () => {
    const wordIndexes = fc.array(fc.nat(VOCABULARY.length - 1), {
      minLength: 1,
      maxLength: 12,
    });
    const buildSentence = indexes =>
      indexes.map(index => VOCABULARY[index]).join(' ');
    assertProperty(wordIndexes, wordIndexes, (target, spoken) => {
      expect(getAccuracy(buildSentence(target), buildSentence(spoken))).toBe(
        Math.max(
          0,
          1 - distance(target.join(''), spoken.join('')) / target.length,
        ),
      );
    });
  });
});

describe('words', () => {
  test('marks only the missed word', () => {
    expect(
      getMissedWords(
        'We’ll pay $200 on Monday.',
        'we will pay two hundred dollars on friday',
      ),
    ).toEqual(['Monday.']);
  });

  test('never marks punctuation that stands alone', () => {
    expect(getMissedWords('Good — thanks', 'bad')).toEqual(['Good', 'thanks']);
  });

  test('has one entry for each word of any target', () => {
    const text = fc.string({unit: 'grapheme'});
    assertProperty(text, text, (targetText, transcript) => {
      expect(
        checkSpeech(targetText, transcript).words.map(word => word.text),
      ).toEqual(targetText.split(/\s+/).filter(Boolean));
    });
  });

  test('are all matched when any text is compared with itself', () => {
    const unit = fc.constantFrom(
      ..." -/:.,$%#&'½0159a",
      'one ',
      'half ',
      'and ',
      'hundred ',
      'march ',
      'point ',
      'to ',
    );
    assertProperty(fc.string({unit, maxLength: 25}), text => {
      expect(getMissedWords(text, text)).toEqual([]);
    });
  });
});

describe('numbers', () => {
  const integer = fc.oneof(fc.nat(2100), fc.nat(1e6), fc.nat(2e9));

  test('a cardinal equals its words', () => {
    assertProperty(integer, value => {
      expect(
        getAccuracy(value.toLocaleString('en-US'), spellNumber(value)),
      ).toBe(1);
    });
  });

  test('an ordinal equals its words', () => {
    assertProperty(fc.integer({min: 1, max: 5000}), value => {
      expect(
        getAccuracy(
          numberToWords.toOrdinal(value),
          numberToWords.toWordsOrdinal(value),
        ),
      ).toBe(1);
    });
  });

  test('a price equals its dollars and cents', () => {
    assertProperty(
      fc.nat(20_000),
      fc.integer({min: 1, max: 99}),
      (dollars, cents) => {
        const price = `$${dollars}.${String(cents).padStart(2, '0')}`;
        expect(
          getAccuracy(
            price,
            `${spellNumber(dollars)} dollars and ${spellNumber(cents)} cents`,
          ),
        ).toBe(1);
      },
    );
  });

  test('the words of a cardinal equal no numeral with a digit added or changed', () => {
    assertProperty(
      integer,
      fc.nat(9),
      fc.nat(10),
      fc.nat(1),
      (value, digit, index, deleteCount) => {
        const digits = [...String(value)];
        digits.splice(index, deleteCount, digit);
        fc.pre(Number(digits.join('')) !== value);
        expect(getAccuracy(digits.join(''), spellNumber(value))).toBe(0);
      },
    );
  });
});

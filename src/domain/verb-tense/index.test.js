import fc from 'fast-check';

import {
  reannotate,
  removeAnnotations,
  removePunctuation,
} from '../../../test/verb-tense/annotations.js';
import {TRANSCRIPTS_BY_TENSE} from '../../../test/verb-tense/transcripts.js';
import {analyzeVerbTense} from './index.js';

const TRANSCRIPT_CASES = Object.entries(TRANSCRIPTS_BY_TENSE);

describe.each(TRANSCRIPT_CASES)('a one-minute %s answer', (tense, expected) => {
  test('is marked with punctuation', () => {
    expect(reannotate(expected, tense)).toBe(expected);
  });

  test('is marked the same without punctuation or capitals', () => {
    const expectedRunOn = removePunctuation(expected);

    expect(reannotate(expectedRunOn, tense)).toBe(expectedRunOn);
  });

  test('has no wrong verb once the suggestions are applied', () => {
    const corrected = removeAnnotations(expected.replace(/{[^>]*>/g, '{'));

    const {verbsTotal, verbsCorrect} = analyzeVerbTense(corrected, tense);

    expect(verbsCorrect).toBe(verbsTotal);
  });
});

test('returns each verb with its range, and the counts', () => {
  expect(analyzeVerbTense('We met and I goed home.', 'pastSimple')).toEqual({
    verbs: [
      {
        text: 'met',
        startOffset: 3,
        endOffset: 6,
        correct: true,
        suggestion: null,
        note: null,
      },
      {
        text: 'goed',
        startOffset: 13,
        endOffset: 17,
        correct: false,
        suggestion: 'went',
        note: 'The past of “go” is “went”.',
      },
    ],
    verbsTotal: 2,
    verbsCorrect: 1,
  });
});

test.each(['', '  \n', 'um uh', '🙂 ?!', '会议'])(
  'finds no verb in %j',
  transcript => {
    expect(analyzeVerbTense(transcript, 'pastSimple')).toEqual({
      verbs: [],
      verbsTotal: 0,
      verbsCorrect: 0,
    });
  },
);

test('rejects an unknown tense by name', () => {
  expect(() => analyzeVerbTense('I work', 'past')).toThrow(/received past$/);
});

test('does not load the language model on import', () => {
  jest.isolateModules(() => {
    const loadModel = jest.fn(() =>
      jest.requireActual('wink-eng-lite-web-model'),
    );
    jest.doMock('wink-eng-lite-web-model', loadModel);

    const {loadLanguageData} = require('./index.js');
    expect(loadModel).not.toHaveBeenCalled();

    loadLanguageData();
    expect(loadModel).toHaveBeenCalledTimes(1);
  });
});

describe('for any transcript', () => {
  const WORDS = `I he we it you they the my team report Will not never um and if
    when to go goes went goed gone going work seen put be am is was been have has
    had do does did will would can don't isn't won't I'm I'll he's we'd go'll
    would've cannot yesterday tomorrow since 2020 sorry like constructor İ 🙂`.split(
    /\s+/,
  );
  const transcripts = fc
    .array(
      fc.tuple(
        fc.oneof(
          {arbitrary: fc.constantFrom(...WORDS), weight: 20},
          {arbitrary: fc.string({unit: 'binary'}), weight: 1},
        ),
        fc.constantFrom(' ', ' ', ' ', ' ', ' ', '  ', ', ', '. ', '\n'),
      ),
      {maxLength: 40, size: 'max'},
    )
    .map(pairs => pairs.flat().join(''));
  const tenses = fc.constantFrom(...Object.keys(TRANSCRIPTS_BY_TENSE));

  function assertForAllVerbs(checkVerb) {
    fc.assert(
      fc.property(transcripts, tenses, (transcript, tense) => {
        const {verbs} = analyzeVerbTense(transcript, tense);
        verbs.forEach((verb, index) =>
          checkVerb({verb, previousVerb: verbs[index - 1], transcript}),
        );
      }),
      {seed: 7, numRuns: 300},
    );
  }

  test('the offsets select the marked text', () => {
    assertForAllVerbs(({verb, transcript}) => {
      expect(transcript.slice(verb.startOffset, verb.endOffset)).toBe(
        verb.text,
      );
    });
  });

  test('the ranges are in order and do not overlap', () => {
    assertForAllVerbs(({verb, previousVerb}) => {
      expect(verb.startOffset).toBeGreaterThanOrEqual(
        previousVerb?.endOffset ?? 0,
      );
    });
  });

  test('only a wrong verb has a suggestion and a note', () => {
    assertForAllVerbs(({verb}) => {
      const expected = verb.correct ? null : expect.stringMatching(/\S/);
      expect([verb.suggestion, verb.note]).toEqual([expected, expected]);
    });
  });

  test('a suggestion differs from the marked text', () => {
    assertForAllVerbs(({verb}) => {
      expect(verb.suggestion).not.toBe(verb.text);
    });
  });
});

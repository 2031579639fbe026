import fc from 'fast-check';
import {createTranscriptBuilder} from './transcriptBuilder.js';

const interim = text => ({text, isFinal: false});
const final = text => ({text, isFinal: true});
const afterPause = result => ({...result, delayMs: 2000});

function buildTranscript(results, canRestate = true) {
  const builder = createTranscriptBuilder({canRestate});
  for (const {text, isFinal, delayMs = 200} of results) {
    jest.advanceTimersByTime(delayMs);
    builder.addResult(text, isFinal);
  }
  return builder.getTranscript();
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [
    'a revised interim result',
    [interim('eye'), interim('I met'), final('I met him')],
    'I met him',
  ],
  [
    'an empty final result',
    [interim('I met him'), final(''), interim('then')],
    'I met him then',
  ],
  [
    'a revised repeat of a final result',
    [final('I meet him today'), final(' I met him today.')],
    'I met him today.',
  ],
  [
    'cumulative results after a final one',
    [
      final('I met him'),
      interim(' I met him and'),
      final(' I met him and left'),
    ],
    'I met him and left',
  ],
  [
    'a last result that restates every segment',
    [
      final('I met him'),
      interim(' we talked'),
      final(' I met him we talked a lot'),
    ],
    'I met him we talked a lot',
  ],
  [
    'a sentence that is said twice',
    [final('I met him'), interim(' I'), interim(' I met'), final(' I met him')],
    'I met him I met him',
  ],
  [
    'a long hypothesis that resets without a final result',
    [interim('we talked about the budget'), interim('then')],
    'we talked about the budget then',
  ],
  [
    'a short hypothesis that resets after a pause',
    [interim('we talked'), afterPause(interim('then'))],
    'we talked then',
  ],
  [
    'number words that become digits',
    [
      interim('it cost twenty five dollars'),
      afterPause(interim('it cost $25')),
    ],
    'it cost $25',
  ],
])('iOS: %s', (_, results, expectedTranscript) => {
  expect(buildTranscript(results)).toBe(expectedTranscript);
});

test('Android: similar final results are separate segments', () => {
  expect(
    buildTranscript([final('I go to work'), final('I went to work')], false),
  ).toBe('I go to work I went to work');
});

const WORDS = 'I we the a team met went call plan and then budget'.split(' ');
const phrasesArbitrary = fc.array(
  fc.array(fc.constantFrom(...WORDS), {minLength: 2, maxLength: 12}),
  {minLength: 1, maxLength: 6},
);

/** Returns one interim result per word of each phrase, and its final result. */
const getResults = (phrases, isCumulative) =>
  phrases.flatMap((words, phraseIndex) => {
    const prefix = isCumulative ? phrases.slice(0, phraseIndex).flat() : [];
    const getText = count => [...prefix, ...words.slice(0, count)].join(' ');
    return [
      ...words.map((_, index) => interim(getText(index + 1))),
      final(getText(words.length)),
    ];
  });

test.each([
  ['Android segments', false, false],
  ['iOS segments', true, false],
  ['cumulative iOS results', true, true],
])('%s keep every word once', (_, canRestate, isCumulative) => {
  fc.assert(
    fc.property(phrasesArbitrary, phrases => {
      expect(
        buildTranscript(getResults(phrases, isCumulative), canRestate),
      ).toBe(phrases.flat().join(' '));
    }),
    {seed: 7, numRuns: 300},
  );
});

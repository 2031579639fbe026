import fc from 'fast-check';
import {createTranscriptBuilder} from './transcriptBuilder.js';

const buildInterim = text => ({text, isFinal: false});
const buildFinal = text => ({text, isFinal: true});
const addPauseBefore = result => ({...result, delayMs: 2000});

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
    [buildInterim('eye'), buildInterim('I met'), buildFinal('I met him')],
    'I met him',
  ],
  [
    'an empty final result',
    [buildInterim('I met him'), buildFinal(''), buildInterim('then')],
    'I met him then',
  ],
  [
    'a revised repeat of a final result',
    [buildFinal('I meet him today'), buildFinal(' I met him today.')],
    'I met him today.',
  ],
  [
    'cumulative results after a final one',
    [
      buildFinal('I met him'),
      buildInterim(' I met him and'),
      buildFinal(' I met him and left'),
    ],
    'I met him and left',
  ],
  [
    'a last result that restates every segment',
    [
      buildFinal('I met him'),
      buildInterim(' we talked'),
      buildFinal(' I met him we talked a lot'),
    ],
    'I met him we talked a lot',
  ],
  [
    'a sentence that is said twice',
    [
      buildFinal('I met him'),
      buildInterim(' I'),
      buildInterim(' I met'),
      buildFinal(' I met him'),
    ],
    'I met him I met him',
  ],
  [
    'a long hypothesis that resets without a final result',
    [buildInterim('we talked about the budget'), buildInterim('then')],
    'we talked about the budget then',
  ],
  [
    'a short hypothesis that resets after a pause',
    [buildInterim('we talked'), addPauseBefore(buildInterim('then'))],
    'we talked then',
  ],
  [
    'number words that become digits',
    [
      buildInterim('it cost twenty five dollars'),
      addPauseBefore(buildInterim('it cost $25')),
    ],
    'it cost $25',
  ],
])('iOS: %s', (_, results, expectedTranscript) => {
  expect(buildTranscript(results)).toBe(expectedTranscript);
});

test('Android: similar final results are separate segments', () => {
  expect(
    buildTranscript(
      [buildFinal('I go to work'), buildFinal('I went to work')],
      false,
    ),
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
      ...words.map((_, index) => buildInterim(getText(index + 1))),
      buildFinal(getText(words.length)),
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

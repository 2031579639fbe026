import fc from 'fast-check';
import {markCorrection} from './coachCorrection.js';

const formatSegments = segments =>
  segments.map(({text, mark}) => (mark ? `[${text}]` : text)).join('');

test.each([
  ['I [send] it yesterday.', 'I [sent] it yesterday.'],
  ['I want discuss [about] the plan', 'I want [to] discuss the plan'],
  ['See you on [monday].', 'See you on [Monday].'],
  ['Can you help[.]', 'Can you help[?]'],
  ['We agree.', '[Thanks.] We agree.'],
  ['It’s [more] [cheap].', "It's [cheaper]."],
])(
  'marks only the changed words of "%s"',
  (expectedOriginal, expectedCorrected) => {
    const {originalSegments, correctedSegments} = markCorrection({
      original: expectedOriginal.replace(/[[\]]/g, ''),
      corrected: expectedCorrected.replace(/[[\]]/g, ''),
    });

    expect(formatSegments(originalSegments)).toBe(expectedOriginal);
    expect(formatSegments(correctedSegments)).toBe(expectedCorrected);
  },
);

test('the segments reproduce both sentences', () => {
  const sentence = fc.string({unit: 'grapheme'}).map(text => text.trim());
  const joinSegments = segments => segments.map(({text}) => text).join('');

  fc.assert(
    fc.property(sentence, sentence, (original, corrected) => {
      const result = markCorrection({original, corrected});
      expect(joinSegments(result.originalSegments)).toBe(original);
      expect(joinSegments(result.correctedSegments)).toBe(corrected);
    }),
    {seed: 5},
  );
});

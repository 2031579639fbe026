import {getCorrections, getTranscriptSegments} from './sessionDisplay.js';

const buildWrongVerb = (startOffset, endOffset) => ({
  startOffset,
  endOffset,
  correct: false,
  suggestion: 'went',
  note: 'Irregular.',
});

test('a repeated mistake is one correction with a count', () => {
  const session = {
    transcript: 'I goed and we goed',
    verbs: [buildWrongVerb(2, 6), buildWrongVerb(14, 18)],
  };

  expect(getCorrections(session)).toEqual([
    {text: 'goed', suggestion: 'went', note: 'Irregular.', count: 2},
  ]);
});

test('overlapping verb ranges repeat no text', () => {
  const transcript = 'did we really goed there';
  const segments = getTranscriptSegments({
    transcript,
    verbs: [buildWrongVerb(0, 18), buildWrongVerb(7, 13)],
  });

  expect(segments.map(segment => segment.text).join('')).toBe(transcript);
});

import {formatCount} from '../../domain/text/formatText.js';

export function formatVerbScore({verbsCorrect, verbsTotal}) {
  return verbsTotal === 0
    ? 'No verbs to check'
    : `${verbsCorrect} of ${formatCount(verbsTotal, 'verb')} right`;
}

/** Splits the transcript into the segments of MarkedText. */
export function getTranscriptSegments({transcript, verbs}) {
  const segments = [];
  let offset = 0;
  for (const {startOffset, endOffset, correct} of verbs) {
    segments.push(
      {text: transcript.slice(offset, startOffset)},
      {
        text: transcript.slice(Math.max(offset, startOffset), endOffset),
        mark: correct ? 'right' : 'wrong',
      },
    );
    offset = Math.max(offset, endOffset);
  }
  segments.push({text: transcript.slice(offset)});
  return segments.filter(segment => segment.text !== '');
}

/** Returns {text, suggestion, note, count} for each distinct mistake, in spoken order. */
export function getCorrections({transcript, verbs}) {
  const correctionsByKey = new Map();
  const wrongVerbs = verbs.filter(verb => !verb.correct);
  for (const {startOffset, endOffset, suggestion, note} of wrongVerbs) {
    const text = transcript.slice(startOffset, endOffset);
    const key = [text, suggestion, note].join('\n').toLowerCase();
    const count = (correctionsByKey.get(key)?.count ?? 0) + 1;
    correctionsByKey.set(key, {text, suggestion, note, count});
  }
  return [...correctionsByKey.values()];
}

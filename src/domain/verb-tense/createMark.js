function rewriteToken(token, replacement) {
  const isBeforeClitic = token.next.isClitic && token.next.word === 'not';
  if (isBeforeClitic && replacement === 'will') {
    return 'wo';
  }
  if (token.isClitic && !replacement.startsWith("n't")) {
    return ` ${replacement}`;
  }
  return replacement;
}

function matchCapital(text, originalText) {
  return /^[A-Z]/.test(originalText)
    ? text[0].toUpperCase() + text.slice(1)
    : text;
}

function applyEdits(transcript, {startOffset, endOffset}, edits) {
  const sortedEdits = [...edits].sort(
    ([left], [right]) => left.startOffset - right.startOffset,
  );
  let text = '';
  let offset = startOffset;
  for (const [token, replacement] of sortedEdits) {
    const gap = transcript.slice(offset, token.startOffset);
    text += replacement
      ? gap + rewriteToken(token, replacement)
      : gap.trimEnd();
    offset = token.endOffset;
  }
  return (text + transcript.slice(offset, endOffset))
    .replace(/\bamn['’]t/i, 'am not')
    .trim();
}

/**
 * Builds the result entry of group. Each problem is {note, edits}, where edits
 * is a list of [token, replacement]; an earlier problem wins a shared token.
 */
export function createMark(transcript, group, problems) {
  const startOffset = group.firstToken.wordStartOffset;
  const endOffset = group.lastToken.wordEndOffset;
  const text = transcript.slice(startOffset, endOffset);
  const range = {text, startOffset, endOffset};
  if (problems.length === 0) {
    return {...range, correct: true, suggestion: null, note: null};
  }
  const edits = new Map(problems.flatMap(problem => problem.edits).reverse());
  return {
    ...range,
    correct: false,
    suggestion: matchCapital(applyEdits(transcript, range, edits), text),
    note: problems[0].note,
  };
}

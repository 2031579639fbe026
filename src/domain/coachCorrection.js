import {diffArrays} from 'diff';

// A word or one punctuation mark, with the whitespace before it.
const TOKEN_PATTERN = /\s*(?:[^\s.,!?;:"“”()]+|\S)/g;

function getComparedText(token) {
  return token.trim().replaceAll('’', "'");
}

function buildSegments(tokens, changes, mark) {
  const changeFlags = changes.flatMap(change =>
    change.value.map(() => change.added || change.removed),
  );
  const segments = [];
  for (const [index, token] of tokens.entries()) {
    const text = token.trimStart();
    if (!changeFlags[index]) {
      segments.push({text: token});
    } else if (text === token && segments.at(-1)?.mark) {
      // A changed word and the changed punctuation beside it share one mark.
      segments.at(-1).text += text;
    } else {
      segments.push({text: token.slice(0, -text.length)}, {text, mark});
    }
  }
  return segments;
}

/** Returns both sentences of a correction as segments, with the changed words marked. */
export function markCorrection({original, corrected}) {
  const originalTokens = original.match(TOKEN_PATTERN) ?? [];
  const correctedTokens = corrected.match(TOKEN_PATTERN) ?? [];
  const changes = diffArrays(
    originalTokens.map(getComparedText),
    correctedTokens.map(getComparedText),
  );
  return {
    originalSegments: buildSegments(
      originalTokens,
      changes.filter(change => !change.added),
      'wrong',
    ),
    correctedSegments: buildSegments(
      correctedTokens,
      changes.filter(change => !change.removed),
      'right',
    ),
  };
}

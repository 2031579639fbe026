/** Returns MarkedText segments for checked words, with the missed ones marked. */
export function getWordSegments(checkedWords) {
  return checkedWords.flatMap(({text, matched}) => {
    const [, wordText, punctuation] = text.match(/^(.+?)([.,;:!?"]*)$/);
    return [
      {text: wordText, mark: matched ? undefined : 'wrong'},
      {text: `${punctuation} `},
    ];
  });
}

/** Long sentences get a smaller type size, so that the whole step stays in view. */
export function getSentenceVariant(text) {
  const maxTitleLength = 45;
  return text.length <= maxTitleLength ? 'title' : 'heading';
}

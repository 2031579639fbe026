let nlp = null;

/** Loads the part-of-speech model; later calls return at once. */
export function loadLanguageData() {
  if (nlp === null) {
    // Required here so that the 3.7 MB model is not evaluated at app start.
    const createNlp = require('wink-nlp');
    nlp = createNlp(require('wink-eng-lite-web-model'), ['pos']);
  }
}

/** Returns one Universal POS tag for each of words, which match /^[a-z.]+$/. */
export function tagWords(words) {
  loadLanguageData();
  const modelTokens = nlp.readDoc(words.join(' ')).tokens();
  const values = modelTokens.out();
  const tags = modelTokens.out(nlp.its.pos);
  let modelIndex = 0;
  // The model splits a few words, such as "cannot"; the first part's tag is used.
  return words.map(word => {
    const tag = tags[modelIndex];
    for (let length = 0; length < word.length; modelIndex += 1) {
      length += values[modelIndex].length;
    }
    return tag;
  });
}

// The model has no lexicon lookup, but it only assigns a tag that the word can
// have, so a word is tagged in a context that selects the tag in question.

/** Returns the most frequent tag of word. */
export function getDefaultTag(word) {
  return tagWords([word])[0];
}

export function canBeVerb(word) {
  return tagWords(['we', word, 'the'])[1] === 'VERB';
}

export function canBeNoun(word) {
  return tagWords(['the', word, 'of'])[1] === 'NOUN';
}

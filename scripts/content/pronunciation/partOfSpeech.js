import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

const nlp = winkNLP(model, ['pos']);

/** Returns the sentence's tokens, each with its Universal Dependencies `tag`. */
export function tagTokens({text, tokens}) {
  const taggedTokens = nlp.readDoc(text).tokens();
  const tags = taggedTokens.out(nlp.its.pos);
  let searchOffset = 0;
  const endOffsets = taggedTokens.out().map(value => {
    searchOffset = text.indexOf(value, searchOffset) + value.length;
    return searchOffset;
  });
  return tokens.map(token => ({
    ...token,
    tag: tags[endOffsets.findIndex(endOffset => endOffset > token.offset)],
  }));
}

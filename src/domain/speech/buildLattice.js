import {getDateTimeReadings} from './dateTimeReadings.js';
import {getMoneyReadings} from './moneyReadings.js';
import {getNumberReadings} from './numberReadings.js';
import {isNumeral} from './numberWords.js';
import {getSeparatorWords, isSilentSymbol} from './punctuationReadings.js';
import {tokenizeSpeech} from './tokenizeSpeech.js';
import {getWordReadings} from './wordReadings.js';

function createEdge([key, ...otherKeys], endNode) {
  return {
    key,
    node:
      otherKeys.length === 0
        ? endNode
        : {edges: [createEdge(otherKeys, endNode)]},
  };
}

/**
 * Returns a directed acyclic graph whose paths are the ways to say rawWords, as
 * its nodes at word boundaries: one before each spoken word and one at the end.
 *
 * A node is {edges: [{key, node}]}. One at a word boundary also has wordIndex,
 * rawIndex (its index in rawWords), hasNumeral, and numberEndNodes (the nodes at
 * which a number, amount, date or time that starts here ends).
 */
export function buildLattice(rawWords, maxWordCount) {
  const {tokens, words} = tokenizeSpeech(rawWords, maxWordCount);
  const nodes = Array.from({length: tokens.length + 1}, () => ({
    edges: [],
    numberEndNodes: [],
  }));
  for (let index = tokens.length - 1; index >= 0; index--) {
    const numberReadings = [
      ...getNumberReadings(tokens, index),
      ...getMoneyReadings(tokens, index),
      ...getDateTimeReadings(tokens, index),
    ];
    const edges = [...getWordReadings(tokens, index), ...numberReadings]
      .map(({keys, endIndex}) => createEdge(keys, nodes[endIndex]))
      .concat(isSilentSymbol(tokens, index) ? nodes[index + 1].edges : []);
    nodes[index].edges = edges.concat(
      getSeparatorWords(tokens, index).map(key => ({key, node: {edges}})),
    );
    nodes[index].numberEndNodes = numberReadings.map(
      ({endIndex}) => nodes[endIndex],
    );
  }
  return [...words, {startIndex: tokens.length}].map(
    ({rawIndex, startIndex}, wordIndex) =>
      Object.assign(nodes[startIndex], {
        wordIndex,
        rawIndex,
        hasNumeral: tokens
          .slice(startIndex, words[wordIndex + 1]?.startIndex)
          .some(isNumeral),
      }),
  );
}

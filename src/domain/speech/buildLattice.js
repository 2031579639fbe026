import {parseWordList} from '../text/wordLists.js';
import {getDateTimeReadings, isCalendarName} from './dateTimeReadings.js';
import {
  getMoneyReadings,
  isCurrencyName,
  isCurrencySymbol,
} from './moneyReadings.js';
import {getNumberReadings} from './numberReadings.js';
import {ORDINAL_VALUES, isNumber, isNumeral} from './numberWords.js';
import {getSeparatorWords, isSilentSymbol} from './punctuationReadings.js';
import {tokenizeSpeech} from './tokenizeSpeech.js';
import {getWordReadings} from './wordReadings.js';

// Besides numbers, currency symbols and months, these words can start a numeric phrase.
const NUMERIC_START_WORDS = new Set(
  parseWordList('a an the half quarter point oh o double triple treble'),
);

function getNumericReadings(tokens, index) {
  const token = tokens[index];
  const canStartPhrase =
    isNumber(token) ||
    ORDINAL_VALUES.has(token.text) ||
    NUMERIC_START_WORDS.has(token.text) ||
    isCurrencySymbol(token) ||
    isCalendarName(token);
  return canStartPhrase
    ? [
        ...getNumberReadings(tokens, index),
        ...getMoneyReadings(tokens, index),
        ...getDateTimeReadings(tokens, index),
      ]
    : [];
}

const isUnitName = token => isCurrencyName(token) || token?.text === 'percent';

function createEdge(keys, endNode) {
  const node =
    keys.length === 1 ? endNode : {edges: [createEdge(keys.slice(1), endNode)]};
  const key = keys[0];
  // An opaque key only equals itself, and a word may be the start of a compound.
  return {key, searchKey: key[0] === '<' ? key : key[0], node};
}

/**
 * Returns a directed acyclic graph whose paths are the ways to say rawWords, as
 * its nodes at word boundaries: one before each spoken word and one at the end.
 *
 * A node is {edges: [{key, searchKey, node}]}; two edges can only match if their
 * searchKey is equal. A node at a word boundary also has wordIndex,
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
    const numberReadings = getNumericReadings(tokens, index);
    const edges = [...getWordReadings(tokens, index), ...numberReadings]
      .map(({keys, endIndex}) => createEdge(keys, nodes[endIndex]))
      .concat(isSilentSymbol(tokens, index) ? nodes[index + 1].edges : []);
    nodes[index].edges = edges.concat(
      getSeparatorWords(tokens, index).map(word => createEdge([word], {edges})),
    );
    nodes[index].numberEndNodes = numberReadings.map(
      ({endIndex}) =>
        nodes[isUnitName(tokens[endIndex]) ? endIndex + 1 : endIndex],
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

import {listStems} from './inflections.js';
import {demoteStress} from './phonemes.js';

const MAX_COMPOUND_LENGTH = 4;

function joinTokens(tokens) {
  return tokens.map((token, index) => (index === 0 ? '' : tokens[index - 1].isHyphenated ? '-' : ' ') + token.word).join('');
}

function findStressedOffset(compounds, tokens) {
  if (tokens.slice(0, -1).some(token => token.endsClause)) {
    return undefined;
  }
  const text = joinTokens(tokens);
  const key = [text, ...listStems(text).map(({stem}) => stem)].find(candidate => compounds.has(candidate));
  return compounds.get(key);
}

function findCompoundAt(compounds, tokens, startIndex) {
  const maxEndIndex = Math.min(startIndex + MAX_COMPOUND_LENGTH, tokens.length) - 1;
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const stressedOffset = findStressedOffset(compounds, tokens.slice(startIndex, endIndex + 1));
    if (stressedOffset !== undefined) {
      return {startIndex, endIndex, mainIndex: startIndex + stressedOffset};
    }
  }
  return undefined;
}

/** Marks each token's position in a listed compound, such as "cash flow". */
export function markCompounds(compounds, tokens) {
  const spans = tokens.flatMap((_, index) => findCompoundAt(compounds, tokens, index) ?? []);
  return tokens.map((token, index) => {
    const span = spans.find(({startIndex, endIndex}) => index >= startIndex && index <= endIndex);
    return span ? {...token, endsCompound: index === span.endIndex, mainStressOffset: index - span.mainIndex} : token;
  });
}

/** Leaves a compound with one primary stress. */
export function applyCompoundStress(word, {mainStressOffset = 0}) {
  return mainStressOffset === 0 ? word : {...word, phonemes: demoteStress(word.phonemes), followsMainStress: mainStressOffset > 0};
}

/** Stresses a taught phrase as a dictionary does, on its last accented word: ˌkʌt ˈkɔrnɚz. */
export function applyCitationStress(words) {
  const mainIndex = words.findLastIndex(word => !word.isUnstressed && word.phonemes.some(phoneme => phoneme.endsWith('1')));
  return words.map((word, index) => index < mainIndex ? {...word, phonemes: demoteStress(word.phonemes)} : word);
}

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

/** Leaves a listed compound, such as "cash flow", with one primary stress. */
export function applyCompoundStress(compounds, tokens, words) {
  const stressedWords = [...words];
  for (let start = 0; start < tokens.length; start += 1) {
    const maxEnd = Math.min(start + MAX_COMPOUND_LENGTH, tokens.length);
    for (let end = start + 2; end <= maxEnd; end += 1) {
      const stressedOffset = findStressedOffset(compounds, tokens.slice(start, end));
      for (let index = start; stressedOffset !== undefined && index < end; index += 1) {
        if (index !== start + stressedOffset) {
          stressedWords[index] = {...words[index], phonemes: demoteStress(words[index].phonemes), followsMainStress: index > start + stressedOffset};
        }
      }
    }
  }
  return stressedWords;
}

/** Stresses a taught phrase as a dictionary does, on its last accented word: ˌkʌt ˈkɔrnɚz. */
export function applyCitationStress(words) {
  const mainIndex = words.findLastIndex(word => !word.isUnstressed && word.phonemes.some(phoneme => phoneme.endsWith('1')));
  return words.map((word, index) => index < mainIndex ? {...word, phonemes: demoteStress(word.phonemes)} : word);
}

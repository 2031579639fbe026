import {diffArrays} from 'diff';

/** Returns, for each of expectedTokens, whether actualTokens has it in order. */
export function alignTokens(expectedTokens, actualTokens) {
  return diffArrays(expectedTokens, actualTokens)
    .filter(change => !change.added)
    .flatMap(change => change.value.map(() => !change.removed));
}

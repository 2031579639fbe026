import {findMatchEnds, isWordBoundary} from './findMatchEnds.js';

// Exceeds any word count, so that matched words only break ties between paths.
const EDIT_COST = 2 ** 16;

const getSearchKeys = node => node.edges.map(edge => edge.searchKey);

function indexBySearchKey(nodes) {
  const nodesByKey = new Map();
  for (const node of nodes) {
    for (const key of getSearchKeys(node)) {
      nodesByKey.set(key, (nodesByKey.get(key) ?? new Set()).add(node));
    }
  }
  return nodesByKey;
}

/**
 * Returns the word-level Levenshtein distance between two lattices, where words
 * that are the same speech cost nothing, and the target nodes that were matched.
 */
export function alignLattices(targetNodes, spokenNodes) {
  const spokenNodesByKey = indexBySearchKey(spokenNodes);
  // For each pair of word boundaries: the cost of the best path to it (its edits
  // × EDIT_COST − its matched words) and that path's linked list of matches.
  const costs = targetNodes.map(() => Array(spokenNodes.length).fill(Infinity));
  const lastMatches = targetNodes.map(() => Array(spokenNodes.length));
  const updateCell = (row, column, cost, lastMatch) => {
    if (
      row < costs.length &&
      column < spokenNodes.length &&
      cost < costs[row][column]
    ) {
      costs[row][column] = cost;
      lastMatches[row][column] = lastMatch;
    }
  };
  updateCell(0, 0, 0, undefined);

  targetNodes.forEach((targetNode, row) => {
    const candidates = new Set(
      getSearchKeys(targetNode).flatMap(key => [
        ...(spokenNodesByKey.get(key) ?? []),
      ]),
    );
    for (let column = 0; column < spokenNodes.length; column++) {
      const spokenNode = spokenNodes[column];
      const cost = costs[row][column];
      const lastMatch = lastMatches[row][column];
      updateCell(row, column + 1, cost + EDIT_COST, lastMatch);
      updateCell(row + 1, column, cost + EDIT_COST, lastMatch);
      updateCell(row + 1, column + 1, cost + EDIT_COST, lastMatch);
      if (targetNode.hasNumeral && spokenNode.numberEndNodes.length > 0) {
        // A wrong number is one error, also when it is spelled as several words.
        for (const {wordIndex} of spokenNode.numberEndNodes.filter(
          isWordBoundary,
        )) {
          updateCell(row + 1, wordIndex, cost + EDIT_COST, lastMatch);
        }
      }
      if (candidates.has(spokenNode)) {
        for (const [targetEnd, spokenEnd] of findMatchEnds(
          targetNode,
          spokenNode,
        )) {
          const nodes = targetNodes.slice(row, targetEnd.wordIndex);
          updateCell(
            targetEnd.wordIndex,
            spokenEnd.wordIndex,
            cost - nodes.length,
            {nodes, previous: lastMatch},
          );
        }
      }
    }
  });

  const distance = Math.ceil(costs.at(-1).at(-1) / EDIT_COST);
  const lastMatch = lastMatches.at(-1).at(-1);
  const matchedNodes = [];
  for (let match = lastMatch; match; match = match.previous) {
    matchedNodes.push(...match.nodes);
  }
  return {distance, matchedNodes};
}

const isWordBoundary = node => node.wordIndex !== undefined;

/** Returns the nodes that a path from node reaches by spelling letters. */
function followLetters(node, letters) {
  return node.edges
    .filter(edge => letters.startsWith(edge.key))
    .flatMap(edge =>
      edge.key === letters
        ? [edge.node]
        : followLetters(edge.node, letters.slice(edge.key.length)),
    );
}

/** Returns the node pairs after two edges that are equal or start the same compound. */
function followEdges(targetEdge, spokenEdge) {
  if (targetEdge.key === spokenEdge.key) {
    return [[targetEdge.node, spokenEdge.node]];
  }
  if (targetEdge.key.startsWith(spokenEdge.key)) {
    const letters = targetEdge.key.slice(spokenEdge.key.length);
    return followLetters(spokenEdge.node, letters).map(node => [
      targetEdge.node,
      node,
    ]);
  }
  if (spokenEdge.key.startsWith(targetEdge.key)) {
    const letters = spokenEdge.key.slice(targetEdge.key.length);
    return followLetters(targetEdge.node, letters).map(node => [
      node,
      spokenEdge.node,
    ]);
  }
  return [];
}

/** Returns the nearest pairs of word boundaries that the same speech leads to. */
function findMatchEnds(targetStartNode, spokenStartNode) {
  const nodePairs = [[targetStartNode, spokenStartNode]];
  const matchEnds = [];
  const addPair = pair => {
    const pairs = pair.every(isWordBoundary) ? matchEnds : nodePairs;
    if (!pairs.some(other => other[0] === pair[0] && other[1] === pair[1])) {
      pairs.push(pair);
    }
  };
  // nodePairs is a queue: it grows during the loop.
  for (const [targetNode, spokenNode] of nodePairs) {
    for (const targetEdge of targetNode.edges) {
      for (const spokenEdge of spokenNode.edges) {
        if (targetEdge.key[0] === spokenEdge.key[0]) {
          followEdges(targetEdge, spokenEdge).forEach(addPair);
        }
      }
    }
  }
  return matchEnds;
}

// An opaque key only equals itself, and a word may be the start of a compound.
const getSearchKeys = node =>
  node.edges.map(({key}) => (key[0] === '<' ? key : key[0]));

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
  // Each cell holds the best path to it: {distance, matchCount, lastMatch}.
  const rows = targetNodes.map(() => Array(spokenNodes.length));
  const updateCell = (
    targetIndex,
    spokenIndex,
    distance,
    matchCount,
    lastMatch,
  ) => {
    const cell = rows[targetIndex][spokenIndex];
    if (
      !cell ||
      distance < cell.distance ||
      (distance === cell.distance && matchCount > cell.matchCount)
    ) {
      rows[targetIndex][spokenIndex] = {distance, matchCount, lastMatch};
    }
  };
  updateCell(0, 0, 0, 0, undefined);

  targetNodes.forEach((targetNode, targetIndex) => {
    const candidates = new Set(
      getSearchKeys(targetNode).flatMap(key => [
        ...(spokenNodesByKey.get(key) ?? []),
      ]),
    );
    const hasTargetWord = targetIndex + 1 < targetNodes.length;
    spokenNodes.forEach((spokenNode, spokenIndex) => {
      const {distance, matchCount, lastMatch} = rows[targetIndex][spokenIndex];
      const hasSpokenWord = spokenIndex + 1 < spokenNodes.length;
      if (hasSpokenWord) {
        updateCell(
          targetIndex,
          spokenIndex + 1,
          distance + 1,
          matchCount,
          lastMatch,
        );
      }
      if (hasTargetWord) {
        updateCell(
          targetIndex + 1,
          spokenIndex,
          distance + 1,
          matchCount,
          lastMatch,
        );
      }
      if (hasTargetWord && hasSpokenWord) {
        updateCell(
          targetIndex + 1,
          spokenIndex + 1,
          distance + 1,
          matchCount,
          lastMatch,
        );
      }
      if (targetNode.hasNumeral) {
        // A wrong number is one error, also when it is spelled as several words.
        for (const {wordIndex} of spokenNode.numberEndNodes.filter(
          isWordBoundary,
        )) {
          updateCell(
            targetIndex + 1,
            wordIndex,
            distance + 1,
            matchCount,
            lastMatch,
          );
        }
      }
      if (candidates.has(spokenNode)) {
        for (const [targetEnd, spokenEnd] of findMatchEnds(
          targetNode,
          spokenNode,
        )) {
          const nodes = targetNodes.slice(targetIndex, targetEnd.wordIndex);
          updateCell(
            targetEnd.wordIndex,
            spokenEnd.wordIndex,
            distance,
            matchCount + nodes.length,
            {nodes, previous: lastMatch},
          );
        }
      }
    });
  });

  const {distance, lastMatch} = rows.at(-1).at(-1);
  const matchedNodes = [];
  for (let match = lastMatch; match; match = match.previous) {
    matchedNodes.push(...match.nodes);
  }
  return {distance, matchedNodes};
}

export function isWordBoundary(node) {
  return node.wordIndex !== undefined;
}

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
export function findMatchEnds(targetStartNode, spokenStartNode) {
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
        if (targetEdge.searchKey === spokenEdge.searchKey) {
          followEdges(targetEdge, spokenEdge).forEach(addPair);
        }
      }
    }
  }
  return matchEnds;
}

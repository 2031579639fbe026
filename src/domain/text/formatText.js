/** formatCount(1, 'word') → "1 word"; formatCount(2, 'word') → "2 words". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(ratio) {
  return `${Math.round(ratio * 100)}%`;
}

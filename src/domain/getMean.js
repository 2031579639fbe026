/** Returns the arithmetic mean of values, or 0 when there are none. */
export function getMean(values) {
  const sum = values.reduce((total, value) => total + value, 0);
  return values.length === 0 ? 0 : sum / values.length;
}

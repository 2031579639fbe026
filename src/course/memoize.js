export function memoize(computeValue) {
  const valueByKey = new Map();
  return key => {
    if (!valueByKey.has(key)) {
      valueByKey.set(key, computeValue(key));
    }
    return valueByKey.get(key);
  };
}

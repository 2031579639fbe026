/** Caches computeValue by the identity of its first argument, an immutable object. */
export function memoizeByObject(computeValue) {
  const valuesByObject = new WeakMap();
  return (object, ...otherArguments) => {
    if (!valuesByObject.has(object)) {
      valuesByObject.set(object, computeValue(object, ...otherArguments));
    }
    return valuesByObject.get(object);
  };
}

/**
 * An in-memory AsyncStorage. While shouldFail(methodName, argument) returns true
 * the call rejects; writtenEntries lists every stored [key, value].
 */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  function setEntries(entries) {
    storage.writtenEntries.push(...entries);
    entries.forEach(([key, value]) => values.set(key, value));
  }

  const methods = {
    getAllKeys: () => [...values.keys()],
    getItem: key => values.get(key) ?? null,
    multiGet: keys => keys.map(key => [key, values.get(key) ?? null]),
    setItem: (key, value) => setEntries([[key, value]]),
    multiSet: setEntries,
    removeItem: key => values.delete(key),
    multiRemove: keys => keys.forEach(key => values.delete(key)),
  };

  const storage = {values, writtenEntries: [], shouldFail: () => false};
  for (const [methodName, method] of Object.entries(methods)) {
    storage[methodName] = async (...parameters) => {
      if (storage.shouldFail(methodName, parameters[0])) {
        throw new Error(`Simulated failure of storage.${methodName}`);
      }
      return method(...parameters);
    };
  }
  return storage;
}

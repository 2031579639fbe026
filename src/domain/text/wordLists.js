/** Splits a whitespace-separated list of words. */
export function parseWordList(list) {
  return list.trim().split(/\s+/);
}

/** parseWordTable('dr:doctor,drive vs:versus') → Map {dr → [doctor, drive], …}. */
export function parseWordTable(table) {
  return new Map(
    parseWordList(table).map(entry => {
      const [word, values] = entry.split(':');
      return [word, values.split(',')];
    }),
  );
}

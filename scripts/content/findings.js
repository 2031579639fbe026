/** A finding is `{file, key, message}`; `key` is a path into the file, such as `words[2].synonym`. */
export function formatFinding({file, key, message}) {
  return [file, key, message].filter(Boolean).join(': ');
}

/**
 * Prints findings and sets the exit code. A finding is `{file, key, message}`,
 * where `key` is an optional path into the file, such as `words[2].synonym`.
 */
export function reportFindings(findings) {
  for (const {file, key, message} of findings) {
    console.log([file, key, message].filter(Boolean).join(': '));
  }
  console.log(`${findings.length} findings`);
  process.exitCode = findings.length === 0 ? 0 : 1;
}

import fs from 'node:fs';
import path from 'node:path';

export function readTextFile(filePath) {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : undefined;
}

export function readJsonFile(filePath, defaultValue) {
  const text = readTextFile(filePath);
  return text === undefined ? defaultValue : JSON.parse(text);
}

/** Lists the files below `directory` as sorted paths relative to `rootDirectory`. */
export function listFiles(rootDirectory, directory) {
  const absoluteDirectory = path.join(rootDirectory, directory);
  if (!fs.existsSync(absoluteDirectory)) {
    return [];
  }
  return fs
    .readdirSync(absoluteDirectory, {withFileTypes: true})
    .filter(entry => !entry.name.startsWith('.'))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(rootDirectory, entryPath) : [entryPath];
    })
    .sort();
}

/** Writes through a rename, so that a running Metro never reads a partial file. */
export function writeFileAtomically(filePath, data) {
  const temporaryPath = path.join(path.dirname(filePath), `.${path.basename(filePath)}.${process.pid}.tmp`);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(temporaryPath, data);
  fs.renameSync(temporaryPath, filePath);
}

export function writeFileIfChanged(filePath, text) {
  if (readTextFile(filePath) !== text) {
    writeFileAtomically(filePath, text);
  }
}

/** Serialises an object with one line per key, which keeps diffs of generated files small. */
export function formatJsonLines(object) {
  const lines = Object.entries(object).map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

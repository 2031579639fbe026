import {fileURLToPath} from 'node:url';
import {formatFinding} from './content/findings.js';
import {writeGeneratedFiles} from './content/generatedFiles.js';
import {loadLessons} from './content/loadLessons.js';

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const {lessons, findings} = loadLessons(rootDirectory);
writeGeneratedFiles(rootDirectory, lessons);
findings.forEach(finding => console.error(formatFinding(finding)));
console.log(`Indexed ${lessons.length} lessons`);
process.exitCode = findings.length === 0 ? 0 : 1;

import {fileURLToPath} from 'node:url';
import {checkLessonText, checkUniqueness} from './content/checks/textChecks.js';
import {formatFinding} from './content/findings.js';
import {loadLessons} from './content/loadLessons.js';

const fieldId = process.argv
  .slice(2)
  .find(argument => !argument.startsWith('--'));
const {lessons, findings: loadFindings} = loadLessons(
  fileURLToPath(new URL('..', import.meta.url)),
);
const findings = [
  ...loadFindings,
  ...lessons.flatMap(checkLessonText),
  ...checkUniqueness(lessons),
].filter(({file}) => !fieldId || file.includes(`/${fieldId}/`));
findings.forEach(finding => console.log(formatFinding(finding)));
console.log(`${findings.length} findings`);
process.exitCode = findings.length === 0 ? 0 : 1;

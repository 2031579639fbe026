// Usage: node scripts/check-content.js [--text-only] [lessonIdPrefix ...]
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {checkContent} from './content/checks/checkContent.js';
import {reportFindings} from './content/findings.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const {values: options, positionals: idPrefixes} = parseArgs({
  allowPositionals: true,
  options: {'text-only': {type: 'boolean'}},
});
reportFindings(
  checkContent(ROOT_DIRECTORY, {isTextOnly: options['text-only'], idPrefixes}),
);

// Usage: node scripts/build-content.js [--index-only | --list-clips] [--jobs N] [lessonIdPrefix ...]
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {renderClips} from './content/audio/renderClips.js';
import {buildClips, buildIndexes} from './content/buildContent.js';
import {listClips} from './content/clipList.js';
import {reportFindings} from './content/findings.js';
import {loadLessons, selectLessons} from './content/loadLessons.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function printRecordingScript(lessons) {
  for (const {id, voice, text} of lessons.flatMap(listClips)) {
    console.log([id, voice, text].join('\t'));
  }
}

function renderAndLogClips(rootDirectory, plans) {
  console.log(
    `${path.dirname(plans[0].audioFile)}: rendering ${plans.length} clips`,
  );
  return renderClips(rootDirectory, plans);
}

const {values: options, positionals: idPrefixes} = parseArgs({
  allowPositionals: true,
  options: {
    'index-only': {type: 'boolean'},
    'list-clips': {type: 'boolean'},
    jobs: {type: 'string', default: String(os.availableParallelism())},
  },
});
const {lessons, findings} = loadLessons(ROOT_DIRECTORY);

if (findings.length > 0) {
  // Building without an invalid lesson would delete its audio as orphaned.
  reportFindings(findings);
} else if (options['list-clips']) {
  printRecordingScript(selectLessons(lessons, idPrefixes));
} else {
  const clipFindings = options['index-only']
    ? []
    : await buildClips(ROOT_DIRECTORY, selectLessons(lessons, idPrefixes), {
        renderClips: renderAndLogClips,
        jobCount: Number(options.jobs),
      });
  buildIndexes(ROOT_DIRECTORY, lessons);
  reportFindings(clipFindings);
}

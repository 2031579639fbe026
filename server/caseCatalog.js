import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {ERROR_CODES} from '../protocol/errorCodes.js';
import {CoachError} from './CoachError.js';

const LESSON_DIRECTORY = fileURLToPath(
  new URL('../content/lessons', import.meta.url),
);

function getCaseId(lessonPath) {
  const {dir: fieldId, name} = path.parse(lessonPath);
  return `${fieldId}-${name}.coach`;
}

function readCase(lessonPath) {
  const lesson = JSON.parse(
    readFileSync(path.join(LESSON_DIRECTORY, lessonPath), 'utf8'),
  );
  return {
    ...lesson.coachCase,
    level: path.basename(lessonPath).split('-')[0].toUpperCase(),
    targetWords: lesson.words.map(word => word.text),
  };
}

/** Indexes the lesson files and parses each one on first use. */
export function createCaseCatalog() {
  const lessonPaths = new Map(
    readdirSync(LESSON_DIRECTORY, {recursive: true})
      .filter(lessonPath => lessonPath.endsWith('.json'))
      .map(lessonPath => [getCaseId(lessonPath), lessonPath]),
  );
  const cases = new Map();

  function getCase(caseId) {
    if (!lessonPaths.has(caseId)) {
      throw new CoachError(
        ERROR_CODES.unknownCase,
        'caseId matches no coach case in the course.',
      );
    }
    if (!cases.has(caseId)) {
      cases.set(caseId, readCase(lessonPaths.get(caseId)));
    }
    return cases.get(caseId);
  }

  return {getCase};
}

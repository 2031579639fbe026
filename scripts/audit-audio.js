// Usage: node scripts/audit-audio.js [--jobs N] [lessonIdPrefix ...]
// Transcribes the built clips with PocketSphinx, then prints the outliers and the error rates.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {LEVELS} from '../src/course/fields.js';
import {transcribeFiles} from './content/audit/transcribeClips.js';
import {countWordErrors} from './content/audit/wordErrors.js';
import {planLessonClips} from './content/clipPlans.js';
import {
  formatJsonLines,
  readJsonFile,
  writeFileIfChanged,
} from './content/files.js';
import {loadLessons, selectLessons} from './content/loadLessons.js';
import {loadLexicon} from './content/pronunciation/lexicon.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/transcripts');
const OUTLIER_ERROR_RATE = 0.5;

async function auditLesson(lesson, lexicon) {
  const cachePath = path.join(CACHE_DIRECTORY, `${lesson.id}.json`);
  const transcriptByHash = readJsonFile(cachePath, {});
  const plans = planLessonClips(ROOT_DIRECTORY, lesson, lexicon).plans.filter(
    plan => plan.entry.hash === plan.builtEntry?.hash,
  );
  const newPlans = plans.filter(
    plan => transcriptByHash[plan.entry.hash] === undefined,
  );
  if (newPlans.length > 0) {
    const transcripts = await transcribeFiles(
      newPlans.map(plan => path.join(ROOT_DIRECTORY, plan.audioFile)),
    );
    newPlans.forEach((plan, index) => {
      transcriptByHash[plan.entry.hash] = transcripts[index];
    });
    writeFileIfChanged(cachePath, formatJsonLines(transcriptByHash));
  }
  return plans.map(plan => {
    const words = plan.sentences.flatMap(sentence =>
      sentence.words.map(({word}) => word),
    );
    const transcript = transcriptByHash[plan.entry.hash];
    return {
      ...plan,
      level: lesson.level,
      transcript,
      wordCount: words.length,
      errorCount: countWordErrors(words, transcript),
      byteCount: fs.statSync(path.join(ROOT_DIRECTORY, plan.audioFile)).size,
    };
  });
}

const sumBy = (results, key) =>
  results.reduce((sum, result) => sum + result[key], 0);

function printErrorRate(label, results) {
  if (results.length > 0) {
    const percentage =
      (100 * sumBy(results, 'errorCount')) / sumBy(results, 'wordCount');
    console.log(
      `${label}: ${results.length} clips, word error rate ${percentage.toFixed(1)} %`,
    );
  }
}

function printReport(results) {
  for (const {id, text, transcript, errorCount, wordCount} of results) {
    if (errorCount / wordCount >= OUTLIER_ERROR_RATE) {
      console.log([id, text, transcript].join('\t'));
    }
  }
  const sentenceResults = results.filter(result => !result.isCitationForm);
  for (const level of LEVELS) {
    printErrorRate(
      `${level} sentences`,
      sentenceResults.filter(result => result.level === level),
    );
  }
  printErrorRate(
    'Taught words',
    results.filter(result => result.isCitationForm),
  );
  console.log(
    `${results.length} up-to-date clips, ${(sumBy(results, 'byteCount') / 1e6).toFixed(1)} MB`,
  );
}

const {values: options, positionals: idPrefixes} = parseArgs({
  allowPositionals: true,
  options: {jobs: {type: 'string', default: String(os.availableParallelism())}},
});
const courseLexicon = loadLexicon(ROOT_DIRECTORY);
const lessons = selectLessons(loadLessons(ROOT_DIRECTORY).lessons, idPrefixes);
const resultLists = await pLimit(Number(options.jobs)).map(lessons, lesson =>
  auditLesson(lesson, courseLexicon),
);
printReport(resultLists.flat());

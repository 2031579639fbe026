import path from 'node:path';
import {planLessonClips} from '../clipPlans.js';
import {readTextFile} from '../files.js';
import {renderGeneratedFiles} from '../generatedFiles.js';
import {findOrphanInputs, findOrphanOutputs} from '../orphanFiles.js';
import {loadLexicon} from '../pronunciation/lexicon.js';

const REMEDY = 'run npm run content:build';

function describeClipFault({audioFile, entry, builtEntry, hasAudioFile}) {
  if (!hasAudioFile) {
    return `missing clip ${audioFile}`;
  }
  if (!builtEntry?.ipa) {
    return 'missing IPA';
  }
  if (builtEntry.hash !== entry.hash) {
    return `stale clip ${audioFile}`;
  }
  return builtEntry.ipa === entry.ipa ? undefined : 'stale IPA';
}

export function checkClips(rootDirectory, lessons) {
  const lexicon = loadLexicon(rootDirectory);
  return lessons.flatMap(lesson => {
    const {plans, findings} = planLessonClips(rootDirectory, lesson, lexicon);
    const clipFindings = plans.flatMap(plan => {
      const fault = describeClipFault(plan);
      return fault ? {file: lesson.file, key: plan.key, message: `${fault}; ${REMEDY}`} : [];
    });
    return [...findings, ...clipFindings];
  });
}

export function checkGeneratedFiles(rootDirectory, lessons) {
  return [
    ...renderGeneratedFiles(rootDirectory, lessons)
      .filter(([file, text]) => readTextFile(path.join(rootDirectory, file)) !== text)
      .map(([file]) => ({file, message: `stale generated file; ${REMEDY}`})),
    ...findOrphanOutputs(rootDirectory, lessons).map(file => ({file, message: `orphan file; ${REMEDY}`})),
    ...findOrphanInputs(rootDirectory, lessons).map(file => ({file, message: 'orphan file: it names no lesson or clip'})),
  ];
}

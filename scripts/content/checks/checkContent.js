import fs from 'node:fs';
import path from 'node:path';
import {LESSON_SLOTS, loadLessons, selectLessons} from '../loadLessons.js';
import {checkClips, checkGeneratedFiles} from './buildChecks.js';
import {checkLessonText, checkUniqueness} from './textChecks.js';

function checkCompleteness(rootDirectory, slots) {
  return slots
    .filter(({file}) => !fs.existsSync(path.join(rootDirectory, file)))
    .map(({file}) => ({file, message: 'missing lesson'}));
}

/** Returns the findings for the lessons whose id starts with one of `idPrefixes`, or for all. */
export function checkContent(rootDirectory, {isTextOnly = false, idPrefixes = []} = {}) {
  const {lessons, findings: loadFindings} = loadLessons(rootDirectory);
  const selectedSlots = selectLessons(LESSON_SLOTS, idPrefixes);
  const selectedLessons = selectLessons(lessons, idPrefixes);
  const isSelected = ({file}) => idPrefixes.length === 0 || selectedSlots.some(slot => slot.file === file);
  const textFindings = [...loadFindings, ...selectedLessons.flatMap(checkLessonText), ...checkUniqueness(lessons)].filter(isSelected);
  if (isTextOnly) {
    return textFindings;
  }
  return [
    ...textFindings,
    ...checkClips(rootDirectory, selectedLessons),
    // An invalid lesson would make all of its output look orphaned.
    ...(loadFindings.length === 0 ? checkGeneratedFiles(rootDirectory, lessons) : []),
    ...checkCompleteness(rootDirectory, selectedSlots),
  ];
}

// Saved progress refers to these ids, so their format must never change.
const LESSON_ID_PATTERN = /^(.+)-([abc][12])-(\d)$/;

export function parseLessonId(lessonId) {
  const match = LESSON_ID_PATTERN.exec(lessonId);
  return match
    ? {
        fieldId: match[1],
        level: match[2].toUpperCase(),
        index: Number(match[3]),
      }
    : undefined;
}

export function buildId(lessonId, ...keys) {
  return [lessonId, ...keys].join('.');
}

export function getOwnerLessonId(recordId) {
  return String(recordId).split('.')[0];
}

export function getCoachCaseId(lessonId) {
  return buildId(lessonId, 'coach');
}

export function getBonusStepId(lessonId) {
  return buildId(lessonId, 'bonusCoach');
}

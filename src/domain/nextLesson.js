/**
 * Returns the lesson to offer from one field's lessons, or undefined when all
 * are finished. It stays at the level last worked in, and prefers an open lesson.
 */
export function getNextLesson(lessons, recordsByLessonId, isAccessible) {
  const getProgress = lesson => recordsByLessonId[lesson.id]?.progress;
  const [latestLesson = lessons[0]] = lessons
    .filter(
      lesson => (getProgress(lesson)?.state ?? 'notStarted') !== 'notStarted',
    )
    .sort(
      (left, right) =>
        Date.parse(getProgress(right).updatedAt) -
        Date.parse(getProgress(left).updatedAt),
    );
  const remainingLessons = lessons.slice(lessons.indexOf(latestLesson));
  const isSameLevel = lesson => lesson.level === latestLesson.level;
  const candidates = [
    ...remainingLessons.filter(isSameLevel),
    ...lessons.filter(isSameLevel),
    ...remainingLessons,
    ...lessons,
  ].filter(lesson => getProgress(lesson)?.state !== 'finished');
  return candidates.find(isAccessible) ?? candidates[0];
}

const FREE_LEVEL = 'A1';

export function canOpenLesson(lesson, tier, freeFieldId) {
  return (
    tier !== 'free' ||
    (lesson.fieldId === freeFieldId && lesson.level === FREE_LEVEL)
  );
}

export function canUseCoach(tier) {
  return tier === 'proAI';
}

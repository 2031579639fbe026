const FREE_LEVEL = 'A1';
const ASCENDING_TIERS = ['free', 'pro', 'proAI'];

/** Returns a positive number if firstTier includes more than secondTier, and 0 if they are equal. */
export function compareTiers(firstTier, secondTier) {
  return (
    ASCENDING_TIERS.indexOf(firstTier) - ASCENDING_TIERS.indexOf(secondTier)
  );
}

export function canOpenLesson(lesson, tier, freeFieldId) {
  return (
    tier !== 'free' ||
    (lesson.fieldId === freeFieldId && lesson.level === FREE_LEVEL)
  );
}

export function canUseCoach(tier) {
  return tier === 'proAI';
}

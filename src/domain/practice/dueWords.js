const MAX_ROUND_WORD_COUNT = 10;

function isDue({isMissed, card}, todayDate) {
  return isMissed || card === null || card.dueDate <= todayDate;
}

/** Sorts missed words, then reviews by due date, then new words by age. */
function getSortKey({isMissed, card, unlockedAt}) {
  if (isMissed) {
    return `0 ${unlockedAt}`;
  }
  return card ? `1 ${card.dueDate}` : `2 ${unlockedAt}`;
}

/** Returns the UnlockedWord records of the next practice round, most urgent first. */
export function getDueWords(unlockedWords, todayDate) {
  return unlockedWords
    .filter(record => isDue(record, todayDate))
    .map(record => ({record, key: getSortKey(record)}))
    .sort((left, right) =>
      left.key < right.key ? -1 : +(left.key > right.key),
    )
    .slice(0, MAX_ROUND_WORD_COUNT)
    .map(({record}) => record);
}

/** Returns the earliest scheduled review date, or undefined if there is none. */
export function getNextDueDate(unlockedWords) {
  return unlockedWords
    .filter(record => record.card !== null)
    .map(record => record.card.dueDate)
    .sort()[0];
}

import {Rating, State, createEmptyCard, fsrs} from 'ts-fsrs';

// Practice is daily, so there are no learning steps of a few minutes.
const SCHEDULER_PARAMETERS = {enable_short_term: false, maximum_interval: 365};

function getRating({isCorrect, isAssisted}) {
  if (!isCorrect) {
    return Rating.Again;
  }
  return isAssisted ? Rating.Hard : Rating.Good;
}

function toFsrsCard(card) {
  return {
    ...createEmptyCard(new Date(card.dueDate)),
    state: State.Review,
    last_review: new Date(card.lastReviewDate),
    stability: card.stability,
    difficulty: card.difficulty,
    reps: card.reviewCount,
    lapses: card.lapseCount,
  };
}

/**
 * Returns the card that follows answer ({isCorrect, isAssisted}); card is null
 * before the first review. ts-fsrs counts UTC days, so it receives each local
 * date as UTC midnight.
 */
export function scheduleReview(card, answer, todayDate) {
  // ts-fsrs throws on a review before the previous one (a clock that was set back).
  const previousCard =
    card?.lastReviewDate > todayDate
      ? {...card, lastReviewDate: todayDate}
      : card;
  const reviewTime = new Date(todayDate);
  const {card: nextCard} = fsrs(SCHEDULER_PARAMETERS).next(
    previousCard ? toFsrsCard(previousCard) : createEmptyCard(reviewTime),
    reviewTime,
    getRating(answer),
  );
  return {
    dueDate: nextCard.due.toISOString().slice(0, 'YYYY-MM-DD'.length),
    lastReviewDate: todayDate,
    stability: nextCard.stability,
    difficulty: nextCard.difficulty,
    reviewCount: nextCard.reps,
    lapseCount: nextCard.lapses,
  };
}

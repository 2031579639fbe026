import {getLearnerTurns} from '../../../src/domain/coachSession.js';
import {getFluencySessions} from '../../../src/store/slices/fluencySlice.js';

/**
 * Returns what the learner must not lose, as a flat object of facts. The model
 * holds the same object, and each command updates it without the store's help.
 */
export function readFacts(state) {
  return Object.fromEntries([
    ['dailyGoalMin', state.settings.dailyGoalMin],
    ['tier', state.entitlement?.tier],
    ...Object.values(state.lessonsById)
      .flatMap(record => Object.values(record.answers))
      .map(({stepId, score}) => [`score:${stepId}`, score]),
    ...Object.entries(state.draftsByStepId).map(([stepId, {response}]) => [
      `draft:${stepId}`,
      response.text,
    ]),
    ...Object.values(state.wordsByLessonId)
      .flatMap(Object.values)
      .map(({wordId, plays, card}) => [
        `word:${wordId}`,
        {plays, reviewCount: card?.reviewCount ?? 0},
      ]),
    ...Object.values(state.handwritingByPeriod)
      .flat()
      .map(({at, wordId}) => [`sample:${at}`, wordId]),
    ...getFluencySessions(state.fluencyByMonth).map(({at, transcript}) => [
      `fluency:${at}`,
      transcript,
    ]),
    ...Object.values(state.coachSessionsByCaseId).map(
      ({caseId, turns, score}) => [
        `coach:${caseId}`,
        {texts: getLearnerTurns(turns).map(turn => turn.text), score},
      ],
    ),
    ...Object.values(state.activityByMonth)
      .flatMap(Object.values)
      .map(({date, minutes, goalMet}) => [
        `activity:${date}`,
        {seconds: Math.round(minutes * 60), goalMet},
      ]),
  ]);
}

/** storedFacts lists the facts at the last confirmed write and after each command since. */
export function createModel(state) {
  const facts = readFacts(state);
  return {facts, storedFacts: [{...facts}]};
}

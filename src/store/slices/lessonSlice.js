import {randomUUID} from 'expo-crypto';
import {getLesson} from '../../course/index.js';
import {
  addAnswer,
  completeBonus,
  createLessonRecord,
  isAttemptConclusive,
  moveToStep,
  passStep,
  removeAnswer,
} from '../../domain/lessonProgress.js';

export function selectAnswer(state, {id, lessonId}) {
  return state.lessonsById[lessonId]?.answers[id];
}

/** Ignores a draft older than the answer, which a kill between two writes leaves behind. */
export function selectDraft(state, step) {
  const draft = state.draftsByStepId[step.id];
  const isStale = draft?.attemptCount < selectAnswer(state, step)?.attempts;
  return isStale ? undefined : draft;
}

export function createLessonSlice(set, get) {
  function updateLesson(lessonId, getNextRecord) {
    const {lessonsById} = get();
    const updatedAt = new Date().toISOString();
    const record = getNextRecord(
      lessonsById[lessonId] ?? createLessonRecord(lessonId, updatedAt),
    );
    set({
      lessonsById: {
        ...lessonsById,
        [lessonId]: {...record, progress: {...record.progress, updatedAt}},
      },
    });
  }

  function getAttemptCount(step) {
    return (
      selectDraft(get(), step)?.attemptCount ??
      selectAnswer(get(), step)?.attempts ??
      0
    );
  }

  function setDraft(stepId, draft) {
    set({draftsByStepId: {...get().draftsByStepId, [stepId]: draft}});
  }

  function deleteDraft(stepId) {
    const {[stepId]: deletedDraft, ...draftsByStepId} = get().draftsByStepId;
    set({draftsByStepId});
  }

  function saveAnswer(step, {response, correct, score}, attempts) {
    const {id: stepId, lessonId, payload} = step;
    const completedAt = new Date().toISOString();
    // Another attempt at an answered step is practice and implies no mistake.
    const hasEarlierMistake = attempts > 1 && !selectAnswer(get(), step);
    const answer = {
      id: randomUUID(),
      lessonId,
      stepId,
      response,
      correct,
      score,
      attempts,
      completedAt,
    };
    updateLesson(lessonId, record =>
      addAnswer(getLesson(lessonId), record, answer),
    );
    deleteDraft(stepId);
    if (payload.word) {
      get().unlockWord(payload.word, {isMissed: !correct || hasEarlierMistake});
    }
  }

  return {
    saveDraft(step, response) {
      setDraft(step.id, {response, attemptCount: getAttemptCount(step)});
    },

    /** Counts a graded attempt. A conclusive one, or one at an answered step, is saved. */
    submitAttempt(step, attempt) {
      const attemptCount =
        getAttemptCount(step) + 1 + (attempt.retryCount ?? 0);
      if (
        selectAnswer(get(), step) ||
        isAttemptConclusive(attempt, attemptCount)
      ) {
        saveAnswer(step, attempt, attemptCount);
      } else {
        setDraft(step.id, {response: attempt.response, attemptCount});
      }
    },

    /** Makes the step after this one reachable without saving an answer. */
    skipStep({lessonId, order}) {
      updateLesson(lessonId, record =>
        passStep(getLesson(lessonId), record, order),
      );
    },

    repeatStep({id, lessonId}) {
      updateLesson(lessonId, record =>
        removeAnswer(getLesson(lessonId), record, id),
      );
      deleteDraft(id);
    },

    goToStep(lessonId, stepIndex) {
      updateLesson(lessonId, record => moveToStep(record, stepIndex));
    },

    addLessonMinutes(lessonId, minutes) {
      updateLesson(lessonId, record => ({
        ...record,
        minutes: record.minutes + minutes,
      }));
    },

    completeLessonBonus: lessonId => updateLesson(lessonId, completeBonus),
  };
}

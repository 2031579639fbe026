export function selectUnlockedWord(state, {id, lessonId}) {
  return state.wordsByLessonId[lessonId]?.[id];
}

export function createWordsSlice(set, get) {
  function updateWord(word, getChanges) {
    const {wordsByLessonId} = get();
    const record = selectUnlockedWord(get(), word) ?? {
      wordId: word.id,
      unlockedAt: new Date().toISOString(),
      plays: 0,
      isMissed: false,
      card: null,
    };
    set({
      wordsByLessonId: {
        ...wordsByLessonId,
        [word.lessonId]: {
          ...wordsByLessonId[word.lessonId],
          [word.id]: {...record, ...getChanges(record)},
        },
      },
    });
  }

  return {
    unlockWord(word, {isMissed}) {
      updateWord(word, record => ({isMissed: record.isMissed || isMissed}));
    },

    countWordPlay(word) {
      updateWord(word, record => ({plays: record.plays + 1}));
    },

    /** Takes the card from scheduleReview, which keeps ts-fsrs out of the launch. */
    saveReview(word, card) {
      updateWord(word, () => ({card, isMissed: false}));
    },
  };
}

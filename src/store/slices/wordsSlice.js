export function createWordsSlice(set, get) {
  return {
    unlockWord({id: wordId, lessonId}, {isMissed}) {
      const {wordsByLessonId} = get();
      const lessonWords = wordsByLessonId[lessonId];
      const unlockedWord = lessonWords?.[wordId] ?? {
        wordId,
        unlockedAt: new Date().toISOString(),
        plays: 0,
        isMissed,
      };
      set({
        wordsByLessonId: {
          ...wordsByLessonId,
          [lessonId]: {
            ...lessonWords,
            [wordId]: {
              ...unlockedWord,
              isMissed: unlockedWord.isMissed || isMissed,
            },
          },
        },
      });
    },
  };
}

import {useState} from 'react';
import {getWord} from '../../course/index.js';
import {getLocalDate} from '../../domain/localDate.js';
import {getDueWords} from '../../domain/practice/dueWords.js';
import {
  advanceRound,
  answerQuestion,
  createRound,
} from '../../domain/practice/practiceRound.js';
import {getQuestionMode} from '../../domain/practice/questions.js';
import {scheduleReview} from '../../domain/practice/scheduleReview.js';
import {playResultHaptic} from '../../services/haptics.js';
import {selectUnlockedWord} from '../../store/slices/wordsSlice.js';
import {useStoreApi} from '../../store/StoreContext.js';
import {getUnlockedWords} from './unlockedWords.js';

function createDueRound(state) {
  const dueRecords = getDueWords(
    getUnlockedWords(state).records,
    getLocalDate(Date.now()),
  );
  return createRound(
    dueRecords.map(({wordId, card}, index) => {
      const word = getWord(wordId);
      return {word, mode: getQuestionMode(word, index, card?.reviewCount ?? 0)};
    }),
  );
}

/** Holds the round on screen. Each answer is stored at once, so leaving loses none. */
export function usePracticeRound() {
  const store = useStoreApi();
  const [round, setRound] = useState(() => createDueRound(store.getState()));

  function submitAnswer(answer) {
    const {word, isRetry} = round.questions[round.questionIndex];
    // A retry follows the shown answer, so it says nothing about memory.
    if (!isRetry) {
      const state = store.getState();
      const {card} = selectUnlockedWord(state, word);
      state.saveReview(
        word,
        scheduleReview(card, answer, getLocalDate(Date.now())),
      );
    }
    playResultHaptic(answer.isCorrect);
    setRound(answerQuestion(round, answer));
  }

  return {
    round,
    submitAnswer,
    showNextQuestion: () => setRound(advanceRound),
    startNextRound: () => setRound(createDueRound(store.getState())),
  };
}

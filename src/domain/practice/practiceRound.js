/** questions are [{word, mode}]; answers holds one {isCorrect, isAssisted} per answered question. */
export function createRound(questions) {
  return {questions, questionIndex: 0, answers: []};
}

/** Records the answer to the current question. A missed word is asked once more at the end. */
export function answerQuestion(round, answer) {
  const {questions, questionIndex, answers} = round;
  const question = questions[questionIndex];
  const needsRetry = !answer.isCorrect && !question.isRetry;
  return {
    ...round,
    questions: needsRetry
      ? [...questions, {...question, isRetry: true}]
      : questions,
    answers: [...answers, answer],
  };
}

/** Moves to the first unanswered question, so a repeated call skips nothing. */
export function advanceRound(round) {
  return {...round, questionIndex: round.answers.length};
}

/** Returns [{word, isCorrect}] for the first answer to each word of a finished round. */
export function getRoundResults({questions, answers}) {
  return questions
    .filter(question => !question.isRetry)
    .map(({word}, index) => ({word, isCorrect: answers[index].isCorrect}));
}

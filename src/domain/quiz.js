/** Returns the questions of a context or dialogue step in one shape. */
export function getQuizQuestions({
  question,
  questions = [question],
  toneQuestion,
}) {
  const textQuestions = questions.map(textQuestion => ({
    ...textQuestion,
    options: textQuestion.options.map(text => ({text})),
  }));
  return toneQuestion ? [...textQuestions, toneQuestion] : textQuestions;
}

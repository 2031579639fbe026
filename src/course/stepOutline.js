import {buildId} from './ids.js';

const PRACTICE_SEQUENCE = [
  'speak',
  'fadingCopy',
  'speak',
  'fadingCopy',
  'speak',
];

function orderPracticeWords(words) {
  const remainingWords = [...words];
  return PRACTICE_SEQUENCE.flatMap(practiceType => {
    const index = remainingWords.findIndex(
      word => word.practiceType === practiceType,
    );
    return remainingWords.splice(index, 1);
  });
}

/**
 * Lists the required steps in order. `sourceId` is the authored id of the word
 * or question behind a step.
 */
export function outlineRequiredSteps(lessonId, {words, questions}) {
  const createStep = (type, sourceId) => ({
    id: sourceId ? buildId(lessonId, type, sourceId) : buildId(lessonId, type),
    type,
    sourceId,
  });
  return [
    ...words.map(word => createStep('wordIntro', word.id)),
    ...orderPracticeWords(words).map(word =>
      createStep(word.practiceType, word.id),
    ),
    ...questions.map(question =>
      createStep('conversationQuestion', question.id),
    ),
    createStep('contextRead'),
    createStep('dialogueQuiz'),
    createStep('writeEmail'),
  ];
}

import {checkAnswer} from '../../../src/domain/answerCheck.js';
import {checkEmail} from '../../../src/domain/emailCheck.js';
import {containsKeyword} from '../../../src/domain/keywordMatch.js';
import {tokenizeWords} from '../../../src/domain/text/tokenizeWords.js';

// With five words, one recognition error still reaches the pass mark of 0.8.
const MIN_SPEAK_WORD_COUNT = 5;
const MAX_FADING_COPY_WORD_COUNT = 10;

function checkWords({words, context, dialogue}) {
  const lines = [...context.lines, ...dialogue.lines];
  return words.flatMap(({text, definition, exampleSentence, practiceType}, index) => {
    const wordCount = exampleSentence.split(' ').length;
    return [
      !containsKeyword(exampleSentence, text) && ['exampleSentence', `does not contain "${text}"`],
      !lines.some(line => containsKeyword(line.text, text)) && ['text', `"${text}" is in neither the context nor the dialogue`],
      containsKeyword(definition, text) && ['definition', `contains the defined word "${text}"`],
      practiceType === 'speak' && wordCount < MIN_SPEAK_WORD_COUNT && ['exampleSentence', `a speak sentence needs at least ${MIN_SPEAK_WORD_COUNT} words, found ${wordCount}`],
      practiceType === 'fadingCopy' && wordCount > MAX_FADING_COPY_WORD_COUNT && ['exampleSentence', `a fadingCopy sentence allows at most ${MAX_FADING_COPY_WORD_COUNT} words, found ${wordCount}`],
    ]
      .filter(Boolean)
      .map(([key, message]) => ({key: `words[${index}].${key}`, message}));
  });
}

function checkQuestions({questions}) {
  return questions.flatMap((question, questionIndex) =>
    [
      ['modelAnswer', question.modelAnswer, true],
      ...question.acceptedExamples.map((text, index) => [`acceptedExamples[${index}]`, text, true]),
      ...question.rejectedExamples.map((text, index) => [`rejectedExamples[${index}]`, text, false]),
    ].flatMap(([key, text, isExpectedToPass]) => {
      const {passed, reason} = checkAnswer(question, text);
      const message = passed ? `checkAnswer accepts "${text}"` : `checkAnswer rejects "${text}" (${reason})`;
      return passed === isExpectedToPass ? [] : {key: `questions[${questionIndex}].${key}`, message};
    }),
  );
}

function checkEmails({email, words}) {
  const task = {...email, wordTexts: words.map(word => word.text)};
  return [
    ['modelAnswer', email.modelAnswer.join('\n')],
    ...(email.acceptedExamples ?? []).map((text, index) => [`acceptedExamples[${index}]`, text]),
  ].flatMap(([key, text]) =>
    checkEmail(task, text)
      .items.filter(item => !item.met)
      .map(item => ({key: `email.${key}`, message: `checkEmail reports "${item.label}" as not met`})),
  );
}

export function checkLessonText({file, body}) {
  return [checkWords, checkQuestions, checkEmails].flatMap(check => check(body)).map(finding => ({file, ...finding}));
}

function findRepeatedTexts(entries) {
  const entriesByText = new Map();
  for (const entry of entries) {
    const normalizedText = tokenizeWords(entry.text).join(' ');
    entriesByText.set(normalizedText, [...(entriesByText.get(normalizedText) ?? []), entry]);
  }
  return [...entriesByText.values()].flatMap(group =>
    group.flatMap(entry =>
      group
        .filter(other => other !== entry)
        .map(other => ({file: entry.file, key: entry.key, message: `"${entry.text}" is also ${other.key} of ${other.file}`})),
    ),
  );
}

export function checkUniqueness(lessons) {
  return [
    ...findRepeatedTexts(lessons.map(({file, body}) => ({file, key: 'title', text: body.title}))),
    ...findRepeatedTexts(
      lessons.flatMap(({file, body}) => body.words.map(({text}, index) => ({file, key: `words[${index}].text`, text}))),
    ),
  ];
}

import {checkAnswer} from './answerCheck.js';

const QUESTION = {
  prompt: 'This invoice is in yen. Don’t we have to convert it?',
  sentenceStarter: 'We have to…',
  keywordGroups: [['have to'], ['convert', 'change']],
};

test.each(['We have to convert some dollars.', 'the bank had to change it'])(
  'passes "%s"',
  answerText => {
    expect(checkAnswer(QUESTION, answerText)).toEqual({
      passed: true,
      reason: null,
    });
  },
);

test.each([
  ['', 'tooShort'],
  ['convert it', 'tooShort'],
  ['We have to', 'tooShort'],
  [QUESTION.prompt, 'promptRepeated'],
  ['dont we have to convert it', 'promptRepeated'],
  ['have to, convert and change', 'keywordList'],
])('rejects "%s" as %s', (answerText, reason) => {
  expect(checkAnswer(QUESTION, answerText)).toEqual({passed: false, reason});
});

test('names the keyword group that is missing', () => {
  expect(checkAnswer(QUESTION, 'We have to wait')).toEqual({
    passed: false,
    reason: 'missingKeyword',
    missingKeywords: ['convert', 'change'],
  });
});

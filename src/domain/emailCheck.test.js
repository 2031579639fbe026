import fc from 'fast-check';
import {checkEmail} from './emailCheck.js';

const TASK = {
  recipient: 'Ruben, your manager',
  minWordCount: 12,
  wordTexts: ['budget', 'invoice', 'follow-up'],
  requiredPoints: [{label: 'Give a date', keywords: ['Friday', 'tomorrow']}],
};
const BODY = 'The budget is ready, and I will send the invoices on Friday.';

const getUnmetIds = emailText =>
  checkEmail(TASK, emailText)
    .items.filter(item => !item.met)
    .map(item => item.id);

test('a complete email scores 1', () => {
  expect(checkEmail(TASK, `Hi Ruben,\n${BODY}\nThanks,\nAna`)).toMatchObject({
    score: 1,
    wordCount: 16,
  });
});

test('an empty email scores 0', () => {
  expect(checkEmail(TASK, '').score).toBe(0);
});

test('one lesson word used twice is not two words', () => {
  expect(getUnmetIds('budget budgets')).toContain('lessonWords');
});

test.each([
  `Ruben, ${BODY} Good luck, Ana`,
  'hi ruben the budget is ready and i will send the invoice on friday thanks ana',
])('accepts the one-line email "%s"', emailText => {
  expect(getUnmetIds(emailText)).toEqual([]);
});

test.each([
  'Dear Ms. Tran,\n',
  'Ruben,\n',
  'ruben\n',
  'Ana and Tom,\r\n',
  'Sally, ',
  'Team: ',
  'Morning all, ',
  'Subject: Budget\nHello,\n',
])('accepts the greeting %j', opening => {
  expect(getUnmetIds(opening + BODY)).not.toContain('greeting');
});

test.each([
  '',
  'Unfortunately, ',
  'Last week, ',
  'High costs, ',
  'Morning meetings are long. ',
  'Budget update\n',
])('does not count %j as a greeting', opening => {
  expect(getUnmetIds(opening + BODY)).toContain('greeting');
});

test.each([
  'Good luck,\nAna',
  'With respect,\nAna',
  'Safe travels,',
  'As ever, Ana',
  'With gratitude,\nana',
  'Onward,\nAna',
  'Best,\nWill',
  'Thanks for your help.\nAna',
  'See you on Monday!',
  'Kind regards,\nAna Lee\nHead of IT, Acme Ltd\n+44 20 7946 0958',
  'Thanks,\nAna\nP.S. I will call you.',
])('accepts the sign-off %j', closing => {
  expect(getUnmetIds(`Hi,\n${BODY}\n${closing}`)).not.toContain('signOff');
});

test.each([
  'Ana',
  'Sales rose thanks to Ana.',
  'Thanks for the report you sent.',
  'Thanks, the price looks fine.',
  'She said thanks.',
  'This plan is the best.',
  'The choice is yours.',
  'Take care of the budget.',
])('does not count %j as a sign-off', closing => {
  expect(getUnmetIds(`Hi,\n${BODY}\n${closing}`)).toContain('signOff');
});

test('the score of any text is the share of items met', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 200}), emailText => {
      expect(checkEmail(TASK, emailText).score).toBeCloseTo(
        1 - getUnmetIds(emailText).length / 5,
      );
    }),
    {seed: 7},
  );
});

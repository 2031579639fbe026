import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'I [sent] it',
  "we [didn't agree]",
  '[Did she call]?',
  'it [was approved] on Monday',
])(
  'marks past statements, negatives, questions and passives right: %s',
  expected => {
    expect(reannotate(expected, 'pastSimple')).toBe(expected);
  },
);

test.each([
  'I {call>called} the client',
  'the team {discuss>discussed} the budget',
  'I [opened] the file and {check>checked} the numbers',
  'then she {explains>explained} the plan',
  "I {don't go>didn't go} to the meeting",
])('corrects a present verb in a story: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  'last week I {am>was} very busy',
  'we {have>had} a problem yesterday',
  'I {have finished>finished} it two days ago',
])('corrects a state or a perfect with a finished time: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  'I think it [was] Monday',
  'I was driving when she [called]',
  'I had left before they [arrived]',
  'I [learned] that we need a plan',
  'now I check everything twice',
  'I [joined] last year and I work in sales',
  'I lead a team. Last month we [won] a prize.',
  'we [chose] it because we sell software',
  'sales are higher than last year',
])('leaves a valid use of another tense: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  'I [decided] to stop and ask the client',
  'we [saw] the server crash',
  'what we [did] [was] call the supplier',
])('leaves non-finite forms: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

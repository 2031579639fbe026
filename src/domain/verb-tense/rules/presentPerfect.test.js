import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  "[she's sent] the invoice",
  "we [haven't decided] yet",
  '[Have you met] him?',
  'it [has been approved]',
  'I [have been working] hard',
])('marks the perfect right in each shape: %s', expected => {
  expect(reannotate(expected, 'presentPerfect')).toBe(expected);
});

test.each([
  'I {work>have worked} here since 2019',
  'she {is living>has been living} here since May',
])('corrects a present verb with since: %s', expected => {
  expect(reannotate(expected, 'presentPerfect')).toBe(expected);
});

test.each(['I {have met>met} the CEO last week'])(
  'corrects a perfect with a finished time: %s',
  expected => {
    expect(reannotate(expected, 'presentPerfect')).toBe(expected);
  },
);

test.each([
  'we [have grown] since last year',
  'I [have sent] ten emails in the last week',
  "I [have read] yesterday's report",
  'sales are up since May',
])('accepts a period that reaches the present: %s', expected => {
  expect(reannotate(expected, 'presentPerfect')).toBe(expected);
});

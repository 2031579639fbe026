import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'she {study>studies} at night',
  'it always {crash>crashes}',
  'they {goes>go} by train',
  "he {don't know>doesn't know}",
  '{Do she agree>Does she agree}?',
  "I {isn't>am not} late",
  'my manager {work>works} from home',
  'our clients {is>are} abroad',
  'everyone {know>knows} that',
])('corrects the verb to match its subject: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each([
  'my boss and I [are] friends',
  'one of my clients [is] in Spain',
  'talking to customers [is] fun',
  'Ana and she [work] together',
  'what I can tell you is simple',
])('accepts a subject that is longer than its last word: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each(['the team [is] ready', 'the team [are] ready'])(
  'accepts either number for a collective noun: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

test.each([
  'we [let] it run',
  'I [suggest] that he take a break',
  'the IT team [helps] us',
])('leaves a base form that needs no agreement: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

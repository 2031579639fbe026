import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each(['every day I {checked>check} the numbers'])(
  'corrects a past verb in a routine: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

test.each([
  'I was an intern. Every day I checked the numbers.',
  'in my old job I usually started at nine',
])('leaves a routine in the past: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each(["I'm working on a report"])(
  'leaves the present continuous: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

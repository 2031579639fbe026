import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  "if I [were] you [I'd wait]",
  'if we [win] we [will celebrate]',
  'if I [had known] I [would have called]',
  'if I [had] time I [could travel]',
])('marks both clauses of a conditional right: %s', expected => {
  expect(reannotate(expected, 'conditional')).toBe(expected);
});

test.each([
  'if I {have>had} money I [would buy] it',
  'if I [had] a team I {will delegate>would delegate}',
])('corrects clauses that do not match: %s', expected => {
  expect(reannotate(expected, 'conditional')).toBe(expected);
});

test.each(['if we [have] time I [would like] to talk'])(
  'accepts a polite would with a real condition: %s',
  expected => {
    expect(reannotate(expected, 'conditional')).toBe(expected);
  },
);

test('takes a verb with an unchanged past form as past', () => {
  const expected = 'if we [cut] prices we [would sell] more';

  expect(reannotate(expected, 'conditional')).toBe(expected);
});

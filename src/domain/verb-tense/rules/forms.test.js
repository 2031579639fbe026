import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'we {buyed>bought} it',
  'I {writed>wrote} to him',
  'she {cutted>cut} the price',
  'I {seed>saw} the problem',
])('corrects a regular ending on an irregular verb: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  'we [forecasted] a loss',
  'he [lied] to us',
  'I [learnt] a lot',
  'they [relayed] the message',
])('accepts regular forms that resemble that mistake: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  "I {didn't went>didn't go}",
  '{Did you called>Did you call} her?',
  "he {don't went>didn't go}",
])('requires the base form after do: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each([
  'she {will comes>will come}',
  "{we'll sent>we'll send} it",
  "I {won't to go>won't go}",
  'I {will can>will be able to} help',
])('requires the base form after a modal: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});

test.each(['we [will found] a company', 'they [will lay] the cables'])(
  'accepts a base form that is also a past form: %s',
  expected => {
    expect(reannotate(expected, 'futureWill')).toBe(expected);
  },
);

test.each([
  'I {have saw>have seen} it',
  'we {have hire>have hired} ten people',
  "{I've have>I've had} a good year",
  '{Have you ever wrote>Have you ever written} code?',
])('requires the participle after have: %s', expected => {
  expect(reannotate(expected, 'presentPerfect')).toBe(expected);
});

test.each([
  'I have access to the server',
  'we have limited time',
  'I have code to review',
  'we have stand up meetings',
  'the tools we have work well',
])('leaves a noun after have: %s', expected => {
  expect(reannotate(expected, 'presentPerfect')).toBe(expected);
});

test.each([
  'I {am agree>agree}',
  "{I'm not agree>I do not agree}",
  'it {is depend>depends} on the client',
])('removes be before an active verb: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each([
  'I {was promote>was promoted} last year',
  'the report {was send>was sent} to her',
])('completes a passive: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each(['it {was happened>happened} in May'])(
  'removes a passive that the verb does not have: %s',
  expected => {
    expect(reannotate(expected, 'pastSimple')).toBe(expected);
  },
);

test.each(['he {not like>does not like} it'])(
  'adds the missing do of a negative: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

test.each(['I {working>work} in a bank'])(
  'corrects a lone -ing form: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

test.each(['last week I {goed>went} there'])(
  'marks a malformed verb of another tense: %s',
  expected => {
    expect(reannotate(expected, 'futureWill')).toBe(expected);
  },
);

test('leaves an adjective that the model takes for a verb', () => {
  const expected = "the site [isn't] live and [we're] cool";

  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

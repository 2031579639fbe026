import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'she, um, {work>works} here',
  'he you know {like>likes} it',
  'he like [works] all night',
])('reads across fillers: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each(['we we went we [went] home', 'I sent [sent] it'])(
  'counts a repeated verb once: %s',
  expected => {
    expect(reannotate(expected, 'pastSimple')).toBe(expected);
  },
);

test.each([
  'I goed sorry [went] there',
  'I buy I [bought] it',
  'we was [were] late',
])('marks only the last attempt of a self-correction: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each(['I [have had] enough', 'we test tests', 'I would like reports'])(
  'keeps words that only look repeated: %s',
  expected => {
    expect(reannotate(expected, 'presentPerfect')).toBe(expected);
  },
);

import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'She {don’t know>doesn’t know}.',
  "{Don't he know>Doesn't he know}?",
  'she {dont know>doesnt know}',
])('keeps the apostrophe and the capitals of the transcript: %s', expected => {
  expect(reannotate(expected, 'presentSimple')).toBe(expected);
});

test.each([
  '🙂  Zoë  [called] — and   we {goed>went} 👍🏽',
  'İpek [left] and I {stay>stayed}',
])('keeps offsets after emoji, accents and extra spaces: %s', expected => {
  expect(reannotate(expected, 'pastSimple')).toBe(expected);
});

test.each(["the client's budget [is] small and [it's] enough"])(
  "tells a possessive 's from a verb: %s",
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

test.each(['I [start] at 9 am'])(
  'does not take a time of day for a verb: %s',
  expected => {
    expect(reannotate(expected, 'presentSimple')).toBe(expected);
  },
);

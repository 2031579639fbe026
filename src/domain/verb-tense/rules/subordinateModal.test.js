import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'if it {will rain>rains} we [will stay]',
  "when {I'll finish>I finish} I [will call]",
  'I [will call] as soon as I {will arrive>arrive}',
])('removes will after if and when: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});

test.each([
  'if I {would know>knew} I [would tell] you',
  'if he {would have asked>had asked} I [would have helped]',
])('removes would after if: %s', expected => {
  expect(reannotate(expected, 'conditional')).toBe(expected);
});

test.each([
  "I don't know if he [will come]",
  'I [will tell] the client when we [will deliver]',
])('accepts will in an indirect question: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});

test.each(['if you [would sign] here I [would be] grateful'])(
  'accepts would in a polite request: %s',
  expected => {
    expect(reannotate(expected, 'conditional')).toBe(expected);
  },
);

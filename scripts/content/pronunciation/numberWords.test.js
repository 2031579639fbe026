import fc from 'fast-check';
import {spellOutNumbers} from './numberWords.js';

test.each([
  ['1,250 units', 'one thousand two hundred fifty units'],
  ['12.5%', 'twelve point five percent'],
  ['$1', 'one dollar'],
  ['It costs $200.', 'It costs two hundred dollars.'],
  ['$4.50', 'four dollars and fifty cents'],
  ['$0.99', 'ninety nine cents'],
  ['$1.2 million', 'one point two million dollars'],
  ['a $20 discount', 'a twenty dollar discount'],
  ['a new $2 million order', 'a new two million dollar order'],
  ['the $300 was lost', 'the three hundred dollars was lost'],
  ['at 9:30', 'at nine thirty'],
  ['at 9:05', 'at nine oh five'],
  ['at 9:00', "at nine o'clock"],
  ['at 9:00 a.m.', 'at nine a.m.'],
  ['May 3rd', 'May third'],
  ['the 21st', 'the twenty first'],
  ['in 2021', 'in twenty twenty one'],
  ['in 2005', 'in two thousand five'],
  ['in 1905', 'in nineteen oh five'],
  ['the 1990s', 'the nineteen nineties'],
  ['room 204', 'room two oh four'],
  ['Q3', 'Q three'],
  ['3D', 'three D'],
  ['B2B', 'B to B'],
  ['version 2.4.1', 'version two point four point one'],
])('spells %s', (text, expectedText) => {
  expect(spellOutNumbers(text)).toBe(expectedText);
});

test('leaves no digit or symbol in any amount', () => {
  const amountArbitrary = fc
    .tuple(fc.constantFrom('', '$'), fc.nat(1e9), fc.constantFrom('', '.5', '.25', ' million'))
    .map(([prefix, value, suffix]) => prefix + value.toLocaleString('en-US') + suffix);

  fc.assert(
    fc.property(amountArbitrary, amount => {
      expect(spellOutNumbers(amount)).toMatch(/^[a-z ]+$/);
    }),
    {seed: 1},
  );
});

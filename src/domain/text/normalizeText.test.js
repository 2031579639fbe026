import {normalizeSearchText, normalizeTypedText} from './normalizeText.js';

test('search text has no accents', () => {
  expect(normalizeSearchText(' Résumé ')).toBe('resume');
});

test('search text keeps pattern characters', () => {
  expect(normalizeSearchText('C++ (.*)')).toBe('c++ (.*)');
});

test('typed text is the same for composed and decomposed accents', () => {
  expect(normalizeTypedText('cafe\u0301')).toBe('café');
});

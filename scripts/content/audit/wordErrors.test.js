import {countWordErrors} from './wordErrors.js';

test.each([
  ['we need to cut costs', 0],
  ['we need to cut cost', 1],
  ['we need cut costs', 1],
  ['we need it to cut the costs', 2],
  ['', 5],
])('"%s" has %i errors', (transcript, expectedCount) => {
  expect(countWordErrors(['we', 'need', 'to', 'cut', 'costs'], transcript)).toBe(expectedCount);
});

test("the recogniser's spelling is not an error", () => {
  expect(countWordErrors(['okay', 'mister', 'e', 'mail'], 'ok mr e-mail')).toBe(0);
});

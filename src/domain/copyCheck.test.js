import fc from 'fast-check';
import {checkCopy} from './copyCheck.js';

test.each([
  ['We can’t pay, sorry.', 'we cant pay sorry'],
  ['Send a follow-up at 9 a.m.', 'send a follow up at 9 am'],
  ['Send a follow-up.', 'send a followup'],
  ['Send the email.', 'Send the e-mail'],
  ['Yes, it costs $2,500.', 'yes,it costs 2500'],
])('"%s" may be copied as "%s"', (targetText, inputText) => {
  expect(checkCopy(targetText, inputText)).toMatchObject({
    passed: true,
    accuracy: 1,
  });
});

test.each([
  ['Thanks a lot.', 'thanks alot'],
  ['Check the budget.', 'check the bud get'],
  ['It rose 1.5%.', 'it rose 15%'],
  ['Check the budget.', 'check the budget now'],
  ['Check the budget.', ''],
])('"%s" may not be copied as "%s"', (targetText, inputText) => {
  expect(checkCopy(targetText, inputText).passed).toBe(false);
});

test('marks the misspelled word', () => {
  expect(checkCopy('Check the budget.', 'check the budjet').words).toEqual([
    {text: 'Check', matched: true},
    {text: 'the', matched: true},
    {text: 'budget.', matched: false},
  ]);
});

test('accuracy is between 0 and 1 for any input', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), inputText => {
      const {accuracy} = checkCopy('Send a follow-up.', inputText);
      expect(accuracy).toBeGreaterThanOrEqual(0);
      expect(accuracy).toBeLessThanOrEqual(1);
    }),
    {seed: 7},
  );
});

import {checkSpeech} from './speechCheck.js';
import {findMissedKeyWord} from './speechFeedback.js';

const findMissedText = (targetText, transcript, lessonWordText) =>
  findMissedKeyWord(checkSpeech(targetText, transcript).words, lessonWordText)
    ?.text;

test('finds a missed negation', () => {
  expect(
    findMissedText(
      'We can’t pay the invoice.',
      'we can pay the invoice',
      'invoice',
    ),
  ).toBe('can’t');
});

test('finds a missed inflection of the lesson word', () => {
  expect(
    findMissedText('We paid both invoices.', 'we paid both voices', 'invoice'),
  ).toBe('invoices.');
});

test('finds a missed part of a lesson phrase', () => {
  expect(
    findMissedText(
      'Please sign off the plan.',
      'please sign the plan',
      'sign off',
    ),
  ).toBe('off');
});

test('ignores a word of the lesson phrase that is missed elsewhere', () => {
  expect(
    findMissedText(
      'The team is in the loop.',
      'team is in the loop',
      'in the loop',
    ),
  ).toBeUndefined();
});

import fc from 'fast-check';
import {Rating, createEmptyCard, fsrs} from 'ts-fsrs';
import {validateLessonWords} from '../../store/records/validators.generated.js';
import {scheduleReview} from './scheduleReview.js';

const TODAY = '2027-03-01';
const CORRECT = {isCorrect: true, isAssisted: false};
const ASSISTED = {isCorrect: true, isAssisted: true};
const WRONG = {isCorrect: false, isAssisted: false};

test.each([
  ['a wrong', WRONG, '2027-03-02'],
  ['an assisted', ASSISTED, '2027-03-03'],
  ['a correct', CORRECT, '2027-03-04'],
])('%s first answer sets the due date', (_, answer, expectedDate) => {
  expect(scheduleReview(null, answer, TODAY).dueDate).toBe(expectedDate);
});

test('a wrong review counts a lapse', () => {
  const card = scheduleReview(null, CORRECT, TODAY);

  expect(scheduleReview(card, WRONG, card.dueDate).lapseCount).toBe(1);
});

test('a stored card follows the same schedule as a card that ts-fsrs keeps', () => {
  const scheduler = fsrs({enable_short_term: false});
  const reviews = [
    [CORRECT, Rating.Good],
    [ASSISTED, Rating.Hard],
    [WRONG, Rating.Again],
    [CORRECT, Rating.Good],
  ];
  let expectedCard = createEmptyCard(new Date(TODAY));
  let card = null;

  for (const [answer, rating] of reviews) {
    expectedCard = scheduler.next(expectedCard, expectedCard.due, rating).card;
    card = scheduleReview(card, answer, card?.dueDate ?? TODAY);
  }

  expect([new Date(card.dueDate), card.stability]).toEqual([
    expectedCard.due,
    expectedCard.stability,
  ]);
});

test('answers on dates in any order give a valid record that is due later', () => {
  const reviewArbitrary = fc.record({
    answer: fc.constantFrom(CORRECT, ASSISTED, WRONG),
    date: fc
      .date({min: new Date('2026'), max: new Date('2037'), noInvalidDate: true})
      .map(time => time.toISOString().slice(0, 10)),
  });
  const record = {
    wordId: 'a',
    unlockedAt: '2026-01-01T00:00:00Z',
    plays: 0,
    isMissed: false,
  };

  fc.assert(
    fc.property(
      fc.array(reviewArbitrary, {maxLength: 40, size: 'max'}),
      reviews => {
        let card = null;
        for (const {answer, date} of reviews) {
          card = scheduleReview(card, answer, date);
          expect(validateLessonWords({a: {...record, card}})).toBe(true);
          expect(card.dueDate > date).toBe(true);
        }
      },
    ),
    {seed: 6},
  );
});

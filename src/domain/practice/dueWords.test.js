import {getDueWords, getNextDueDate} from './dueWords.js';

const TODAY = '2027-03-10';

function buildRecord(wordId, {dueDate, isMissed = false} = {}) {
  return {
    wordId,
    unlockedAt: '2027-03-01T09:00:00.000Z',
    isMissed,
    card: dueDate ? {dueDate} : null,
  };
}

const getDueIds = records =>
  getDueWords(records, TODAY).map(record => record.wordId);

test('missed words precede reviews, which precede new words', () => {
  const records = [
    buildRecord('new'),
    buildRecord('dueToday', {dueDate: TODAY}),
    buildRecord('overdue', {dueDate: '2027-03-02'}),
    buildRecord('missed', {isMissed: true}),
  ];

  expect(getDueIds(records)).toEqual(['missed', 'overdue', 'dueToday', 'new']);
});

test('a word scheduled for tomorrow is not due', () => {
  expect(getDueIds([buildRecord('a', {dueDate: '2027-03-11'})])).toEqual([]);
});

test('a word missed in a lesson is due before its scheduled date', () => {
  expect(
    getDueIds([buildRecord('a', {dueDate: '2027-06-01', isMissed: true})]),
  ).toEqual(['a']);
});

test('a round has at most ten words', () => {
  const records = Array.from({length: 25}, (_, index) => buildRecord(index));

  expect(getDueIds(records)).toHaveLength(10);
});

test('the next due date is the earliest scheduled one', () => {
  const records = [
    buildRecord('a', {dueDate: '2027-04-01'}),
    buildRecord('b'),
    buildRecord('c', {dueDate: '2027-03-12'}),
  ];

  expect(getNextDueDate(records)).toBe('2027-03-12');
});

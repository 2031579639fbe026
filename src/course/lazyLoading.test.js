import {
  getFields,
  getLesson,
  getLessons,
  getSteps,
  getWordSummaries,
  searchLessons,
} from './index.js';

jest.mock('../../content/lessons/finance/a1-1.json', () => {
  throw new Error('Loaded the lesson body');
});

test('lists, summaries and search load no lesson body', () => {
  expect(() => {
    getFields().forEach(field => getLessons(field.id));
    getLesson('finance-a1-1');
    getWordSummaries();
    searchLessons('budget');
  }).not.toThrow();
});

test('opening a lesson loads no other lesson body', () => {
  expect(getSteps('finance-a1-2')).toHaveLength(16);
});

test('opening a lesson loads its body', () => {
  expect(() => getSteps('finance-a1-1')).toThrow('Loaded the lesson body');
});

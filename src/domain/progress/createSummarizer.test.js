import {createSummarizer} from './createSummarizer.js';

test('only a replaced record is summarised again', () => {
  const summarizeRecord = jest.fn(record => record.count);
  const summarize = createSummarizer(summarizeRecord, counts => counts);
  const recordsById = {a: {count: 1}, b: {count: 2}};
  summarize(recordsById);
  summarizeRecord.mockClear();

  expect(summarize({...recordsById, b: {count: 3}})).toEqual([1, 3]);
  expect(summarizeRecord).toHaveBeenCalledTimes(1);
});

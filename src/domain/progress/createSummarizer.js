import {memoizeByObject} from '../memoizeByObject.js';

/**
 * Returns a function of (recordsById, getLesson) that combines one summary per
 * record, in id order. Records are immutable, so after a change only the
 * replaced record is read again.
 */
export function createSummarizer(summarizeRecord, combineSummaries) {
  const getRecordSummary = memoizeByObject(summarizeRecord);
  return memoizeByObject((recordsById, getLesson) =>
    combineSummaries(
      Object.keys(recordsById)
        .sort()
        .map(id => getRecordSummary(recordsById[id], id, getLesson)),
    ),
  );
}

export function sumProperty(objects, propertyName) {
  return objects.reduce((sum, object) => sum + object[propertyName], 0);
}

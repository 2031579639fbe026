import {CATALOG_LOADERS, loadWordRows} from '../../content/generated/index.js';
import {FIELDS} from './fields.js';
import {buildId, getBonusStepId, getCoachCaseId, parseLessonId} from './ids.js';
import {memoize} from './memoize.js';

const getCatalogEntries = memoize(
  fieldId => CATALOG_LOADERS.get(fieldId)?.() ?? [],
);

function buildLesson(entry) {
  const {id} = entry;
  return {
    id,
    ...parseLessonId(id),
    title: entry.title,
    objective: entry.objective,
    situationTags: entry.situationTags,
    wordIds: entry.wordIds,
    wordTexts: entry.wordTexts,
    stepIds: entry.stepIds,
    bonusStepId: getBonusStepId(id),
    coachCaseId: getCoachCaseId(id),
    coachMode: entry.coachMode,
  };
}

export function getFields() {
  return FIELDS;
}

export const getLessons = memoize(fieldId =>
  getCatalogEntries(fieldId).map(buildLesson),
);

export const getLesson = memoize(lessonId =>
  getLessons(parseLessonId(lessonId)?.fieldId).find(
    lesson => lesson.id === lessonId,
  ),
);

export function loadLessonModule(lessonId) {
  return getCatalogEntries(parseLessonId(lessonId)?.fieldId)
    .find(entry => entry.id === lessonId)
    ?.load();
}

export const getWordSummaries = memoize(() =>
  Object.entries(loadWordRows()).flatMap(([lessonId, rows]) => {
    const {fieldId} = parseLessonId(lessonId);
    return rows.map(([wordId, text, ipa, synonym]) => ({
      id: buildId(lessonId, wordId),
      lessonId,
      fieldId,
      text,
      ipa,
      synonym,
    }));
  }),
);

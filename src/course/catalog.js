import {CATALOG_LOADERS, loadWordRows} from '../../content/generated/index.js';
import {FIELDS} from './fields.js';
import {buildId, getBonusStepId, getCoachCaseId, parseLessonId} from './ids.js';
import {memoize} from './memoize.js';
import {outlineRequiredSteps} from './stepOutline.js';

const getCatalogEntries = memoize(
  fieldId => CATALOG_LOADERS.get(fieldId)?.() ?? [],
);

function buildLesson(entry) {
  const {id, title, objective, situationTags, words, coachMode} = entry;
  return {
    id,
    ...parseLessonId(id),
    title,
    objective,
    situationTags,
    wordIds: words.map(word => buildId(id, word.id)),
    wordTexts: words.map(word => word.text),
    stepIds: outlineRequiredSteps(id, entry).map(step => step.id),
    bonusStepId: getBonusStepId(id),
    coachCaseId: getCoachCaseId(id),
    coachMode,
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

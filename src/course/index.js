export {getFields, getLesson, getLessons, getWordSummaries} from './catalog.js';
export {LEVELS} from './fields.js';
export {getCoachCase, getSteps, getWord, getWords} from './lessonBodies.js';
export {searchLessons} from './lessonSearch.js';

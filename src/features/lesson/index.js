export {default as LessonScreen} from './LessonScreen.js';
export {default as SummaryScreen} from './SummaryScreen.js';

export {default as HomeScreen} from './HomeScreen.js';
export {default as LessonSearchScreen} from './LessonSearchScreen.js';

export {default as PracticeScreen} from './PracticeScreen.js';
export {default as WordsScreen} from './WordsScreen.js';

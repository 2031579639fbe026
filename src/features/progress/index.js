export {default as Celebrations} from './Celebrations.js';
export {default as ProgressScreen} from './ProgressScreen.js';

export {default as FluencyLabScreen} from './FluencyLabScreen.js';
export {default as FluencyResultScreen} from './FluencyResultScreen.js';
export {default as FluencySessionScreen} from './FluencySessionScreen.js';

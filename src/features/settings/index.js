export {default as CreditsScreen} from './CreditsScreen.js';
export {default as LegalScreen} from './LegalScreen.js';
export {default as SettingsScreen} from './SettingsScreen.js';

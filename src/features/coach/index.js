export {default as CaseBriefScreen} from './CaseBriefScreen.js';
export {default as CoachCallScreen} from './CoachCallScreen.js';
export {default as CoachChatScreen} from './CoachChatScreen.js';
export {default as CoachResultScreen} from './CoachResultScreen.js';

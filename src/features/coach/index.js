export const CaseBriefScreen = () => null;
export const CoachChatScreen = () => null;
export const CoachCallScreen = () => null;
export const CoachResultScreen = () => null;

export const COACH_MODE_ICONS = {chat: 'message-circle', call: 'phone'};

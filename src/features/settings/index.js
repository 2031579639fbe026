export const SettingsScreen = () => null;
export const LegalScreen = () => null;
export const CreditsScreen = () => null;

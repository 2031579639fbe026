export const ProgressScreen = () => null;
export const Celebrations = () => null;

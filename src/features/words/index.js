export const WordsScreen = () => null;
export const PracticeScreen = () => null;

export function seedWordsHistory() {}

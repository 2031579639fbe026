export const MAX_SEARCH_LENGTH = 100;
export const MAX_WORD_LENGTH = 100;
export const MAX_SENTENCE_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 3000;

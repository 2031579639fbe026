// Names contain no dot: Metro would read "word.web.mp3" as a platform variant.
export const clipNames = {
  forWord: wordId => `word-${wordId}`,
  forExample: wordId => `example-${wordId}`,
  forKeyPhrase: index => `phrase-${index + 1}`,
  forPrompt: questionId => `prompt-${questionId}`,
  forAnswer: questionId => `answer-${questionId}`,
  forContextLine: index => `context-${index + 1}`,
  forDialogueLine: index => `dialogue-${index + 1}`,
  forEmailLine: index => `email-${index + 1}`,
};

export const AUDIO_DIRECTORY = 'assets/audio';

export function getAudioFile(lessonId, clipName) {
  return `${AUDIO_DIRECTORY}/${lessonId}/${clipName}.mp3`;
}

/** The model answer without its greeting, sign-off and name. */
export function getEmailBodyLines(email) {
  return email.modelAnswer.slice(1, -2);
}

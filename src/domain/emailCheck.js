import {findKeywords} from './keywordMatch.js';
import {tokenizeWords} from './text/tokenizeWords.js';

const REQUIRED_LESSON_WORD_COUNT = 2;
// Room for a name and a job title after the sign-off.
const MAX_WORDS_AFTER_SIGN_OFF = 6;

const GREETING_PATTERN =
  /^(hi|hello|hey|dear|greetings|(good )?(morning|afternoon|evening)|good day|to whom)\b/;
const SUBJECT_LINE_PATTERN = /^\s*(subject|re|to|from):.*\n/gim;
const SIGN_OFF_PATTERN = new RegExp(
  `\\b(regards|sincerely|thanks|thank you|cheers|all the best|best wishes|warm wishes|warmly|yours|respectfully|cordially|take care|see you|(talk|speak) (to you )?soon|bye|goodbye|have a (good|nice|great))( \\S+){0,${MAX_WORDS_AFTER_SIGN_OFF}}$`,
);
// "Best" is also an ordinary word, so it counts only as a sentence of its own.
const BEST_SIGN_OFF_PATTERN = /(^|[.!?\n])\s*best\s*([,.!\n][^.!?]{0,40})?$/i;

/** Returns the checklist of an email task and the share of it that is met. */
export function checkEmail(
  {requiredPoints, minWordCount, wordTexts},
  emailText,
) {
  const words = tokenizeWords(emailText.replace(SUBJECT_LINE_PATTERN, ''));
  const plainText = words.join(' ');
  const items = [
    {
      id: 'greeting',
      label: 'Start with a greeting',
      met: GREETING_PATTERN.test(plainText),
    },
    ...requiredPoints.map(({label, keywords}, index) => ({
      id: `point-${index}`,
      label,
      met: findKeywords(emailText, keywords).length > 0,
    })),
    {
      id: 'lessonWords',
      label: 'Use two words from this lesson',
      met:
        findKeywords(emailText, wordTexts).length >= REQUIRED_LESSON_WORD_COUNT,
    },
    {
      id: 'signOff',
      label: 'End with a sign-off, like “Thanks”',
      met:
        SIGN_OFF_PATTERN.test(plainText) ||
        BEST_SIGN_OFF_PATTERN.test(emailText.trim()),
    },
    {
      id: 'length',
      label: `Write ${minWordCount} words or more`,
      met: words.length >= minWordCount,
    },
  ];
  const score = items.filter(item => item.met).length / items.length;
  return {score, items, wordCount: words.length};
}

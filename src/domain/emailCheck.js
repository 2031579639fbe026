import {findKeywords} from './keywordMatch.js';
import {hasGreeting} from './text/emailGreeting.js';
import {hasSignOff} from './text/emailSignOff.js';
import {tokenizeWords} from './text/tokenizeWords.js';

const REQUIRED_LESSON_WORD_COUNT = 2;
const HEADER_LINES_PATTERN = /^(\s*(subject|re|to|from|cc) *:.*\r?\n)+/i;

/** Returns the checklist of an email task and the share of it that is met. */
export function checkEmail(
  {requiredPoints, minWordCount, wordTexts, recipient},
  emailText,
) {
  const bodyText = emailText.replace(HEADER_LINES_PATTERN, '');
  const wordCount = tokenizeWords(bodyText).length;
  const usedKeywords = findKeywords(emailText, [
    ...requiredPoints.flatMap(point => point.keywords),
    ...wordTexts,
  ]);
  const isUsed = keyword => usedKeywords.includes(keyword);
  const items = [
    {
      id: 'greeting',
      label: 'Start with a greeting',
      met: hasGreeting(bodyText, recipient),
    },
    ...requiredPoints.map(({label, keywords}, index) => ({
      id: `point-${index}`,
      label,
      met: keywords.some(isUsed),
    })),
    {
      id: 'lessonWords',
      label: 'Use two words from this lesson',
      met: wordTexts.filter(isUsed).length >= REQUIRED_LESSON_WORD_COUNT,
    },
    {
      id: 'signOff',
      label: 'End with a sign-off, like “Thanks”',
      met: hasSignOff(bodyText),
    },
    {
      id: 'length',
      label: `Write ${minWordCount} words or more`,
      met: wordCount >= minWordCount,
    },
  ];
  const score = items.filter(item => item.met).length / items.length;
  return {score, items, wordCount};
}

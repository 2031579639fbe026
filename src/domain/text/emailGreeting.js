import {isCapitalized, isSentenceWord} from './names.js';
import {tokenizeWords} from './tokenizeWords.js';
import {parseWordList} from './wordLists.js';

const OPENING_LENGTH = 120;
const MAX_NAME_WORD_COUNT = 4;

const GREETING_PATTERN =
  /^(hi|hiya|hello|hey|dear|greetings|good (morning|afternoon|evening|day)|to whom|to all)\b/;
const TIME_OF_DAY_PATTERN = /^(morning|afternoon|evening)\b/i;
// A leading name ends at a comma, colon, exclamation mark, dash or line break.
const ADDRESS_PATTERN = /^([^,:!\n–—]*?) *([,:!–—]| - |\n)( *\r?\n)?/;
const GROUP_NAMES = parseWordList(
  'all everyone everybody team folks colleagues',
);

// Words that open a sentence before a comma, as a name does.
const INTRODUCTORY_WORDS = new Set(
  parseWordList(`
    yes no ok okay well so also sorry thanks thank however first second next last
    then now today tomorrow yesterday tonight monday tuesday wednesday thursday
    friday saturday sunday anyway again sure great good bad urgent important note
    update reminder question problem subject re fyi oh overall meanwhile therefore
    otherwise instead besides sadly luckily firstly clearly honestly apologies
    congratulations regards best cheers in on as after before
  `),
);
// Longer than any name in -ly: "additionally", but not "Sally" or "Kimberly".
const ADVERB_PATTERN = /...(al|te|nt|us|ful|re|ng)ly$/;

function isName(words) {
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    !words.some(
      word =>
        isSentenceWord(word) ||
        INTRODUCTORY_WORDS.has(word) ||
        ADVERB_PATTERN.test(word),
    )
  );
}

/** Returns whether bodyText starts with a greeting or with a bare name. */
export function hasGreeting(bodyText, recipient = '') {
  const opening = bodyText
    .trimStart()
    .slice(0, OPENING_LENGTH)
    .normalize('NFKC');
  if (GREETING_PATTERN.test(tokenizeWords(opening).join(' '))) {
    return true;
  }
  const [, address = '', delimiter, lineBreak] =
    opening.match(ADDRESS_PATTERN) ?? [];
  const name = address.replace(TIME_OF_DAY_PATTERN, '');
  const words = tokenizeWords(name);
  if (words.length === 0) {
    return TIME_OF_DAY_PATTERN.test(address);
  }
  const isKnownName = [...GROUP_NAMES, ...tokenizeWords(recipient)].includes(
    words.at(-1),
  );
  const isSalutationLine = ',:'.includes(delimiter) && Boolean(lineBreak);
  return (
    isName(words) &&
    (isKnownName ||
      isSalutationLine ||
      (delimiter === ',' && isCapitalized(name)))
  );
}

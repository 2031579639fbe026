import {normalizeCharacters} from './normalizeText.js';
import {tokenizeWords} from './tokenizeWords.js';
import {parseWordList} from './wordLists.js';

const OPENING_LENGTH = 120;
const CLOSING_LENGTH = 240;
const MAX_NAME_WORD_COUNT = 4;
const MAX_SIGN_OFF_WORD_COUNT = 6;
// Room for a name, a job title, a company and a phone number.
const MAX_SIGNATURE_WORD_COUNT = 14;

const GREETING_PATTERN =
  /^(hi|hiya|hello|hey|dear|greetings|good (morning|afternoon|evening|day)|to whom|to all)\b/;
const TIME_OF_DAY_PATTERN = /^(morning|afternoon|evening)\b/i;
// A leading name ends at a comma, colon, exclamation mark, dash or line break.
const ADDRESS_PATTERN = /^([^,，:!\n–—]*?) *([,，:!–—]| - |\n)( *\n)?/;
const GROUP_NAMES = parseWordList(
  'all everyone everybody team folks colleagues and',
);

// Words that show a fragment to be a sentence. "Will" is left out, as it is a name.
const SENTENCE_WORDS = new Set(
  parseWordList(`
    i we you he she it they me us my our your this that there is are was were be
    am have has had do does did would can could should must need want to for
    if because but not please about when what why how
  `),
);

// Words that open a sentence before a comma, as a name does.
const INTRODUCTORY_WORDS = new Set(
  parseWordList(`
    yes no ok okay well so also sorry thanks thank however first second next last
    then now today tomorrow yesterday tonight monday tuesday wednesday thursday
    friday saturday sunday anyway again sure great good bad urgent important note
    update reminder question problem subject re fyi oh overall meanwhile therefore
    otherwise instead besides actually sadly luckily finally firstly clearly
    honestly recently currently basically apologies congratulations regards best
    cheers sincerely unfortunately fortunately hopefully obviously in on at as after
    before the a
  `),
);

const THANKS =
  '(many |with )?(thanks|thank you|thx)( (so much|very much|a lot|again|in advance|all|everyone))*( for (all )?(your |the )?(\\w+ )?(help|time|patience|understanding|support|attention|consideration|cooperation|everything))?';
const FAREWELL =
  '(see you|(talk|speak)( to you| with you)?(?= (soon|later|tomorrow|then)))( (all|soon|later|then|there|tomorrow|on|at|next|week|\\w+day))*';
const LOOKING_FORWARD =
  'look(ing)? forward to (hearing from you|your (reply|answer|response)|(seeing|meeting|working with) you)( soon)?';
// These are a sign-off wherever they stand, also in an email without punctuation.
const SIGN_OFF_PATTERN = new RegExp(
  `\\b(${THANKS}|${FAREWELL}|${LOOKING_FORWARD}|regards|rgds|sincerely|faithfully|yours truly|cheers|all the best|(best|warm|warmest|good) wishes|respectfully|cordially|take care|(good|best of) luck|safe travels|as ever|with (\\w+ )?(respect|gratitude|appreciation)|(good)?bye( for now)?|(have a|enjoy (the|your))( (good|nice|great|lovely|wonderful|safe))? (day|evening|week|weekend|trip|holiday|one))\\b`,
  'g',
);
// These are ordinary words too, so they count only as a clause of their own.
const SIGN_OFF_CLAUSE_PATTERN =
  /(^|[.,!?\n]) ?(best|my best|yours|warmly|kindly|gratefully|br|as always|much appreciated|until then|stay (well|safe)) ?(?=[,.!\n-]|$)/g;
// After these, the phrase is part of a sentence: "she said thanks".
const EMBEDDING_WORD_PATTERN =
  /\b(say|says|said|saying|send|sends|give|gives|to|of|a|the|my|our|his|her|their|no|not|is|was|us|should|must) $/;
const POSTSCRIPT_PATTERN = /(\n|[.,!] ) *p\.? ?s\b[^]*$/i;

const isSentenceWord = word => SENTENCE_WORDS.has(word.replace(/'.*/, ''));

const isCapitalized = text =>
  text
    .split(/\s+/)
    .every(
      word => GROUP_NAMES.includes(word) || word[0] !== word[0].toLowerCase(),
    );

function isName(text) {
  const words = tokenizeWords(text);
  return (
    words.length > 0 &&
    words.length <= MAX_NAME_WORD_COUNT &&
    words.every(word => !isSentenceWord(word) && !INTRODUCTORY_WORDS.has(word))
  );
}

/** Returns whether bodyText starts with a greeting or with a bare name. */
export function hasGreeting(bodyText, recipient = '') {
  const opening = bodyText
    .trimStart()
    .slice(0, OPENING_LENGTH)
    .replace(/\r/g, '');
  if (GREETING_PATTERN.test(tokenizeWords(opening).join(' '))) {
    return true;
  }
  const [, address = '', delimiter, lineBreak] =
    opening.match(ADDRESS_PATTERN) ?? [];
  const name = address.replace(TIME_OF_DAY_PATTERN, '').trim();
  if (name === '') {
    return address !== '';
  }
  const isRecipient = tokenizeWords(recipient).includes(
    tokenizeWords(name).at(-1),
  );
  if (delimiter !== ',') {
    return (
      isName(name) && (isRecipient || GROUP_NAMES.includes(name.toLowerCase()))
    );
  }
  return (
    isName(name) && (isRecipient || Boolean(lineBreak) || isCapitalized(name))
  );
}

function isSignature(text) {
  const words = tokenizeWords(text);
  return (
    words.length <= MAX_SIGNATURE_WORD_COUNT &&
    !words.some(isSentenceWord) &&
    !text.includes('?')
  );
}

function hasSignOffPhrase(closing) {
  const text = closing.split('\n').map(normalizeCharacters).join('\n');
  const isBeforeSignature = match =>
    isSignature(text.slice(match.index + match[0].length));
  return (
    [...text.matchAll(SIGN_OFF_CLAUSE_PATTERN)].some(isBeforeSignature) ||
    [...text.matchAll(SIGN_OFF_PATTERN)].some(
      match =>
        isBeforeSignature(match) &&
        !EMBEDDING_WORD_PATTERN.test(text.slice(0, match.index)),
    )
  );
}

/** Any short line that ends in a comma above a name is a sign-off: "Onward,\nAna". */
function hasSignOffLine(closing) {
  const lines = closing
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  return lines.slice(1, -1).some((line, index) => {
    const words = tokenizeWords(line);
    const signatureLines = lines.slice(index + 2);
    return (
      line.endsWith(',') &&
      words.length <= MAX_SIGN_OFF_WORD_COUNT &&
      !['i', 'we', 'please'].includes(words[0]) &&
      isCapitalized(signatureLines[0]) &&
      isSignature(signatureLines.join(' '))
    );
  });
}

/** Returns whether bodyText ends with a sign-off, before any signature or P.S. */
export function hasSignOff(bodyText) {
  const closing = bodyText
    .replace(POSTSCRIPT_PATTERN, '')
    .trimEnd()
    .slice(-CLOSING_LENGTH);
  return hasSignOffPhrase(closing) || hasSignOffLine(closing);
}

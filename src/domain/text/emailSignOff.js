import {isCapitalized, isSentenceWord} from './names.js';
import {tokenizeWords} from './tokenizeWords.js';

const CLOSING_LENGTH = 240;
const MAX_SIGN_OFF_WORD_COUNT = 6;
const MAX_LOWERCASE_NAME_WORD_COUNT = 3;
// Room for a name, a job title, a company and a phone number.
const MAX_SIGNATURE_WORD_COUNT = 16;

// These are a sign-off wherever they stand, also in an email without punctuation.
const SIGN_OFF_PHRASES = [
  '(thanks|thank you|thx)( (so much|very much|a lot|again|in advance|all|everyone))*' +
    '( for (all )?(your |the )?(\\w+ )?(help|time|patience|understanding|support|attention|consideration|cooperation|everything))?',
  '(see you|(talk|speak)( to you| with you)?(?= (soon|later|tomorrow|then)))' +
    '( (all|soon|later|then|there|tomorrow|on|at|next|week|\\w+day))*',
  'look(ing)? forward to (hearing from you|your (reply|answer|response)|(seeing|meeting|working with) you)( soon)?',
  '(have a (good|nice|great|lovely|wonderful|safe)|enjoy (the|your)) (day|evening|weekend|week|trip|holiday|one)',
  'regards|rgds|sincerely|faithfully|yours truly|respectfully|cordially',
  'all the best|(best|warm|warmest|good) wishes|(good|best of) luck',
  'with (\\w+ )?(respect|gratitude|appreciation)',
  'cheers|take care|safe travels|as ever|(good)?bye( for now)?',
];
const SIGN_OFF_PATTERN = new RegExp(
  `\\b(${SIGN_OFF_PHRASES.join('|')})\\b`,
  'gi',
);
// These are ordinary words too, so they count only at the start of a clause.
const SIGN_OFF_CLAUSE_PATTERN =
  /(^|[.,!?\n]) ?(best|my best|yours|warmly|kindly|gratefully|br|as always|much appreciated|until then|stay (well|safe))(?= ?[,.!\n-]| \w+$|$)/gi;
// After these, the phrase is part of a sentence: "she said thanks".
const EMBEDDING_WORD_PATTERN =
  /\b(says?|said|saying|sends?|gives?|needs?|to|of|a|the|my|our|his|her|their|no|not|is|was|should|must) $/i;
const POSTSCRIPT_PATTERN = /(\n|[.,!] ) *p\.? ?s\b[^]*$/i;

const hasSubject = words =>
  words.some(word => /^(i|we|you|please)\b/.test(word));

function isNameOrTitle(text) {
  const words = tokenizeWords(text.replace(/\S*@\S*/, ''));
  if (words[0] === 'of' || hasSubject(words)) {
    return false;
  }
  return (
    isCapitalized(text) ||
    (words.length <= MAX_LOWERCASE_NAME_WORD_COUNT &&
      !words.some(isSentenceWord))
  );
}

function isSignature(text) {
  return (
    !text.includes('?') &&
    tokenizeWords(text).length <= MAX_SIGNATURE_WORD_COUNT &&
    text.split(/[,\n|]/).every(isNameOrTitle)
  );
}

function hasSignOffPhrase(closing) {
  const isBeforeSignature = match =>
    isSignature(closing.slice(match.index + match[0].length));
  const isEmbedded = match =>
    EMBEDDING_WORD_PATTERN.test(closing.slice(0, match.index));
  return (
    [...closing.matchAll(SIGN_OFF_CLAUSE_PATTERN)].some(isBeforeSignature) ||
    [...closing.matchAll(SIGN_OFF_PATTERN)].some(
      match => isBeforeSignature(match) && !isEmbedded(match),
    )
  );
}

/** Any short line that ends in a comma above a name is a sign-off: "Onward,\nAna". */
function hasSignOffLine(closing) {
  // The first line is the greeting, which has the same shape.
  const lines = closing.split('\n').slice(1);
  return lines.slice(0, -1).some((line, index) => {
    const words = tokenizeWords(line);
    return (
      line.endsWith(',') &&
      words.length <= MAX_SIGN_OFF_WORD_COUNT &&
      !hasSubject(words.slice(0, 1)) &&
      isSignature(lines.slice(index + 1).join('\n'))
    );
  });
}

/** Returns whether bodyText ends with a sign-off, before any signature or P.S. */
export function hasSignOff(bodyText) {
  const closing = bodyText
    .replace(POSTSCRIPT_PATTERN, '')
    .trim()
    .slice(-CLOSING_LENGTH)
    .normalize('NFKC')
    .replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));
  return hasSignOffPhrase(closing) || hasSignOffLine(closing);
}

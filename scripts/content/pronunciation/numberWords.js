import numberToWords from 'number-to-words';

const NUMBER = String.raw`\d+(?:,\d{3})*(?:\.\d+)?`;
const MONEY_PATTERN = new RegExp(
  String.raw`(\b(?:an?(?: [a-z]+)?|the|my|our|your|his|her|its|their|this|that) )?\$(${NUMBER})(?: (thousand|million|billion|trillion))?(?=( [a-z]+)?)`,
  'gi',
);
// After one of these, an amount is a noun ("the $50 is…") and keeps its plural.
const NON_NOUN_PATTERN =
  /^ (a|an|the|and|or|but|so|as|at|by|for|from|in|into|of|on|per|to|with|is|was|will|would|can|could|has|had|that|i|you|we|they|he|she|it|back|now|until|after|over|under|more|less|each|every|this|first|last|next|covers|goes)$/i;
const TIME_PATTERN = /\b(\d{1,2}):(\d{2})\b( [ap]\.m\.)?/g;
const YEAR_PATTERN = /(?<![\d,.])\b(19|20)(\d{2})(s?)\b(?![,.]\d|%)/g;
const LABEL_PATTERN =
  /\b(room|flight|suite|error|extension|invoice|ticket|order|number|port) (\d{3,5})\b(?![,.]\d)/gi;

function spellInteger(digits) {
  return numberToWords.toWords(Number(digits)).replace(/,/g, '').replace(/-/g, ' ');
}

function spellDigits(digits, zeroWord) {
  return [...digits].map(digit => (digit === '0' ? zeroWord : spellInteger(digit))).join(' ');
}

function spellNumber(numeral) {
  const [integerPart, ...fractionParts] = numeral.replace(/,/g, '').split('.');
  return [spellInteger(integerPart), ...fractionParts.map(part => spellDigits(part, 'zero'))].join(' point ');
}

function spellDigitPair(digits) {
  return digits.startsWith('0') ? spellDigits(digits, 'oh') : spellInteger(digits);
}

function spellMoney(match, determiner = '', numeral, scale, nextWord) {
  const isAttributive = determiner && nextWord && !NON_NOUN_PATTERN.test(nextWord);
  const [dollars, cents] = scale ? [numeral] : numeral.split('.');
  const amount = scale ? `${spellNumber(dollars)} ${scale}` : spellNumber(dollars);
  const dollarWords = `${amount} ${isAttributive || amount === 'one' ? 'dollar' : 'dollars'}`;
  const centCount = Number(cents?.padEnd(2, '0') ?? 0);
  if (centCount === 0) {
    return `${determiner}${dollarWords}`;
  }
  const centWords = `${spellInteger(centCount)} ${isAttributive || centCount === 1 ? 'cent' : 'cents'}`;
  return dollars === '0' ? `${determiner}${centWords}` : `${determiner}${dollarWords} and ${centWords}`;
}

function spellTime(match, hours, minutes, meridiem = '') {
  if (minutes === '00') {
    return `${spellInteger(hours)}${meridiem || " o'clock"}`;
  }
  return `${spellInteger(hours)} ${spellDigitPair(minutes)}${meridiem}`;
}

function spellYear(match, century, year, pluralSuffix) {
  const isReadAsNumber = century === '20' && year.startsWith('0');
  const words = isReadAsNumber ? spellInteger(century + year) : `${spellInteger(century)} ${spellDigitPair(year)}`;
  return pluralSuffix ? `${words.replace(/y$/, 'ie')}s` : words;
}

function spellLabel(match, noun, digits) {
  return `${noun} ${digits.endsWith('00') ? spellInteger(digits) : spellDigits(digits, 'oh')}`;
}

/** Replaces every numeral, `$` and `%` with the words that an American speaker says. */
export function spellOutNumbers(text) {
  return text
    .replace(MONEY_PATTERN, spellMoney)
    .replace(TIME_PATTERN, spellTime)
    .replace(/\bB2([BC])\b/g, 'B to $1')
    .replace(/\b([A-Za-z]+)(\d)/g, (match, letters, digit) => `${letters.toUpperCase()} ${digit}`)
    .replace(/(\d)([A-Z])/g, '$1 $2')
    .replace(LABEL_PATTERN, spellLabel)
    .replace(YEAR_PATTERN, spellYear)
    .replace(/\b(\d+)(?:st|nd|rd|th)\b/g, (match, digits) => numberToWords.toWordsOrdinal(Number(digits)).replace(/-/g, ' '))
    .replace(/\d+(?:,\d{3})*(?:\.\d+)*/g, spellNumber)
    .replace(/%/g, ' percent');
}

import {AMBIGUOUS_WEAK_FORMS, chooseAmbiguousForm} from './ambiguousWords.js';
import {isVowel, parsePhonemes} from './phonemes.js';

const createWordSet = text => new Set(text.split(/\s+/));

// prettier-ignore
const WEAK_FORMS = new Map(Object.entries({
  a: 'AH0', am: 'AH0 M', an: 'AH0 N', and: 'AH0 N D', are: 'ER0', as: 'AH0 Z', at: 'AH0 T',
  but: 'B AH0 T', can: 'K AH0 N', for: 'F ER0', from: 'F R AH0 M', of: 'AH0 V', than: 'DH AH0 N',
  the: 'DH AH0', them: 'DH AH0 M', to: 'T AH0', was: 'W AH0 Z', were: 'W ER0',
}));
const WEAK_FORMS_BEFORE_VOWEL = new Map([['the', 'DH IY0'], ['to', 'T UW0']]);

const UNSTRESSED_WORDS = createWordSet(
  `i me my you your he him his she her it its we us our they their i'm i'll i'd i've you're
  you'll you'd you've he's he'll he'd she's she'll she'd it's we're we'll we'd we've they're they'll
  they'd they've there's be is been will would shall should could must by
  in on with per or nor if`,
);
const PREPOSITIONS = createWordSet('at for from of to');
const AUXILIARIES = createWordSet('am is are was were can will would shall should could must');
const STRANDING_WORDS = createWordSet(
  `is was are were isn't wasn't would will and but or if when because unless until than as instead by for
  from in into of on to with without during`,
);
const ELLIPSIS_FOLLOWERS = createWordSet('and but or if because unless to by');
const PARTICLE_VERBS = {
  in: /^(log|sign|check|clock|dial|opt|weigh|fill|plug|zoom|lock|chip|cash|kick|step|bring|brought|come|came|hand|loop|rein|phas|factor|buy|settl)/,
  on: /^(log|mov|carr|hold|hang|turn|switch|take|taking|took|pass)/,
};
const OBJECT_PRONOUNS = createWordSet('it them me you us him her that this');

function isParticle(tokens, index) {
  const verbIndex = OBJECT_PRONOUNS.has(tokens[index - 1]?.word) ? index - 2 : index - 1;
  const verb = tokens[verbIndex];
  return Boolean(verb && !verb.endsClause && (verb.tag !== 'NOUN' || verbIndex === 0) && PARTICLE_VERBS[tokens[index].word]?.test(verb.word));
}

function isStressed(tokens, index) {
  const {word, endsClause} = tokens[index];
  const nextToken = endsClause ? undefined : tokens[index + 1];
  if (AUXILIARIES.has(word)) {
    return !nextToken || (word === 'can' && ELLIPSIS_FOLLOWERS.has(nextToken.word));
  }
  if (Object.hasOwn(PARTICLE_VERBS, word)) {
    return isParticle(tokens, index) || (tokens[index - 1]?.isHyphenated && !tokens[index].isHyphenated);
  }
  return endsClause && (index === 0 || tokens[index - 1].endsClause);
}

// A preposition without its object keeps its full vowel: "what I can commit to is…".
function isStranded(tokens, index) {
  const {word, endsClause} = tokens[index];
  return (endsClause && word !== 'them') || (PREPOSITIONS.has(word) && STRANDING_WORDS.has(tokens[index + 1].word));
}

export function isUnstressedFunctionWord(tokens, index) {
  const ambiguousForm = chooseAmbiguousForm(tokens, index);
  if (ambiguousForm) {
 return ambiguousForm !== 'stressed';
}
  const {word} = tokens[index];
  return (WEAK_FORMS.has(word) || UNSTRESSED_WORDS.has(word)) && !isStressed(tokens, index);
}

export function hasWeakForm(word) {
 return WEAK_FORMS.has(word);
}

/** The reduced form of an unstressed function word, or undefined where it keeps its full form. */
export function getWeakForm(tokens, index, nextPhonemes) {
  const {word} = tokens[index];
  if (chooseAmbiguousForm(tokens, index) === 'weak') {
 return parsePhonemes(AMBIGUOUS_WEAK_FORMS.get(word));
}
  if (!WEAK_FORMS.has(word) || isStranded(tokens, index)) {
    return undefined;
  }
  const precedesVowel = nextPhonemes !== undefined && isVowel(nextPhonemes[0]);
  return parsePhonemes((precedesVowel && WEAK_FORMS_BEFORE_VOWEL.get(word)) || WEAK_FORMS.get(word));
}

/** The devoiced form in "have to", "has to", "used to" and "supposed to". */
export function getSemiModalForm(tokens, index) {
  const {word, endsClause} = tokens[index];
  if (endsClause || tokens[index + 1].word !== 'to') {
    return undefined;
  }
  const arpabet = new Map([
    ['have', 'HH AE1 F'],
    ['has', 'HH AE1 S'],
    ['used', 'Y UW1 S T'],
    ['supposed', 'S AH0 P OW1 S T'],
  ]).get(word);
  return arpabet && parsePhonemes(arpabet);
}

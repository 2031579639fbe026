import {canBeNoun, getDefaultTag} from '../lexicon/languageModel.js';
import {
  createWordSet,
  MASS_NOUNS,
  MODALS,
  PARTICLES,
} from '../lexicon/wordClasses.js';
import {getLemma, hasForm, hasObject, isNoun, skipAdverbs} from './tokens.js';

const MAX_CHAIN_LENGTH = 4;
const PERFECT_ADVERBS = createWordSet('never ever already not');
const PREPOSITIONAL_PARTICIPLES = createWordSet(
  'based given compared considering depending including according regarding',
);

function isOnlyVerb({word}) {
  return getDefaultTag(word) === 'VERB' && !canBeNoun(word);
}

function isPastOnly(token) {
  return hasForm(token, 'past') && token.verb.forms.size === 1;
}

function continuesModal(token) {
  if (hasForm(token, 'base')) {
    return true;
  }
  const isNameOrNoun = hasForm(token, 'thirdPerson') && token.word === 'thanks';
  return !isNameOrNoun && !PREPOSITIONAL_PARTICIPLES.has(token.word);
}

function continuesDo(token, {isOperator}) {
  if (hasForm(token, 'gerund') || token.verb.lemma === 'be') {
    return false;
  }
  if (isOperator) {
    return true;
  }
  return hasForm(token, 'base')
    ? isOnlyVerb(token) || hasObject(token)
    : hasForm(token, 'past') && (isPastOnly(token) || hasObject(token));
}

/** Tells "have finish the report" from "have work to do". */
function isBareVerbAfterHave(token, auxiliary, isOperator) {
  const isAuxiliaryCertain =
    auxiliary.isClitic || PERFECT_ADVERBS.has(token.previous.word);
  if (isAuxiliaryCertain || hasObject(token)) {
    return true;
  }
  if (MASS_NOUNS.has(token.word)) {
    return false;
  }
  const {next} = token;
  if (isNoun(next) || getDefaultTag(token.word) === 'ADJ') {
    return isOnlyVerb(token);
  }
  return (
    isOperator ||
    getDefaultTag(token.word) === 'VERB' ||
    PARTICLES.has(next.word) ||
    next.word === 'to'
  );
}

function continuesHave(token, {auxiliary, isOperator}) {
  if (hasForm(token, 'participle') || hasForm(token, 'past')) {
    const isAttributive = token.tag === 'ADJ' && isNoun(token.next);
    return !isAttributive;
  }
  return (
    hasForm(token, 'base') && isBareVerbAfterHave(token, auxiliary, isOperator)
  );
}

function continuesBe(token, {subject}) {
  if (hasForm(token, 'gerund')) {
    return token.tag !== 'ADJ';
  }
  if (hasForm(token, 'participle')) {
    return token.tag !== 'ADJ';
  }
  // A base form after another subject can be right: "all I do is call them".
  const isPersonal = subject?.isPronoun && subject.startsClause;
  if (!isPersonal || token.verb.lemma === 'be' || token.word === 'like') {
    return false;
  }
  const isPerson = subject.head.word !== 'it';
  return (
    (isPastOnly(token) && isOnlyVerb(token)) ||
    (hasForm(token, 'base') &&
      (isOnlyVerb(token) ||
        (isPerson &&
          getDefaultTag(token.word) !== 'ADJ' &&
          (hasObject(token) || /^(go|work|live)$/.test(token.word)))))
  );
}

const CONTINUATION_TESTS = new Map([
  ['do', continuesDo],
  ['have', continuesHave],
  ['be', continuesBe],
]);

export function isAuxiliary(token) {
  return MODALS.has(token.word) || CONTINUATION_TESTS.has(getLemma(token));
}

function findNextVerb(auxiliary, position, context) {
  const isModal = MODALS.has(auxiliary.word);
  let token = skipAdverbs(position, 'next');
  if (isModal && (token.word === 'please' || token.word === 'to')) {
    token = token.next;
  }
  const isFillerLike =
    token.word === 'like' &&
    token.next.tag === 'VERB' &&
    !hasForm(token.next, 'gerund');
  if (isFillerLike) {
    token = token.next;
  }
  const continuesChain = isModal
    ? continuesModal
    : CONTINUATION_TESTS.get(getLemma(auxiliary));
  return token.verb !== null && continuesChain(token, {auxiliary, ...context})
    ? token
    : null;
}

/**
 * Returns head and the verbs that depend on it, as in "has been sent".
 * In a question, invertedSubject stands between head and the second verb.
 */
export function readVerbChain(head, subject, isInverted) {
  const verbs = [head];
  while (verbs.length < MAX_CHAIN_LENGTH && isAuxiliary(verbs.at(-1))) {
    const auxiliary = verbs.at(-1);
    const isHead = auxiliary === head;
    if (!isHead && getLemma(auxiliary) === 'do') {
      break;
    }
    const verb = findNextVerb(
      auxiliary,
      isHead && isInverted ? subject.head : auxiliary,
      {
        subject: isHead ? subject : null,
        isOperator: isHead && (isInverted || head.next.word === 'not'),
      },
    );
    // After the head, "have" is as likely the main verb: "will have support".
    const isMainHave =
      !isHead &&
      verb &&
      getLemma(auxiliary) === 'have' &&
      (getLemma(head) === 'do' ||
        !(
          hasForm(verb, 'participle') ||
          hasForm(verb, 'past') ||
          hasObject(verb)
        ));
    if (verb === null || isMainHave) {
      break;
    }
    verbs.push(verb);
  }
  return verbs;
}

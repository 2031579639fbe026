import {tagWords} from '../lexicon/languageModel.js';
import {lookUpVerb} from '../lexicon/verbForms.js';
import {createWordSet, MODALS} from '../lexicon/wordClasses.js';
import {hasForm, hasObject, hasOnlyForm, skipAdverbs} from './tokens.js';

const MODEL_WORD_PATTERN = /^[a-z]{1,24}$/;
const CLITIC_HOSTS = createWordSet(
  'he she it that there here what who where how everything everyone nobody',
);

/** The model lists these as verbs too, which they hardly ever are in speech. */
const FUNCTION_WORDS = createWordSet(`but can till while up out off down well
  even still people please except better back`);

const IT_DEPARTMENT_CUES = createWordSet('the an our your');

/** Returns a word that the model tags as it should tag token. */
function getModelWord({word, previous}) {
  if (word === "'s") {
    return CLITIC_HOSTS.has(previous.word) ? 'is' : 'their';
  }
  if (word === 'am') {
    return 'are';
  }
  if (MODEL_WORD_PATTERN.test(word)) {
    return word;
  }
  return /^\d/.test(word) ? 'two' : 'thing';
}

function findVerb(word) {
  const isCandidate =
    MODEL_WORD_PATTERN.test(word) &&
    !MODALS.has(word) &&
    !FUNCTION_WORDS.has(word);
  return isCandidate ? lookUpVerb(word) : null;
}

function setWord(token, word) {
  token.word = word;
  token.verb = findVerb(word);
}

/** Sets verb, the result of lookUpVerb, on each of tokens. */
export function addVerbForms(tokens) {
  const verbsByWord = new Map();
  for (const token of tokens) {
    const {word} = token;
    if (!verbsByWord.has(word)) {
      verbsByWord.set(word, findVerb(word));
    }
    token.verb = verbsByWord.get(word);
  }
}

function expandCliticS(token) {
  const verb = skipAdverbs(token, 'next');
  if (verb.word === 'been' || verb.word === 'got') {
    return 'has';
  }
  if (!CLITIC_HOSTS.has(token.previous.word)) {
    return token.word;
  }
  const isPerfect =
    hasForm(verb, 'participle') &&
    (verb.word === 'had' || (hasObject(verb) && verb.word !== 'called'));
  return isPerfect || (hasOnlyForm(verb, 'past') && hasObject(verb))
    ? 'has'
    : 'is';
}

function expandCliticD(token) {
  const verb = skipAdverbs(token, 'next');
  const isPerfect = hasForm(verb, 'participle') && !hasForm(verb, 'base');
  return isPerfect || verb.word === 'better' ? 'had' : 'would';
}

/** Resolves the words that the model would misread without their neighbours. */
function resolveWord(token) {
  const {word, previous, next} = token;
  if (word === "'d") {
    setWord(token, expandCliticD(token));
  } else if (word === 'it' && IT_DEPARTMENT_CUES.has(previous.word)) {
    token.word = 'IT';
  } else if (word === 'am' && /^\d/.test(previous.word) && next.word !== 'i') {
    setWord(token, 'a.m.');
  }
}

function tagInContext(tokens) {
  const modelWords = tokens.flatMap(token =>
    token.pause ? ['.', getModelWord(token)] : [getModelWord(token)],
  );
  return tagWords(modelWords).filter((_, index) => modelWords[index] !== '.');
}

/** Sets tag on each of the linked tokens, and expands 's and 'd. */
export function addTags(tokens) {
  tokens.forEach(resolveWord);
  tagInContext(tokens).forEach((tag, index) => {
    tokens[index].tag = tag;
  });
  for (const token of tokens.filter(({word}) => word === "'s")) {
    setWord(token, expandCliticS(token));
  }
}

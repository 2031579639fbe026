import {tagWords} from '../lexicon/languageModel.js';
import {lookUpVerb} from '../lexicon/verbForms.js';
import {createWordSet, MODALS} from '../lexicon/wordClasses.js';
import {hasForm, hasObject, skipAdverbs} from './tokens.js';

const MODEL_WORD_PATTERN = /^[a-z]{1,24}$/;
const CLITIC_HOSTS = createWordSet(
  'he she it that there here what who where how everything everyone nobody',
);
const FUNCTION_WORDS = createWordSet(`but can till while up out off down well
  even still like people please except`);

function getModelWord({word}) {
  if (MODEL_WORD_PATTERN.test(word)) {
    return word;
  }
  return /^\d/.test(word) ? 'two' : 'thing';
}

/** Sets verb, the result of lookUpVerb, on each of tokens. */
export function addVerbForms(tokens) {
  const verbsByWord = new Map();
  for (const token of tokens) {
    const {word} = token;
    if (!verbsByWord.has(word)) {
      const isCandidate =
        MODEL_WORD_PATTERN.test(word) &&
        !MODALS.has(word) &&
        (word === 'like' || !FUNCTION_WORDS.has(word));
      verbsByWord.set(word, isCandidate ? lookUpVerb(word) : null);
    }
    token.verb = verbsByWord.get(word);
  }
}

function expandS(token) {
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
  return isPerfect ? 'has' : 'is';
}

function expandD(token) {
  const verb = skipAdverbs(token, 'next');
  const isPerfect = hasForm(verb, 'participle') && !hasForm(verb, 'base');
  return isPerfect || verb.word === 'better' ? 'had' : 'would';
}

/** Sets tag on each of the linked tokens, and expands 's and 'd. */
export function addTags(tokens) {
  const modelWords = [];
  for (const token of tokens) {
    if (token.word === "'d") {
      token.word = expandD(token);
      token.verb = token.word === 'had' ? lookUpVerb('had') : null;
    }
    const isVerbClitic =
      token.word === "'s" && CLITIC_HOSTS.has(token.previous.word);
    const possessiveWord = isVerbClitic ? 'is' : 'their';
    if (token.pause) {
      modelWords.push('.');
    }
    modelWords.push(token.word === "'s" ? possessiveWord : getModelWord(token));
  }
  const tags = tagWords(modelWords).filter(
    (_, index) => modelWords[index] !== '.',
  );
  tokens.forEach((token, index) => {
    token.tag = tags[index];
  });
  for (const token of tokens.filter(({word}) => word === "'s")) {
    token.word = expandS(token);
    token.verb = token.word === "'s" ? null : lookUpVerb(token.word);
  }
}

import {tokenizeWords} from '../domain/text/tokenizeWords.js';
import {getFields, getLessons} from './catalog.js';
import {LEVELS} from './fields.js';
import {memoize} from './memoize.js';

const WEIGHTS = {title: 8, word: 6, situationTag: 4, objective: 1};
const WHOLE_TOKEN_FACTOR = 1.5;

function getSingularForms(token) {
  return [
    token.replace(/s$/, ''),
    token.replace(/es$/, ''),
    token.replace(/ies$/, 'y'),
  ];
}

function buildTerms(lesson) {
  return [
    [lesson.title, WEIGHTS.title],
    [lesson.wordTexts.join(' '), WEIGHTS.word],
    [lesson.situationTags.join(' '), WEIGHTS.situationTag],
    [lesson.objective, WEIGHTS.objective],
  ].flatMap(([text, weight]) =>
    tokenizeWords(text).map(token => ({token, weight})),
  );
}

// Sorted by level, so that lessons with equal scores appear easiest first.
const getSearchIndex = memoize(() =>
  getFields()
    .flatMap(field => getLessons(field.id))
    .sort(
      (left, right) => LEVELS.indexOf(left.level) - LEVELS.indexOf(right.level),
    )
    .map(lesson => ({lesson, terms: buildTerms(lesson)})),
);

function scoreTerm({token, weight}, {prefix, wholeForms}) {
  if (wholeForms.includes(token)) {
    return weight * WHOLE_TOKEN_FACTOR;
  }
  return token.startsWith(prefix) ? weight : 0;
}

function scoreLesson(terms, queryWords) {
  let totalScore = 0;
  for (const queryWord of queryWords) {
    const score = Math.max(...terms.map(term => scoreTerm(term, queryWord)));
    if (score === 0) {
      return 0;
    }
    totalScore += score;
  }
  return totalScore;
}

export function searchLessons(query) {
  const queryWords = [...new Set(tokenizeWords(query))].map(token => ({
    prefix: token,
    wholeForms: [token, ...getSingularForms(token)],
  }));
  return getSearchIndex()
    .map(({lesson, terms}) => ({lesson, score: scoreLesson(terms, queryWords)}))
    .filter(({score}) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({lesson}) => lesson);
}

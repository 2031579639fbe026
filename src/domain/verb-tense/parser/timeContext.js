import {CLAUSE_OPENERS, createWordSet} from '../lexicon/wordClasses.js';
import {getClauseStart} from './clauses.js';
import {findTimeExpressions} from './timeExpressions.js';

const MAX_TRAILING_DISTANCE = 10;
const MAX_LEADING_DISTANCE = 5;
const CLAUSE_SEPARATORS = createWordSet('and but so because');
const FRAMES_BY_KIND = new Map([
  ['past', 'past'],
  ['future', 'future'],
  ['habit', 'present'],
  ['present', 'present'],
]);

function getTokensBetween(tokens, left, right, maxDistance) {
  return right.index - left.index > maxDistance
    ? null
    : tokens.slice(left.index + 1, right.index + 1);
}

function canLead(tokens, expression, group) {
  const between = getTokensBetween(
    tokens,
    expression.end,
    getClauseStart(group),
    MAX_LEADING_DISTANCE,
  );
  return (
    between !== null &&
    between.every(
      token => token.pause !== 'sentence' && !CLAUSE_SEPARATORS.has(token.word),
    )
  );
}

function canTrail(tokens, expression, group) {
  const between = getTokensBetween(
    tokens,
    group.lastToken,
    expression.start,
    MAX_TRAILING_DISTANCE,
  );
  return (
    between !== null &&
    between.every(token => token.pause !== 'sentence') &&
    !CLAUSE_OPENERS.has(expression.start.previous.word)
  );
}

/** In "decided to go tomorrow", the expression belongs to the nearer verb. */
function hasInterveningClause(tokens, expression, group) {
  return tokens
    .slice(group.lastToken.index + 1, expression.start.index + 1)
    .some(
      token =>
        token.pause ||
        token.tag === 'VERB' ||
        (token !== expression.start && CLAUSE_OPENERS.has(token.word)) ||
        (token.previous.word === 'to' && token.verb !== null),
    );
}

function attachExpression(tokens, expression, previousGroup, nextGroup) {
  const {kind, isAdverbial} = expression;
  const isMedial =
    nextGroup && expression.start.index > getClauseStart(nextGroup).index;
  const leads =
    nextGroup && (isMedial || canLead(tokens, expression, nextGroup));
  const trails =
    !isMedial && previousGroup && canTrail(tokens, expression, previousGroup);
  if (leads) {
    nextGroup.possibleTimes.add(kind);
    const isSubject = nextGroup.subject?.head === expression.end;
    if (isAdverbial && !isSubject && (!trails || kind === 'sequence')) {
      nextGroup.times.set(kind, 'leading');
    }
  }
  if (trails) {
    previousGroup.possibleTimes.add(kind);
    const canOpenNextClause = leads && nextGroup.clauseType === 'main';
    if (
      isAdverbial &&
      !canOpenNextClause &&
      !hasInterveningClause(tokens, expression, previousGroup)
    ) {
      previousGroup.times.set(kind, 'trailing');
    }
  }
}

function addFrames(groups) {
  let frame = null;
  for (const group of groups) {
    group.previousFrame = frame;
    const kind = [...group.possibleTimes].findLast(time =>
      FRAMES_BY_KIND.has(time),
    );
    frame = FRAMES_BY_KIND.get(kind) ?? frame;
    if (group.tense.startsWith('past')) {
      frame = 'past';
    }
    group.frame = frame;
  }
  let precedesPastTime = false;
  for (const group of [...groups].reverse()) {
    group.isIntroduction =
      group.previousFrame === null &&
      precedesPastTime &&
      group.times.size === 0;
    precedesPastTime ||= group.possibleTimes.has('past');
  }
}

/**
 * Sets on each of groups:
 * - times: the kinds of time expression that certainly modify it, each mapped
 *   to 'leading' or 'trailing';
 * - possibleTimes: the kinds that may, since speech has no sentence ends;
 * - frame, previousFrame: the time last spoken of (past, present, future or
 *   null), with and without the group itself;
 * - isIntroduction: whether it precedes a story that opens with a past time.
 */
export function addTimeContext(tokens, groups) {
  for (const group of groups) {
    group.times = new Map();
    group.possibleTimes = new Set();
  }
  let groupIndex = 0;
  for (const expression of findTimeExpressions(tokens)) {
    while (groups[groupIndex]?.lastToken.index < expression.start.index) {
      groupIndex += 1;
    }
    attachExpression(
      tokens,
      expression,
      groups[groupIndex - 1],
      groups[groupIndex],
    );
  }
  addFrames(groups);
}

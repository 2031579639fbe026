import {getClauseStart, getClauseType} from './clauses.js';
import {removeFillers, removeRepeats} from './disfluencies.js';
import {getGroupTense} from './groupTense.js';
import {addTags, addVerbForms} from './tagTokens.js';
import {addTimeContext} from './timeContext.js';
import {tokenize} from './tokenize.js';
import {getLemma, linkTokens} from './tokens.js';
import {findVerbGroups} from './verbGroups.js';

function readTokens(transcript) {
  const spokenTokens = removeFillers(tokenize(transcript));
  addVerbForms(spokenTokens);
  const tokens = removeRepeats(spokenTokens);
  linkTokens(tokens);
  addTags(tokens);
  return tokens;
}

/** Whether the speaker broke off and restarted, as in "I go I will go". */
function isAbandoned(group, nextGroup, tokens) {
  if (!nextGroup) {
    return false;
  }
  const restart = getClauseStart(nextGroup);
  const gapLength = restart.index - group.lastToken.index - 1;
  const isApology =
    gapLength <= 2 &&
    tokens
      .slice(group.lastToken.index + 1, restart.index)
      .some(token => token.word === 'sorry');
  const isSameVerb =
    getLemma(group.verbs.at(-1)) === getLemma(nextGroup.verbs.at(-1));
  const isSameSubject =
    group.subject?.head.word === nextGroup.subject?.head.word;
  return (
    restart.pause !== 'sentence' &&
    (isSameVerb || isSameSubject) &&
    (isApology || (gapLength === 0 && isSameVerb))
  );
}

/** Returns the finite verb groups of transcript, with all that the rules read. */
export function parseTranscript(transcript, practisedTense) {
  const tokens = readTokens(transcript);
  const allGroups = findVerbGroups(tokens);
  for (const group of allGroups) {
    group.tense = getGroupTense(group, practisedTense);
    group.clauseType = getClauseType(group);
  }
  const groups = allGroups.filter(
    (group, index) => !isAbandoned(group, allGroups[index + 1], tokens),
  );
  groups.forEach((group, index) => {
    const next = groups[index + 1];
    const isSameSentence =
      next &&
      tokens
        .slice(group.lastToken.index + 1, next.verbs[0].index + 1)
        .every(token => token.pause !== 'sentence');
    group.nextGroup = isSameSentence ? next : null;
    if (isSameSentence) {
      next.previousGroup = group;
    }
  });
  addTimeContext(tokens, groups);
  return groups;
}

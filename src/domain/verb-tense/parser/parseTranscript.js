import {findResultGroup, getClauseStart, getClauseType} from './clauses.js';
import {removeFillers, removeRepeats} from './disfluencies.js';
import {getGroupTense} from './groupTense.js';
import {addTags, addVerbForms} from './tagTokens.js';
import {addTimeContext} from './timeContext.js';
import {tokenizeTranscript} from './tokenizeTranscript.js';
import {getLemma, linkTokens} from './tokens.js';
import {findVerbGroups} from './verbGroups.js';

const MAX_APOLOGY_DISTANCE = 4;

function readTokens(transcript) {
  const spokenTokens = removeFillers(tokenizeTranscript(transcript));
  addVerbForms(spokenTokens);
  const tokens = removeRepeats(spokenTokens);
  linkTokens(tokens);
  addTags(tokens);
  return tokens;
}

/** Whether the speaker broke off and restarted, as in "I go I will go". */
function isAbandoned(group, nextGroup, tokens) {
  const isSameSubject =
    group.subject?.head.word === nextGroup?.subject?.head.word;
  if (!nextGroup || !isSameSubject) {
    return false;
  }
  const restart = getClauseStart(nextGroup);
  const gap = tokens.slice(group.lastToken.index + 1, restart.index);
  const isSameVerb =
    getLemma(group.verbs.at(-1)) === getLemma(nextGroup.verbs.at(-1));
  const isApology =
    gap.length <= MAX_APOLOGY_DISTANCE && gap.at(-1)?.word === 'sorry';
  return (
    restart.pause !== 'sentence' &&
    (isApology || (gap.length === 0 && isSameVerb))
  );
}

/** Sets previousGroup and nextGroup, which never cross the end of a sentence. */
function linkGroups(groups, tokens) {
  for (let index = 1; index < groups.length; index += 1) {
    const [previousGroup, group] = [groups[index - 1], groups[index]];
    const isSameSentence = tokens
      .slice(previousGroup.lastToken.index + 1, group.firstToken.index + 1)
      .every(token => token.pause !== 'sentence');
    if (isSameSentence) {
      previousGroup.nextGroup = group;
      group.previousGroup = previousGroup;
    }
  }
}

/**
 * Returns the finite verb groups of transcript (see createGroup), each with its
 * tense, clauseType, neighbours, resultGroup and time context.
 */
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
  linkGroups(groups, tokens);
  for (const group of groups) {
    group.resultGroup = findResultGroup(group);
  }
  addTimeContext(tokens, groups);
  return groups;
}

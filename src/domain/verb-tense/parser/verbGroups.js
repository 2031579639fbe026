import {MODALS} from '../lexicon/wordClasses.js';
import {readAuxiliaryGroup} from './auxiliaryGroups.js';
import {readSingleVerbGroup} from './singleVerbGroups.js';
import {findSubject} from './subjects.js';
import {isAuxiliary} from './verbChain.js';

function readGroup(head, previousGroup, tokens) {
  // Marks cover whole words, so two groups cannot share a contraction.
  const isInPreviousMark =
    head.startOffset < previousGroup?.lastToken.wordEndOffset;
  if (isInPreviousMark || (head.verb === null && !MODALS.has(head.word))) {
    return null;
  }
  const candidate = findSubject(head);
  const previousVerbIndex = previousGroup?.verbs.at(-1).index ?? -1;
  const subject = candidate?.head.index > previousVerbIndex ? candidate : null;
  return isAuxiliary(head)
    ? readAuxiliaryGroup(head, subject, previousGroup)
    : readSingleVerbGroup(head, subject, previousGroup, tokens);
}

/** Returns the finite verb groups of tokens in order; see createGroup. */
export function findVerbGroups(tokens) {
  const groups = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const group = readGroup(tokens[index], groups.at(-1), tokens);
    if (group) {
      groups.push(group);
      index = group.lastToken.index;
    }
  }
  return groups;
}

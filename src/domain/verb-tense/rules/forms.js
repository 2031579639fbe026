import {INTRANSITIVE_VERBS} from '../lexicon/verbClasses.js';
import {getParticiple, getPastForm} from '../lexicon/verbForms.js';
import {createWordSet, MODALS} from '../lexicon/wordClasses.js';
import {findPhraseEnd, getLemma, hasForm} from '../parser/tokens.js';
import {changeTense, getFiniteForm} from './conjugation.js';

const FOUNDED_NOUNS = createWordSet(
  'company startup start-up business firm agency studio charity',
);

function checkHead({verbs: [head], subject}) {
  if (head.verb === null) {
    return null;
  }
  const {lemma, forms, isOverregularized} = head.verb;
  const pastForm = getFiniteForm(lemma, 'pastSimple', subject);
  if (isOverregularized || (forms.size === 1 && forms.has('participle'))) {
    return {
      note: `The past of “${lemma}” is “${pastForm}”.`,
      edits: [[head, pastForm]],
    };
  }
  return null;
}

function checkBareGerund(group, practisedTense) {
  const [head] = group.verbs;
  return hasForm(head, 'gerund')
    ? {
        note: 'An -ing form cannot be the only verb.',
        edits: changeTense(group, practisedTense),
      }
    : null;
}

function checkBaseForm(auxiliary, verb) {
  if (verb.previous.word === 'to') {
    return {
      note: `After “${auxiliary.word}”, do not use “to”.`,
      edits: [
        [verb.previous, ''],
        [verb, verb.verb.lemma],
      ],
    };
  }
  const isFounding =
    verb.word === 'found' && FOUNDED_NOUNS.has(findPhraseEnd(verb.next).word);
  if (hasForm(verb, 'base') || isFounding) {
    return null;
  }
  return {
    note: `After “${auxiliary.word}”, use the base form “${verb.verb.lemma}”.`,
    edits: [[verb, verb.verb.lemma]],
  };
}

function checkParticiple(auxiliary, verb) {
  if (hasForm(verb, 'participle') && !verb.verb.isOverregularized) {
    return null;
  }
  const participle = getParticiple(verb.verb.lemma);
  return {
    note: `After “${auxiliary.word}”, use the past participle “${participle}”.`,
    edits: [[verb, participle]],
  };
}

function checkAfterBe(auxiliary, verb, group) {
  if (hasForm(verb, 'gerund')) {
    return null;
  }
  const isPerson = group.subject?.head.word !== 'it';
  const isActive = !hasForm(verb, 'participle') && isPerson;
  if (auxiliary === group.verbs[0] && isActive) {
    return {
      note: `Do not put “${auxiliary.word}” before “${verb.word}”.`,
      edits: changeTense(group, group.tense),
    };
  }
  const {lemma} = verb.verb;
  if (
    auxiliary === group.verbs[0] &&
    group.tense === 'pastSimple' &&
    INTRANSITIVE_VERBS.has(lemma) &&
    auxiliary.next === verb &&
    !group.isInverted
  ) {
    return {
      note: `Do not put “${auxiliary.word}” before “${verb.word}”.`,
      edits: [
        [auxiliary, ''],
        [verb, getPastForm(lemma)],
      ],
    };
  }
  return checkParticiple(auxiliary, verb);
}

function checkLink(auxiliary, verb, group) {
  if (MODALS.has(auxiliary.word) || getLemma(auxiliary) === 'do') {
    return checkBaseForm(auxiliary, verb);
  }
  return getLemma(auxiliary) === 'have'
    ? checkParticiple(auxiliary, verb)
    : checkAfterBe(auxiliary, verb, group);
}

/** Finds forms that are wrong in any tense: "goed", "have went", "will goes". */
export function checkForms(group) {
  const {verbs} = group;
  // "The work we did helped" has two clauses, not one malformed group.
  const canEndClause =
    group.clauseType === 'relative' &&
    verbs.length > 1 &&
    verbs[0].next === verbs[1];
  const problems = [
    checkHead(group),
    checkBareGerund(group, 'presentSimple'),
    ...verbs
      .slice(1)
      .map((verb, index) =>
        canEndClause &&
        index === 0 &&
        !MODALS.has(verbs[0].word) &&
        !/^(who|that|which)$/.test(group.subject?.head.word)
          ? null
          : checkLink(verbs[index], verb, group),
      ),
  ].filter(Boolean);
  return problems.length === 0
    ? null
    : {
        note: problems[0].note,
        edits: problems.flatMap(problem => problem.edits),
      };
}

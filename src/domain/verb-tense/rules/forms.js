import {INTRANSITIVE_VERBS} from '../lexicon/verbClasses.js';
import {getGerund, getParticiple} from '../lexicon/verbForms.js';
import {
  createWordSet,
  MODALS,
  RELATIVE_PRONOUNS,
} from '../lexicon/wordClasses.js';
import {allowsSubjunctive} from '../parser/clauses.js';
import {
  findPhraseEnd,
  getLemma,
  hasForm,
  hasObject,
  hasOnlyForm,
} from '../parser/tokens.js';
import {changeTense, getFiniteForm, replaceAuxiliary} from './conjugation.js';

const FOUNDED_NOUNS = createWordSet(
  'company startup start-up business firm agency studio charity',
);

const ACTIVE_VERBS = createWordSet(
  'agree work study think know want need understand',
);

/** Learners put "was" before these: "it was happened". */
const EVENT_VERBS = createWordSet('happen occur arrive die disappear');

function checkHead(group) {
  const [head] = group.verbs;
  if (group.firstToken.word === 'not' && !allowsSubjunctive(group)) {
    return {
      note: 'Put “do”, “does” or “did” before “not”.',
      edits: changeTense(
        group,
        group.tense === 'pastSimple' ? 'pastSimple' : 'presentSimple',
      ),
    };
  }
  if (hasForm(head, 'gerund')) {
    return {
      note: 'An -ing form cannot be the only verb.',
      edits: changeTense(group, 'presentSimple'),
    };
  }
  if (head.verb?.isOverregularized || hasOnlyForm(head, 'participle')) {
    const {lemma} = head.verb;
    const pastForm = getFiniteForm(lemma, 'pastSimple', group.subject);
    return {
      note: `The past of “${lemma}” is “${pastForm}”.`,
      edits: [[head, pastForm]],
    };
  }
  return null;
}

function checkBaseForm(auxiliary, verb) {
  if (verb.word === 'can') {
    return {
      note: `After “${auxiliary.word}”, use “be able to”, not “can”.`,
      edits: [[verb, 'be able to']],
    };
  }
  const {lemma} = verb.verb;
  if (verb.previous.word === 'to') {
    return {
      note: `After “${auxiliary.word}”, do not use “to”.`,
      edits: [
        [verb.previous, ''],
        [verb, lemma],
      ],
    };
  }
  const isFounding =
    verb.word === 'found' && FOUNDED_NOUNS.has(findPhraseEnd(verb.next).word);
  if (hasForm(verb, 'base') || isFounding) {
    return null;
  }
  return {
    note: `After “${auxiliary.word}”, use the base form “${lemma}”.`,
    edits: [[verb, lemma]],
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

/** Whether "be" plus a bare verb was meant as active: "I am agree", not "I was promote". */
function isActive(verb) {
  const {lemma} = verb.verb;
  return (
    INTRANSITIVE_VERBS.has(lemma) || ACTIVE_VERBS.has(lemma) || hasObject(verb)
  );
}

function checkAfterBe(auxiliary, verb, group) {
  const {lemma} = verb.verb;
  if (hasForm(verb, 'gerund')) {
    return null;
  }
  const isFinite = auxiliary === group.verbs[0];
  const isFalsePassive = EVENT_VERBS.has(lemma) && group.tense === 'pastSimple';
  if (!isFalsePassive && (hasForm(verb, 'participle') || !isActive(verb))) {
    return checkParticiple(auxiliary, verb);
  }
  if (!isFinite) {
    const gerund = getGerund(lemma);
    return {
      note: `After “${auxiliary.word}”, use the -ing form “${gerund}”.`,
      edits: [[verb, gerund]],
    };
  }
  return {
    note: `Do not put “${auxiliary.word}” before “${verb.word}”.`,
    edits: replaceAuxiliary(group, group.tense),
  };
}

/** "The work we did helped" has two clauses, not one malformed group. */
function canEndClause(auxiliary, verb, {clauseType, subject}) {
  return (
    clauseType === 'relative' &&
    !RELATIVE_PRONOUNS.has(subject?.head.word) &&
    auxiliary.next === verb
  );
}

function checkLink(auxiliary, verb, group) {
  if (MODALS.has(auxiliary.word)) {
    return checkBaseForm(auxiliary, verb);
  }
  if (canEndClause(auxiliary, verb, group)) {
    return null;
  }
  switch (getLemma(auxiliary)) {
    case 'do':
      return checkBaseForm(auxiliary, verb);
    case 'have':
      return checkParticiple(auxiliary, verb);
    default:
      return checkAfterBe(auxiliary, verb, group);
  }
}

/** Finds forms that are wrong in any tense: "goed", "have went", "will goes". */
export function checkForms(group) {
  const {verbs} = group;
  const problems = [
    checkHead(group),
    ...verbs
      .slice(1)
      .map((verb, index) => checkLink(verbs[index], verb, group)),
  ].filter(Boolean);
  return problems.length === 0
    ? null
    : {
        note: problems[0].note,
        edits: problems.flatMap(problem => problem.edits),
      };
}

import irregularVerbs from 'english-verbs-irregular/dist/verbs.json' with {type: 'json'};

import {canBeVerb} from './languageModel.js';
import {createWordSet} from './wordClasses.js';

/** [past, participle] pairs that replace the entry of english-verbs-irregular. */
const PRINCIPAL_PART_OVERRIDES = {
  bet: [['bet', 'bet']],
  fit: [
    ['fitted', 'fitted'],
    ['fit', 'fit'],
  ],
  input: [
    ['input', 'input'],
    ['inputted', 'inputted'],
  ],
  forget: [['forgot', 'forgotten']],
  get: [
    ['got', 'got'],
    ['got', 'gotten'],
  ],
  relay: [['relayed', 'relayed']],
};

/** Look like an irregular verb plus -ed, and are correct all the same. */
const VALID_REGULAR_FORMS = createWordSet(`costed forecasted hanged lied putted
  sited wined singed betted bided ringed winded leaded teared bared`);

/** Base forms that are also the past form of another verb. */
const BASE_HOMOGRAPHS = createWordSet(
  'lay overlay resent rebound wound ground bound bore',
);

/** Verbs that the language model knows only as nouns, or not at all. */
const WORKPLACE_VERBS = createWordSet(`onboard offboard refactor debug reboot
  prototype whiteboard wireframe upsell upskill invoice message text benchmark
  brainstorm outsource crowdfund bootstrap back`);

const FIXED_FORMS = {
  am: ['be', 'present'],
  are: ['be', 'present'],
  is: ['be', 'thirdPerson'],
  was: ['be', 'past'],
  were: ['be', 'past'],
  being: ['be', 'gerund'],
  has: ['have', 'thirdPerson'],
};

const SUFFIX_FORMS = [
  [/ed$/, ['past', 'participle']],
  [/ing$/, ['gerund']],
  [/[^s]s$/, ['thirdPerson']],
];

const principalParts = new Map(
  Object.entries({...irregularVerbs, ...PRINCIPAL_PART_OVERRIDES}),
);

function indexIrregularForms() {
  const verbsByWord = new Map();
  const addForm = (word, lemma, form) => {
    const verb = verbsByWord.get(word) ?? {lemma, forms: new Set()};
    verb.forms.add(form);
    verbsByWord.set(word, verb);
  };
  for (const [word, [lemma, form]] of Object.entries(FIXED_FORMS)) {
    addForm(word, lemma, form);
  }
  BASE_HOMOGRAPHS.forEach(word => addForm(word, word, 'base'));
  for (const [lemma, pairs] of principalParts) {
    for (const [past, participle] of pairs) {
      addForm(past, lemma, 'past');
      addForm(participle, lemma, 'participle');
    }
  }
  for (const lemma of principalParts.keys()) {
    if ((verbsByWord.get(lemma)?.lemma ?? lemma) === lemma) {
      addForm(lemma, lemma, 'base');
    }
  }
  return verbsByWord;
}

const irregularForms = indexIrregularForms();

function isKnownVerb(word) {
  return (
    principalParts.has(word) || WORKPLACE_VERBS.has(word) || canBeVerb(word)
  );
}

function findLemma(word) {
  const stem = word.replace(/(ed|ing|es|s)$/, '');
  // "hoped" and "uses" come from hope and use; "worked" and "goes" do not end in e.
  const prefersFinalE = /([^aeiou]|^)[aeiou][^aeiouwxy]$|[^s]s$|th$|ng$/.test(
    stem,
  );
  const stems = prefersFinalE ? [`${stem}e`, stem] : [stem, `${stem}e`];
  const candidates = /[^e]s$/.test(word)
    ? [stem]
    : [
        stem.replace(/i$/, 'y'),
        ...stems,
        stem.replace(/(.)\1$/, '$1'),
        stem.replace(/y$/, 'ie'),
      ].filter((candidate, index) => index > 0 || candidate !== stem);
  return candidates.find(lemma => lemma.length > 1 && isKnownVerb(lemma));
}

function isOverregularized(word, lemma) {
  return (
    word.endsWith('ed') &&
    !VALID_REGULAR_FORMS.has(word) &&
    (principalParts
      .get(lemma)
      ?.every(
        ([past]) => !past.endsWith('ed') || past.length <= lemma.length,
      ) ??
      false)
  );
}

/**
 * Returns {lemma, forms, isOverregularized} if word can be a verb, else null.
 * forms holds base, present (am, are), thirdPerson, past, participle or gerund.
 */
export function lookUpVerb(word) {
  if (irregularForms.has(word)) {
    return irregularForms.get(word);
  }
  const forms = SUFFIX_FORMS.find(([suffix]) => suffix.test(word))?.[1];
  // "need" and "seed" are base forms; "agreed" and "freed" are not.
  const isInflected = forms && !/^.eed$|ceed$|^embed$/.test(word);
  const lemma = isInflected && findLemma(word);
  if (lemma) {
    return {
      lemma,
      forms: new Set(forms),
      isOverregularized: isOverregularized(word, lemma),
    };
  }
  if (!isKnownVerb(word)) {
    return null;
  }
  const isBase = !isInflected || /(us|as)$/.test(word);
  return {
    lemma: isBase ? word : word.replace(/(ed|ing|s)$/, ''),
    forms: new Set(isBase ? ['base'] : forms),
  };
}

function getRegularPast(lemma) {
  const stem = lemma
    .replace(/e$/, '')
    .replace(/([^aeiou])y$/, '$1i')
    .replace(
      /^(pre|re|trans|de|in|con)(fer)$|^(oc|in|re|con)cur$|^debug$/,
      word => word + word.at(-1),
    );
  return `${stem}ed`;
}

export function getPastForm(lemma) {
  return principalParts.get(lemma)?.[0][0] ?? getRegularPast(lemma);
}

export function getParticiple(lemma) {
  return principalParts.get(lemma)?.[0][1] ?? getRegularPast(lemma);
}

export function getThirdPersonForm(lemma) {
  if (lemma === 'have') {
    return 'has';
  }
  return /(s|x|z|ch|sh|[^o]o)$/.test(lemma)
    ? `${lemma}es`
    : `${lemma.replace(/([^aeiou])y$/, '$1ie')}s`;
}

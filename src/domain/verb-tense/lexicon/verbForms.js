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
  slit: [['slit', 'slit']],
  relay: [['relayed', 'relayed']],
};

/** Look like an irregular verb plus -ed, and are correct all the same. */
const VALID_REGULAR_FORMS = createWordSet(`costed forecasted hanged lied putted
  sited wined betted leaded bared`);

/** Base forms that are also the past form of another verb. */
const BASE_HOMOGRAPHS = createWordSet(
  'lay overlay resent rebound wound ground bound bore',
);

/** Verbs that the language model knows only as nouns, or not at all. */
const WORKPLACE_VERBS = createWordSet(`onboard offboard refactor debug reboot
  prototype whiteboard wireframe upsell upskill invoice message text benchmark
  brainstorm outsource crowdfund bootstrap forward`);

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

const SILENT_E_STEM_PATTERN = /([^aeiou]|^)[aeiou][^aeiouwxy]$|[^s]s$|th$/;

/** Base forms that end like an inflection: need, succeed, embed. */
const FALSE_SUFFIX_PATTERN = /^.eed$|ceed$|^embed$/;

/** Double their last letter, and are missing from english-verbs-irregular. */
const DOUBLING_VERBS = createWordSet(
  'prefer refer transfer defer occur incur debug bootstrap',
);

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

/** Returns the possible lemmas of a word with a regular suffix, likeliest first. */
function getLemmaCandidates(word) {
  if (/[^e]s$/.test(word)) {
    return [word.slice(0, -1)];
  }
  const stem = word.replace(/(ed|ing|es)$/, '');
  // "Hoped" and "breathes" come from hope and breathe, not from hop and breath.
  const stems = SILENT_E_STEM_PATTERN.test(stem)
    ? [`${stem}e`, stem]
    : [stem, `${stem}e`];
  return [
    ...(stem.endsWith('i') ? [stem.replace(/i$/, 'y')] : []),
    ...stems,
    stem.replace(/(.)\1$/, '$1'),
    stem.replace(/y$/, 'ie'),
  ];
}

function findLemma(word) {
  return getLemmaCandidates(word).find(
    lemma => lemma.length > 1 && isKnownVerb(lemma),
  );
}

/** Whether word, which is no listed form of lemma, is a form such as "goed". */
function isOverregularized(word, lemma) {
  const isIrregularPast = ([past]) =>
    !past.endsWith('ed') || past.length <= lemma.length;
  return (
    word.endsWith('ed') &&
    !VALID_REGULAR_FORMS.has(word) &&
    principalParts.has(lemma) &&
    principalParts.get(lemma).every(isIrregularPast)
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
  const isInflected = forms && !FALSE_SUFFIX_PATTERN.test(word);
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
  // The model knows the word but not its stem, as with "focus" or "curated".
  const isBase = !isInflected || /(us|as)$/.test(word);
  return {
    lemma: isBase ? word : word.replace(/(ed|ing|s)$/, ''),
    forms: new Set(isBase ? ['base'] : forms),
  };
}

function getRegularPast(lemma) {
  const stem = DOUBLING_VERBS.has(lemma)
    ? lemma + lemma.at(-1)
    : lemma.replace(/e$/, '').replace(/([^aeiou])y$/, '$1i');
  return `${stem}ed`;
}

export function getPastForm(lemma) {
  return principalParts.get(lemma)?.[0][0] ?? getRegularPast(lemma);
}

export function getParticiple(lemma) {
  return principalParts.get(lemma)?.[0][1] ?? getRegularPast(lemma);
}

export function getGerund(lemma) {
  const doubledStem = lemma + lemma.at(-1);
  const doublesLastLetter =
    getPastForm(lemma).startsWith(doubledStem) ||
    /^[^aeiou]+[aeiou][^aeiouwxy]$|^(begin|forget)$/.test(lemma);
  const stem = lemma.replace(/([^eoi])e$/, '$1').replace(/ie$/, 'y');
  return `${doublesLastLetter ? doubledStem : stem}ing`;
}

export function getThirdPersonForm(lemma) {
  if (lemma === 'have') {
    return 'has';
  }
  return /(s|x|z|ch|sh|[^o]o)$/.test(lemma)
    ? `${lemma}es`
    : `${lemma.replace(/([^aeiou])y$/, '$1ie')}s`;
}

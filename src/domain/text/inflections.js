import irregularVerbs from 'english-verbs-irregular/dist/verbs.json' with {type: 'json'};
import {parseWordList, parseWordTable} from './wordLists.js';

const IRREGULAR_FORMS = parseWordTable(`
  be:am,is,are,was,were,been,being have:has good:better,best bad:worse,worst
  far:further,furthest,farther,farthest person:people child:children man:men
  woman:women foot:feet criterion:criteria phenomenon:phenomena index:indices
  appendix:appendices matrix:matrices medium:media formula:formulae
  shelf:shelves half:halves life:lives thief:thieves quiz:quizzes
`);

// Suffix rules would turn these into unrelated words: the → thing, her → herring.
const UNINFLECTED_WORDS = new Set(
  parseWordList(`
    a an the this i he she it we us you me her his its is am are be was were has
    does as at by for in of off on out so to up but not no or if can may might must
    should will would yes less unless then than news goods series always perhaps
    besides whereas sometimes
  `),
);

const PARTICLES = ['in', 'off', 'on', 'out', 'up'];

// Each looks like a regular form of a shorter word and is not one.
const UNRELATED_FORMS = new Set(
  parseWordList(`
    news goods evening feed seed weed heed shed sled wicked earring ceiling morning
    during thing king pudding stocking herring
  `),
);

// On any other word, -er makes a different word: custom → customer, own → owner.
const GRADABLE_WORDS = new Set(
  parseWordList(`
    big bold brave brief bright broad busy calm cheap clean clear close cold cool
    costly dark deep dense dirty dry dull early easy empty fair fast few fine firm
    flat fresh friendly full funny gentle great happy hard harsh healthy heavy high
    hot kind large late lean light long loose loud low lucky messy mild narrow near
    neat new nice noisy old pale plain polite poor pretty pricey quick quiet rare
    rich risky rosy rough round rude sad safe sharp short sick simple slim slow
    small smart smooth soft soon steady steep strict strong sweet tall thick thin
    tidy tight tiny tough tricky ugly warm weak wealthy wide wise young
  `),
);

const CONSONANT_Y_PATTERN = /([^aeiou])y$/;
const SHORT_SYLLABLE_PATTERN = /([^aeiou]|qu|^)[aeiou][b-df-hj-np-tvz]$/;
const ONE_SYLLABLE_PATTERN = /^(s?qu|[^aeiou]*)[aeiou][^aeiouy]$/;

/** Returns the spellings of word before a suffix that starts with a vowel. */
function getStems(word) {
  if (SHORT_SYLLABLE_PATTERN.test(word)) {
    const doubledStem = word + word.at(-1);
    // In a longer word, doubling depends on stress: "visited", "admitted".
    return ONE_SYLLABLE_PATTERN.test(word)
      ? [doubledStem]
      : [word, doubledStem];
  }
  return [word.replace(/e$/, '').replace(CONSONANT_Y_PATTERN, '$1i')];
}

function getSForms(word) {
  if (CONSONANT_Y_PATTERN.test(word)) {
    return [word.replace(/y$/, 'ies')];
  }
  return /([sxzo]|[cs]h)$/.test(word)
    ? [`${word}s`, `${word}es`, word.replace(/is$/, 'es')]
    : [`${word}s`];
}

function getIngForms(word) {
  if (/(y|[eoy]e)$/.test(word)) {
    return [`${word}ing`];
  }
  return word.endsWith('ie')
    ? [word.replace(/ie$/, 'ying')]
    : getStems(word).map(stem => `${stem}ing`);
}

function getSingularForms(word) {
  return [
    word.replace(/([^su])s$/, '$1'),
    word.replace(/ies$/, 'y'),
    word.replace(/(ss|x|[cs]h)es$/, '$1'),
  ];
}

function getRegularForms(word) {
  const suffixes = GRADABLE_WORDS.has(word) ? ['ed', 'er', 'est'] : ['ed'];
  return [
    ...getSForms(word),
    ...getSingularForms(word),
    ...getIngForms(word),
    ...getStems(word).flatMap(stem => suffixes.map(suffix => stem + suffix)),
  ].filter(form => !UNRELATED_FORMS.has(form));
}

/** Returns word and its plural, verb and comparative forms. */
export function getInflections(word) {
  return new Set([
    word,
    // A particle ends the plural of a compound noun: close-ups, trade-offs.
    ...(PARTICLES.includes(word) ? [`${word}s`] : []),
    ...(UNINFLECTED_WORDS.has(word) || /^\d/.test(word)
      ? []
      : getRegularForms(word)),
    ...(IRREGULAR_FORMS.get(word) ?? []),
    ...(Object.hasOwn(irregularVerbs, word) ? irregularVerbs[word].flat() : []),
  ]);
}

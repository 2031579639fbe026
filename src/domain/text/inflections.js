import irregularVerbs from 'english-verbs-irregular/dist/verbs.json' with {type: 'json'};

const IRREGULAR_FORMS = new Map([
  ['have', ['has']],
  ['good', ['better', 'best']],
  ['bad', ['worse', 'worst']],
  ['person', ['people']],
  ['criterion', ['criteria']],
  ['index', ['indices']],
  ['matrix', ['matrices']],
  ['shelf', ['shelves']],
  ['half', ['halves']],
]);

const BE_FORMS = ['be', 'am', 'is', 'are', 'was', 'were', 'been', 'being'];

// Suffix rules would turn these into unrelated words: the → thing, off → offer.
const UNINFLECTED_WORDS = new Set(
  `a an the this i he she it we us you me is was has does as at by for in of off on
  out so to up but not no or if can may might must should will would yes less unless`.split(
    /\s+/,
  ),
);

const PARTICLES = ['in', 'off', 'on', 'out', 'up'];

function getRegularForms(word) {
  const stems = [
    word,
    word.replace(/e$/, ''),
    word.replace(/y$/, 'i'),
    word.replace(/[aeiou]([b-df-hj-np-tvz])$/, '$&$1'),
  ];
  return [
    `${word}s`,
    word.replace(/([^s])s$/, '$1'),
    word.replace(/is$/, 'es'),
    word.replace(/ie$/, 'ying'),
    ...stems.flatMap(stem =>
      ['es', 'ed', 'ing', 'er', 'est'].map(suffix => stem + suffix),
    ),
  ];
}

/** Returns word and its plural, verb and comparative forms. */
export function getInflections(word) {
  if (word === 'be') {
    return new Set(BE_FORMS);
  }
  if (UNINFLECTED_WORDS.has(word)) {
    // A particle ends the plural of a compound noun: close-ups, trade-offs.
    return new Set(PARTICLES.includes(word) ? [word, `${word}s`] : [word]);
  }
  return new Set([
    word,
    ...getRegularForms(word),
    ...(IRREGULAR_FORMS.get(word) ?? []),
    ...(Object.hasOwn(irregularVerbs, word) ? irregularVerbs[word].flat() : []),
  ]);
}

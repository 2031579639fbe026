import {parseWordList} from './wordLists.js';

const IRREGULAR_CONTRACTIONS = new Map([
  ["can't", ['can', 'not']],
  ['cannot', ['can', 'not']],
  ["won't", ['will', 'not']],
  ["shan't", ['shall', 'not']],
  ["let's", ['let', 'us']],
  ["y'all", ['you', 'all']],
  ['gonna', ['going', 'to']],
  ['wanna', ['want', 'to']],
  ['gotta', ['got', 'to']],
  ['hafta', ['have', 'to']],
  ['kinda', ['kind', 'of']],
  ['sorta', ['sort', 'of']],
  ['outta', ['out', 'of']],
  ['lemme', ['let', 'me']],
  ['gimme', ['give', 'me']],
]);

const LONG_FORMS_BY_SUFFIX = new Map([
  ["n't", ['not']],
  ["'re", ['are']],
  ["'ve", ['have']],
  ["'ll", ['will']],
  ["'m", ['am']],
  ["'d", ['would', 'had']],
  ["'s", ['is', 'has']],
]);

// Omits those that are other words without the apostrophe: well, were, ill, shed.
const CONTRACTIONS_BY_LETTERS = new Map(
  parseWordList(`
    aren't can't couldn't didn't doesn't don't hadn't hasn't haven't isn't mustn't
    needn't shan't shouldn't wasn't weren't won't wouldn't i'm i've you're you've
    you'll you'd he's he'd she's it'll it'd we've they're they've they'll they'd
    that's that'll that'd there's there'll here's what's what're what'll who's
    who'll who'd who've where's when's how's let's could've should've would've
    might've must've
  `).map(contraction => [contraction.replace("'", ''), contraction]),
);

const QUESTION_WORDS = parseWordList('what who where when why how');

// These words have no possessive in 's.
const VERB_S_HOSTS = new Set(
  parseWordList(
    'he she it that there here what who where when why how everything nothing something',
  ),
);

// A possessive is not followed by these words, so 's before them is a verb.
const PREDICATE_WORDS = new Set(
  parseWordList(`
    a an the my your his her its our their this that no not never always already
    also just still too so really almost about at in on off out up down over under
    from for with by to like here there now away back been got gone done had made
    sent taken given left paid said told seen come become risen fallen grown
    written broken ready due fine okay ok busy late right wrong sure able sick
    available important possible true good great happy sorry free open full easy hard
    better worse higher lower cheap expensive quite pretty currently probably
    definitely actually usually finally often nearly
  `),
);

const ING_NOUNS = new Set(
  parseWordList(`
    meeting training building marketing morning evening pricing funding branding
    spending rating briefing booking listing wording timing onboarding accounting
    opening closing warning feeling understanding thinking writing drawing thing
    operating existing upcoming ongoing outstanding remaining leading landing
  `),
);

function isPredicate(word = '') {
  return (
    PREDICATE_WORDS.has(word) ||
    (/...ed$/.test(word) && !word.endsWith('eed')) ||
    (word.endsWith('ing') && !ING_NOUNS.has(word))
  );
}

/**
 * Returns every long form of token as an array of words; [] if it has none.
 * nextToken separates "the price's gone up" from the possessive "Maria's report".
 */
export function getLongForms(token, nextToken) {
  const contraction =
    token === 'its' && isPredicate(nextToken)
      ? "it's"
      : (CONTRACTIONS_BY_LETTERS.get(token) ?? token);
  if (IRREGULAR_CONTRACTIONS.has(contraction)) {
    return [IRREGULAR_CONTRACTIONS.get(contraction)];
  }
  if (!contraction.includes("'")) {
    return [];
  }
  const [, host, suffix] = contraction.match(/^(.+?)(n't|'[a-z]+)$/) ?? [];
  if (suffix === "'s" && !VERB_S_HOSTS.has(host) && !isPredicate(nextToken)) {
    return [];
  }
  const verbs = [
    ...(LONG_FORMS_BY_SUFFIX.get(suffix) ?? []),
    ...(suffix === "'d" && QUESTION_WORDS.includes(host) ? ['did'] : []),
  ];
  return verbs.flatMap(verb => [
    [host, verb],
    ...getLongForms(host).map(hostWords => [...hostWords, verb]),
  ]);
}

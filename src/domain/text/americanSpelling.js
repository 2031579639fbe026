import {parseWordList, parseWordTable} from './wordLists.js';

const joinAlternatives = list => parseWordList(list).join('|');

// Stems are listed, because "four", "tour" and "hour" are not British spellings.
const OUR_STEMS = joinAlternatives(`
  arm behavi cand clam col demean endeav fav ferv flav glam harb hon hum lab
  neighb od parl rig rum savi sav splend tum val vap vig
`);
const RE_STEMS = joinAlternatives(`
  cent met lit theat fib calib somb lust spect meag sab
`);
const DOUBLE_L_STEMS = joinAlternatives(`
  cancel channel counsel dial duel equal fuel funnel initial jewel label level
  marshal marvel model panel pedal pencil quarrel rival signal spiral total travel
  tunnel unravel
`);
const SINGLE_L_STEMS = joinAlternatives(`
  enrol fulfil instal instil distil enthral appal skil wil
`);
// These end in -ise in American English too.
const ISE_ONLY_PATTERN = new RegExp(
  `(${joinAlternatives(`
    w adv rev dev superv improv telev pr sunr upr merchand
    franch advert expert prom prem exerc prec conc exc desp dem chast treat parad
  `)})is$`,
);

function replaceIseSuffix(match, stem, suffix) {
  return ISE_ONLY_PATTERN.test(stem) ? match : `${stem.slice(0, -1)}z${suffix}`;
}

// marker is a substring that every match has; testing it first saves time.
const SPELLING_RULES = [
  ['our', new RegExp(`(${OUR_STEMS})our`), '$1or'],
  [
    'is',
    /^(.{2,}[^aeiou]is)(e[sdr]?|ers|ing(?:ly)?|ation(?:s|al|ally)?|abl[ey])$/,
    replaceIseSuffix,
  ],
  ['lys', /(ana|para|cata)lys(e|ing)/, '$1lyz$2'],
  ['red', new RegExp(`(${RE_STEMS})red$`), '$1ered'],
  ['re', new RegExp(`(${RE_STEMS})re(s?$|piece|line)`), '$1er$2'],
  ['ll', new RegExp(`(${DOUBLE_L_STEMS})l(ed|ing|ers?|ors?|ous)$`), '$1$2'],
  [
    'l',
    new RegExp(`^((?:re|un)?(?:${SINGLE_L_STEMS}))(s?|ments?|ful|fully)$`),
    '$1l$2',
  ],
  ['ogue', /(catal|dial|anal|monol)ogue(s?)$/, '$1og$2'],
  ['enc', /(lic|def|off|pret)enc(e|ing)/, '$1ens$2'],
  ['gement', /(jud|acknowled|abrid)gement/, '$1gment'],
].map(([marker, pattern, replacement]) => ({marker, pattern, replacement}));

// A plural in -s is derived from its singular.
const AMERICAN_SPELLINGS = parseWordTable(`
  programme:program cheque:check chequebook:checkbook paycheque:paycheck
  chequing:checking grey:gray greyed:grayed greyscale:grayscale tyre:tire
  kerb:curb storey:story storeys:stories practise:practice practised:practiced
  practising:practicing enquire:inquire enquired:inquired enquiring:inquiring
  enquiry:inquiry enquiries:inquiries ageing:aging sceptic:skeptic
  sceptical:skeptical scepticism:skepticism aluminium:aluminum
  jewellery:jewelry manoeuvre:maneuver manoeuvred:maneuvered
  manoeuvring:maneuvering mould:mold moulded:molded moulding:molding
  plough:plow draught:draft cosy:cozy artefact:artifact aeroplane:airplane
  speciality:specialty specialities:specialties focussed:focused
  focussing:focusing focusses:focuses benefitted:benefited
  benefitting:benefiting learnt:learned spelt:spelled burnt:burned
  dreamt:dreamed spoilt:spoiled spilt:spilled leant:leaned smelt:smelled
  catalogued:cataloged cataloguing:cataloging centring:centering
  adviser:advisor tonne:ton gramme:gram kilogramme:kilogram sizeable:sizable
  likeable:likable useable:usable saleable:salable scaleable:scalable
  liveable:livable moveable:movable pyjamas:pajamas moustache:mustache
  sulphur:sulfur encyclopaedia:encyclopedia paediatric:pediatric
  anaemic:anemic mediaeval:medieval orthopaedic:orthopedic aesthetic:esthetic
  archaeology:archeology yoghurt:yogurt doughnut:donut omelette:omelet
  despatch:dispatch despatched:dispatched disc:disk dependant:dependent
  queueing:queuing routeing:routing woollen:woolen chilli:chili whisky:whiskey
  anaesthetic:anesthetic haemorrhage:hemorrhage sceptically:skeptically
  okay:ok axe:ax annexe:annex mum:mom maths:math towards:toward afterwards:afterward
`);

/** Returns the American spelling of a lowercase word, or the word unchanged. */
export function toAmericanSpelling(word) {
  if (AMERICAN_SPELLINGS.has(word)) {
    return AMERICAN_SPELLINGS.get(word)[0];
  }
  const singular =
    word.endsWith('s') && AMERICAN_SPELLINGS.get(word.slice(0, -1));
  if (singular) {
    return `${singular[0]}s`;
  }
  let spelling = word;
  for (const {marker, pattern, replacement} of SPELLING_RULES) {
    if (spelling.includes(marker)) {
      spelling = spelling.replace(pattern, replacement);
    }
  }
  return spelling;
}

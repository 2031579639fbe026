const BACKGROUND_COLORS = [
  'accent',
  'violet',
  'mint',
  'coral',
  'cyan',
  'orange',
];
const CLOTHING_COLORS = {
  accent: 'primary',
  violet: 'accent',
  mint: 'violet',
  coral: 'cyan',
  cyan: 'coral',
  orange: 'primary',
};

const SIDE_FRINGE =
  'M29 47C25 24 39 17 51 18c15 0 24 10 20 29-7-3-13-9-16-17-5 8-15 14-26 17Z';
const CENTER_FRINGE =
  'M29 48C25 26 37 18 50 18s25 8 21 30c-8-3-17-9-21-18-4 9-13 15-21 18Z';
const CURLS =
  'M30 43a7 7 0 0 1-1-13 8 8 0 0 1 9-10 8 8 0 0 1 12-3 8 8 0 0 1 12 3 8 8 0 0 1 9 10 7 7 0 0 1-1 13l-4-9a7 7 0 0 1-11-1 7 7 0 0 1-10 0 7 7 0 0 1-11 1Z';

// Paths in a 100 × 100 box. back lies behind the head and front over it.
const HAIRSTYLES = {
  female: [
    {
      back: 'M24 62V42a26 26 0 0 1 52 0v20q0 8-8 8H32q-8 0-8-8Z',
      front: SIDE_FRINGE,
    },
    {back: 'M22 84l3-42a25 25 0 0 1 50 0l3 42Z', front: CENTER_FRINGE},
    {back: 'M40 15a10 9 0 1 1 20 0 10 9 0 1 1-20 0Z', front: CENTER_FRINGE},
    {
      back: 'M32 66a11 11 0 0 1-10-16 12 12 0 0 1 1-21 13 13 0 0 1 17-14 14 14 0 0 1 20 0 13 13 0 0 1 17 14 12 12 0 0 1 1 21 11 11 0 0 1-10 16Z',
      front: CURLS,
    },
  ],
  male: [
    {
      front:
        'M30 45c-5-16 1-26 13-27 8-4 19-4 26-2 0 3-1 6-2 8 6 4 6 12 3 21l-4-12c-10 2-23 2-31-1Z',
    },
    {front: 'M30 44C26 26 36 20 50 20s24 6 20 24l-4-9q-2-4-7-4H41q-5 0-7 4Z'},
    {front: CURLS},
  ],
};

const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2147483647;

function hashText(text) {
  return [...text].reduce(
    (hash, character) =>
      (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS,
    0,
  );
}

/** Returns the same colour tokens and features for a case every time. */
export function getPortraitTraits({id, characterName, voice}) {
  const selectOption = (traitName, options) =>
    options[hashText(`${traitName}:${characterName}:${id}`) % options.length];
  const backgroundColor = selectOption('background', BACKGROUND_COLORS);
  return {
    backgroundColor,
    clothingColor: CLOTHING_COLORS[backgroundColor],
    hairstyle: selectOption('hairstyle', HAIRSTYLES[voice]),
    hasGlasses: selectOption('glasses', [true, false, false]),
    hasBeard: voice === 'male' && selectOption('beard', [true, false, false]),
    hasEarrings: voice === 'female' && selectOption('earrings', [true, false]),
  };
}

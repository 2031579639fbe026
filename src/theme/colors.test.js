import {darkColors, lightColors} from './colors.js';

const MIN_CONTRAST_RATIO = 4.5;

const combineTokens = (textTokens, backgroundTokens) =>
  textTokens.flatMap(textToken =>
    backgroundTokens.map(backgroundToken => [textToken, backgroundToken]),
  );

const TOKEN_PAIRS = [
  ...combineTokens(
    ['textPrimary', 'textBody', 'textSecondary', 'link', 'success', 'error'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...combineTokens(
    ['textPrimary', 'textBody', 'link'],
    ['accentContainer', 'successContainer', 'errorContainer'],
  ),
  ...combineTokens(
    ['onPrimary'],
    ['primary', 'accent', 'coral', 'cyan', 'violet', 'mint', 'orange'],
  ),
  ...combineTokens(['onInverse', 'onInverseSecondary'], ['surfaceInverse']),
  ['onSelected', 'selected'],
  ['success', 'successContainer'],
  ['error', 'errorContainer'],
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hexChannel => parseInt(hexChannel, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every text pair of the %s theme has a contrast of 4.5 or more',
  (themeName, colors) => {
    const failingPairs = TOKEN_PAIRS.filter(
      pair =>
        getContrastRatio(pair.map(token => colors[token])) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);

test('both themes have the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(
    Object.keys(lightColors).sort(),
  );
});

import {Platform} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32};

export const radii = {card: 28, listItem: 20, button: 16, round: 999};

export const durations = {fast: 150, normal: 220, slow: 300};

export const SCREEN_MARGIN = 20;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

// iOS finds an embedded font by its PostScript name, Android by its file name.
// IPA is set in Inter, because Nunito lacks the glyphs.
const {regular, bold, ipa} = Platform.select({
  ios: {
    regular: 'Nunito-SemiBold',
    bold: 'Nunito-ExtraBold',
    ipa: 'Inter-Regular',
  },
  default: {
    regular: 'Nunito_600SemiBold',
    bold: 'Nunito_800ExtraBold',
    ipa: 'Inter_400Regular',
  },
});

export const typography = {
  display: {fontFamily: bold, fontSize: 40, lineHeight: 46},
  title: {fontFamily: bold, fontSize: 28, lineHeight: 34},
  cardTitle: {fontFamily: bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: bold, fontSize: 20, lineHeight: 26},
  subheading: {fontFamily: bold, fontSize: 18, lineHeight: 24},
  bodyLarge: {fontFamily: regular, fontSize: 18, lineHeight: 26},
  bodyBold: {fontFamily: bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: bold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: regular, fontSize: 14, lineHeight: 19},
  small: {fontFamily: bold, fontSize: 12, lineHeight: 16},
  ipa: {fontFamily: ipa, fontSize: 16, lineHeight: 24},
  ipaLarge: {fontFamily: ipa, fontSize: 20, lineHeight: 28},
};

/** Returns the radii of the speech-bubble tile: round, with one square corner. */
export function getTileShape(radius, squareCorner = 'borderBottomLeftRadius') {
  return {borderRadius: radius, [squareCorner]: radius / 4.5};
}

/** A full-width column on phones and a centred one on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
};

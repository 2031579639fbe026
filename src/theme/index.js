export {COACH_MODE_ICONS} from './coachModes.js';
export {
  FIELD_APPEARANCES,
  MAX_FIELD_NAME_FONT_SCALE,
} from './fieldAppearance.js';
export {default as ThemeProvider} from './ThemeProvider.js';
export * from './tokens.js';
export {createStylesHook, useColors, useIsTextLarge} from './useTheme.js';

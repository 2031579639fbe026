import {useContext} from 'react';
import {ColorsContext, LargeTextContext} from './ThemeProvider.js';

export function useColors() {
  return useContext(ColorsContext);
}

/** Tells whether text is so large for the window that it needs rows of its own. */
export function useIsTextLarge() {
  return useContext(LargeTextContext);
}

/** Returns a hook for the style sheet that createStyles builds, once per theme. */
export function createStylesHook(createStyles) {
  const stylesByColors = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!stylesByColors.has(colors)) {
      stylesByColors.set(colors, createStyles(colors));
    }
    return stylesByColors.get(colors);
  };
}

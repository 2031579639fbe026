import {createContext} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors} from './colors.js';

// Below this width in unscaled points, a long word does not fit beside an icon and a tag.
const MIN_SIDE_BY_SIDE_WIDTH = 270;

export const ColorsContext = createContext(lightColors);
export const LargeTextContext = createContext(false);

/** Follows the system's appearance and font scale, with one subscription for the whole tree. */
const ThemeProvider = ({children}) => {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const {width, fontScale} = useWindowDimensions();
  return (
    <ColorsContext value={colors}>
      <LargeTextContext value={width / fontScale < MIN_SIDE_BY_SIDE_WIDTH}>
        {children}
      </LargeTextContext>
    </ColorsContext>
  );
};

export default ThemeProvider;

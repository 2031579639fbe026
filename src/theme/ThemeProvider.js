import {createContext} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from './colors.js';

export const ColorsContext = createContext(lightColors);

/** Follows the system's appearance, with one subscription for the whole tree. */
const ThemeProvider = ({children}) => (
  <ColorsContext value={useColorScheme() === 'dark' ? darkColors : lightColors}>
    {children}
  </ColorsContext>
);

export default ThemeProvider;

import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  mode: 'light' | 'dark';
  colors: Colors;
}

export const lightTheme: Theme = { mode: 'light', colors: lightColors };
export const darkTheme: Theme = { mode: 'dark', colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the colours. They are built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_COLORS, NIGHT_COLORS, type Colors } from './palettes';

export interface Theme {
  name: 'night' | 'day';
  colors: Colors;
}

export const NIGHT_THEME: Theme = { name: 'night', colors: NIGHT_COLORS };
export const DAY_THEME: Theme = { name: 'day', colors: DAY_COLORS };

export const ThemeContext = createContext(NIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each palette, and returns a hook that picks the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    night: StyleSheet.create(buildStyles(NIGHT_COLORS)),
    day: StyleSheet.create(buildStyles(DAY_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}

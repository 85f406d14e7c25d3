import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from './themes.js';

/** An entry of THEMES with `textScale`, the app's own factor on top of the system font scale. */
export const ThemeContext = createContext({ ...THEMES.light, textScale: 1 });

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook that gives the style sheet `getStyles(theme)`, created once per theme. */
export function createThemedStyles(getStyles) {
  const stylesByTheme = new WeakMap();
  const getStyleSheet = (theme) => {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  };
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}

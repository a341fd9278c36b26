import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export const ThemeContext = createContext(null);

// Returns {colors, isDark}.
export function useTheme() {
  return useContext(ThemeContext);
}

// Returns a hook for the style sheet `getStyles(colors)`, built once per theme.
export function createStylesHook(getStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  };
}

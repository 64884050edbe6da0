import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../../config/theme';

export const CurrentTheme = createContext(THEMES.light);

export const useTheme = () => useContext(CurrentTheme);

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is made once. */
export function themedStyles(define) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(define(theme)));
    return sheets.get(theme);
  };
}

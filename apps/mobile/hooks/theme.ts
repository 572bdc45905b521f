import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Colors } from '@/constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');
export const useColors = (): Colors => PALETTES[useScheme()];

/** Builds a style sheet once for each theme, and answers the hook that picks one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Colors } from '@/constants/theme';

const systemScheme = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** One listener for the app: in a browser, `useColorScheme` can miss a change and leave the themes mixed. */
export const useScheme = create<keyof typeof PALETTES>(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme(), true));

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

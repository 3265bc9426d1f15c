import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Colors, type Scheme } from '@/constants/theme';

/** Wrap a screen in `<ForcedScheme value="dark">` to keep it near-black in both themes. */
export const ForcedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useColorScheme();
  return useContext(ForcedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export const useColors = (): Colors => PALETTES[useScheme()];

/** Makes a hook that returns a style sheet in the current theme's colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  'use no memo';
  const sheets = mapValues(PALETTES, (colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheets[useScheme()];
  };
}

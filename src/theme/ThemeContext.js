import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { PALETTES } from './palettes';

export const ThemeContext = createContext(PALETTES[DEFAULT_THEME]);

const styleSheetsByPalette = new Map(
  Object.values(PALETTES).map((palette) => [palette, new WeakMap()]),
);

export function usePalette() {
  return useContext(ThemeContext);
}

/** Returns the style sheet of `createStyles(palette)`, built once for each palette. */
export function useStyles(createStyles) {
  const palette = usePalette();
  const styleSheets = styleSheetsByPalette.get(palette);
  if (!styleSheets.has(createStyles)) {
    styleSheets.set(createStyles, StyleSheet.create(createStyles(palette)));
  }
  return styleSheets.get(createStyles);
}

import type { ColorScheme } from '@tabbed/core';
import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { palettes, WIDE, type Colors } from '../theme';

export const SchemeContext = createContext<ColorScheme>('light');

export const useColors = (): Colors => palettes[useContext(SchemeContext)];

/** Makes a hook that gives a component's styles for the colours in force. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

export const useIsWide = () => useWindowDimensions().width >= WIDE;

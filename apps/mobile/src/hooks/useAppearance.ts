import type { ColorScheme, Settings } from '@tabbed/core';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

/** Brings the parts that the system draws, such as the keyboard and pickers, in line with the chosen appearance. */
export function useAppearance(theme: Settings['theme'], _scheme: ColorScheme): void {
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
}

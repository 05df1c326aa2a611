import type { ColorScheme, Settings } from '@tabbed/core';
import { useEffect } from 'react';
import { palettes } from '../theme';

/** Brings scroll bars and the installed app's title bar in line with the colours in force. */
export function useAppearance(_theme: Settings['theme'], scheme: ColorScheme): void {
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palettes[scheme].page);
  }, [scheme]);
}

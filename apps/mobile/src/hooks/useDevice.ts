import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { enterForeground, leaveForeground } from '../documents/life';
import type { Workspace } from '../documents/workspace';
import { watchForeground } from '../platform/foreground';

/** How often the lock is looked at while the app is open. */
const TICK_MS = 15_000;

/** Tells a started workspace what the device does: its colours, its clock, and the app coming and going. */
export function useDevice(workspace: Workspace): void {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => workspace.life.set({ systemScheme }), [workspace, systemScheme]);

  useEffect(() => {
    const timer = setInterval(() => workspace.access.tick(), TICK_MS);
    const stop = watchForeground(
      () => void leaveForeground(workspace),
      () => void enterForeground(workspace),
    );
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [workspace]);
}

import { AppState } from 'react-native';

/** Calls back as the app leaves and enters the foreground. Gives a function that stops it. */
export function watchForeground(onLeave: () => void, onEnter: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? onEnter() : onLeave(),
  );
  return () => subscription.remove();
}

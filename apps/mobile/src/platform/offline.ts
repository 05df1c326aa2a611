import { messageOf } from '@tabbed/core';
import type { Notice } from '../state/notices';

/** Storing the build takes disk and processor time, which the launch needs first. */
const AFTER_LAUNCH_MS = 1500;

/** On the web, installs the service worker from `scripts/desktop`, and tells when it has stored a newer build. */
export function keepOffline(tell: (notice: Notice) => void): void {
  const { serviceWorker } = navigator;
  void serviceWorker.ready.then((registration) => {
    const watch = () => {
      const update = registration.installing;
      update?.addEventListener('statechange', () => {
        if (update.state === 'installed')
          tell({ tone: 'info', text: 'An update is ready. It applies the next time you open Tabbed.' });
      });
    };
    registration.addEventListener('updatefound', watch);
    watch();
  });
  const warn = (error: unknown) =>
    tell({ tone: 'caution', text: `Tabbed can’t be stored for use without its server. ${messageOf(error)}` });
  // The browser itself looks for a newer worker at each later launch.
  if (!serviceWorker.controller)
    setTimeout(() => serviceWorker.register('/service-worker.js').catch(warn), AFTER_LAUNCH_MS);
}

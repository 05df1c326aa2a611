import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serve } from '../../bin/server.mjs';
import { App, desktop, phone } from './app.mjs';

export { desktop, expect, phone };

/** The longest that an edit may wait for its draft to be stored. */
export const AUTOSAVE_MS = 2000;

export const hex = (bytes: string) => Buffer.from(bytes.replaceAll(' ', ''), 'hex');

export const trialStarted = (hoursAgo = 0) => ({
  trialStartedAt: new Date(Date.now() - hoursAgo * 3_600_000).toISOString(),
});

/**
 * `app` is a fresh install with the trial running, on a free port. `test.use({ stored })` starts it with other
 * settings or another entitlement, and `test.use({ device })` with other options for the browser.
 */
export const test = base.extend({
  stored: [{}, { option: true }],
  device: [{}, { option: true }],
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use, { config }) => {
      const server = await serve(join(config.rootDir, '../dist'), 0);
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ origin, stored, device }, use, info) => {
    // Storing the whole build in every profile would only slow the run. desktop.spec.ts allows it.
    const app = await new App(origin, { serviceWorkers: 'block', ...device }).launch();
    await app.store({ entitlement: trialStarted(), ...stored });
    await use(await app.visit());
    if (info.status !== info.expectedStatus) await app.page.screenshot({ path: info.outputPath('last.png') });
    await app.close();
    expect(app.errors).toEqual([]);
  },
});

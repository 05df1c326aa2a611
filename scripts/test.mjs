import { ensureBuilt, ensureInstalled, run } from './setup.mjs';

ensureInstalled();
const { ensureChromium } = await import('./chromium.mjs');
ensureChromium();
ensureBuilt();
run('npx', ['jest']);
run('npx', ['playwright', 'test']);

import { createRequire } from 'node:module';

/** Loads one of the app's own modules. Playwright compiles those to CommonJS, whose names can't be imported. */
export const source = createRequire(new URL('../../', import.meta.url));

// npm runs this before it packs, for `npm pack` and for an install from git, and also after every install in
// the checkout. Only a package needs the build.
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ensureBuilt, ensureInstalled, root } from './setup.mjs';

const { npm_command: command, INIT_CWD: typedIn = root } = process.env;
const fromOutside = !join(realpathSync(typedIn), sep).startsWith(root);

if (fromOutside || command === 'pack' || command === 'publish') {
  // The build's own npm commands must not inherit `-g`, `--prefix` or `--dry-run`.
  for (const flag of ['global', 'location', 'prefix', 'dry_run']) delete process.env[`npm_config_${flag}`];
  ensureInstalled();
  ensureBuilt();
}

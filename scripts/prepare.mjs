// npm runs this before it packs, for `npm pack` and for an install from git, and also after every install in
// the checkout. Only a package needs the build.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import { ensureBuilt, ensureInstalled, root } from './setup.mjs';

/**
 * For `npm install -g` from git, npm links the package's folder to its temporary clone, unpacks through the link,
 * and deletes the clone, which leaves no `tabbed` command. It needs a real folder there.
 */
function unlinkTemporaryClone() {
  const folder = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), 'tabbed');
  const linked = lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!linked || realpathSync(folder) !== realpathSync(root)) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

const { npm_command: command, npm_config_global: global, INIT_CWD: typedIn = root } = process.env;
const fromOutside = !join(realpathSync(typedIn), sep).startsWith(root);

if (fromOutside || command === 'pack' || command === 'publish') {
  if (global && basename(root).startsWith('git-clone')) unlinkTemporaryClone();
  // The build's own npm commands must not inherit `-g`, `--prefix` or `--dry-run`.
  for (const flag of ['global', 'location', 'prefix', 'dry_run']) delete process.env[`npm_config_${flag}`];
  ensureInstalled();
  ensureBuilt();
}

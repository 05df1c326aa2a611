// Builds the desktop edition into dist/.
import { join } from 'node:path';
import { root, run } from './setup.mjs';

run('node', ['packages/editor/build.mjs']);
run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', '../../dist'], {
  cwd: join(root, 'apps/mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

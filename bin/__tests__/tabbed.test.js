import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { serve } from '../server.mjs';

let folder, server, port;

/** An installed package, with a server on its build. */
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'tabbed-bin-'));
  cpSync(join(__dirname, '..'), join(folder, 'bin'), { recursive: true });
  mkdirSync(join(folder, 'dist'));
  writeFileSync(join(folder, 'dist/index.html'), 'the app');
  writeFileSync(join(folder, 'outside.txt'), 'not built');
  symlinkSync(join(folder, 'outside.txt'), join(folder, 'dist/link.txt'));
  server = await serve(join(folder, 'dist'), 0);
  port = server.address().port;
});

afterEach(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

async function request(path) {
  const [response] = await once(get({ host: '127.0.0.1', port, path, agent: false }), 'response');
  return [response.statusCode, await text(response)];
}

const start = (PORT) =>
  spawn(process.execPath, [join(folder, 'bin/tabbed.mjs')], { env: { PORT, BROWSER: 'none' } });

async function failure(PORT) {
  const child = start(PORT);
  const [message, [status]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  expect(status).toBe(1);
  return message;
}

test('it listens on loopback only', () => expect(server.address().address).toBe('127.0.0.1'));

test('the command says where it serves, and routes give the app', async () => {
  await new Promise((resolve) => server.close(resolve));
  const child = start(port);
  try {
    expect(String(await once(child.stdout, 'data'))).toContain(`http://127.0.0.1:${port}`);
    for (const path of ['/', '/settings?x=1']) expect(await request(path)).toEqual([200, 'the app']);
  } finally {
    child.kill();
  }
});

test.each(['/../outside.txt', '/%2e%2e/outside.txt', '/link.txt', '/bin/server.mjs', '/%.js'])(
  '%s is not a built file, so it is not served',
  async (path) => expect(await request(path)).toEqual([404, 'Not found']),
);

test('files built while it runs are served', async () => {
  writeFileSync(join(folder, 'dist/new.js'), 'new');
  expect(await request('/new.js')).toEqual([200, 'new']);
});

test('a busy port is an error', async () => expect(await failure(port)).toContain(`Port ${port} is in use`));

test.each(['abc', '0', '65536', '80.5'])('PORT=%s is an error', async (value) => {
  expect(await failure(value)).toContain(`PORT must be from 1 to 65535, not “${value}”`);
});

test('a missing build is an error', async () => {
  rmSync(join(folder, 'dist'), { recursive: true });
  expect(await failure(port)).toContain('hasn’t been built');
});

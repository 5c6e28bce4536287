import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from './support';

const COMMAND = ['bin/game-session-diary.mjs'];
const withPort = (port) => ({
  env: { ...process.env, PORT: port },
  encoding: 'utf8' as const,
  timeout: 60_000,
});

test('the command serves links and files, and refuses a taken or mistyped port', async ({
  request,
}) => {
  const server = spawn(process.execPath, COMMAND, withPort('0'));
  try {
    const [line] = await once(server.stdout, 'data');
    const [address, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(String(line));

    const link = await request.get(`${address}/games/7`);
    expect(link.headers()['cache-control']).toBe('no-cache');
    const [bundlePath] = /\/_expo\/[^"]+\.js/.exec(await link.text());
    const bundle = await request.get(address + bundlePath);
    expect(bundle.headers()['cache-control']).toContain('immutable');
    for (const missing of ['/_expo/static/js/web/gone.js', '/assets/font@2x', '/gone.png']) {
      expect((await request.get(address + missing)).status()).toBe(404);
    }

    expect(spawnSync(process.execPath, COMMAND, withPort(port))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${port} is already in use`),
    });
    expect(spawnSync(process.execPath, COMMAND, withPort('80a'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('PORT must be a whole number'),
    });
  } finally {
    server.kill();
  }
});

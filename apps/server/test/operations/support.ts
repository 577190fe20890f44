import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { runCommand, startCommand } from '../support/commands';
import { scratchDatabase } from '../support/postgres';

export const POSTGRES = process.env.TEST_DATABASE_URL;
export const EMPTY_DEMO = ['demo', '--products', '0'];

/** A folder to run commands from. It and its processes go when the test ends. */
export function workplace(settings = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'kids-store-test-'));
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map((shop) => shop.stop('SIGKILL')));
    rmSync(cwd, { recursive: true });
  });
  return {
    cwd,
    path: (name) => join(cwd, name),
    run: (args, env = {}) => runCommand(args, { cwd, env: { ...settings, ...env } }),
    async start(args, env = {}) {
      const shop = await startCommand(args, { cwd, env: { ...settings, ...env } });
      started.push(shop);
      return shop;
    },
  };
}

export async function emptyPostgres() {
  const { url, drop } = await scratchDatabase(POSTGRES);
  onTestFinished(async () => void (await drop()));
  return url;
}

/** A loopback relay to the database at `url`, which can be cut and mended. */
export async function relayTo(url) {
  const target = new URL(url);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    near.pipe(far).pipe(near);
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = relay.address();
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cut);
  const relayed = Object.assign(new URL(url), { host: `127.0.0.1:${port}` }).href;
  return { url: relayed, cut, mend: () => listen(port) };
}

import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { MOBILE, ROOT, toolEnv } from './lib/run.js';
import { buildServer, install } from './lib/setUp.js';

const localAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const host = process.env.PHONE_HOST ?? localAddress();
if (!host) {
  console.error(
    'This computer is on no local network. Join one, or set PHONE_HOST to its address.'
  );
  process.exit(1);
}

await install();
await buildServer();

const shop = spawn(
  process.execPath,
  [join(ROOT, 'bin/kids-store.js'), 'demo', '--host', host, ...process.argv.slice(2)],
  { stdio: ['ignore', 'pipe', 'inherit'] }
);
const children = [shop];

function stop(code) {
  for (const child of children) child.kill();
  process.exitCode ??= code ?? 0;
}
shop.on('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));

for await (const line of createInterface(shop.stdout)) {
  console.log(line);
  const apiUrl = /http:\/\/[^/\s]+/.exec(line)?.[0];
  if (apiUrl && children.length === 1) {
    const expo = spawn(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'start'], {
      cwd: MOBILE,
      env: toolEnv({ API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      stdio: 'inherit',
    });
    children.push(expo.on('exit', stop));
  }
}

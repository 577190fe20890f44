import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../../../bin/kids-store.js', import.meta.url));

interface Where {
  cwd: string;
  env?: Record<string, string | undefined>;
}

/** Starts the built `kids-store`, with none of this process's settings. */
export function spawnCommand(args: string[], { cwd, env }: Where) {
  const { PATH, SystemRoot } = process.env;
  const child = spawn(process.execPath, [BIN, ...args], { cwd, env: { PATH, SystemRoot, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const abandon = () => child.kill('SIGKILL');
  process.on('exit', abandon);
  const ended = once(child, 'close').then(() => {
    process.off('exit', abandon);
    return { code: child.exitCode, output };
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { child, ended, stop, output: () => output };
}

export const runCommand = (args: string[], where: Where) => spawnCommand(args, where).ended;

/** Runs `demo` or `serve` on a free loopback port, and waits until it is open. */
export async function startCommand(args: string[], where: Where) {
  const command = spawnCommand([...args, '--port', '0'], where);
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', function findAddress() {
      const address = /Docs: +(\S+)\/docs/.exec(command.output())?.[1];
      if (!address) return;
      command.child.stdout.off('data', findAddress);
      resolve(address);
    });
    command.ended.then(({ output }) => reject(new Error(`The shop did not start:\n${output}`)));
  });
  return { ...command, url };
}

import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps/mobile');

/** The environment of the project's tools: its own binaries first, and Expo kept off the network. */
export const toolEnv = (extra = {}) => ({
  ...process.env,
  PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...extra,
});

/** Runs a command to its end, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: toolEnv(env),
    // Standard output stays free for `npm pack`, which prints its result there.
    stdio: ['inherit', process.env.npm_lifecycle_event === 'prepare' ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

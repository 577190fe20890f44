import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, run } from './lib/run.js';

const LIMIT_MB = 6.5;
const output = join(MOBILE, 'dist/phones');

// Hermes ships no compiler for Linux on Arm, so there the export only proves that the code bundles.
const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');

run(
  'expo',
  [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    output,
    ...(bytecode ? [] : ['--no-bytecode']),
  ],
  { cwd: MOBILE, env: { NODE_ENV: 'production' } }
);

for (const file of readdirSync(output, { recursive: true }).filter((f) => f.endsWith('.hbc'))) {
  const megabytes = statSync(join(output, file)).size / 1e6;
  console.log(`${file}: ${megabytes.toFixed(2)} MB of at most ${LIMIT_MB}`);
  if (megabytes >= LIMIT_MB) process.exitCode = 1;
}

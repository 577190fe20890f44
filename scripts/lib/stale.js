import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const NOT_INPUTS = new Set(['node_modules', 'dist', 'test', 'ios', 'android']);

function* filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return yield path;
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_INPUTS.has(name) && !name.startsWith('.')) yield* filesUnder(join(path, name));
  }
}

/** Calls `make` unless the folder `output` was already made from these very `inputs`. */
export async function remake(output, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [...filesUnder(input)])) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  const stamp = join(ROOT, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await make();
  writeFileSync(stamp, digest);
}

import { ensureChromium } from './lib/chromium.js';
import { MOBILE, run } from './lib/run.js';
import { buildServer, buildWeb, install } from './lib/setUp.js';

await install();
await buildServer();
await buildWeb();
ensureChromium();

run('vitest', ['run']);
run('jest', [], { cwd: MOBILE });
run('playwright', ['test', '--project', 'app']);

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The browser named by `CHROMIUM`, or the first one installed. Undefined leaves it to Playwright. */
export function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) => NAMES.map((n) => join(dir, n)));
  return process.env.CHROMIUM ?? [...onPath, MAC_CHROME].find(existsSync);
}

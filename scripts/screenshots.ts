import { chromium } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { startTourShop, tour } from '../e2e/support/tour';
import { findChromium } from './lib/chromium.js';
import { ROOT } from './lib/run.js';

const STRIP = ['home', 'list', 'product', 'checkout', 'card'];
const [HEIGHT, GAP, SCALE] = [800, 16, 2];

const { values } = parseArgs({
  options: {
    lang: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    dark: { type: 'boolean' },
    /** Keeps every screen in this folder, in place of making the README's strip. */
    all: { type: 'string' },
  },
});
const width = Number(values.width);

const shop = await startTourShop(values.lang, 6000);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  locale: values.lang,
  timezoneId: 'Europe/Moscow',
  viewport: { width, height: HEIGHT },
  deviceScaleFactor: values.all ? 1 : SCALE,
  colorScheme: values.dark ? 'dark' : 'light',
  reducedMotion: 'reduce',
  hasTouch: true,
});

const shots = new Map<string, Buffer>();
if (values.all) mkdirSync(values.all, { recursive: true });
await tour(page, shop, async (name: string) => {
  await page.waitForTimeout(400);
  shots.set(name, await page.screenshot({ path: values.all && join(values.all, `${name}.png`) }));
}).finally(() => browser.close().then(shop.close));

if (!values.all) {
  const corners = Buffer.from(
    `<svg width="${width * SCALE}" height="${HEIGHT * SCALE}"><rect width="100%" height="100%" rx="40"/></svg>`
  );
  const phones = await Promise.all(
    STRIP.map((name) =>
      sharp(shots.get(name))
        .composite([{ input: corners, blend: 'dest-in' }])
        .png()
        .toBuffer()
    )
  );
  await sharp(phones, {
    join: { across: STRIP.length, shim: GAP * SCALE, background: 'transparent' },
  })
    .webp({ quality: 82 })
    .toFile(join(ROOT, 'docs/screens.webp'));
}

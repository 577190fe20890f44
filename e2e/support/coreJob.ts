import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { button, googleButton, openTab, text } from './app';
import { field, fillCourierForm, group, openCheckout, placeOrder } from './ordering';

/** Runs a command that opens the demo, in a process group of its own, as a terminal would. */
async function openDemo(command, args, options) {
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /App: +(\S+)/.exec((output += chunk))?.[1];
      if (address) resolve(new URL(address));
    });
    closed.then(() => reject(new Error(`The demo did not open:\n${output}`)));
  });
  return { url, stop: () => (process.kill(-child.pid, 'SIGINT'), closed) };
}

async function addFirstOf(page, department) {
  await openTab(page, 'Home');
  await button(page, department).click();
  await button(page, /^Add one/)
    .first()
    .click();
}

async function orderWithPoints(page, url) {
  await page.goto(url.href);
  await addFirstOf(page, /^Toys/);
  await addFirstOf(page, /^Pet goods/);
  await openTab(page, 'Cart');
  await openCheckout(page);
  await googleButton(page).click();
  await fillCourierForm(page);
  await field(page, 'Points to spend').fill('30');
  return placeOrder(page);
}

/**
 * The core job on the seeded demo: a guest orders a toy and a pet item with points, and after a
 * restart the order and the lower balance are still there. `args` takes the demo's flags last.
 */
export async function expectCoreJob(page, command, args, options) {
  const start = (port) => openDemo(command, [...args, '--lang', 'en', '--port', port], options);
  const first = await start('0');
  const number = await orderWithPoints(page, first.url).finally(first.stop);

  const { url, stop } = await start(first.url.port);
  try {
    // Only the session is kept, so what shows comes from the server.
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => /^(page|bonusCard)/.test(key))
        .forEach((key) => localStorage.removeItem(key))
    );
    await page.goto(`${url}orders`);
    await text(page, `Order ${number}`).first().click();
    await expect(group(page, "Children's goods")).toBeVisible();
    await expect(group(page, 'Pet goods')).toBeVisible();
    await page.goto(`${url}bonus`);
    await expect(text(page, /1,470/)).toBeVisible();
  } finally {
    await stop();
  }
}

import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/lib/run.js';
import { expectCoreJob } from '../support/coreJob';

let folder;
test.beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'kids-store-'));
  writeFileSync(join(folder, 'package.json'), '{}');
});
test.afterEach(() => rmSync(folder, { recursive: true }));

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8' });

function installPacked() {
  const [{ filename }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', folder));
  npm(folder, 'install', `./${filename}`);
}

const expectInstalledCoreJob = (page, node = process.execPath) =>
  expectCoreJob(page, node, ['node_modules/.bin/kids-store', 'demo'], { cwd: folder });

test('the packed shop runs the core job, and installs no app or build tooling', async ({
  page,
}) => {
  installPacked();
  const installed = readdirSync(join(folder, 'node_modules'));
  expect(
    installed.filter((name) => /expo|react|metro|babel|esbuild|typescript/.test(name))
  ).toEqual([]);
  await expectInstalledCoreJob(page);
});

test('the packed shop runs on the Node of OTHER_NODE', async ({ page }) => {
  test.skip(!process.env.OTHER_NODE, 'OTHER_NODE names no second Node');
  installPacked();
  await expectInstalledCoreJob(page, process.env.OTHER_NODE);
});

test('the shop installed from a git URL runs the core job', async ({ page }) => {
  npm(folder, 'install', `git+${pathToFileURL(ROOT)}`);
  await expectInstalledCoreJob(page);
});

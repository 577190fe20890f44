import { test } from '@playwright/test';
import { expectCoreJob } from './support/coreJob';

test('npm start opens a demo in which the core job works and outlives a restart', async ({
  page,
}) => {
  test.slow();
  await expectCoreJob(page, 'npm', ['start', '--', '--data', test.info().outputPath('data')]);
});

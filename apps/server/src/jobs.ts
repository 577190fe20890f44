import { accountJobs } from './accounts/jobs';
import { catalogueJobs } from './catalogue/jobs';
import { demoJobs } from './demo/jobs';
import { orderJobs } from './orders/jobs';
import type { Shop } from './shop';

/** Unattended work. Each job catches up after downtime and is safe in several processes at once. */
export type Job = (shop: Shop) => Promise<void>;

const jobs: Job[] = [...orderJobs, ...accountJobs, ...catalogueJobs, ...demoJobs];

/** Runs every job, so that one that keeps failing holds no other back, and then reports failures. */
export async function runJobs(shop: Shop): Promise<void> {
  const failures: unknown[] = [];
  for (const job of jobs) await job(shop).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'A job failed');
}

/** Calls `work` with `pauseMs` between rounds. The returned function waits for the last round. */
export function repeat(work: () => Promise<void>, pauseMs: number): () => Promise<void> {
  let round = Promise.resolve();
  let timer: NodeJS.Timeout;
  const schedule = () => {
    timer = setTimeout(() => (round = work().finally(schedule)), pauseMs);
  };
  schedule();
  return async () => {
    await round;
    clearTimeout(timer);
  };
}

import { accountJobs } from './accounts/jobs';
import { catalogueJobs } from './catalogue/jobs';
import { demoJobs } from './demo/jobs';
import { orderJobs } from './orders/jobs';
import type { Shop } from './shop';

/** Unattended work. Each job catches up after downtime and is safe in several processes at once. */
export type Job = (shop: Shop) => Promise<void>;

const jobs: Job[] = [...orderJobs, ...accountJobs, ...catalogueJobs, ...demoJobs];

export async function runJobs(shop: Shop): Promise<void> {
  for (const job of jobs) await job(shop);
}

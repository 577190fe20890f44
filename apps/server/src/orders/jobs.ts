import type { Job } from '../jobs';

export const orderJobs: Job[] = [];

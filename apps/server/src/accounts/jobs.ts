import type { Job } from '../jobs';

export const accountJobs: Job[] = [];

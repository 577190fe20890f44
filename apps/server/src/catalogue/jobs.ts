import type { Job } from '../jobs';

export const catalogueJobs: Job[] = [];

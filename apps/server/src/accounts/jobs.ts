import type { Job } from '../jobs';
import { finishDeletions } from './deletion';
import { pruneSessions } from './sessions';

export const accountJobs: Job[] = [finishDeletions, pruneSessions];

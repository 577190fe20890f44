import type { Job } from '../jobs';
import { pruneChanges } from './sync/changeLog';

export const catalogueJobs: Job[] = [pruneChanges];

import type { Routes } from '../http/serve';

export const bonusRoutes: Routes[] = [];

import type { Routes } from '../http/serve';

export const catalogueRoutes: Routes[] = [];

import type { Routes } from '../http/serve';

export const importRoutes: Routes[] = [];

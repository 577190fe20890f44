import type { Routes } from '../http/serve';

export const mediaRoutes: Routes[] = [];

import type { Routes } from '../http/serve';

export const stockRoutes: Routes[] = [];

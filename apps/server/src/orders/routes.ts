import type { Routes } from '../http/serve';

export const orderRoutes: Routes[] = [];

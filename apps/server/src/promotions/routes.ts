import type { Routes } from '../http/serve';

export const promotionRoutes: Routes[] = [];

import type { Routes } from '../http/serve';
import { placeRoutes } from './placeRoutes';
import { shelfRoutes } from './shelfRoutes';

export const stockRoutes: Routes[] = [placeRoutes, shelfRoutes];

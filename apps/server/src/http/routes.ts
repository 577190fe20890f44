import { accountRoutes } from '../accounts/routes';
import { bonusRoutes } from '../bonus/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { importRoutes } from '../import/routes';
import { mediaRoutes } from '../media/routes';
import { orderRoutes } from '../orders/routes';
import { promotionRoutes } from '../promotions/routes';
import { stockRoutes } from '../stock/routes';
import type { Routes } from './serve';
import { shopRoutes } from './shopRoutes';

export const allRoutes: Routes[] = [
  shopRoutes,
  catalogueRoutes,
  mediaRoutes,
  promotionRoutes,
  stockRoutes,
  accountRoutes,
  orderRoutes,
  bonusRoutes,
  importRoutes,
].flat();

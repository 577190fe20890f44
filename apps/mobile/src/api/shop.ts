import { getShopInfo } from '@kids-store/core';
import { routeQuery } from './queries';

export const shopInfoQuery = { ...routeQuery(getShopInfo, {}), staleTime: Infinity };

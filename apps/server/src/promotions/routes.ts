import { getPromotion, listPromotions } from '@kids-store/core';
import {
  createPromotion,
  editPromotion,
  endPromotion,
  inspectPromotion,
  previewPromotion,
  searchPromotions,
} from '@kids-store/core/back-office/promotions';
import type { Routes } from '../http/serve';
import { foreseePromotion } from './preview';
import {
  announcedPromotion,
  promotionPage,
  promotionWithItems,
  runningPromotions,
} from './reading';
import { addPromotion, changePromotion, endPromotionNow } from './writing';

const LONG_LISTS = { bodyLimit: 16 * 1024 * 1024 };

const shopperRoutes: Routes = (serve, shop) => {
  serve(listPromotions, async () => ({ items: await runningPromotions(shop) }));
  serve(getPromotion, ({ params }) => announcedPromotion(shop, params.id));
};

const backOfficeRoutes: Routes = (serve, shop) => {
  serve(searchPromotions, ({ query }) => promotionPage(shop, query.state, query.page));
  serve(inspectPromotion, ({ params }) => promotionWithItems(shop.db, params.id, shop.clock.now()));
  serve(createPromotion, ({ body }) => addPromotion(shop, body), LONG_LISTS);
  serve(editPromotion, ({ params, body }) => changePromotion(shop, params.id, body), LONG_LISTS);
  serve(endPromotion, ({ params }) => endPromotionNow(shop, params.id));
  serve(
    previewPromotion,
    ({ body, query }) => foreseePromotion(shop, body, query.page),
    LONG_LISTS
  );
};

export const promotionRoutes: Routes[] = [shopperRoutes, backOfficeRoutes];

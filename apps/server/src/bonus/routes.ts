import { getBonusCard, listBonusHistory } from '@kids-store/core';
import {
  createTill,
  getReceipt,
  listTills,
  quoteSale,
  recordSale,
  revokeTill,
  rotateQrKey,
  verifyCard,
  voidSale,
} from '@kids-store/core/back-office/tills';
import type { Routes } from '../http/serve';
import { ensureKey, rotateKey } from './codes';
import { checkCard, lookUpSale, quoteAtTill, sell, undoSale } from './sales';
import { historyOf, showCard } from './statement';
import { allTills, registerTill, retireTill } from './tills';

const cardRoutes: Routes = (serve, shop, app) => {
  app.addHook('onReady', () => ensureKey(shop.db));
  serve(getBonusCard, ({ userId }) => showCard(shop, userId));
  serve(listBonusHistory, ({ userId, query }) => historyOf(shop.db, userId, query.page));
  serve(rotateQrKey, () => rotateKey(shop));
};

const tillRoutes: Routes = (serve, shop) => {
  serve(createTill, ({ body }) => registerTill(shop, body.storeId, body.name));
  serve(listTills, async () => ({ items: await allTills(shop.db) }));
  serve(revokeTill, ({ params }) => retireTill(shop, params.id));

  serve(verifyCard, ({ body }) => checkCard(shop, body.qr));
  serve(quoteSale, ({ body }) => quoteAtTill(shop, body));
  serve(recordSale, ({ till, body }) => sell(shop, till, body));
  serve(getReceipt, ({ till, params }) => lookUpSale(shop.db, till, params.receiptId));
  serve(voidSale, ({ till, params }) => undoSale(shop, till, params.receiptId));
};

export const bonusRoutes: Routes[] = [cardRoutes, tillRoutes];

import { maxSpendablePoints, pointsEarned, sumOf, toKopecks } from '@kids-store/core';
import type { TillBasket, TillSale } from '@kids-store/core/back-office/tills';
import { anyOf } from '../db/anyOf';
import type { Db } from '../db/database';
import { notFound, refusal } from '../errors';
import type { Shop } from '../shop';
import { hashToken } from '../tokens';
import { invalidCode, readCode } from './codes';
import { lockCard, postEntry } from './ledger';
import type { Till } from './tills';

async function scan(db: Db, qr: string) {
  const { cardNumber, expiresAt } = await readCode(db, qr);
  const card = await db
    .selectFrom('bonusAccounts')
    .selectAll()
    .where('cardNumber', '=', cardNumber)
    .executeTakeFirstOrThrow(invalidCode);
  return { ...card, expiresAt };
}

function checkUsable(card: { closedAt: Date | null; expiresAt: Date }, now: Date): void {
  if (card.closedAt) throw refusal('card_closed', 'This card is closed');
  if (now >= card.expiresAt) {
    throw refusal(
      'qr_expired',
      'The code has expired. Ask the customer to refresh the card in the app'
    );
  }
}

export async function checkCard({ db, clock }: Shop, qr: string) {
  const card = await scan(db, qr);
  checkUsable(card, clock.now());
  return { cardNumber: card.cardNumber, balance: card.balance };
}

async function pointsFor(db: Db, basket: TillBasket, balance: number) {
  const skus = basket.lines.map(({ sku }) => sku);
  const known = await db
    .selectFrom('variants')
    .select(['sku', 'bonusRate'])
    .where('sku', '=', anyOf(skus))
    .execute();
  const rates = new Map(known.map(({ sku, bonusRate }) => [sku, bonusRate]));
  const lines = basket.lines.map(({ sku, price, qty }) => ({
    price: toKopecks(price),
    qty,
    bonusRate: rates.get(sku) ?? 0,
  }));
  const goods = sumOf(lines, ({ price, qty }) => price * qty);
  const bonusMax = maxSpendablePoints(goods, balance);
  const bonusSpent = Math.min(basket.bonusSpent ?? 0, bonusMax);
  return { bonusMax, bonusSpent, bonusEarned: pointsEarned(lines, bonusSpent) };
}

export async function quoteAtTill(shop: Shop, basket: TillBasket) {
  const { balance } = await checkCard(shop, basket.qr);
  return { ...(await pointsFor(shop.db, basket, balance)), balance };
}

const receipt = (db: Db, till: Till, receiptId: string) =>
  db
    .selectFrom('tillSales')
    .selectAll()
    .where('tillId', '=', till.id)
    .where('receiptId', '=', receiptId);

const noSuchReceipt = () => notFound('receipt');
const receiptReused = () => refusal('key_reused', 'This receipt id belongs to a different sale');

const outcomeOf = (sale: Record<'bonusEarned' | 'bonusSpent' | 'balance', number>) => ({
  bonusEarned: sale.bonusEarned,
  bonusSpent: sale.bonusSpent,
  balance: sale.balance,
});

const entryAt = (till: Till, event: 'sale' | 'void', receiptId: string) =>
  ({ source: 'store', storeId: till.storeId, cause: `${event}:${till.id}:${receiptId}` }) as const;

export async function sell({ db, clock }: Shop, till: Till, sale: TillSale) {
  const { receiptId } = sale;
  const { userId, expiresAt } = await scan(db, sale.qr);
  const asked = sale.bonusSpent ?? 0;
  // The card stands for its code, so a retry may carry a newer scan.
  const requestHash = hashToken(JSON.stringify([userId, sale.lines, asked]));

  return db.transaction().execute(async (tx) => {
    const card = await lockCard(tx, userId);
    const first = await receipt(tx, till, receiptId).executeTakeFirst();
    if (first?.requestHash === requestHash) return outcomeOf(first);
    if (first) throw receiptReused();

    const at = clock.now();
    checkUsable({ ...card, expiresAt }, at);
    const { bonusMax, bonusSpent, bonusEarned } = await pointsFor(tx, sale, card.balance);
    if (asked > bonusMax) {
      throw refusal('bonus_limit', `At most ${bonusMax} points can be spent`, { bonusMax });
    }
    const outcome = { bonusEarned, bonusSpent, balance: card.balance - bonusSpent + bonusEarned };
    // The same id may be arriving for another card, whose lock is not held here.
    await tx
      .insertInto('tillSales')
      .values({ ...outcome, tillId: till.id, receiptId, userId, requestHash, at })
      .onConflict((conflict) => conflict.doNothing())
      .returning('receiptId')
      .executeTakeFirstOrThrow(receiptReused);
    const entry = { ...entryAt(till, 'sale', receiptId), userId, at };
    await postEntry(tx, { ...entry, kind: 'spend', points: -bonusSpent });
    await postEntry(tx, { ...entry, kind: 'earn', points: bonusEarned });
    return outcome;
  });
}

export async function lookUpSale(db: Db, till: Till, receiptId: string) {
  const sale = await receipt(db, till, receiptId).executeTakeFirstOrThrow(noSuchReceipt);
  return {
    ...outcomeOf(sale),
    at: sale.at.toISOString(),
    voidedAt: sale.voidedAt?.toISOString() ?? null,
  };
}

export function undoSale({ db, clock }: Shop, till: Till, receiptId: string) {
  return db.transaction().execute(async (tx) => {
    const { userId, bonusSpent, bonusEarned } = await receipt(
      tx,
      till,
      receiptId
    ).executeTakeFirstOrThrow(noSuchReceipt);
    await lockCard(tx, userId);
    const at = clock.now();
    const voided = await tx
      .updateTable('tillSales')
      .set({ voidedAt: at })
      .where('tillId', '=', till.id)
      .where('receiptId', '=', receiptId)
      .where('voidedAt', 'is', null)
      .returning('receiptId')
      .executeTakeFirst();
    if (voided) {
      const entry = { ...entryAt(till, 'void', receiptId), userId, at };
      await postEntry(tx, { ...entry, kind: 'refund', points: bonusSpent });
      await postEntry(tx, { ...entry, kind: 'earn', points: -bonusEarned });
    }
    return { balance: (await lockCard(tx, userId)).balance };
  });
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bestPromotion,
  crossedOutPrice,
  effectivePrice,
  money,
  toKopecks,
  toRoubles,
  totalsOf,
} from '../src';

const line = (roubles, bonusRate = 0, percent = null, qty = 1) => ({
  basePrice: toKopecks(roubles),
  price: effectivePrice(toKopecks(roubles), percent),
  qty,
  bonusRate,
});
const totals = (lines, choice = {}) =>
  totalsOf(lines, { balance: 10_000, bonusWanted: 0, ...choice });

test('case 1: a promotion price is rounded per unit', () => {
  expect(effectivePrice(999_90, 15)).toBe(849_92);
  expect(totals([line(999.9, 0, 15, 3)]).goods).toBe(2549_76);
});

test('case 2: the best promotion wins and the old price is only shown', () => {
  const endsAt = new Date();
  const best = bestPromotion(
    [10, 20, null].map((p) => ({ id: `${p}`, discountPercent: p, endsAt }))
  );
  expect(totals([line(1000, 0, best.discountPercent)])).toMatchObject({
    goods: 800_00,
    discount: 200_00,
  });
  expect(crossedOutPrice(1000_00, 1500_00, 800_00)).toBe(1500_00);
  expect(crossedOutPrice(1000_00, 900_00, 1000_00)).toBeNull();
});

test('case 3: points are summed exactly', () => {
  expect(totals([line(130, 300), line(870, 300)]).bonusEarned).toBe(30);
});

test.each([
  [0, 100],
  [60, 40],
  [600, 0],
])('case 4: spending %i on 2,000 at 5%% earns %i', (bonusWanted, earned) => {
  expect(totals([line(2000, 500)], { bonusWanted }).bonusEarned).toBe(earned);
});

test('case 5: the cap is rounded down, and a debt allows nothing', () => {
  expect(totals([line(1999)], { bonusWanted: 5000 }).bonusSpent).toBe(599);
  expect(totals([line(1999)], { balance: -5 }).bonusMax).toBe(0);
});

test.each([
  [3000, null, 0],
  [2999.99, null, 299_00],
  [3200, 10, 299_00],
])('case 6: the courier fee on %d at -%s%% is %i kopecks', (price, percent, fee) => {
  expect(totals([line(price, 0, percent)], { deliveryMethod: 'courier' }).deliveryFee).toBe(fee);
});

test('case 7: spending points never adds the fee', () => {
  expect(totals([line(3100)], { deliveryMethod: 'courier', bonusWanted: 600 })).toMatchObject({
    deliveryFee: 0,
    total: 2500_00,
  });
});

test('every amount survives the wire, and a third decimal is refused', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e13 }), (kopecks) => {
      expect(toKopecks(money.parse(toRoubles(kopecks)))).toBe(kopecks);
    }),
    { seed: 1 }
  );
  expect(money.safeParse(1.005).success).toBe(false);
});

test('totals add up and respect the cap on any cart', () => {
  const anyLine = fc
    .tuple(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.integer({ min: 0, max: 1000 }),
      fc.option(fc.integer({ min: 1, max: 99 })),
      fc.integer({ min: 1, max: 99 })
    )
    .map(([kopecks, ...rest]) => line(kopecks / 100, ...rest));
  const choice = fc.record({
    deliveryMethod: fc.constantFrom('courier', 'store', 'pickupPoint', null),
    balance: fc.integer({ min: -100, max: 1e9 }),
    bonusWanted: fc.nat(1e9),
  });
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 200 }), choice, (lines, chosen) => {
      const t = totalsOf(lines, chosen);
      expect(Object.values(t).every((n) => Number.isSafeInteger(n) && n >= 0)).toBe(true);
      expect(t.total).toBe(t.subtotal - t.discount - t.bonusSpent * 100 + t.deliveryFee);
      expect(t.bonusSpent * 1000).toBeLessThanOrEqual(t.goods * 3);
      expect(t.bonusSpent).toBeLessThanOrEqual(Math.max(0, chosen.balance));
    }),
    { seed: 2 }
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { HOUR, line, times, useShop } from './support';

const shop = useShop();

const kopecks = fc.integer({ min: 1, max: 500_000 });
const hour = fc.nat(4);
const shops = fc.record({
  toys: fc.array(fc.record({ price: kopecks, oldPrice: fc.option(kopecks) }), {
    minLength: 3,
    maxLength: 3,
  }),
  sales: fc.array(
    fc.record({
      percent: fc.option(fc.integer({ min: 1, max: 99 })),
      on: fc.subarray([0, 1, 2], { minLength: 1 }),
      from: hour,
      hours: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 1, maxLength: 5 }
  ),
  // On the hour, where promotions start and end, or a millisecond to either side.
  moments: fc.array(
    fc.tuple(hour, fc.constantFrom(-1, 0, 1)).map(([hours, off]) => (hours + 1) * HOUR + off),
    { minLength: 2, maxLength: 3 }
  ),
});

function expectedPrices({ price, oldPrice }, percents) {
  const offers = percents.map((percent) => Math.round((price * (100 - percent)) / 100));
  const lowest = Math.min(price, ...offers);
  const crossed = Math.max(price, oldPrice ?? 0);
  return { price: lowest / 100, oldPrice: crossed > lowest ? crossed / 100 : null };
}

async function play({ toys, sales, moments }) {
  const start = +shop.clock.now();
  const at = (hours) => new Date(start + hours * HOUR).toISOString();
  const category = await shop.category();
  const products = await times(3, (i) => {
    const { price, oldPrice } = toys[i];
    const variant = { price: price / 100, oldPrice: oldPrice && oldPrice / 100, stock: 99 };
    return shop.product({ categoryId: category.id, variants: [variant] });
  });
  const variants = products.map((product) => product.variants[0]);
  for (const { percent, on, from, hours } of sales) {
    const period = { startsAt: at(from), endsAt: at(from + hours) };
    const variantIds = on.map((i) => variants[i].id);
    await shop.promotion({ discountPercent: percent, variantIds, ...period });
  }

  for (const moment of moments.toSorted((a, b) => a - b)) {
    shop.clock.set(start + moment);
    const running = sales.filter(
      ({ from, hours }) => from * HOUR <= moment && moment < (from + hours) * HOUR
    );
    const lines = variants.map((variant, i) => line(variant, i + 1));
    const { items } = await ok(shop.guest.get(`/products?category=${category.id}`));
    const quote = await ok(shop.guest.post('/quote', { lines }));
    const order = await ok((await shop.shopper('buyer')).order(lines));

    let goods = 0;
    for (const [i, { id }] of products.entries()) {
      const percents = running.filter(({ on }) => on.includes(i)).map((sale) => sale.percent ?? 0);
      const expected = expectedPrices(toys[i], percents);
      const [shown] = (await ok(shop.guest.get(`/products/${id}`))).variants;
      expect(items.find((item) => item.id === id)).toMatchObject(expected);
      expect(shown).toMatchObject(expected);
      expect(quote.lines[i]).toMatchObject({ ...expected, promotion: shown.promotion });
      expect(order.lines[i].priceSnapshot).toBe(expected.price);
      goods += Math.round(expected.price * 100) * (i + 1);
    }
    expect(quote.total).toBe(goods / 100);
    expect(order.total).toBe((goods + (goods < 300_000 ? 29_900 : 0)) / 100);
  }
}

test('list, product, quote and order agree under overlapping promotions at any moment', async () => {
  await fc.assert(fc.asyncProperty(shops, play), { seed: 4, numRuns: 20, endOnFailure: true });
}, 180_000);

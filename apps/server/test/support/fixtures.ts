import { randomUUID } from 'node:crypto';
import { clientOf, ok } from './client';

export const ADDRESS = { city: 'Tver', street: 'Lenina', house: '1' };
export const PHONE = '+79161234567';

/** Sets a running shop up through its own API. */
export function fixturesOf(url, adminToken, now = () => new Date()) {
  const guest = clientOf(url);
  const admin = clientOf(url, adminToken);
  const roots = {};
  const unique = () => randomUUID().slice(0, 8);

  const category = (fields = {}) =>
    ok(
      admin.post('/admin/categories', { section: 'children', name: `Toys ${unique()}`, ...fields })
    );

  const stock = (variantId, qty, storeId = 'warehouse') =>
    ok(admin.put('/admin/stock', { items: [{ variantId, storeId, qty }] }));

  /** Each of `variants` may carry `stock`, its warehouse quantity: 10 unless given. */
  async function product({ section = 'children', variants = [{}], ...fields } = {}) {
    const created = await ok(
      admin.post('/admin/products', {
        categoryId: fields.categoryId ?? (await (roots[section] ??= category({ section }))).id,
        title: `Toy ${unique()}`,
        brand: 'Acme',
        ...fields,
        variants: variants.map((variant) => ({
          sku: unique(),
          price: 1000,
          bonusRate: 0.05,
          ...variant,
          stock: undefined,
        })),
      })
    );
    for (const [i, { id }] of created.variants.entries()) {
      const qty = variants[i].stock ?? 10;
      if (qty > 0) await stock(id, qty);
    }
    return created;
  }

  /** The only variant of a new product. */
  async function variant({ title = `Toy ${unique()}`, section = 'children', ...fields } = {}) {
    const { id, variants } = await product({ title, section, variants: [fields] });
    return { ...variants[0], productId: id, title };
  }

  const store = (fields = {}) =>
    ok(
      admin.post('/admin/stores', {
        name: `Store ${unique()}`,
        city: 'Moscow',
        address: 'Tverskaya 1',
        lat: 55.75,
        lng: 37.61,
        openHours: '10:00–22:00',
        kind: 'store',
        ...fields,
      })
    );

  /** Runs from an hour ago for a day, unless told otherwise. */
  const promotion = (fields) =>
    ok(
      admin.post('/admin/promotions', {
        title: `Sale ${unique()}`,
        startsAt: new Date(+now() - 3_600_000).toISOString(),
        endsAt: new Date(+now() + 86_400_000).toISOString(),
        ...fields,
      })
    );

  async function shopper(name = unique()) {
    const session = await ok(guest.post('/auth/google', { idToken: `user:${name}` }));
    const client = clientOf(url, session.sessionToken);

    /** Quotes `lines`, then orders them at that total: by courier unless told otherwise. */
    async function order(lines, { key = randomUUID(), ...choices } = {}) {
      const request = { lines, deliveryMethod: 'courier', bonusSpent: 0, ...choices };
      const body = {
        phone: PHONE,
        paymentOnReceipt: 'cash',
        ...(request.deliveryMethod === 'courier' && { address: ADDRESS }),
        expectedTotal: choices.expectedTotal ?? (await ok(client.post('/quote', request))).total,
        ...request,
      };
      return client.post('/orders', body, { 'idempotency-key': key });
    }
    return { ...client, ...session, name, order };
  }

  /** Takes an order through each of `statuses` as the back office. */
  async function move(orderId, ...statuses) {
    let order;
    for (const status of statuses) {
      order = await ok(admin.post(`/admin/orders/${orderId}/status`, { status }));
    }
    return order;
  }

  return { guest, admin, category, product, variant, stock, store, promotion, shopper, move };
}

import * as api from '@kids-store/core';
import { uuid } from './fixtures';
import { found, pageOf, Refusal } from './router';

const EXPECTED_ON = '2027-03-03';

/** The stand-in's cart, quotes and orders. Its sums come from the shared rules. */
export function serveOrders({ on, own, holderOf, products, stores }) {
  let placed = 0;

  function quoteOf({ lines: wanted, deliveryMethod, bonusSpent }, balance: number): api.Quote {
    const lines = wanted.map(({ variantId, qty }) => {
      const product = products.find(({ variants }) => variants.some(({ id }) => id === variantId));
      const variant = found(product.variants, variantId);
      const { price } = variant;
      const sums = { basePrice: price, lineTotal: price * qty };
      return {
        ...product,
        ...variant,
        ...sums,
        variantId,
        productId: product.id,
        qty,
        imageKey: null,
      };
    });
    const totals = api.totalsOf(
      lines.map(({ price, qty, bonusRate }) => ({
        qty,
        price: api.toKopecks(price),
        basePrice: api.toKopecks(price),
        bonusRate: Math.round(bonusRate * 10_000),
      })),
      { deliveryMethod, balance, bonusWanted: bonusSpent ?? 0 }
    );
    return {
      ...totals,
      lines,
      subtotal: api.toRoubles(totals.subtotal),
      deliveryFee: api.toRoubles(totals.deliveryFee),
      total: api.toRoubles(totals.total),
      bonusBalance: balance,
      shortLineIds: lines.filter(({ qty, maxQty }) => qty > maxQty).map((line) => line.variantId),
    };
  }

  const cartOf = ({ cart }): api.Cart => ({
    lines: cart.map((line) => ({ ...line, addedAt: new Date().toISOString() })),
  });

  own(api.getCart, cartOf);
  own(api.putCart, (me, { body: { lines, base, merge } }) => {
    if (merge) me.cart = api.mergeCarts(me.cart, lines);
    else me.cart = base ? api.applyCartEdits(me.cart, base, lines) : lines;
    return cartOf(me);
  });

  on(api.postQuote, ({ body }, token) => quoteOf(body, token ? holderOf(token).balance : 0));
  on(api.postDeliveryOptions, ({ body }): api.DeliveryOptions => ({
    methods: api.DELIVERY_METHODS.map((method) => ({
      method,
      fee: quoteOf({ ...body, deliveryMethod: method }, 0).deliveryFee,
      expectedOn: EXPECTED_ON,
      unavailable: null,
      shortLineIds: [],
    })),
    stores: stores
      .filter(({ kind }) => kind === 'store')
      .map(({ id }) => ({ storeId: id, short: [] })),
  }));

  own(api.placeOrder, (me, { body, headers }) => {
    const key = headers['idempotency-key'];
    const first = me.orders.find((order) => order.key === key);
    if (first) return first;
    const quote = quoteOf(body, me.balance);
    const { shortLineIds } = quote;
    if (shortLineIds.length > 0) throw new Refusal(409, { code: 'stock_short', shortLineIds });
    if (quote.total !== body.expectedTotal)
      throw new Refusal(409, { code: 'price_changed', quote });
    const at = new Date().toISOString();
    const id = uuid(5000 + ++placed);
    const order: api.Order = {
      ...body,
      ...quote,
      id,
      number: String(100_000 + placed),
      userId: me.user.id,
      status: 'created',
      storeId: body.storeId ?? null,
      store: body.storeId ? found(stores, body.storeId) : null,
      address: body.address ?? null,
      createdAt: at,
      expectedOn: EXPECTED_ON,
      collectBy: null,
      statusHistory: [{ status: 'created', at }],
      lines: quote.lines.map((line) => ({
        ...line,
        orderId: id,
        titleSnapshot: line.title,
        sizeSnapshot: line.size,
        priceSnapshot: line.price,
      })),
    };
    me.orders.unshift({ ...order, key });
    me.balance -= order.bonusSpent;
    me.cart = api.applyCartEdits(me.cart, body.lines, []);
    return order;
  });

  const isOpen = ({ status }) => status !== 'delivered' && status !== 'cancelled';
  own(api.listOrders, ({ orders }, { query }) =>
    pageOf(query.open ? orders.filter(isOpen) : orders, query.page)
  );
  own(api.getOrder, ({ orders }, { params }) => found(orders, params.id));
  own(api.cancelOrder, (me, { params }) => {
    const order = Object.assign(found(me.orders, params.id), { status: 'cancelled' });
    me.balance += order.bonusSpent;
    return order;
  });
}

import * as api from '@kids-store/core';
import { catalogueFixture, userFixture, uuid } from './fixtures';
import { createRouter, found, pageOf, Refusal } from './router';
import { serveOrders } from './standInOrders';

const cardOf = ({ id, title, brand, variants }: api.Product): api.ProductCard => ({
  id,
  title,
  brand,
  imageKey: null,
  price: variants[0].price,
  oldPrice: variants[0].oldPrice,
  inStock: variants[0].maxQty > 0,
  priceFrom: false,
  variantId: variants.length === 1 ? variants[0].id : null,
});

function serveCatalogue({ on, categories, products, stores }) {
  const facets = { category: [], brand: [], gender: [], age: [], size: [] };
  on(api.getShopInfo, () => ({ timeZone: 'Europe/Moscow', signIn: 'standIn' }));
  on(api.listCategories, () => ({ items: categories }));
  on(api.listPromotions, () => ({ items: [] }));
  on(api.suggestSearches, () => ({ items: [] }));
  on(api.getProduct, ({ params }) => found(products, params.id));
  on(api.listProducts, ({ query }) => {
    const matching = products.filter(
      ({ categoryId, section, title, variants }) =>
        (query.category?.includes(categoryId) ?? true) &&
        (query.section?.includes(section) ?? true) &&
        title.toLowerCase().includes(query.q?.toLowerCase() ?? '') &&
        (!query.onSale || variants[0].oldPrice)
    );
    const price = { min: 500, max: 1200 };
    return { ...pageOf(matching.map(cardOf), query.page), facets: { ...facets, price } };
  });
  on(api.listStores, ({ query }) => ({
    items: stores.filter(({ kind }) => kind === (query.kind ?? kind)),
  }));
  on(api.getVariantStock, () => ({
    items: stores
      .filter(({ kind }) => kind === 'store')
      .map(({ id }) => ({ storeId: id, level: 'inStock' })),
  }));
}

/** An in-memory shop. Each Google token is a shopper of that name, with 1,500 points. */
export function createStandIn() {
  const router = createRouter();
  const catalogue = catalogueFixture();
  const { on } = router;
  const accounts = new Map();
  const sessions = new Map();
  const refreshes = new Map();
  let serial = 0;

  function account(name = 'demo') {
    if (!accounts.has(name)) {
      const user = userFixture(++serial, name);
      const cardNumber = String(2900000000000 + serial);
      const empty = { cart: [], orders: [], favourites: [], history: [] };
      accounts.set(name, { name, user, cardNumber, balance: 1500, ...empty });
    }
    return accounts.get(name);
  }

  function sessionOf(owner): api.Session {
    const pair = { sessionToken: `session-${++serial}`, refreshToken: `refresh-${serial}` };
    sessions.set(pair.sessionToken, owner);
    refreshes.set(pair.refreshToken, owner);
    return { ...pair, user: owner.user };
  }

  function holderOf(token, tokens = sessions) {
    if (!tokens.has(token)) throw new Refusal(401);
    return tokens.get(token);
  }

  /** A shopper's route: the handler gets the account first. */
  const own = <R extends api.Route>(
    route: R,
    handler: (me, request: api.RouteRequest<R>) => api.RouteReply<R>
  ) => on(route, (request, token) => handler(holderOf(token), request));

  serveCatalogue({ on, ...catalogue });
  serveOrders({ on, own, holderOf, ...catalogue });

  on(api.signInWithGoogle, ({ body }) => sessionOf(account(body.idToken)));
  on(api.refreshSession, ({ body }) => sessionOf(holderOf(body.refreshToken, refreshes)));
  on(api.endSession, ({ body }) => void refreshes.delete(body.refreshToken));
  own(api.getMe, (me) => me.user);
  own(api.patchMe, (me, { body }) => Object.assign(me.user, body));
  own(api.previewDeletion, (me) => ({
    pointsLost: me.balance,
    cancelledOrderNumbers: me.orders.map(({ number }) => number),
    continuingOrderNumbers: [],
  }));
  own(api.deleteMe, (me) => {
    accounts.delete(me.name);
    return me.user;
  });
  own(api.getBonusCard, ({ cardNumber, balance }) => ({
    cardNumber,
    balance,
    qr: `${cardNumber}.${uuid(++serial)}`,
    qrExpiresAt: new Date(Date.now() + 24 * 3_600_000).toISOString(),
    updatedAt: new Date().toISOString(),
  }));
  own(api.listBonusHistory, (me, { query }) => pageOf(me.history, query.page));
  own(api.listFavouriteIds, (me) => ({ items: me.favourites }));
  own(api.listFavourites, (me, { query }) =>
    pageOf(
      me.favourites.map((id) => cardOf(found(catalogue.products, id))),
      query.page
    )
  );
  own(api.addFavourite, (me, { params }) => {
    me.favourites = [...new Set([params.productId, ...me.favourites])];
  });
  own(api.removeFavourite, (me, { params }) => {
    me.favourites = me.favourites.filter((id) => id !== params.productId);
  });

  return {
    ...router,
    ...catalogue,
    account,
    /** The next call of each shopper gets a 401, and a refresh mends it. */
    expireSessionTokens: () => sessions.clear(),
    /** The same, and the refresh is refused too. */
    revokeSessions: () => [sessions, refreshes].forEach((tokens) => tokens.clear()),
  };
}

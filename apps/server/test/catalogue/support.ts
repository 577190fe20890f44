import { ok } from '../support/client';

/** A query string, with a list as a repeated parameter. */
export const queryString = (query) =>
  new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value ?? []].flat().map((one) => [name, String(one)])
    )
  ).toString();

export const listOf = (shop, query = {}) => ok(shop.guest.get(`/products?${queryString(query)}`));

export const titlesOf = async (shop, query) =>
  (await listOf(shop, query)).items.map((item) => item.title);

export const countsOf = (facet) => Object.fromEntries(facet.map((one) => [one.value, one.count]));

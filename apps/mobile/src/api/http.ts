import { pathOf, PRICES_VALID_HEADER, type Route, type RouteReply } from '@kids-store/core';
import { create, isAxiosError } from 'axios';
import { API_URL } from './address';
import { recheckConnection } from './connection';
import { ApiError } from './errors';
import { expirePricesIn } from './prices';

export const http = create({
  baseURL: API_URL,
  timeout: 15_000,
  paramsSerializer: { indexes: null },
});

export interface Parts {
  params?: object;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

export const addressOf = (route: Route, parts: Parts) =>
  http.getUri({ url: pathOf(route, parts.params), params: parts.query });

/** One request, with no session handling and no cache. */
export async function send<R extends Route>(route: R, parts: Parts, token?: string) {
  try {
    const response = await http.request<RouteReply<R>>({
      method: route.method,
      url: pathOf(route, parts.params),
      params: parts.query,
      data: parts.body ?? (route.method === 'GET' ? undefined : {}),
      headers: { ...parts.headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    const pricesValidFor = response.headers[PRICES_VALID_HEADER];
    if (pricesValidFor) expirePricesIn(Number(pricesValidFor));
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (!error.response) recheckConnection();
    throw new ApiError(error.response?.status ?? 0, error.response?.data);
  }
}

import {
  pathOf,
  PRICES_VALID_HEADER,
  refreshSession,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@kids-store/core';
import { create, isAxiosError } from 'axios';
import { expireSession, sessionTokens, storeSession } from '~/store/session';
import { API_URL } from './address';
import { ApiError, hasStatus } from './errors';
import { expirePricesIn } from './prices';

export const http = create({
  baseURL: API_URL,
  timeout: 15_000,
  paramsSerializer: { indexes: null },
});

interface Parts {
  params?: object;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

async function send<R extends Route>(route: R, parts: Parts, token?: string) {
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
    throw new ApiError(error.response?.status ?? 0, error.response?.data);
  }
}

let renewal: Promise<void> | undefined;

async function renew(refreshToken: string) {
  try {
    await storeSession(await send(refreshSession, { body: { refreshToken } }));
  } catch (error) {
    if (hasStatus(error, 401)) await expireSession();
    throw error;
  } finally {
    renewal = undefined;
  }
}

/** Calls a route of the contract. On a 401 the session is renewed once for all calls in flight. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>
): Promise<RouteReply<R>> {
  const parts = input as Parts;
  const tokens = route.access === 'public' ? null : sessionTokens();
  try {
    return await send(route, parts, tokens?.sessionToken);
  } catch (error) {
    if (!tokens || !hasStatus(error, 401)) throw error;
    if (sessionTokens() === tokens) await (renewal ??= renew(tokens.refreshToken));
    return send(route, parts, sessionTokens()?.sessionToken);
  }
}

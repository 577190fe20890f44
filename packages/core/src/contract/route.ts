import type * as z from 'zod';

/** Whose bearer token a route takes. `optional` is a shopper's, or none. */
export type Access = 'public' | 'optional' | 'shopper' | 'admin' | 'till';

/** One HTTP call. The server registers it, `/docs` describes it and the app calls it from this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  tag: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** Absent for 204. */
  reply?: z.ZodType;
  /** The codes of the 409s it can answer with. */
  refusals?: readonly string[];
  /** The reply holds prices, so it carries `PRICES_VALID_HEADER`. */
  priced?: boolean;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

/** Milliseconds until the next promotion starts or ends, by the server's clock. */
export const PRICES_VALID_HEADER = 'prices-valid-for';

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, after validation. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : void;

/** The route's path with its `:name` parts filled in. */
export function pathOf(route: Route, params: object = {}): string {
  const values = params as Record<string, string>;
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}

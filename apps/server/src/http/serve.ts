import {
  errorBody,
  PRICES_VALID_HEADER,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@kids-store/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Readable } from 'node:stream';
import * as z from 'zod';
import type { Shop } from '../shop';
import { identify, type Callers } from './access';
import { JSON_TYPE } from './failures';

type Call<R extends Route> = RouteRequest<R> & Callers[R['access']] & { reply: FastifyReply };

/** A Buffer or a stream is sent as it is: JSON that was serialised ahead, or a file of the type set on `reply`. */
type Answer<R extends Route> = RouteReply<R> | Buffer | Readable;

export type Serve = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
  options?: { bodyLimit?: number }
) => void;

/** A domain's routes. `app` is its own Fastify scope, for such things as body parsers. */
export type Routes = (serve: Serve, shop: Shop, app: FastifyInstance) => void;

declare module 'fastify' {
  interface FastifyRequest {
    caller: object | null;
  }
}

const noContent = z.null().describe('Done');

function schemaOf(route: Route): FastifySchema {
  const { access, params, query, headers, body, reply, refusals } = route;
  const token = { [access === 'optional' ? 'shopper' : access]: [] };
  return {
    tags: [route.tag],
    summary: route.summary,
    security: access === 'public' ? [] : access === 'optional' ? [token, {}] : [token],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: {
      ...(reply ? { 200: reply } : { 204: noContent }),
      ...(refusals && { 409: errorBody.describe(`Refused: ${refusals.join(', ')}`) }),
      default: errorBody.describe('An error'),
    },
  };
}

export function serverOf(app: FastifyInstance, shop: Shop): Serve {
  function markPrices(reply: FastifyReply) {
    const now = shop.clock.now();
    const change = shop.catalogue.nextPriceChange(now);
    if (change) reply.header(PRICES_VALID_HEADER, change.getTime() - now.getTime());
  }

  return (route, handler, options) => {
    const { access } = route;
    const editsShop = access === 'admin' && route.method !== 'GET';
    app.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      // The token is checked before the body is read.
      ...(access !== 'public' && {
        onRequest: async (request: FastifyRequest) => {
          request.caller = await identify(shop, access, request.headers.authorization);
        },
      }),
      handler: async ({ params, query, headers, body, caller }, reply) => {
        reply.header('cache-control', 'no-store').type(JSON_TYPE);
        if (route.priced) markPrices(reply);
        const call = { ...caller, params, query, headers, body, reply };
        const answer = await handler(call as Parameters<typeof handler>[0]);
        if (editsShop) await shop.catalogue.catchUp();
        return answer === undefined ? reply.code(204).send() : answer;
      },
    });
  };
}

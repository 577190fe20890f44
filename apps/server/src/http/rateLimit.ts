import rateLimit from '@fastify/rate-limit';
import { getHealth, signInWithGoogle } from '@kids-store/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ShopError } from '../errors';
import type { Settings } from '../settings';
import { isLoopback } from './loopback';

const ADDRESSES_REMEMBERED = 20_000;
const SIGN_IN_SHARE = 1 / 100;

/** Limits each address. One address may be a whole mobile carrier, so the limits are wide. */
export async function limitRates(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, { global: false, cache: ADDRESSES_REMEMBERED });
  const perMinute = (max: number) => app.createRateLimit({ max, timeWindow: 60_000 });
  const requests = perMinute(settings.requestsPerMinute);
  const signIns = perMinute(Math.ceil(settings.requestsPerMinute * SIGN_IN_SHARE));

  async function count(request: FastifyRequest, reply: FastifyReply, path?: string) {
    const use = await (path === signInWithGoogle.path ? signIns : requests)(request);
    if (use.isAllowed || !use.isExceeded) return;
    reply.header('retry-after', use.ttlInSeconds);
    const message = `Too many requests from this address. Try again in ${use.ttlInSeconds} s`;
    throw new ShopError(429, 'too_many_requests', message);
  }

  app.addHook('onRequest', (request, reply, done) => {
    // A socket that has already closed has no address.
    if (!request.ip || (settings.mode === 'demo' && isLoopback(request.ip))) return done();
    const path = request.routeOptions.url;
    if (path === getHealth.path) return done();
    count(request, reply, path).then(() => done(), done);
  });
}

import { PRICES_VALID_HEADER } from '@kids-store/core';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};

/**
 * For the app and `/docs`. Both set styles from script. `upgrade-insecure-requests` would break
 * plain http on a local network, and an opener policy would cut off Google's sign-in window.
 */
export const PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "connect-src 'self' https://accounts.google.com https://oauth2.googleapis.com",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'self'",
  ].join('; '),
};

/** Expo's development server, on this computer. */
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export async function addHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(API_HEADERS).header('x-request-id', request.id);
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
    done();
  });

  // Phones, and the web build that this server serves, need no CORS.
  const origin = [...settings.corsOrigins, ...(settings.mode === 'demo' ? [LOCAL_ORIGIN] : [])];
  if (origin.length === 0) return;
  await app.register(import('@fastify/cors'), {
    origin,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [PRICES_VALID_HEADER, 'date', 'etag', 'retry-after', 'x-request-id'],
    strictPreflight: false,
    maxAge: 7200,
  });
}

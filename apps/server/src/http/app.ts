import type { FastifyInstance } from 'fastify';
import type { Shop } from '../shop';
import { parseBodies } from './bodies';
import { closeGracefully } from './closing';
import { serveDocs } from './docs';
import { addHeaders } from './headers';
import { limitRates } from './rateLimit';
import { allRoutes } from './routes';
import { serverOf } from './serve';
import { newServer, type ServerOptions } from './server';
import { serveWebApp } from './webApp';

export interface AppOptions extends Pick<ServerOptions, 'logger'> {
  /** The folder of the app's web build. */
  webFolder?: string;
}

export async function buildApp(shop: Shop, options: AppOptions = {}): Promise<FastifyInstance> {
  const { settings } = shop;
  const app = newServer({ logger: options.logger, trustedProxies: settings.trustedProxies });
  app.decorateRequest('caller', null);
  closeGracefully(app);
  parseBodies(app);
  await addHeaders(app, settings);
  await limitRates(app, settings);

  serveDocs(app);
  for (const routes of allRoutes) {
    await app.register(async (scope) => routes(serverOf(scope, shop), shop, scope));
  }
  await serveWebApp(app, options.webFolder);
  return app;
}

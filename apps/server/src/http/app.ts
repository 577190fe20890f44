import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { notFound } from '../errors';
import type { Shop } from '../shop';
import { serveDocs } from './docs';
import { sendFailure } from './failures';
import { allRoutes } from './routes';
import { serverOf } from './serve';
import { serveWebApp } from './webApp';

export interface AppOptions {
  logger?: FastifyServerOptions['logger'];
  /** The folder of the app's web build. */
  webFolder?: string;
}

export async function buildApp(shop: Shop, options: AppOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({ logger: options.logger });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by the contract, and the tests check every reply against it.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });

  await serveDocs(app);
  for (const routes of allRoutes) {
    await app.register(async (scope) => routes(serverOf(scope, shop), shop, scope));
  }
  if (options.webFolder) await serveWebApp(app, options.webFolder);
  return app;
}

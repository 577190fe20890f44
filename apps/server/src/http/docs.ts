import type { FastifyInstance, RouteOptions } from 'fastify';
import { PAGE_HEADERS } from './headers';

/** Serves `/docs` for the routes added after this. Nothing of it is loaded until someone asks. */
export function serveDocs(app: FastifyInstance): void {
  const routes: RouteOptions[] = [];
  let docs: Promise<FastifyInstance> | undefined;

  for (const path of ['/docs', '/docs/*']) {
    app.get(path, async ({ url }, reply) => {
      docs ??= import('./docsApp').then(({ buildDocs }) => buildDocs(routes));
      const { statusCode, headers, rawPayload } = await (await docs).inject(url);
      const { 'content-type': type, location } = headers;
      if (location) return reply.redirect(String(location));
      return reply.code(statusCode).headers(PAGE_HEADERS).type(String(type)).send(rawPayload);
    });
  }

  app.addHook('onRoute', (route) => {
    if (route.schema && route.method !== 'HEAD') routes.push({ ...route });
  });
}

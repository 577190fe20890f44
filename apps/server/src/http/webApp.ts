import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build under `/app/`. Any path that is not a file is a deep link. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (scope) => {
      await scope.register(files, { root: folder });
      scope.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
    },
    { prefix: '/app' }
  );
}

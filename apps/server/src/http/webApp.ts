import files from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { notFound } from '../errors';
import { PAGE_HEADERS } from './headers';

const FILE_NAME = /\.[a-z][a-z\d]{1,10}$/i;
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Serves the app's web build under `/app/`. Any path that does not name a file is a deep link. */
export async function serveWebApp(app: FastifyInstance, folder?: string): Promise<void> {
  for (const path of ['/', '/app']) app.get(path, (_, reply) => reply.redirect('/app/'));
  if (!folder) {
    app.get('/app/*', () => {
      throw notFound('page: the web app is not built. `npm run build` builds it');
    });
    return;
  }

  await app.register(files, {
    root: folder,
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED_NAME.test(path);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // No validator: two releases' pages can agree in size and time, and name different scripts.
  const sendPage = async (reply: FastifyReply) => {
    const page = await readFile(join(folder, 'index.html'));
    reply.headers(PAGE_HEADERS).header('cache-control', 'no-cache');
    return reply.type('text/html; charset=utf-8').send(page);
  };

  app.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) =>
    FILE_NAME.test(path) && path !== 'index.html' ? reply.sendFile(`/${path}`) : sendPage(reply)
  );
}

import type { FastifyInstance, FastifyReply } from 'fastify';
import { badInput, ShopError } from '../errors';

const MAX_NESTING = 32;

function nestsBeyond(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsBeyond(inner, levels - 1));
}

/** Bodies are JSON. An empty one is no body, whatever type the client has put on it. */
export function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined);
      parseJson(request, text, (error, body) => {
        if (error) done(badInput({ body: 'Must be valid JSON' }));
        else if (nestsBeyond(body, MAX_NESTING)) {
          done(badInput({ body: `Must be nested at most ${MAX_NESTING} levels deep` }));
        } else done(null, body);
      });
    }
  );

  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0 || request.is404) return done(null, undefined);
    done(
      new ShopError(
        415,
        'unsupported_type',
        'This route does not take that Content-Type: /docs names the one it takes'
      )
    );
  });
}

/** In this scope bodies are files. They are told apart by content, whatever type they are sent as. */
export function takeFiles(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, bytes, done) => done(null, bytes));
}

/** The file sent to a route under `takeFiles`. No body is an empty file. */
export const sentFile = ({ request: { body } }: FastifyReply): Buffer =>
  Buffer.isBuffer(body) ? body : Buffer.of();

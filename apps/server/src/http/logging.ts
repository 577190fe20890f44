import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { codeOf } from '../errors';

/** Errors quote the value that they choked on, and that may be a phone number or an address. */
const unquoted = (message: string) => message.replace(/["'`].*["'`]/s, '"…"');

/** The parts of a PostgreSQL error that name the schema. Its `detail` and `where` hold rows. */
const SCHEMA_NAMES = ['table', 'column', 'constraint', 'routine'];

function describeError(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const names = Object.entries(error).filter(([name]) => SCHEMA_NAMES.includes(name));
  const causes: unknown[] =
    error instanceof AggregateError ? error.errors : [error.cause ?? []].flat();
  return {
    type: error.constructor.name,
    message: unquoted(error.message),
    stack: (error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm) ?? []).join('\n'),
    ...(codeOf(error) && { code: codeOf(error) }),
    ...Object.fromEntries(names),
    ...(causes.length > 0 && { causes: causes.map(describeError) }),
  };
}

/** The route's pattern, never the address that was asked for: that holds search words and ids. */
const describeRequest = ({ method, routeOptions }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
});

export const serializers = { err: describeError, req: describeRequest };

/** One line for each request, when it ends. */
export class RequestLog extends LogController {
  override incomingRequest() {}

  override headersAlreadySent(_: unknown, request: FastifyRequest) {
    request.log.warn({ req: request }, 'reply sent twice');
  }

  override requestCompleted(err: unknown, req: FastifyRequest, reply: FastifyReply) {
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ req, status: reply.statusCode, ms, err: err ?? undefined }, 'request');
  }
}

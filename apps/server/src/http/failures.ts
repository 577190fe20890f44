import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { badInput, codeOf, ShopError } from '../errors';

const MAX_FIELDS_NAMED = 20;
const RETRY_AFTER_SECONDS = 2;
export const JSON_TYPE = 'application/json; charset=utf-8';

const CODES: Record<number, string> = {
  404: 'not_found',
  408: 'timeout',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  431: 'too_large',
};

const withStatus = (status: number, message: string) =>
  new ShopError(status, CODES[status] ?? 'bad_input', message);

function refusalOf(error: FastifyError): ShopError | null {
  if (error instanceof ShopError) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MAX_FIELDS_NAMED)
      .map(({ instancePath, message }) => {
        const path = instancePath.slice(1).split('/');
        // A repeated query parameter is named without the place of its bad value.
        const field = error.validationContext === 'body' ? path.join('.') : path[0];
        return [field || error.validationContext, message];
      })
      .reverse();
    return badInput(Object.fromEntries(fields));
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? withStatus(status, error.message) : null;
}

/** The one map from an error to a status and a body. */
export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { status, code, message, details } =
    refusal ?? new ShopError(500, 'internal', 'Something went wrong on our side');
  if (status === 503) {
    request.log.warn({ err: error.cause ?? error }, 'unavailable');
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  return reply
    .code(status)
    .type(JSON_TYPE)
    .header('cache-control', 'no-store')
    .send({ code, message, ...details });
}

const UNREADABLE: Record<string, ShopError> = {
  HPE_HEADER_OVERFLOW: withStatus(431, 'The address and the headers are too long'),
  ERR_HTTP_REQUEST_TIMEOUT: withStatus(408, 'The request took too long to arrive'),
};

/** Answers what Node could not read as a request. */
export function refuseUnreadable(error: Error, socket: Socket): void {
  const { status, code, message } =
    UNREADABLE[codeOf(error)] ?? withStatus(400, 'This is not a valid HTTP request');
  const body = JSON.stringify({ code, message });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: ${JSON_TYPE}`;
  if (socket.writable) socket.write(`${head}\r\ncontent-length: ${body.length}\r\n\r\n${body}`);
  socket.destroy();
}

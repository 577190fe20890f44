import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { badInput, ShopError } from '../errors';

const MAX_FIELDS_NAMED = 20;

const CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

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
  return status < 500 ? new ShopError(status, CODES[status] ?? 'bad_input', error.message) : null;
}

/** The one map from an error to a status and a body. */
export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { status, code, message, details } =
    refusal ?? new ShopError(500, 'internal', 'Something went wrong on our side');
  return reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send({ code, message, ...details });
}

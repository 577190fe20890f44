import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { notFound } from '../errors';
import { refuseUnreadable, sendFailure } from './failures';
import { RequestLog, serializers } from './logging';

export interface ServerOptions {
  logger?: { level: string; stream?: { write(line: string): void } };
  trustedProxies?: string[];
}

const unused = () => {
  throw new Error('Schemas are compiled by zod');
};

/** Fastify with the shop's limits, logs and form of errors, and no routes. */
export function newServer({ logger, trustedProxies = [] }: ServerOptions = {}): FastifyInstance {
  const app = Fastify({
    logger: logger && { ...logger, serializers },
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: 1024 * 1024,
    http: { maxHeaderSize: 32 * 1024 },
    routerOptions: { maxParamLength: 2000 },
    requestTimeout: 10 * 60_000,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
    frameworkErrors: sendFailure,
    clientErrorHandler: refuseUnreadable,
    // Otherwise Fastify loads Ajv and its serialiser, which no route uses.
    schemaController: { compilersFactory: { buildValidator: unused, buildSerializer: unused } },
  });
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by the contract, and the tests check every reply against it.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  return app;
}

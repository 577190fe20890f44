import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { newServer } from './server';

const bearer = { type: 'http', scheme: 'bearer' } as const;

/** A server that never listens: it holds the OpenAPI document of `routes`, and its page. */
export async function buildDocs(routes: RouteOptions[]): Promise<FastifyInstance> {
  const docs = newServer();
  await docs.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kids Store API', version: '1' },
      components: { securitySchemes: { shopper: bearer, admin: bearer, till: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  await docs.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Kids Store API' } });
  for (const { method, url, schema } of routes) docs.route({ method, url, schema, handler() {} });
  return docs;
}

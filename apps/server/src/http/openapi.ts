import swagger from '@fastify/swagger';
import { ApiError } from '@field-service/domain';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import type * as v from 'valibot';
import { type RouteDescription, route } from './route.ts';

/** Custom checks have no JSON Schema form, and are left out of the description. */
function describe(schema: v.GenericSchema | undefined, typeMode: 'input' | 'output' = 'input'): object | undefined {
  return schema && toJsonSchema(schema, { errorMode: 'ignore', typeMode, target: 'draft-2020-12' });
}

function operation({ summary, access, body, query, params, reply }: RouteDescription): object {
  const signedIn = typeof access !== 'string';
  return {
    summary,
    description: signedIn ? `Roles: ${access.join(', ')}.` : undefined,
    security: signedIn ? [{ session: [] }] : [],
    body: describe(body),
    querystring: describe(query),
    params: describe(params),
    response: { 200: describe(reply, 'output') ?? {}, default: describe(ApiError) },
  };
}

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Service', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.described ? operation(config.described) : { hide: true },
    }),
  });
  route(app, {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'public',
    handle: async () => app.swagger(),
  });
}

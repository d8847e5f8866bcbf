import type { Readable } from 'node:stream';
import { LIMITS, MINUTE, type Role, showCount } from '@field-service/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as v from 'valibot';
import type { SignedIn } from '../auth/sessions.ts';
import { parseOrRefuse, Refusal } from '../refusal.ts';
import { cutOff } from './bodies.ts';

/** Who may call a route: anyone, whoever holds a signed URL (which the route checks), or these roles. */
export type Access = 'public' | 'signed-url' | readonly Role[];

type Schema = v.GenericSchema | undefined;
type Parsed<Given extends Schema> = Given extends v.GenericSchema ? v.InferOutput<Given> : undefined;

export type RouteDescription = {
  summary: string;
  access: Access;
  body?: Schema;
  query?: Schema;
  params?: Schema;
  reply?: Schema;
};

declare module 'fastify' {
  interface FastifyContextConfig {
    described?: RouteDescription;
  }
  interface FastifyRequest {
    signedIn: SignedIn | null;
    /** The route's own work, which goes on even if the caller hangs up. */
    work?: Promise<unknown>;
  }
}

type Route<
  Who extends Access,
  Body extends Schema,
  Query extends Schema,
  Params extends Schema,
  Reply extends Schema,
> = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: Who;
  body?: Body;
  query?: Query;
  params?: Params;
  reply?: Reply;
  bodyLimit?: number;
  /** Requests allowed in a minute: for each session, or on a public route for each network address. */
  perMinute?: number;
  handle(
    call: {
      body: Parsed<Body>;
      query: Parsed<Query>;
      params: Parsed<Params>;
      request: FastifyRequest;
      reply: FastifyReply;
    } & (Who extends string ? unknown : SignedIn),
  ): Promise<Reply extends v.GenericSchema ? v.InferOutput<Reply> : unknown>;
};

/** Straight into one buffer, since joining the chunks afterwards would hold a document twice. */
async function readBytes({ headers }: FastifyRequest, payload: Readable): Promise<Buffer> {
  if (headers['content-length'] === undefined) return Buffer.concat(await payload.toArray());
  // `takeBodiesInTurn` has held this length to the route's limit.
  const bytes = Buffer.alloc(Number(headers['content-length']));
  let filled = 0;
  try {
    for await (const chunk of payload as AsyncIterable<Buffer>) filled += chunk.copy(bytes, filled);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ECONNRESET' ? cutOff() : error;
  }
  return bytes;
}

/** Makes the routes of this scope take their body as bytes, whatever its type. */
export function takeRawBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', readBytes);
}

export const rawBodyOf = (request: FastifyRequest): Buffer => (request.body as Buffer | undefined) ?? Buffer.alloc(0);

/** Sends a file for saving. Its name is the product's own, never a user's text. */
export function sendAttachment(reply: FastifyReply, name: string, mime: string, body: Readable | Buffer): FastifyReply {
  return reply
    .headers({
      'content-type': mime,
      'content-disposition': `attachment; filename="${name}"`,
      'cache-control': 'no-store',
    })
    .send(body);
}

/** Far above a phone's or a person's need; it stops only a program that has run away. */
const SESSION_PER_MINUTE = 30_000;

const tooOften = (max: number): Refusal =>
  new Refusal(
    429,
    'too_many_requests',
    `This can be asked for ${showCount(max)} times a minute. Wait a minute, then try again.`,
  );

/** Declares a route once: its access rule and schemas guard it, type its handler and describe it in OpenAPI. */
export function route<
  Who extends Access,
  Body extends Schema = undefined,
  Query extends Schema = undefined,
  Params extends Schema = undefined,
  Reply extends Schema = undefined,
>(
  app: FastifyInstance,
  { method, url, bodyLimit, perMinute, handle, ...described }: Route<Who, Body, Query, Params, Reply>,
): void {
  const max = perMinute ?? (typeof described.access === 'object' && SESSION_PER_MINUTE);
  app.route({
    method,
    url,
    bodyLimit: bodyLimit ?? (described.access === 'public' ? LIMITS.signInBytes : undefined),
    config: {
      described,
      rateLimit: max ? { max, timeWindow: MINUTE, errorResponseBuilder: () => tooOften(max) } : undefined,
    },
    async handler(request, reply) {
      request.work = handle({
        ...request.signedIn,
        body: described.body && parseOrRefuse(described.body, request.body),
        query: described.query && parseOrRefuse(described.query, request.query),
        params: described.params && parseOrRefuse(described.params, request.params),
        request,
        reply,
      } as Parameters<typeof handle>[0]);
      return request.work;
    },
  });
}

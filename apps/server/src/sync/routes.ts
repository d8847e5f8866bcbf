import { LIMITS, PullReply, PushReply, PushRequest, ROLES, SinceQuery, SUPERSEDED } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';

/** Far above a phone's need; it stops only a program that has run away. */
const SYNCS_PER_MINUTE = 30_000;

export function syncRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'GET',
    url: '/sync/pull',
    summary: "One page of the changes in the caller's scope",
    access: ROLES,
    perMinute: SYNCS_PER_MINUTE,
    query: SinceQuery,
    reply: PullReply,
    handle: ({ user, query }) => pull(services, user, query),
  });

  route(app, {
    method: 'POST',
    url: '/sync/push',
    summary: 'Store changed records; 409 if any lost a conflict',
    access: ROLES,
    bodyLimit: LIMITS.pushBytes,
    perMinute: SYNCS_PER_MINUTE,
    body: PushRequest,
    reply: PushReply,
    async handle({ user, body, reply }) {
      const outcome = await push(services, user, body);
      if (outcome.rejected.some(({ error }) => error === SUPERSEDED)) reply.status(409);
      return outcome;
    },
  });
}

import { LIMITS, PullReply, PushReply, PushRequest, ROLES, SinceQuery, SUPERSEDED } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';

export function syncRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'GET',
    url: '/sync/pull',
    summary: "One page of the changes in the caller's scope",
    access: ROLES,
    query: SinceQuery,
    reply: PullReply,
    handle: ({ user, query }) => pull(services, user, query.since, query.pageSize),
  });

  route(app, {
    method: 'POST',
    url: '/sync/push',
    summary: 'Store changed records; 409 if any lost a conflict',
    access: ROLES,
    bodyLimit: LIMITS.pushBytes,
    body: PushRequest,
    reply: PushReply,
    async handle({ user, body, reply }) {
      const rejected = await push(services, user, body);
      if (rejected.some(({ error }) => error === SUPERSEDED)) reply.status(409);
      return { epoch: services.install.epoch, rejected };
    },
  });
}

import {
  EpochReply,
  LIMITS,
  PullReply,
  PushReply,
  PushRequest,
  packRows,
  ROLES,
  SinceQuery,
  SUPERSEDED,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { EpochQuery } from './epoch.ts';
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
    async handle({ user, query }) {
      const page = await pull(services, user, query);
      if (!query.packed) return page;
      const tables = Object.entries(page.changes).map(([table, { updated, deleted }]) => [
        table,
        { columns: packRows(table, updated), deleted },
      ]);
      return { ...page, changes: Object.fromEntries(tables) };
    },
  });

  route(app, {
    method: 'GET',
    url: '/sync/epoch',
    summary: 'The present epoch, which a phone asks for before it erases its own work',
    access: ROLES,
    reply: EpochReply,
    handle: () => services.db.selectFrom('change_counter').select('epoch').executeTakeFirstOrThrow(),
  });

  route(app, {
    method: 'POST',
    url: '/sync/push',
    summary: 'Store changed records; 409 if any lost a conflict',
    access: ROLES,
    bodyLimit: LIMITS.pushBytes,
    query: EpochQuery,
    body: PushRequest,
    reply: PushReply,
    async handle({ user, body, query, request, reply }) {
      const outcome = await push(services, user, body, query.epoch, (err) =>
        request.log.error({ err }, 'a pushed record failed'),
      );
      if (outcome.rejected.some(({ error }) => error === SUPERSEDED)) reply.status(409);
      return outcome;
    },
  });
}

import {
  ById,
  Done,
  ListedSession,
  ListedUser,
  listPageOf,
  Profile,
  UnsentHolder,
  UserFilter,
  UserInput,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { listUnsentHolders } from '../auth/unsent-reports.ts';
import { readPage } from '../database/lists.ts';
import { route } from '../http/route.ts';
import { requireRegions } from '../outlets/regions.ts';
import type { Services } from '../services.ts';
import { revokeSession, updateUsers } from './user-changes.ts';
import { queryUsers, toListedUser } from './user-list.ts';
import { addUser, findTechnicians } from './users.ts';

export function userRoutes(app: FastifyInstance, { db, write, now }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/users',
    summary: 'List users',
    access: ['ops'],
    query: UserFilter,
    reply: listPageOf(ListedUser),
    async handle({ query }) {
      const page = await readPage(db, queryUsers(db, query), query.page);
      return { ...page, rows: page.rows.map(toListedUser) };
    },
  });

  route(app, {
    method: 'GET',
    url: '/api/technicians',
    summary: 'Everyone who can be given a job',
    access: ['ops'],
    reply: v.array(Profile),
    handle: () => findTechnicians(db),
  });

  route(app, {
    method: 'POST',
    url: '/api/users',
    summary: 'Add a user',
    access: ['ops'],
    body: v.omit(UserInput, ['active']),
    reply: ById,
    handle: ({ body, user }) =>
      write(async (tx) => {
        await requireRegions(tx.db, body.regionIds);
        return { id: (await addUser(tx, user.id, body)).id };
      }),
  });

  route(app, {
    method: 'PUT',
    url: '/api/users/:id',
    summary: 'Change, deactivate or reactivate a user',
    access: ['ops'],
    params: ById,
    body: UserInput,
    reply: ById,
    handle: ({ params, body, user }) =>
      write(async (tx) => {
        await requireRegions(tx.db, body.regionIds);
        await updateUsers(tx, user.id, [{ ...body, ...params }]);
        return params;
      }),
  });

  route(app, {
    method: 'GET',
    url: '/api/users/:id/sessions',
    summary: 'The devices on which a user is signed in',
    access: ['ops'],
    params: ById,
    reply: v.array(ListedSession),
    handle: ({ params }) =>
      db
        .selectFrom('sessions')
        .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
        .where('userId', '=', params.id)
        .where('endedBy', 'is', null)
        .orderBy('lastSeenAt', 'desc')
        .execute(),
  });

  route(app, {
    method: 'GET',
    url: '/api/unsent-work',
    summary: 'The devices that last reported unsent work',
    access: ['ops'],
    reply: v.array(UnsentHolder),
    handle: () => listUnsentHolders(db, now()),
  });

  route(app, {
    method: 'DELETE',
    url: '/api/sessions/:id',
    summary: 'Sign one device out',
    access: ['ops'],
    params: ById,
    reply: Done,
    async handle({ params, user }) {
      await write((tx) => revokeSession(tx, user.id, params.id));
      return { ok: true as const };
    },
  });
}

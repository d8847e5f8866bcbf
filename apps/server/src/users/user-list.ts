import type { ListedUser, UserFilter } from '@field-service/domain';
import { anyContains } from '../database/lists.ts';
import type { Db, UserRow } from '../database/tables.ts';
import { toUser } from './users.ts';

/** Every user that the filter matches, in its order. */
export function queryUsers(db: Db, { search, role, regionId, active, sort, order }: UserFilter) {
  let query = db
    .selectFrom('users')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('sessions')
        .select(({ fn }) => fn.max('sessions.lastSeenAt').as('latest'))
        .whereRef('userId', '=', 'users.id')
        .where('endedBy', 'is', null)
        .as('lastSeenAt'),
    );
  if (search) query = query.where(anyContains(['name', 'email'], search));
  if (role) query = query.where('role', '=', role);
  if (regionId) query = query.where(anyContains(['regionIds'], JSON.stringify(regionId)));
  if (active) query = query.where('active', '=', active === 'yes' ? 1 : 0);
  return query.orderBy(sort, order).orderBy('id', order);
}

export function toListedUser(row: UserRow & { lastSeenAt: number | null }): ListedUser {
  return { ...toUser(row), active: row.active === 1, lastSeenAt: row.lastSeenAt };
}

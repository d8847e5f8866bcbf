import type { Role, User } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { lastingId } from '../database/lasting-id.ts';
import type { Db, UserRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

export function toUser({ id, email, name, role, regionIds, locale }: UserRow): User {
  return { id, email, name, role, regionIds: JSON.parse(regionIds), locale };
}

export type NewUser = { email: string; name: string; role: Role; regionIds: string[]; locale?: string };

export async function addUser(tx: Tx, actorId: string | null, { locale = 'en', ...given }: NewUser): Promise<User> {
  const taken = await tx.db.selectFrom('users').select('id').where('email', '=', given.email).executeTakeFirst();
  if (taken) throw new Refusal(409, 'email_taken', `${given.email} already has an account.`);
  const user: User = { id: await lastingId(tx.db, 'users', given.email), locale, ...given };
  await tx.db
    .insertInto('users')
    .values({ ...user, regionIds: JSON.stringify(user.regionIds), active: 1, createdAt: tx.now })
    .execute();
  await audit(tx, [{ actorId, action: 'user.created', targetId: user.id, detail: given }]);
  return user;
}

/** Everyone who can be given a job. */
export async function findTechnicians(db: Db): Promise<User[]> {
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where('role', '=', 'technician')
    .where('active', '=', 1)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(toUser);
}

export async function requireTechnicians(db: Db, ids: readonly string[]): Promise<User[]> {
  const wanted = new Set(ids);
  const found = (await findTechnicians(db)).filter(({ id }) => wanted.has(id));
  if (found.length < wanted.size) throw new Refusal(400, 'not_a_technician', 'Jobs can go only to active technicians.');
  return found;
}

import { randomUUID } from 'node:crypto';
import type { Role, User } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { UserRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

export function toUser({ id, email, name, role, regionIds, locale }: UserRow): User {
  return { id, email, name, role, regionIds: JSON.parse(regionIds), locale };
}

export type NewUser = { email: string; name: string; role: Role; regionIds: string[]; locale?: string };

export async function addUser(tx: Tx, actorId: string | null, { locale = 'en', ...given }: NewUser): Promise<User> {
  const taken = await tx.db.selectFrom('users').select('id').where('email', '=', given.email).executeTakeFirst();
  if (taken) throw new Refusal(409, 'email_taken', `${given.email} already has an account.`);
  const user: User = { id: randomUUID(), locale, ...given };
  await tx.db
    .insertInto('users')
    .values({ ...user, regionIds: JSON.stringify(user.regionIds), active: 1, createdAt: tx.now })
    .execute();
  await audit(tx, [{ actorId, action: 'user.created', targetId: user.id, detail: given }]);
  return user;
}

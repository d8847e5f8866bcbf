import { generalConversationId, type UserInput } from '@field-service/domain';
import { type AuditEntry, audit } from '../audit/audit-log.ts';
import { differencesOf } from '../audit/differences.ts';
import { endSessions } from '../auth/sessions.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

/** Stores the users that differ, and returns how many did. Refuses all if no active ops user would be left. */
export async function updateUsers(
  tx: Tx,
  actorId: string | null,
  users: readonly (UserInput & { id: string })[],
): Promise<number> {
  const accounts = tx.db.selectFrom('users').selectAll();
  const entries: AuditEntry[] = [];
  let touchedOps = false;
  for (const { id, regionIds, active, ...given } of users) {
    const before = await accounts.where('id', '=', id).executeTakeFirst();
    if (!before) throw new Refusal(404, 'unknown_user', 'There is no such user.');
    const columns = { ...given, regionIds: JSON.stringify(regionIds), active: active ? 1 : 0 } as const;
    const detail = differencesOf(before, columns);
    if (!detail) continue;
    if (await accounts.where('email', '=', given.email).where('id', '!=', id).executeTakeFirst())
      throw new Refusal(409, 'email_taken', `${given.email} already has an account.`);
    await tx.db.updateTable('users').set(columns).where('id', '=', id).execute();
    // Otherwise a lost phone would be signed in again as soon as its user was reactivated.
    if (!active) await endSessions(tx, { userId: id }, 'operations');
    if (!active || given.email !== before.email)
      await tx.db.deleteFrom('sign_in_codes').where('userId', '=', id).execute();
    touchedOps ||= before.role === 'ops';
    tx.notify(`user:${id}`, 'access');
    await tx.db
      .updateTable('conversations')
      .set({ title: given.name })
      .where('id', '=', generalConversationId(id))
      .execute();
    entries.push({ actorId, action: 'user.changed', targetId: id, detail });
  }
  if (touchedOps && !(await accounts.where('role', '=', 'ops').where('active', '=', 1).executeTakeFirst()))
    throw new Refusal(409, 'last_ops_user', 'This is the last active operations user. Add another one first.');
  await audit(tx, entries);
  return entries.length;
}

export async function revokeSession(tx: Tx, actorId: string, sessionId: string): Promise<void> {
  const ended = await endSessions(tx, { id: sessionId }, 'operations');
  await audit(
    tx,
    ended.map(({ userId, deviceName }) => ({
      actorId,
      action: 'session.revoked',
      targetId: userId,
      detail: { deviceName },
    })),
  );
}

import type { UnsentHolder } from '@field-service/domain';
import type { Db } from '../database/tables.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { IDLE_LIMIT_MS } from './sessions.ts';

/** An ended session may still report, since a phone that can no longer send is the one that operations must hear of. */
export async function noteUnsent(
  { readToken, write }: Services,
  token: string | undefined,
  count: number,
): Promise<void> {
  const sessionId = token && (await readToken(token));
  if (!sessionId) throw new Refusal(401, 'not_signed_in', "Send the device's token as a Bearer header.");
  await write(({ db, now }) =>
    db.updateTable('sessions').set({ unsent: count, unsentAt: now }).where('id', '=', sessionId).execute(),
  );
}

/** The oldest report first. */
export async function listUnsentHolders(db: Db, now: number): Promise<UnsentHolder[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'name', 'deviceName', 'unsent as count', 'unsentAt as reportedAt'])
    .select(['active', 'endedBy', 'lastSeenAt'])
    .where('unsent', '>', 0)
    .orderBy('unsentAt')
    .orderBy('sessions.id')
    .execute();
  return rows.map(({ active, endedBy, lastSeenAt, ...holder }) => {
    if (!active) return { ...holder, standing: 'deactivated' };
    return { ...holder, standing: endedBy || now - lastSeenAt > IDLE_LIMIT_MS ? 'signed_out' : 'signed_in' };
  });
}

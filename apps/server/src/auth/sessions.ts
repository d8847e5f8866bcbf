import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, type User } from '@field-service/domain';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { prepared } from '../database/prepared.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { toUser } from '../users/users.ts';

export const IDLE_LIMIT_MS = 90 * DAY;
const RENEW_AFTER_MS = 5 * MINUTE;

const SESSION_ENDED = 'This session has ended. Sign in again.';
export const ACCOUNT_OFF =
  'This account is switched off. Unsent work stays safe on its phone. Ask your operations team to switch it on.';

export type Device = { deviceId?: string; deviceName?: string };
export type SignedIn = { user: User; sessionId: string };

/** The token only names a session row, so ending the row ends the token at once. */
export async function startSession(
  { write, install }: Services,
  userId: string,
  { deviceId, deviceName = '' }: Device = {},
): Promise<string> {
  const id = randomUUID();
  await write(async ({ db, now, notify }) => {
    notify(`user:${userId}`, 'access');
    // The device still holds whatever it reported under the session that this one replaces.
    const [replaced] = deviceId
      ? await db
          .deleteFrom('sessions')
          .where('userId', '=', userId)
          .where('deviceId', '=', deviceId)
          .returning(['unsent', 'unsentAt'])
          .execute()
      : [];
    await db
      .insertInto('sessions')
      .values({ id, userId, deviceId, deviceName, createdAt: now, lastSeenAt: now, ...replaced })
      .execute();
  });
  return new SignJWT().setProtectedHeader({ alg: 'HS256' }).setSubject(userId).setJti(id).sign(install.secret);
}

/** Ends one session, or all of a user's, and returns those that had not ended yet. */
export async function endSessions(
  { db, now, notify }: Tx,
  which: { id: string } | { userId: string },
  endedBy: 'user' | 'operations',
): Promise<{ userId: string; deviceName: string }[]> {
  const ended = await db
    .updateTable('sessions')
    .set({ endedBy, endedAt: now })
    .where((row) => row.and(which))
    .where('endedBy', 'is', null)
    .returning(['userId', 'deviceName'])
    .execute();
  for (const { userId } of ended) notify(`user:${userId}`, 'access');
  return ended;
}

const selectSession = prepared((db, id: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['lastSeenAt', 'endedBy'])
    .where('sessions.id', '=', id),
);

/** Gives the session that a token names, or '' if it is forged. A signature that held once need not be checked again. */
export function createTokenReader(secret: Uint8Array): (token: string) => Promise<string> {
  const known = new LRUCache<string, string>({ max: 20_000 });
  return async (token) => {
    const sessionId =
      known.get(token) ?? (await jwtVerify(token, secret, { algorithms: ['HS256'] }).catch(() => null))?.payload.jti;
    if (sessionId) known.set(token, sessionId);
    return sessionId ?? '';
  };
}

/**
 * Only a session that someone ended on purpose is told the epoch. With it the device erases what the server has
 * confirmed, which it must not do merely because its session expired or was lost in a restore.
 */
async function explainEnd(db: Db, { active, endedBy }: { active: 0 | 1; endedBy: string | null }): Promise<Refusal> {
  const detail = await db.selectFrom('change_counter').select('epoch').executeTakeFirstOrThrow();
  if (!active) return new Refusal(401, 'account_off', ACCOUNT_OFF, detail);
  return endedBy === 'operations'
    ? new Refusal(401, 'device_signed_out', 'Operations signed this device out. Sign in again.', detail)
    : new Refusal(401, 'session_ended', SESSION_ENDED, detail);
}

/** Role and regions are read afresh each time, so a change holds from the next request. */
export async function authenticate(
  { db, write, readToken, now }: Services,
  token: string | undefined,
): Promise<SignedIn> {
  if (!token) throw new Refusal(401, 'not_signed_in', 'Sign in first, and send the token as a Bearer header.');
  const sessionId = await readToken(token);
  const [row] = (await selectSession(db, sessionId)).rows;
  if (row && (row.endedBy || !row.active)) throw await explainEnd(db, row);
  if (!row || now() - row.lastSeenAt > IDLE_LIMIT_MS) throw new Refusal(401, 'session_ended', SESSION_ENDED);
  if (now() - row.lastSeenAt > RENEW_AFTER_MS) {
    // A renewal that fails, on a full disk say, is tried by the next request and must not fail this one.
    write((tx) =>
      tx.db.updateTable('sessions').set({ lastSeenAt: tx.now }).where('id', '=', sessionId).execute(),
    ).catch(() => {});
  }
  return { user: toUser(row), sessionId };
}

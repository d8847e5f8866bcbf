// Anyone can ask for codes for an address and guess at them, and neither may shut its owner out. So a request is
// refused only while a code in the owner's inbox still works, and guessing makes codes longer instead of stopping them.

import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS, DAY, MINUTE, type User } from '@field-service/domain';
import type { CodeRow } from '../database/tables/accounts.ts';
import type { Db, UserRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { toUser } from '../users/users.ts';
import { ACCOUNT_OFF } from './sessions.ts';

const VALID_MS = 10 * MINUTE;
/** A dead code is kept this long, so that whoever types it can be told what became of it. */
export const CODES_KEPT_MS = DAY;
const TRIES_PER_CODE = 5;
const MAX_LIVE_CODES = 5;
/** Past this many unused codes in a day they go one at a time, which spares the inbox. */
const MANY_CODES = 30;
/** Between two sign-ins. Ten tries at five live codes give a guesser 50 chances in a million, however long they go on. */
const TRIES_AT_SHORT_CODES = 10;

const ENDINGS = {
  code_used: 'That code has been used. Ask for a new one.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_tries: 'That code no longer works, after too many wrong tries. Ask for a new one.',
};

/** Keyed, since a bare hash of six digits is undone by trying them all. */
const digest = ({ install }: Services, secret: string): string =>
  createHmac('sha256', install.secret).update(`code ${secret}`).digest('hex');

/** What a reply says of a code's length: nothing, unless it is a long one. */
export const describeLength = (digits: number): { digits?: number } => (digits === CODE_DIGITS.long ? { digits } : {});

async function findAccount(db: Db, email: string): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) throw new Refusal(404, 'no_account', 'no account for this e-mail');
  if (!user.active) throw new Refusal(403, 'account_off', ACCOUNT_OFF);
  return user;
}

type Code = CodeRow & { ending: keyof typeof ENDINGS | null };

/** An account's codes, the newest first, and whether short ones have been guessed at too often to be trusted. */
async function readCodes({ db, now }: Tx, userId: string): Promise<{ codes: Code[]; guessedAt: boolean }> {
  const wrong = await db.selectFrom('wrong_codes').select('count').where('userId', '=', userId).executeTakeFirst();
  const guessedAt = (wrong?.count ?? 0) >= TRIES_AT_SHORT_CODES;
  function endingOf({ used, createdAt, digits, tries }: CodeRow): Code['ending'] {
    if (used) return 'code_used';
    if (createdAt <= now - VALID_MS) return 'code_expired';
    return digits === CODE_DIGITS.short && (guessedAt || tries >= TRIES_PER_CODE) ? 'too_many_tries' : null;
  }
  const rows = await db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('createdAt', '>', now - CODES_KEPT_MS)
    .orderBy('createdAt', 'desc')
    .execute();
  return { codes: rows.map((row) => ({ ...row, ending: endingOf(row) })), guessedAt };
}

export async function issueCode(services: Services, email: string): Promise<{ code: string; linkToken: string }> {
  const { id: userId } = await findAccount(services.db, email);
  return services.write(async (tx) => {
    const { codes, guessedAt } = await readCodes(tx, userId);
    const digits = guessedAt ? CODE_DIGITS.long : CODE_DIGITS.short;
    const allowed = codes.filter(({ used }) => !used).length < MANY_CODES ? MAX_LIVE_CODES : 1;
    if (codes.filter(({ ending }) => !ending).length >= allowed) {
      const message = 'A code was sent to this address in the last 10 minutes, and still works. Use the latest e-mail.';
      throw new Refusal(429, 'too_many_codes', message, describeLength(digits));
    }
    const code = Array.from({ length: digits }, () => randomInt(10)).join('');
    const linkToken = randomBytes(24).toString('base64url');
    const hashes = { codeHash: digest(services, code), linkHash: digest(services, linkToken) };
    await tx.db
      .insertInto('sign_in_codes')
      .values({ userId, ...hashes, digits, tries: 0, used: 0, createdAt: tx.now })
      .execute();
    return { code, linkToken };
  });
}

/** Takes back a code that could not be mailed, so that it does not count against the address. */
export async function withdrawCode(services: Services, linkToken: string): Promise<void> {
  await services.write(({ db }) =>
    db.deleteFrom('sign_in_codes').where('linkHash', '=', digest(services, linkToken)).execute(),
  );
}

async function spendCodes({ db }: Tx, user: UserRow): Promise<User> {
  await db.updateTable('sign_in_codes').set({ used: 1 }).where('userId', '=', user.id).execute();
  await db.deleteFrom('wrong_codes').where('userId', '=', user.id).execute();
  return toUser(user);
}

async function countWrongTry({ db }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
  await db
    .insertInto('wrong_codes')
    .values({ userId, count: 1 })
    .onConflict((clash) => clash.column('userId').doUpdateSet((row) => ({ count: row('wrong_codes.count', '+', 1) })))
    .execute();
}

/** Any live code will do: slow mail makes people ask twice and then type the first. */
export async function redeemCode(services: Services, email: string, code: string): Promise<User> {
  const user = await findAccount(services.db, email);
  const typed = digest(services, code);
  const outcome = await services.write(async (tx) => {
    const { codes } = await readCodes(tx, user.id);
    const live = codes.filter(({ ending }) => !ending);
    if (live.some(({ codeHash }) => codeHash === typed)) return spendCodes(tx, user);
    if (live.some(({ digits }) => digits === CODE_DIGITS.short)) await countWrongTry(tx, user.id);
    const meant = codes.find(({ codeHash }) => codeHash === typed) ?? live[0] ?? codes[0];
    if (meant && !meant.ending)
      return new Refusal(401, 'wrong_code', 'That code is not right. Check the latest e-mail.');
    const ending = meant?.ending ?? 'code_expired';
    return new Refusal(401, ending, ENDINGS[ending]);
  });
  // Thrown out here, so that the wrong try stays counted.
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/** A link cannot be guessed, so wrong tries at its code do not end it. */
export function redeemLink(services: Services, linkToken: string): Promise<User> {
  return services.write(async (tx) => {
    const user = await tx.db
      .selectFrom('sign_in_codes')
      .innerJoin('users', 'users.id', 'sign_in_codes.userId')
      .selectAll('users')
      .where('linkHash', '=', digest(services, linkToken))
      .where('sign_in_codes.createdAt', '>', tx.now - VALID_MS)
      .where('used', '=', 0)
      .where('active', '=', 1)
      .executeTakeFirst();
    if (!user) throw new Refusal(401, 'link_expired', 'link expired');
    return spendCodes(tx, user);
  });
}

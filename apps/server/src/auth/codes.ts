import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { DAY, MINUTE, type User } from '@field-service/domain';
import type { Db, UserRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { toUser } from '../users/users.ts';

const VALID_MS = 10 * MINUTE;
const MAX_TRIES = 5;
/** Unused codes per address. The daily cap bounds guessing at 150 tries in a million. */
const MAX_LIVE_CODES = 5;
const MAX_CODES_A_DAY = 30;

/** Keyed, since a bare hash of six digits is undone by trying them all. */
const digest = ({ install }: Services, secret: string): string =>
  createHmac('sha256', install.secret).update(`code ${secret}`).digest('hex');

async function findAccount(db: Db, email: string): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!user) throw new Refusal(404, 'no_account', 'no account for this e-mail');
  return user;
}

export async function issueCode(services: Services, email: string): Promise<{ code: string; linkToken: string }> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const linkToken = randomBytes(24).toString('base64url');
  const { id: userId } = await findAccount(services.db, email);
  await services.write(async ({ db, now }) => {
    await db
      .deleteFrom('sign_in_codes')
      .where('userId', '=', userId)
      .where('createdAt', '<', now - DAY)
      .execute();
    const unused = await db.selectFrom('sign_in_codes').select('createdAt').where('userId', '=', userId).execute();
    if (
      unused.length >= MAX_CODES_A_DAY ||
      unused.filter(({ createdAt }) => createdAt > now - VALID_MS).length >= MAX_LIVE_CODES
    ) {
      throw new Refusal(
        429,
        'too_many_codes',
        'Too many codes were sent to this address. Use the last one, or try again later.',
      );
    }
    await db
      .insertInto('sign_in_codes')
      .values({
        userId,
        codeHash: digest(services, code),
        linkHash: digest(services, linkToken),
        tries: 0,
        createdAt: now,
      })
      .execute();
  });
  return { code, linkToken };
}

/** Takes back a code that could not be mailed, so that it does not count against the address. */
export async function withdrawCode(services: Services, linkToken: string): Promise<void> {
  await services.write(({ db }) =>
    db.deleteFrom('sign_in_codes').where('linkHash', '=', digest(services, linkToken)).execute(),
  );
}

async function spendCodes({ db }: Tx, user: UserRow): Promise<User> {
  await db.deleteFrom('sign_in_codes').where('userId', '=', user.id).execute();
  return toUser(user);
}

/** Any live code will do: slow mail makes people ask twice and then type the first. */
export async function redeemCode(services: Services, email: string, code: string): Promise<User> {
  const user = await findAccount(services.db, email);
  const redeemed = await services.write(async (tx) => {
    const live = await tx.db
      .updateTable('sign_in_codes')
      .set((column) => ({ tries: column('tries', '+', 1) }))
      .where('userId', '=', user.id)
      .where('createdAt', '>', tx.now - VALID_MS)
      .where('tries', '<', MAX_TRIES)
      .returning('codeHash')
      .execute();
    if (live.length === 0) throw new Refusal(401, 'link_expired', 'link expired');
    return live.some(({ codeHash }) => codeHash === digest(services, code)) ? spendCodes(tx, user) : null;
  });
  // Thrown out here, so that the wrong try stays counted.
  if (!redeemed) throw new Refusal(401, 'wrong_code', 'That code is not right. Check the latest e-mail.');
  return redeemed;
}

export function redeemLink(services: Services, linkToken: string): Promise<User> {
  return services.write(async (tx) => {
    const user = await tx.db
      .selectFrom('sign_in_codes')
      .innerJoin('users', 'users.id', 'sign_in_codes.userId')
      .selectAll('users')
      .where('linkHash', '=', digest(services, linkToken))
      .where('sign_in_codes.createdAt', '>', tx.now - VALID_MS)
      .where('active', '=', 1)
      .executeTakeFirst();
    if (!user) throw new Refusal(401, 'link_expired', 'link expired');
    return spendCodes(tx, user);
  });
}

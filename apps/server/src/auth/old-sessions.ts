import { DAY } from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { CODES_KEPT_MS } from './codes.ts';
import { IDLE_LIMIT_MS } from './sessions.ts';

const LONG_KEPT_MS = 365 * DAY;

/**
 * Removes expired sessions and codes. Two kinds of session stay for a year: one that operations ended, since the lost
 * phone may yet connect and must then erase, and one whose device holds unsent work.
 */
export async function clearOldSessions({ db, now }: Tx): Promise<void> {
  await db
    .deleteFrom('sign_in_codes')
    .where('createdAt', '<', now - CODES_KEPT_MS)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('lastSeenAt', '<', now - IDLE_LIMIT_MS)
    .where((row) =>
      row.or([
        row('unsent', '=', 0).and(row('endedBy', 'is', null).or('endedBy', '=', 'user')),
        row(row.fn.coalesce('endedAt', 'lastSeenAt'), '<', now - LONG_KEPT_MS),
      ]),
    )
    .execute();
}

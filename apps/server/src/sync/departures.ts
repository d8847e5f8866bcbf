import type { Table } from '@field-service/domain';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { type Audience, audiencesOf } from '../live/bus.ts';
import { pullSource } from './page.ts';

/** Tells an audience that a record is no longer theirs. Call it before saving the record, which may be theirs in another way. */
export async function recordDeparture(tx: Tx, audience: Audience, tableName: Table, recordId: string): Promise<void> {
  await tx.db.insertInto('departures').values({ audience, tableName, recordId, seq: tx.nextSeq() }).execute();
  tx.notify(audience);
}

/** For work that leaves its region. A supervisor who has not pulled since it was last in review still holds it. */
export async function leaveReviewers(
  tx: Tx,
  table: 'jobs' | 'material_submissions',
  { id, regionId, reviewSeq }: { id: string; regionId: string; reviewSeq: number | null },
): Promise<void> {
  if (reviewSeq !== null) await recordDeparture(tx, `reviewers:${regionId}`, table, id);
}

export async function hasLeft(db: Db, audience: Audience, recordId: string): Promise<boolean> {
  const departures = db.selectFrom('departures').select('seq').where('audience', '=', audience);
  return (await departures.where('recordId', '=', recordId).limit(1).execute()).length > 0;
}

export const departureSource = pullSource({
  weight: 0.05,
  find: async (db, { user, after, upTo, limit }) =>
    after <= 1
      ? []
      : db
          .selectFrom('departures')
          .selectAll()
          .where('audience', 'in', audiencesOf(user))
          .where('seq', '>', after)
          .where('seq', '<=', upTo)
          .orderBy('seq')
          .limit(limit)
          .execute(),
  add(_db, rows, page) {
    for (const { tableName, recordId } of rows) page.remove(tableName as Table, recordId);
  },
});

import { sql } from 'kysely';
import { chunksOf } from './chunks.ts';
import { prepared } from './prepared.ts';
import type { Db, Tables } from './tables.ts';

type Count = Tables['tallies'];

/** Every count is also kept under this period, so that a sum over all time reads no more rows as months go by. It sorts after any date. */
export const ALL_TIME = 'all';

const upsert = prepared((db, counts: Count[]) =>
  db
    .insertInto('tallies')
    .values(counts)
    .onConflict((conflict) =>
      conflict
        .columns(['status', 'period', 'regionId', 'subject'])
        .doUpdateSet({ count: sql`tallies.count + excluded.count` }),
    ),
);

/** Sums a commit's changes to the dashboard's counts, and writes each once. */
export async function addTallies(db: Db, changes: Count[]): Promise<void> {
  const counted = changes.flatMap((change) => [change, { ...change, period: ALL_TIME }]);
  const sums = [...Map.groupBy(counted, (row) => `${row.regionId} ${row.subject} ${row.status} ${row.period}`).values()]
    .map((rows) => ({ ...(rows[0] as Count), count: rows.reduce((sum, row) => sum + row.count, 0) }))
    .filter(({ count }) => count !== 0);
  for (const chunk of chunksOf(sums, 50)) await upsert(db, chunk);
}

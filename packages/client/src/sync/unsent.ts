// What this phone holds that the server has not confirmed. Badges, purging and sign-out all ask here.
import type { Device } from '../phone.ts';
import type { Refusal } from '../store/schema.ts';
import type { Live } from '../store/store.ts';

export type SyncState = 'synced' | 'pending' | 'failed';

/** SQL for a `(id, failed)` row for each unconfirmed part, under the id of the work that it belongs to. */
export const UNSENT_PARTS = `
  select id, 0 as failed from jobs where _status in ('created', 'updated')
  union all select jobId, 0 from answers where _status in ('created', 'updated')
  union all select targetId, exists (select 1 from refusals where unitId = qc_decisions.id and not stored) from qc_decisions where _status in ('created', 'updated')
  union all select coalesce(jobId, submissionId, media_items.id), uploadState = 'failed' and not unlisted
    from files join media_items on media_items.id = files.id where uploadState in ('pending', 'failed')
  union all select unitId, 1 from refusals where not stored and unitTable != 'qc_decisions'`;

/** SQL for one `(id, syncState)` row for each piece of work that is not wholly confirmed. */
export const UNSENT_WORK = `select id, case when max(failed) then 'failed' else 'pending' end as syncState from (${UNSENT_PARTS}) group by id`;

export async function getUnsentCount({ store }: Device): Promise<number> {
  const [row] = await store.select<{ count: number }>(`select count(*) as count from (${UNSENT_WORK})`);
  return row?.count ?? 0;
}

/** News of work that the server stored but did not apply, such as a decision that came second. */
export function observeNotices({ store }: Device): Live<Refusal[]> {
  return store.observe(['refusals'], () => store.select<Refusal>('select * from refusals where stored'));
}

export function dismissNotice({ store }: Device, id: string): Promise<void> {
  return store.write((edits) => edits.remove('refusals', id));
}

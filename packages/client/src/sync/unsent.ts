// What this phone holds that the server has not confirmed. Badges, purging and sign-out all ask here.

import type { JobType } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';

export type SyncState = 'synced' | 'pending' | 'failed';

/** A clip belongs with its message, which the server may have filed in another conversation than it was recorded for. */
const HOME_OF_FILE =
  'coalesce(jobId, submissionId, (select conversationId from messages where voiceId = files.id), media_items.conversationId)';

/** SQL for a `(id, failed)` row for each unconfirmed part, under the id of the work that it belongs to. */
export const UNSENT_PARTS = `
  select id, 0 as failed from jobs where _status in ('created', 'updated')
  union all select id, 0 from material_submissions where _status in ('created', 'updated')
  union all select conversationId, problem is not null from messages where position is null
  union all select jobId, 0 from answers where _status in ('created', 'updated')
  union all select targetId, exists (select 1 from refusals where unitId = qc_decisions.id and not stored) from qc_decisions where _status in ('created', 'updated')
  union all select ${HOME_OF_FILE}, uploadState = 'failed' and not unlisted
    from files join media_items on media_items.id = files.id where uploadState in ('pending', 'failed')
  union all select unitId, 1 from refusals where not stored and unitTable in ('jobs', 'material_submissions')`;

export const ALL_WORK =
  'select id, outletId, jobType from jobs union all select id, outletId, null from material_submissions';

/** SQL for one `(id, syncState)` row for each piece of work that is not wholly confirmed. */
export const UNSENT_WORK = `select id, case when max(failed) then 'failed' else 'pending' end as syncState from (${UNSENT_PARTS}) group by id`;

export async function getUnsentCount({ store }: Device): Promise<number> {
  const [row] = await store.select<{ count: number }>(`select count(*) as count from (${UNSENT_WORK})`);
  return row?.count ?? 0;
}

export type UnsentItem = {
  id: string;
  kind: 'job' | 'material' | 'conversation';
  title: string;
  jobType: JobType | null;
  syncState: SyncState;
  /** The reason of a refusal, and the error code of the last failed upload or message. */
  refusal: string | null;
  problem: string | null;
};

/** Each piece of work that waits or has failed, the failed first. */
export function observeUnsent({ store }: Device): Live<UnsentItem[]> {
  return store.observe(['jobs', 'material_submissions', 'qc_decisions', 'messages', 'files', 'refusals'], () =>
    store.select<UnsentItem>(
      `select unsent.id, syncState, work.jobType, coalesce(outlets.name, conversations.title, '') as title,
         case when work.id is null then 'conversation' when work.jobType is null then 'material' else 'job' end as kind,
         (select coalesce(reason, error) from refusals where not stored and (unitId = unsent.id or unitId in (select id from qc_decisions where targetId = unsent.id))) as refusal,
         coalesce(
           (select problem from files join media_items on media_items.id = files.id
            where problem is not null and not unlisted and ${HOME_OF_FILE} = unsent.id),
           (select problem from messages where conversationId = unsent.id and position is null and problem is not null)) as problem
       from (${UNSENT_WORK}) as unsent left join (${ALL_WORK}) as work on work.id = unsent.id
         left join outlets on outlets.id = work.outletId left join conversations on conversations.id = unsent.id
       order by syncState, title`,
    ),
  );
}

import type { Clash, Flag, Job, JobType, QcDecision, Region } from '@field-service/domain';
import type { RemoteFile } from '../files/downloads.ts';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';
import { type SyncState, UNSENT_WORK } from '../sync/unsent.ts';
import { type ReviewDraft, readReviewDraft } from './qc-actions.ts';

export type QueueItem = {
  targetType: 'job' | 'material';
  id: string;
  jobType: JobType | null;
  round: number;
  /** Which of its author's submissions this is. `round` also rises when a job is reassigned. */
  attempt: number;
  regionId: string;
  outletName: string;
  authorName: string;
  submittedAt: number;
  flags: Flag[];
  /** For the list to show: the job's first photo, or the photo of the materials. */
  photo: RemoteFile | null;
};

const photoWhere = (where: string): string =>
  `(select json_object('id', id, 'remoteKey', remoteKey, 'sizeBytes', sizeBytes) from media_items where ${where} order by capturedAt limit 1)`;

const waitingIn = (
  table: string,
  author: string,
): string => `from ${table} as work join outlets on outlets.id = work.outletId
  where status = 'submitted' and frozenRound = work.round and not work.hidden and ${author}Id != ?1
    and not exists (select 1 from qc_decisions where targetId = work.id and qc_decisions.round = work.round)`;

/** Work that waits for this reviewer, oldest first. A decision made offline takes it off at once. */
export async function getQcQueue({ store, status }: Device): Promise<QueueItem[]> {
  const shared = 'work.id as id, work.round, work.regionId, outlets.name as outletName, submittedAt';
  const rows = await store.select<Omit<QueueItem, 'flags' | 'photo'> & { flags: string; photo: string | null }>(
    `select 'job' as targetType, ${shared}, work.round - firstRound + 1 as attempt, jobType, assigneeName as authorName, flags, ${photoWhere("jobId = work.id and kind in ('photo', 'after')")} as photo ${waitingIn('jobs', 'assignee')}
     union all
     select 'material', ${shared}, work.round, null, submitterName, '[]', ${photoWhere('id = work.photoId')} ${waitingIn('material_submissions', 'submitter')}
     order by submittedAt, id`,
    status.get().user.id,
  );
  return rows.map((row) => ({ ...row, flags: JSON.parse(row.flags), photo: JSON.parse(row.photo ?? 'null') }));
}

export function observeQcQueue(device: Device): Live<QueueItem[]> {
  return device.store.observe(['jobs', 'material_submissions', 'outlets', 'qc_decisions'], () => getQcQueue(device));
}

/** `flag` is a flag's code, `any` for work with some flag, or null for all work. */
export type QueueFilter = { regionId: string | null; flag: string | null };

export const filterQueue = (items: readonly QueueItem[], { regionId, flag }: QueueFilter): QueueItem[] =>
  items.filter(
    (item) =>
      (!regionId || item.regionId === regionId) &&
      (!flag || item.flags.some(({ code }) => flag === 'any' || flag === code)),
  );

/** `clash` is set while the approval's change to the equipment is held. */
export type DecidedJob = Pick<Job, 'id' | 'jobType' | 'status'> & {
  outletName: string;
  authorName: string;
  decidedAt: number;
  clash: Clash | null;
  syncState: SyncState;
};

/** The last days' decisions on jobs, latest first, those that the server has yet to hear of included. */
export function observeDecidedJobs({ store }: Device): Live<DecidedJob[]> {
  return store.observe(['jobs', 'qc_decisions', 'refusals'], () =>
    store.select<DecidedJob>(
      `select jobs.id, jobType, coalesce(own.decision, status) as status, outlets.name as outletName,
              assigneeName as authorName, coalesce(own.decidedAt, jobs.decidedAt) as decidedAt,
              case when effect ->> 'state' = 'held' then effect ->> 'clash' end as clash,
              coalesce(syncState, 'synced') as syncState
       from jobs join outlets on outlets.id = outletId left join (${UNSENT_WORK}) as unsent on unsent.id = jobs.id
       left join qc_decisions as own on status = 'submitted' and own.targetId = jobs.id and own.round = jobs.round
       where (status in ('approved', 'returned') or own.id is not null) and not jobs.hidden
       group by jobs.id order by decidedAt desc`,
    ),
  );
}

/** Where this reviewer stands with one round: what they have written, what they decided, and whether that is sent. */
export type Review = { draft: ReviewDraft; decision: QcDecision | null; syncState: SyncState };

/** It does not follow the draft, which its screen holds while it is being typed. */
export function observeReview(device: Device, targetId: string, round: number): Live<Review> {
  const { store } = device;
  return store.observe(['qc_decisions', 'refusals'], async () => {
    const [draft, [decision = null], [unsent]] = await Promise.all([
      readReviewDraft(device, targetId, round),
      store.select<QcDecision>('select * from qc_decisions where targetId = ? and round = ?', targetId, round),
      store.select<{ syncState: SyncState }>(`select syncState from (${UNSENT_WORK}) where id = ?`, targetId),
    ]);
    return { draft, decision, syncState: unsent?.syncState ?? 'synced' };
  });
}

export function observeRegions({ store }: Device): Live<Region[]> {
  return store.observe(['regions'], () =>
    store.select<Region>('select id, name from regions where not hidden order by name'),
  );
}

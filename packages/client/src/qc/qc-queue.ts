import type { Flag, JobType, Region } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';

export type QueueItem = {
  targetType: 'job' | 'material';
  id: string;
  jobType: JobType | null;
  round: number;
  regionId: string;
  outletName: string;
  authorName: string;
  submittedAt: number;
  flags: Flag[];
};

/** Work that waits for this reviewer, oldest first. A decision made offline takes it off at once. */
export async function getQcQueue({ store, status }: Device): Promise<QueueItem[]> {
  const rows = await store.select<Omit<QueueItem, 'flags'> & { flags: string }>(
    `select 'job' as targetType, jobs.id, jobType, round, jobs.regionId, outlets.name as outletName, assigneeName as authorName, submittedAt, flags
     from jobs join outlets on outlets.id = outletId
     where status = 'submitted' and frozenRound = round and not jobs.hidden and assigneeId != ?
       and not exists (select 1 from qc_decisions where targetId = jobs.id and qc_decisions.round = jobs.round)
     order by submittedAt, jobs.id`,
    status.get().user.id,
  );
  return rows.map((row) => ({ ...row, flags: JSON.parse(row.flags) }));
}

export function observeQcQueue(device: Device): Live<QueueItem[]> {
  return device.store.observe(['jobs', 'outlets', 'qc_decisions'], () => getQcQueue(device));
}

export function observeRegions({ store }: Device): Live<Region[]> {
  return store.observe(['regions'], () =>
    store.select<Region>('select id, name from regions where not hidden order by name'),
  );
}

import type { Job, JobType, Status } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';
import { type SyncState, UNSENT_WORK } from '../sync/unsent.ts';

export const JOB_TABS = ['assigned', 'drafts', 'submitted', 'returned'] as const;
export type JobTab = (typeof JOB_TABS)[number];

export const TAB_OF: Record<Status, JobTab> = {
  assigned: 'assigned',
  draft: 'drafts',
  submitted: 'submitted',
  approved: 'submitted',
  cancelled: 'submitted',
  returned: 'returned',
};

export type JobListItem = Pick<
  Job,
  'id' | 'outletId' | 'jobType' | 'status' | 'scheduledDate' | 'qcRemark' | 'problem' | 'updatedAt'
> & {
  outletName: string;
  outletCode: string;
  addressText: string;
  serial: string | null;
  syncState: SyncState;
};

/** All of the user's jobs, soonest first. */
export function observeJobList({ store, status }: Device): Live<JobListItem[]> {
  return store.observe(['jobs', 'outlets', 'equipment', 'files', 'refusals'], () =>
    store.select<JobListItem>(
      `select jobs.id, jobs.outletId, jobType, jobs.status, scheduledDate, qcRemark, problem, updatedAt, outlets.name as outletName, outlets.code as outletCode,
         addressText, serial, coalesce(syncState, 'synced') as syncState
       from jobs join outlets on outlets.id = jobs.outletId left join equipment on equipment.id = equipmentId
       left join (${UNSENT_WORK}) as unsent on unsent.id = jobs.id
       where assigneeId = ? and not jobs.hidden order by scheduledDate, outlets.name, jobs.id`,
      status.get().user.id,
    ),
  );
}

/** Done in memory: SQLite folds only ASCII case, and typing must not wait for the database. */
export function filterJobs(
  jobs: readonly JobListItem[],
  { search, jobType }: { search: string; jobType: JobType | null },
): JobListItem[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  return jobs.filter((job) => {
    if (jobType && job.jobType !== jobType) return false;
    const text =
      words.length > 0
        ? `${job.outletName} ${job.outletCode} ${job.addressText} ${job.serial ?? ''}`.toLowerCase()
        : '';
    return words.every((word) => text.includes(word));
  });
}

import { type BulkOutcome, type JobChange, JobFilter } from '@field-service/domain';
import * as v from 'valibot';
import { todayOf } from '../calendar.ts';
import { chunksOf } from '../database/chunks.ts';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { requireTechnicians } from '../users/users.ts';
import { cancelJob, reassignJob, rescheduleJob } from './assignment.ts';
import { readSelection } from './bulk-selection.ts';
import { queryJobs } from './job-list.ts';
import { findJob } from './job-rows.ts';

function apply(tx: Tx, actorId: string, job: JobRow, change: JobChange): Promise<JobRow> {
  if (change.action === 'reassign') return reassignJob(tx, actorId, job, change.assigneeId);
  if (change.action === 'reschedule') return rescheduleJob(tx, actorId, job, change.scheduledDate);
  return cancelJob(tx, actorId, job);
}

/** Changes what may be changed, in many short writes, and names the rest. */
export async function changeJobs(services: Services, actorId: string, change: JobChange): Promise<BulkOutcome> {
  const { db, write } = services;
  if (change.action === 'reassign') await requireTechnicians(db, [change.assigneeId]);
  const today = todayOf(services);
  const chosen = await ('ids' in change.jobs
    ? readSelection(queryJobs(db, v.parse(JobFilter, {}), today).where('id', 'in', change.jobs.ids), change.jobs.ids)
    : readSelection(queryJobs(db, change.jobs.filter, today), null));
  const outcome: BulkOutcome = { done: 0, unchanged: 0, skipped: [] };
  for (const chunk of chunksOf(chosen, 100)) {
    await write(async (tx) => {
      for (const { id, outletName } of chunk) {
        const job = (await findJob(tx.db, id)) as JobRow;
        try {
          outcome[(await apply(tx, actorId, job, change)) === job ? 'unchanged' : 'done'] += 1;
        } catch (error) {
          // A job is refused before anything of it is written, so the rest of the write stands.
          if (!(error instanceof Refusal)) throw error;
          outcome.skipped.push({ id, name: outletName, reason: error.message });
        }
      }
    });
  }
  return outcome;
}

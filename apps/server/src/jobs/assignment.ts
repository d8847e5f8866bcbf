import { isEditable, isWaitingForQc, termsOf } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import { recordDeparture } from '../sync/departures.ts';
import { concernsReviewers } from '../sync/scope.ts';
import { saveJob } from './job-rows.ts';
import { keepLateWork } from './late-work.ts';
import { readStoredAnswers } from './stored-answers.ts';

/** Operations may change only work that nobody has handed in. */
function requireOpen(job: JobRow, change: string): void {
  if (!isEditable(job)) throw new Refusal(409, 'job_closed', `A job that is ${job.status} cannot be ${change}.`);
}

export async function reassignJob(tx: Tx, actorId: string | null, job: JobRow, assigneeId: string): Promise<JobRow> {
  if (job.assigneeId === assigneeId) return job;
  requireOpen(job, 'reassigned');
  return handOver(tx, actorId, job, assigneeId);
}

/** The new assignee starts an empty round, so that nobody submits another's evidence. */
export async function handOver(
  tx: Tx,
  actorId: string | null,
  job: JobRow,
  assigneeId: string,
  round = job.round + 1,
  wasReturned = job.round <= job.frozenRound && !isWaitingForQc(job),
): Promise<JobRow> {
  if (concernsReviewers(job)) await recordDeparture(tx, `reviewers:${job.regionId}`, 'jobs', job.id);
  // A round that QC has returned is on the record already.
  if (job.answers !== '{}' && !wasReturned)
    await keepLateWork(tx, job, {
      ...termsOf(job),
      authorId: job.assigneeId,
      reason: 'reassigned',
      answers: readStoredAnswers(job),
      submittedAt: job.status === 'submitted' ? job.submittedAt : null,
    });
  await recordDeparture(tx, `user:${job.assigneeId}`, 'jobs', job.id);
  await audit(tx, [
    {
      outletId: job.outletId,
      actorId,
      action: 'job.reassigned',
      targetId: job.id,
      detail: { from: job.assigneeId, to: assigneeId, round },
    },
  ]);
  return saveJob(tx, job, {
    ...job,
    assigneeId,
    formerAssignees: JSON.stringify([...new Set([...JSON.parse(job.formerAssignees), job.assigneeId])]),
    status: 'assigned',
    round,
    firstRound: round,
    currentStep: 0,
    answers: '{}',
    returnedAnswers: null,
    effect: null,
    decidedAt: null,
    flags: '[]',
    fieldNotes: '{}',
    qcRemark: null,
    problem: null,
    submittedAt: null,
    submittedFrom: null,
    updatedAt: tx.now,
  });
}

export async function cancelJob(tx: Tx, actorId: string | null, job: JobRow): Promise<JobRow> {
  if (job.status === 'cancelled') return job;
  requireOpen(job, 'cancelled');
  return markCancelled(tx, actorId, job);
}

export async function markCancelled(tx: Tx, actorId: string | null, job: JobRow): Promise<JobRow> {
  await audit(tx, [{ outletId: job.outletId, actorId, action: 'job.cancelled', targetId: job.id }]);
  return saveJob(tx, job, { ...job, status: 'cancelled', decidedAt: tx.now, updatedAt: tx.now });
}

export async function rescheduleJob(
  tx: Tx,
  actorId: string | null,
  job: JobRow,
  scheduledDate: string,
): Promise<JobRow> {
  if (job.scheduledDate === scheduledDate) return job;
  requireOpen(job, 'rescheduled');
  const detail = { from: job.scheduledDate, to: scheduledDate };
  await audit(tx, [{ outletId: job.outletId, actorId, action: 'job.rescheduled', targetId: job.id, detail }]);
  return saveJob(tx, job, { ...job, scheduledDate, updatedAt: tx.now });
}

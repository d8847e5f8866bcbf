import { isEditable, type Outlet, type VisibleForm, visibleForm } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { changedColumns } from '../audit/differences.ts';
import { inserterOf, prepared } from '../database/prepared.ts';
import type { Db, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { followJob } from '../messages/conversations.ts';
import { leaveReviewers } from '../sync/departures.ts';
import { assignmentOf, isSameAssignment } from '../sync/seal.ts';
import { announce } from '../sync/work-source.ts';
import { getSteps, type TemplateRef } from '../templates/templates.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

const selectJob = prepared((db, id: string) => db.selectFrom('jobs').selectAll().where('id', '=', id));
const updateJob = prepared((db, { id, ...columns }: Partial<JobRow>) =>
  db
    .updateTable('jobs')
    .set(columns)
    .where('id', '=', id as string),
);
const insertJobs = inserterOf('jobs');

export async function findJob(db: Db, id: string): Promise<JobRow | undefined> {
  return (await selectJob(db, id)).rows[0];
}

export async function getForm(db: Db, job: JobRow, answers = readStoredAnswers(job)): Promise<VisibleForm> {
  return visibleForm(await getSteps(db, job.templateId), valuesOf(answers));
}

/** Open work is counted by day, so that what is overdue can be told; the rest by month. */
function tallyJob(tx: Tx, job: JobRow, by: number): void {
  const period = isEditable(job) ? job.scheduledDate : job.scheduledDate.slice(0, 7);
  tx.tally({ regionId: job.regionId, subject: job.jobType, status: job.status, period }, by);
}

export type NewJob = {
  id: string;
  outlet: Pick<Outlet, 'id' | 'regionId'>;
  template: TemplateRef;
  equipmentId: string | null;
  assigneeId: string;
  scheduledDate: string;
};

export async function createJobs(tx: Tx, actorId: string | null, jobs: readonly NewJob[]): Promise<JobRow[]> {
  const rows = jobs.map(
    ({ id, outlet, template, equipmentId, assigneeId, scheduledDate }): JobRow => ({
      id,
      equipmentId,
      assigneeId,
      scheduledDate,
      jobType: template.jobType,
      templateId: template.id,
      templateVersion: template.version,
      outletId: outlet.id,
      regionId: outlet.regionId,
      status: 'assigned',
      round: 1,
      firstRound: 1,
      frozenRound: 0,
      currentStep: 0,
      submittedAt: null,
      submittedFrom: null,
      clockOffsetMs: 0,
      queuedAt: null,
      decidedAt: null,
      approvedOn: null,
      qcRemark: null,
      problem: null,
      faults: null,
      givenAt: 0,
      flags: '[]',
      fieldNotes: '{}',
      answers: '{}',
      returnedAnswers: null,
      effect: null,
      revs: '[]',
      formerAssignees: '[]',
      createdBy: actorId,
      createdAt: tx.now,
      updatedAt: tx.now,
      seq: tx.nextSeq(),
      reviewSeq: null,
    }),
  );
  await insertJobs(tx.db, rows);
  await audit(
    tx,
    rows.map(({ id, outletId, jobType, templateVersion, assigneeId, scheduledDate }) => ({
      outletId,
      actorId,
      action: 'job.created',
      targetId: id,
      detail: { jobType, templateVersion, assigneeId, scheduledDate },
    })),
  );
  for (const job of rows) tallyJob(tx, job, 1);
  for (const assigneeId of new Set(rows.map((job) => job.assigneeId))) tx.notify(`user:${assigneeId}`);
  return rows;
}

/** Stores a changed job, and has it sent again to everyone whom it concerns, even if nothing differs. */
export async function saveJob(tx: Tx, before: JobRow, changed: JobRow): Promise<JobRow> {
  if (
    before.assigneeId !== changed.assigneeId ||
    before.outletId !== changed.outletId ||
    before.regionId !== changed.regionId
  )
    await followJob(tx, changed);
  if (before.regionId !== changed.regionId) await leaveReviewers(tx, 'jobs', before);
  const after = announce(tx, before, changed, changed.assigneeId);
  if (changed.givenAt === before.givenAt && !isSameAssignment(assignmentOf(before), assignmentOf(changed)))
    after.givenAt = after.seq;
  await updateJob(
    tx.db,
    Object.fromEntries(['id' as const, ...changedColumns(before, after)].map((column) => [column, after[column]])),
  );
  tallyJob(tx, before, -1);
  tallyJob(tx, after, 1);
  return after;
}

/** Whether a job is or ever was this user's. What they sent about it while offline is always taken in. */
export const hasHeld = (job: Pick<JobRow, 'assigneeId' | 'formerAssignees'>, userId: string): boolean =>
  job.assigneeId === userId || JSON.parse(job.formerAssignees).includes(userId);

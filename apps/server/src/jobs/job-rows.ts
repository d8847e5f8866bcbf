import { type Outlet, type VisibleForm, visibleForm } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Db, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { concernsReviewers } from '../sync/scope.ts';
import { getSteps, type TemplateRef } from '../templates/templates.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

export function findJob(db: Db, id: string): Promise<JobRow | undefined> {
  return db.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function getForm(db: Db, job: JobRow): Promise<VisibleForm> {
  return visibleForm(await getSteps(db, job.templateId), valuesOf(readStoredAnswers(job)));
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
    ({ outlet, template, ...job }): JobRow => ({
      ...job,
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
      qcRemark: null,
      problem: null,
      flags: '[]',
      fieldNotes: '{}',
      answers: '{}',
      returnedAnswers: null,
      revs: '{}',
      formerAssignees: '[]',
      createdBy: actorId,
      createdAt: tx.now,
      updatedAt: tx.now,
      seq: tx.nextSeq(),
      reviewSeq: null,
    }),
  );
  for (const chunk of chunksOf(rows)) await tx.db.insertInto('jobs').values(chunk).execute();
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
  for (const assigneeId of new Set(rows.map((job) => job.assigneeId))) tx.notify(`user:${assigneeId}`);
  return rows;
}

/** Stores a changed job, and has it sent again to everyone whom it concerns, even if nothing differs. */
export async function saveJob(tx: Tx, before: JobRow, changed: JobRow): Promise<JobRow> {
  const seq = tx.nextSeq();
  const forReviewers = concernsReviewers(before) || concernsReviewers(changed);
  const after: JobRow = { ...changed, seq, reviewSeq: forReviewers ? seq : changed.reviewSeq };
  const differences = Object.fromEntries(
    Object.entries(after).filter(([column, value]) => before[column as keyof JobRow] !== value),
  );
  await tx.db.updateTable('jobs').set(differences).where('id', '=', after.id).execute();
  tx.notify(`user:${after.assigneeId}`);
  if (forReviewers) tx.notify(`reviewers:${after.regionId}`);
  return after;
}

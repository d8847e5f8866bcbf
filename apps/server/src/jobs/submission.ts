import {
  answerByRole,
  canReopen,
  checkForm,
  describeFault,
  type FieldDef,
  flagsOf,
  listedMediaIds,
  mediaIdsOf,
  pointOf,
  readValue,
  type SubmissionFault,
  termsOf,
  type VisibleForm,
  type VisitFacts,
} from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { changedColumns } from '../audit/differences.ts';
import type { Db, JobRow, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findMedia, toAuditedFile } from '../files/media-rows.ts';
import { previewEffect } from '../lifecycle/planning.ts';
import { applyHeldDecision } from '../qc/decisions.ts';
import { queuePhotoCheck } from '../qc/reused-photos.ts';
import { findJob, getForm, saveJob } from './job-rows.ts';
import { closeSentAgain } from './late-work.ts';
import { jobReview } from './review.ts';
import { readStoredAnswers, type StoredAnswers } from './stored-answers.ts';

const MOST_FAULTS_TOLD = 3;

/** Why a submission cannot go to QC: in English, and as codes for a phone to word. */
function findProblem(job: JobRow, form: VisibleForm, media: MediaRow[]): Pick<JobRow, 'problem' | 'faults'> | null {
  const told = (problem: string, faults: SubmissionFault[]) => ({ problem, faults: JSON.stringify(faults) });
  const faults = checkForm(form).slice(0, MOST_FAULTS_TOLD);
  if (faults.length > 0)
    return told(
      faults.map(describeFault).join(' '),
      faults.map(({ field, code, limit }) => ({ fieldKey: field.key, code, limit })),
    );
  const byId = new Map(media.map((item) => [item.id, item]));
  const misfit = form.fields.find((field) =>
    mediaIdsOf(field, form.answers[field.key]).some((id) => {
      const item = byId.get(id);
      return item && (item.jobId !== job.id || item.ownerId !== job.assigneeId || !isOfKind(item, field));
    }),
  );
  if (!misfit) return null;
  const fault = { fieldKey: misfit.key, code: 'wrong_file' };
  return told(`"${misfit.label.en}" lists a file that was not captured for it.`, [fault]);
}

const isOfKind = ({ kind }: MediaRow, field: FieldDef): boolean =>
  kind === 'voice' || kind === 'signature'
    ? field.kind === kind
    : field.kind === 'photo' || field.kind === 'before_after';

async function getFacts(db: Db, job: JobRow, form: VisibleForm): Promise<VisitFacts> {
  const destinationId = readValue('outlet', answerByRole(form, 'destination'));
  const outlets = await db
    .selectFrom('outlets')
    .select(['id', 'lat', 'lng', 'accuracyM'])
    .select(({ selectFrom }) =>
      selectFrom('outlets as known')
        .select('known.name')
        .whereRef('known.id', '=', 'outlets.duplicateOf')
        .where('outlets.visits', '=', '[]')
        .as('duplicateOf'),
    )
    .where('id', 'in', [job.outletId, destinationId ?? job.outletId])
    .execute();
  const unit = job.equipmentId
    ? await db.selectFrom('equipment').select('serial').where('id', '=', job.equipmentId).executeTakeFirst()
    : undefined;
  const outlet = outlets.find(({ id }) => id === job.outletId);
  return {
    outlet: pointOf(outlet),
    pinAccuracyM: outlet?.accuracyM ?? null,
    destination: pointOf(outlets.find(({ id }) => id === destinationId)),
    serial: unit?.serial ?? null,
    clockOffsetMs: job.clockOffsetMs,
    duplicateOf: outlet?.duplicateOf ?? null,
  };
}

/** What the caller has at hand of the changed job, and so need not be read again. */
type AtHand = { answers?: StoredAnswers; declared?: MediaRow[] };

/** An invalid submission becomes a draft again; a valid one enters the QC Queue once its files are stored. */
async function judge(
  tx: Tx,
  job: JobRow,
  { answers = readStoredAnswers(job), declared = [] }: AtHand,
): Promise<JobRow> {
  const form = await getForm(tx.db, job, answers);
  const needed = new Set(listedMediaIds(form.fields, form.answers));
  const atHand = declared.filter(({ id }) => needed.has(id));
  const media = atHand.length === needed.size ? atHand : await findMedia(tx.db, [...needed]);
  const problem = findProblem(job, form, media);
  if (problem) return { ...job, status: 'draft', ...problem };
  if (media.filter((item) => item.storedAt !== null).length < needed.size) return job;

  const flags = flagsOf(form, await getFacts(tx.db, job, form));
  const files = media.map(toAuditedFile);
  // This entry is the lasting record of the round: later rounds overwrite the job's own answers.
  const detail = {
    round: job.round,
    ...termsOf(job),
    submittedAt: job.submittedAt,
    answers,
    files,
    flags,
  };
  await audit(tx, [
    { outletId: job.outletId, actorId: job.assigneeId, action: 'job.queued', targetId: job.id, detail },
  ]);
  if (media.length > 0) await queuePhotoCheck(tx, job.id);
  const effect = JSON.stringify(await previewEffect(tx, job, form));
  return { ...job, effect, frozenRound: job.round, queuedAt: tx.now, flags: JSON.stringify(flags), updatedAt: tx.now };
}

/** Saves a job, first taking a submission as far towards QC as it can go. `resend` saves even an unchanged one. */
export async function settleJob(
  tx: Tx,
  before: JobRow,
  changed: JobRow,
  { resend, ...atHand }: AtHand & { resend?: boolean } = {},
): Promise<JobRow> {
  const job = canReopen(changed) ? await judge(tx, changed, atHand) : changed;
  const differs = changedColumns(before, job).length > 0;
  if (!differs && !resend) return before;
  const saved = await saveJob(tx, before, differs ? { ...job, updatedAt: tx.now } : job);
  if (tx.restored && saved.frozenRound > before.frozenRound) {
    await closeSentAgain(tx, saved);
    await applyHeldDecision(tx, jobReview, saved);
  }
  return saved;
}

export async function onJobFileStored(tx: Tx, jobId: string): Promise<void> {
  const job = await findJob(tx.db, jobId);
  if (job) await settleJob(tx, job, job);
}

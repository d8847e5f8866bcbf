import {
  Answer,
  haveSameTerms,
  INVALID_SUBMISSION,
  MediaItem,
  PushedJob,
  type Rejection,
  rejectionFor,
  termsOf,
  type User,
} from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { JobRow, LateWorkRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { declareMedia } from '../files/media-rows.ts';
import { worksIn } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor, rowsOf } from '../sync/push-unit.ts';
import { assignmentOf, sealJob } from '../sync/seal.ts';
import { getSteps } from '../templates/templates.ts';
import { claimJob, restoreAssignment } from './adoption.ts';
import { findJob } from './job-rows.ts';
import { requireTerms } from './job-terms.ts';
import { keepLateWork } from './late-work.ts';
import { mergeEdits } from './merge.ts';
import { settleJob } from './submission.ts';

function whyLate(job: JobRow, user: User, rounds: number[]): LateWorkRow['reason'] {
  if (job.assigneeId !== user.id || rounds.some((round) => round < job.firstRound)) return 'reassigned';
  if (job.status !== 'cancelled') return 'in_review';
  return job.createdBy === user.id && !worksIn(user, job.regionId) ? 'left_region' : 'cancelled';
}

/** Takes in one job's pushed rows, all or none. */
export async function acceptJob(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const { user, clockOffsetMs } = unit;
  const state = rowsOf(unit, 'jobs', PushedJob).at(-1);
  const answers = rowsOf(unit, 'answers', Answer);
  const media = rowsOf(unit, 'media_items', MediaItem);
  const filled = [...answers, ...media];
  const hasWork = filled.length > 0 || state?.status === 'draft' || state?.status === 'submitted';
  const { job: stored, terms, lost } = await claimJob(tx, unit, state, hasWork);
  const onOtherTerms = !haveSameTerms(stored, terms);
  if (onOtherTerms && hasWork) await requireTerms(tx.db, terms);

  const steps = filled.length > 0 ? await getSteps(tx.db, terms.templateId) : [];
  const keys = new Set(steps.flatMap((step) => step.fields.map((field) => field.key)));
  const stray = filled.find(({ fieldKey }) => !keys.has(fieldKey));
  if (stray) throw refusalFor('unknown_field', { fieldKey: stray.fieldKey });
  const declared = await declareMedia(tx, user, media);

  const { job, standing, losers, late, superseded } = mergeEdits(
    stored,
    { authorId: user.id, state, answers, clockOffsetMs, onOtherTerms },
    tx.now,
  );
  const reason = whyLate(
    job,
    user,
    [...answers, ...(state ? [state] : [])].map(({ round }) => round),
  );
  if (Object.keys(late.answers).length > 0 || late.submittedAt !== null)
    await keepLateWork(tx, job, { ...late, ...termsOf(terms), authorId: user.id, reason });
  if (losers.length > 0)
    await audit(tx, [
      {
        outletId: job.outletId,
        actorId: user.id,
        action: 'job.answers_superseded',
        targetId: job.id,
        detail: { losers },
      },
    ]);
  // A phone keeps its unsent row against a pull, so whenever that is not what stands it must be sent the job again.
  const outOfStep =
    superseded.length > 0 ||
    (state !== undefined && (state.status !== job.status || state.round !== job.round)) ||
    (typeof state?.seal === 'string' && state.seal !== sealJob(unit.install, assignmentOf(job)));
  const saved = await settleJob(tx, stored, job, {
    resend: outOfStep && job.assigneeId === user.id,
    answers: standing,
    declared,
  });
  // Read afresh, since a decision that was waiting for this round may have changed the job.
  if (lost) await restoreAssignment(tx, (await findJob(tx.db, job.id)) as JobRow, lost);

  const rejection = rejectionFor(reason === 'in_review' ? 'other_version' : reason);
  // A phone that sends its job as cancelled, as it does to a restored server, has been told already.
  const news = tx.restored && state?.status === 'cancelled' ? [] : superseded;
  const rejected: Rejection[] = news.map((row) => ({ ...row, ...rejection }));
  if (state?.status === 'submitted' && saved.status === 'draft' && saved.problem && reason !== 'reassigned') {
    const detail = { faults: JSON.parse(saved.faults ?? '[]') };
    const error = INVALID_SUBMISSION;
    rejected.push({ table: 'jobs', id: job.id, error, reason: error, detail, message: saved.problem });
  }
  return rejected;
}

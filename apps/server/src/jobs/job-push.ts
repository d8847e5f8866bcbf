import { Answer, INVALID_SUBMISSION, MediaItem, PushedJob, type Rejection, SUPERSEDED } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { LateWorkRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { declareMedia } from '../files/media-rows.ts';
import { Refusal } from '../refusal.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { getSteps } from '../templates/templates.ts';
import { claimJob } from './adoption.ts';
import { keepLateWork } from './late-work.ts';
import { mergeEdits } from './merge.ts';
import { settleJob } from './submission.ts';

const WHY_LATE: Record<LateWorkRow['reason'], string> = {
  reassigned: 'This job was given to someone else. Your work is kept for operations.',
  cancelled: 'This job was cancelled. Your work is kept for operations.',
  in_review: 'Another version of this job stands. Yours is kept on the record.',
};

/** Takes in one job's pushed rows, all or none. */
export async function acceptJob(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const { user } = unit;
  const state = rowsOf(unit, 'jobs', PushedJob).at(-1);
  const answers = rowsOf(unit, 'answers', Answer);
  const stored = await claimJob(tx, unit, state);

  const keys = new Set(
    (await getSteps(tx.db, stored.templateId)).flatMap((step) => step.fields.map((field) => field.key)),
  );
  const stray = answers.find((answer) => !keys.has(answer.fieldKey));
  if (stray) throw new Refusal(400, 'invalid', `This job's form has no field "${stray.fieldKey}".`);
  const declared = await declareMedia(tx, user, rowsOf(unit, 'media_items', MediaItem));

  const { job, standing, losers, late, superseded } = mergeEdits(
    stored,
    { authorId: user.id, state, answers, clockOffsetMs: unit.clockOffsetMs },
    tx.now,
  );
  const wasReassigned =
    job.assigneeId !== user.id || [state, ...answers].some((row) => row && row.round < job.firstRound);
  const reason = wasReassigned ? 'reassigned' : job.status === 'cancelled' ? 'cancelled' : 'in_review';
  if (Object.keys(late.answers).length > 0 || late.submittedAt !== null)
    await keepLateWork(tx, job, { ...late, authorId: user.id, reason });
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
  // A phone keeps its unsent status against a pull, so whenever that is not what stands it must be sent the job again.
  const outOfStep =
    superseded.length > 0 || (state !== undefined && (state.status !== job.status || state.round !== job.round));
  const saved = await settleJob(tx, stored, job, {
    resend: outOfStep && job.assigneeId === user.id,
    answers: standing,
    declared,
  });

  const rejected = superseded.map((row) => ({ ...row, error: SUPERSEDED, message: WHY_LATE[reason] }));
  if (state?.status === 'submitted' && saved.status === 'draft' && saved.problem && !wasReassigned) {
    rejected.push({ table: 'jobs', id: job.id, error: INVALID_SUBMISSION, message: saved.problem });
  }
  return rejected;
}

import { randomUUID } from 'node:crypto';
import { beats, haveSameTerms, type Terms, termsOf } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db, JobRow, LateWorkRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { readStoredAnswers, type StoredAnswers, writeStoredAnswers } from './stored-answers.ts';

export type LateWork = Terms & Pick<LateWorkRow, 'authorId' | 'reason' | 'submittedAt'> & { answers: StoredAnswers };

/** What an author had sent in time: the job's own answers, or if it has left them, their last round that reached QC. */
async function findSentInTime(db: Db, job: JobRow, late: LateWork): Promise<StoredAnswers> {
  if (job.assigneeId === late.authorId && job.answers !== '{}')
    return haveSameTerms(job, late) ? readStoredAnswers(job) : {};
  const round = await db
    .selectFrom('audit_log')
    .select('detail')
    .where('targetId', '=', job.id)
    .where('action', '=', 'job.queued')
    .where('actorId', '=', late.authorId)
    .where('chain', '=', late.outletId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const frozen = round && JSON.parse(round.detail);
  return frozen?.templateId === late.templateId ? frozen.answers : {};
}

/**
 * Keeps work that can no longer change its job, under the terms that it was done on. It is gathered by author on top
 * of what they had sent in time, so that operations find a whole form, which they can send on to QC.
 */
export async function keepLateWork(tx: Tx, job: JobRow, late: LateWork): Promise<void> {
  const { authorId, reason } = late;
  const earlier = await tx.db
    .selectFrom('late_work')
    .selectAll()
    .where('jobId', '=', job.id)
    .where('authorId', '=', authorId)
    .orderBy('updatedAt', 'desc')
    .execute();
  const kept = earlier.find((work) => haveSameTerms(work, late));
  const answers = kept ? readStoredAnswers(kept) : await findSentInTime(tx.db, job, late);
  for (const [key, answer] of Object.entries(late.answers)) {
    const current = answers[key];
    if (!current || beats(answer, current)) answers[key] = answer;
  }
  const open = kept?.state === 'open' ? kept : undefined;
  const row = {
    reason,
    answers: writeStoredAnswers(answers),
    submittedAt: late.submittedAt ?? open?.submittedAt ?? null,
    updatedAt: tx.now,
  };
  if (open) await tx.db.updateTable('late_work').set(row).where('id', '=', open.id).execute();
  else
    await tx.db
      .insertInto('late_work')
      .values({ ...row, ...termsOf(late), id: randomUUID(), jobId: job.id, authorId, state: 'open' })
      .execute();
  await audit(tx, [
    { outletId: job.outletId, actorId: authorId, action: 'job.late_work', targetId: job.id, detail: late },
  ]);
}

/**
 * Late work that is sent to QC has its answers stamped with this and its id, as their device. A restored server then
 * does not take them for repeats of the late work, and can tell which late work they were.
 */
export const LATE_DEVICE = 'late-';

/** Closes the late work that a round was made from, which a restore has opened again. */
export async function closeSentAgain({ db, now }: Tx, job: JobRow): Promise<void> {
  const marked = Object.values(readStoredAnswers(job)).find(({ deviceId }) => deviceId.startsWith(LATE_DEVICE));
  if (!marked) return;
  await db
    .updateTable('late_work')
    .set({ state: 'sent', updatedAt: now })
    .where('id', '=', marked.deviceId.slice(LATE_DEVICE.length))
    .where('authorId', '=', job.assigneeId)
    .where('state', '=', 'open')
    .execute();
}

/** An author's late work on those of these jobs that are cancelled, oldest first. */
export async function findLateWorkOfCancelled(db: Db, jobs: JobRow[], authorId: string): Promise<LateWorkRow[]> {
  const ids = jobs.filter(({ status }) => status === 'cancelled').map(({ id }) => id);
  if (ids.length === 0) return [];
  return db
    .selectFrom('late_work')
    .selectAll()
    .where('jobId', 'in', ids)
    .where('authorId', '=', authorId)
    .orderBy('updatedAt')
    .execute();
}

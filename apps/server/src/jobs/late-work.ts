import { randomUUID } from 'node:crypto';
import { beats } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { JobRow, LateWorkRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { readStoredAnswers, type StoredAnswers } from './stored-answers.ts';

export type LateWork = Pick<LateWorkRow, 'authorId' | 'reason' | 'submittedAt'> & { answers: StoredAnswers };

/**
 * Keeps work that can no longer change its job. It is gathered by author on top of what they had sent in
 * time, so that operations find a whole form, which they can send on to QC.
 */
export async function keepLateWork(tx: Tx, job: JobRow, late: LateWork): Promise<void> {
  const { authorId, reason } = late;
  const kept = await tx.db
    .selectFrom('late_work')
    .selectAll()
    .where('jobId', '=', job.id)
    .where('authorId', '=', authorId)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const answers = kept ? readStoredAnswers(kept) : job.assigneeId === authorId ? readStoredAnswers(job) : {};
  for (const [key, answer] of Object.entries(late.answers)) {
    const current = answers[key];
    if (!current || beats(answer, current)) answers[key] = answer;
  }
  const open = kept?.state === 'open' ? kept : undefined;
  const row = {
    reason,
    answers: JSON.stringify(answers),
    submittedAt: late.submittedAt ?? open?.submittedAt ?? null,
    updatedAt: tx.now,
  };
  if (open) await tx.db.updateTable('late_work').set(row).where('id', '=', open.id).execute();
  else
    await tx.db
      .insertInto('late_work')
      .values({ ...row, id: randomUUID(), jobId: job.id, authorId, state: 'open' })
      .execute();
  await audit(tx, [
    { outletId: job.outletId, actorId: authorId, action: 'job.late_work', targetId: job.id, detail: late },
  ]);
}

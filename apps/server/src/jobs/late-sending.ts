import { haveSameTerms, isWaitingForQc, mediaKey } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { idFrom } from '../database/lasting-id.ts';
import type { Db, JobRow, LateWorkRow, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { readWhole } from '../files/file-store.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { handOver } from './assignment.ts';
import { createJobs, findJob } from './job-rows.ts';
import { moveJob, requireTerms } from './job-terms.ts';
import { LATE_DEVICE } from './late-work.ts';
import { readStoredAnswers } from './stored-answers.ts';
import { settleJob } from './submission.ts';

/** The same evidence under new ids, since a file belongs to one job. */
async function copyEvidence(
  { db, files }: Services,
  late: LateWorkRow,
  jobId: string,
): Promise<{ media: MediaRow[]; answers: string }> {
  const own = await db
    .selectFrom('media_items')
    .selectAll()
    .where('jobId', '=', late.jobId)
    .where('ownerId', '=', late.authorId)
    .execute();
  const media: MediaRow[] = [];
  let { answers } = late;
  for (const item of own.filter(({ id }) => late.answers.includes(`\\"${id}\\"`))) {
    const bytes = await readWhole(files, item.remoteKey);
    if (!bytes) continue;
    const copy = { ...item, id: idFrom(jobId, item.id), jobId };
    await files.put(mediaKey(copy), bytes);
    media.push({ ...copy, remoteKey: mediaKey(copy) });
    answers = answers.replaceAll(`\\"${item.id}\\"`, `\\"${copy.id}\\"`);
  }
  return { media, answers };
}

async function createCopy(
  tx: Tx,
  actorId: string,
  { scheduledDate }: JobRow,
  id: string,
  late: LateWorkRow,
  media: MediaRow[],
): Promise<JobRow> {
  const { equipmentId, authorId: assigneeId } = late;
  const [copy] = await createJobs(tx, actorId, [
    { id, equipmentId, assigneeId, scheduledDate, ...(await requireTerms(tx.db, late)) },
  ]);
  if (media.length > 0) await tx.db.insertInto('media_items').values(media).execute();
  return copy as JobRow;
}

/**
 * Sends late work to QC under its author, or sets it aside, and returns the job that it now belongs to.
 * It takes its job back unless that has been handed in; then it becomes a job of its own.
 */
export async function settleLateWork(
  services: Services,
  actorId: string,
  id: string,
  action: 'send' | 'dismiss',
): Promise<string> {
  const find = (db: Db) => db.selectFrom('late_work').selectAll().where('id', '=', id).executeTakeFirst();
  const isTaken = ({ status }: JobRow): boolean => status === 'submitted' || status === 'approved';
  const seen = await find(services.db);
  if (!seen) throw new Refusal(404, 'not_found', 'There is no such late work.');
  const copyId = idFrom('late', id);
  const copies =
    action === 'send' && seen.state === 'open' && isTaken((await findJob(services.db, seen.jobId)) as JobRow);
  const copied = copies ? await copyEvidence(services, seen, copyId) : null;

  return services.write(async (tx) => {
    const late = (await find(tx.db)) as LateWorkRow;
    const job = (await findJob(tx.db, late.jobId)) as JobRow;
    const state = action === 'send' ? 'sent' : 'dismissed';
    if (late.state === state) return (await findJob(tx.db, copyId))?.id ?? job.id;
    if (late.state !== 'open') throw new Refusal(409, 'settled', `This work has already been ${late.state}.`);
    await tx.db.updateTable('late_work').set({ state, updatedAt: tx.now }).where('id', '=', id).execute();
    await audit(tx, [
      {
        outletId: job.outletId,
        actorId,
        action: `job.late_work_${state}`,
        targetId: job.id,
        detail: { authorId: late.authorId },
      },
    ]);
    if (action === 'dismiss') return job.id;
    if (late.answers !== seen.answers || isTaken(job) !== copies)
      throw new Refusal(409, 'changed', 'This job has just changed. Look again, then send it.');

    // The author's own earlier answers are part of this work already, and must not be kept as late work again.
    const held = job.assigneeId === late.authorId && haveSameTerms(job, late) ? { ...job, answers: '{}' } : job;
    const target = copied
      ? await createCopy(tx, actorId, job, copyId, late, copied.media)
      : await moveJob(tx, actorId, await handOver(tx, actorId, held, late.authorId), late);
    const answers = Object.entries(readStoredAnswers(copied ?? late)).map(([key, answer]) => [
      key,
      { ...answer, round: target.round, deviceId: LATE_DEVICE + id },
    ]);
    const settled = await settleJob(tx, target, {
      ...target,
      answers: JSON.stringify(Object.fromEntries(answers)),
      status: 'submitted',
      submittedAt: late.submittedAt ?? late.updatedAt,
    });
    if (settled.problem) throw new Refusal(409, 'incomplete', `This work is not complete. ${settled.problem}`);
    if (!isWaitingForQc(settled)) throw new Refusal(409, 'files_missing', 'Some of its files have not arrived yet.');
    return target.id;
  });
}

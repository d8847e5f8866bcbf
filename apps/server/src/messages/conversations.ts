import { jobConversationId, type User } from '@field-service/domain';
import type { ConversationRow, Db, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import type { Topic } from '../live/bus.ts';
import { recordDeparture } from '../sync/departures.ts';

export function findConversation(db: Db, id: string): Promise<ConversationRow | undefined> {
  return db.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst();
}

export function canSeeConversation(user: User, { memberId, regionId }: ConversationRow): boolean {
  return (
    user.role === 'ops' ||
    user.id === memberId ||
    (user.role === 'supervisor' && regionId !== null && user.regionIds.includes(regionId))
  );
}

export function notifyMembers(tx: Tx, { memberId, regionId }: ConversationRow, topic: Topic): void {
  tx.notify('ops', topic);
  tx.notify(`user:${memberId}`, topic);
  if (regionId) tx.notify(`reviewers:${regionId}`, topic);
}

export async function conversationOfJob(db: Db, job: JobRow): Promise<ConversationRow> {
  const { name } = await db
    .selectFrom('outlets')
    .select('name')
    .where('id', '=', job.outletId)
    .executeTakeFirstOrThrow();
  return {
    id: jobConversationId(job.id),
    jobId: job.id,
    jobType: job.jobType,
    title: name,
    memberId: job.assigneeId,
    regionId: job.regionId,
  };
}

/** A job's conversation goes with it to a new technician, outlet or region. */
export async function followJob(tx: Tx, job: JobRow): Promise<void> {
  const before = await findConversation(tx.db, jobConversationId(job.id));
  if (!before) return;
  const after = await conversationOfJob(tx.db, job);
  if (before.memberId !== after.memberId)
    await recordDeparture(tx, `user:${before.memberId}`, 'conversations', before.id);
  if (before.regionId !== after.regionId)
    await recordDeparture(tx, `reviewers:${before.regionId}`, 'conversations', before.id);
  await tx.db.updateTable('conversations').set(after).where('id', '=', before.id).execute();
  for (const { id } of await tx.db
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', before.id)
    .orderBy('position')
    .execute())
    await tx.db.updateTable('messages').set({ seq: tx.nextSeq() }).where('id', '=', id).execute();
  notifyMembers(tx, after, 'sync');
}

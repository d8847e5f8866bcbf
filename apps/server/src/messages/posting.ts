import {
  idOfKey,
  MediaItem,
  type Message,
  type OutgoingMessage,
  type Rejection,
  type User,
} from '@field-service/domain';
import type { ConversationRow, Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { declareMedia, findMedia } from '../files/media-rows.ts';
import { findJob, hasHeld } from '../jobs/job-rows.ts';
import { Refusal } from '../refusal.ts';
import { recordDeparture } from '../sync/departures.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { canSeeConversation, conversationOfJob, findConversation, notifyMembers } from './conversations.ts';

const notYours = (): Refusal => new Refusal(403, 'forbidden', 'This conversation is not yours.');

/** The conversation in which a user may write, whether or not anyone has yet. */
async function findWritable(db: Db, user: User, id: string): Promise<ConversationRow> {
  const [kind, subjectId = ''] = id.split('.');
  if (kind === 'job') {
    const job = await findJob(db, subjectId);
    const conversation = job && (await conversationOfJob(db, job));
    if (!conversation || !(canSeeConversation(user, conversation) || hasHeld(job, user.id))) throw notYours();
    return conversation;
  }
  const member = await db.selectFrom('users').select('name').where('id', '=', subjectId).executeTakeFirst();
  const conversation = member && {
    id,
    jobId: null,
    jobType: null,
    title: member.name,
    memberId: subjectId,
    regionId: null,
  };
  if (!conversation || !canSeeConversation(user, conversation)) throw notYours();
  return conversation;
}

/** Takes in the declaration of a voice clip, which comes before its message. */
export async function acceptClip(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const clips = rowsOf(unit, 'media_items', MediaItem);
  for (const clip of clips) await findWritable(tx.db, unit.user, clip.conversationId ?? '');
  await declareMedia(tx, unit.user, clips);
  return [];
}

/** A message can arrive before its clip, so those who hold it are told when it can be played. */
export async function onClipStored(tx: Tx, conversationId: string): Promise<void> {
  const conversation = await findConversation(tx.db, conversationId);
  if (conversation) notifyMembers(tx, conversation, 'sync');
}

export async function postMessage(tx: Tx, user: User, outgoing: OutgoingMessage): Promise<Message> {
  const { id, conversationId, voiceMediaKey } = outgoing;
  const repeated = await tx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (repeated) {
    const { seq, ...message } = repeated;
    if (message.authorId !== user.id) throw notYours();
    return message;
  }
  const conversation = await findWritable(tx.db, user, conversationId);
  const [clip] = await findMedia(tx.db, voiceMediaKey ? [idOfKey(voiceMediaKey)] : []);
  if (
    voiceMediaKey &&
    !(
      clip?.remoteKey === voiceMediaKey &&
      clip.ownerId === user.id &&
      clip.conversationId === conversationId &&
      clip.kind === 'voice'
    )
  )
    throw new Refusal(400, 'unknown_clip', 'Push the voice clip as a media item of this conversation first.');
  await tx.db
    .insertInto('conversations')
    .values(conversation)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ title: conversation.title }))
    .execute();
  const message: Message = {
    ...outgoing,
    authorId: user.id,
    authorName: user.name,
    voiceId: clip?.id ?? null,
    voiceBytes: clip?.sizeBytes ?? null,
    sentAt: Math.min(outgoing.sentAt, tx.now),
    position: tx.nextSeq(),
  };
  await tx.db
    .insertInto('messages')
    .values({ ...message, seq: message.position })
    .execute();
  notifyMembers(tx, conversation, 'messages');
  // A former assignee who wrote first made the conversation on their phone, after the job had left it.
  if (!canSeeConversation(user, conversation))
    await recordDeparture(tx, `user:${user.id}`, 'conversations', conversationId);
  return message;
}

import {
  generalConversationId,
  idOfKey,
  MediaItem,
  type Message,
  type OutgoingMessage,
  type Rejection,
  type User,
} from '@field-service/domain';
import type { MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { declareMedia, findMedia } from '../files/media-rows.ts';
import { Refusal } from '../refusal.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { findConversation, notifyMembers } from './conversations.ts';
import { findDestination, mayAddress, notYours } from './destination.ts';

/**
 * A clip can be played by whoever sees the conversation on its row, so the row follows the clip's message. Returns
 * false if a message in another conversation already holds it.
 */
async function moveClip({ db }: Tx, clip: MediaRow, conversationId: string): Promise<boolean> {
  if (clip.conversationId === conversationId) return true;
  const holder = await db
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', clip.conversationId)
    .where('voiceId', '=', clip.id)
    .executeTakeFirst();
  if (!holder) await db.updateTable('media_items').set({ conversationId }).where('id', '=', clip.id).execute();
  return !holder;
}

/** Takes in the declaration of a voice clip, which comes before its message. A repeat is taken whatever has changed. */
export async function acceptClip(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const clips = rowsOf(unit, 'media_items', MediaItem);
  for (const { id, conversationId } of clips) {
    const [known] = await findMedia(tx.db, [id]);
    if (known?.ownerId !== unit.user.id && !(await mayAddress(tx.db, unit.user, conversationId ?? '')))
      throw notYours();
    // A copy of this phone has had the clip refused, and declared it for the writer's own channel. This one must too.
    const ownChannel = generalConversationId(unit.user.id);
    if (known?.remoteKey.includes(`/${ownChannel}/`) && conversationId !== ownChannel) throw notYours();
  }
  await declareMedia(tx, unit.user, clips);
  return [];
}

/** A message can arrive before its clip, so those who hold it are told when it can be played. */
export async function onClipStored(tx: Tx, conversationId: string): Promise<void> {
  const conversation = await findConversation(tx.db, conversationId);
  if (conversation) notifyMembers(tx, conversation, 'sync');
}

async function attachClip(tx: Tx, user: User, key: string, conversationId: string): Promise<MediaRow> {
  const [clip] = await findMedia(tx.db, [idOfKey(key)]);
  const isOwnClip = clip?.remoteKey === key && clip.ownerId === user.id && clip.kind === 'voice' && clip.conversationId;
  if (!isOwnClip || !(await moveClip(tx, clip, conversationId)))
    throw new Refusal(400, 'unknown_clip', 'Push the voice clip as a media item of this conversation first.');
  return clip;
}

export async function postMessage(tx: Tx, user: User, outgoing: OutgoingMessage): Promise<Message> {
  const { id, voiceMediaKey } = outgoing;
  const repeated = await tx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (repeated) {
    const { seq, ...message } = repeated;
    if (message.authorId !== user.id) throw notYours();
    return message;
  }
  const { conversation, ...about } = await findDestination(tx.db, user, outgoing);
  const clip = voiceMediaKey ? await attachClip(tx, user, voiceMediaKey, conversation.id) : null;
  await tx.db
    .insertInto('conversations')
    .values(conversation)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ title: conversation.title }))
    .execute();
  const message: Message = {
    ...outgoing,
    ...about,
    conversationId: conversation.id,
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
  return message;
}

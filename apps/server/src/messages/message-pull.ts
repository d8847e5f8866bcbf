import { KEEP_MESSAGES_MS, type User } from '@field-service/domain';
import type { Db, Tables } from '../database/tables.ts';
import { type Page, pullSource } from '../sync/page.ts';
import { canSeeConversation } from './conversations.ts';

type MessageRow = Tables['messages'];

export function findMessagesOf(db: Db, conversationIds: string[]): Promise<MessageRow[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', 'in', conversationIds)
    .orderBy('position')
    .execute();
}

async function addMessages(db: Db, messages: MessageRow[], page: Page): Promise<void> {
  if (messages.length === 0) return;
  for (const { seq, ...message } of messages) page.add('messages', message);
  const ids = [...new Set(messages.map((message) => message.conversationId))];
  for (const conversation of await db
    .selectFrom('conversations')
    .select(['id', 'jobId', 'jobType', 'title'])
    .where('id', 'in', ids)
    .execute())
    page.add('conversations', conversation);
}

/** Asks again who may see each, since a job can change hands or region between its being read and its messages. */
export async function addConversations(db: Db, user: User, ids: string[], page: Page): Promise<void> {
  const conversations = await db.selectFrom('conversations').selectAll().where('id', 'in', ids).execute();
  const visible = conversations.filter((conversation) => canSeeConversation(user, conversation)).map(({ id }) => id);
  if (visible.length > 0) await addMessages(db, await findMessagesOf(db, visible), page);
}

/** Recent messages, by the rule of `canSeeConversation`. Older ones come with their job. */
export const messageSource = pullSource<MessageRow>({
  weight: 0.25,
  find: (db, { user, now, after, upTo, limit }) =>
    db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'conversationId')
      .selectAll('messages')
      .where('seq', '>', Math.max(after, now - KEEP_MESSAGES_MS))
      .where('seq', '<=', upTo)
      .$if(user.role !== 'ops', (query) =>
        query.where((row) =>
          row.or([
            row('memberId', '=', user.id),
            ...(user.role === 'supervisor' && user.regionIds.length > 0 ? [row('regionId', 'in', user.regionIds)] : []),
          ]),
        ),
      )
      .orderBy('seq')
      .limit(limit)
      .execute(),
  add: addMessages,
});

import { KEEP_MESSAGES_MS } from '@field-service/domain';
import type { Db, Tables } from '../database/tables.ts';
import { type Page, pullSource } from '../sync/page.ts';

type MessageRow = Tables['messages'];

export function findMessagesOf(db: Db, conversationIds: string[]): Promise<MessageRow[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', 'in', conversationIds)
    .orderBy('position')
    .execute();
}

export async function addMessages(db: Db, messages: MessageRow[], page: Page): Promise<void> {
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

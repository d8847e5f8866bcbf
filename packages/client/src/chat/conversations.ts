import { type Conversation, generalConversationId, type JobType } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { LocalMessage, UploadState } from '../store/schema.ts';
import type { Live } from '../store/store.ts';
import { UNKNOWN_CONVERSATION } from './outcomes.ts';

export type ConversationItem = Conversation & {
  unread: number;
  last: { text: string | null; authorName: string; sentAt: number } | null;
};

/** `awaitsConversation` marks a failed message that will go by itself once the server has its job again. */
export type ThreadMessage = LocalMessage & {
  state: 'queued' | 'sent' | 'failed';
  own: boolean;
  awaitsConversation: boolean;
};

/** `title` is null if the phone knows nothing of the conversation or its job. `jobId` is set if the job can be opened. */
export type Thread = { title: string | null; jobId: string | null; jobType: JobType | null; messages: ThreadMessage[] };

const UNREAD =
  'select count(*) from messages where conversationId = conversations.id and position > readUpTo and authorId != ?';
const NEWEST_FIRST = 'position is null desc, position desc, localOrder desc';

/** A field user's channel to operations comes first, written in or not; then the latest. */
export function observeConversations({ store, status }: Device): Live<ConversationItem[]> {
  const { id: userId, role, name } = status.get().user;
  return store.observe(['conversations', 'messages'], async () => {
    const rows = await store.select<Conversation & { unread: number } & NonNullable<ConversationItem['last']>>(
      `select conversations.id, jobId, jobType, title, (${UNREAD}) as unread, text, authorName, sentAt
       from conversations join messages on messages.id =
         (select id from messages where conversationId = conversations.id order by ${NEWEST_FIRST} limit 1)
       where not hidden or position is null order by ${NEWEST_FIRST}`,
      userId,
    );
    const items = rows.map(
      ({ text, authorName, sentAt, ...row }): ConversationItem => ({ ...row, last: { text, authorName, sentAt } }),
    );
    if (role === 'ops') return items;
    const id = generalConversationId(userId);
    const general = items.find((item) => item.id === id) ?? {
      id,
      jobId: null,
      jobType: null,
      title: name,
      unread: 0,
      last: null,
    };
    return [general, ...items.filter((item) => item !== general)];
  });
}

/** In one conversation, or else in all. */
export function observeUnreadCount({ store, status }: Device, conversationId: string | null = null): Live<number> {
  return store.observe(['conversations', 'messages'], async () => {
    const [row] = await store.select<{ count: number }>(
      `select total((${UNREAD})) as count from conversations where not hidden and id = coalesce(?, id)`,
      status.get().user.id,
      conversationId,
    );
    return row?.count ?? 0;
  });
}

export async function getThread({ store, status }: Device, conversationId: string): Promise<Thread> {
  const conversation = await store.get('conversations', conversationId);
  const [job] = await store.select<{ id: string; title: string; jobType: JobType }>(
    'select jobs.id, name as title, jobType from jobs join outlets on outlets.id = outletId where jobs.id = substr(?, 5) and not jobs.hidden',
    conversationId,
  );
  const rows = await store.select<LocalMessage & { uploadState: UploadState | null }>(
    `select messages.*, uploadState from messages left join files on files.id = voiceId
     where conversationId = ? and (position is null or not ?) order by ${NEWEST_FIRST}`,
    conversationId,
    conversation?.hidden ?? 1,
  );
  const messages = rows.reverse().map(({ uploadState, ...message }): ThreadMessage => {
    const failed = (message.position === null && message.problem !== null) || uploadState === 'failed';
    const state = failed ? 'failed' : message.position === null || uploadState === 'pending' ? 'queued' : 'sent';
    const awaitsConversation = message.position === null && message.problem === UNKNOWN_CONVERSATION;
    return { ...message, state, awaitsConversation, own: message.authorId === status.get().user.id };
  });
  const named = job ?? conversation;
  return { title: named?.title ?? null, jobId: job?.id ?? null, jobType: named?.jobType ?? null, messages };
}

export function observeThread(device: Device, conversationId: string): Live<Thread> {
  return device.store.observe(['conversations', 'messages', 'files'], () => getThread(device, conversationId));
}

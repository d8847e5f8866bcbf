// What the phone keeps, and tells the writer, of the server's answer to a message.
import { generalConversationId, type Message, mediaKey } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { LocalMessage } from '../store/schema.ts';
import type { Edits } from '../store/store.ts';
import { noteNotice } from '../sync/notices.ts';

/**
 * The one refusal that is not final. The server knows no such conversation, as happens after a restore until the job's
 * technician has sent it again.
 */
export const UNKNOWN_CONVERSATION = 'forbidden';

const reasonFor = (problem: string): string =>
  problem === UNKNOWN_CONVERSATION ? 'message_waiting' : 'message_refused';

/** Takes back the notice of a problem that is over. */
export function withdrawNotice(edits: Edits, { conversationId, problem }: LocalMessage): void {
  if (problem) edits.remove('refusals', `${reasonFor(problem)} ${conversationId}`);
}

export async function keepProblem({ store }: Device, id: string, problem: string, title: string): Promise<void> {
  await store.write(async (edits) => {
    const message = await store.get('messages', id);
    if (!message || message.position !== null || message.problem === problem) return;
    const reason = reasonFor(problem);
    withdrawNotice(edits, message);
    edits.patch('messages', id, { problem });
    noteNotice(edits, { id: `${reason} ${message.conversationId}`, reason, subject: title });
  });
}

/** A clip that was refused for its conversation is declared again for the user's own channel, where its message can go. */
export function declareClipAsOwn({ store, status }: Device, messageId: string, voiceId: string): Promise<void> {
  return store.write(async (edits) => {
    const clip = await store.get('media_items', voiceId);
    if (!clip) return;
    const conversationId = generalConversationId(status.get().user.id);
    const remoteKey = mediaKey({ ...clip, conversationId });
    edits.patch('media_items', voiceId, { conversationId, remoteKey });
    edits.patch('messages', messageId, { voiceMediaKey: remoteKey });
    edits.remove('refusals', `media_items ${voiceId}`);
  });
}

function tellOfRedirect(edits: Edits, { aboutTitle }: Pick<Message, 'aboutTitle'>): void {
  noteNotice(edits, {
    id: `message_redirected ${aboutTitle}`,
    reason: 'message_redirected',
    subject: aboutTitle ?? '',
  });
}

/** Keeps a message as the server stored it, which may be in the writer's own channel instead of where it was written. */
export async function keepStored({ store, status }: Device, edits: Edits, stored: Message): Promise<void> {
  const { user } = status.get();
  const written = await store.get('messages', stored.id);
  edits.put('messages', { ...stored, localOrder: 0, problem: null });
  if (!written || written.authorId !== user.id) return;
  withdrawNotice(edits, written);
  if (stored.aboutTitle === null || (written.conversationId === stored.conversationId && written.localOrder <= 0))
    return;
  tellOfRedirect(edits, stored);
  const id = generalConversationId(user.id);
  if (!(await store.get('conversations', id)))
    edits.put('conversations', { id, jobId: null, jobType: null, title: user.name, readUpTo: 0, hidden: 0 });
}

/** If the reply to a message is lost, a pull may bring it first. It then still has the `localOrder` that it waited in. */
export async function tellOfPulledRedirects({ store }: Device): Promise<void> {
  const find = (): Promise<LocalMessage[]> =>
    store.select('select * from messages where aboutTitle is not null and localOrder > 0');
  if ((await find()).length === 0) return;
  await store.write(async (edits) => {
    for (const message of await find()) {
      tellOfRedirect(edits, message);
      edits.patch('messages', message.id, { localOrder: 0 });
    }
  });
}

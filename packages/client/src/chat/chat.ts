import type { Message } from '@field-service/domain';
import { asFailure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalMessage } from '../store/schema.ts';
import type { ChatTransport } from './transport.ts';

export type Chat = {
  /** Sends the messages that wait, one at a time and in order. Rejects if the server cannot be reached. */
  flush(): Promise<void>;
  /** Listens for messages until the returned function is called. */
  listen(): () => void;
};

type Waiting = LocalMessage & { needsPush: number; refusal: string | null };

/** Not final: after a restore, a job's conversation is closed until its technician has sent the job again. */
const CLOSED = 'forbidden';

/** A message needs its clip's row, and its job if that was started on this phone, to reach the server first. */
const WAITING = `select messages.*,
    exists (select 1 from media_items where id = voiceId and _status != 'synced')
      or exists (select 1 from jobs where id = substr(conversationId, 5) and _status = 'created') as needsPush,
    (select error from refusals where unitId = voiceId and not stored) as refusal
  from messages where position is null and (problem is null or problem = '${CLOSED}') order by localOrder`;

export function createChat(device: Device, transport: ChatTransport, requestSync: () => void): Chat {
  const { store, status } = device;
  let flushing: Promise<unknown> = Promise.resolve();

  async function deliver({
    id,
    conversationId,
    text,
    voiceMediaKey,
    durationS,
    sentAt,
    refusal,
  }: Waiting): Promise<Partial<LocalMessage>> {
    if (refusal) return { problem: refusal };
    try {
      return {
        ...(await transport.send({ id, conversationId, text, voiceMediaKey, durationS, sentAt })),
        problem: null,
      };
    } catch (error) {
      const { status: code, code: problem } = asFailure(error);
      // Only a refusal of this very message lets the next ones go ahead of it.
      if (code !== 400 && code !== 403) throw error;
      return { problem };
    }
  }

  async function sendWaiting(): Promise<void> {
    const held = new Set<string>();
    const closed = new Set<string>();
    for (const message of await store.select<Waiting>(WAITING)) {
      if (message.needsPush && !message.refusal) held.add(message.conversationId);
      if (held.has(message.conversationId) || status.get().closed) continue;
      const outcome = closed.has(message.conversationId) ? { problem: CLOSED } : await deliver(message);
      if (outcome.problem === CLOSED) closed.add(message.conversationId);
      await store.write((edits) => edits.patch('messages', message.id, outcome));
    }
  }

  /** Only a pull says which conversations are the user's, so a message for any other is left to one. */
  function receive(messages: Message[]): Promise<void> {
    return store.write(async (edits) => {
      for (const message of messages) {
        const conversation = await store.get('conversations', message.conversationId);
        if (conversation && !conversation.hidden) edits.put('messages', { ...message, localOrder: 0, problem: null });
        else requestSync();
      }
    });
  }

  return {
    flush() {
      const flushed = flushing.then(sendWaiting);
      flushing = flushed.catch(() => {});
      return flushed;
    },
    listen() {
      const stops = [transport.onConnectionChange((live) => status.update({ live })), transport.subscribe(receive)];
      return () => {
        for (const stop of stops) stop();
      };
    },
  };
}

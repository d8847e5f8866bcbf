import { type Conversation, generalConversationId, type Message, SERVER_FAULT } from '@field-service/domain';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalMessage } from '../store/schema.ts';
import { declareClipAsOwn, keepProblem, keepStored, tellOfPulledRedirects, UNKNOWN_CONVERSATION } from './outcomes.ts';
import type { ChatTransport } from './transport.ts';

export type Chat = {
  /** Sends the messages that wait, one at a time and in order. Rejects if the server cannot be reached. */
  flush(): Promise<void>;
  /** Listens for messages until the returned function is called. */
  listen(): () => void;
};

type Waiting = LocalMessage & Pick<Conversation, 'title' | 'jobType'> & { needsPush: number; refusal: string | null };

/** A message needs its clip's row, and its job if that was started on this phone, to reach the server first. */
const WAITING = `select messages.*, coalesce(title, '') as title, jobType,
    exists (select 1 from media_items where id = voiceId and _status != 'synced')
      or exists (select 1 from jobs where id = substr(conversationId, 5) and _status = 'created') as needsPush,
    (select error from refusals where unitId = voiceId and not stored and error != '${SERVER_FAULT}') as refusal
  from messages left join conversations on conversations.id = conversationId
  where position is null and (problem is null or problem = '${UNKNOWN_CONVERSATION}') order by localOrder`;

export function createChat(device: Device, transport: ChatTransport, requestSync: () => void): Chat {
  const { store, status } = device;
  let flushing: Promise<unknown> = Promise.resolve();

  const isInOwnChannel = ({ conversationId }: Waiting): boolean =>
    conversationId === generalConversationId(status.get().user.id);

  /** Resolves to the code with which the server refused it, if it did. */
  async function deliver(message: Waiting): Promise<string | null> {
    const { id, conversationId, text, voiceMediaKey, durationS, sentAt } = message;
    const about = isInOwnChannel(message)
      ? { aboutTitle: message.aboutTitle, aboutJobType: message.aboutJobType }
      : { aboutTitle: message.title, aboutJobType: message.jobType };
    const reply = await transport
      .send({ id, conversationId, text, voiceMediaKey, durationS, sentAt, ...about })
      .catch(asFailure);
    if (reply instanceof Failure) {
      // Only a refusal of this very message lets the next ones go ahead of it.
      if (reply.status !== 400 && reply.code !== UNKNOWN_CONVERSATION) throw reply;
      return reply.code;
    }
    await store.write((edits) => keepStored(device, edits, reply));
    return null;
  }

  async function sendWaiting(): Promise<void> {
    const held = new Set<string>();
    const unknown = new Set<string>();
    for (const message of await store.select<Waiting>(WAITING)) {
      const { id, conversationId, voiceId, needsPush, refusal } = message;
      if (voiceId && refusal === 'forbidden') {
        await declareClipAsOwn(device, id, voiceId);
        held.add(conversationId);
        requestSync();
      }
      if (needsPush && !refusal) held.add(conversationId);
      if (held.has(conversationId) || status.get().closed) continue;
      const problem = unknown.has(conversationId) ? UNKNOWN_CONVERSATION : (refusal ?? (await deliver(message)));
      if (problem === UNKNOWN_CONVERSATION) unknown.add(conversationId);
      if (problem) await keepProblem(device, id, problem, isInOwnChannel(message) ? '' : message.title);
    }
    await tellOfPulledRedirects(device);
  }

  /** Only a pull says which conversations are the user's, so a message for any other is left to one. */
  function receive(messages: Message[]): Promise<void> {
    return store.write(async (edits) => {
      for (const message of messages) {
        const conversation = await store.get('conversations', message.conversationId);
        if (conversation && !conversation.hidden) await keepStored(device, edits, message);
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

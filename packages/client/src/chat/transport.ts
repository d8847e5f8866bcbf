import type { Message, OutgoingMessage } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { LocalMessage } from '../store/schema.ts';

export type ChatTransport = {
  /** Resolves with the message as it is stored. Sending it again changes nothing. */
  send(message: OutgoingMessage): Promise<Message>;
  /** Hears new messages until the returned function is called. */
  subscribe(listener: (messages: Message[]) => Promise<void>): () => void;
  onConnectionChange(listener: (live: boolean) => void): () => void;
};

/** A chat with nobody at the other end: messages count as sent once they are in the device's database. */
export function createLocalTransport({ store, now }: Device): ChatTransport {
  let last = 0;
  return {
    async send({ id }) {
      const { localOrder, problem, position, ...message } = (await store.get('messages', id)) as LocalMessage;
      last = Math.max(last + 1, now());
      return { ...message, position: position ?? last };
    },
    subscribe: () => () => {},
    onConnectionChange(listener) {
      listener(true);
      return () => {};
    },
  };
}

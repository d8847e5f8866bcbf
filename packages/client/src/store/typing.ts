// Words that someone has typed but not yet sent, such as a review's notes or half a message.
import type { Device } from '../phone.ts';

/** `key` is the id of a job, materials or conversation, then a space and anything that tells its texts apart. */
export async function readTyping({ store }: Device, key: string): Promise<string | null> {
  return (await store.get('typing', key))?.text ?? null;
}

/** Null or an empty text forgets it. */
export function keepTyping({ store, now }: Device, key: string, text: string | null): Promise<void> {
  const [recordId = key] = key.split(' ');
  return store.write((edits) =>
    text ? edits.put('typing', { id: key, recordId, text, typedAt: now() }) : edits.remove('typing', key),
  );
}

export const reviewKey = (targetId: string, round: number): string => `${targetId} review ${round}`;

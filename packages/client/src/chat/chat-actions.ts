import { LIMITS } from '@field-service/domain';
import { Failure } from '../failure.ts';
import { type Capture, keepCapture } from '../files/local-files.ts';
import type { Device, Phone } from '../phone.ts';
import type { LocalMessage } from '../store/schema.ts';
import type { Edits } from '../store/store.ts';
import { keepTyping, readTyping } from '../store/typing.ts';
import { withdrawNotice } from './outcomes.ts';

/** `title` names a conversation in which nobody has written yet. */
export type Addressee = { conversationId: string; title: string };

async function queue(
  phone: Phone,
  edits: Edits,
  { conversationId, title }: Addressee,
  content: Partial<LocalMessage>,
): Promise<void> {
  const { store } = phone;
  const { user } = phone.status.get();
  if (!(await store.get('conversations', conversationId))) {
    const jobId = conversationId.startsWith('job.') ? conversationId.slice('job.'.length) : null;
    const job = jobId ? await store.get('jobs', jobId) : undefined;
    const outlet = job && (await store.get('outlets', job.outletId));
    edits.put('conversations', {
      id: conversationId,
      jobId,
      jobType: job?.jobType ?? null,
      title: title || (outlet?.name ?? ''),
      readUpTo: 0,
      hidden: 0,
    });
  }
  edits.put('messages', {
    id: phone.platform.randomId(),
    conversationId,
    authorId: user.id,
    authorName: user.name,
    text: null,
    voiceMediaKey: null,
    voiceId: null,
    voiceBytes: null,
    durationS: null,
    aboutTitle: null,
    aboutJobType: null,
    sentAt: phone.now(),
    position: null,
    localOrder: phone.memory.nextRev(),
    problem: null,
    ...content,
  });
}

function sendSoon({ chat, sync, status }: Phone): void {
  // A pass tries again, with its backoff.
  if (status.get().online) chat.flush().catch(sync.request);
}

const typingKey = (conversationId: string): string => `${conversationId} message`;

/** Half a message, which is kept until `sendText` takes its place. */
export const keepUnsentText = (device: Device, conversationId: string, text: string): Promise<void> =>
  keepTyping(device, typingKey(conversationId), text);

export const readUnsentText = (device: Device, conversationId: string): Promise<string | null> =>
  // In turn with the writes, since the last keystrokes may still wait behind a sync.
  device.store.write(() => readTyping(device, typingKey(conversationId)));

export async function sendText(phone: Phone, to: Addressee, typed: string): Promise<void> {
  const text = typed.replaceAll('\0', '').trim();
  if (text === '') return;
  if (text.length > LIMITS.textLength)
    throw new Failure('invalid', `A message takes at most ${LIMITS.textLength} characters.`);
  await phone.store.write((edits) => {
    edits.remove('typing', typingKey(to.conversationId));
    return queue(phone, edits, to, { text });
  });
  sendSoon(phone);
}

export async function sendClip(phone: Phone, to: Addressee, clip: Capture & { kind: 'voice' }): Promise<void> {
  await keepCapture(
    phone,
    { conversationId: to.conversationId, fieldKey: 'clip' },
    { ...clip, place: null },
    (edits, { id, remoteKey, sizeBytes, durationS }) =>
      queue(phone, edits, to, { voiceId: id, voiceMediaKey: remoteKey, voiceBytes: sizeBytes, durationS }),
  );
  phone.sync.request();
}

/** Sends a refused message again, or the clip of one whose upload failed. */
export async function retryMessage({ store, sync }: Phone, id: string): Promise<void> {
  await store.write(async (edits) => {
    const message = await store.get('messages', id);
    if (!message?.problem) return;
    withdrawNotice(edits, message);
    edits.patch('messages', id, { problem: null });
    if (!message.voiceId || message.problem !== 'unknown_clip') return;
    // The server clears a clip whose message has not come for months.
    edits.patch('media_items', message.voiceId, {});
    edits.patch('files', message.voiceId, { uploadState: 'pending' });
  });
  await sync.retry();
}

/** Gives up a message that the server refused. */
export function discardMessage({ store }: Device, id: string): Promise<void> {
  return store.write(async (edits) => {
    const message = await store.get('messages', id);
    if (!message?.problem || message.position !== null) return;
    withdrawNotice(edits, message);
    edits.remove('messages', id);
    if (!message.voiceId) return;
    edits.remove('media_items', message.voiceId);
    edits.remove('files', message.voiceId);
    edits.remove('refusals', `media_items ${message.voiceId}`);
  });
}

export function markRead({ store }: Device, conversationId: string, position: number): Promise<void> {
  return store.write(async (edits) => {
    const conversation = await store.get('conversations', conversationId);
    if (conversation && position > conversation.readUpTo)
      edits.patch('conversations', conversationId, { readUpTo: position });
  });
}

import { describeIssues, MediaItem, mediaIdFor, mediaKey, type Point, type PulledMedia } from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalFile } from '../store/schema.ts';
import type { Edits, Store } from '../store/store.ts';

/** What a camera, signature pad or recorder hands over. */
export type Capture = {
  bytes: Uint8Array;
  mime: MediaItem['mime'];
  kind: MediaItem['kind'];
  place: Point | null;
  durationS?: number;
};

export type MediaHome = { fieldKey: string } & (
  | { jobId: string }
  | { submissionId: string }
  | { conversationId: string }
);

export function newLocalFile(
  id: string,
  remoteKey: string,
  sizeBytes: number,
  uploadState: LocalFile['uploadState'],
): LocalFile {
  return {
    id,
    recordId: id,
    absent: 0,
    name: remoteKey.slice(remoteKey.lastIndexOf('/') + 1),
    sizeBytes,
    uploadState,
    unlisted: 0,
    failures: 0,
    nextTryAt: 0,
    problem: null,
  };
}

/** Puts a capture in permanent storage, and only then saves its rows, together with whatever `attach` edits. */
export async function keepCapture(
  device: Device,
  home: MediaHome,
  capture: Capture,
  attach: (edits: Edits, item: PulledMedia) => Promise<void> | void,
): Promise<PulledMedia> {
  const { platform, store } = device;
  const { bytes, place, ...described } = capture;
  if (bytes.length === 0) throw new Failure('empty_file', 'Nothing was recorded.');
  const parsed = v.safeParse(MediaItem, {
    ...home,
    ...described,
    lat: place?.lat,
    lng: place?.lng,
    id: mediaIdFor('jobId' in home ? home.jobId : '', platform.randomId()),
    sizeBytes: bytes.length,
    sha256: await platform.sha256(bytes),
    capturedAt: device.now(),
  });
  if (!parsed.success) throw new Failure('unusable_file', describeIssues(parsed.issues));
  const item = { ...parsed.output, ownerId: device.status.get().user.id, remoteKey: mediaKey(parsed.output) };
  const file = newLocalFile(item.id, item.remoteKey, item.sizeBytes, 'pending');
  try {
    await platform.files.write(file.name, bytes);
    await store.write(async (edits) => {
      await attach(edits, item);
      edits.put('media_items', item);
      edits.put('files', file);
    });
  } catch (error) {
    await platform.files.remove(file.name);
    throw error;
  }
  return item;
}

/** A file that nothing lists any longer still goes to the server, last, but its work does not wait for it. */
export async function unlistFile(store: Store, edits: Edits, id: string): Promise<void> {
  const file = await store.get('files', id);
  if (file)
    edits.patch('files', id, {
      unlisted: 1,
      uploadState: file.uploadState === 'failed' ? 'pending' : file.uploadState,
    });
}

/** Removes the files that an SQL condition picks. */
export async function removeFiles({ store, platform }: Device, where: string): Promise<void> {
  const files = await store.write(async (edits) => {
    const found = await store.select<LocalFile>(`select id, name from files where ${where}`);
    for (const { id } of found) edits.remove('files', id);
    return found;
  });
  for (const { name } of files) await platform.files.remove(name);
}

/** Files are written before their rows and removed after them, so a crash can leave one without a row. */
export async function removeStrayFiles({ platform, store }: Device): Promise<void> {
  const known = new Set((await store.select<{ name: string }>('select name from files')).map((file) => file.name));
  for (const name of await platform.files.list()) {
    if (!known.has(name)) await platform.files.remove(name);
  }
}

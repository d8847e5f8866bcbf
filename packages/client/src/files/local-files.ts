import { describeIssues, MediaItem, mediaIdFor, mediaKey, type Point, type PulledMedia } from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { FileStore } from '../platform.ts';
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

/** Fails unless every byte is there, so that a cut file never gets a row. */
export async function writeWhole(files: FileStore, name: string, bytes: Uint8Array): Promise<void> {
  await files.write(name, bytes);
  if (files.size && (await files.size(name)) !== bytes.length)
    throw new Failure('storage_full', 'The phone had no room for the whole file.');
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
    await writeWhole(platform.files, file.name, bytes);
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

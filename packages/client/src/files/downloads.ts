import { DownloadUrlsReply, MINUTE } from '@field-service/domain';
import { call, fetchRange, fetchWhole } from '../api/http.ts';
import { erase } from '../erasing/erase.ts';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalFile } from '../store/schema.ts';
import { newLocalFile, writeWhole } from './local-files.ts';

export type RemoteFile = { id: string; remoteKey: string; sizeBytes: number };
export type OnProgress = (receivedBytes: number) => void;

const TRIES_WITHOUT_PROGRESS = 3;

const closed = (): Failure => new Failure('unreachable', 'The account was closed.');

async function getUrl({ connection }: Device, key: string): Promise<string> {
  const { downloads } = await call(connection, '/media/download-urls', DownloadUrlsReply, { json: { keys: [key] } });
  if (!downloads[0]) throw new Failure('not_available', 'The server does not have this file for you yet.');
  return downloads[0].url;
}

/** In ranges, so that the time-out means "no progress" and a cut costs only one of them. */
async function download(device: Device, file: RemoteFile, onProgress?: OnProgress): Promise<Uint8Array> {
  const { connection, pace, platform } = device;
  const bytes = new Uint8Array(file.sizeBytes);
  let url = await getUrl(device, file.remoteKey);
  for (let received = 0, failures = 0; received < bytes.length; ) {
    if (device.status.get().closed) throw closed();
    const started = platform.clock.now();
    try {
      const part = await fetchRange(
        connection,
        url,
        received,
        Math.min(received + pace.download.size, bytes.length) - 1,
      );
      pace.download.succeeded(part.length, platform.clock.now() - started);
      bytes.set(part, received);
      received += part.length;
      failures = 0;
      onProgress?.(received);
    } catch (error) {
      if (++failures >= TRIES_WITHOUT_PROGRESS) throw error;
      if (asFailure(error).status === 403) url = await getUrl(device, file.remoteKey);
      else pace.download.failed();
    }
  }
  return bytes;
}

type Fetching = { name: Promise<string>; listeners: Set<OnProgress> };
const underWay = new WeakMap<Device['store'], Map<string, Fetching>>();

async function findHeld({ store }: Device, id: string): Promise<string | undefined> {
  const file = await store.get('files', id);
  return file && !file.absent ? file.name : undefined;
}

/** However many screens ask for a file, it is fetched once. */
function keepCopy(
  device: Device,
  copy: LocalFile,
  fetchBytes: (report: OnProgress) => Promise<Uint8Array>,
  onProgress?: OnProgress,
): Promise<string> {
  const { store, platform, status } = device;
  const running = underWay.get(store) ?? new Map<string, Fetching>();
  const listeners = running.get(copy.id)?.listeners ?? new Set();
  async function fetchOnce(): Promise<string> {
    const held = await findHeld(device, copy.id);
    if (held) return held;
    const bytes = await fetchBytes((received) => {
      for (const listener of listeners) listener(received);
    });
    if (status.get().closed) throw closed();
    await writeWhole(platform.files, copy.name, bytes);
    await store.write((edits) => edits.put('files', { ...copy, sizeBytes: bytes.length }));
    return copy.name;
  }
  if (onProgress) listeners.add(onProgress);
  const name = running.get(copy.id)?.name ?? fetchOnce().finally(() => running.delete(copy.id));
  underWay.set(store, running.set(copy.id, { name, listeners }));
  return name;
}

/** The name of a file in the phone's own folder, downloading it first if need be. */
export function ensureFile(device: Device, file: RemoteFile, onProgress?: OnProgress): Promise<string> {
  return keepCopy(
    device,
    newLocalFile(file.id, file.remoteKey, file.sizeBytes, null),
    (report) => download(device, file, report),
    onProgress,
  );
}

/** The same for a small copy of a picture, unless the phone holds the picture itself. */
export async function ensureThumbnail(device: Device, { id, remoteKey }: RemoteFile): Promise<string> {
  const copy = { ...newLocalFile(`${id}.small`, `${id}.small.jpg`, 0, null), recordId: id };
  return (
    (await findHeld(device, id)) ??
    keepCopy(device, copy, async () =>
      fetchWhole(device.connection, `${await getUrl(device, remoteKey)}&thumbnail`, 'image/jpeg'),
    )
  );
}

/** Forgets a copy that turned out to be gone or damaged, so that the next look fetches it again. */
export async function forgetCopy(device: Device, id: string): Promise<void> {
  const { store, platform } = device;
  await erase(device, { rules: [['files', 'recordId = ?', id]] }, null);
  // The user's own file may be the last copy, so it is given up only if its bytes really have gone.
  await store.write(async (edits) => {
    const own = await store.get('files', id);
    const isSent = own && (own.uploadState ?? 'uploaded') === 'uploaded';
    if (isSent && !(await platform.files.read(own.name))) edits.patch('files', id, { absent: 1 });
  });
}

/** The PDF service report of an approved job. */
export const fetchReport = ({ connection }: Device, jobId: string, language: string): Promise<Uint8Array> =>
  fetchWhole(connection, `/reports/${jobId}?language=${language}`, 'application/pdf', 3 * MINUTE);

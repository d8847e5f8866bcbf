import { DownloadUrlsReply } from '@field-service/domain';
import { call, fetchRange } from '../api/http.ts';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import { newLocalFile } from './local-files.ts';

export type RemoteFile = { id: string; remoteKey: string; sizeBytes: number };
export type OnProgress = (receivedBytes: number) => void;

const TRIES_WITHOUT_PROGRESS = 3;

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

const underWay = new WeakMap<Device['store'], Map<string, Promise<string>>>();

/** The name of a file in the phone's own folder, downloading it first if need be. */
export function ensureFile(device: Device, file: RemoteFile, onProgress?: OnProgress): Promise<string> {
  const { store, platform } = device;
  async function fetchOnce(): Promise<string> {
    const held = await store.get('files', file.id);
    if (held) return held.name;
    const copy = newLocalFile(file.id, file.remoteKey, file.sizeBytes, null);
    await platform.files.write(copy.name, await download(device, file, onProgress));
    await store.write((edits) => edits.put('files', copy));
    return copy.name;
  }
  const running = underWay.get(store) ?? new Map<string, Promise<string>>();
  const fetching = running.get(file.id) ?? fetchOnce().finally(() => running.delete(file.id));
  underWay.set(store, running.set(file.id, fetching));
  return fetching;
}

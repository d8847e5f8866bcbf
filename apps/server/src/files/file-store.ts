import type { Readable } from 'node:stream';

export type FileStore = {
  /** Resolves once the whole file would survive a power cut. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** The file from byte `start` to byte `end`, both included; null if there is no such file. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable | null>;
  remove(key: string): Promise<void>;
};

export async function readWhole(files: FileStore, key: string): Promise<Buffer | null> {
  const stream = await files.read(key);
  return stream && Buffer.concat(await stream.toArray());
}

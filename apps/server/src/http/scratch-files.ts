// Large bodies wait on disk while a slow connection sends or reads them.
import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

/** It has no name once it is open, so that not even a crash leaves it behind. */
export async function openScratchFile(folder: string): Promise<FileHandle> {
  const path = join(folder, `scratch-${randomUUID()}.tmp`);
  const file = await open(path, 'ax+', 0o600);
  await unlink(path);
  return file;
}

/** The bytes as a stream that holds little memory, however slowly it is read. */
export async function streamFromDisk(bytes: Buffer, folder: string): Promise<Readable> {
  let file: FileHandle | undefined;
  try {
    file = await openScratchFile(folder);
    await file.appendFile(bytes);
    return file.createReadStream({ start: 0 });
  } catch {
    // A full disk must not stop what only reads.
    await file?.close();
    return Readable.from([bytes]);
  }
}

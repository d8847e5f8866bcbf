import { randomUUID } from 'node:crypto';
import { isDiskFull } from '../http/errors.ts';
import { Refusal } from '../refusal.ts';
import type { FileStore } from './file-store.ts';

/** Stores a file and removes it again. A wrong bucket or key would otherwise show only when the first photo came. */
export async function checkFileStore(files: FileStore, bytes = 1): Promise<void> {
  const key = `check-${randomUUID()}`;
  try {
    await files.put(key, new Uint8Array(bytes));
    await files.remove(key);
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw new Refusal(
      400,
      'bad_setting',
      `Files cannot be stored (${(error as Error).message}). Check S3_* or DATA_DIR.`,
    );
  }
}

import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { readBatches } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { type FileStore, readWhole } from './file-store.ts';

export type FileRecord = { remoteKey: string; sha256: string };

/** Every file that the database says is stored. */
export async function* listStoredFiles(db: Db): AsyncGenerator<FileRecord> {
  yield* await db.selectFrom('documents').select(['remoteKey', 'sha256']).execute();
  const media = db.selectFrom('media_items').select(['id', 'remoteKey', 'sha256']).where('storedAt', 'is not', null);
  for await (const batch of readBatches(media, { key: sql.ref('id'), order: 'asc' })) yield* batch;
}

/** A file's bytes, or what is wrong with it. */
export async function readChecked(files: FileStore, { remoteKey, sha256 }: FileRecord): Promise<Buffer | string> {
  const bytes = await readWhole(files, remoteKey).catch(
    ({ code, message }: NodeJS.ErrnoException) => `File ${remoteKey} cannot be read (${code ?? message}).`,
  );
  if (typeof bytes === 'string') return bytes;
  if (!bytes) return `File ${remoteKey} is missing.`;
  return hash('sha256', bytes) === sha256 ? bytes : `File ${remoteKey} has been changed.`;
}

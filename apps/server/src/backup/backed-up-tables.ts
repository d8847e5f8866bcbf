import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import type { Tables } from '../database/tables.ts';
import type { FileRecord } from '../files/stored-files.ts';

export const tablePath = (folder: string, table: string): string => join(folder, 'tables', `${table}.ndjson.gz`);

export async function* readTable<Name extends keyof Tables>(folder: string, table: Name): AsyncGenerator<Tables[Name]> {
  for await (const line of createInterface({ input: createReadStream(tablePath(folder, table)).pipe(createGunzip()) }))
    yield JSON.parse(line);
}

/** Every file that a backup's own tables say is stored. The live database may have let some go since. */
export async function* filesOf(folder: string): AsyncGenerator<FileRecord> {
  yield* readTable(folder, 'documents');
  for await (const item of readTable(folder, 'media_items')) if (item.storedAt !== null) yield item;
}

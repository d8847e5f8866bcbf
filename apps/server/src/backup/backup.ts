// A backup is a folder: each table as lines of JSON, which either database can read, and the stored files.

import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import * as v from 'valibot';
import { PRIVATE_FILE, PRIVATE_FOLDER } from '../data-folder.ts';
import { getLastMigration } from '../database/migrate.ts';
import type { Db, Tables } from '../database/tables.ts';
import type { FileStore } from '../files/file-store.ts';
import { openFolderStore } from '../files/folder-store.ts';
import { type FileRecord, readChecked } from '../files/stored-files.ts';
import { isDiskFull } from '../http/errors.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { filesOf, tablePath } from './backed-up-tables.ts';

export const Manifest = v.object({
  format: v.literal(1),
  /** The last migration of the database that it was taken from. */
  migration: v.string(),
  serverId: v.string(),
  takenAt: v.number(),
  /** The SHA-256 of each table's file. */
  tables: v.record(v.string(), v.string()),
  /** What was wrong with files when it was taken; those are not in it. */
  faults: v.array(v.string()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

/** What nobody has been promised, or what a restore must end. */
const LEFT_OUT = ['upload_parts', 'sessions', 'sign_in_codes'];
const FILES_AT_ONCE = 8;

type Source = Pick<Services, 'db' | 'dialect' | 'files' | 'settings'>;

const noRoomIn = (folder: string): Refusal =>
  new Refusal(507, 'server_full', `The disk that holds ${folder} is full, so no backup was made there.`);

export async function hashOfFile(path: string): Promise<string> {
  const digest = createHash('sha256');
  await pipeline(createReadStream(path), digest);
  return digest.digest('hex');
}

/** Copies files that match their hashes, and names the others. */
async function copyFiles(records: AsyncIterable<FileRecord>, from: FileStore, to: FileStore): Promise<string[]> {
  async function copy(file: FileRecord): Promise<string[]> {
    const bytes = await readChecked(from, file);
    if (typeof bytes === 'string') return [bytes];
    await to.put(file.remoteKey, bytes);
    return [];
  }
  return Readable.from(records).flatMap(copy, { concurrency: FILES_AT_ONCE }).toArray();
}

async function writeTable(db: Db, table: keyof Tables, path: string, secret: string | undefined): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    for await (const row of db.selectFrom(table).selectAll().stream(500)) {
      // A secret from the environment is the one that seals were made with.
      yield `${JSON.stringify(secret && table === 'meta' && 'key' in row && row.key === 'secret' ? { ...row, value: secret } : row)}\n`;
    }
  }
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(path, { flush: true, mode: PRIVATE_FILE }));
}

export async function getServerId(db: Db): Promise<string> {
  return (await db.selectFrom('meta').select('value').where('key', '=', 'serverId').executeTakeFirstOrThrow()).value;
}

async function makeEmptyFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER });
    if ((await readdir(folder)).length === 0) return void (await mkdir(join(folder, 'tables'), PRIVATE_FOLDER));
  } catch (error) {
    if (isDiskFull(error)) throw noRoomIn(folder);
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EEXIST' || code === 'ENOTDIR' ? 'a file is in the way' : code;
    throw new Refusal(400, 'bad_folder', `${folder} cannot be made a folder for the backup (${cause}). Name another.`);
  }
  throw new Refusal(409, 'not_empty', `${folder} is not empty. Name a new folder for each backup.`);
}

async function writeBackup(
  { db, dialect, files, settings }: Source,
  folder: string,
  withFiles: boolean,
): Promise<Manifest> {
  const takenAt = Date.now();
  const tables: Manifest['tables'] = {};
  const names = (await db.introspection.getTables()).map(({ name }) => name).filter((name) => !LEFT_OUT.includes(name));
  await dialect.snapshot(async (snapshot) => {
    for (const name of names)
      await writeTable(snapshot, name as keyof Tables, tablePath(folder, name), settings.SESSION_SECRET);
  });
  for (const name of names) tables[name] = await hashOfFile(tablePath(folder, name));
  const faults = withFiles ? await copyFiles(filesOf(folder), files, openFolderStore(join(folder, 'files'))) : [];
  const manifest: Manifest = {
    format: 1,
    migration: await getLastMigration(db),
    serverId: await getServerId(db),
    takenAt,
    tables,
    faults,
  };
  // Written last, so that a backup which was cut short is known by its absence.
  await openFolderStore(folder).put('manifest.json', Buffer.from(JSON.stringify(manifest, null, 2)));
  return manifest;
}

/** Safe while the server runs. Stored files never change, so they are copied after the moment that the tables show. */
export async function takeBackup(source: Source, folder: string, { withFiles = true } = {}): Promise<Manifest> {
  await makeEmptyFolder(folder);
  try {
    return await writeBackup(source, folder, withFiles);
  } catch (error) {
    // Half a backup is of no use, and may have taken the last room on the server's own disk.
    for (const part of ['tables', 'files'])
      await rm(join(folder, part), { recursive: true, force: true, maxRetries: 5 });
    throw isDiskFull(error) ? noRoomIn(folder) : error;
  }
}

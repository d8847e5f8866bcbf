import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { idOfKey } from '@field-service/domain';
import * as v from 'valibot';
import { chunksOf } from '../database/chunks.ts';
import { MIGRATION_NAMES, runMigrations } from '../database/migrate.ts';
import type { Db, Tables } from '../database/tables.ts';
import type { FileStore } from '../files/file-store.ts';
import { openFolderStore } from '../files/folder-store.ts';
import { checkFileStore } from '../files/store-check.ts';
import { type FileRecord, readChecked } from '../files/stored-files.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { openStorage, type Storage } from '../storage.ts';
import { filesOf, readTable, tablePath } from './backed-up-tables.ts';
import { getServerId, hashOfFile, Manifest, takeBackup } from './backup.ts';
import { markUnfinishedRestore, RESTORE_MARK } from './unfinished-restore.ts';
import { listWorkSince } from './work-since.ts';

/** Times the widest table's columns, this stays under the number of values that a statement may bind. */
const ROWS_PER_INSERT = 250;

export const WORK_SINCE = 'work-since-backup.csv';

export type Restored = { takenAt: number; keptIn: string | null; changedSince: number; faults: string[] };

const badBackup = (message: string): Refusal => new Refusal(400, 'bad_backup', `${message} Nothing was changed.`);

async function readManifest(folder: string): Promise<Manifest> {
  const parsed = v.safeParse(
    v.pipe(v.string(), v.parseJson(), Manifest),
    await readFile(join(folder, 'manifest.json'), 'utf8').catch(() => null),
  );
  if (!parsed.success)
    throw badBackup(`${folder} is not a finished backup: its manifest.json is missing or unreadable.`);
  if (!MIGRATION_NAMES.includes(parsed.output.migration))
    throw badBackup('This backup was taken by a later version of Field Service.');
  for (const [table, sha256] of Object.entries(parsed.output.tables)) {
    if ((await hashOfFile(tablePath(folder, table)).catch(() => null)) !== sha256)
      throw badBackup(`The backup's table ${table} is missing or damaged.`);
  }
  return parsed.output;
}

async function load(db: Db, folder: string, manifest: Manifest, lostKeys: string[]): Promise<void> {
  await db.deleteFrom('change_counter').execute();
  for (const table of Object.keys(manifest.tables) as (keyof Tables)[]) {
    const rows: object[] = [];
    const flush = () => rows.length > 0 && db.insertInto(table).values(rows.splice(0)).execute();
    for await (const row of readTable(folder, table)) if (rows.push(row) >= ROWS_PER_INSERT) await flush();
    await flush();
  }
  // A phone that still holds such a file then uploads it again.
  for (const chunk of chunksOf(lostKeys))
    await db.updateTable('media_items').set({ storedAt: null }).where('id', 'in', chunk.map(idOfKey)).execute();
  await db.updateTable('change_counter').set({ epoch: randomUUID(), restored: 1 }).execute();
}

/** Keeps the database that is about to be replaced, if it holds anything, and says where. */
async function keepPresent(storage: Storage, settings: Settings, manifest: Manifest): Promise<string | null> {
  const { db } = storage;
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  if (tables.length === 0 || tables.includes(RESTORE_MARK)) return null;
  if (!tables.includes('change_counter')) throw badBackup('The target database holds tables that are not ours.');
  if (
    !(await db
      .selectFrom('audit_log')
      .select('hash')
      .where('action', '!=', 'template.published')
      .limit(1)
      .executeTakeFirst())
  )
    return null;
  if ((await getServerId(db)) !== manifest.serverId)
    throw badBackup('The target holds another installation. Restore into an empty DATA_DIR or database.');
  const folder = join(settings.DATA_DIR, `before-restore-${Date.now()}`);
  await takeBackup({ ...storage, settings }, folder, { withFiles: false });
  return folder;
}

/** Puts back the files that the store lacks, and gives the keys of those that the backup lacks too. */
async function restoreFiles(files: FileStore, folder: string): Promise<string[]> {
  // Were the store out of reach, every file that only it holds would be given up as lost.
  await checkFileStore(files);
  const backedUp = openFolderStore(join(folder, 'files'));
  const lostKeys: string[] = [];
  await Readable.from(filesOf(folder)).forEach(
    async (file: FileRecord) => {
      if (typeof (await readChecked(files, file)) !== 'string') return;
      const bytes = await readChecked(backedUp, file);
      if (typeof bytes === 'string') lostKeys.push(file.remoteKey);
      else await files.put(file.remoteKey, bytes);
    },
    { concurrency: 8 },
  );
  return lostKeys;
}

/**
 * Replaces the database with a backup's, all or nothing, ends all sessions, and changes the epoch so that phones send
 * their work again. It is refused while anything else has the database open.
 */
export async function restoreBackup(settings: Settings, folder: string): Promise<Restored> {
  const manifest = await readManifest(folder);
  const storage = await openStorage(settings, 'replace');
  const { db, dialect, files } = storage;
  try {
    const keptIn = await keepPresent(storage, settings, manifest);
    if (!keptIn) await markUnfinishedRestore(db);
    const changedSince = keptIn ? await listWorkSince(db, manifest.takenAt, join(keptIn, WORK_SINCE)) : 0;
    const lostKeys = await restoreFiles(files, folder);
    await dialect.reshape(async (transaction) => {
      for (const { name } of await transaction.introspection.getTables({ withInternalKyselyTables: true }))
        await transaction.schema.dropTable(name).execute();
      await runMigrations(transaction, dialect, manifest.migration);
      await load(transaction, folder, manifest, lostKeys);
      await runMigrations(transaction, dialect);
    });
    return {
      takenAt: manifest.takenAt,
      keptIn,
      changedSince,
      faults: lostKeys.map((key) => `File ${key} is missing or damaged in the backup.`),
    };
  } finally {
    await storage.close();
  }
}

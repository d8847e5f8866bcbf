import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { prepareDataFolder } from './data-folder.ts';
import type { Dialect, Purpose, Release } from './database/dialect.ts';
import { isPostgres, openDatabase } from './database/open.ts';
import { claimPostgres } from './database/postgres-claim.ts';
import { settleSslMode } from './database/postgres-connection.ts';
import { claimSqlite } from './database/sqlite-claim.ts';
import type { Db } from './database/tables.ts';
import type { FileStore } from './files/file-store.ts';
import { openFolderStore } from './files/folder-store.ts';
import { isDiskFull } from './http/errors.ts';
import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';

export type Storage = { db: Db; dialect: Dialect; files: FileStore; location: string; close(): Promise<void> };

async function claim(location: string, purpose: Purpose): Promise<Release | null> {
  if (location === ':memory:') return async () => {};
  return isPostgres(location) ? claimPostgres(location, purpose) : claimSqlite(location, purpose);
}

/** A process that was stopped a moment ago may not have let go yet. */
async function claimSoon(location: string, purpose: Purpose): Promise<Release | null> {
  for (let tries = 0; tries < 10; tries++) {
    const release = await claim(location, purpose);
    if (release) return release;
    await sleep(200);
  }
  return null;
}

async function whoIsInTheWay(location: string, purpose: Purpose, { DATA_DIR }: Settings): Promise<string> {
  const place = isPostgres(location) ? 'this database' : DATA_DIR;
  if (purpose === 'replace')
    return `A server or a command is using ${place}. Stop every one, then restore. Nothing was changed.`;
  const release = purpose === 'serve' && (await claim(location, 'share'));
  if (!release) return `A backup is being restored into ${place}. Try again once that has finished.`;
  await release();
  return `Another server is running on ${place}, and two on one SQLite database would miss each other's live updates. Stop it, or give both a DATABASE_URL.`;
}

/** The database, not yet migrated, and the files that the settings name. */
export async function openStorage(settings: Settings, purpose: Purpose): Promise<Storage> {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET } = settings;
  prepareDataFolder(DATA_DIR);
  // Amazon's library is large, so it loads only where it is used.
  const files = S3_BUCKET
    ? (await import('./files/s3-store.ts')).openS3Store({ ...settings, S3_BUCKET })
    : openFolderStore(join(DATA_DIR, 'files'));
  const given = DATABASE_URL ?? join(DATA_DIR, 'field-service.sqlite');
  await using opened = new AsyncDisposableStack();
  try {
    const location = isPostgres(given) ? await settleSslMode(given) : given;
    const release = await claimSoon(location, purpose);
    if (!release) throw new Refusal(409, 'in_use', await whoIsInTheWay(location, purpose, settings));
    opened.defer(release);
    const { db, dialect } = openDatabase(location);
    opened.use(db);
    const kept = opened.move();
    return { db, dialect, files, location, close: () => kept.disposeAsync() };
  } catch (error) {
    if (error instanceof Refusal || isDiskFull(error)) throw error;
    const name = DATABASE_URL ? 'DATABASE_URL: the database' : `DATA_DIR: ${given}`;
    throw new Refusal(400, 'bad_setting', `${name} cannot be opened (${(error as Error).message}).`);
  }
}

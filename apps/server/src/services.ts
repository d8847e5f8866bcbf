import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createTokenReader } from './auth/sessions.ts';
import { type Install, type InstallKind, openInstall } from './database/install.ts';
import { migrate } from './database/migrate.ts';
import { type Dialect, openDatabase } from './database/open.ts';
import type { Db } from './database/tables.ts';
import { createWriter, type Write } from './database/writer.ts';
import type { FileStore } from './files/file-store.ts';
import { openFolderStore } from './files/folder-store.ts';
import { type Bus, createLocalBus } from './live/bus.ts';
import { openPostgresBus } from './live/postgres-bus.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';
import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';

/** Everything that a route or a command works with. */
export type Services = {
  settings: Settings;
  install: Install;
  /** For reading. Inside `write`, use the transaction's own `db`: SQLite has one connection. */
  db: Db;
  dialect: Dialect;
  write: Write;
  files: FileStore;
  mail: Mailer;
  bus: Bus;
  readToken(token: string): Promise<string>;
  now(): number;
  close(): Promise<void>;
};

export type ServiceOptions = { kind?: InstallKind; now?: () => number; print?: (line: string) => void };

/** The database, not yet migrated, and the files that the settings name. */
export async function openStorage(settings: Settings): Promise<Pick<Services, 'db' | 'dialect' | 'files'>> {
  const { DATA_DIR, DATABASE_URL, S3_BUCKET } = settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  // Amazon's library is large, so it loads only where it is used.
  const files = S3_BUCKET
    ? (await import('./files/s3-store.ts')).openS3Store({ ...settings, S3_BUCKET })
    : openFolderStore(join(DATA_DIR, 'files'));
  const { db, dialect } = openDatabase(DATABASE_URL ?? join(DATA_DIR, 'field-service.sqlite'));
  await sql`select 1`.execute(db).catch(async (error: Error) => {
    await db.destroy();
    throw new Refusal(400, 'bad_setting', `DATABASE_URL: the database cannot be opened (${error.message}).`);
  });
  return { db, dialect, files };
}

export async function openServices(
  settings: Settings,
  { kind, now = Date.now, print = console.log }: ServiceOptions = {},
): Promise<Services> {
  const { db, dialect, files } = await openStorage(settings);
  const bus = dialect.name === 'postgres' ? await openPostgresBus(settings.DATABASE_URL as string) : createLocalBus();
  const { write, drained } = createWriter(db, bus, now, settings.TIME_ZONE);
  async function close(): Promise<void> {
    await drained();
    await bus.close();
    await db.destroy();
  }
  try {
    await migrate(db, dialect);
    const install = await openInstall(write, settings, kind);
    return {
      settings,
      install,
      db,
      dialect,
      write,
      files,
      mail: createMailer(settings, print),
      bus,
      readToken: createTokenReader(install.secret),
      now,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { type Install, type InstallKind, openInstall } from './database/install.ts';
import { migrate } from './database/migrate.ts';
import { openDatabase } from './database/open.ts';
import type { Db } from './database/tables.ts';
import { createWriter, type Write } from './database/writer.ts';
import { type FileStore, openFolderStore } from './files/folder-store.ts';
import { type Bus, createLocalBus } from './live/bus.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';

/** Everything that a route or a command works with. */
export type Services = {
  settings: Settings;
  install: Install;
  /** For reading. Inside `write`, use the transaction's own `db`: SQLite has one connection. */
  db: Db;
  write: Write;
  files: FileStore;
  mail: Mailer;
  bus: Bus;
  now(): number;
  close(): Promise<void>;
};

export type ServiceOptions = { kind?: InstallKind; now?: () => number; print?: (line: string) => void };

export async function openServices(
  settings: Settings,
  { kind, now = Date.now, print = console.log }: ServiceOptions = {},
): Promise<Services> {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const { db, dialect } = openDatabase(settings.DATABASE_URL ?? join(settings.DATA_DIR, 'field-service.sqlite'));
  try {
    await migrate(db, dialect);
    const bus = createLocalBus();
    const { write, drained } = createWriter(db, bus, now);
    const install = await openInstall(write, settings, kind);
    const files = openFolderStore(join(settings.DATA_DIR, 'files'));
    const close = async (): Promise<void> => {
      await drained();
      await db.destroy();
    };
    return { settings, install, db, write, files, mail: createMailer(settings, print), bus, now, close };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

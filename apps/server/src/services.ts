import { createTokenReader } from './auth/sessions.ts';
import { refuseUnfinishedRestore } from './backup/unfinished-restore.ts';
import type { Dialect } from './database/dialect.ts';
import { type Install, type InstallKind, openInstall } from './database/install.ts';
import { migrate } from './database/migrate.ts';
import type { Db } from './database/tables.ts';
import { createWriter, type Write } from './database/writer.ts';
import type { FileStore } from './files/file-store.ts';
import { type FollowedZone, followCompanyZone, zoneInEffect } from './installation/time-zone.ts';
import { type Bus, createLocalBus } from './live/bus.ts';
import { openPostgresBus } from './live/postgres-bus.ts';
import { createMailer, type Mailer, printToTerminal } from './mail/mailer.ts';
import type { Settings } from './settings.ts';
import { openStorage } from './storage.ts';

/** Everything that a route or a command works with. */
export type Services = FollowedZone & {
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

export type ServiceOptions = {
  kind?: InstallKind;
  purpose?: 'share' | 'serve';
  now?: () => number;
  /** Is given the subject of each mail that no relay takes, and so its sign-in code. */
  print?: (line: string) => void;
};

export async function openServices(
  settings: Settings,
  { kind, purpose = 'share', now = Date.now, print = printToTerminal }: ServiceOptions = {},
): Promise<Services> {
  await using opened = new AsyncDisposableStack();
  const { db, dialect, files, location, close: closeStorage } = await openStorage(settings, purpose);
  opened.defer(closeStorage);
  await refuseUnfinishedRestore(db);
  await migrate(db, dialect);
  const bus = dialect.name === 'postgres' ? await openPostgresBus(location) : createLocalBus();
  opened.defer(bus.close);
  const { write, drained } = createWriter(db, bus, now, (stored) => zoneInEffect(settings, stored));
  opened.defer(drained);
  const install = await openInstall(db, write, settings, kind);
  const zone = await followCompanyZone(db, bus, settings);
  const kept = opened.move();
  return {
    ...zone,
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
    close: () => kept.disposeAsync(),
  };
}

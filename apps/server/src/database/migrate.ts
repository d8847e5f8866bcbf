import { sql } from 'kysely';
import { Migrator } from 'kysely/migration';
import { Refusal } from '../refusal.ts';
import { createAccounts } from './migrations/001-accounts.ts';
import { createFieldWork } from './migrations/002-field-work.ts';
import { createMaterialsAndMessages } from './migrations/003-materials-and-messages.ts';
import { createLifecycle } from './migrations/004-lifecycle.ts';
import { prepareOffice } from './migrations/005-office.ts';
import { prepareRounds } from './migrations/006-rounds.ts';
import { prepareSessions } from './migrations/007-sessions.ts';
import { prepareFiles } from './migrations/008-files.ts';
import { createFormDrafts } from './migrations/009-form-drafts.ts';
import { prepareConversations } from './migrations/010-conversations.ts';
import type { Dialect } from './open.ts';
import type { Db } from './tables.ts';

/** Run in the order of their names. A released one never changes. */
const MIGRATIONS: Record<string, (db: Db, dialect: Dialect) => Promise<void>> = {
  '001-accounts': createAccounts,
  '002-field-work': createFieldWork,
  '003-materials-and-messages': createMaterialsAndMessages,
  '004-lifecycle': createLifecycle,
  '005-office': prepareOffice,
  '006-rounds': prepareRounds,
  '007-sessions': prepareSessions,
  '008-files': prepareFiles,
  '009-form-drafts': createFormDrafts,
  '010-conversations': prepareConversations,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

const LATEST = MIGRATION_NAMES.at(-1) as string;

/** Runs inside `reshape`. `upTo` stops at an earlier version, into which a backup of that version can be read. */
export async function runMigrations(transaction: Db, dialect: Dialect, upTo = LATEST): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, change]) => [name, { up: (target: Db) => change(target, dialect) }]),
  );
  const migrator = new Migrator({ db: transaction, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(upTo);
  if (error instanceof Error && error.message.includes('is missing'))
    throw new Refusal(
      409,
      'newer_database',
      'This database was written by a later version of Field Service. Upgrade to open it.',
    );
  if (error) throw error;
}

export async function getLastMigration(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string | null }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? '';
}

/** All or nothing. A database that is up to date is only read, so that it opens on a full disk. */
export async function migrate(db: Db, dialect: Dialect): Promise<void> {
  // A new database has no such table, and any other fault shows again below.
  if ((await getLastMigration(db).catch(() => null)) === LATEST) return;
  await dialect.reshape((transaction) => runMigrations(transaction, dialect));
}

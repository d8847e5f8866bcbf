import { Migrator } from 'kysely/migration';
import { createAccounts } from './migrations/001-accounts.ts';
import { createFieldWork } from './migrations/002-field-work.ts';
import { indexOfficeLists } from './migrations/006-office-lists.ts';
import type { Dialect } from './open.ts';
import type { Db } from './tables.ts';

/** Run in the order of their names. A released one never changes. */
const MIGRATIONS: Record<string, (db: Db, dialect: Dialect) => Promise<void>> = {
  '001-accounts': createAccounts,
  '002-field-work': createFieldWork,
  '006-office-lists': indexOfficeLists,
};

export async function migrate(db: Db, dialect: Dialect): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, change]) => [name, { up: (target: Db) => change(target, dialect) }]),
  );
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}

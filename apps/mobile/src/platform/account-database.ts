import type { SqlConnection, SqlStatement } from '@field-service/client';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { makeRoomFor } from './database-room';

const fileOf = (account: string): string => `${account}.db`;

async function run(database: SQLiteDatabase, { sql, values }: SqlStatement): Promise<void> {
  const statement = await database.prepareAsync(sql);
  try {
    for (const row of values) await statement.executeAsync(row);
  } finally {
    await statement.finalizeAsync();
  }
}

export async function openAccountDatabase(account: string): Promise<SqlConnection> {
  await makeRoomFor(account, fileOf);
  const database = await openDatabaseAsync(fileOf(account));
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  return {
    query: (sql, values) => database.getAllAsync(sql, values),
    async transaction(statements) {
      await database.execAsync('begin');
      try {
        for (const statement of statements) await run(database, statement);
        await database.execAsync('commit');
      } catch (error) {
        // A full disk has already ended the transaction, and a second rollback would hide that error.
        if (await database.isInTransactionAsync()) await database.execAsync('rollback');
        throw error;
      }
    },
    close: () => database.closeAsync(),
  };
}

export const wipeAccountDatabase = (account: string): Promise<void> => deleteDatabaseAsync(fileOf(account));

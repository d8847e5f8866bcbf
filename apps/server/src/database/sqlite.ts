import { Kysely, SqliteAdapter, SqliteDialect, sql } from 'kysely';
import type { Dialect } from './dialect.ts';
import { connectSqlite } from './sqlite-connection.ts';
import type { Db } from './tables.ts';

/** SQLite does roll back changes to tables. Unless told so, Kysely refuses to migrate inside a transaction. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalSqliteAdapter();
  }
}

export function openSqlite(file: string): { db: Db; dialect: Dialect } {
  const db: Db = new Kysely({ dialect: new TransactionalSqliteDialect({ database: connectSqlite(file) }) });
  return {
    db,
    dialect: {
      name: 'sqlite',
      bytesType: 'blob',
      snapshot: (read) => db.transaction().execute(read),
      reshape: (change) =>
        db.transaction().execute(async (transaction) => {
          // Any write will do: a transaction that begins with one waits for other writers, where one that read first would fail.
          await sql`pragma user_version = 0`.execute(transaction);
          await change(transaction);
        }),
      async makeAppendOnly(target, table) {
        for (const change of ['update', 'delete']) {
          await sql`create trigger ${sql.id(`${table}_no_${change}`)} before ${sql.raw(change)} on ${sql.table(table)}
        begin select raise(abort, 'this table is append-only'); end`.execute(target);
        }
      },
    },
  };
}

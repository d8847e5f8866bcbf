import { MINUTE, SECOND } from '@field-service/domain';
import { Kysely, PostgresDialect, SqliteDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { connectSqlite } from './sqlite-connection.ts';
import type { Db } from './tables.ts';

export type Dialect = {
  name: 'sqlite' | 'postgres';
  bytesType: 'blob' | 'bytea';
  /** Makes the database itself refuse to change or delete a table's rows. */
  makeAppendOnly(db: Db, table: string): Promise<void>;

  /** Reads as of one moment, while others go on writing. */
  snapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result>;
};

const sqlite: Dialect = {
  name: 'sqlite',
  bytesType: 'blob',
  snapshot: (db, read) => db.transaction().execute(read),

  async makeAppendOnly(db, table) {
    for (const change of ['update', 'delete']) {
      await sql`create trigger ${sql.id(`${table}_no_${change}`)} before ${sql.raw(change)} on ${sql.table(table)}
        begin select raise(abort, 'this table is append-only'); end`.execute(db);
    }
  },
};

const postgres: Dialect = {
  name: 'postgres',
  bytesType: 'bytea',
  snapshot: (db, read) => db.transaction().setIsolationLevel('repeatable read').execute(read),

  async makeAppendOnly(db, table) {
    await sql`create or replace function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'this table is append-only'; end $$`.execute(db);
    await sql`create trigger ${sql.id(`${table}_no_change`)} before update or delete or truncate on ${sql.table(table)}
      execute function refuse_change()`.execute(db);
  },
};

function connectPostgres(connectionString: string): pg.Pool {
  // Times and counts are `bigint`, which `pg` would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 15 * SECOND,
    // A machine that drops off the network in a write would otherwise hold the change counter's lock for hours.
    idle_in_transaction_session_timeout: MINUTE,
  });
  // The pool drops an idle connection that fails; unheard, the event would end the process.
  pool.on('error', () => {});
  // The same for one that is in use, whose query fails by itself.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** `location` is a postgres:// address, a SQLite file or `:memory:`. */
export function openDatabase(location: string): { db: Db; dialect: Dialect } {
  if (/^postgres(ql)?:\/\//.test(location)) {
    return {
      db: new Kysely({ dialect: new PostgresDialect({ pool: connectPostgres(location), cursor: Cursor }) }),
      dialect: postgres,
    };
  }
  return { db: new Kysely({ dialect: new SqliteDialect({ database: connectSqlite(location) }) }), dialect: sqlite };
}

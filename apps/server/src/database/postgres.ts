import { MINUTE } from '@field-service/domain';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  PostgresDriver,
  sql,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Dialect } from './dialect.ts';
import { CONNECT_MS, giveUpOnSilence, ORPHAN_MS, SILENCE_MS } from './postgres-connection.ts';
import type { Db } from './tables.ts';

/** How long we wait for PostgreSQL, and how long it waits for us in a transaction. */
type Patience = { silenceMs: number; orphanMs: number };

const FOR_REQUESTS: Patience = { silenceMs: SILENCE_MS, orphanMs: ORPHAN_MS };
/** Building an index over years of work says nothing for minutes. */
const FOR_LONG_WORK: Patience = { silenceMs: 30 * MINUTE, orphanMs: 5 * MINUTE };

/** Any number that no other program on this database locks. */
const RESHAPE_LOCK = 7_261_002;

/** `reshape` locks for migrations. Kysely's own lock is a session's, which a pooler does not keep. */
class LocklessPostgresAdapter extends PostgresAdapter {
  override async acquireMigrationLock(): Promise<void> {}
  override async releaseMigrationLock(): Promise<void> {}
}

function openPool(connectionString: string, { silenceMs, orphanMs }: Patience): Db {
  // Times and counts are `bigint`, which `pg` would hand over as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, keepAlive: true, connectionTimeoutMillis: CONNECT_MS });
  // The pool drops an idle connection that fails; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => giveUpOnSilence(client as pg.Client, silenceMs));
  const config = { pool, cursor: Cursor };

  class Driver extends PostgresDriver {
    /**
     * A machine that drops off the network in a write would otherwise hold the change counter's lock for hours. The
     * limit is set here because PgBouncer refuses it as a start-up parameter.
     */
    override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings): Promise<void> {
      const { isolationLevel = 'read committed', accessMode = '' } = settings;
      await connection.executeQuery(
        CompiledQuery.raw(
          `begin isolation level ${isolationLevel} ${accessMode}; set local idle_in_transaction_session_timeout = ${orphanMs}`,
        ),
      );
    }

    /** It fails only on a connection that is gone, and the error worth reporting is the one that ended it. */
    override rollbackTransaction(connection: Parameters<PostgresDriver['rollbackTransaction']>[0]): Promise<void> {
      return super.rollbackTransaction(connection).catch(() => {});
    }
  }
  class Postgres extends PostgresDialect {
    override createDriver = (): Driver => new Driver(config);
    override createAdapter = (): PostgresAdapter => new LocklessPostgresAdapter();
  }
  return new Kysely({ dialect: new Postgres(config) });
}

export function openPostgres(address: string): { db: Db; dialect: Dialect } {
  return {
    db: openPool(address, FOR_REQUESTS),
    dialect: {
      name: 'postgres',
      bytesType: 'bytea',
      async snapshot(read) {
        await using patient = openPool(address, FOR_LONG_WORK);
        return await patient.transaction().setIsolationLevel('repeatable read').execute(read);
      },
      async reshape(change) {
        await using patient = openPool(address, FOR_LONG_WORK);
        await patient.transaction().execute(async (transaction) => {
          await sql`select pg_advisory_xact_lock(${sql.lit(RESHAPE_LOCK)})`.execute(transaction);
          await change(transaction);
        });
      },
      async makeAppendOnly(db, table) {
        await sql`create or replace function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'this table is append-only'; end $$`.execute(db);
        await sql`create trigger ${sql.id(`${table}_no_change`)} before update or delete or truncate on ${sql.table(table)}
      execute function refuse_change()`.execute(db);
      },
    },
  };
}

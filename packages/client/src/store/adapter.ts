// WatermelonDB's JavaScript layer over a plain SQLite connection. Its own native adapter does not build
// on this React Native, its web adapter loses recent writes, and both erase a database that they cannot migrate.
/// <reference path="./watermelon-internals.d.ts" />
import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeBatchModule from '@nozbe/watermelondb/adapters/sqlite/encodeBatch/index.js';
import encodeQueryModule from '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js';
import { encodeMigrationSteps, encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema/index.js';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type.js';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration.js';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result/index.js';
import { Failure } from '../failure.ts';
import type { SqlConnection, SqlValue } from '../platform.ts';

/** Node hands over a CommonJS module's whole exports as its default; bundlers unwrap it. */
const unwrap = <Export>(imported: Export): Export => (imported as { default?: Export }).default ?? imported;
const encodeBatch = unwrap(encodeBatchModule);
const encodeQuery = unwrap(encodeQueryModule);

export async function prepareDatabase(
  connection: SqlConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [found] = await connection.query<{ user_version: number }>('pragma user_version', []);
  const fromVersion = found?.user_version ?? 0;
  if (fromVersion === schema.version) return;
  const steps =
    fromVersion > 0 && fromVersion < schema.version
      ? stepsForMigration({ migrations, fromVersion, toVersion: schema.version })
      : null;
  if (fromVersion > 0 && !steps)
    throw new Failure(
      'database_version',
      'The work on this phone was saved by another version of the app. Update the app to open it.',
    );
  const script = `${steps ? encodeMigrationSteps(steps) : encodeSchema(schema)}pragma user_version = ${schema.version}`;
  await connection.transaction(script.split(';').map((sql) => ({ sql, values: [[]] })));
}

export type Adapter = DatabaseAdapter & {
  select<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

export function createAdapter(connection: SqlConnection, schema: AppSchema, migrations: SchemaMigrations): Adapter {
  let last: Promise<unknown> = Promise.resolve();
  /** WatermelonDB relies on calls finishing in the order in which it made them. */
  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  }
  function answer<Value>(callback: ResultCallback<Value>, work: () => Promise<Value>): void {
    inTurn(work).then(
      (value) => callback({ value }),
      (error: Error) => callback({ error }),
    );
  }
  const run = (sql: string, values: SqlValue[]): Promise<void> => connection.transaction([{ sql, values: [values] }]);

  // A record that WatermelonDB already holds is answered by its bare id.
  const cached = new Set<string>();
  function rawOrId(table: string, raw: RawRecord): RawRecord | string {
    if (cached.has(`${table} ${raw.id}`)) return raw.id;
    cached.add(`${table} ${raw.id}`);
    return raw;
  }

  /** WatermelonDB changes its records before it saves them; after a failed save they would differ from the disk. */
  async function undoInMemory(operations: BatchOperation[]): Promise<void> {
    for (const [type, table, raw] of operations) {
      if (type === 'update')
        Object.assign(raw, ...(await connection.query(`select * from "${table}" where id = ?`, [raw.id])));
    }
  }

  const unsupported = (): never => {
    throw new Error('This adapter does not offer that operation.');
  };

  return {
    schema,
    migrations,
    dbName: 'field-service',
    select: (sql, values) => inTurn(() => connection.query(sql, values)),
    close: () => inTurn(() => connection.close()),
    find: (table, id, callback) =>
      answer(callback, async () => {
        const [raw] = await connection.query<RawRecord>(`select * from "${table}" where id = ?`, [id]);
        return raw && rawOrId(table, raw);
      }),
    query: (query, callback) =>
      answer(callback, async () =>
        (await connection.query<RawRecord>(...encodeQuery(query))).map((raw) => rawOrId(query.table, raw)),
      ),
    queryIds: (query, callback) =>
      answer(callback, async () => (await connection.query<RawRecord>(...encodeQuery(query))).map((raw) => raw.id)),
    unsafeQueryRaw: (query, callback) => answer(callback, () => connection.query(...encodeQuery(query))),
    count: (query, callback) =>
      answer(
        callback,
        async () => (await connection.query<{ count: number }>(...encodeQuery(query, true)))[0]?.count ?? 0,
      ),
    batch(operations, callback) {
      // Encoded at once, since the records may change again before this call's turn.
      const statements = encodeBatch(operations, schema).map(([, , sql, values]) => ({ sql, values }));
      answer(callback, async () => {
        try {
          await connection.transaction(statements);
        } catch (error) {
          await undoInMemory(operations);
          throw error;
        }
        for (const [type, table, target] of operations) {
          if (type === 'create') cached.add(`${table} ${target.id}`);
          else if (type !== 'update') cached.delete(`${table} ${target}`);
        }
      });
    },
    // Phones push no deletions, so no record is ever marked as deleted.
    getDeletedRecords: (_table, callback) => callback({ value: [] }),
    destroyDeletedRecords: unsupported,
    getLocal: (key, callback) =>
      answer(
        callback,
        async () =>
          (await connection.query<{ value: string }>('select value from local_storage where key = ?', [key]))[0]?.value,
      ),
    setLocal: (key, value, callback) =>
      answer(callback, () => run('insert or replace into local_storage (key, value) values (?, ?)', [key, value])),
    removeLocal: (key, callback) => answer(callback, () => run('delete from local_storage where key = ?', [key])),
    unsafeLoadFromSync: unsupported,
    provideSyncJson: unsupported,
    unsafeResetDatabase: unsupported,
    unsafeExecute: unsupported,
  };
}

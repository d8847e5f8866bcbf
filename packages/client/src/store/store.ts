import { Database, Model, Q } from '@nozbe/watermelondb';
import type { SqlConnection, SqlValue } from '../platform.ts';
import { createAdapter, prepareDatabase } from './adapter.ts';
import { type LocalTable, migrations, NEVER_PUSHED, type Rows, schema, TABLES } from './schema.ts';

/** A value that follows the database. The listener hears it now and after each change, until unsubscribed. */
export type Live<Value> = {
  subscribe(listener: (value: Value) => void, onError: (error: unknown) => void): () => void;
};

export type Edits = {
  /** Creates or changes a row, which then waits to be pushed unless its table never is. */
  put<Name extends LocalTable>(table: Name, row: Rows[Name]): void;
  /** The same for some columns of a row that exists. */
  patch<Name extends LocalTable>(table: Name, id: string, columns: Partial<Rows[Name]>): void;
  /** Changes columns that belong to the phone, without making the row wait to be pushed. */
  patchQuietly<Name extends LocalTable>(table: Name, id: string, columns: Partial<Rows[Name]>): void;
  remove(table: LocalTable, id: string): void;
};

export type Store = {
  database: Database;
  select<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
  get<Name extends LocalTable>(table: Name, id: string): Promise<Rows[Name] | undefined>;
  /** Runs alone, so what `work` reads stays true, and then saves all its edits or none. One edit for each row. */
  write<Result>(work: (edits: Edits) => Promise<Result> | Result): Promise<Result>;
  observe<Value>(tables: LocalTable[], read: () => Promise<Value>): Live<Value>;
  /** Closes unless the query finds a row, with no write between the two. Resolves to whether it closed. */
  closeUnless(sql: string): Promise<boolean>;
  /** Closing twice is closing once. */
  close(): Promise<void>;
};

type Edit = { kind: 'put' | 'patch' | 'patchQuietly' | 'remove'; columns?: object };

function prepare(
  database: Database,
  table: LocalTable,
  record: Model | undefined,
  { kind, columns = {} }: Edit,
): Model | null {
  const quiet = kind === 'patchQuietly' || NEVER_PUSHED.has(table);
  if (!record)
    return kind === 'put'
      ? database
          .get(table)
          .prepareCreateFromDirtyRaw({ ...columns, _status: quiet ? 'synced' : 'created', _changed: '' })
      : null;
  if (kind === 'remove') return record.prepareDestroyPermanently();
  return record.prepareUpdate(() => {
    for (const [column, value] of Object.entries(columns)) {
      if (schema.tables[table]?.columns[column]) record._dangerouslySetRawWithoutMarkingColumnChange(column, value);
    }
    // Rows are merged whole, never by column, so which columns changed is not recorded.
    if (!quiet && record._raw._status === 'synced') record._raw._status = 'updated';
  });
}

async function save(database: Database, edited: Map<LocalTable, Map<string, Edit>>): Promise<void> {
  const found = new Map<string, Model>();
  for (const [table, edits] of edited) {
    const records = await database
      .get(table)
      .query(Q.where('id', Q.oneOf([...edits.keys()])))
      .fetch();
    for (const record of records) found.set(`${table} ${record.id}`, record);
  }
  const statuses = [...found.values()].map(({ _raw }) => [_raw, _raw._status] as const);
  try {
    await database.batch(
      [...edited].flatMap(([table, edits]) =>
        [...edits].flatMap(([id, edit]) => prepare(database, table, found.get(`${table} ${id}`), edit) ?? []),
      ),
    );
  } catch (error) {
    // WatermelonDB marks a record as deleted before it saves that, and would refuse every later edit of it.
    for (const [raw, status] of statuses) raw._status = status;
    throw error;
  }
}

/** For `where id ${AMONG}`, with the ids bound as one JSON list. */
export const AMONG = 'in (select value from json_each(?))';

export const selectIds = async (store: Store, sql: string, ...values: SqlValue[]): Promise<string[]> =>
  (await store.select<{ id: string }>(sql, ...values)).map((row) => row.id);

export async function openStore(connection: SqlConnection): Promise<Store> {
  await prepareDatabase(connection, schema, migrations);
  const adapter = createAdapter(connection, schema, migrations);
  const modelClasses = TABLES.map((table) => Object.assign(class extends Model {}, { table }));
  const database = new Database({ adapter, modelClasses });
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= adapter.close());

  return {
    database,
    // Screens read plain rows: models would all stay in WatermelonDB's cache.
    select: (sql, ...values) => adapter.select(sql, values),
    get: async <Name extends LocalTable>(table: Name, id: string) =>
      (await adapter.select<Rows[Name]>(`select * from ${table} where id = ?`, [id]))[0],
    write: (work) =>
      database.write(async () => {
        const edited = new Map<LocalTable, Map<string, Edit>>();
        const note = (table: LocalTable, id: string, edit: Edit): void =>
          void edited.set(table, (edited.get(table) ?? new Map()).set(id, edit));
        const result = await work({
          put: (table, row) => note(table, row.id, { kind: 'put', columns: row }),
          patch: (table, id, columns) => note(table, id, { kind: 'patch', columns }),
          patchQuietly: (table, id, columns) => note(table, id, { kind: 'patchQuietly', columns }),
          remove: (table, id) => note(table, id, { kind: 'remove' }),
        });
        if (edited.size > 0) await save(database, edited);
        return result;
      }),
    observe: (tables, read) => ({
      subscribe(listener, onError) {
        let state: 'idle' | 'reading' | 'stale' | 'stopped' = 'idle';
        // Changes during a read lead to one more read, however many they are.
        function refresh(): void {
          if (state === 'reading') state = 'stale';
          if (state !== 'idle') return;
          state = 'reading';
          const finish = (report: () => void): void => {
            if (state === 'stopped') return;
            const stale = state === 'stale';
            state = 'idle';
            report();
            if (stale) refresh();
          };
          read().then(
            (value) => finish(() => listener(value)),
            (error: unknown) => finish(() => onError(error)),
          );
        }
        const unsubscribe = database.experimentalSubscribe(tables, refresh);
        refresh();
        return () => {
          state = 'stopped';
          unsubscribe();
        };
      },
    }),
    closeUnless: (sql) =>
      database.write(async () => {
        if ((await adapter.select(sql, [])).length > 0) return false;
        await close();
        return true;
      }),
    close: () => database.write(close),
  };
}

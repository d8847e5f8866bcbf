import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  'cache_size = -65536',
  // Each write has a savepoint, whose journal would otherwise spill into a file.
  'temp_store = memory',
  // A page that many commits change is then copied into the database once.
  'wal_autocheckpoint = 16384',
];

/** `node:sqlite` in the shape that Kysely takes. */
export function connectSqlite(file: string): SqliteDatabase {
  const connection = new DatabaseSync(file, { timeout: 15_000 });
  for (const pragma of PRAGMAS) connection.exec(`pragma ${pragma}`);

  function compile(text: string): SqliteStatement {
    const statement = connection.prepare(text);
    const names = statement.columns().map(({ name }) => name);
    // Node's own row objects are dictionaries, which are several times slower to make and to copy.
    statement.setReturnArrays(true);
    const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
    function toRow(cells: unknown): object {
      const row: Record<string, unknown> = { ...blank };
      for (let index = 0; index < names.length; index++) row[names[index] as string] = (cells as unknown[])[index];
      return row;
    }
    return {
      reader: names.length > 0,
      all: (values) => statement.all(...(values as SQLInputValue[])).map(toRow),
      run: (values) => statement.run(...(values as SQLInputValue[])),
      iterate: (values) => statement.iterate(...(values as SQLInputValue[])).map(toRow),
    };
  }

  const statements = new LRUCache<string, SqliteStatement>({ max: 500, memoMethod: compile });
  return {
    close: () => connection.close(),
    get inTransaction() {
      return connection.isTransaction;
    },
    prepare: (text) => statements.memo(text),
  };
}

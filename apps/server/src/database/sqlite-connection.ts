import { rmSync, writeFileSync } from 'node:fs';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { ensurePrivateFile, PRIVATE_FILE } from '../data-folder.ts';

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  // A commit that splits a page goes through the whole cache, so a larger one is slower.
  'cache_size = -16384',
  // Each write has a savepoint, whose journal would otherwise spill into a file.
  'temp_store = memory',
  // A page that many commits change is then copied into the database once.
  'wal_autocheckpoint = 16384',
];

/** Twice SQLite's `-shm` file, which it must make even to read, and deletes on closing. */
const RESERVE_BYTES = 65_536;

/** Holds that file's room while the database is closed, so that it opens again on a disk that has filled meanwhile. */
function keepReserve(path: string): void {
  try {
    writeFileSync(path, new Uint8Array(RESERVE_BYTES), { mode: PRIVATE_FILE });
  } catch {
    // On a full disk it keeps what room there was.
  }
}

const CHANGES_TABLES = /^\s*(create|alter|drop) /i;

/** `node:sqlite` in the shape that Kysely takes. */
export function connectSqlite(file: string): SqliteDatabase {
  const reserve = file === ':memory:' ? null : `${file}-reserve`;
  if (reserve) {
    rmSync(reserve, { force: true });
    // SQLite gives its other files this one's mode.
    ensurePrivateFile(file);
  }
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
    close() {
      connection.close();
      if (reserve) keepReserve(reserve);
    },
    get inTransaction() {
      return connection.isTransaction;
    },
    prepare(text) {
      if (!CHANGES_TABLES.test(text)) return statements.memo(text);
      // A kept `select *` would go on giving the old columns.
      statements.clear();
      return compile(text);
    },
  };
}

// The client's platform on Node, for tests and benchmarks.
import { hash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { type FileStore, type Platform, type Socket, type SqlConnection, systemClock } from '../platform.ts';

const CACHED_STATEMENTS = 200;

export function openNodeSql(file: string): SqlConnection {
  const database = new DatabaseSync(file);
  database.exec('pragma journal_mode = wal; pragma synchronous = full');
  // A phone's SQLite changes the case of ASCII letters only. Some builds of Node do more, which would hide that.
  database.function('lower', (text) =>
    typeof text === 'string' ? text.replace(/[A-Z]+/g, (run) => run.toLowerCase()) : text,
  );
  database.function('upper', (text) =>
    typeof text === 'string' ? text.replace(/[a-z]+/g, (run) => run.toUpperCase()) : text,
  );
  const prepared = new Map<string, StatementSync>();
  function prepare(sql: string): StatementSync {
    if (prepared.size > CACHED_STATEMENTS) prepared.clear();
    return prepared.get(sql) ?? (prepared.set(sql, database.prepare(sql)).get(sql) as StatementSync);
  }
  return {
    query: async <Row>(sql: string, values: Parameters<SqlConnection['query']>[1]) =>
      prepare(sql)
        .all(...values)
        .map((row) => ({ ...row }) as Row),
    async transaction(statements) {
      database.exec('begin');
      try {
        for (const { sql, values } of statements) {
          const statement = prepare(sql);
          for (const row of values) statement.run(...row);
        }
        database.exec('commit');
      } finally {
        if (database.isTransaction) database.exec('rollback');
      }
    },
    close: async () => database.close(),
  };
}

function openNodeFiles(folder: string): FileStore {
  mkdirSync(folder, { recursive: true });
  return {
    write: (name, bytes) => writeFile(join(folder, name), bytes),
    read: (name) =>
      readFile(join(folder, name)).then(
        (bytes) => new Uint8Array(bytes),
        () => null,
      ),
    remove: (name) => rm(join(folder, name), { force: true }),
    list: () => readdir(folder),
    size: async (name) => (await stat(join(folder, name))).size,
  };
}

/** A phone whose storage is `folder`. Opening the same folder again is a restart of the app. */
export function nodePlatform(folder: string): Platform {
  return {
    files: openNodeFiles(join(folder, 'files')),
    sql: openNodeSql(join(folder, 'phone.sqlite')),
    wipe: () => rm(folder, { recursive: true, force: true }),
    // What Expo's fetch offers on Android. Over plain HTTP, Node's would offer only gzip.
    fetch: (url, init) => fetch(url, { ...init, headers: { 'accept-encoding': 'zstd, br, gzip', ...init.headers } }),
    openSocket: (url) => new WebSocket(url) as Socket,
    clock: systemClock,
    randomId: randomUUID,
    sha256: async (bytes) => hash('sha256', bytes),
  };
}

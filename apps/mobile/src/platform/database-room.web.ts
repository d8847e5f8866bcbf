// A browser's SQLite has room for six files, journals included. So only the open account's database lies there, and the
// others are shelved in IndexedDB. A shelved copy is removed before its database is used again, so that after a crash at
// any point it is the one to believe.

import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { createStore, get } from 'idb-keyval';
import { EVIDENCE_PREFIX } from './account-files.web';
import { changeDurably } from './durable-store.web';
import { readPreference, writePreference } from './preferences';

const shelf = createStore('shelved-databases', 'databases');

async function using<Result>(
  opening: Promise<SQLiteDatabase>,
  work: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await opening;
  try {
    return await work(database);
  } finally {
    await database.closeAsync();
  }
}

async function shelve(file: string): Promise<void> {
  await using(openDatabaseAsync(file), async (database) => {
    // Reading also settles a journal that a crash left, which frees its place.
    if (!(await database.getFirstAsync('select name from sqlite_schema')) || (await get(file, shelf))) return;
    const bytes = new Blob([(await database.serializeAsync()) as Uint8Array<ArrayBuffer>]);
    await changeDurably(shelf, (store) => store.put(bytes, file));
  });
  await deleteDatabaseAsync(file);
}

async function takeDown(file: string): Promise<void> {
  const shelved = await get<Blob>(file, shelf);
  if (!shelved) return;
  await using(deserializeDatabaseAsync(new Uint8Array(await shelved.arrayBuffer())), (sourceDatabase) =>
    using(openDatabaseAsync(file), (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase })),
  );
  await changeDurably(shelf, (store) => store.delete(file));
}

export async function makeRoomFor(account: string, fileOf: (account: string) => string): Promise<void> {
  if ((await readPreference('open-database')) === account) return;
  await writePreference('open-database', null);
  // SQLite's files cannot be listed, but every account also has a store for its evidence.
  for (const { name = '' } of await indexedDB.databases()) {
    const other = name.startsWith(EVIDENCE_PREFIX) && name.slice(EVIDENCE_PREFIX.length);
    // One that cannot be shelved stays where it is, and must not keep this user out.
    if (other && other !== account) await shelve(fileOf(other)).catch(() => {});
  }
  await takeDown(fileOf(account));
  await writePreference('open-database', account);
}

import { DatabaseSync } from 'node:sqlite';
import { ensurePrivateFile } from '../data-folder.ts';
import type { Purpose, Release } from './dialect.ts';

const SQLITE_BUSY = 5;

/** SQLite's three locks: shared, reserved (one, beside any that are shared) and exclusive. */
const LOCKS: Record<Purpose, string> = {
  share: 'begin; select 1 from sqlite_schema',
  serve: 'begin immediate',
  replace: 'begin exclusive',
};

/**
 * Holds a transaction open on an empty database beside the real one, which is how Node can take a lock of the
 * operating system. Nothing is written, and nothing stale is left by a kill. Null if someone is in the way.
 */
export function claimSqlite(file: string, purpose: Purpose): Release | null {
  const path = `${file}-claim`;
  ensurePrivateFile(path);
  const holder = new DatabaseSync(path);
  try {
    holder.exec(`pragma journal_mode = memory; ${LOCKS[purpose]}`);
  } catch (error) {
    holder.close();
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY) return null;
    throw error;
  }
  return async () => holder.close();
}

import { hash, randomUUID } from 'node:crypto';
import type { Db } from './tables.ts';

/** An id that follows from its parts. */
export const idFrom = (...parts: string[]): string => hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 22);

/**
 * An id that follows from a name, unless a renamed record still has it. A user or region that a restore lost
 * and operations add again thus gets its old id, under which phones hold their work.
 */
export async function lastingId(db: Db, table: 'users' | 'regions', name: string): Promise<string> {
  const id = idFrom(table, name.toLowerCase());
  return (await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst()) ? randomUUID() : id;
}

// What a restore is about to take away. Phones bring back what they still hold; this list is for checking the rest.
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { PRIVATE_FILE } from '../data-folder.ts';
import type { Db } from '../database/tables.ts';
import { type Cell, toCsv } from '../exports/spreadsheets.ts';

const HEADINGS = ['Id', 'Type', 'Status', 'Outlet', 'Outlet code', 'Technician'];

/** Lists the jobs and materials that have changed since a moment, and resolves to their number. */
export async function listWorkSince(db: Db, time: number, path: string): Promise<number> {
  const changedIn = (table: string, type: string, author: string) => sql`
    select work.id, ${sql.raw(type)} as type, status, outlets.name as outlet, code, users.name as author
    from ${sql.table(table)} as work join outlets on outlets.id = "outletId" join users on users.id = ${sql.ref(author)}
    where "updatedAt" > ${time}`;
  const { rows } = await sql<Record<string, Cell>>`
    ${changedIn('jobs', '"jobType"', 'assigneeId')} union all ${changedIn('material_submissions', "'materials'", 'submitterId')}
    order by status, outlet`.execute(db);
  async function* batches(): AsyncGenerator<Cell[][]> {
    yield [HEADINGS, ...rows.map((row) => Object.values(row))];
  }
  await pipeline(toCsv(batches()), createWriteStream(path, { mode: PRIVATE_FILE }));
  return rows.length;
}

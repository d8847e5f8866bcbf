import { setImmediate } from 'node:timers/promises';
import { LIST_COUNT_CAP, LIST_PAGE_SIZE, type ListPage } from '@field-service/domain';
import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Db } from './tables.ts';

/** Whether any of the columns holds the text. `%` and `_` in it are plain characters. */
export function anyContains(columns: string[], search: string): Expression<SqlBool> {
  const pattern = `%${search.replace(/[!%_]/g, '!$&')}%`;
  const tests = columns.map((column) => sql`lower(${sql.ref(column)}) like lower(${pattern}) escape '!'`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** One page of a sorted query, with a count that stops `countAhead` rows after the page's start, or at the cap. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, From, Row>,
  page: string,
  countAhead = LIST_COUNT_CAP,
): Promise<ListPage<Row>> {
  const offset = (Number(page) - 1) * LIST_PAGE_SIZE;
  const cap = Math.min(offset + countAhead, LIST_COUNT_CAP);
  const rows = await query.limit(LIST_PAGE_SIZE).offset(offset).execute();
  const counted = query
    .clearSelect()
    .clearOrderBy()
    .select(sql.lit(1).as('one'))
    .limit(cap + 1);
  const count = await sql<{ total: number }>`select count(*) as total from ${counted} as counted`.execute(db);
  const total = count.rows[0]?.total ?? 0;
  return { rows: rows as Row[], total: Math.min(total, cap), capped: total > cap };
}

/** Few enough to be garbage before the collector would move them to its old space. */
const BATCH_ROWS = 100;

/**
 * All rows of a query, in batches that each start where the last one ended, so that other requests get their turn.
 * `key` and `id` are the columns to order by.
 */
export async function* readBatches<Schema, From extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { key, id = 'id', order }: { key: RawBuilder<unknown>; id?: string; order: 'asc' | 'desc' },
): AsyncGenerator<Row[]> {
  const ordered = query
    .clearOrderBy()
    .orderBy(key, order)
    .orderBy(sql.ref(id), order)
    .select(key.as('sortKey'))
    .limit(BATCH_ROWS);
  const beyond = sql.raw(order === 'asc' ? '>' : '<');
  for (let last: { id: string; sortKey?: unknown } | undefined; ; ) {
    const rows = (await (last
      ? ordered.where(sql<SqlBool>`(${key}, ${sql.ref(id)}) ${beyond} (${last.sortKey}, ${last.id})`)
      : ordered
    ).execute()) as unknown as Row[];
    if (rows.length > 0) yield rows;
    if (rows.length < BATCH_ROWS) return;
    last = rows.at(-1);
    await setImmediate();
  }
}

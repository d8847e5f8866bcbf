import { LIST_COUNT_CAP, LIST_PAGE_SIZE, type ListPage } from '@field-service/domain';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Db } from './tables.ts';

/** Whether any of the columns holds the text. `%` and `_` in it are plain characters. */
export function anyContains(columns: string[], search: string): Expression<SqlBool> {
  const pattern = `%${search.replace(/[!%_]/g, '!$&')}%`;
  const tests = columns.map((column) => sql`lower(${sql.ref(column)}) like lower(${pattern}) escape '!'`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** One page of a sorted query, with a count that stops at the cap. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, From, Row>,
  page: string,
): Promise<ListPage<Row>> {
  const rows = await query
    .limit(LIST_PAGE_SIZE)
    .offset((Number(page) - 1) * LIST_PAGE_SIZE)
    .execute();
  const counted = query
    .clearSelect()
    .clearOrderBy()
    .select(sql.lit(1).as('one'))
    .limit(LIST_COUNT_CAP + 1);
  const count = await sql<{ total: number }>`select count(*) as total from ${counted} as counted`.execute(db);
  const total = count.rows[0]?.total ?? 0;
  return { rows: rows as Row[], total: Math.min(total, LIST_COUNT_CAP), capped: total > LIST_COUNT_CAP };
}

import { BULK_LIMIT } from '@field-service/domain';
import type { SelectQueryBuilder } from 'kysely';
import { Refusal } from '../refusal.ts';

/** Reads the rows that a bulk action names, or refuses before anything is changed. */
export async function readSelection<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ids: readonly string[] | null,
): Promise<Row[]> {
  const rows = await query.limit(BULK_LIMIT + 1).execute();
  if (rows.length > BULK_LIMIT)
    throw new Refusal(400, 'too_many', `More than ${BULK_LIMIT.toLocaleString('en')} rows match. Narrow the list.`);
  if (ids && rows.length < new Set(ids).size)
    throw new Refusal(404, 'not_found', 'Some of the chosen rows do not exist.');
  return rows as Row[];
}

import type { LooseRow, User } from '@field-service/domain';
import type * as v from 'valibot';
import type { Install } from '../database/install.ts';
import { parseOrRefuse } from '../refusal.ts';

/** Pushed rows that are accepted or refused together: one job's, one material submission's, or a lone record. */
export type PushUnit = {
  id: string;
  rows: { table: string; row: LooseRow }[];
  user: User;
  clockOffsetMs: number;
  install: Install;
};

export function rowsOf<Schema extends v.GenericSchema>(
  unit: PushUnit,
  table: string,
  schema: Schema,
): v.InferOutput<Schema>[] {
  return unit.rows
    .filter((pushed) => pushed.table === table)
    .map(({ row }) => parseOrRefuse(schema, row, `${table} ${row.id.slice(0, 130)}`));
}

import type { LooseRow, User } from '@field-service/domain';
import type * as v from 'valibot';
import { parseOrRefuse } from '../refusal.ts';

/** Pushed rows that are accepted or refused together: one job's, one material submission's, or a lone record. */
export type PushUnit = {
  id: string;
  rows: { table: string; row: LooseRow }[];
  user: User;
  clockOffsetMs: number;
  /** Whether the database was ever restored, so that phones may know more than it does. */
  restored: boolean;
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

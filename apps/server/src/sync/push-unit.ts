import { type LooseRow, type Reason, rejectionFor, type User } from '@field-service/domain';
import type * as v from 'valibot';
import type { Install } from '../database/install.ts';
import { parseOrRefuse, Refusal } from '../refusal.ts';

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

/** For throwing: refuses all of a unit's rows, and undoes what was stored of them. */
export function refusalFor(reason: Reason, detail: Record<string, unknown> = {}): Refusal {
  const { error, message } = rejectionFor(reason, detail);
  return new Refusal(400, error, message, { ...detail, reason });
}

/** Each device's counters are kept with the work for good, and read at every push. */
const MOST_DEVICES = 100;

export function requireFewDevices(count: number): void {
  if (count > MOST_DEVICES) throw refusalFor('too_many_devices', { limit: MOST_DEVICES });
}

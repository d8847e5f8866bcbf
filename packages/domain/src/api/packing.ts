import { mediaKey } from '../records/media.ts';
import { type Answer, answerId } from '../records/pushed.ts';

// A pull's rows by column. Like values then lie together and compress far better, which is what a weak link feels.

/** Whole numbers, which are mostly times and counters, are each given as the step from the one before. */
export type Columns = Record<string, unknown[] | { steps: number[] }>;

/** Columns that follow from the others, and so are not sent. */
const DERIVED: Record<string, [column: string, of: (row: never) => string]> = {
  answers: ['id', ({ jobId, fieldKey }: Answer) => answerId(jobId, fieldKey)],
  media_items: ['remoteKey', mediaKey],
};

const isCount = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;

/** The rows must all have the same keys. */
export function packRows(table: string, rows: readonly Record<string, unknown>[]): Columns {
  const columns: Columns = {};
  for (const name of Object.keys(rows[0] ?? {}).filter((key) => key !== DERIVED[table]?.[0])) {
    const values = rows.map((row) => row[name]);
    columns[name] = values.every(isCount)
      ? { steps: values.map((value, index) => value - (values[index - 1] ?? 0)) }
      : values;
  }
  return columns;
}

export function unpackRows(table: string, columns: Columns): Record<string, unknown>[] {
  const rows: Record<string, unknown>[] = [];
  for (const [name, column] of Object.entries(columns)) {
    let sum = 0;
    const values = Array.isArray(column)
      ? column
      : column.steps.map((step) => {
          sum += step;
          return sum;
        });
    values.forEach((value, index) => {
      rows[index] ??= {};
      rows[index][name] = value;
    });
  }
  const derived = DERIVED[table];
  if (derived) for (const row of rows) row[derived[0]] = derived[1](row as never);
  return rows;
}

import * as v from 'valibot';
import { Count } from '../records/basics.ts';
import type { Records, Table } from '../records/pulled.ts';
import { AppConfig } from './config.ts';
import type { Columns } from './packing.ts';
import { Rejection } from './rejections.ts';

export type TableChanges<Row> = { created: Row[]; updated: Row[]; deleted: string[] };
export type Changes = { [Name in Table]?: TableChanges<Records[Name]> };

/** Rows are checked one by one later, so that a bad row refuses only its own job. */
const LooseRow = v.custom<{ id: string } & Record<string, unknown>>(
  (row) => typeof (row as { id?: unknown } | null)?.id === 'string',
  'must be a record with an id',
);
export type LooseRow = v.InferOutput<typeof LooseRow>;

const LooseChanges = v.object({
  created: v.optional(v.array(LooseRow), []),
  updated: v.optional(v.array(LooseRow), []),
  deleted: v.optional(v.array(v.string()), []),
});

export const PushRequest = v.object({
  changes: v.record(v.string(), LooseChanges),
  /** How far the phone's clock is behind the server's, as the phone last measured it. */
  clockOffsetMs: v.optional(v.pipe(v.number(), v.safeInteger()), 0),
  /** What that clock reads now, since it may have been changed after it was measured. */
  phoneTime: v.optional(v.pipe(v.number(), v.safeInteger())),
});
export type PushRequest = v.InferOutput<typeof PushRequest>;

export const EpochReply = v.object({ epoch: v.string() });

export const PushReply = v.object({ epoch: v.string(), rejected: v.array(Rejection) });
export type PushReply = v.InferOutput<typeof PushReply>;

const WholeNumberText = v.pipe(v.string(), v.regex(/^\d{1,16}$/, 'must be a whole number'), v.transform(Number), Count);

export const MAX_PAGE_SIZE = 250;

export const SinceQuery = v.object({
  since: v.optional(WholeNumberText, '0'),
  /** While paging through a pull from 0: the `now` of its first page, which spares it long-finished work. */
  began: v.optional(WholeNumberText),
  /** Asks for each table's updated rows as `columns`. */
  packed: v.optional(v.literal('1')),
  /** Counted in jobs. A phone on a weak link asks for smaller pages. */
  pageSize: v.optional(v.pipe(WholeNumberText, v.minValue(1), v.maxValue(MAX_PAGE_SIZE)), String(MAX_PAGE_SIZE)),
});

export const PullReply = v.object({
  changes: v.record(
    v.string(),
    v.object({
      ...LooseChanges.entries,
      columns: v.optional(v.custom<Columns>((columns) => typeof columns === 'object')),
    }),
  ),
  timestamp: Count,
  hasMore: v.boolean(),
  epoch: v.string(),
  scope: v.string(),
  /** The server's clock, from which phones correct their own. */
  now: Count,
  config: AppConfig,
});
export type PullReply = v.InferOutput<typeof PullReply>;

/** The record that a row is accepted or refused with: its job, its material submission, or just itself. */
export function unitOf(table: string, row: LooseRow): { table: string; id: string } {
  if (table === 'answers') return { table: 'jobs', id: row.id.split('.')[0] ?? row.id };
  if (table === 'media_items' && typeof row.jobId === 'string') return { table: 'jobs', id: row.jobId };
  if (table === 'media_items' && typeof row.submissionId === 'string')
    return { table: 'material_submissions', id: row.submissionId };
  return { table, id: row.id };
}

import * as v from 'valibot';
import { Count } from '../records/basics.ts';

const REQUIRED = { required: true };
const OPTIONAL = { required: false };

/** The fields that a file can fill. */
export const IMPORT_FIELDS = {
  outlets: {
    name: REQUIRED,
    code: OPTIONAL,
    region: REQUIRED,
    lat: OPTIONAL,
    lng: OPTIONAL,
    position: OPTIONAL,
    address: OPTIONAL,
  },
  users: { email: REQUIRED, name: OPTIONAL, lastName: OPTIONAL, role: REQUIRED, region: OPTIONAL, active: OPTIONAL },
  equipment: { serial: REQUIRED, model: OPTIONAL, outlet: OPTIONAL, status: OPTIONAL },
  jobs: { outlet: REQUIRED, type: REQUIRED, technician: REQUIRED, date: REQUIRED, serial: OPTIONAL, jobId: OPTIONAL },
};

export type ImportKind = keyof typeof IMPORT_FIELDS;
export const ImportKind = v.picklist(
  Object.keys(IMPORT_FIELDS) as ImportKind[],
  'must be outlets, users, equipment or jobs',
);

export const ImportOptions = v.object({
  /** Column headings by field, where matching by name will not do. An empty one leaves the field out. */
  map: v.optional(v.record(v.string(), v.string()), {}),
  /** Values by field, for empty cells and missing columns. */
  defaults: v.optional(v.record(v.string(), v.pipe(v.string(), v.trim())), {}),
  sheet: v.optional(v.string()),
  dryRun: v.optional(v.boolean(), false),
  skipErrors: v.optional(v.boolean(), false),
  dateOrder: v.optional(v.picklist(['dmy', 'mdy'])),
});
export type ImportOptions = v.InferOutput<typeof ImportOptions>;

export const ImportOutcome = v.object({
  /** What the sound rows do, or would do. `applied` says which. */
  created: Count,
  updated: Count,
  unchanged: Count,
  errors: v.array(v.object({ row: Count, message: v.string() })),
  applied: v.boolean(),
  /** A workbook's sheets, and the one that was read. */
  sheets: v.array(v.string()),
  sheet: v.nullable(v.string()),
  /** What the user should know, though it stops nothing. */
  notes: v.array(v.string()),
  /** The errors concern the choice of sheet or columns, so no row has been read. */
  needsColumns: v.boolean(),
  columns: v.array(v.string()),
  mapping: v.record(v.string(), v.string()),
  needsDateOrder: v.boolean(),
  newRegions: v.array(v.string()),
  preview: v.array(
    v.object({ row: Count, action: v.picklist(['create', 'update']), name: v.string(), detail: v.string() }),
  ),
});
export type ImportOutcome = v.InferOutput<typeof ImportOutcome>;

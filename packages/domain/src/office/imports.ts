import * as v from 'valibot';
import { Count } from '../records/basics.ts';

/** An exported list has both an outlet's name and its code, and the code is what identifies it. */
const OUTLET_CODE = ['outlet code', 'outlet id', 'store code', 'shop code', 'code', 'outlet'];

/** For each field that a file can fill: whether it needs a column, and the headings that it goes by, the likeliest first. */
export const IMPORT_FIELDS = {
  outlets: {
    name: {
      required: true,
      aliases: [
        'outlet',
        'outlet name',
        'shop',
        'shop name',
        'store',
        'store name',
        'facility name',
        'retailer',
        'retailer name',
      ],
    },
    code: {
      required: false,
      aliases: ['outlet code', 'outlet id', 'shop code', 'store code', 'store id', 'retailer code'],
    },
    region: { required: true, aliases: ['region name', 'territory', 'zone'] },
    lat: { required: false, aliases: ['latitude', 'lattitude'] },
    lng: { required: false, aliases: ['longitude', 'lon', 'long'] },
    address: { required: false, aliases: ['address text', 'street address', 'full address'] },
  },
  users: {
    email: { required: true, aliases: ['email address', 'email id', 'mail'] },
    name: { required: false, aliases: ['full name', 'user', 'user name'] },
    role: { required: true, aliases: [] },
    region: { required: false, aliases: ['regions', 'territory', 'zone'] },
  },
  equipment: {
    serial: { required: true, aliases: ['serial number', 'serial no', 'sn'] },
    model: { required: false, aliases: [] },
    outlet: { required: false, aliases: OUTLET_CODE },
    status: { required: false, aliases: [] },
  },
  jobs: {
    outlet: { required: true, aliases: OUTLET_CODE },
    type: { required: true, aliases: ['job type'] },
    technician: { required: true, aliases: ['technician email', 'technician', 'assignee', 'email'] },
    date: { required: true, aliases: ['scheduled date', 'visit date'] },
    serial: { required: false, aliases: ['serial number', 'serial no'] },
    jobId: { required: false, aliases: [] },
  },
} satisfies Record<string, Record<string, { required: boolean; aliases: string[] }>>;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export const ImportKind = v.picklist(
  Object.keys(IMPORT_FIELDS) as ImportKind[],
  'must be outlets, users, equipment or jobs',
);

export const ImportOptions = v.object({
  /** Column headings by field, where matching by name will not do. An empty one leaves the field out. */
  map: v.optional(v.record(v.string(), v.string()), {}),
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
  columns: v.array(v.string()),
  mapping: v.record(v.string(), v.string()),
  needsDateOrder: v.boolean(),
  newRegions: v.array(v.string()),
  preview: v.array(
    v.object({ row: Count, action: v.picklist(['create', 'update']), name: v.string(), detail: v.string() }),
  ),
});
export type ImportOutcome = v.InferOutput<typeof ImportOutcome>;

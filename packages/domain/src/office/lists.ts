// What the back office's lists accept. A filter is all text, even once parsed, so it can travel in a URL or a body.
import * as v from 'valibot';
import { CalendarDate, Count, EQUIPMENT_STATUSES, Id, JOB_TYPES, ROLES, STATUSES, text } from '../records/basics.ts';

export const LIST_PAGE_SIZE = 50;
/** A list counts and pages no further, so that its cost does not grow with the table. */
export const LIST_COUNT_CAP = 10_000;

const LAST_PAGE = LIST_COUNT_CAP / LIST_PAGE_SIZE;
const PAGE_HINT = `must be a number from 1 to ${LAST_PAGE}; narrow the list to see further`;
const PageNumber = v.pipe(
  v.string(),
  v.digits(PAGE_HINT),
  v.check((page) => Number(page) >= 1 && Number(page) <= LAST_PAGE, PAGE_HINT),
);

/** Strict, since a misspelt filter that was ignored would widen a bulk change. */
function listFilter<const Entries extends v.ObjectEntries, const Sort extends string>(
  entries: Entries,
  sorts: readonly [Sort, ...Sort[]],
) {
  return v.strictObject({
    ...entries,
    search: v.optional(v.pipe(text(200), v.trim())),
    sort: v.optional(v.picklist(sorts), sorts[0]),
    order: v.optional(v.picklist(['asc', 'desc']), 'asc'),
    page: v.optional(PageNumber, '1'),
  });
}

const yesOrNo = v.optional(v.picklist(['yes', 'no']));
const period = {
  /** Keeps only approved work, and has `from`, `to` and the order go by its date of approval. */
  dateOf: v.optional(v.literal('approval')),
  from: v.optional(CalendarDate),
  to: v.optional(CalendarDate),
};

export const OutletFilter = listFilter(
  { regionId: v.optional(Id), pinned: yesOrNo, equipped: yesOrNo, planned: yesOrNo },
  ['name', 'code'],
);
export type OutletFilter = v.InferOutput<typeof OutletFilter>;

export const UserFilter = listFilter(
  { role: v.optional(v.picklist(ROLES)), regionId: v.optional(Id), active: yesOrNo },
  ['name', 'email', 'role'],
);
export type UserFilter = v.InferOutput<typeof UserFilter>;

export const EquipmentFilter = listFilter(
  {
    status: v.optional(v.picklist([...EQUIPMENT_STATUSES, 'missing'])),
    covered: yesOrNo,
    regionId: v.optional(Id),
    outletId: v.optional(Id),
  },
  ['serial', 'model', 'status'],
);
export type EquipmentFilter = v.InferOutput<typeof EquipmentFilter>;

export const JobFilter = listFilter(
  {
    /** A submitted job is either `waiting` in the QC Queue, or still `uploading` its files. */
    status: v.optional(v.picklist([...STATUSES, 'overdue', 'waiting', 'uploading', 'late', 'held'])),
    jobType: v.optional(v.picklist(JOB_TYPES)),
    regionId: v.optional(Id),
    assigneeId: v.optional(Id),
    outletId: v.optional(Id),
    ...period,
  },
  ['date'],
);
export type JobFilter = v.InferOutput<typeof JobFilter>;

export const MaterialFilter = listFilter(
  {
    status: v.optional(v.picklist(['submitted', 'returned', 'approved'])),
    regionId: v.optional(Id),
    submitterId: v.optional(Id),
    ...period,
  },
  ['date'],
);
export type MaterialFilter = v.InferOutput<typeof MaterialFilter>;

export const DocumentFilter = listFilter({ jobType: v.optional(v.picklist(JOB_TYPES)) }, ['title']);
export type DocumentFilter = v.InferOutput<typeof DocumentFilter>;

export const listPageOf = <Row extends v.GenericSchema>(row: Row) =>
  v.object({ rows: v.array(row), total: Count, capped: v.boolean() });
/** With `capped`, more than `total` rows match. */
export type ListPage<Row> = { rows: Row[]; total: number; capped: boolean };

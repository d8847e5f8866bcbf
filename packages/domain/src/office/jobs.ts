import * as v from 'valibot';
import { DAY } from '../limits.ts';
import { CalendarDate, Count, Id, JOB_TYPES, STATUSES } from '../records/basics.ts';
import { JobFilter, OutletFilter } from './lists.ts';
import { ChosenId } from './records.ts';

export const BULK_LIMIT = 50_000;

export const ListedJob = v.object({
  id: Id,
  jobType: v.picklist(JOB_TYPES),
  status: v.picklist(STATUSES),
  scheduledDate: CalendarDate,
  approvedOn: v.nullable(CalendarDate),
  templateVersion: Count,
  outletId: Id,
  outletName: v.string(),
  outletCode: v.string(),
  regionName: v.string(),
  assigneeId: Id,
  assigneeName: v.string(),
});
export type ListedJob = v.InferOutput<typeof ListedJob>;

/** Rows ticked one by one, or all that a list's filter matches. */
export const selectionOf = <Filter extends v.GenericSchema>(filter: Filter) =>
  v.union([
    v.strictObject({ ids: v.pipe(v.array(Id), v.nonEmpty('must not be empty'), v.maxLength(1000)) }),
    v.strictObject({ filter }),
  ]);

export const PlannedDate = v.pipe(CalendarDate, v.regex(/^20/, 'must be in this century'));

export const JobPlan = v.object({
  /** Made by the caller. Sending the same one again creates nothing twice. */
  requestId: Id,
  outlets: selectionOf(OutletFilter),
  jobType: v.picklist(JOB_TYPES, 'must be chosen'),
  assigneeIds: v.pipe(v.array(Id), v.nonEmpty('must name at least one technician'), v.maxLength(5000)),
  firstDate: PlannedDate,
  perDay: v.message(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1000)), 'must be from 1 to 1000'),
  /** Working days; Sunday is 0. */
  weekdays: v.pipe(v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])), v.nonEmpty('must name at least one day')),
  /** Without it, an outlet that has an open job of this type is skipped. */
  evenIfOpen: v.optional(v.boolean()),
});
export type JobPlan = v.InferOutput<typeof JobPlan>;

const jobs = selectionOf(JobFilter);
export const JobChange = v.variant('action', [
  v.object({ action: v.literal('reassign'), jobs, assigneeId: ChosenId }),
  v.object({ action: v.literal('reschedule'), jobs, scheduledDate: PlannedDate }),
  v.object({ action: v.literal('cancel'), jobs }),
]);
export type JobChange = v.InferOutput<typeof JobChange>;

export const BulkOutcome = v.object({
  done: Count,
  /** Already as asked, as after a repeat of the request. */
  unchanged: Count,
  skipped: v.array(v.object({ id: Id, name: v.string(), reason: v.string() })),
});
export type BulkOutcome = v.InferOutput<typeof BulkOutcome>;

/** The first `count` working days from `firstDate` on. */
export function workingDays(firstDate: string, weekdays: readonly number[], count: number): string[] {
  const days: string[] = [];
  for (let time = Date.parse(firstDate); days.length < count; time += DAY) {
    const day = new Date(time);
    if (weekdays.includes(day.getUTCDay())) days.push(day.toISOString().slice(0, 10));
  }
  return days;
}

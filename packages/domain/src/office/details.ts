// What the back office's single pages show. Like every reply, these state a shape and borrow no input's rules.
import * as v from 'valibot';
import { Message } from '../api/messages.ts';
import type { Step } from '../forms/template.ts';
import type { Answers } from '../forms/values.ts';
import type { EffectSummary, UnitFacts } from '../lifecycle/effects.ts';
import { CalendarDate, Count, Id, JOB_TYPES, STATUSES, Time } from '../records/basics.ts';
import type { QcDecision } from '../records/pulled.ts';
import type { Flag } from '../work/flags.ts';
import { ListedJob } from './jobs.ts';
import { ListedEquipment, ListedOutlet } from './records.ts';

/** For nested data whose shape the domain's types state, and which only the server writes. */
const shaped = <Shape>() => v.any() as v.GenericSchema<unknown, Shape>;

export const ListedDocument = v.object({
  id: Id,
  title: v.string(),
  jobTypes: v.array(v.picklist(JOB_TYPES)),
  mime: v.string(),
  sizeBytes: Count,
  url: v.string(),
});
export type ListedDocument = v.InferOutput<typeof ListedDocument>;

export const ListedMaterials = v.object({
  id: Id,
  status: v.picklist(STATUSES),
  submittedAt: Time,
  approvedAt: v.nullable(Time),
  submitterName: v.string(),
  outletName: v.string(),
  jobId: v.nullable(Id),
  lines: v.array(v.object({ name: v.string(), qty: v.union([v.number(), v.string()]), unit: v.string() })),
  note: v.string(),
});
export type ListedMaterials = v.InferOutput<typeof ListedMaterials>;

export const ListedTemplate = v.object({ id: Id, jobType: v.picklist(JOB_TYPES), version: Count, publishedAt: Time });
export type ListedTemplate = v.InferOutput<typeof ListedTemplate>;

export const PublishedForm = v.object({ ...ListedTemplate.entries, steps: shaped<Step[]>() });

export const FormDraft = v.object({
  id: Id,
  jobType: v.picklist(JOB_TYPES),
  basedOn: Count,
  steps: shaped<Step[]>(),
  rev: Count,
  editorName: v.string(),
  updatedAt: Time,
});
export type FormDraft = v.InferOutput<typeof FormDraft>;

/** A stored file with a signed address, or one that is still on its way. */
const Evidence = v.object({
  url: v.nullable(v.string()),
  kind: v.string(),
  capturedAt: Time,
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
});

export const JobRecord = v.object({
  ...ListedJob.entries,
  round: Count,
  equipmentId: v.nullable(Id),
  serial: v.nullable(v.string()),
  steps: shaped<Step[]>(),
  answers: shaped<Answers>(),
  /** By id: files, and the names of outlets that answers point to. */
  evidence: v.record(v.string(), Evidence),
  outletNames: v.record(v.string(), v.string()),
  flags: shaped<Flag[]>(),
  effect: shaped<EffectSummary | null>(),
  /** Each round that reached QC, with its answers as they were frozen. */
  rounds: v.array(v.object({ round: Count, authorName: v.string(), queuedAt: Time, answers: shaped<Answers>() })),
  decisions:
    shaped<Pick<QcDecision, 'id' | 'round' | 'reviewerName' | 'decision' | 'remark' | 'fieldNotes' | 'decidedAt'>[]>(),
  lateWork: v.array(
    v.object({
      id: Id,
      authorName: v.string(),
      reason: v.string(),
      state: v.string(),
      updatedAt: Time,
      answers: shaped<Answers>(),
      /** Each is set if the work was done at another outlet, or on another form, than the job now has. */
      outletName: v.nullable(v.string()),
      steps: shaped<Step[] | null>(),
    }),
  ),
  messages: v.array(Message),
  trail: v.array(
    v.object({ at: Time, action: v.string(), actorName: v.nullable(v.string()), detail: v.string(), hash: v.string() }),
  ),
});
export type JobRecord = v.InferOutput<typeof JobRecord>;

/** An approved visit, or one whose change still awaits QC. */
const TimelineEntry = v.object({
  jobId: Id,
  jobType: v.picklist(JOB_TYPES),
  at: Time,
  authorName: v.string(),
  outletName: v.string(),
  effect: shaped<EffectSummary>(),
  reason: v.nullable(v.string()),
});
export type TimelineEntry = v.InferOutput<typeof TimelineEntry>;

const ContractTerms = v.object({
  assigneeId: Id,
  intervalDays: Count,
  nextDue: CalendarDate,
  endsOn: v.nullable(CalendarDate),
});

export const UnitRecord = v.object({
  ...ListedEquipment.entries,
  facts: shaped<UnitFacts>(),
  contract: v.nullable(ContractTerms),
  timeline: v.array(TimelineEntry),
});
export type UnitRecord = v.InferOutput<typeof UnitRecord>;

export const OutletRecord = v.object({
  ...ListedOutlet.entries,
  duplicateOf: v.nullable(Id),
  /** Set for a pin that was captured in the field. */
  accuracyM: v.nullable(v.number()),
  units: v.array(ListedEquipment),
  timeline: v.array(TimelineEntry),
});
export type OutletRecord = v.InferOutput<typeof OutletRecord>;

export const DashboardQuery = v.object({
  month: v.optional(v.pipe(v.string(), v.regex(/^\d{4}-\d\d$/, 'must be YYYY-MM'))),
});

export const Dashboard = v.object({
  months: v.array(v.string()),
  progress: v.array(
    v.object({ regionId: Id, jobType: v.picklist(JOB_TYPES), status: v.picklist(STATUSES), count: Count }),
  ),
  overdue: v.array(v.object({ regionId: Id, count: Count })),
  /** Jobs in the QC Queue by whole days of waiting; the last entry holds all that are older. */
  backlog: v.array(v.object({ days: Count, count: Count })),
  firstTime: v.array(v.object({ id: Id, name: v.string(), approved: Count, returned: Count })),
  /** Active field staff who have not been heard from for a day. */
  silent: v.array(v.object({ id: Id, name: v.string(), lastSeenAt: v.nullable(Time) })),
  lateWork: Count,
  heldEffects: Count,
  /** Regions whose jobs wait for QC with no active supervisor to see them. */
  unsupervised: v.array(v.object({ regionId: Id, count: Count })),
});
export type Dashboard = v.InferOutput<typeof Dashboard>;

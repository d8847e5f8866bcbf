// An input holds the rules for what a person enters. A reply states only its shape and borrows none of those rules,
// since records also come from imports, visits and earlier versions.
import * as v from 'valibot';
import { Profile } from '../api/auth.ts';
import { DraftSteps } from '../forms/template.ts';
import {
  CalendarDate,
  Count,
  Email,
  EQUIPMENT_STATUSES,
  Id,
  JOB_TYPES,
  Latitude,
  Longitude,
  orNull,
  ROLES,
  Time,
  text,
} from '../records/basics.ts';

export const ById = v.object({ id: Id });

export const RecordName = v.pipe(text(200), v.trim(), v.nonEmpty('must not be empty'));

/** An id that a form picks from a list. */
export const ChosenId = v.message(Id, 'must be chosen');

export const RegionInput = v.object({ name: RecordName });

export const ListedRegion = v.object({ id: Id, name: v.string(), outlets: Count });
export type ListedRegion = v.InferOutput<typeof ListedRegion>;

export const OutletInput = v.pipe(
  v.object({
    name: RecordName,
    /** Left empty, it is made for a new outlet and kept for a known one. */
    code: v.optional(v.pipe(text(64), v.trim()), ''),
    regionId: ChosenId,
    lat: orNull(v.message(Latitude, 'must be a number from -90 to 90')),
    lng: orNull(v.message(Longitude, 'must be a number from -180 to 180')),
    addressText: v.optional(v.pipe(text(1000), v.trim()), ''),
  }),
  v.forward(
    v.check(({ lat, lng }) => (lat === null) === (lng === null), 'needs both latitude and longitude, or neither'),
    ['lng'],
  ),
);
export type OutletInput = v.InferOutput<typeof OutletInput>;

export const ListedOutlet = v.object({
  id: Id,
  name: v.string(),
  code: v.string(),
  regionId: Id,
  regionName: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  addressText: v.string(),
});
export type ListedOutlet = v.InferOutput<typeof ListedOutlet>;

export const UserInput = v.object({
  name: RecordName,
  email: Email,
  role: v.picklist(ROLES, 'must be chosen'),
  regionIds: v.pipe(
    v.array(Id),
    v.maxLength(500),
    v.transform((ids) => [...new Set(ids)]),
  ),
  active: v.boolean(),
});
export type UserInput = v.InferOutput<typeof UserInput>;

export const ListedUser = v.object({ ...Profile.entries, active: v.boolean(), lastSeenAt: v.nullable(Time) });
export type ListedUser = v.InferOutput<typeof ListedUser>;

export const ListedSession = v.object({ id: Id, deviceName: v.string(), createdAt: Time, lastSeenAt: Time });
export type ListedSession = v.InferOutput<typeof ListedSession>;

export const EquipmentInput = v.pipe(
  v.object({
    serial: orNull(
      v.pipe(
        text(100),
        v.trim(),
        v.transform((serial) => serial || null),
      ),
    ),
    model: v.pipe(text(200), v.trim()),
    status: v.picklist(EQUIPMENT_STATUSES, 'must be chosen'),
    outletId: orNull(Id),
  }),
  // A survey's placeholder has neither, and keeps it so when it is removed.
  v.forward(
    v.check(
      ({ serial, model, status }) => Boolean(serial || model) || status === 'surveyed' || status === 'removed',
      'must not be empty for a unit with no serial',
    ),
    ['model'],
  ),
);
export type EquipmentInput = v.InferOutput<typeof EquipmentInput>;

export const ListedEquipment = v.object({
  id: Id,
  serial: v.nullable(v.string()),
  /** Empty for a survey's placeholder, and for a unit that was imported without one. */
  model: v.string(),
  status: v.picklist(EQUIPMENT_STATUSES),
  outletId: v.nullable(Id),
  outletName: v.nullable(v.string()),
  regionName: v.nullable(v.string()),
  /** The next visit of its AMC contract. */
  nextDue: v.nullable(CalendarDate),
});
export type ListedEquipment = v.InferOutput<typeof ListedEquipment>;

/** A form's draft as one tab has changed it. */
export const DraftEdit = v.pipe(
  v.object({
    jobType: v.picklist(JOB_TYPES),
    /** The published version that the draft began from. */
    basedOn: Count,
    steps: DraftSteps,
    /** The draft's `rev` when this run of edits began; 0 for a new draft. */
    seenRev: Count,
    /** Made by the caller for each run of edits, which may be saved several times, each with a higher `rev`. */
    editId: Id,
    rev: Count,
  }),
  v.forward(
    v.check(({ rev, seenRev }) => rev > seenRev, 'must be above seenRev'),
    ['rev'],
  ),
);
export type DraftEdit = v.InferOutput<typeof DraftEdit>;

/** The company's time zone, and where it comes from: `machine` is the server's own, which nobody has confirmed, and `setting` is TIME_ZONE. */
export const CompanyZone = v.object({ name: v.string(), source: v.picklist(['machine', 'chosen', 'setting']) });
export type CompanyZone = v.InferOutput<typeof CompanyZone>;

/** What the office must know of the server: its time zone, and whether sign-in mails lack their link for want of PUBLIC_URL. */
export const Installation = v.object({ timeZone: CompanyZone, needsPublicUrl: v.boolean() });
export type Installation = v.InferOutput<typeof Installation>;

/** Which steps from an empty install to the first job are done, and the date in the server's time zone. */
export const Setup = v.object({
  today: CalendarDate,
  done: v.record(v.picklist(['regions', 'outlets', 'technicians', 'supervisors', 'templates', 'jobs']), v.boolean()),
});
export type Setup = v.InferOutput<typeof Setup>;

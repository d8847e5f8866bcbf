import * as v from 'valibot';
import { DAY } from '../limits.ts';

// Every schema is built on this file, so none can be used before its faults have plain words.
export { describeIssues } from './plain-words.ts';

/** Ids become parts of file keys and of other ids, so they hold no dot or slash. */
export const Id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, - or _'));
export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
/** Epoch milliseconds, within what a `Date` can show. */
export const Time = v.pipe(Count, v.maxValue(8.64e15));
export const Round = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10_000));
export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail('is not an e-mail address'),
);

/** A day on the calendar, `YYYY-MM-DD`; never shifted by a time zone. */
export const CalendarDate = v.pipe(
  v.string(),
  v.isoDate('must be a date as YYYY-MM-DD'),
  v.check((date) => new Date(date).toJSON()?.startsWith(date) === true, 'is not a day of the calendar'),
);

/** Half of a surrogate pair becomes the replacement character, as it would in either database. */
const withWholeCharacters = (typed: string): string =>
  typed.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found.length === 2 ? found : '\ufffd'));

/** Free text, which reads back as the audit chain saw it. PostgreSQL cannot store NUL, so no database is given one. */
export const text = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.excludes('\0', 'must not hold a NUL character'),
    v.transform(withWholeCharacters),
  );

/** A column that may be left out or null, and is null once parsed. */
export const orNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

/** Nested data travels as JSON text, since the phone's columns hold only strings, numbers and booleans. */
export const jsonText = <Schema extends v.GenericSchema>(schema: Schema, maxLength: number) =>
  v.pipe(v.string(), v.maxLength(maxLength), v.parseJson(), schema);

export const ROLES = ['technician', 'supervisor', 'ops'] as const;
export type Role = (typeof ROLES)[number];

export const JOB_TYPES = [
  'recce',
  'installation',
  'deployment',
  'amc',
  'changeover',
  'refurbishment',
  'relocation',
  'replacement',
] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const STATUSES = ['assigned', 'draft', 'submitted', 'returned', 'approved', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

export const EQUIPMENT_STATUSES = ['surveyed', 'installed', 'in_service', 'removed'] as const;
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

// What a phone may write. Any other column of a pushed row belongs to the server and is dropped here.
import * as v from 'valibot';
import { FieldKey } from '../forms/template.ts';
import { LIMITS } from '../limits.ts';
import {
  CalendarDate,
  Count,
  Id,
  JOB_TYPES,
  jsonText,
  Latitude,
  Longitude,
  orNull,
  Round,
  STATUSES,
  Time,
  text,
} from './basics.ts';

export const answerId = (jobId: string, fieldKey: string): string => `${jobId}.${fieldKey}`;

/** Far more than any kind of field needs. Much deeper, and writing an answer out again would overflow the stack. */
const ANSWER_DEPTH = 8;

const isWithinDepth = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((part) => isWithinDepth(part, depth - 1)));

function isPlainJson(value: string): boolean {
  try {
    return isWithinDepth(JSON.parse(value), ANSWER_DEPTH);
  } catch {
    return false;
  }
}

export const Answer = v.pipe(
  v.object({
    id: v.string(),
    jobId: Id,
    fieldKey: FieldKey,
    value: v.pipe(
      text(LIMITS.answerLength),
      v.check(isPlainJson, `must be JSON text, nested at most ${ANSWER_DEPTH} deep`),
    ),
    round: Round,
    deviceId: Id,
    rev: Count,
    updatedAt: Time,
  }),
  v.check((answer) => answer.id === answerId(answer.jobId, answer.fieldKey), 'id must be <jobId>.<fieldKey>'),
);
export type Answer = v.InferOutput<typeof Answer>;

export const PushedJob = v.object({
  id: Id,
  status: v.picklist(STATUSES),
  round: v.optional(Round, 1),
  currentStep: orNull(v.pipe(Count, v.maxValue(1000))),
  submittedAt: orNull(Time),
  deviceId: orNull(Id),
  rev: orNull(Count),
  /** The furthest that the phone saw its own clock go back while this round was filled in. */
  clockErrorMs: orNull(Count),
  // Believed only under the server's seal, or for a job that was started in the field.
  outletId: orNull(Id),
  equipmentId: orNull(Id),
  templateId: orNull(Id),
  scheduledDate: orNull(CalendarDate),
  firstRound: v.optional(Round, 1),
  seal: orNull(text(100)),
});
export type PushedJob = v.InferOutput<typeof PushedJob>;

export const PushedOutlet = v.object({
  id: Id,
  name: v.pipe(text(200), v.trim(), v.nonEmpty('needs a name')),
  regionId: Id,
  lat: orNull(Latitude),
  lng: orNull(Longitude),
  addressText: v.optional(text(1000), ''),
  accuracyM: orNull(v.pipe(v.number(), v.finite(), v.minValue(0))),
  // Read only by a restored server, which may have lost the outlet.
  code: v.optional(text(64), ''),
  seal: orNull(text(100)),
});
export type PushedOutlet = v.InferOutput<typeof PushedOutlet>;

/** Sent only to a restored server. The seal holds the unit as the office last placed it. */
export const PushedUnit = v.object({ id: Id, seal: text(3000) });

/** Sent only to a restored server, which takes it if the seal shows that it published this very form. */
export const PushedTemplate = v.object({
  id: Id,
  jobType: v.picklist(JOB_TYPES),
  version: Count,
  steps: text(LIMITS.pushBytes),
  seal: text(100),
});

/** A reviewer's notes on single fields, by field key. */
export const FieldNotes = v.record(FieldKey, v.pipe(text(1000), v.trim(), v.nonEmpty()));
export type FieldNotes = v.InferOutput<typeof FieldNotes>;

export const PushedDecision = v.pipe(
  v.object({
    id: Id,
    targetType: v.picklist(['job', 'material']),
    targetId: Id,
    round: Round,
    decision: v.picklist(['approved', 'returned']),
    remark: v.optional(v.pipe(text(LIMITS.textLength), v.trim()), ''),
    fieldNotes: v.nullish(jsonText(FieldNotes, LIMITS.answerLength), '{}'),
    /** 1 to move the outlet's pin to the position that the visit captured. */
    movePin: v.optional(v.picklist([0, 1]), 0),
    decidedAt: Time,
    /** Which submission the reviewer saw, by `submissionOf`. */
    submission: orNull(text(100)),
    /** Shows a restored server that it had accepted this decision. */
    seal: orNull(text(100)),
  }),
  v.check((decision) => decision.decision === 'approved' || decision.remark !== '', 'A return needs a remark.'),
);
export type PushedDecision = v.InferOutput<typeof PushedDecision>;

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

function isJson(value: string): boolean {
  try {
    JSON.parse(value);
    return true;
  } catch {
    return false;
  }
}

export const Answer = v.pipe(
  v.object({
    id: v.string(),
    jobId: Id,
    fieldKey: FieldKey,
    value: v.pipe(text(LIMITS.answerLength), v.check(isJson, 'must be JSON text')),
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
  // Read only when the server does not know the job: one started in the field, or lost in a restore.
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
  /** Read only by a restored server, which may have lost the outlet. */
  code: v.optional(text(64), ''),
});
export type PushedOutlet = v.InferOutput<typeof PushedOutlet>;

/** Sent only to a restored server, which takes it if the seal shows that it published this very form. */
export const PushedTemplate = v.object({
  id: Id,
  jobType: v.picklist(JOB_TYPES),
  version: Count,
  steps: v.string(),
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
  }),
  v.check((decision) => decision.decision === 'approved' || decision.remark !== '', 'A return needs a remark.'),
);
export type PushedDecision = v.InferOutput<typeof PushedDecision>;

// Why a push lists a row. `error` says what became of the row; `reason` is the exact cause, which phones word.
import * as v from 'valibot';

/** Stored, but another edit or decision stands. */
export const SUPERSEDED = 'superseded';
/** Stored, but as a draft. */
export const INVALID_SUBMISSION = 'invalid_submission';
/** Not stored, and no fault of the row: it may be sent again as it is. */
export const SERVER_FAULT = 'server_fault';

/** By reason: its `error`, and its English for callers that have no words of their own. */
export const REASONS = {
  reassigned: [SUPERSEDED, 'This job was given to someone else. Your work is kept for operations.'],
  cancelled: [SUPERSEDED, 'This job was cancelled. Your work is kept for operations.'],
  left_region: [SUPERSEDED, 'This outlet is no longer in your regions. Your work is kept for operations.'],
  other_version: [SUPERSEDED, 'Another version of this job stands. Yours is kept on the record.'],
  other_materials: [SUPERSEDED, 'Another version of these materials stands. Yours is kept on the record.'],
  already_approved: [SUPERSEDED, '{name} had already approved this.'],
  already_returned: [SUPERSEDED, '{name} had already returned this.'],
  overtaken: [SUPERSEDED, 'This work has gone on to a later round, so your decision was not applied.'],
  not_reviewer: ['forbidden', 'Only supervisors review work.'],
  not_your_review: ['forbidden', "Only the region's supervisors review this work."],
  own_work: ['forbidden', 'Nobody reviews their own work.'],
  not_in_review: ['not_in_review', 'This work is not waiting for review.'],
  not_your_job: ['forbidden', 'This job is not assigned to you.'],
  not_your_materials: ['forbidden', 'These materials are not yours.'],
  not_your_region: ['forbidden', 'You can add outlets, jobs and materials only in your own regions.'],
  unknown_job: ['unknown_job', 'The server does not know this job.'],
  unknown_outlet: ['forbidden', 'The server does not know this outlet.'],
  unknown_template: ['unknown_template', "The server does not know this job's form."],
  unknown_field: ['invalid', 'This job\'s form has no field "{fieldKey}".'],
  too_much_text: ['invalid', "A job's answers take at most {limit} characters in all."],
  too_many_devices: ['invalid', 'One piece of work can be edited on at most {limit} devices.'],
  server_fault: [SERVER_FAULT, 'The server failed on this record. Try again.'],
} as const;
export type Reason = keyof typeof REASONS;

export const Rejection = v.object({
  table: v.string(),
  id: v.string(),
  error: v.string(),
  reason: v.optional(v.string()),
  /** The values that the reason's wording needs. */
  detail: v.optional(v.record(v.string(), v.unknown())),
  message: v.string(),
});
export type Rejection = v.InferOutput<typeof Rejection>;

export function rejectionFor(reason: Reason, detail?: Record<string, unknown>): Omit<Rejection, 'table' | 'id'> {
  const [error, text] = REASONS[reason];
  return { error, reason, detail, message: text.replace(/{(\w+)}/g, (_, name: string) => String(detail?.[name])) };
}

/** Whether the server holds the row although it listed it, so that the phone need not send it again. */
export const isStored = ({ error }: Rejection): boolean => error === SUPERSEDED || error === INVALID_SUBMISSION;

import * as v from 'valibot';
import { Count, JOB_TYPES, orNull, text } from '../records/basics.ts';
import { PlannedDate, selectionOf } from './jobs.ts';
import { EquipmentFilter } from './lists.ts';
import { ChosenId, RecordName } from './records.ts';

const Reason = v.pipe(text(1000), v.trim(), v.nonEmpty('must say why'));

/** What operations can do about the effect of an approval. */
export const EffectChange = v.variant('action', [
  v.object({ action: v.literal('retry') }),
  v.object({ action: v.literal('dismiss'), reason: Reason }),
  v.object({ action: v.literal('reverse'), reason: Reason }),
]);
export type EffectChange = v.InferOutput<typeof EffectChange>;

export const LateWorkChange = v.object({ action: v.picklist(['send', 'dismiss']) });

export const ContractInput = v.object({
  assigneeId: ChosenId,
  intervalDays: v.message(v.pipe(v.number(), v.integer(), v.minValue(7), v.maxValue(730)), 'must be from 7 to 730'),
  nextDue: PlannedDate,
  endsOn: orNull(PlannedDate),
});
export type ContractInput = v.InferOutput<typeof ContractInput>;

export const ContractPlan = v.object({ units: selectionOf(EquipmentFilter), ...ContractInput.entries });
export type ContractPlan = v.InferOutput<typeof ContractPlan>;

export const DocumentInput = v.object({ title: RecordName, jobTypes: v.array(v.picklist(JOB_TYPES)) });
export type DocumentInput = v.InferOutput<typeof DocumentInput>;

export const TemplateDraft = v.object({
  jobType: v.picklist(JOB_TYPES),
  /** The version that was the latest when editing began, so that a colleague's newer one is not overwritten unseen. */
  basedOn: Count,
  steps: v.unknown(),
});

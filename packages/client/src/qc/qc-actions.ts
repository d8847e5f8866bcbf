import {
  describeIssues,
  type FieldNotes,
  isWaitingForQc,
  PushedDecision,
  type QcDecision,
} from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import { noteEvent } from '../monitoring.ts';
import type { Phone } from '../phone.ts';

/** `round` is the one that the reviewer has been looking at. */
export type Verdict = Pick<QcDecision, 'targetType' | 'targetId' | 'round' | 'decision' | 'remark'> & {
  fieldNotes?: FieldNotes;
  movePin?: boolean;
};

/** Fails with `remark_needed` or `not_in_review`. */
export async function decide(phone: Phone, { fieldNotes = {}, movePin = false, ...verdict }: Verdict): Promise<void> {
  const { store } = phone;
  const { user } = phone.status.get();
  if (verdict.decision === 'returned' && verdict.remark.trim() === '')
    throw new Failure('remark_needed', 'A return needs a remark.');
  const parsed = v.safeParse(PushedDecision, {
    ...verdict,
    id: phone.platform.randomId(),
    fieldNotes: JSON.stringify(fieldNotes),
    movePin: Number(movePin),
    decidedAt: phone.now(),
  });
  if (!parsed.success) throw new Failure('invalid', describeIssues(parsed.issues));
  await store.write(async (edits) => {
    const work = await store.get(verdict.targetType === 'job' ? 'jobs' : 'material_submissions', verdict.targetId);
    const earlier = await store.select(
      'select id from qc_decisions where targetId = ? and round = ?',
      verdict.targetId,
      verdict.round,
    );
    if (!work || !isWaitingForQc(work) || work.round !== verdict.round || earlier.length > 0)
      throw new Failure('not_in_review', 'This work is no longer waiting for review.');
    edits.put('qc_decisions', {
      ...parsed.output,
      fieldNotes: JSON.stringify(parsed.output.fieldNotes),
      reviewerId: user.id,
      reviewerName: user.name,
    });
    noteEvent(phone, edits, 'qc_decided');
  });
  phone.sync.request();
}

import {
  describeIssues,
  type FieldNotes,
  isWaitingForQc,
  PushedDecision,
  type QcDecision,
  submissionOf,
} from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import { noteEvent } from '../monitoring.ts';
import type { Device, Phone } from '../phone.ts';
import { keepTyping, readTyping, reviewKey } from '../store/typing.ts';

/** `round` is the one that the reviewer has been looking at. */
export type Verdict = Pick<QcDecision, 'targetType' | 'targetId' | 'round' | 'decision' | 'remark'> & {
  fieldNotes?: FieldNotes;
  movePin?: boolean;
};

/** What a reviewer has written before deciding. `remark` is null until they write one of their own. */
export type ReviewDraft = { fieldNotes: FieldNotes; remark: string | null; movePin: boolean };

const BLANK_DRAFT = '{"fieldNotes":{},"remark":null,"movePin":false}';

/** The notes that say something, as they are sent. */
export const writtenNotes = (notes: FieldNotes): FieldNotes =>
  Object.fromEntries(Object.entries(notes).flatMap(([key, note]) => (note.trim() ? [[key, note.trim()]] : [])));

export async function readReviewDraft(device: Device, targetId: string, round: number): Promise<ReviewDraft> {
  // In turn with the writes, since the last keystrokes may still wait behind a sync.
  const kept = await device.store.write(() => readTyping(device, reviewKey(targetId, round)));
  return JSON.parse(kept ?? BLANK_DRAFT);
}

/** It is kept until the round is decided on this phone. */
export function keepReviewDraft(device: Device, targetId: string, round: number, draft: ReviewDraft): Promise<void> {
  const text = JSON.stringify({
    fieldNotes: writtenNotes(draft.fieldNotes),
    remark: draft.remark || null,
    movePin: draft.movePin,
  });
  return keepTyping(device, reviewKey(targetId, round), text === BLANK_DRAFT ? null : text);
}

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
      submission: submissionOf('assigneeId' in work ? work.assigneeId : work.submitterId, work),
      reviewerId: user.id,
      reviewerName: user.name,
    });
    edits.remove('typing', reviewKey(verdict.targetId, verdict.round));
    noteEvent(phone, edits, 'qc_decided');
  });
  phone.sync.request();
}

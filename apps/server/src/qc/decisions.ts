import {
  isWaitingForQc,
  type PushedDecision,
  type QcDecision,
  type Reason,
  type Rejection,
  type Reviewed,
  rejectionFor,
  submissionOf,
  type User,
} from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db, DecisionRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { hasWorkedAt } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor } from '../sync/push-unit.ts';
import { sealDecision } from '../sync/seal.ts';
import { toUser } from '../users/users.ts';

/** A kind of work that goes through QC. */
export type ReviewTarget<Work extends Reviewed> = {
  type: QcDecision['targetType'];
  find(db: Db, id: string): Promise<Work | undefined>;
  authorOf(work: Work): string;
  /** Has the work sent to phones again, unchanged. */
  resend(tx: Tx, work: Work): Promise<void>;
  apply(tx: Tx, work: Work, decision: QcDecision): Promise<void>;
};

export const decisionsFor = (
  db: Db,
  { targetType, targetId, round }: Pick<QcDecision, 'targetType' | 'targetId' | 'round'>,
) =>
  db
    .selectFrom('qc_decisions')
    .selectAll()
    .where('targetId', '=', targetId)
    .where('targetType', '=', targetType)
    .where('round', '=', round);

/** A sealed decision was its reviewer's to make, whatever regions a restore has left them with. */
function whyNotReviewer(reviewer: User, sealed: boolean, work?: { regionId: string; authorId: string }): Reason | null {
  if (reviewer.id === work?.authorId && reviewer.role !== 'technician') return 'own_work';
  if (reviewer.role === 'ops' || (sealed && reviewer.id !== work?.authorId)) return null;
  if (reviewer.role !== 'supervisor') return 'not_reviewer';
  return !work || reviewer.regionIds.includes(work.regionId) ? null : 'not_your_review';
}

const isForAnother = <Work extends Reviewed>(
  { round, submission }: Pick<QcDecision, 'round' | 'submission'>,
  target: ReviewTarget<Work>,
  work: Work,
): boolean => submission !== null && round === work.round && submission !== submissionOf(target.authorOf(work), work);

async function record<Work extends Reviewed>(
  tx: Tx,
  target: ReviewTarget<Work>,
  work: Work,
  decision: DecisionRow,
): Promise<void> {
  const { id, round, remark, decidedAt, outcome } = decision;
  const detail = {
    decisionId: id,
    round,
    decision: decision.decision,
    remark,
    fieldNotes: JSON.parse(decision.fieldNotes),
    decidedAt,
  };
  const action = `${target.type}.${outcome === 'applied' ? decision.decision : 'decision_superseded'}`;
  await audit(tx, [{ outletId: work.outletId, actorId: decision.reviewerId, action, targetId: work.id, detail }]);
  // A decision on an earlier round is history: it must not undo a resubmission.
  if (outcome === 'applied' && round === work.round && isWaitingForQc(work)) await target.apply(tx, work, decision);
  else await target.resend(tx, work);
}

/** Stores a new decision with what became of it. A refused one is stored too, so that no late repeat can apply it. */
async function storeDecision<Work extends Reviewed>(
  tx: Tx,
  { user, install }: PushUnit,
  target: ReviewTarget<Work>,
  work: Work | undefined,
  { seal, ...pushed }: PushedDecision,
  isSecond: boolean,
): Promise<DecisionRow> {
  const { restored } = tx;
  const sealed = seal === sealDecision(install, { ...pushed, reviewerId: user.id });
  const reviewable =
    work !== undefined && (pushed.round <= work.frozenRound || (restored && pushed.round < work.round));
  const refusal =
    whyNotReviewer(user, sealed, work && { regionId: work.regionId, authorId: target.authorOf(work) }) ??
    // Only after a restore can a reviewer have seen a round that the server has not.
    (reviewable || restored ? null : 'not_in_review');
  // Someone whose phone can never have held this work leaves no trace on it.
  if (refusal && !(work && (await hasWorkedAt(tx.db, user, { ...work, id: work.outletId }, 'supervisor'))))
    throw refusalFor(refusal);
  // After a restore, the job may have been given out again before its approval came back.
  const overtaken =
    (pushed.decision === 'approved' && pushed.round < (work?.round ?? 0)) ||
    (reviewable && isForAnother(pushed, target, work));
  const decision: DecisionRow = {
    ...pushed,
    refusal,
    sealed: sealed ? 1 : 0,
    lostAt: null,
    fieldNotes: JSON.stringify(pushed.fieldNotes),
    reviewerId: user.id,
    reviewerName: user.name,
    decidedAt: Math.min(pushed.decidedAt, tx.now),
    receivedAt: tx.now,
    outcome: refusal ? 'refused' : isSecond || overtaken ? 'superseded' : reviewable ? 'applied' : 'held',
  };
  await tx.db.insertInto('qc_decisions').values(decision).execute();
  if (work && (decision.outcome === 'applied' || decision.outcome === 'superseded'))
    await record(tx, target, work, decision);
  return decision;
}

/** The first decision on a round stands. Any other is kept, and its reviewer is told why, the same on each repeat. */
export async function acceptDecision<Work extends Reviewed>(
  tx: Tx,
  unit: PushUnit,
  target: ReviewTarget<Work>,
  pushed: PushedDecision,
): Promise<Rejection[]> {
  const repeat = await tx.db.selectFrom('qc_decisions').selectAll().where('id', '=', pushed.id).executeTakeFirst();
  if (repeat && (repeat.reviewerId !== unit.user.id || repeat.targetId !== pushed.targetId))
    throw refusalFor('not_your_review');
  const work = await target.find(tx.db, pushed.targetId);
  const first = await decisionsFor(tx.db, pushed).where('outcome', '=', 'applied').executeTakeFirst();
  const { outcome, refusal } = repeat ?? (await storeDecision(tx, unit, target, work, pushed, first !== undefined));
  const row = { table: 'qc_decisions', id: pushed.id };
  if (refusal) return [{ ...row, ...rejectionFor(refusal) }];
  if (outcome !== 'superseded') return [];
  // The phone may have lost the first reply, and kept its own decision against a pull since.
  if (repeat && work) await target.resend(tx, work);
  return [{ ...row, ...whySuperseded(first) }];
}

export const whySuperseded = (first: DecisionRow | undefined): ReturnType<typeof rejectionFor> =>
  first ? rejectionFor(`already_${first.decision}`, { name: first.reviewerName }) : rejectionFor('overtaken');

/** Settles the decisions that arrived ahead of the round which has just entered the queue. */
export async function applyHeldDecision<Work extends Reviewed>(
  tx: Tx,
  target: ReviewTarget<Work>,
  work: Work,
): Promise<void> {
  if (!tx.restored) return;
  const held = await decisionsFor(tx.db, { targetType: target.type, targetId: work.id, round: work.round })
    .where('outcome', '=', 'held')
    // A sealed one had stood before the restore.
    .orderBy('sealed', 'desc')
    .orderBy('receivedAt')
    .execute();
  let decided = false;
  for (const decision of held) {
    const reviewer = toUser(
      await tx.db.selectFrom('users').selectAll().where('id', '=', decision.reviewerId).executeTakeFirstOrThrow(),
    );
    const outcome: DecisionRow['outcome'] =
      decided ||
      isForAnother(decision, target, work) ||
      whyNotReviewer(reviewer, decision.sealed === 1, { regionId: work.regionId, authorId: target.authorOf(work) })
        ? 'superseded'
        : 'applied';
    decided ||= outcome === 'applied';
    await tx.db
      .updateTable('qc_decisions')
      .set({ outcome, lostAt: outcome === 'applied' ? null : tx.nextSeq() })
      .where('id', '=', decision.id)
      .execute();
    await record(tx, target, (await target.find(tx.db, work.id)) ?? work, { ...decision, outcome });
  }
}

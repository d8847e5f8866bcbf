import {
  isWaitingForQc,
  type PushedDecision,
  type QcDecision,
  type Rejection,
  type Reviewed,
  SUPERSEDED,
  type User,
} from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db, DecisionRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import type { Page } from '../sync/page.ts';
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

const decisionsFor = (db: Db, { targetType, targetId, round }: Pick<QcDecision, 'targetType' | 'targetId' | 'round'>) =>
  db
    .selectFrom('qc_decisions')
    .selectAll()
    .where('targetId', '=', targetId)
    .where('targetType', '=', targetType)
    .where('round', '=', round);

function whyNotReviewer(reviewer: User, regionId: string, authorId: string): string | null {
  if (reviewer.id === authorId) return 'Nobody reviews their own work.';
  return reviewer.role === 'ops' || (reviewer.role === 'supervisor' && reviewer.regionIds.includes(regionId))
    ? null
    : "Only the region's supervisors review this work.";
}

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

/** The first decision on a round stands; a second is kept, and its reviewer is told. */
export async function acceptDecision<Work extends Reviewed>(
  tx: Tx,
  user: User,
  target: ReviewTarget<Work>,
  pushed: PushedDecision,
): Promise<Rejection[]> {
  const { restored } = tx;
  const work = await target.find(tx.db, pushed.targetId);
  if (user.role === 'technician') throw new Refusal(403, 'forbidden', 'Only supervisors review work.');
  const reason = work && whyNotReviewer(user, work.regionId, target.authorOf(work));
  if (reason) throw new Refusal(403, 'forbidden', reason);

  const repeat = await tx.db.selectFrom('qc_decisions').select('id').where('id', '=', pushed.id).executeTakeFirst();
  const first = await decisionsFor(tx.db, pushed).where('outcome', '=', 'applied').executeTakeFirst();
  if (!repeat) {
    const reviewable =
      work !== undefined && (pushed.round <= work.frozenRound || (restored && pushed.round < work.round));
    // Only after a restore can a reviewer have seen a round that the server has not.
    if (!reviewable && !restored) throw new Refusal(409, 'not_in_review', 'This work is not waiting for review.');
    // After a restore, the job may have been given out again before its approval came back.
    const overtaken = pushed.decision === 'approved' && pushed.round < (work?.round ?? 0);
    const decision: DecisionRow = {
      ...pushed,
      fieldNotes: JSON.stringify(pushed.fieldNotes),
      reviewerId: user.id,
      reviewerName: user.name,
      decidedAt: Math.min(pushed.decidedAt, tx.now),
      receivedAt: tx.now,
      outcome: first || overtaken ? 'superseded' : reviewable ? 'applied' : 'held',
    };
    await tx.db.insertInto('qc_decisions').values(decision).execute();
    if (work && decision.outcome !== 'held') await record(tx, target, work, decision);
  }
  if (!first || first.id === pushed.id) return [];
  // The phone may have lost the first reply, and kept its own decision against a pull since.
  if (repeat && work) await target.resend(tx, work);
  return [
    {
      table: 'qc_decisions',
      id: pushed.id,
      error: SUPERSEDED,
      message: `${first.reviewerName} had already ${first.decision} this.`,
    },
  ];
}

/** Settles the decisions that arrived ahead of the round which has just entered the queue. */
export async function applyHeldDecision<Work extends Reviewed>(
  tx: Tx,
  target: ReviewTarget<Work>,
  work: Work,
): Promise<void> {
  if (!tx.restored) return;
  const held = await decisionsFor(tx.db, { targetType: target.type, targetId: work.id, round: work.round })
    .where('outcome', '=', 'held')
    .orderBy('receivedAt')
    .execute();
  let decided = false;
  for (const decision of held) {
    const reviewer = toUser(
      await tx.db.selectFrom('users').selectAll().where('id', '=', decision.reviewerId).executeTakeFirstOrThrow(),
    );
    const outcome: DecisionRow['outcome'] =
      decided || whyNotReviewer(reviewer, work.regionId, target.authorOf(work)) ? 'superseded' : 'applied';
    decided ||= outcome === 'applied';
    await tx.db.updateTable('qc_decisions').set({ outcome }).where('id', '=', decision.id).execute();
    await record(tx, target, (await target.find(tx.db, work.id)) ?? work, { ...decision, outcome });
  }
}

/** Adds the standing decisions on this work to a pull. Those on an earlier assignee's rounds stay with the record. */
export async function addDecisions(
  db: Db,
  targetType: QcDecision['targetType'],
  works: readonly (Reviewed & { firstRound?: number })[],
  page: Page,
): Promise<void> {
  // After a restore, work can be in a later round without this server having frozen an earlier one.
  const reviewed = works.filter((work) => work.frozenRound > 0 || work.round > 1);
  const firstRounds = new Map(reviewed.map((work) => [work.id, work.firstRound ?? 1]));
  if (firstRounds.size === 0) return;
  const rows = await db
    .selectFrom('qc_decisions')
    .selectAll()
    .where('targetId', 'in', [...firstRounds.keys()])
    .where('targetType', '=', targetType)
    .where('outcome', '=', 'applied')
    .execute();
  for (const { outcome, receivedAt, ...decision } of rows) {
    if (decision.round >= (firstRounds.get(decision.targetId) ?? 1)) page.add('qc_decisions', decision);
  }
}

import { KEEP_DECIDED_MS, type QcDecision, type Reviewed } from '@field-service/domain';
import type { Db } from '../database/tables.ts';
import { loneSource, type Page, type PullRange } from '../sync/page.ts';
import { sealDecision } from '../sync/seal.ts';
import { decisionsFor, whySuperseded } from './decisions.ts';

/** Adds the standing decisions on this work to a pull. Those on an earlier assignee's rounds stay with the record. */
export async function addDecisions(
  db: Db,
  targetType: QcDecision['targetType'],
  works: readonly (Reviewed & { firstRound?: number })[],
  page: Page,
  { user, install }: PullRange,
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
  for (const { outcome, refusal, sealed, lostAt, receivedAt, ...decision } of rows) {
    const seal = decision.reviewerId === user.id ? sealDecision(install, decision) : null;
    if (decision.round >= (firstRounds.get(decision.targetId) ?? 1)) page.add('qc_decisions', { ...decision, seal });
  }
}

/** Tells a reviewer of a held decision that lost, since its push was answered before that was known. */
export const lostDecisionSource = loneSource('lost_decisions', 0.1, async (db, { user, now, after, upTo, limit }) => {
  if (user.role !== 'supervisor') return [];
  const lost = await db
    .selectFrom('qc_decisions')
    .leftJoin('jobs', 'jobs.id', 'targetId')
    .leftJoin('material_submissions as sheet', 'sheet.id', 'targetId')
    .innerJoin('outlets', (join) =>
      join.on(({ eb, fn }) => eb('outlets.id', '=', fn.coalesce('jobs.outletId', 'sheet.outletId'))),
    )
    .select(['qc_decisions.id', 'targetType', 'targetId', 'qc_decisions.round', 'lostAt', 'outlets.name as subject'])
    .where('lostAt', '>', Math.max(after, now - KEEP_DECIDED_MS.supervisor))
    .where('lostAt', '<=', upTo)
    .where('reviewerId', '=', user.id)
    .orderBy('lostAt')
    .limit(limit)
    .$narrowType<{ lostAt: number }>()
    .execute();
  return Promise.all(
    lost.map(async ({ id, lostAt, subject, ...round }) => {
      const first = await decisionsFor(db, round).where('outcome', '=', 'applied').executeTakeFirst();
      const { reason = '', detail = {} } = whySuperseded(first);
      return { id, subject, reason, detail: JSON.stringify(detail), at: lostAt, seq: lostAt };
    }),
  );
});

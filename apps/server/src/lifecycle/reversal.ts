import { isDeepStrictEqual } from 'node:util';
import type { EffectChange, Unit, UnitChange } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { EffectRow, EquipmentRow, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { cancelJob } from '../jobs/assignment.ts';
import { findJob } from '../jobs/job-rows.ts';
import { findUnit } from '../outlets/equipment.ts';
import { Refusal } from '../refusal.ts';
import { followUpIdOf, noteOutletVisit, retryEffect, type StoredChanges, settleAround } from './approval.ts';
import { undoContractChange } from './contracts.ts';
import { showEffect, toUnit } from './planning.ts';
import { redirectMaintenance, storeUnit } from './unit-changes.ts';

async function undo(tx: Tx, actorId: string, job: JobRow, { units, contract }: StoredChanges): Promise<UnitChange[]> {
  const undone: UnitChange[] = [];
  for (const { before, after } of units) {
    const current = toUnit((await findUnit(tx.db, after.id)) as EquipmentRow);
    // A visit that changed nothing only leaves the unit's history, whatever came after it.
    if (isDeepStrictEqual(before, after)) {
      await storeUnit(tx, actorId, current, job.id, null);
      continue;
    }
    if (!isDeepStrictEqual(current, after))
      throw new Refusal(
        409,
        'changed_since',
        'A unit has changed since this approval. Reverse its later approvals first, or edit the unit.',
      );
    // A unit that the approval brought into the records stays in them, in no outlet.
    const restored: Unit = before ?? {
      ...after,
      status: 'removed',
      outletId: null,
      facts: {},
      movedAt: 0,
      visitedAt: 0,
    };
    await storeUnit(tx, actorId, restored, job.id, null);
    undone.push({ before: after, after: restored });
  }
  if (contract) await undoContractChange(tx, contract);
  const [worked, brought] = undone;
  if (worked && worked.before?.outletId !== worked.after.outletId)
    await redirectMaintenance(
      tx,
      actorId,
      (job.jobType === 'replacement' && brought ? brought : worked).after.id,
      worked.after,
    );
  return undone;
}

/** The job itself stays approved and read-only; what its approval did is undone, on the record. */
async function reverse(tx: Tx, actorId: string, job: JobRow, effect: EffectRow): Promise<UnitChange[]> {
  const undone = await undo(tx, actorId, job, JSON.parse(effect.changes));
  const followUp = await findJob(tx.db, followUpIdOf(job.id));
  if (followUp?.status === 'assigned') await cancelJob(tx, actorId, followUp);
  await noteOutletVisit(tx, job, null);
  return undone;
}

export async function changeEffect(tx: Tx, actorId: string, job: JobRow, change: EffectChange): Promise<void> {
  const effect = await tx.db.selectFrom('effects').selectAll().where('jobId', '=', job.id).executeTakeFirst();
  if (!effect) throw new Refusal(409, 'not_approved', 'This job has not been approved.');
  const state = ({ retry: 'applied', dismiss: 'dismissed', reverse: 'reversed' } as const)[change.action];
  if (effect.state === state) return;
  if (effect.state === 'reversed') throw new Refusal(409, 'reversed', 'This approval has been reversed.');
  if (change.action !== 'reverse' && effect.state !== 'held')
    throw new Refusal(409, 'not_held', 'This change is not being held.');
  if (change.action === 'retry') return retryEffect(tx, actorId, job);

  const { reason } = change;
  await tx.db.updateTable('effects').set({ state, reason }).where('jobId', '=', job.id).execute();
  const undone = change.action === 'reverse' ? await reverse(tx, actorId, job, effect) : [];
  await audit(tx, [
    { outletId: job.outletId, actorId, action: `effect.${state}`, targetId: job.id, detail: { reason, units: undone } },
  ]);
  await showEffect(tx, job.id, { ...JSON.parse(job.effect ?? '{}'), state });
  await settleAround(tx, actorId, undone);
}

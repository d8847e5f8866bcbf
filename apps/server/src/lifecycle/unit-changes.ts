import { type Equipment, type PastVisit, termsOf, type Unit } from '@field-service/domain';
import type { EquipmentRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { cancelJob, reassignJob } from '../jobs/assignment.ts';
import { saveJob } from '../jobs/job-rows.ts';
import { moveJob } from '../jobs/job-terms.ts';
import { createEquipment, findUnit, saveUnit, updateEquipment, withRegions } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { findTechnicians } from '../users/users.ts';
import { pickTechnician } from './contracts.ts';

const VISITS_KEPT = 5;

/** Adds a visit to the list that phones show, or with `visit` null takes the job's out of it. */
export function withVisit(visits: string, jobId: string, visit: PastVisit | null): string {
  const others = (JSON.parse(visits) as PastVisit[]).filter((past) => past.jobId !== jobId);
  return JSON.stringify(
    [...others, ...(visit ? [visit] : [])].sort((one, other) => other.at - one.at).slice(0, VISITS_KEPT),
  );
}

export async function storeUnit(
  tx: Tx,
  actorId: string,
  unit: Unit,
  jobId: string,
  visit: PastVisit | null,
): Promise<void> {
  const { facts, movedAt, visitedAt, ...equipment } = unit;
  const known = await findUnit(tx.db, unit.id);
  if (!known) await createEquipment(tx, actorId, [equipment]);
  const before = known ?? ((await findUnit(tx.db, unit.id)) as EquipmentRow);
  const [placed] = await withRegions(tx.db, [equipment]);
  await saveUnit(tx, before, {
    ...placed,
    // A unit that a visit brought in comes back after a restore by that visit's approval.
    placing: known?.placing ?? null,
    facts: JSON.stringify(facts),
    movedAt,
    visitedAt,
    visits: withVisit(before.visits, jobId, visit),
  });
}

/**
 * Sends the planned maintenance of one unit to where `to` now stands, or cancels it if that is nowhere.
 * Jobs that someone has begun stay where the work was done.
 */
export async function redirectMaintenance(
  tx: Tx,
  actorId: string | null,
  unitId: string,
  to: Equipment,
): Promise<void> {
  const outlet = to.outletId ? await findOutlet(tx.db, to.outletId) : undefined;
  const jobs = await tx.db.selectFrom('jobs').selectAll().where('equipmentId', '=', unitId).execute();
  for (const job of jobs.filter(({ jobType, status }) => jobType === 'amc' && status === 'assigned')) {
    let followed = job;
    if (!outlet) {
      followed = await cancelJob(tx, actorId, job);
      // The visit is owed again once the unit is back in an outlet.
      await tx.db
        .updateTable('contracts')
        .set(({ ref }) => ({ nextJobOn: ref('nextDue') }))
        .where('equipmentId', '=', unitId)
        .execute();
    } else if (job.outletId !== outlet.id || unitId !== to.id) {
      followed = await moveJob(tx, actorId, job, { ...termsOf(job), outletId: outlet.id, equipmentId: to.id });
      if (job.regionId !== outlet.regionId) {
        const assigneeId = pickTechnician(await findTechnicians(tx.db), job.assigneeId, outlet.regionId);
        followed = await reassignJob(tx, actorId, followed, assigneeId);
      }
    }
    // After a restore this happens a second time, and must not outrank what phones know to have come after the first.
    if (followed !== job) await saveJob(tx, followed, { ...followed, givenAt: job.givenAt });
  }
}

/** For operations' own changes to units, whose planned maintenance follows them as it does after an approval. */
export async function editUnits(tx: Tx, actorId: string | null, units: readonly Equipment[]): Promise<void> {
  const moved: Equipment[] = [];
  for (const unit of units) if ((await findUnit(tx.db, unit.id))?.outletId !== unit.outletId) moved.push(unit);
  await updateEquipment(tx, actorId, units);
  for (const unit of moved) await redirectMaintenance(tx, actorId, unit.id, unit);
}

import { addDays, CLASHES, followUpOf, isWaitingForQc, type PastVisit, type UnitChange } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { dayOf } from '../calendar.ts';
import { idFrom } from '../database/lasting-id.ts';
import type { JobRow, OutletRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { createJobs, findJob, getForm } from '../jobs/job-rows.ts';
import { serialKeyOf } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import { getLatestTemplate } from '../templates/templates.ts';
import { findTechnicians } from '../users/users.ts';
import { type ContractChange, pickTechnician, planContractChange, storeContract } from './contracts.ts';
import { type Plan, planApproval, previewEffect, showEffect, summarize } from './planning.ts';
import { redirectMaintenance, storeUnit, withVisit } from './unit-changes.ts';

const FOLLOW_UP_DAYS = 3;

export type StoredChanges = { units: UnitChange[]; contract: ContractChange | null };

export const followUpIdOf = (jobId: string): string => idFrom('follow-up', jobId);

const visitOf = (job: JobRow, { at, report }: Plan): PastVisit => ({
  jobId: job.id,
  at,
  jobType: job.jobType,
  result: report.result,
});

export async function noteOutletVisit(tx: Tx, job: JobRow, visit: PastVisit | null): Promise<void> {
  const { visits } = (await findOutlet(tx.db, job.outletId)) as OutletRow;
  await tx.db
    .updateTable('outlets')
    .set({ visits: withVisit(visits, job.id, visit), seq: tx.nextSeq() })
    .where('id', '=', job.outletId)
    .execute();
}

async function openFollowUp(tx: Tx, actorId: string, job: JobRow, { report, changes }: Plan): Promise<void> {
  const jobType = followUpOf(report);
  const template = jobType && (await getLatestTemplate(tx.db, jobType));
  const id = followUpIdOf(job.id);
  // After a restore, its technician's phone may have brought it back already.
  if (!template || (await findJob(tx.db, id))) return;
  await createJobs(tx, actorId, [
    {
      id,
      template,
      outlet: { id: job.outletId, regionId: job.regionId },
      equipmentId: changes[0]?.after.id ?? job.equipmentId,
      assigneeId: pickTechnician(await findTechnicians(tx.db), job.assigneeId, job.regionId),
      scheduledDate: addDays(dayOf(tx.now, tx.timeZone), FOLLOW_UP_DAYS),
    },
  ]);
}

async function carryOut(tx: Tx, actorId: string, job: JobRow, plan: Plan): Promise<void> {
  const changes: StoredChanges = { units: plan.changes, contract: await planContractChange(tx.db, job, plan) };
  for (const { after } of plan.changes) await storeUnit(tx, actorId, after, job.id, visitOf(job, plan));
  if (changes.contract) await storeContract(tx, changes.contract.after);
  const [worked, brought] = plan.changes;
  if (worked?.before && worked.before.outletId !== worked.after.outletId)
    await redirectMaintenance(
      tx,
      actorId,
      worked.after.id,
      (job.jobType === 'replacement' && brought ? brought : worked).after,
    );
  const unitIds = worked ? plan.changes.map(({ after }) => after.id) : job.equipmentId ? [job.equipmentId] : [];
  for (const unitId of unitIds) await tx.db.insertInto('effect_units').values({ unitId, jobId: job.id }).execute();
  await tx.db
    .updateTable('effects')
    .set({ state: 'applied', changes: JSON.stringify(changes) })
    .where('jobId', '=', job.id)
    .execute();
  const detail = { round: job.round, authorId: job.assigneeId, visitAt: plan.at, ...changes };
  await audit(tx, [{ outletId: job.outletId, actorId, action: 'effect.applied', targetId: job.id, detail }]);
}

/** Applies a held effect if nothing clashes any longer, and returns the units that it changed. */
async function attempt(tx: Tx, actorId: string, job: JobRow, plan: Plan): Promise<UnitChange[]> {
  if (!plan.clash) await carryOut(tx, actorId, job, plan);
  await showEffect(tx, job.id, await summarize(tx.db, plan, plan.clash ? 'held' : 'applied'));
  return plan.changes;
}

const planAgain = async (tx: Tx, job: JobRow): Promise<Plan> => planApproval(tx, job, await getForm(tx.db, job));

/** After units have changed: tries the effects held on them again in visit order, and renews what reviewers are shown. */
export async function settleAround(tx: Tx, actorId: string, changes: UnitChange[]): Promise<void> {
  const units = changes.flatMap(({ before, after }) => [before ?? after, after]);
  if (units.length === 0) return;
  const outletIds = units.map((unit) => unit.outletId ?? '');
  const serials = units.map((unit) => serialKeyOf(unit.serial) ?? '');
  const held = await tx.db
    .selectFrom('effects')
    .select('jobId')
    .where('state', '=', 'held')
    .where((row) =>
      row.or([row('outletId', 'in', outletIds), row('serialKey', 'in', serials), row('newSerialKey', 'in', serials)]),
    )
    .orderBy('visitAt')
    .execute();
  for (const { jobId } of held) {
    const job = (await findJob(tx.db, jobId)) as JobRow;
    const applied = await attempt(tx, actorId, job, await planAgain(tx, job));
    if (applied.length > 0) return settleAround(tx, actorId, [...changes, ...applied]);
  }
  const nearby = await tx.db
    .selectFrom('jobs')
    .selectAll()
    .where((job) =>
      job.or([
        job('outletId', 'in', outletIds),
        job(
          'equipmentId',
          'in',
          units.map(({ id }) => id),
        ),
      ]),
    )
    .execute();
  for (const job of nearby.filter(isWaitingForQc))
    await showEffect(tx, job.id, await previewEffect(tx, job, await getForm(tx.db, job)));
}

/** Runs once for a job, in its decision's transaction. The decision stands even if its effect must be held. */
export async function applyApproval(tx: Tx, reviewerId: string, job: JobRow): Promise<void> {
  const plan = await planAgain(tx, job);
  const { serial, newSerial, destination } = plan.report;
  await tx.db
    .insertInto('effects')
    .values({
      jobId: job.id,
      outletId: job.outletId,
      destinationId: destination,
      serialKey: serialKeyOf(serial),
      newSerialKey: serialKeyOf(newSerial),
      visitAt: plan.at,
      state: 'held',
      changes: JSON.stringify({ units: [], contract: null } satisfies StoredChanges),
    })
    .execute();
  if (plan.clash)
    await audit(tx, [
      {
        outletId: job.outletId,
        actorId: reviewerId,
        action: 'effect.held',
        targetId: job.id,
        detail: { clash: plan.clash },
      },
    ]);
  await noteOutletVisit(tx, job, visitOf(job, plan));
  const applied = await attempt(tx, reviewerId, job, plan);
  await openFollowUp(tx, reviewerId, job, plan);
  await settleAround(tx, reviewerId, applied);
}

/** For when operations have mended the records that a held effect clashed with. */
export async function retryEffect(tx: Tx, actorId: string, job: JobRow): Promise<void> {
  const plan = await planAgain(tx, job);
  if (plan.clash) throw new Refusal(409, 'still_held', CLASHES[plan.clash]);
  await settleAround(tx, actorId, await attempt(tx, actorId, job, plan));
}

/** Tries again the effects that were held for want of this destination, which a phone has now brought back. */
export async function retryHeldFor(tx: Tx, actorId: string, destinationId: string): Promise<void> {
  const effects = await tx.db
    .selectFrom('effects')
    .select('jobId')
    .where('destinationId', '=', destinationId)
    .orderBy('visitAt')
    .execute();
  for (const { jobId } of effects) {
    const job = (await findJob(tx.db, jobId)) as JobRow;
    // Read afresh, since applying one effect may have applied the next.
    if (JSON.parse(job.effect ?? '{}').state === 'held')
      await settleAround(tx, actorId, await attempt(tx, actorId, job, await planAgain(tx, job)));
  }
}

// Gathers what the lifecycle rules need to know of a visit, and words what they decide.

import {
  arrivalFix,
  type Clash,
  type EffectSummary,
  followUpOf,
  planEffect,
  readReport,
  type Unit,
  type UnitChange,
  type UnitFacts,
  type VisibleForm,
  type VisitReport,
} from '@field-service/domain';
import { dayOf } from '../calendar.ts';
import { idFrom } from '../database/lasting-id.ts';
import { prepared } from '../database/prepared.ts';
import type { Db, EquipmentRow, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findJob, saveJob } from '../jobs/job-rows.ts';
import { serialKeyOf } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';

export type Plan = { report: VisitReport; at: number; day: string; changes: UnitChange[]; clash: Clash | null };

export function toUnit({ id, outletId, serial, model, status, facts, movedAt, visitedAt }: EquipmentRow): Unit {
  return { id, outletId, serial, model, status, facts: JSON.parse(facts), movedAt, visitedAt };
}

/** When the work was done. A resubmission keeps the time of arrival, so a return does not reorder history. */
export function visitTimeOf(job: JobRow, form: VisibleForm): number {
  const submittedAt = job.submittedAt ?? job.updatedAt;
  return Math.min(arrivalFix(form)?.capturedAt ?? submittedAt, submittedAt);
}

const selectUnits = prepared((db, [outletId, id, ...serialKeys]: [string, string, string, string]) =>
  db
    .selectFrom('equipment')
    .selectAll()
    .where((unit) =>
      unit.or([unit('outletId', '=', outletId), unit('id', '=', id), unit('serialKey', 'in', serialKeys)]),
    )
    .orderBy('id'),
);

export async function planApproval({ db, timeZone }: Tx, job: JobRow, form: VisibleForm): Promise<Plan> {
  const report = readReport(job.jobType, form);
  const at = visitTimeOf(job, form);
  const day = dayOf(at, timeZone);
  const { rows: units } = await selectUnits(db, [
    job.outletId,
    job.equipmentId ?? '',
    serialKeyOf(report.serial) ?? '',
    serialKeyOf(report.newSerial) ?? '',
  ]);
  const outcome = planEffect(report, {
    outletId: job.outletId,
    at,
    day,
    linkedUnitId: job.equipmentId,
    units: units.map(toUnit),
    destinationKnown: report.destination !== null && (await findOutlet(db, report.destination)) !== undefined,
    newId: idFrom('unit', job.id),
  });
  return typeof outcome === 'string'
    ? { report, at, day, changes: [], clash: outcome }
    : { report, at, day, changes: outcome, clash: null };
}

export async function summarize(
  db: Db,
  { report, changes, clash }: Plan,
  state: EffectSummary['state'],
): Promise<EffectSummary> {
  const nameOf = async (unit: Unit | null): Promise<string | null> =>
    unit?.outletId ? ((await findOutlet(db, unit.outletId))?.name ?? null) : null;
  const units: EffectSummary['units'] = [];
  for (const { before, after } of changes) {
    units.push({
      id: after.id,
      serial: after.serial,
      status: [before?.status ?? null, after.status],
      outlet: [await nameOf(before), await nameOf(after)],
      facts: Object.fromEntries(
        Object.entries(after.facts).filter(([name, value]) => before?.facts[name as keyof UnitFacts] !== value),
      ),
    });
  }
  return { state, clash, followUp: followUpOf(report), units };
}

export const previewEffect = async (tx: Tx, job: JobRow, form: VisibleForm): Promise<EffectSummary> =>
  summarize(tx.db, await planApproval(tx, job, form), 'planned');

/** Stores a job's effect as it now stands, if that differs from what its reviewers were shown. */
export async function showEffect(tx: Tx, jobId: string, summary: EffectSummary): Promise<void> {
  // Read afresh, since changing a unit sends its jobs again.
  const job = (await findJob(tx.db, jobId)) as JobRow;
  const effect = JSON.stringify(summary);
  if (effect !== job.effect) await saveJob(tx, job, { ...job, effect });
}

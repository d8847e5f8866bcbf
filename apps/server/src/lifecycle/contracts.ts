// A contract plans a unit's maintenance. It rests while the unit is in no outlet.

import { randomUUID } from 'node:crypto';
import { addDays, type ContractInput, DAY, type User } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { dayOf } from '../calendar.ts';
import { idFrom } from '../database/lasting-id.ts';
import type { ContractRow, Db, JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { cancelJob } from '../jobs/assignment.ts';
import { createJobs, findJob, type NewJob } from '../jobs/job-rows.ts';
import type { Services } from '../services.ts';
import { getLatestTemplate } from '../templates/templates.ts';
import { findTechnicians } from '../users/users.ts';
import type { Plan } from './planning.ts';

const DEFAULT_INTERVAL_DAYS = 90;
const DAYS_AHEAD = 14;
const CONTRACTS_PER_WRITE = 200;

export type ContractChange = { before: ContractRow | null; after: ContractRow };

export function findContract(db: Db, equipmentId: string): Promise<ContractRow | undefined> {
  return db.selectFrom('contracts').selectAll().where('equipmentId', '=', equipmentId).executeTakeFirst();
}

/** Replaces whatever contract the unit had. */
export async function storeContract({ db }: Tx, contract: ContractRow): Promise<void> {
  await db
    .deleteFrom('contracts')
    .where((row) => row.or([row('id', '=', contract.id), row('equipmentId', '=', contract.equipmentId)]))
    .execute();
  await db.insertInto('contracts').values(contract).execute();
}

/** The job that stands for a date of a contract, or else the id that it will have. A cancelled one stands for nothing. */
async function findPlanned(db: Db, contractId: string, date: string): Promise<{ id: string; job?: JobRow }> {
  for (let id = idFrom('amc', contractId, date); ; id = idFrom('again', id)) {
    const job = await findJob(db, id);
    if (job?.status !== 'cancelled') return { id, job };
  }
}

const laterOf = (...dates: string[]): string => dates.sort().at(-1) as string;

/** The first date of a contract's calendar, from `from` on, that lies after `day`. */
function firstAfter(from: string, intervalDays: number, day: string): string {
  const passed = Math.floor((Date.parse(day) - Date.parse(from)) / DAY / intervalDays) + 1;
  return addDays(from, Math.max(0, passed) * intervalDays);
}

/** The usual technician if they work in the region, and otherwise one who does. */
export function pickTechnician(technicians: User[], usualId: string, regionId: string): string {
  const local = technicians.filter(({ regionIds }) => regionIds.includes(regionId));
  return (local.find(({ id }) => id === usualId) ?? local[0])?.id ?? usualId;
}

/** What an approved visit does to its unit's contract. */
export async function planContractChange(
  db: Db,
  job: JobRow,
  { report, day, changes }: Plan,
): Promise<ContractChange | null> {
  const [worked, brought] = changes;
  if (!worked || report.failure) return null;
  const before = await findContract(db, worked.after.id);
  if (!before) {
    if (job.jobType !== 'deployment') return null;
    const due = addDays(day, DEFAULT_INTERVAL_DAYS);
    const terms = {
      assigneeId: job.assigneeId,
      intervalDays: DEFAULT_INTERVAL_DAYS,
      nextDue: due,
      nextJobOn: due,
      endsOn: null,
    };
    return { before: null, after: { id: idFrom('contract', job.id), equipmentId: worked.after.id, ...terms } };
  }
  if (job.jobType === 'replacement' && brought) return { before, after: { ...before, equipmentId: brought.after.id } };
  if (worked.after.facts.retiredOn) return { before, after: { ...before, endsOn: day } };
  if (job.jobType === 'deployment' && before.nextDue <= day) {
    const due = addDays(day, before.intervalDays);
    return { before, after: { ...before, nextDue: due, nextJobOn: due } };
  }
  if (job.jobType !== 'amc') return null;
  // The contract's own job settles its date, even if it was brought forward.
  const plannedFor =
    (await findPlanned(db, before.id, before.nextDue)).id === job.id ? before.nextDue : job.scheduledDate;
  const nextDue = firstAfter(before.nextDue, before.intervalDays, laterOf(day, plannedFor));
  return { before, after: { ...before, nextDue, nextJobOn: laterOf(nextDue, before.nextJobOn) } };
}

/** Takes back what an approval did to a contract, but not what operations or the calendar have done since. */
export async function undoContractChange(tx: Tx, { before, after }: ContractChange): Promise<void> {
  const current = await findContract(tx.db, after.equipmentId);
  if (before && current) {
    const terms = Object.keys(before) as (keyof ContractRow)[];
    const undone = terms.filter((term) => current[term] === after[term]).map((term) => [term, before[term]]);
    await storeContract(tx, { ...current, ...Object.fromEntries(undone) });
  } else {
    await tx.db.deleteFrom('contracts').where('id', '=', after.id).execute();
  }
}

/** Starts or changes the contracts of units. A visit that is moved or dropped takes its job with it, unless begun. */
export async function setContracts(
  tx: Tx,
  actorId: string,
  units: { id: string; outletId: string | null }[],
  terms: ContractInput,
): Promise<void> {
  for (const { id: equipmentId } of units) {
    const before = await findContract(tx.db, equipmentId);
    const keepsVisit = before?.nextDue === terms.nextDue && (terms.endsOn ?? terms.nextDue) >= terms.nextDue;
    const nextJobOn = keepsVisit ? before.nextJobOn : terms.nextDue;
    if (before && !keepsVisit) {
      const { job } = await findPlanned(tx.db, before.id, before.nextDue);
      if (job?.status === 'assigned') await cancelJob(tx, actorId, job);
    }
    await storeContract(tx, { ...terms, id: before?.id ?? randomUUID(), equipmentId, nextJobOn });
  }
  await audit(
    tx,
    units.map(({ id, outletId }) => ({
      outletId: outletId ?? undefined,
      actorId,
      action: 'contract.set',
      targetId: id,
      detail: terms,
    })),
  );
}

async function createSomeJobs(tx: Tx): Promise<boolean> {
  const today = dayOf(tx.now, tx.timeZone);
  const template = await getLatestTemplate(tx.db, 'amc');
  const due = await tx.db
    .selectFrom('contracts')
    .innerJoin('equipment', 'equipment.id', 'equipmentId')
    .innerJoin('outlets', 'outlets.id', 'equipment.outletId')
    .selectAll('contracts')
    .select(['outlets.id as outletId', 'outlets.regionId'])
    .where('nextJobOn', '<=', addDays(today, DAYS_AHEAD))
    .where('status', 'in', ['installed', 'in_service'])
    .where((row) =>
      row.or([
        row('endsOn', 'is', null),
        row.and([row('endsOn', '>=', row.ref('nextJobOn')), row('endsOn', '>=', today)]),
      ]),
    )
    .limit(CONTRACTS_PER_WRITE)
    .execute();
  if (!template || due.length === 0) return false;
  const technicians = await findTechnicians(tx.db);
  const jobs: NewJob[] = [];
  for (const { id, equipmentId, assigneeId, intervalDays, nextJobOn, outletId, regionId } of due) {
    // A contract that has rested owes one visit, not one for each date that it missed.
    const scheduledDate = laterOf(nextJobOn, today);
    await tx.db
      .updateTable('contracts')
      .set({ nextJobOn: firstAfter(nextJobOn, intervalDays, scheduledDate) })
      .where('id', '=', id)
      .execute();
    const planned = await findPlanned(tx.db, id, nextJobOn);
    if (planned.job) continue;
    jobs.push({
      id: planned.id,
      outlet: { id: outletId, regionId },
      template,
      equipmentId,
      assigneeId: pickTechnician(technicians, assigneeId, regionId),
      scheduledDate,
    });
  }
  await createJobs(tx, null, jobs);
  return true;
}

/** Creates the visits that fall due soon. Each moves its contract on in the same write, so no process makes it twice. */
export async function createDueJobs({ write }: Services): Promise<void> {
  while (await write(createSomeJobs));
}

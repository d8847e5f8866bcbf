import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  type BulkOutcome,
  isForStandingUnit,
  type JobPlan,
  type ListedOutlet,
  OutletFilter,
} from '@field-service/domain';
import * as v from 'valibot';
import { chunksOf } from '../database/chunks.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findSoleUnits } from '../outlets/equipment.ts';
import { queryOutlets } from '../outlets/outlet-list.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { getLatestTemplate, type TemplateRef } from '../templates/templates.ts';
import { requireTechnicians } from '../users/users.ts';
import { readSelection } from './bulk-selection.ts';
import { OPEN } from './job-list.ts';
import { createJobs, type NewJob } from './job-rows.ts';
import { type Slot, spread } from './rollout-spread.ts';

/** The ids of all its jobs start with `idPrefix`. */
type Rollout = JobPlan & { idPrefix: string; actorId: string; template: TemplateRef };
type Visit = Slot & { id: string; outlet: ListedOutlet };

/** A write's jobs fall on many dates, and each date costs it pages in several indexes, so smaller writes waste more. */
const JOBS_A_WRITE = 1000;
const ALREADY_OPEN = 'A job of this type is already open there.';

const digest = (text: string): string => hash('sha256', text).slice(0, 16);

/** The id follows from the request and the outlet, which is what makes a repeat harmless. */
const jobIdAt = ({ idPrefix }: Rollout, outletId: string): string =>
  `${idPrefix}${outletId.slice(0, 8)}${digest(outletId)}`;

async function readOutlets(db: Db, { outlets, idPrefix }: Rollout): Promise<ListedOutlet[]> {
  const all = queryOutlets(db, v.parse(OutletFilter, {}));
  if ('ids' in outlets) return readSelection(all.where('id', 'in', outlets.ids), outlets.ids);
  const found = await readSelection(queryOutlets(db, outlets.filter), null);
  if (outlets.filter.planned !== 'no') return found;
  // What a cut-off run created has left this filter. Planned without it, the rest would fill the same days again.
  const own = db.selectFrom('jobs').select('outletId').where('status', 'in', OPEN).where('id', 'like', `${idPrefix}%`);
  const begun = await all.where('id', 'in', own).execute();
  return [...new Map([...found, ...begun].map((outlet) => [outlet.id, outlet])).values()];
}

/** The outlets at which a job of this rollout would double an open one. */
async function findTaken(db: Db, rollout: Rollout, outletIds: string[]): Promise<Set<string>> {
  if (rollout.evenIfOpen) return new Set();
  // Type and status are tested here, since SQLite would take their indexes, which span every outlet.
  const unapproved = await db
    .selectFrom('jobs')
    .select(['id', 'outletId', 'jobType', 'status'])
    .where('outletId', 'in', outletIds)
    .where('approvedOn', 'is', null)
    .execute();
  const open = unapproved.filter(({ jobType, status }) => jobType === rollout.jobType && OPEN.includes(status));
  const taken = new Set(open.map(({ outletId }) => outletId));
  for (const { id, outletId } of unapproved) if (id.startsWith(rollout.idPrefix)) taken.delete(outletId);
  return taken;
}

async function createMissing(tx: Tx, rollout: Rollout, visits: Visit[]): Promise<BulkOutcome> {
  const { actorId, template } = rollout;
  const jobIds = visits.map(({ id }) => id);
  const made = await tx.db.selectFrom('jobs').select('id').where('id', 'in', jobIds).execute();
  const madeIds = new Set(made.map(({ id }) => id));
  const outletIds = visits.map(({ outlet }) => outlet.id);
  // Read again inside the write: since the plan was made, an outlet may have changed region or been given a job.
  const outlets = await tx.db.selectFrom('outlets').select(['id', 'regionId']).where('id', 'in', outletIds).execute();
  const outletsById = new Map(outlets.map((outlet) => [outlet.id, outlet]));
  const taken = await findTaken(tx.db, rollout, outletIds);
  const units = isForStandingUnit(template.jobType) ? await findSoleUnits(tx.db, outletIds) : null;
  const jobs: NewJob[] = [];
  const skipped: BulkOutcome['skipped'] = [];
  for (const { outlet: planned, ...visit } of visits) {
    const outlet = outletsById.get(planned.id);
    if (!outlet || madeIds.has(visit.id)) continue;
    if (taken.has(outlet.id)) skipped.push({ id: outlet.id, name: planned.name, reason: ALREADY_OPEN });
    else jobs.push({ ...visit, outlet, template, equipmentId: units?.get(outlet.id) ?? null });
  }
  return { done: (await createJobs(tx, actorId, jobs)).length, unchanged: made.length, skipped };
}

/** Creates a job for each outlet, in many short writes so that phones sync in between. A repeat finishes a cut-off run. */
export async function rollOut({ db, write }: Services, actorId: string, plan: JobPlan): Promise<BulkOutcome> {
  const template = await getLatestTemplate(db, plan.jobType);
  if (!template) throw new Refusal(409, 'no_template', `Publish a form for ${plan.jobType} jobs first.`);
  const technicians = await requireTechnicians(db, plan.assigneeIds);
  const rollout: Rollout = { ...plan, actorId, template, idPrefix: `${digest(`${plan.requestId} ${plan.jobType}`)}-` };
  // Job ids and audit chains then rise together, so that a write touches few pages of their indexes.
  const outlets = (await readOutlets(db, rollout)).sort((one, other) => (one.id < other.id ? -1 : 1));
  const taken = new Set<string>();
  for (const ids of chunksOf(outlets.map(({ id }) => id))) {
    for (const id of await findTaken(db, rollout, ids)) taken.add(id);
    await setImmediate();
  }
  const free = outlets.filter(({ id }) => !taken.has(id));
  const slots = await spread(plan, free, technicians);

  const outcome: BulkOutcome = { done: 0, unchanged: 0, skipped: [] };
  for (const { id, name, regionName } of outlets.filter((outlet) => !slots.has(outlet.id))) {
    const reason = taken.has(id) ? ALREADY_OPEN : `None of the chosen technicians works in ${regionName}.`;
    outcome.skipped.push({ id, name, reason });
  }
  for (const chunk of chunksOf(
    free.filter(({ id }) => slots.has(id)),
    JOBS_A_WRITE,
  )) {
    const visits = chunk.map((outlet) => ({
      ...(slots.get(outlet.id) as Slot),
      id: jobIdAt(rollout, outlet.id),
      outlet,
    }));
    const { done, unchanged, skipped } = await write((tx) => createMissing(tx, rollout, visits));
    outcome.done += done;
    outcome.unchanged += unchanged;
    outcome.skipped.push(...skipped);
  }
  return outcome;
}

import { hash } from 'node:crypto';
import {
  type BulkOutcome,
  isForStandingUnit,
  type JobPlan,
  type ListedOutlet,
  OutletFilter,
  type User,
  workingDays,
} from '@field-service/domain';
import * as v from 'valibot';
import { chunksOf } from '../database/chunks.ts';
import type { Tx } from '../database/writer.ts';
import { findSoleUnits } from '../outlets/equipment.ts';
import { queryOutlets } from '../outlets/outlet-list.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { getLatestTemplate, type TemplateRef } from '../templates/templates.ts';
import { requireTechnicians } from '../users/users.ts';
import { readSelection } from './bulk-selection.ts';
import { createJobs } from './job-rows.ts';

type Visit = { id: string; outletId: string; assigneeId: string; scheduledDate: string };

const digest = (text: string): string => hash('sha256', text).slice(0, 16);

/** Each outlet goes to the technician of its region who has the fewest so far, on their first day with room. */
function spread(
  plan: JobPlan,
  outlets: ListedOutlet[],
  technicians: User[],
): { visits: Visit[]; skipped: BulkOutcome['skipped'] } {
  const days = workingDays(plan.firstDate, plan.weekdays, Math.ceil(outlets.length / plan.perDay));
  const loads = technicians.map((technician) => ({ ...technician, jobs: 0 }));
  const request = digest(`${plan.requestId} ${plan.jobType}`);
  const visits: Visit[] = [];
  const skipped: BulkOutcome['skipped'] = [];
  for (const [regionId, local] of Map.groupBy(outlets, (outlet) => outlet.regionId)) {
    const team = loads.filter(({ regionIds }) => regionIds.includes(regionId));
    for (const { id, name, regionName } of local) {
      if (team.length === 0) {
        skipped.push({ id, name, reason: `None of the chosen technicians works in ${regionName}.` });
        continue;
      }
      const next = team.reduce((least, load) => (load.jobs < least.jobs ? load : least));
      const scheduledDate = days[Math.floor(next.jobs++ / plan.perDay)] as string;
      // The id follows from the request and the outlet, which is what makes a repeat harmless.
      visits.push({
        id: `${request}-${id.slice(0, 8)}${digest(id)}`,
        outletId: id,
        assigneeId: next.id,
        scheduledDate,
      });
    }
  }
  return { visits, skipped };
}

async function createMissing(tx: Tx, actorId: string, template: TemplateRef, visits: Visit[]): Promise<number> {
  const made = await tx.db
    .selectFrom('jobs')
    .select('id')
    .where(
      'id',
      'in',
      visits.map(({ id }) => id),
    )
    .execute();
  const madeIds = new Set(made.map(({ id }) => id));
  const outletIds = visits.map((visit) => visit.outletId);
  // Read again inside the write, since an outlet may have changed region after the plan was made.
  const outlets = await tx.db.selectFrom('outlets').select(['id', 'regionId']).where('id', 'in', outletIds).execute();
  const outletsById = new Map(outlets.map((outlet) => [outlet.id, outlet]));
  const units = isForStandingUnit(template.jobType) ? await findSoleUnits(tx.db, outletIds) : null;
  const jobs = visits.flatMap(({ outletId, ...visit }) => {
    const outlet = outletsById.get(outletId);
    return outlet && !madeIds.has(visit.id)
      ? [{ ...visit, outlet, template, equipmentId: units?.get(outletId) ?? null }]
      : [];
  });
  return (await createJobs(tx, actorId, jobs)).length;
}

/** Creates a job for each outlet, in many short writes so that phones sync in between. A repeat finishes a cut-off run. */
export async function rollOut({ db, write }: Services, actorId: string, plan: JobPlan): Promise<BulkOutcome> {
  const template = await getLatestTemplate(db, plan.jobType);
  if (!template) throw new Refusal(409, 'no_template', `Publish a form for ${plan.jobType} jobs first.`);
  const technicians = await requireTechnicians(db, plan.assigneeIds);
  const outlets = await ('ids' in plan.outlets
    ? readSelection(queryOutlets(db, v.parse(OutletFilter, {})).where('id', 'in', plan.outlets.ids), plan.outlets.ids)
    : readSelection(queryOutlets(db, plan.outlets.filter), null));
  // Job ids, dates and audit chains then all rise together, so that a write touches few pages of their indexes.
  outlets.sort((one, other) => (one.id < other.id ? -1 : 1));
  const { visits, skipped } = spread(plan, outlets, technicians);
  let done = 0;
  for (const chunk of chunksOf(visits)) done += await write((tx) => createMissing(tx, actorId, template, chunk));
  return { done, unchanged: visits.length - done, skipped };
}

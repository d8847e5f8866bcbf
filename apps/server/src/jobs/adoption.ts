// Jobs of which a phone knows more than the server: started in the field, or assigned after a restored backup.

import type { PushedJob } from '@field-service/domain';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findUnit } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import type { PushUnit } from '../sync/push-unit.ts';
import { sealJob } from '../sync/seal.ts';
import { handOver } from './assignment.ts';
import { createJobs, findJob, hasHeld, saveJob } from './job-rows.ts';

const isSealed = ({ restored }: Tx, { install, user }: PushUnit, pushed: PushedJob): boolean =>
  restored && pushed.seal === sealJob(install, { ...pushed, assigneeId: user.id });

async function adoptJob(tx: Tx, unit: PushUnit, pushed: PushedJob | undefined): Promise<JobRow> {
  const { user } = unit;
  if (!pushed?.outletId || !pushed.templateId || !pushed.scheduledDate)
    throw new Refusal(404, 'unknown_job', 'The server does not know this job.');
  const sealed = isSealed(tx, unit, pushed);
  const outlet = await findOutlet(tx.db, pushed.outletId);
  if (!outlet || !(sealed || (user.role === 'technician' && user.regionIds.includes(outlet.regionId))))
    throw new Refusal(403, 'forbidden', 'You can start jobs only at the outlets of your regions.');
  const template = await tx.db
    .selectFrom('form_templates')
    .select(['id', 'jobType', 'version'])
    .where('id', '=', pushed.templateId)
    .executeTakeFirst();
  if (!template) throw new Refusal(404, 'unknown_template', "The server does not know this job's form.");
  const known = pushed.equipmentId ? await findUnit(tx.db, pushed.equipmentId) : undefined;
  const equipmentId = known?.regionId === outlet.regionId ? known.id : null;
  const [job] = (await createJobs(tx, user.id, [
    { id: pushed.id, outlet, template, equipmentId, assigneeId: user.id, scheduledDate: pushed.scheduledDate },
  ])) as [JobRow];
  return sealed && pushed.firstRound > 1
    ? saveJob(tx, job, { ...job, round: pushed.firstRound, firstRound: pushed.firstRound })
    : job;
}

/** The job that pushed rows belong to, if their sender holds it or once did. */
export async function claimJob(tx: Tx, unit: PushUnit, pushed: PushedJob | undefined): Promise<JobRow> {
  const { user } = unit;
  const job = (await findJob(tx.db, unit.id)) ?? (await adoptJob(tx, unit, pushed));
  const sealed = pushed !== undefined && isSealed(tx, unit, pushed);
  // A round that has reached QC since the restore stands, and this phone's work is then kept as late.
  if (sealed && pushed.firstRound > Math.max(job.firstRound, job.frozenRound) && job.status !== 'approved')
    return handOver(tx, user.id, job, user.id, pushed.firstRound);
  if (hasHeld(job, user.id)) return job;
  if (sealed)
    return saveJob(tx, job, { ...job, formerAssignees: JSON.stringify([...JSON.parse(job.formerAssignees), user.id]) });
  throw new Refusal(403, 'forbidden', 'This job is not assigned to you.');
}

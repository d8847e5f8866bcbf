// Squares a job with what its sender's phone knows of it. That phone may have started the job itself, may have begun
// it before the office moved it, or may remember changes that a restore has lost.

import { isEditable, isWaitingForQc, type PushedJob, type Terms, type User } from '@field-service/domain';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findUnit } from '../outlets/equipment.ts';
import { hasLeft } from '../sync/departures.ts';
import { hasWorkedAt, worksIn } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor } from '../sync/push-unit.ts';
import { type Assignment, assignmentOf, isSameAssignment, openJobSeal } from '../sync/seal.ts';
import { cancelJob, handOver, markCancelled } from './assignment.ts';
import { createJobs, findJob, hasHeld, saveJob } from './job-rows.ts';
import { moveJob, requireTerms } from './job-terms.ts';

/** `terms` are those that the pushed work was done on. `lost` is set if the phone's assignment is newer than the server's. */
export type Claim = { job: JobRow; terms: Terms; lost: Assignment | null };

/** Without a seal, a phone may name only a unit that the region has or had, or one that a restore has lost. */
async function keepIfSeen({ db, restored }: Tx, unitId: string | null, regionId: string): Promise<string | null> {
  if (unitId === null) return null;
  const unit = await findUnit(db, unitId);
  const seen = unit ? unit.regionId === regionId || (await hasLeft(db, `region:${regionId}`, unitId)) : restored;
  return seen ? unitId : null;
}

/** A job started in a region that has since been taken away is cancelled at once, so that its work is kept as late. */
async function startInField(tx: Tx, user: User, pushed: PushedJob | undefined): Promise<JobRow> {
  const { id, outletId, templateId, scheduledDate } = pushed ?? {};
  if (!id || !outletId || !templateId || !scheduledDate) throw refusalFor('unknown_job');
  const { outlet, template } = await requireTerms(tx.db, { outletId, templateId, equipmentId: null });
  if (!(await hasWorkedAt(tx.db, user, outlet))) throw refusalFor('not_your_region');
  const equipmentId = await keepIfSeen(tx, pushed?.equipmentId ?? null, outlet.regionId);
  const [job] = (await createJobs(tx, user.id, [
    { id, outlet, template, equipmentId, assigneeId: user.id, scheduledDate },
  ])) as [JobRow];
  return worksIn(user, outlet.regionId) ? job : cancelJob(tx, null, job);
}

async function createAgain(tx: Tx, given: Assignment): Promise<JobRow> {
  const { assigneeId, firstRound, givenAt } = given;
  const { outlet, template } = await requireTerms(tx.db, given);
  // The seal of 0.1.0 does not cover the unit.
  const equipmentId = givenAt < 0 ? await keepIfSeen(tx, given.equipmentId, outlet.regionId) : given.equipmentId;
  const [job] = (await createJobs(tx, assigneeId, [{ ...given, outlet, template, equipmentId }])) as [JobRow];
  return saveJob(tx, job, { ...job, round: firstRound, firstRound, givenAt: Math.max(givenAt, 0) });
}

const isUntouched = (job: JobRow): boolean => isEditable(job) && job.answers === '{}';

/** Gives the job back to the phone's user, if a restore has lost that. */
async function takeBack(tx: Tx, job: JobRow, given: Assignment, isNewer: boolean): Promise<JobRow> {
  const { assigneeId, firstRound } = given;
  // A round that has reached QC since the restore stands, and this phone's work is then kept as late.
  const lostHandOver = firstRound > Math.max(job.firstRound, job.frozenRound) && job.status !== 'approved';
  const givenToAnother = isNewer && firstRound === job.firstRound && job.assigneeId !== assigneeId && isUntouched(job);
  if (lostHandOver || givenToAnother) return handOver(tx, assigneeId, job, assigneeId, firstRound);
  if (hasHeld(job, assigneeId)) return job;
  return saveJob(tx, job, {
    ...job,
    formerAssignees: JSON.stringify([...JSON.parse(job.formerAssignees), assigneeId]),
  });
}

/** The job that pushed rows belong to, if their sender holds it or once did. `hasWork` says that the phone has begun it. */
export async function claimJob(
  tx: Tx,
  unit: PushUnit,
  pushed: PushedJob | undefined,
  hasWork: boolean,
): Promise<Claim> {
  const { user } = unit;
  const given = pushed ? openJobSeal(unit.install, pushed, user.id) : null;
  const stored =
    (await findJob(tx.db, unit.id)) ?? (await (given ? createAgain(tx, given) : startInField(tx, user, pushed)));
  if (!given) {
    if (!hasHeld(stored, user.id)) throw refusalFor('not_your_job');
    return { job: stored, terms: stored, lost: null };
  }
  // A tie is a job that a restored server has created afresh, under the id that it had before.
  const isNewer = given.givenAt >= stored.givenAt && !isSameAssignment(given, assignmentOf(stored));
  const terms = given.givenAt < 0 ? { ...given, equipmentId: stored.equipmentId } : given;
  const job = await takeBack(tx, stored, given, isNewer);
  if (job.assigneeId !== user.id || job.firstRound !== given.firstRound) return { job, terms, lost: null };
  // Work stays where it was done, even if the office has moved the job since.
  const moves = (isNewer || hasWork) && isUntouched(job);
  return { job: moves ? await moveJob(tx, user.id, job, terms) : job, terms, lost: isNewer ? given : null };
}

/** Puts back a date or a cancellation that a restore lost. It comes after the phone's answers, which were given before. */
export async function restoreAssignment(tx: Tx, job: JobRow, lost: Assignment): Promise<void> {
  const handedInBefore = isWaitingForQc(job) && (job.queuedAt ?? 0) <= lost.givenAt;
  const cancels = lost.cancelled && (isEditable(job) || handedInBefore);
  const current = cancels ? await markCancelled(tx, lost.assigneeId, job) : job;
  const dated = await saveJob(tx, current, { ...current, scheduledDate: lost.scheduledDate });
  // Dated as the change was, so that another phone's later knowledge still counts. Never 0, which would tie again.
  await saveJob(tx, dated, { ...dated, givenAt: Math.max(lost.givenAt, 1) });
}

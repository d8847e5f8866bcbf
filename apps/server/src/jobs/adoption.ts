// Squares a job with what its sender's phone knows of it. That phone may have started the job itself, may have begun
// it before the office moved it, or may remember changes that a restore has lost.

import { isEditable, isWaitingForQc, type PushedJob, type Terms, type User } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { findDetails } from '../audit/details.ts';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findUnit } from '../outlets/equipment.ts';
import { hasLeft } from '../sync/departures.ts';
import { findRegionsEverOf, hasWorkedAt, worksIn } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor } from '../sync/push-unit.ts';
import { type Assignment, assignmentOf, isSameAssignment, openJobSeal } from '../sync/seal.ts';
import { cancelJob, handOver, markCancelled } from './assignment.ts';
import { createJobs, findJob, hasHeld, saveJob } from './job-rows.ts';
import { moveJob, requireTerms } from './job-terms.ts';

/** `terms` are those that the pushed work was done on. `lost` is set if the phone's assignment is newer than the server's. */
export type Claim = { job: JobRow; terms: Terms; lost: Assignment | null };

/** Without a seal, a phone may name only a unit that one of these regions has or had, or one that a restore has lost. */
async function keepIfSeen({ db, restored }: Tx, unitId: string | null, regionIds: string[]): Promise<string | null> {
  if (unitId === null) return null;
  const unit = await findUnit(db, unitId);
  if (!unit) return restored ? unitId : null;
  for (const regionId of new Set(regionIds))
    if (unit.regionId === regionId || (await hasLeft(db, `region:${regionId}`, unitId))) return unitId;
  return null;
}

/** A job started in a region that has since been taken away is cancelled at once, so that its work is kept as late. */
async function startInField(tx: Tx, user: User, pushed: PushedJob | undefined): Promise<JobRow> {
  const { id, outletId, templateId, scheduledDate } = pushed ?? {};
  if (!id || !outletId || !templateId || !scheduledDate) throw refusalFor('unknown_job');
  const { outlet, template } = await requireTerms(tx.db, { outletId, templateId, equipmentId: null });
  if (!(await hasWorkedAt(tx.db, user, outlet))) throw refusalFor('not_your_region');
  // The outlet may since have gone to a region in which the unit never stood.
  const regionIds = [outlet.regionId, ...(await findRegionsEverOf(tx.db, user))];
  const equipmentId = await keepIfSeen(tx, pushed?.equipmentId ?? null, regionIds);
  const [job] = (await createJobs(tx, user.id, [
    { id, outlet, template, equipmentId, assigneeId: user.id, scheduledDate },
  ])) as [JobRow];
  return worksIn(user, outlet.regionId) ? job : cancelJob(tx, null, job);
}

async function createAgain(tx: Tx, given: Assignment): Promise<JobRow> {
  const { assigneeId, firstRound, givenAt } = given;
  const { outlet, template } = await requireTerms(tx.db, given);
  // The seal of 0.1.0 does not cover the unit.
  const equipmentId = givenAt < 0 ? await keepIfSeen(tx, given.equipmentId, [outlet.regionId]) : given.equipmentId;
  const [job] = (await createJobs(tx, null, [{ ...given, outlet, template, equipmentId }])) as [JobRow];
  await audit(tx, [{ outletId: outlet.id, actorId: assigneeId, action: 'job.sent_again', targetId: job.id }]);
  return saveJob(tx, job, { ...job, round: firstRound, firstRound, givenAt: Math.max(givenAt, 0) });
}

const isUntouched = (job: JobRow): boolean => isEditable(job) && job.answers === '{}';

/** Whether the phone knows of a later state than the server does, which only a restore brings about. */
function isAhead(given: Assignment, job: JobRow): boolean {
  if (isSameAssignment(given, assignmentOf(job))) return false;
  if (given.givenAt !== job.givenAt) return given.givenAt > job.givenAt;
  // The office changed neither. Following a unit can cancel a job, but never opens it again.
  if (given.cancelled && job.status !== 'cancelled') return true;
  // A begun job never follows its unit, and an unchanged one may have been created afresh.
  return given.begun || job.updatedAt === job.createdAt;
}

/** Whether the job went to the phone's user, or was kept for them, in the time that a restore has lost. */
function isOwedBack(given: Assignment, job: JobRow, ahead: boolean): boolean {
  if (job.status === 'approved') return false;
  if (given.firstRound > Math.max(job.firstRound, job.frozenRound)) {
    const cancelledSince = job.status === 'cancelled' && job.givenAt > Math.max(given.givenAt, 0);
    const onlyFollowedUnit = given.givenAt === job.givenAt && !given.begun;
    return !cancelledSince && !(onlyFollowedUnit && job.answers !== '{}');
  }
  const isTheirs = job.assigneeId === given.assigneeId && job.firstRound === given.firstRound;
  const isBlank = job.answers === '{}' && job.frozenRound < given.firstRound;
  return ahead && isBlank && (!isTheirs || (job.status === 'cancelled' && !given.cancelled));
}

/** Gives the job back to the phone's user if it is owed to them, and otherwise notes that they once held it. */
async function takeBack(tx: Tx, job: JobRow, given: Assignment, ahead: boolean): Promise<JobRow> {
  const { assigneeId, firstRound } = given;
  if (isOwedBack(given, job, ahead)) {
    // A round that was in QC before the hand-over must have been returned, so it is no late work.
    const wasReturned = isWaitingForQc(job) && (job.queuedAt ?? 0) <= given.givenAt;
    return handOver(tx, assigneeId, job, assigneeId, firstRound, wasReturned);
  }
  if (hasHeld(job, assigneeId)) return job;
  return saveJob(tx, job, {
    ...job,
    formerAssignees: JSON.stringify([...JSON.parse(job.formerAssignees), assigneeId]),
  });
}

/** The seal of 0.1.0 does not cover the unit, so the phone is believed only about one that the job has been moved from. */
async function termsUnderOldSeal({ db }: Tx, job: JobRow, given: Assignment): Promise<Terms> {
  if (given.equipmentId === job.equipmentId) return given;
  const moves = await findDetails<{ from: Terms }>(db, 'job.moved', job.id);
  const hadUnit = moves.some(({ from }) => from.equipmentId === given.equipmentId);
  return hadUnit ? given : { ...given, equipmentId: job.equipmentId };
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
  const known = await findJob(tx.db, unit.id);
  const stored = known ?? (await (given ? createAgain(tx, given) : startInField(tx, user, pushed)));
  if (!given) {
    if (!hasHeld(stored, user.id)) throw refusalFor('not_your_job');
    return { job: stored, terms: stored, lost: null };
  }
  const ahead = known ? isAhead(given, known) : given.cancelled;
  const terms = given.givenAt < 0 ? await termsUnderOldSeal(tx, stored, given) : given;
  const job = await takeBack(tx, stored, given, ahead);
  if (job.assigneeId !== user.id || job.firstRound !== given.firstRound) return { job, terms, lost: null };
  // Work stays where it was done, even if the office has moved the job since.
  const moves = (ahead || hasWork) && isUntouched(job);
  const placed = moves ? await moveJob(tx, user.id, job, terms) : job;
  // Answers that its seal does not count came after the cancellation, and are late work again.
  const closed =
    ahead && given.cancelled && !given.begun && isEditable(placed) ? await cancelJob(tx, user.id, placed) : placed;
  // None of these steps is the office's own change.
  const dated =
    closed.givenAt === stored.givenAt ? closed : await saveJob(tx, closed, { ...closed, givenAt: stored.givenAt });
  return { job: dated, terms, lost: ahead ? given : null };
}

/** Puts back a date or a cancellation that a restore lost. It comes after the phone's answers, which were given before. */
export async function restoreAssignment(tx: Tx, job: JobRow, lost: Assignment): Promise<void> {
  const handedInBefore = isWaitingForQc(job) && (job.queuedAt ?? 0) <= lost.givenAt;
  const cancels = lost.cancelled && (isEditable(job) || handedInBefore);
  const current = cancels ? await markCancelled(tx, lost.assigneeId, job) : job;
  const dated = await saveJob(tx, current, { ...current, scheduledDate: lost.scheduledDate, updatedAt: tx.now });
  // Dated as the change was, so that another phone's later knowledge still counts.
  await saveJob(tx, dated, { ...dated, givenAt: Math.max(lost.givenAt, 0) });
}

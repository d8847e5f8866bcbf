// An approval acts once, on the unit that was worked on, and nothing else acts at all.
import assert from 'node:assert/strict';
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { none, repeatsIn, same } from './same.ts';

type Job = ServerRecord['jobs'][number];

const answerOf = (job: Job, key: string): string | undefined =>
  JSON.parse(JSON.parse(job.answers)[key]?.value ?? 'null') ?? undefined;

const visitsOf = ({ visits }: { visits: string }): string[] => JSON.parse(visits).map(({ jobId }) => jobId);

/** Outlets and units show this many of their latest visits. */
const VISITS_SHOWN = 5;

function checkVisits({ jobs, effects, outlets, units }: ServerRecord): void {
  const approved = jobs.filter(({ status }) => status === 'approved');
  same('Approvals that acted', effects.map(({ jobId }) => jobId).sort(), approved.map(({ id }) => id).sort());
  for (const place of [...outlets, ...units]) none(`Doubled visit to ${place.id}`, repeatsIn(visitsOf(place)));
  for (const job of approved) {
    const applied = effects.some(({ jobId, state }) => jobId === job.id && state === 'applied');
    const places = [
      ...outlets.filter(({ id }) => id === job.outletId),
      ...units.filter(({ id }) => applied && id === job.equipmentId),
    ];
    for (const visits of places.map(visitsOf))
      assert(visits.includes(job.id) || visits.length === VISITS_SHOWN, `Visit ${job.id} is missing from a history.`);
  }
}

/** Follows each unit through the audit log: it moves when operations move it or a relocation is applied, and only then. */
function checkWhereUnitsStand({ jobs, audit, units }: ServerRecord): void {
  const places = new Map<string, unknown>();
  for (const { action, targetId, detail } of audit) {
    if (action === 'equipment.created') places.set(targetId, detail.outletId);
    if (action === 'equipment.changed' && detail.outletId) places.set(targetId, detail.outletId.to);
    const job = jobs.find(({ id }) => id === targetId);
    if (action !== 'effect.applied' || job?.jobType !== 'relocation') continue;
    same(`Relocation ${job.id} took its unit from`, places.get(job.equipmentId), job.outletId);
    places.set(job.equipmentId, answerOf(job, 'destination'));
  }
  for (const { id, serial, outletId } of units) same(`Unit ${serial} stands at`, outletId, places.get(id));
}

/** Only the approval of a visit that asks for another opens a job, and only one. */
function checkFollowUps({ jobs, audit, users }: ServerRecord, restored: boolean): void {
  const reviewers = users.filter(({ role }) => role === 'supervisor').map(({ id }) => id);
  const opened = audit.filter(({ action, actorId }) => action === 'job.created' && reviewers.includes(actorId)).length;
  const asked = jobs.filter(
    (job) => job.status === 'approved' && answerOf(job, 'verdict') === 'needs_another_visit',
  ).length;
  // After a restore, its technician's phone may bring a follow-up back before the approval does.
  assert(opened === asked || (restored && opened < asked), `${opened} follow-ups were opened for ${asked} visits.`);
}

/** A change may be held for a real clash, but not for something that a restore took and a phone still had. */
function checkHeld({ witness }: World, { jobs, effects, units }: ServerRecord): void {
  const before = witness.lastRestore?.before;
  const stateIn = (record: Pick<ServerRecord, 'effects'> | undefined, id: string) =>
    record?.effects.find(({ jobId }) => jobId === id)?.state;
  for (const job of jobs.filter(
    ({ id, equipmentId }) => units.some((unit) => unit.id === equipmentId) && stateIn({ effects }, id) === 'held',
  )) {
    const { clash } = JSON.parse(job.effect);
    assert(['unit_elsewhere', 'moved_since'].includes(clash), `Held for ever: ${job.id}, as ${clash}.`);
    const moves = [...jobs, ...(before?.jobs ?? [])].filter(
      ({ jobType, equipmentId, frozenRound }) =>
        jobType === 'relocation' && equipmentId === job.equipmentId && frozenRound > 0,
    );
    const sameMoves = moves.every(
      ({ id }) => stateIn(before, id) === 'applied' && jobs.some((now) => now.id === id && now.status === 'approved'),
    );
    const undisturbed =
      !witness.movedUnits.has(job.equipmentId) &&
      (moves.length === 0 || (sameMoves && stateIn(before, job.id) === 'applied'));
    assert(!undisturbed, `Held for ever: ${job.id}, as ${clash}, though nothing else moved its unit.`);
  }
}

export function checkApprovals(world: World, record: ServerRecord): void {
  checkVisits(record);
  checkWhereUnitsStand(record);
  checkFollowUps(record, world.restored);
  checkHeld(world, record);
}

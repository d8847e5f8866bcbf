// Work stays with the outlet, unit and form that its phone had been given, whatever the server has done or lost since.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { none, same } from './same.ts';

export function checkFiling({ witness }: World, { jobs, audit }: ServerRecord): void {
  for (const { targetId, chain, detail } of audit.filter(({ action }) => action === 'job.queued')) {
    const job = jobs.find(({ id }) => id === targetId);
    const given = witness.filings.get(`${targetId} ${detail.round}`) ?? [];
    const filed = [{ outletId: chain, templateId: detail.templateId }];
    if (job.round === detail.round)
      filed.push({ outletId: job.outletId, equipmentId: job.equipmentId, templateId: job.templateId });
    for (const filing of filed)
      assert(
        given.some((one) => isDeepStrictEqual({ ...one, ...filing }, one)),
        `Misfiled: round ${detail.round} of ${targetId}\nfiled ${JSON.stringify(filing)}\ngiven ${JSON.stringify(given)}`,
      );
  }
}

/**
 * A unit that a restore took comes back with any job on it that the server had sent to a phone. Otherwise no phone can
 * prove it, and a job that was started on it in the field names a unit that operations must add again.
 */
export function checkRestoredUnits({ witness }: World, { jobs, units }: ServerRecord): void {
  const { before, jobsOnPhones = [] } = witness.lastRestore ?? {};
  const lacks = (known: { id: string }[], unitId: string | null) =>
    unitId !== null && !known.some(({ id }) => id === unitId);
  const given = before
    ? jobsOnPhones.filter(({ seal, equipmentId }) => seal && !lacks(before.units, equipmentId))
    : jobs;
  none(
    'Lost unit',
    given.map(({ equipmentId }) => equipmentId).filter((unitId) => lacks(units, unitId)),
  );
}

/** After a restore, a job is as the phones last knew it, unless something has happened to it since. */
export function checkRestoredJobs({ witness }: World, { jobs, audit }: ServerRecord): void {
  for (const [id, known] of Map.groupBy(witness.lastRestore?.jobsOnPhones ?? [], (job) => job.id)) {
    const job = jobs.find((kept) => kept.id === id);
    assert(job, `Lost job ${id}, which a phone held at the restore.`);
    if (witness.changedJobs.has(id)) continue;
    const latestRound = Math.max(...known.map(({ firstRound }) => firstRound));
    // Another phone may bring a submission back first, and QC wins.
    if (
      known.some(({ status, firstRound }) => status === 'cancelled' && firstRound === latestRound) &&
      job.frozenRound === 0
    )
      same(`Restored job ${id} was cancelled`, job.status, 'cancelled');
    if (audit.some(({ action, targetId }) => action === 'job.moved' && targetId === id)) continue;
    assert(
      known.some(({ outletId, equipmentId }) => outletId === job.outletId && equipmentId === job.equipmentId),
      `Restored job ${id} has unit ${job.equipmentId} at ${job.outletId}, as no phone knew it.`,
    );
  }
}

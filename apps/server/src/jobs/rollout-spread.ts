import { setImmediate } from 'node:timers/promises';
import { type JobPlan, type ListedOutlet, type User, workingDays } from '@field-service/domain';
import { chunksOf } from '../database/chunks.ts';
import { divideIntoPatches } from './patches.ts';

export type Slot = { assigneeId: string; scheduledDate: string };
type Load = Pick<User, 'id' | 'regionIds'> & { jobs: number; days: number };
type Share = { load: Load; size: number };

/** Each pass shares a region out again, knowing what its technicians got in their other regions. */
const SHARING_PASSES = 8;

/** Adds `count` jobs to a team's loads, each to whoever has the fewest so far. */
function takeShares(team: readonly Load[], count: number): Share[] {
  const shares = team.toSorted((one, other) => one.jobs - other.jobs).map((load) => ({ load, size: 0 }));
  for (let given = 0, turn = 0; given < count; given++) {
    const share = shares[turn] as Share;
    share.size += 1;
    share.load.jobs += 1;
    turn = (shares[turn + 1]?.load.jobs ?? Infinity) < share.load.jobs ? turn + 1 : 0;
  }
  return shares.filter(({ size }) => size > 0);
}

/**
 * Who visits each outlet and when, by outlet id: a technician gets one patch of each of their regions, and a part of it
 * each day. Outlets whose region has none of the technicians get no slot. The same input gives the same slots.
 */
export async function spread(
  { firstDate, weekdays, perDay }: JobPlan,
  outlets: readonly ListedOutlet[],
  technicians: readonly User[],
): Promise<Map<string, Slot>> {
  const regions = Map.groupBy(outlets, (outlet) => outlet.regionId);
  // A day never spans two regions, so each region may end in a short one.
  const dates = workingDays(firstDate, weekdays, Math.floor(outlets.length / perDay) + regions.size);
  const loads = technicians
    .map(({ id, regionIds }): Load => ({ id, regionIds, jobs: 0, days: 0 }))
    .sort((one, other) => (one.id < other.id ? -1 : 1));
  const staffed = [...regions]
    .map(([regionId, local]) => ({ local, team: loads.filter(({ regionIds }) => regionIds.includes(regionId)) }))
    .filter(({ team }) => team.length > 0)
    .map((region) => ({ ...region, shares: [] as Share[] }));
  for (let pass = 0; pass < SHARING_PASSES; pass++) {
    for (const region of staffed) {
      for (const { load, size } of region.shares) load.jobs -= size;
      region.shares = takeShares(region.team, region.local.length);
    }
  }
  const slots = new Map<string, Slot>();
  for (const { local, shares } of staffed) {
    const patches = divideIntoPatches(
      local,
      shares.map(({ size }) => size),
    );
    for (const [place, { load }] of shares.entries()) {
      const patch = patches[place] as ListedOutlet[];
      const daySizes = Array.from(chunksOf(patch, perDay), (day) => day.length);
      for (const day of divideIntoPatches(patch, daySizes)) {
        const slot = { assigneeId: load.id, scheduledDate: dates[load.days++] as string };
        for (const { id } of day) slots.set(id, slot);
      }
      // Phones get their turn while a large rollout is planned.
      await setImmediate();
    }
  }
  return slots;
}

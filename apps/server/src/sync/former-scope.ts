// A phone without signal goes on working after its user's regions or role have changed. The audit log says what they were.
import type { Role, User } from '@field-service/domain';
import { findDetails } from '../audit/details.ts';
import type { Db } from '../database/tables.ts';

type Changes = Record<string, { from: string } | undefined>;

const regionsThrough = (user: User, changes: Changes[]): string[] => [
  ...user.regionIds,
  ...changes.flatMap((change) => JSON.parse(change.regionIds?.from ?? '[]')),
];

/** The regions that a user has or has ever had. */
export const findRegionsEverOf = async (db: Db, user: User): Promise<string[]> =>
  regionsThrough(user, await findDetails<Changes>(db, 'user.changed', user.id));

export const worksIn = (user: User, regionId: string): boolean =>
  user.role === 'technician' && user.regionIds.includes(regionId);

/** Whether a user has or had this role in the place's region, or in one that the outlet has since left. */
export async function hasWorkedAt(
  db: Db,
  user: User,
  place: { id: string; regionId: string },
  as: Role = 'technician',
): Promise<boolean> {
  if (user.role === as && user.regionIds.includes(place.regionId)) return true;
  const changes = await findDetails<Changes>(db, 'user.changed', user.id);
  if (user.role !== as && !changes.some(({ role }) => role?.from === as)) return false;
  const regionIds = regionsThrough(user, changes);
  const moves = await findDetails<Changes>(db, 'outlet.changed', place.id);
  return [place.regionId, ...moves.map(({ regionId }) => regionId?.from)].some((id) => id && regionIds.includes(id));
}

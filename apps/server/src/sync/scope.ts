// Who may see what. Pulls, files and sockets all ask here.
import { hash } from 'node:crypto';
import { isFinished, isWaitingForQc, KEEP_DECIDED_MS, type Reviewed, type User } from '@field-service/domain';

/** The regions whose records go to a user's phone. Operations work in the back office instead. */
export const fieldRegionsOf = (user: User): string[] => (user.role === 'ops' ? [] : user.regionIds);

export const scopeDigest = (user: User): string =>
  hash('sha256', JSON.stringify([user.role, user.regionIds.toSorted()])).slice(0, 16);

/** A draft is its author's alone. */
export const concernsReviewers = (work: Reviewed): boolean =>
  isWaitingForQc(work) || work.status === 'approved' || work.status === 'returned';

export function canSeeWork(user: User, work: Reviewed, authorId: string, now: number): boolean {
  if (user.role === 'ops') return true;
  const decidedLately = now - (work.decidedAt ?? 0) <= KEEP_DECIDED_MS[user.role];
  if (user.role === 'technician') return authorId === user.id && (!isFinished(work) || decidedLately);
  return user.regionIds.includes(work.regionId) && concernsReviewers(work) && (isWaitingForQc(work) || decidedLately);
}

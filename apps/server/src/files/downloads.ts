import { idOfKey, type User } from '@field-service/domain';
import type { Db, MediaRow } from '../database/tables.ts';
import { findJob } from '../jobs/job-rows.ts';
import type { Services } from '../services.ts';
import { canSeeWork } from '../sync/scope.ts';
import { findMedia } from './media-rows.ts';

export type StoredFile = { mime: string; sizeBytes: number };

async function findStoredMedia(db: Db, key: string): Promise<MediaRow | undefined> {
  const [item] = await findMedia(db, [idOfKey(key)]);
  return item?.remoteKey === key && item.storedAt !== null ? item : undefined;
}

export function findStoredFile(db: Db, key: string): Promise<StoredFile | undefined> {
  return findStoredMedia(db, key);
}

/** A file may be seen by whoever may see the record that it belongs to. */
export async function canDownload({ db, now }: Services, user: User, key: string): Promise<boolean> {
  const item = await findStoredMedia(db, key);
  if (!item) return false;
  if (user.role === 'ops') return true;
  const job = item.jobId ? await findJob(db, item.jobId) : undefined;
  return job !== undefined && job.assigneeId === item.ownerId && canSeeWork(user, job, job.assigneeId, now());
}

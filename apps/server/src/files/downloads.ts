import { idOfKey, type User } from '@field-service/domain';
import type { Db, MediaRow } from '../database/tables.ts';
import { findJob } from '../jobs/job-rows.ts';
import { findMaterials } from '../materials/material-rows.ts';
import { canSeeConversation, findConversation } from '../messages/conversations.ts';
import type { Services } from '../services.ts';
import { canSeeWork } from '../sync/scope.ts';
import { findMedia } from './media-rows.ts';

type StoredFile = { remoteKey: string; mime: string; sizeBytes: number };

async function findStoredMedia(db: Db, key: string): Promise<MediaRow | undefined> {
  const [item] = await findMedia(db, [idOfKey(key)]);
  return item?.remoteKey === key && item.storedAt !== null ? item : undefined;
}

export function findStoredFile(db: Db, key: string): Promise<StoredFile | undefined> {
  if (!key.startsWith('docs/')) return findStoredMedia(db, key);
  return db
    .selectFrom('documents')
    .select(['remoteKey', 'mime', 'sizeBytes'])
    .where('id', '=', idOfKey(key))
    .where('remoteKey', '=', key)
    .executeTakeFirst();
}

/** A supervisor sees the earlier photo that a job under review repeats, if both are in one region. */
async function isShownAsMatch({ db, now }: Services, user: User, item: MediaRow, regionId: string): Promise<boolean> {
  const flagged = await db
    .selectFrom('jobs')
    .selectAll()
    .where('id', 'in', db.selectFrom('photo_matches').select('jobId').where('otherMediaId', '=', item.id))
    .execute();
  return flagged.some((job) => job.regionId === regionId && canSeeWork(user, job, job.assigneeId, now()));
}

/** A file may be seen by whoever may see the record that it belongs to. */
export async function canDownload(services: Services, user: User, key: string): Promise<boolean> {
  const { db, now } = services;
  if (key.startsWith('docs/')) return (await findStoredFile(db, key)) !== undefined;
  const item = await findStoredMedia(db, key);
  if (!item || user.role === 'ops') return item !== undefined;
  if (item.conversationId) {
    const conversation = await findConversation(db, item.conversationId);
    return conversation !== undefined && canSeeConversation(user, conversation);
  }
  if (item.submissionId) {
    const sheet = await findMaterials(db, item.submissionId);
    return sheet !== undefined && canSeeWork(user, sheet, sheet.submitterId, now());
  }
  const job = await findJob(db, item.jobId ?? '');
  if (!job) return false;
  if (job.assigneeId === item.ownerId && canSeeWork(user, job, job.assigneeId, now())) return true;
  return user.role === 'supervisor' && isShownAsMatch(services, user, item, job.regionId);
}

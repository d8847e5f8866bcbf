import type { PulledMedia, ReferenceDocument } from '@field-service/domain';
import { asFailure } from '../failure.ts';
import type { Device } from '../phone.ts';
import { getQcQueue } from '../qc/qc-queue.ts';
import { AMONG } from '../store/store.ts';
import { ensureFile, ensureThumbnail } from './downloads.ts';

/** About a day's reviews. */
const REVIEWS_AHEAD = 40;

/**
 * Fetches what the user will want offline. Thumbnails of waiting work come on any link;
 * its full evidence, and the documents for the types of job assigned, only on Wi-Fi.
 */
export async function prefetch(device: Device): Promise<void> {
  const { store, status } = device;
  const waiting =
    status.get().user.role === 'supervisor'
      ? (await getQcQueue(device)).slice(0, REVIEWS_AHEAD).map(({ id }) => id)
      : [];
  const evidence =
    waiting.length === 0
      ? []
      : await store.select<PulledMedia>(
          `select * from media_items where coalesce(jobId, submissionId) ${AMONG} order by capturedAt`,
          JSON.stringify(waiting),
        );
  const documents = await store.select<ReferenceDocument>(
    `select * from documents where not hidden and id not in (select id from files) and exists (
       select 1 from json_each(jobTypes) where value in (select jobType from jobs where status in ('assigned', 'draft', 'returned') and assigneeId = ? and not hidden))
     order by sizeBytes`,
    status.get().user.id,
  );
  const skipIfRefused = (error: unknown): void => {
    if (asFailure(error).code === 'unreachable') throw error;
  };
  for (const item of evidence.filter(({ kind }) => kind !== 'voice'))
    await ensureThumbnail(device, item).catch(skipIfRefused);
  for (const file of [...evidence, ...documents]) {
    if (status.get().unmetered) await ensureFile(device, file).catch(skipIfRefused);
  }
}

import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';
import { removeFiles } from './local-files.ts';

/** Confirmed files and downloaded copies, except those of work that is still open, which must show offline. */
const FREEABLE = `(uploadState is null or uploadState = 'uploaded') and recordId not in (
  select media_items.id from media_items
    left join jobs on jobs.id = media_items.jobId left join material_submissions as sheet on sheet.id = submissionId
  where coalesce(jobs.status, sheet.status) in ('draft', 'returned'))`;

export type StorageUse = { usedBytes: number; freeableBytes: number };

export function observeStorage({ store }: Device): Live<StorageUse> {
  return store.observe(['files', 'jobs', 'material_submissions'], async () => {
    const [use] = await store.select<StorageUse>(
      `select total(sizeBytes) + (select page_count * page_size from pragma_page_count, pragma_page_size) as usedBytes,
         total(sizeBytes) filter (where ${FREEABLE}) as freeableBytes from files where not absent`,
    );
    return use as StorageUse;
  });
}

export const freeSpace = (device: Device): Promise<void> => removeFiles(device, FREEABLE);

import type { Device, Phone } from '../phone.ts';
import type { Live } from '../store/store.ts';
import { askEpoch } from '../sync/epoch.ts';
import { erase, FILE_IS_SENT, IS_DOWNLOAD } from './erase.ts';
import { SPARE_FILES } from './rules.ts';

/** `downloadedBytes` is the part of `freeableBytes` that can go without asking the server. */
export type StorageUse = { usedBytes: number; freeableBytes: number; downloadedBytes: number };

export function observeStorage({ store, status }: Device): Live<StorageUse> {
  return store.observe(['files', 'jobs', 'material_submissions'], async () => {
    const [use] = await store.select<StorageUse>(
      `select total(sizeBytes) + (select page_count * page_size from pragma_page_count, pragma_page_size) as usedBytes,
         total(sizeBytes) filter (where ${SPARE_FILES} and ${FILE_IS_SENT}) as freeableBytes,
         total(sizeBytes) filter (where ${SPARE_FILES} and ${IS_DOWNLOAD}) as downloadedBytes
       from files where not absent`,
      status.get().user.id,
    );
    return use as StorageUse;
  });
}

/** The user's own files go only if the server says now that it still holds what it confirmed. */
export async function freeSpace(phone: Phone): Promise<void> {
  const epoch = await askEpoch(phone);
  await erase(phone, 'free-space', epoch);
  if (epoch !== null && epoch !== phone.memory.current.epoch) phone.sync.request();
}

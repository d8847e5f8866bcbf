import type { JobType, ReferenceDocument } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Live } from '../store/store.ts';

export type DocumentItem = Omit<ReferenceDocument, 'jobTypes'> & { jobTypes: JobType[]; cached: boolean };

export async function getDocuments({ store }: Device): Promise<DocumentItem[]> {
  const rows = await store.select<ReferenceDocument & { cached: number }>(
    'select documents.*, files.id is not null as cached from documents left join files on files.id = documents.id where not hidden order by title',
  );
  return rows.map((row) => ({ ...row, jobTypes: JSON.parse(row.jobTypes), cached: row.cached === 1 }));
}

export const observeDocuments = (device: Device): Live<DocumentItem[]> =>
  device.store.observe(['documents', 'files'], () => getDocuments(device));

export const observeDocument = (device: Device, id: string): Live<DocumentItem | null> =>
  device.store.observe(
    ['documents', 'files'],
    async () => (await getDocuments(device)).find((item) => item.id === id) ?? null,
  );

import { type JobType, type MaterialLine, type MaterialName, materialKey, plainName } from '@field-service/domain';
import { type MediaView, selectMedia } from '../jobs/job-view.ts';
import type { Device } from '../phone.ts';
import type { LocalMaterials, LocalTable } from '../store/schema.ts';
import type { Live } from '../store/store.ts';
import { type SyncState, UNSENT_WORK } from '../sync/unsent.ts';

export type MaterialsView = Omit<LocalMaterials, 'lines'> & {
  lines: MaterialLine[];
  outletName: string;
  jobType: JobType | null;
  syncState: SyncState;
  /** The code of why the server will not take its changes. */
  refusal: string | null;
};

async function selectMaterials({ store }: Device, where: string, ...values: string[]): Promise<MaterialsView[]> {
  const rows = await store.select<Omit<MaterialsView, 'lines'> & { lines: string }>(
    `select sheet.*, outlets.name as outletName, jobType, coalesce(syncState, 'synced') as syncState,
       (select coalesce(reason, error) from refusals where unitId = sheet.id and not stored) as refusal
     from material_submissions as sheet join outlets on outlets.id = sheet.outletId left join jobs on jobs.id = sheet.jobId
       left join (${UNSENT_WORK}) as unsent on unsent.id = sheet.id
     where not sheet.hidden and ${where} order by sheet.updatedAt desc`,
    ...values,
  );
  return rows.map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
}

const WATCHED: LocalTable[] = ['material_submissions', 'outlets', 'files', 'refusals'];

/** The user's own submissions, latest first. A draft with nothing in it is not listed, which is how one is dropped. */
export function observeMaterialsList(device: Device): Live<MaterialsView[]> {
  return device.store.observe(WATCHED, () =>
    selectMaterials(
      device,
      "submitterId = ? and (lines != '[]' or note != '' or photoId is not null)",
      device.status.get().user.id,
    ),
  );
}

export function observeMaterials(
  device: Device,
  id: string,
): Live<(MaterialsView & { photo: MediaView | null }) | null> {
  return device.store.observe(WATCHED, async () => {
    const [view] = await selectMaterials(device, 'sheet.id = ?', id);
    const [photo = null] = await selectMedia(device.store, 'media_items.id', view?.photoId ?? '');
    return view ? { ...view, photo } : null;
  });
}

export type MaterialSuggestion = Omit<MaterialName, 'id'>;

/** Approved names from everyone, then the user's own earlier ones; each once. */
export function observeMaterialNames({ store }: Device): Live<MaterialSuggestion[]> {
  return store.observe(['material_names'], async () => {
    const names = await store.select<MaterialSuggestion>(
      `select name, unit from material_names union all
       select trim(line.value ->> 'name'), trim(line.value ->> 'unit') from material_submissions, json_each(lines) as line where status != 'draft'`,
    );
    return [...new Map(names.reverse().map((name) => [materialKey(name), name])).values()].sort((one, other) =>
      one.name.localeCompare(other.name),
    );
  });
}

/** Earlier materials whose name holds every typed word. */
export function suggestMaterials(known: readonly MaterialSuggestion[], typed: string): MaterialSuggestion[] {
  const words = plainName(typed).split(' ');
  return known.filter(({ name }) => words.every((word) => plainName(name).includes(word))).slice(0, 4);
}

// The one place that erases a phone's work and files. It decides and erases in one write, so that nothing typed
// meanwhile goes uncounted.
import type { Device } from '../phone.ts';
import type { LocalFile, LocalTable } from '../store/schema.ts';
import { AMONG, selectIds } from '../store/store.ts';
import { STALE } from '../sync/epoch.ts';
import { UNSENT_PARTS } from '../sync/unsent.ts';
import { afterSync, ON_SIGN_OUT, type Rule, SPARE_FILES } from './rules.ts';

/** `rules` name a few rows, such as answers that the server has overruled. */
export type Occasion = 'sync' | 'free-space' | 'sign-out' | { rules: Rule[] };

const UNSENT_IDS = `select id from (${UNSENT_PARTS})`;
const WORK_IS_SENT = `id not in (${UNSENT_IDS}) and 'job.' || id not in (${UNSENT_IDS})`;
const ROW_IS_SENT = "+_status = 'synced'";
export const FILE_IS_SENT = "coalesce(uploadState, 'uploaded') = 'uploaded'";

/** A copy of someone else's file, or a thumbnail. It takes the user's id as its one value. */
export const IS_DOWNLOAD = 'uploadState is null and id not in (select id from media_items where ownerId = ?)';

/** What must hold of a row before any rule may take it. Outlets and units stay for the work that names them. */
const GUARDS: Partial<Record<LocalTable, string>> = {
  jobs: WORK_IS_SENT,
  material_submissions: WORK_IS_SENT,
  messages: `conversationId not in (${UNSENT_IDS})`,
  answers: ROW_IS_SENT,
  qc_decisions: ROW_IS_SENT,
  media_items: `${ROW_IS_SENT} and id not in (select id from files where uploadState in ('pending', 'failed'))`,
  files: FILE_IS_SENT,
  equipment: 'id not in (select equipmentId from jobs where equipmentId is not null)',
  outlets: `${ROW_IS_SENT} and id not in (select outletId from jobs union all select outletId from material_submissions)
    and '"' || id || '"' not in (select value from answers)`,
};

const ANYTHING_KEPT = `${UNSENT_IDS} union all select id from outlets where _status in ('created', 'updated')
  union all select id from typing union all select id from refusals where stored limit 1`;

function rulesFor({ status, now }: Device, occasion: Occasion, confirmed: boolean): Rule[] {
  if (occasion === 'sign-out') return confirmed ? ON_SIGN_OUT : [];
  if (occasion === 'sync') return afterSync(status.get().user.role, now());
  return occasion === 'free-space' ? [['files', SPARE_FILES]] : occasion.rules;
}

/** Edits are saved only when their write ends, so a query that must not see erased rows has their tables shadowed. */
const without = (gone: Map<LocalTable, string[]>): string =>
  gone.size === 0
    ? ''
    : `with ${[...gone.keys()].map((table) => `${table} as (select * from main.${table} where id not ${AMONG})`).join(', ')}`;

/**
 * Erases what the occasion calls for, as far as the server has confirmed it. `epoch` is the one that the server has
 * just given, or null if it could not be asked. A restore changes it and may have lost what was confirmed before, so
 * unless it is the epoch that the phone knows, only downloads can go. Resolves to whether the account is wholly gone.
 */
export async function erase(device: Device, occasion: Occasion, epoch: string | null): Promise<boolean> {
  const { store, memory, platform, status } = device;
  const confirmed = epoch !== null && epoch === memory.current.epoch;
  if (occasion === 'sign-out' && confirmed) {
    if (await store.closeUnless(ANYTHING_KEPT)) return platform.wipe().then(() => true);
    // The next sign-in must pull everything again.
    await memory.update({ scope: STALE, lastSyncAt: null });
  }
  const files = await store.write(async (edits) => {
    const gone = new Map<LocalTable, string[]>();
    for (const [table, where, ...values] of rulesFor(device, occasion, confirmed)) {
      if (!confirmed && table !== 'files') continue;
      const guard = confirmed ? (GUARDS[table] ?? 'true') : IS_DOWNLOAD;
      const ids = await selectIds(
        store,
        `${without(gone)} select id from ${table} where (${where}) and ${guard}`,
        ...[...gone.values()].map((erased) => JSON.stringify(erased)),
        ...values,
        ...(confirmed ? [] : [status.get().user.id]),
      );
      for (const id of ids) edits.remove(table, id);
      if (ids.length > 0) gone.set(table, ids);
    }
    const fileIds = gone.get('files');
    return fileIds ? store.select<LocalFile>(`select name from files where id ${AMONG}`, JSON.stringify(fileIds)) : [];
  });
  for (const { name } of files) await platform.files.remove(name);
  return false;
}

/** Files are written before their rows and removed after them, so a crash can leave one without a row. */
export async function eraseStrayFiles({ platform, store }: Device): Promise<void> {
  const known = new Set((await store.select<{ name: string }>('select name from files')).map((file) => file.name));
  for (const name of await platform.files.list()) {
    if (!known.has(name)) await platform.files.remove(name);
  }
}

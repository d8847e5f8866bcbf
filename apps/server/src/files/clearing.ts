// Clears files that nothing has named for 90 days, such as photos that were retaken. Each step is saved before the
// next, so that a crash leaves no row that promises bytes which are gone.
import { DAY, HOUR, KEEP_UNNAMED_FILES_MS } from '@field-service/domain';
import type { MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import type { Services } from '../services.ts';
import { judgeNaming, type Naming } from './naming.ts';
import { readChecked } from './stored-files.ts';
import { markStored } from './uploads.ts';

/** A file no longer counts as stored this long before its bytes go, so that a running backup or `verify` finds them. */
const SET_ASIDE_MS = 2 * DAY;
/** An upload that has not moved for this long starts again from its first byte. */
const KEEP_PARTS_MS = 30 * DAY;
const FILES_PER_WRITE = 60;

/** What to save now, and what is then to be done with the bytes, outside the write. */
type Step = { save: Partial<Pick<MediaRow, 'storedAt' | 'lookAgainAt' | 'clearing'>>; bytes?: 'remove' | 'put_back' };

function nextStep(file: MediaRow, naming: Naming, now: number): Step {
  // If work on the bytes fails or its process ends, it is taken up again.
  const soon = now + HOUR;
  const remove: Step = { save: { clearing: 'removing', lookAgainAt: soon }, bytes: 'remove' };
  if (file.clearing === 'removing') return remove;
  const dueAt = (naming.named === 'no' ? naming.since : now) + KEEP_UNNAMED_FILES_MS;
  if (dueAt > now) {
    if (file.clearing === 'set_aside') return { save: { lookAgainAt: soon }, bytes: 'put_back' };
    return { save: { lookAgainAt: naming.named === 'for_ever' ? null : dueAt } };
  }
  if (file.storedAt === null) return remove;
  return { save: { clearing: 'set_aside', storedAt: null, lookAgainAt: now + SET_ASIDE_MS } };
}

async function stepDueFiles({ db, now }: Tx): Promise<Map<MediaRow, Step>> {
  const due = await db
    .selectFrom('media_items')
    .selectAll()
    .where('lookAgainAt', '<=', now)
    .orderBy('lookAgainAt')
    .limit(FILES_PER_WRITE)
    .execute();
  const namingOf = judgeNaming(db);
  const steps = new Map<MediaRow, Step>();
  for (const file of due) {
    const step = nextStep(file, await namingOf(file), now);
    await db.updateTable('media_items').set(step.save).where('id', '=', file.id).execute();
    steps.set(file, step);
  }
  return steps;
}

async function removeFile({ write, files }: Services, { id, remoteKey }: MediaRow): Promise<void> {
  await files.remove(remoteKey);
  await write(async ({ db }) => {
    await db.deleteFrom('upload_parts').where('mediaId', '=', id).execute();
    await db.deleteFrom('media_items').where('id', '=', id).where('clearing', '=', 'removing').execute();
  });
}

/** A backup leaves out what is set aside, so after a restore the bytes may be missing. The row then awaits an upload. */
async function putBack({ write, files }: Services, file: MediaRow): Promise<void> {
  if (typeof (await readChecked(files, file)) !== 'string') await write((tx) => markStored(tx, [file]));
}

/** Takes some of the files that are due one step further, and resolves to whether there were any. */
export async function clearUnnamedFiles(services: Services): Promise<boolean> {
  const steps = await services.write(stepDueFiles);
  for (const [file, { bytes }] of steps) if (bytes) await (bytes === 'remove' ? removeFile : putBack)(services, file);
  return steps.size > 0;
}

export async function clearStalledUploads({ db, now }: Tx): Promise<void> {
  const stalled = db
    .selectFrom('upload_parts')
    .select('mediaId')
    .groupBy('mediaId')
    .having(({ fn }) => fn.max('receivedAt'), '<', now - KEEP_PARTS_MS);
  await db.deleteFrom('upload_parts').where('mediaId', 'in', stalled).execute();
}

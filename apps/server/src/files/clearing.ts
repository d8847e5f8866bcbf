// Clears files that nothing has named for 90 days, such as photos that were retaken. Each step is saved before the
// next, so that a crash leaves no row that promises bytes which are gone.
import { DAY, HOUR, KEEP_UNNAMED_FILES_MS } from '@field-service/domain';
import type { MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import type { Services } from '../services.ts';
import { judgeNaming, type Naming } from './naming.ts';
import { markStored } from './uploads.ts';

/** A file no longer counts as stored this long before its bytes go, so that a running backup or `verify` finds them. */
const SET_ASIDE_MS = 2 * DAY;
/** An upload that has not moved for this long starts again from its first byte. */
const KEEP_PARTS_MS = 30 * DAY;
const FILES_PER_WRITE = 60;

type Step = Partial<Pick<MediaRow, 'storedAt' | 'lookAgainAt' | 'clearing'>>;

function nextStep(file: MediaRow, naming: Naming, now: number): Step {
  // If the removal fails or its process ends, it is taken up again.
  const remove: Step = { clearing: 'removing', lookAgainAt: now + HOUR };
  if (file.clearing === 'removing') return remove;
  if (naming.named === 'for_ever') return { lookAgainAt: null };
  const dueAt = (naming.named === 'no' ? naming.since : now) + KEEP_UNNAMED_FILES_MS;
  if (dueAt > now) return { lookAgainAt: dueAt };
  return file.storedAt === null ? remove : { clearing: 'set_aside', storedAt: null, lookAgainAt: now + SET_ASIDE_MS };
}

/** Takes the files that are due one step further, and returns them as they then stand. */
async function stepDueFiles(tx: Tx): Promise<MediaRow[]> {
  const due = await tx.db
    .selectFrom('media_items')
    .selectAll()
    .where('lookAgainAt', '<=', tx.now)
    .orderBy('lookAgainAt')
    .limit(FILES_PER_WRITE)
    .execute();
  const namingOf = judgeNaming(tx.db);
  for (const file of due) {
    const step = nextStep(file, await namingOf(file), tx.now);
    const isWantedAgain = file.clearing === 'set_aside' && !step.clearing;
    if (isWantedAgain) await markStored(tx, [file]);
    await tx.db.updateTable('media_items').set(step).where('id', '=', file.id).execute();
    Object.assign(file, step);
  }
  return due;
}

/** Looks at some of the files that are due, and resolves to whether there were any. */
export async function clearUnnamedFiles({ write, files }: Services): Promise<boolean> {
  const due = await write(stepDueFiles);
  for (const { id, remoteKey } of due.filter(({ clearing }) => clearing === 'removing')) {
    await files.remove(remoteKey);
    await write(async ({ db }) => {
      await db.deleteFrom('upload_parts').where('mediaId', '=', id).execute();
      await db.deleteFrom('media_items').where('id', '=', id).where('clearing', '=', 'removing').execute();
    });
  }
  return due.length > 0;
}

export async function clearStalledUploads({ db, now }: Tx): Promise<void> {
  const stalled = db
    .selectFrom('upload_parts')
    .select('mediaId')
    .groupBy('mediaId')
    .having(({ fn }) => fn.max('receivedAt'), '<', now - KEEP_PARTS_MS);
  await db.deleteFrom('upload_parts').where('mediaId', 'in', stalled).execute();
}

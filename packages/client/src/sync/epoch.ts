import type { Device } from '../phone.ts';

/** Stands for "no scope yet" after a restore, so that the next pull starts from 0. */
const STALE = 'stale';

/** A restored server may lack anything that it once confirmed, so all of the user's own work goes again. */
async function markOwnWorkUnsent({ store, memory, status }: Device): Promise<void> {
  const userId = status.get().user.id;
  const ids = async (sql: string): Promise<string[]> =>
    (await store.select<{ id: string }>(sql, userId)).map((row) => row.id);
  await store.write(async (edits) => {
    for (const id of await ids("select id from jobs where assigneeId = ? and status != 'assigned'")) {
      edits.patch('jobs', id, { deviceId: memory.current.deviceId, rev: memory.nextRev() });
    }
    for (const id of await ids('select answers.id from answers join jobs on jobs.id = jobId where assigneeId = ?'))
      edits.patch('answers', id, {});
    for (const id of await ids('select id from qc_decisions where reviewerId = ?')) edits.patch('qc_decisions', id, {});
    for (const id of await ids('select id from media_items where ownerId = ?')) {
      edits.patch('media_items', id, {});
      edits.patch('files', id, { uploadState: 'pending', failures: 0, nextTryAt: 0 });
    }
  });
}

/** Returns true if the server was restored since the phone last heard from it; the pass must then start over. */
export async function noticeEpoch(device: Device, epoch: string): Promise<boolean> {
  const known = device.memory.current.epoch;
  if (known === epoch) return false;
  if (known !== null) await markOwnWorkUnsent(device);
  await device.memory.update(known === null ? { epoch } : { epoch, scope: STALE });
  return known !== null;
}

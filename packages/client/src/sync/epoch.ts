import { EpochReply, type PulledMedia } from '@field-service/domain';
import { call } from '../api/http.ts';
import { getSignOutEpoch } from '../api/sign-in.ts';
import { asFailure } from '../failure.ts';
import { newLocalFile } from '../files/local-files.ts';
import type { Device } from '../phone.ts';
import type { LocalTable } from '../store/schema.ts';
import { selectIds } from '../store/store.ts';

/** Stands for "no scope yet", so that the next pull starts from 0. */
export const STALE = 'stale';

const OWN_JOBS = 'from jobs where assigneeId = ?1';

/** The outlets that the user's work stands at, or names in an answer. It takes the user's id as its one value. */
export const OWN_OUTLETS = `select outletId as id ${OWN_JOBS} union select outletId from material_submissions where submitterId = ?1
  union select id from outlets where '"' || id || '"' in (select value from answers where jobId in (select id ${OWN_JOBS}))`;

/** An unplanned job would be started on the first of its type. */
const FORMS_BY_AGE = 'select id, rank() over (partition by jobType order by version desc) as place from form_templates';

/** Rows that go again unchanged. Forms, outlets and units go too, since they may be newer than the backup. */
const RESENT: [LocalTable, string][] = [
  ['form_templates', `select templateId as id ${OWN_JOBS} union select id from (${FORMS_BY_AGE}) where place = 1`],
  ['outlets', OWN_OUTLETS],
  ['equipment', `select id from equipment where seal is not null and id in (select equipmentId ${OWN_JOBS})`],
  ['answers', `select id from answers where jobId in (select id ${OWN_JOBS})`],
  ['material_submissions', 'select id from material_submissions where submitterId = ?1'],
  ['qc_decisions', 'select id from qc_decisions where reviewerId = ?1'],
];

/** A restored server may lack anything that it once confirmed, so all of the user's own work goes again. */
async function markOwnWorkUnsent({ store, memory, status }: Device): Promise<void> {
  const userId = status.get().user.id;
  await store.write(async (edits) => {
    for (const [table, sql] of RESENT) for (const id of await selectIds(store, sql, userId)) edits.patch(table, id, {});
    for (const id of await selectIds(store, `select id ${OWN_JOBS}`, userId))
      edits.patch('jobs', id, { deviceId: memory.current.deviceId, rev: memory.nextRev() });
    const sent = await selectIds(
      store,
      'select id from messages where authorId = ? and position is not null order by position',
      userId,
    );
    for (const [index, id] of sent.entries())
      edits.patch('messages', id, { position: null, problem: null, localOrder: index - sent.length });
    for (const { id, remoteKey, sizeBytes } of await store.select<PulledMedia>(
      'select * from media_items where ownerId = ?',
      userId,
    )) {
      edits.patch('media_items', id, {});
      const held = (await store.get('files', id)) ?? { ...newLocalFile(id, remoteKey, sizeBytes, null), absent: 1 };
      edits.put('files', { ...held, uploadState: 'pending', failures: 0, nextTryAt: 0 });
    }
  });
}

/** For the path of a request that stores something, so that a restored server turns it away until the phone knows. */
export const epochQuery = ({ memory: { current } }: Device): string => (current.epoch ? `?epoch=${current.epoch}` : '');

/** The server's epoch at this moment, or null if it does not answer. */
export async function askEpoch({ connection, status }: Device): Promise<string | null> {
  if (!status.get().online) return null;
  return call(connection, '/sync/epoch', EpochReply).then(
    ({ epoch }) => epoch,
    (error: unknown) => getSignOutEpoch(asFailure(error)) ?? null,
  );
}

/** Returns true if the server was restored since the phone last heard from it; the pass must then start over. */
export async function noticeEpoch(device: Device, epoch: string): Promise<boolean> {
  const known = device.memory.current.epoch;
  if (known === epoch) return false;
  // Messages can be sent before the first pull, to a server whose epoch is then unknown.
  await markOwnWorkUnsent(device);
  await device.memory.update(known === null ? { epoch } : { epoch, scope: STALE });
  return known !== null;
}

import { KEEP_DECIDED_MS } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { LocalTable } from '../store/schema.ts';
import { UNSENT_PARTS } from './unsent.ts';

const AMONG = 'in (select value from json_each(?))';

/** Hidden records that stay while something else on the phone refers to them. */
const UNUSED: [LocalTable, string][] = [
  ['equipment', 'id not in (select equipmentId from jobs where equipmentId is not null)'],
  ['outlets', 'id not in (select outletId from jobs)'],
  ['regions', 'true'],
];

/** Removes work that has left the user's scope or grown old, once the server has confirmed all of it. */
export async function purge(device: Device): Promise<void> {
  const { store, platform, status } = device;
  const { role } = status.get().user;
  const ids = async (sql: string, ...values: (string | number)[]): Promise<string[]> =>
    (await store.select<{ id: string }>(sql, ...values)).map((row) => row.id);

  const names = await store.write(async (edits) => {
    const decided = role === 'technician' ? "('approved', 'cancelled')" : "('approved', 'returned')";
    const jobIds = await ids(
      `select id from jobs where (hidden or (status in ${decided} and decidedAt < ?)) and id not in (select id from (${UNSENT_PARTS}))`,
      device.now() - KEEP_DECIDED_MS[role],
    );
    if (jobIds.length === 0) return [];
    const among = JSON.stringify(jobIds);
    for (const [table, column] of [
      ['jobs', 'id'],
      ['answers', 'jobId'],
      ['media_items', 'jobId'],
      ['qc_decisions', 'targetId'],
    ] as const) {
      for (const id of await ids(`select id from ${table} where ${column} ${AMONG}`, among)) edits.remove(table, id);
    }
    const files = await store.select<{ id: string; name: string }>(
      `select files.id, name from files join media_items on media_items.id = files.id where jobId ${AMONG}`,
      among,
    );
    for (const { id } of files) edits.remove('files', id);
    return files.map((file) => file.name);
  });
  for (const name of names) await platform.files.remove(name);

  await store.write(async (edits) => {
    for (const [table, unused] of UNUSED) {
      for (const id of await ids(`select id from ${table} where hidden and +_status = 'synced' and ${unused}`))
        edits.remove(table, id);
    }
  });
}

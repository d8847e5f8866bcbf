import { KEEP_DECIDED_MS, KEEP_MESSAGES_MS } from '@field-service/domain';
import { removeFiles } from '../files/local-files.ts';
import type { Device } from '../phone.ts';
import type { SqlValue } from '../platform.ts';
import type { LocalTable } from '../store/schema.ts';
import { AMONG, selectIds } from '../store/store.ts';
import { UNSENT_PARTS } from './unsent.ts';

/** Records that have nothing left to belong to, in an order in which each step can free the next. */
const LEFT_OVER: [LocalTable, string][] = [
  ['conversations', 'id not in (select conversationId from messages)'],
  [
    'media_items',
    "conversationId is not null and +_status = 'synced' and id not in (select voiceId from messages where voiceId is not null)",
  ],
  ['equipment', 'hidden and id not in (select equipmentId from jobs where equipmentId is not null)'],
  [
    'outlets',
    "hidden and +_status = 'synced' and id not in (select outletId from jobs union all select outletId from material_submissions)",
  ],
  ['regions', 'hidden'],
  ['documents', 'hidden'],
];

/** An earlier photo that a flag shows belongs to no record here, so it goes once nothing waits for review. */
const ORPHANED_FILE = `(uploadState is null or uploadState = 'uploaded')
  and not exists (select 1 from media_items where id = recordId) and not exists (select 1 from documents where id = recordId)
  and recordId not in (select voiceId from messages where voiceId is not null)
  and not exists (select 1 from jobs where status = 'submitted' and instr(flags, recordId))`;

/** Removes what has left the user's scope or grown old, once the server has confirmed all of it. */
export async function purge(device: Device): Promise<void> {
  const { store, status } = device;
  const { role } = status.get().user;
  const remove = (table: LocalTable, where: string, ...values: SqlValue[]): Promise<void> =>
    store.write(async (edits) => {
      for (const id of await selectIds(store, `select id from ${table} where ${where}`, ...values))
        edits.remove(table, id);
    });

  const decided = role === 'technician' ? "('approved', 'cancelled')" : "('approved', 'returned')";
  for (const [table, link] of [
    ['jobs', 'jobId'],
    ['material_submissions', 'submissionId'],
  ] as const) {
    await store.write(async (edits) => {
      const ids = await selectIds(
        store,
        `select id from ${table} as work where (hidden or (status in ${decided} and decidedAt < ?))
           and not exists (select 1 from (${UNSENT_PARTS}) as part where part.id in (work.id, 'job.' || work.id))`,
        device.now() - KEEP_DECIDED_MS[role],
      );
      for (const [part, column] of ids.length > 0
        ? ([
            [table, 'id'],
            ['answers', 'jobId'],
            ['media_items', link],
            ['qc_decisions', 'targetId'],
          ] as const)
        : []) {
        for (const id of await selectIds(store, `select id from ${part} where ${column} ${AMONG}`, JSON.stringify(ids)))
          edits.remove(part, id);
      }
    });
  }
  await remove(
    'messages',
    `conversationId not in (select id from (${UNSENT_PARTS})) and (conversationId in (select id from conversations where hidden)
       or (position < ? and conversationId not in (select 'job.' || id from jobs)))`,
    device.now() - KEEP_MESSAGES_MS,
  );
  for (const [table, where] of LEFT_OVER) await remove(table, where);
  await removeFiles(device, ORPHANED_FILE);
}

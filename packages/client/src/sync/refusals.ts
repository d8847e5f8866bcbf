import { INVALID_SUBMISSION, isStored, type LooseRow, type Rejection, SERVER_FAULT } from '@field-service/domain';
import type { Device } from '../phone.ts';
import { selectIds } from '../store/store.ts';
import { ALL_WORK } from './unsent.ts';

/** Rows that the server accepted or refused together, under the record that leads them. */
type Sent = { key: string; table: string; id: string; rows: { table: string; row: LooseRow }[] };

/**
 * Keeps what the server said of each pushed record. A technician's refused work stays, shows why, and is sent again.
 * A refused decision does not: sent again when its region came back, it would be applied without being asked for.
 */
export async function noteRefusals({ store }: Device, batch: Sent[], rejected: Rejection[]): Promise<void> {
  // An invalid submission's reason comes with the job itself, in the next pull.
  const byRow = new Map(
    rejected
      .filter(({ error }) => error !== INVALID_SUBMISSION)
      .map((rejection) => [`${rejection.table} ${rejection.id}`, rejection]),
  );
  await store.write(async (edits) => {
    const blocked = new Set(await selectIds(store, 'select id from refusals where not stored'));
    for (const { key, table, id, rows } of batch) {
      const rejection = rows.map((pushed) => byRow.get(`${pushed.table} ${pushed.row.id}`)).find(Boolean);
      if (!rejection) {
        if (blocked.has(key)) edits.remove('refusals', key);
        continue;
      }
      const { error, reason = error, detail = {}, message } = rejection;
      const [outlet] = await store.select<{ name: string }>(
        `select name from outlets where id in (select outletId from (${ALL_WORK}) where id = ?)`,
        String(rows[0]?.row.targetId ?? id),
      );
      const settled = table === 'qc_decisions' && error !== SERVER_FAULT;
      if (settled) edits.remove('qc_decisions', id);
      edits.put('refusals', {
        id: key,
        unitTable: table,
        unitId: id,
        subject: outlet?.name ?? '',
        error,
        reason,
        detail: JSON.stringify(detail),
        message,
        stored: Number(settled || isStored(rejection)),
      });
    }
  });
}

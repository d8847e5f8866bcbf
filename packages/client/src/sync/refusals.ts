import { INVALID_SUBMISSION, isStored, type LooseRow, type Rejection, SERVER_FAULT } from '@field-service/domain';
import type { Device } from '../phone.ts';
import { type Edits, selectIds } from '../store/store.ts';
import { reviewKey } from '../store/typing.ts';
import { ALL_WORK } from './unsent.ts';

/** Rows that the server accepted or refused together, under the record that leads them. */
type Sent = { key: string; table: string; id: string; rows: { table: string; row: LooseRow }[] };

/** If the work may still be waiting, what its reviewer wrote becomes their draft again, in case it comes back to them. */
async function takeBackDecision({ store, now }: Device, edits: Edits, id: string, mayWait: boolean): Promise<void> {
  const decision = await store.get('qc_decisions', id);
  edits.remove('qc_decisions', id);
  if (!mayWait || !decision?.remark) return;
  const { targetId, round, remark, fieldNotes, movePin } = decision;
  const text = JSON.stringify({ fieldNotes: JSON.parse(fieldNotes), remark, movePin: movePin === 1 });
  edits.put('typing', { id: reviewKey(targetId, round), recordId: targetId, text, typedAt: now() });
}

/**
 * Keeps what the server said of each pushed record. A technician's refused work stays, shows why, and is sent again.
 * A refused decision does not: sent again when its region came back, it would be applied without being asked for.
 */
export async function noteRefusals(device: Device, batch: Sent[], rejected: Rejection[]): Promise<void> {
  const { store } = device;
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
      if (settled) await takeBackDecision(device, edits, id, !isStored(rejection));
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

// News that the user must hear once, such as a decision that came second. It stays until it is dismissed.
import type { LostDecision } from '@field-service/domain';
import type { Device } from '../phone.ts';
import type { Refusal } from '../store/schema.ts';
import type { Edits, Live } from '../store/store.ts';

/** The app words `reason`, with the values in `detail`. A second notice with the same id replaces the first. */
export type Notice = { id: string; reason: string; subject: string; detail?: Record<string, unknown> };

export function noteNotice(edits: Edits, { id, reason, subject, detail = {} }: Notice): void {
  edits.put('refusals', {
    id,
    subject,
    reason,
    detail: JSON.stringify(detail),
    unitTable: '',
    unitId: '',
    error: reason,
    message: '',
    stored: 1,
  });
}

export async function noteLostDecisions({ store, memory }: Device, pulled: LostDecision[]): Promise<void> {
  const fresh = pulled.filter(({ at }) => at > (memory.current.toldUpTo ?? 0));
  if (fresh.length === 0) return;
  await store.write((edits) => {
    for (const { id, reason, subject, detail } of fresh)
      noteNotice(edits, { id: `qc_decisions ${id}`, reason, subject, detail: JSON.parse(detail) });
  });
  await memory.update({ toldUpTo: Math.max(...fresh.map(({ at }) => at)) });
}

export function observeNotices({ store }: Device): Live<Refusal[]> {
  return store.observe(['refusals'], () => store.select<Refusal>('select * from refusals where stored'));
}

export function dismissNotice({ store }: Device, id: string): Promise<void> {
  return store.write((edits) => edits.remove('refusals', id));
}

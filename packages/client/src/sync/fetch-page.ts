import { type LooseRow, PullReply, SECOND, unpackRows } from '@field-service/domain';
import { call } from '../api/http.ts';
import type { Device } from '../phone.ts';

/** Less than this is as likely to be the link's delay as the clock's error. */
const CLOCK_TOLERANCE_MS = 20 * SECOND;

/** One page of changes, of a size that suits the link. It also tells the phone the server's time and settings. */
export async function fetchPage(
  { clockWatch, connection, memory, pace, platform: { clock }, status }: Device,
  since: number,
  began: number | null,
): Promise<PullReply> {
  const started = clock.now();
  const path = `/sync/pull?since=${since}&pageSize=${pace.pull.size}&packed=1${began ? `&began=${began}` : ''}`;
  const reply = await call(connection, path, PullReply).catch((error: unknown) => {
    // Twice, since each failure of a page that is too large costs a whole time-out.
    pace.pull.failed();
    pace.pull.failed();
    throw error;
  });
  const arrived = clock.now();
  pace.pull.succeeded(pace.pull.size, arrived - started);

  const clockOffsetMs = Math.round(reply.now - arrived);
  if (Math.abs(clockOffsetMs - memory.current.clockOffsetMs) > CLOCK_TOLERANCE_MS)
    await memory.update({ clockOffsetMs });
  clockWatch.reset();
  if (JSON.stringify(reply.config) !== JSON.stringify(memory.current.config)) {
    await memory.update({ config: reply.config });
    status.update({ config: reply.config });
  }
  for (const [table, changes] of Object.entries(reply.changes))
    changes.updated = unpackRows(table, changes.columns ?? {}) as LooseRow[];
  return reply;
}

// Whether anything still names a file. Evidence hangs on this, so every doubt counts as a name.
import type { Db, MediaRow } from '../database/tables.ts';

export type Naming =
  /** By an audit entry, as every round is, or by a message. Neither ever changes. */
  | { named: 'for_ever' }
  /** By a draft or late work, or perhaps by a draft on a phone that the server has not seen yet. */
  | { named: 'for_now' }
  /** Whatever named it last stopped doing so at `since` or before. */
  | { named: 'no'; since: number };

/** Every word that could be an id, in whichever column and at whatever depth of JSON it stands. */
function wordsIn(rows: object[]): Set<string> {
  const text = JSON.stringify(rows).replace(/\\+u([0-9a-f]{4})/gi, (_, code: string) =>
    String.fromCharCode(Number.parseInt(code, 16)),
  );
  return new Set(text.match(/[\w-]+/g));
}

async function readWork(db: Db, table: 'jobs' | 'material_submissions', id: string) {
  const work = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const late = await db.selectFrom('late_work').selectAll().where('jobId', '=', id).execute();
  const entries = await db.selectFrom('audit_log').select('detail').where('targetId', '=', id).execute();
  const rows = work ? [work, ...late] : late;
  return {
    audited: wordsIn(entries),
    listed: wordsIn(rows),
    // While work can still be edited, its technician's other phone may hold an answer that lists a discarded file.
    isOver:
      (work?.status === 'approved' || work?.status === 'cancelled') && late.every(({ state }) => state !== 'open'),
    changedAt: Math.max(...rows.map(({ updatedAt }) => updatedAt)),
  };
}

/** Judges files against one state of the database, reading each job or material submission once. */
export function judgeNaming(db: Db): (file: MediaRow) => Promise<Naming> {
  const works = new Map<string, Awaited<ReturnType<typeof readWork>>>();
  return async ({ id, jobId, submissionId, declaredAt, storedAt }) => {
    const arrivedAt = Math.max(declaredAt ?? 0, storedAt ?? 0);
    const workId = jobId ?? submissionId;
    if (workId === null) {
      const message = await db.selectFrom('messages').select('id').where('voiceId', '=', id).executeTakeFirst();
      return message ? { named: 'for_ever' } : { named: 'no', since: arrivedAt };
    }
    const table = jobId ? 'jobs' : 'material_submissions';
    const work = works.get(`${table} ${workId}`) ?? (await readWork(db, table, workId));
    works.set(`${table} ${workId}`, work);
    if (work.audited.has(id)) return { named: 'for_ever' };
    if (work.listed.has(id) || !work.isOver) return { named: 'for_now' };
    return { named: 'no', since: Math.max(arrivedAt, work.changedAt) };
  };
}

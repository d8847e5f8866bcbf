import { KEEP_DECIDED_MS, type Reviewed, STATUSES, type Status } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { type Page, type PullRange, type PullSource, pullSource } from './page.ts';
import { canSeeWork, concernsReviewers } from './scope.ts';

type Work = Reviewed & { seq: number; reviewSeq: number | null };

/** The statuses in which work stays on a phone however old it is. */
const KEPT: Record<'technician' | 'supervisor', Status[]> = {
  technician: ['assigned', 'draft', 'submitted', 'returned'],
  supervisor: ['submitted'],
};

/** A page ends early once its work holds this much text, so that its size does not follow from what people type. */
const PAGE_BYTES = 4 * 1024 * 1024;
const BULK = {
  jobs: sql`octet_length(answers) + coalesce(octet_length("returnedAnswers"), 0)`,
  material_submissions: sql`octet_length(lines)`,
};

/** Jobs or material submissions: a technician gets their own, and a supervisor what concerns QC in their regions. */
export function workSource<Row extends Work & Record<Author, string>, Author extends 'assigneeId' | 'submitterId'>(
  table: 'jobs' | 'material_submissions',
  author: Author,
  add: (db: Db, rows: (Row & { authorName: string })[], page: Page, range: PullRange) => Promise<void>,
): PullSource {
  return pullSource<{ id: string; seq: number }>({
    weight: 1,
    async find(db, { user, now, began, after, upTo, limit }) {
      if (user.role === 'ops' || (user.role === 'supervisor' && user.regionIds.length === 0)) return [];
      const own = user.role === 'technician';
      const seq = own ? 'seq' : 'reviewSeq';
      const whose = own ? sql`${sql.ref(author)} = ${user.id}` : sql`"regionId" in (${sql.join(user.regionIds)})`;
      const kept = KEPT[user.role];
      // The counter never runs behind the clock, so a first pull skips long-finished work by its counter value.
      // A later pull cannot: a phone that was away for months must still hear that its jobs were decided.
      const floor = Math.max(after, Math.min(began ?? 0, now - KEEP_DECIDED_MS[user.role]));
      const changed = (statuses: Status[], since: number) => sql`
        select id, ${sql.ref(seq)} as at from ${sql.table(table)}
        where ${whose} and status in (${sql.join(statuses)}) and ${sql.ref(seq)} > ${since} and ${sql.ref(seq)} <= ${upTo}`;
      const others = STATUSES.filter((status) => !kept.includes(status));
      const { rows: found } = await sql<{ id: string; at: number; bytes: number }>`
        select changed.id, at, ${BULK[table]} as bytes
        from (${changed(kept, after)} union all ${changed(others, floor)} order by at limit ${limit}) as changed
        join ${sql.table(table)} as work on work.id = changed.id
        order by at`.execute(db);
      let bytes = 0;
      return found.map((work, index) => {
        bytes += work.bytes;
        return { id: work.id, seq: work.at, overflows: index > 0 && bytes > PAGE_BYTES };
      });
    },
    async add(db, found, page, range) {
      const { rows } = await sql<Row & { authorName: string }>`
        select work.*, users.name as "authorName"
        from ${sql.table(table)} as work join users on users.id = ${sql.ref(`work.${author}`)}
        where work.id in (${sql.join(found.map(({ id }) => id))}) order by seq`.execute(db);
      const visible = rows.filter((work) => {
        const seen = canSeeWork(range.user, work, work[author], range.now);
        if (!seen && range.after > 1) page.remove(table, work.id);
        return seen;
      });
      if (visible.length > 0) await add(db, visible, page, range);
    },
  });
}

/** Has changed work sent again to everyone whom it concerns, and returns it with its new counter values. */
export function announce<Row extends Work>(tx: Tx, before: Row | undefined, changed: Row, authorId: string): Row {
  const seq = tx.nextSeq();
  const forReviewers = (before !== undefined && concernsReviewers(before)) || concernsReviewers(changed);
  tx.notify(`user:${authorId}`);
  if (forReviewers) tx.notify(`reviewers:${changed.regionId}`);
  return { ...changed, seq, reviewSeq: forReviewers ? seq : changed.reviewSeq };
}

import type { TimelineEntry } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from '../database/tables.ts';

const MOST_SHOWN = 500;

/** The visits of a unit or an outlet, newest first by when the work was done. */
export async function getTimeline(db: Db, of: 'unit' | 'outlet', id: string): Promise<TimelineEntry[]> {
  const linked =
    of === 'unit'
      ? await db.selectFrom('effect_units').select('jobId').where('unitId', '=', id).execute()
      : await db.selectFrom('effects').select('jobId').where('destinationId', '=', id).execute();
  const rows = await db
    .selectFrom('jobs')
    .leftJoin('effects', 'effects.jobId', 'jobs.id')
    .innerJoin('users', 'users.id', 'assigneeId')
    .innerJoin('outlets', 'outlets.id', 'jobs.outletId')
    .select([
      'jobs.id as jobId',
      'jobType',
      'users.name as authorName',
      'outlets.name as outletName',
      'effect',
      'reason',
    ])
    .select(sql<number>`coalesce("visitAt", "submittedAt")`.as('at'))
    .where((job) =>
      job.or([
        job(of === 'unit' ? 'equipmentId' : 'jobs.outletId', '=', id),
        job('jobs.id', 'in', ['', ...linked.map(({ jobId }) => jobId)]),
      ]),
    )
    .where('effect', 'is not', null)
    .orderBy('at', 'desc')
    .limit(MOST_SHOWN)
    .execute();
  return rows.map((row) => ({ ...row, effect: JSON.parse(row.effect as string) }));
}

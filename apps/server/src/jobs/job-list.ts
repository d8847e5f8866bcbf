import { isEditable, type JobFilter, STATUSES } from '@field-service/domain';
import { anyContains } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';

export const NOT_HANDED_IN = STATUSES.filter((status) => isEditable({ status, round: 1, frozenRound: 0 }));

/** Every job that the filter matches, in its order. Names are subqueries, so that counting reads only jobs. */
export function queryJobs(db: Db, filter: JobFilter, today: string) {
  let query = db
    .selectFrom('jobs')
    .select(['id', 'jobType', 'status', 'scheduledDate', 'templateVersion', 'outletId', 'assigneeId'])
    .select(({ selectFrom }) => {
      const outlet = selectFrom('outlets').whereRef('outlets.id', '=', 'jobs.outletId');
      const region = selectFrom('regions').whereRef('regions.id', '=', 'jobs.regionId');
      const assignee = selectFrom('users').whereRef('users.id', '=', 'jobs.assigneeId');
      return [
        outlet.select('name').$asScalar().$notNull().as('outletName'),
        outlet.select('code').$asScalar().$notNull().as('outletCode'),
        region.select('name').$asScalar().$notNull().as('regionName'),
        assignee.select('name').$asScalar().$notNull().as('assigneeName'),
      ];
    });
  for (const column of ['jobType', 'regionId', 'assigneeId', 'outletId'] as const) {
    const value = filter[column];
    if (value) query = query.where(column, '=', value);
  }
  const { search, status, from, to, sort, order } = filter;
  if (search)
    query = query.where(
      'outletId',
      'in',
      db
        .selectFrom('outlets')
        .select('outlets.id')
        .where(anyContains(['name', 'code'], search)),
    );
  if (status === 'overdue') query = query.where('status', 'in', NOT_HANDED_IN).where('scheduledDate', '<', today);
  else if (status === 'late')
    query = query.where('id', 'in', db.selectFrom('late_work').select('jobId').where('state', '=', 'open'));
  else if (status === 'held')
    query = query.where('id', 'in', db.selectFrom('effects').select('jobId').where('state', '=', 'held'));
  else if (status) query = query.where('status', '=', status);
  if (from) query = query.where('scheduledDate', '>=', from);
  if (to) query = query.where('scheduledDate', '<=', to);
  return query.orderBy(sort, order).orderBy('id', order);
}

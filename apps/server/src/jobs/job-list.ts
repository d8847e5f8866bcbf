import { isEditable, isFinished, type JobFilter, type ListedJob, type ListPage, STATUSES } from '@field-service/domain';
import { sql } from 'kysely';
import { anyContains, readPage } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';

export const NOT_HANDED_IN = STATUSES.filter((status) => isEditable({ status, round: 1, frozenRound: 0 }));
export const OPEN = STATUSES.filter((status) => !isFinished({ status, round: 1, frozenRound: 0 }));

/** Filters that have an index in the list's order, the narrowest first. */
const INDEXED = ['outletId', 'assigneeId', 'jobType', 'regionId', 'status'] as const;
/** A search that finds more outlets than this meets their jobs sooner by going through the dates. */
const FEW_OUTLETS = 250;
const COUNT_AHEAD_IN_HISTORY = 1000;

/** Approved jobs pile up for years; every other status is a small share. */
const spansHistory = ({ status }: JobFilter): boolean => status === undefined || status === 'approved';

/** The date that a filter's period and order go by. */
export const dateColumnOf = ({ dateOf }: JobFilter): 'approvedOn' | 'scheduledDate' =>
  dateOf === 'approval' ? 'approvedOn' : 'scheduledDate';

/** The column that starts the index which serves a filter best. */
function leadingColumn(filter: JobFilter): (typeof INDEXED)[number] | null {
  if (filter.outletId) return 'outletId';
  // These few jobs are found by their ids.
  if (filter.status === 'late' || filter.status === 'held') return null;
  return (spansHistory(filter) && INDEXED.find((name) => filter[name])) || 'status';
}

const outletsMatching = (db: Db, search: string) =>
  db
    .selectFrom('outlets')
    .select('outlets.id')
    .where(anyContains(['name', 'code'], search));

/**
 * Every job that the filter matches, in its order. Names are subqueries, so that counting reads only jobs.
 * `searchedIds` are the outlets that the search finds, if they are few.
 */
export function queryJobs(db: Db, filter: JobFilter, today: string, searchedIds?: string[]) {
  let query = db
    .selectFrom('jobs')
    .select(['id', 'jobType', 'status', 'scheduledDate', 'approvedOn', 'templateVersion', 'outletId', 'assigneeId'])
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
  const { search, status, from, to, order } = filter;
  const date = dateColumnOf(filter);
  // SQLite does not know which filter is the narrowest, so the others are written in a way that no index serves.
  const leading = searchedIds ? 'outletId' : leadingColumn(filter);
  const column = (name: (typeof INDEXED)[number]) =>
    name === leading ? sql.ref<string>(name) : sql<string>`${sql.ref(name)} || ''`;

  for (const name of INDEXED) {
    const value = filter[name];
    if (value && name !== 'status') query = query.where(column(name), '=', value);
  }
  if (search)
    query = query.where(column('outletId'), 'in', searchedIds ? ['', ...searchedIds] : outletsMatching(db, search));
  if (status === 'overdue')
    query = query.where(column('status'), 'in', NOT_HANDED_IN).where('scheduledDate', '<', today);
  else if (status === 'waiting' || status === 'uploading')
    query = query
      .where(column('status'), '=', 'submitted')
      .whereRef('frozenRound', status === 'waiting' ? '>=' : '<', 'round');
  else if (status === 'late')
    query = query.where('id', 'in', db.selectFrom('late_work').select('jobId').where('state', '=', 'open'));
  else if (status === 'held')
    query = query.where('id', 'in', db.selectFrom('effects').select('jobId').where('state', '=', 'held'));
  else if (status) query = query.where(column('status'), '=', status);
  if (date === 'approvedOn') {
    query = query.where(date, 'is not', null);
    // It follows from the date, but without it the index that starts with the status is of no use.
    if (leading === 'status') query = query.where('status', '=', 'approved');
  }
  if (from) query = query.where(date, '>=', from);
  if (to) query = query.where(date, '<=', to);
  return query.orderBy(date, order).orderBy('id', order);
}

export async function listJobs(db: Db, filter: JobFilter, today: string): Promise<ListPage<ListedJob>> {
  const outlets = filter.search
    ? await outletsMatching(db, filter.search)
        .limit(FEW_OUTLETS + 1)
        .execute()
    : undefined;
  const searchedIds = outlets && outlets.length <= FEW_OUTLETS ? outlets.map(({ id }) => id) : undefined;
  // Counting costs little where one index answers the filter, or where the jobs to look at do not grow with the years.
  const countsCheaply =
    !spansHistory(filter) || filter.from || (!filter.search && INDEXED.filter((name) => filter[name]).length <= 1);
  return readPage(
    db,
    queryJobs(db, filter, today, searchedIds),
    filter.page,
    countsCheaply ? undefined : COUNT_AHEAD_IN_HISTORY,
  );
}

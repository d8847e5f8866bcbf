// Counts come from tallies that each write keeps up, so this costs the same however many jobs there are.

import {
  DAY,
  Dashboard,
  DashboardQuery,
  JobFilter,
  type JobType,
  STATUSES,
  type Status,
  type User,
  UserFilter,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import { todayOf } from '../calendar.ts';
import type { Db } from '../database/tables.ts';
import { ALL_TIME } from '../database/tallies.ts';
import { route } from '../http/route.ts';
import { NOT_HANDED_IN, queryJobs } from '../jobs/job-list.ts';
import type { Services } from '../services.ts';
import { queryUsers } from '../users/user-list.ts';
import { toUser } from '../users/users.ts';

const OLDEST_DAYS = 7;

/** The months that have jobs, latest first. Each is one step back along an index. */
async function getMonths(db: Db): Promise<string[]> {
  const { rows } = await sql<{ period: string }>`
    with recursive months(period) as (
      select substr(max("scheduledDate"), 1, 7) from jobs
      union all
      select (select substr(max("scheduledDate"), 1, 7) from jobs where "scheduledDate" < period) from months where period is not null
    ) select period from months where period is not null`.execute(db);
  return rows.map(({ period }) => period);
}

async function getBacklog({ db, now }: Services, staff: User[]): Promise<Pick<Dashboard, 'backlog' | 'unsupervised'>> {
  const waiting = await queryJobs(db, v.parse(JobFilter, { status: 'waiting' }), '')
    .clearSelect()
    .clearOrderBy()
    .select(['queuedAt', 'regionId'])
    .execute();
  const byDays = Map.groupBy(waiting, ({ queuedAt }) =>
    Math.min(OLDEST_DAYS, Math.floor(Math.max(0, now() - (queuedAt ?? 0)) / DAY)),
  );
  const supervised = new Set(staff.flatMap(({ role, regionIds }) => (role === 'supervisor' ? regionIds : [])));
  const unseen = Map.groupBy(
    waiting.filter(({ regionId }) => !supervised.has(regionId)),
    ({ regionId }) => regionId,
  );
  return {
    backlog: Array.from({ length: OLDEST_DAYS + 1 }, (_, days) => ({ days, count: byDays.get(days)?.length ?? 0 })),
    unsupervised: Array.from(unseen, ([regionId, jobs]) => ({ regionId, count: jobs.length })),
  };
}

async function getDashboard(services: Services, month: string | undefined): Promise<Dashboard> {
  const { db, now } = services;
  const all = db.selectFrom('tallies').where('count', '>', 0);
  const tallies = all.where((row) =>
    month ? row.between('period', month, `${month}-31`) : row('period', '=', ALL_TIME),
  );
  const total = db.fn.sum<number>('count').as('count');
  const sumOf = (status: string) => sql<number>`sum(case when status = ${status} then count else 0 end)`;

  const staff = await queryUsers(db, v.parse(UserFilter, { active: 'yes' }))
    .where('role', '!=', 'ops')
    .execute();
  const countOf = async (table: 'late_work' | 'effects', state: 'open' | 'held'): Promise<number> =>
    (
      await db
        .selectFrom(table)
        .select(sql<number>`count(distinct "jobId")`.as('count'))
        .where('state', '=', state)
        .executeTakeFirstOrThrow()
    ).count;
  return {
    months: await getMonths(db),
    progress: await tallies
      .select(['regionId', 'subject as jobType', 'status', total])
      .where('status', 'in', STATUSES)
      .groupBy(['regionId', 'subject', 'status'])
      .$narrowType<{ jobType: JobType; status: Status }>()
      .execute(),
    overdue: await (month ? tallies : all)
      .select(['regionId', total])
      .where('status', 'in', NOT_HANDED_IN)
      .where('period', '<', todayOf(services))
      .groupBy('regionId')
      .execute(),
    ...(await getBacklog(services, staff.map(toUser))),
    firstTime: await tallies
      .innerJoin('users', 'users.id', 'subject')
      .select([
        'users.id',
        'users.name',
        sumOf('first_approved').as('approved'),
        sumOf('first_returned').as('returned'),
      ])
      .where('status', 'in', ['first_approved', 'first_returned'])
      .groupBy(['users.id', 'users.name'])
      .orderBy('users.name')
      .execute(),
    silent: staff
      .filter(({ lastSeenAt }) => now() - (lastSeenAt ?? 0) > DAY)
      .map(({ id, name, lastSeenAt }) => ({ id, name, lastSeenAt })),
    lateWork: await countOf('late_work', 'open'),
    heldEffects: await countOf('effects', 'held'),
  };
}

export function dashboardRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/dashboard',
    summary: 'Progress, overdue work, the QC backlog and silent phones; `month` narrows by scheduled date',
    access: ['ops'],
    query: DashboardQuery,
    reply: Dashboard,
    handle: ({ query }) => getDashboard(services, query.month),
  });
}

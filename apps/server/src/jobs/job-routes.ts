import {
  BulkOutcome,
  ById,
  JobChange,
  JobFilter,
  JobPlan,
  JobRecord,
  LateWorkChange,
  ListedJob,
  listPageOf,
  type Role,
  Setup,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { todayOf } from '../calendar.ts';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { changeJobs } from './bulk-changes.ts';
import { listJobs } from './job-list.ts';
import { getJobRecord } from './job-record.ts';
import { settleLateWork } from './late-sending.ts';
import { rollOut } from './rollout.ts';

export function jobRoutes(app: FastifyInstance, services: Services): void {
  const { db } = services;

  route(app, {
    method: 'GET',
    url: '/api/jobs',
    summary: 'List jobs',
    access: ['ops'],
    query: JobFilter,
    reply: listPageOf(ListedJob),
    handle: ({ query }) => listJobs(db, query, todayOf(services)),
  });

  route(app, {
    method: 'POST',
    url: '/api/jobs',
    summary: 'Create a job at each chosen outlet, spread over technicians and dates',
    access: ['ops'],
    body: JobPlan,
    reply: BulkOutcome,
    handle: ({ body, user }) => rollOut(services, user.id, body),
  });

  route(app, {
    method: 'POST',
    url: '/api/jobs/changes',
    summary: 'Reassign, reschedule or cancel jobs',
    access: ['ops'],
    body: JobChange,
    reply: BulkOutcome,
    handle: ({ body, user }) => changeJobs(services, user.id, body),
  });

  route(app, {
    method: 'GET',
    url: '/api/jobs/:id',
    summary: 'One job with its answers, evidence, conversation and audit trail',
    access: ['ops'],
    params: ById,
    reply: JobRecord,
    handle: ({ params }) => getJobRecord(services, params.id),
  });

  route(app, {
    method: 'POST',
    url: '/api/late-work/:id',
    summary: 'Send late work to QC under its author, or set it aside; replies with its job',
    access: ['ops'],
    params: ById,
    body: LateWorkChange,
    reply: ById,
    handle: async ({ user, params, body }) => ({ id: await settleLateWork(services, user.id, params.id, body.action) }),
  });

  route(app, {
    method: 'GET',
    url: '/api/setup',
    summary: 'Which steps towards the first job are done',
    access: ['ops'],
    reply: Setup,
    async handle() {
      const hasAny = async (table: 'regions' | 'outlets' | 'form_templates' | 'jobs') =>
        Boolean(await db.selectFrom(table).select('id').limit(1).executeTakeFirst());
      const roles = await db.selectFrom('users').select('role').distinct().where('active', '=', 1).execute();
      const hasRole = (wanted: Role) => roles.some(({ role }) => role === wanted);
      return {
        today: todayOf(services),
        done: {
          regions: await hasAny('regions'),
          outlets: await hasAny('outlets'),
          technicians: hasRole('technician'),
          supervisors: hasRole('supervisor'),
          templates: await hasAny('form_templates'),
          jobs: await hasAny('jobs'),
        },
      };
    },
  });
}

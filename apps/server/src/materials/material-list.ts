import { addDays, ListedMaterials, listPageOf, MaterialFilter } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { startOfDay } from '../calendar.ts';
import { anyContains, readPage } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { linesOf } from './material-rows.ts';

/** Every handed-in submission that the filter matches, in its order. */
export function queryMaterials(
  db: Db,
  { search, status, regionId, submitterId, from, to, order }: MaterialFilter,
  timeZone: string,
) {
  let query = db
    .selectFrom('material_submissions as sheet')
    .innerJoin('outlets', 'outlets.id', 'sheet.outletId')
    .innerJoin('users', 'users.id', 'submitterId')
    .select([
      'sheet.id',
      'status',
      'submittedAt',
      'jobId',
      'lines',
      'note',
      'users.name as submitterName',
      'outlets.name as outletName',
      'outlets.code as outletCode',
    ])
    .$narrowType<{ submittedAt: number }>()
    .where('status', 'in', status ? [status] : ['submitted', 'returned', 'approved']);
  if (search) query = query.where(anyContains(['lines', 'outlets.name', 'outlets.code'], search));
  if (regionId) query = query.where('sheet.regionId', '=', regionId);
  if (submitterId) query = query.where('submitterId', '=', submitterId);
  if (from) query = query.where('submittedAt', '>=', startOfDay(from, timeZone));
  if (to) query = query.where('submittedAt', '<', startOfDay(addDays(to, 1), timeZone));
  return query.orderBy('submittedAt', order).orderBy('sheet.id', order);
}

export function materialRoutes(app: FastifyInstance, { db, settings }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/materials',
    summary: 'List material submissions',
    access: ['ops'],
    query: MaterialFilter,
    reply: listPageOf(ListedMaterials),
    async handle({ query }) {
      const page = await readPage(db, queryMaterials(db, query, settings.TIME_ZONE), query.page);
      return { ...page, rows: page.rows.map((row) => ({ ...row, lines: linesOf(row) })) };
    },
  });
}

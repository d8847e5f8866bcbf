import { addDays, ListedMaterials, listPageOf, MaterialFilter } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { startOfDay } from '../calendar.ts';
import { anyContains, readPage } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { linesOf } from './material-rows.ts';

/** The time that a filter's period and order go by. */
export const timeColumnOf = ({ dateOf }: MaterialFilter): 'decidedAt' | 'submittedAt' =>
  dateOf === 'approval' ? 'decidedAt' : 'submittedAt';

/** Every handed-in submission that the filter matches, in its order. */
export function queryMaterials(db: Db, filter: MaterialFilter, timeZone: string) {
  const { search, status, regionId, submitterId, dateOf, from, to, order } = filter;
  const time = timeColumnOf(filter);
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
    .select((sheet) => sheet.case().when('status', '=', 'approved').then(sheet.ref('decidedAt')).end().as('approvedAt'))
    .$narrowType<{ submittedAt: number }>()
    .where('status', 'in', status ? [status] : ['submitted', 'returned', 'approved']);
  if (search) query = query.where(anyContains(['lines', 'outlets.name', 'outlets.code'], search));
  if (regionId) query = query.where('sheet.regionId', '=', regionId);
  if (submitterId) query = query.where('submitterId', '=', submitterId);
  if (dateOf === 'approval') query = query.where('status', '=', 'approved').where(time, 'is not', null);
  if (from) query = query.where(time, '>=', startOfDay(from, timeZone));
  if (to) query = query.where(time, '<', startOfDay(addDays(to, 1), timeZone));
  return query.orderBy(time, order).orderBy('sheet.id', order);
}

export function materialRoutes(app: FastifyInstance, { db, timeZone }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/materials',
    summary: 'List material submissions',
    access: ['ops'],
    query: MaterialFilter,
    reply: listPageOf(ListedMaterials),
    async handle({ query }) {
      const page = await readPage(db, queryMaterials(db, query, timeZone()), query.page);
      return { ...page, rows: page.rows.map((row) => ({ ...row, lines: linesOf(row) })) };
    },
  });
}

import { randomUUID } from 'node:crypto';
import { ById, ListedOutlet, listPageOf, type Outlet, OutletFilter, OutletInput } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { readPage } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { route } from '../http/route.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { updateOutlets } from './outlet-changes.ts';
import { queryOutlets } from './outlet-list.ts';
import { createOutlets, makeOutletCode } from './outlets.ts';
import { requireRegions } from './regions.ts';

async function checkOutlet(db: Db, id: string, input: OutletInput): Promise<Outlet> {
  await requireRegions(db, [input.regionId]);
  const outlets = db.selectFrom('outlets').select(['id', 'name', 'code']);
  const code = input.code || (await outlets.where('id', '=', id).executeTakeFirst())?.code || makeOutletCode(id);
  const holder = await outlets.where('code', '=', code).where('id', '!=', id).executeTakeFirst();
  if (holder) throw new Refusal(409, 'code_taken', `${holder.name} already has the code ${code}.`);
  return { ...input, id, code };
}

export function outletRoutes(app: FastifyInstance, { db, write }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/outlets',
    summary: 'List outlets',
    access: ['ops'],
    query: OutletFilter,
    reply: listPageOf(ListedOutlet),
    handle: ({ query }) => readPage(db, queryOutlets(db, query), query.page),
  });

  route(app, {
    method: 'POST',
    url: '/api/outlets',
    summary: 'Add an outlet',
    access: ['ops'],
    body: OutletInput,
    reply: ById,
    async handle({ body, user }) {
      const id = randomUUID();
      await write(async (tx) => createOutlets(tx, user.id, [await checkOutlet(tx.db, id, body)]));
      return { id };
    },
  });

  route(app, {
    method: 'PUT',
    url: '/api/outlets/:id',
    summary: 'Change an outlet; its units and jobs follow it to a new region',
    access: ['ops'],
    params: ById,
    body: OutletInput,
    reply: ById,
    async handle({ params, body, user }) {
      await write(async (tx) => updateOutlets(tx, user.id, [await checkOutlet(tx.db, params.id, body)]));
      return params;
    },
  });
}

import { ById, ListedRegion, RegionInput } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { ensureRegion, getRegionList, renameRegion } from './regions.ts';

export function regionRoutes(app: FastifyInstance, { db, write }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/regions',
    summary: 'All regions',
    access: ['ops'],
    reply: v.array(ListedRegion),
    handle: () => getRegionList(db),
  });

  route(app, {
    method: 'POST',
    url: '/api/regions',
    summary: 'Add a region, or find the one of this name',
    access: ['ops'],
    body: RegionInput,
    reply: ById,
    handle: ({ body, user }) => write(async (tx) => ({ id: (await ensureRegion(tx, user.id, body.name)).id })),
  });

  route(app, {
    method: 'PUT',
    url: '/api/regions/:id',
    summary: 'Rename a region',
    access: ['ops'],
    params: ById,
    body: RegionInput,
    reply: ById,
    async handle({ params, body, user }) {
      await write((tx) => renameRegion(tx, user.id, { ...params, ...body }));
      return params;
    },
  });
}

import {
  ById,
  ContractPlan,
  Count,
  EffectChange,
  EquipmentFilter,
  OutletFilter,
  OutletRecord,
  UnitRecord,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { chunksOf } from '../database/chunks.ts';
import { route } from '../http/route.ts';
import { readSelection } from '../jobs/bulk-selection.ts';
import { requireJob } from '../jobs/job-record.ts';
import { queryEquipment, queryOutlets } from '../outlets/outlet-list.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { requireTechnicians } from '../users/users.ts';
import { createDueJobs, findContract, setContracts } from './contracts.ts';
import { changeEffect } from './reversal.ts';
import { getTimeline } from './timeline.ts';

export function lifecycleRoutes(app: FastifyInstance, services: Services): void {
  const { db, write } = services;
  const units = queryEquipment(db, v.parse(EquipmentFilter, {}));

  route(app, {
    method: 'GET',
    url: '/api/equipment/:id',
    summary: 'One unit with its contract and timeline',
    access: ['ops'],
    params: ById,
    reply: UnitRecord,
    async handle({ params: { id } }) {
      const unit = await units.select('facts').where('equipment.id', '=', id).executeTakeFirst();
      if (!unit) throw new Refusal(404, 'not_found', 'There is no such unit.');
      return {
        ...unit,
        facts: JSON.parse(unit.facts),
        contract: (await findContract(db, id)) ?? null,
        timeline: await getTimeline(db, 'unit', id),
      };
    },
  });

  route(app, {
    method: 'GET',
    url: '/api/outlets/:id',
    summary: 'One outlet with its units and timeline',
    access: ['ops'],
    params: ById,
    reply: OutletRecord,
    async handle({ params: { id } }) {
      const outlet = await queryOutlets(db, v.parse(OutletFilter, {}))
        .select(['duplicateOf', 'accuracyM'])
        .where('id', '=', id)
        .executeTakeFirst();
      if (!outlet) throw new Refusal(404, 'not_found', 'There is no such outlet.');
      return {
        ...outlet,
        units: await units.where('outletId', '=', id).execute(),
        timeline: await getTimeline(db, 'outlet', id),
      };
    },
  });

  route(app, {
    method: 'POST',
    url: '/api/jobs/:id/effect',
    summary: "Retry or dismiss an approval's held change, or reverse the approval",
    access: ['ops'],
    params: ById,
    body: EffectChange,
    reply: ById,
    async handle({ user, params, body }) {
      await write(async (tx) => changeEffect(tx, user.id, await requireJob(tx.db, params.id), body));
      return params;
    },
  });

  route(app, {
    method: 'POST',
    url: '/api/contracts',
    summary: 'Start or change the maintenance contracts of units',
    access: ['ops'],
    body: ContractPlan,
    reply: v.object({ done: Count }),
    async handle({ user, body: { units: chosen, ...terms } }) {
      await requireTechnicians(db, [terms.assigneeId]);
      const rows = await ('ids' in chosen
        ? readSelection(units.where('equipment.id', 'in', chosen.ids), chosen.ids)
        : readSelection(queryEquipment(db, chosen.filter), null));
      for (const chunk of chunksOf(rows, 200)) await write((tx) => setContracts(tx, user.id, chunk, terms));
      await createDueJobs(services);
      return { done: rows.length };
    },
  });
}

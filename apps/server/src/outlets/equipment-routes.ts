import { randomUUID } from 'node:crypto';
import {
  ById,
  type Equipment,
  EquipmentFilter,
  EquipmentInput,
  ListedEquipment,
  listPageOf,
  normalSerial,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { readPage } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { route } from '../http/route.ts';
import { editUnits } from '../lifecycle/unit-changes.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { createEquipment } from './equipment.ts';
import { queryEquipment } from './outlet-list.ts';

async function requireFreeSerial(db: Db, { id, serial }: Equipment): Promise<void> {
  if (!serial) return;
  const holder = await db
    .selectFrom('equipment')
    .select('serial')
    .where('serialKey', '=', normalSerial(serial))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (holder) throw new Refusal(409, 'serial_taken', `Another unit has the serial ${holder.serial}.`);
}

export function equipmentRoutes(app: FastifyInstance, { db, write }: Services): void {
  const store = (save: typeof createEquipment, actorId: string, unit: Equipment) =>
    write(async (tx) => {
      await requireFreeSerial(tx.db, unit);
      await save(tx, actorId, [unit]);
      return { id: unit.id };
    });

  route(app, {
    method: 'GET',
    url: '/api/equipment',
    summary: 'List units',
    access: ['ops'],
    query: EquipmentFilter,
    reply: listPageOf(ListedEquipment),
    handle: ({ query }) => readPage(db, queryEquipment(db, query), query.page),
  });

  route(app, {
    method: 'POST',
    url: '/api/equipment',
    summary: 'Add a unit',
    access: ['ops'],
    body: EquipmentInput,
    reply: ById,
    handle: ({ body, user }) => store(createEquipment, user.id, { ...body, id: randomUUID() }),
  });

  route(app, {
    method: 'PUT',
    url: '/api/equipment/:id',
    summary: 'Change a unit',
    access: ['ops'],
    params: ById,
    body: EquipmentInput,
    reply: ById,
    handle: ({ params, body, user }) => store(editUnits, user.id, { ...body, ...params }),
  });
}

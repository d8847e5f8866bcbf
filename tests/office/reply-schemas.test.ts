import { subscribe } from 'node:diagnostics_channel';
import {
  CalendarDate,
  ConversationId,
  Count,
  Id,
  ListedEquipment,
  listPageOf,
  OutletRecord,
  Time,
  UnitRecord,
} from '@field-service/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { useServer } from '../support/phones.ts';
import { useOffice } from './office.ts';

const replies = new Map<string, v.GenericSchema>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url, config }) => {
    if (config?.described?.reply && method !== 'HEAD') replies.set(`${method} ${url}`, config.described.reply);
  }),
);

/** These say what kind of value is stored. Any other rule is a limit on input, which stored data need not meet. */
const KINDS_OF_VALUE = new Set<unknown>([Id, ConversationId, Count, Time, CalendarDate]);

function rulesIn(schema, place: string): string[] {
  if (KINDS_OF_VALUE.has(schema)) return [];
  if (schema.pipe) return [place];
  const nameless = [schema.wrapped, schema.item, schema.key, schema.value, schema.rest, ...(schema.options ?? [])];
  return [
    ...Object.entries(schema.entries ?? {}).flatMap(([name, entry]) => rulesIn(entry, `${place} ${name}`)),
    ...nameless.filter((part) => part?.kind === 'schema').flatMap((part) => rulesIn(part, place)),
  ];
}

test("no route's reply borrows the rules of an input", async () => {
  await useServer();
  expect(replies.size).toBeGreaterThan(40);
  expect([...replies].flatMap(([route, reply]) => rulesIn(reply, route))).toEqual([]);
});

test('a unit that was imported with no model can be listed, opened and edited', async () => {
  const { server, call, importFile } = await useOffice();
  const outlet = await server.addOutlet({ code: 'A-1' });
  expect(await importFile('equipment', 'serial,outlet\nVC-1,A-1\n')).toMatchObject({ created: 1, applied: true });
  const [unit] = v.parse(listPageOf(ListedEquipment), (await call('/equipment')).body).rows;
  expect(v.parse(OutletRecord, (await call(`/outlets/${outlet.id}`)).body).units).toEqual([unit]);
  expect((await call(`/equipment/${unit.id}`, { ...unit, serial: 'VC-2' }, 'PUT')).status).toBe(200);
  expect(v.parse(UnitRecord, (await call(`/equipment/${unit.id}`)).body)).toMatchObject({ serial: 'VC-2', model: '' });
  expect((await call('/equipment', { model: ' ', status: 'installed' })).body.message).toBe(
    'model: must not be empty for a unit with no serial',
  );
});

import { findByScan, observeOutletMatches } from '@field-service/client';
import { expect, test } from 'vitest';
import { useField } from '../support/field.ts';
import { current } from '../support/phones.ts';

test('the phone finds outlets and serials in either case, though its SQLite folds only ASCII', async () => {
  const { server, phone } = await useField();
  const { id: outletId } = await server.addOutlet({ name: 'PANADERÍA Ñandú [24*7]?' });
  const unit = { serial: 'año-7', model: 'Visi', status: 'in_service', outletId };
  await server.call(await server.addUser('ops'), '/api/equipment', unit);
  await phone.sync.run();
  expect(await phone.store.select("select lower('Í') || upper('ñ') as folded")).toEqual([{ folded: 'Íñ' }]);
  const found = async (search) => (await current(observeOutletMatches(phone, search, ''))).map(({ id }) => id);
  for (const search of ['ñANDÚ panadería', '[24*7]?', '*', '['])
    expect(await found(search), search).toEqual([outletId]);
  expect([await found('p?n'), await found('[^x]')]).toEqual([[], []]);
  expect((await findByScan(phone, 'AÑO 7'))?.unit.serial).toBe('año-7');
});

test('an outlet that only a job brought is not offered for new work', async () => {
  const { server, technician, phone, outlet } = await useField();
  await server.addJob(technician, await server.addOutlet({ region: 'South' }));
  await phone.sync.run();
  expect(await current(observeOutletMatches(phone, '', ''))).toMatchObject([{ id: outlet.id }]);
});

import { saveMaterials, startMaterials, submitMaterials } from '@field-service/client';
import { SHORT_FORM } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { usePhone } from '../support/phones.ts';
import { review, submit, useOffice } from './office.ts';

test("users' text stays text, and negative numbers stay numbers", async () => {
  const { server, exportRows } = await useOffice();
  const formulas = ['=1+1', '+91 98450', '-2+3', '@SUM(A1)'];
  const plain = ['गुप्ता किराना 🙂', 'A <b> & "c"; d,\ne'];
  for (const [index, name] of [...formulas, ...plain].entries())
    await server.addOutlet({ name, code: `00${index}`, lat: -33.5, lng: -70.25 });
  const expected = (names, Lat, Lng) =>
    names.map((Name, index) => ({ Name, Code: `00${index}`, Region: 'North', Address: '1 Market Road', Lat, Lng }));
  expect(await exportRows('outlets', 'xlsx', 'sort=code')).toEqual(expected([...formulas, ...plain], -33.5, -70.25));
  expect(await exportRows('outlets', 'csv', 'sort=code')).toEqual(
    expected([...formulas.map((text) => `'${text}`), ...plain], '-33.5', '-70.25'),
  );
});

test('jobs have a column for each answer of every form version', async () => {
  const { server, exportRows } = await useOffice();
  const technician = await server.addUser('technician', { name: 'Asha' });
  const outlet = await server.addOutlet();
  const older = await server.addJob(technician, outlet);
  const fields = [
    { key: 'cabinet', kind: 'number', label: { en: 'Cabinet' }, unit: '°C', required: true },
    {
      key: 'parts',
      kind: 'multi_choice',
      label: { en: 'Parts' },
      required: true,
      options: ['fan', 'lamp'],
      optionLabels: { fan: { en: 'Fan motor' } },
    },
    { key: 'clean', kind: 'checkbox', label: { en: 'Clean' }, required: true },
    { key: 'to', kind: 'outlet', label: { en: 'Goes to' }, required: true },
  ];
  await server.publish('amc', [...SHORT_FORM, { id: 'more', title: { en: 'More' }, fields }]);
  const newer = await server.addJob(technician, outlet, { scheduledDate: '2027-01-07' });
  await submit(server, technician, older, { volts: 190, note: '=HYPERLINK("x") ठीक 👍' });
  await submit(server, technician, newer, {
    volts: 0,
    cabinet: -18.5,
    parts: ['fan', 'lamp'],
    clean: true,
    to: outlet.id,
  });
  await review(server, older, 'returned');

  expect(await exportRows('jobs', 'xlsx')).toMatchObject([
    {
      'Job id': older,
      Technician: 'Asha',
      Status: 'returned',
      'QC remark': 'Measure again',
      Flags: 'out_of_band',
      'Form version': 1,
      'Volts [volts]': 190,
      'Note [note]': '=HYPERLINK("x") ठीक 👍',
      'Cabinet, °C [cabinet]': null,
    },
    {
      Date: new Date('2027-01-07'),
      Submitted: expect.any(Date),
      'Form version': 2,
      'Volts [volts]': 0,
      'Cabinet, °C [cabinet]': -18.5,
      'Parts [parts]': 'Fan motor; lamp',
      'Clean [clean]': 'Yes',
      'Goes to [to]': `Corner Shop (${outlet.code})`,
    },
  ]);
  expect(await exportRows('jobs', 'csv', 'status=submitted')).toMatchObject([
    { 'Job id': newer, Date: '2027-01-07', 'Cabinet, °C [cabinet]': '-18.5' },
  ]);
});

test('materials are listed, and totalled by status, name and unit', async () => {
  const { server, exportRows, rows } = await useOffice();
  const outlet = await server.addOutlet();
  const phone = await usePhone(server, await server.addUser('technician'));
  await phone.sync.run();
  const ids = [];
  for (const [name, qty] of [
    ['Copper tube', 0.1],
    ['copper  TUBE', 0.2],
    ['Copper tube', 7],
  ]) {
    const id = await startMaterials(phone, outlet.id, null);
    await saveMaterials(phone, id, {
      lines: [
        { name, qty, unit: 'm' },
        { name: 'Gasket', qty: 2, unit: 'pcs' },
      ],
      note: '',
    });
    await submitMaterials(phone, id);
    ids.push(id);
  }
  await phone.sync.run();
  await review(server, ids[2], 'returned', { targetType: 'material' });

  expect(await rows('/materials?status=returned')).toMatchObject([
    { id: ids[2], outletName: 'Corner Shop', lines: [{ qty: 7 }, { qty: 2 }] },
  ]);
  expect(await rows('/materials?to=2020-01-01')).toEqual([]);
  const exported = await exportRows('materials', 'xlsx');
  expect(exported.slice(6).map((row) => [row.Submitted, row.Status, row.Material, row.Quantity, row.Unit])).toEqual([
    ['Total', 'returned', 'Copper tube', 7, 'm'],
    ['Total', 'returned', 'Gasket', 2, 'pcs'],
    ['Total', 'submitted', 'Copper tube', 0.3, 'm'],
    ['Total', 'submitted', 'Gasket', 4, 'pcs'],
  ]);
});

test('a long list comes out whole, in any order, however many rows tie', async () => {
  const { server, call, importFile, exportRows } = await useOffice();
  const codes = Array.from({ length: 1203 }, (_, index) => String(10_000 + index));
  await importFile('outlets', `name,region,code\n${codes.map((code) => `Shop ${code % 2},North,${code}`).join('\n')}`);
  await importFile('equipment', `serial,outlet\n${codes.map((code) => `${code},${code}`).join('\n')}`);
  const assigneeIds = [(await server.addUser('technician')).user.id];
  await call('/jobs', {
    requestId: 'all',
    outlets: { filter: {} },
    jobType: 'amc',
    assigneeIds,
    firstDate: '2027-01-04',
    perDay: 700,
    weekdays: [1],
  });
  for (const [list, format, query, heading] of [
    ['outlets', 'xlsx', 'order=desc', 'Code'],
    ['equipment', 'csv', 'sort=model', 'Serial'],
    ['jobs', 'csv', '', 'Outlet code'],
    ['jobs', 'xlsx', 'order=desc', 'Serial'],
  ])
    expect((await exportRows(list, format, query)).map((row) => row[heading]).sort(), list).toEqual(codes);
  expect(await exportRows('regions', 'xlsx')).toEqual([{ Name: 'North', Outlets: 1203 }]);
});

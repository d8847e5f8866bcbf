import { ensureFile, freeSpace } from '@field-service/client';
import { unpackRows } from '@field-service/domain';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';

test('pages of any size, packed or plain, hold the same rows, and never split a job', async () => {
  const { server, technician, phone, submit, jobIds } = await useField({ jobs: 5 });
  for (const jobId of jobIds) await submit(jobId, [photo(100)]);
  await phone.sync.run();
  const pull = async (query) => (await server.call(technician, `/sync/pull?${query}`)).body;
  const rows = {};
  for (let page = { timestamp: 0, hasMore: true, changes: {} }; page.hasMore; ) {
    page = await pull(`since=${page.timestamp}&pageSize=2&packed=1`);
    expect(new Set(page.changes.answers?.columns.jobId)).toEqual(new Set(page.changes.jobs?.columns.id));
    for (const [table, { columns }] of Object.entries(page.changes))
      for (const row of unpackRows(table, columns)) rows[row.id] = row;
  }
  const whole = Object.values((await pull('since=0')).changes).flatMap(({ updated }) => updated);
  expect(rows).toEqual(Object.fromEntries(whole.map((row) => [row.id, row])));
});

test('a supervisor who loses a region loses its work and files', async () => {
  const { server, phone, phoneOf, submit, jobId } = await useField();
  const [item] = await submit(jobId, [photo()]);
  await phone.sync.run();
  const supervisor = await server.addUser('supervisor');
  const reviewer = await phoneOf(supervisor);
  await ensureFile(reviewer, item);
  await server.call(
    await server.addUser('ops'),
    `/api/users/${supervisor.user.id}`,
    { ...supervisor.user, active: true, regionIds: [] },
    'PUT',
  );
  await reviewer.sync.run();
  expect([
    await reviewer.store.select('select id from jobs union select id from answers'),
    await reviewer.platform.files.list(),
  ]).toEqual([[], []]);
});

test('freeing space removes only confirmed files, which come back when looked at', async () => {
  const { phone, submit, jobIds } = await useField({ jobs: 2 });
  const capture = photo();
  const [confirmed] = await submit(jobIds[0], [capture]);
  await phone.sync.run();
  const [unsent] = await submit(jobIds[1], [photo()]);
  await freeSpace(phone);
  expect(await phone.platform.files.list()).toEqual([`${unsent.id}.jpg`]);
  expect(Buffer.compare(await phone.platform.files.read(await ensureFile(phone, confirmed)), capture.bytes)).toBe(0);
});

import { DAY } from '@field-service/domain';
import { expect, test } from 'vitest';
import { cut, photo, useField } from '../support/field.ts';
import { review, submit, useOffice } from './office.ts';

test('the dashboard agrees with the jobs table after every kind of change', async () => {
  const { server, call } = await useOffice();
  await server.publish('recce');
  const [asha, vik] = [
    await server.addUser('technician', { name: 'Asha' }),
    await server.addUser('technician', { name: 'Vik' }),
  ];
  const [outlet, moved] = [await server.addOutlet(), await server.addOutlet()];
  const add = (scheduledDate, jobType = 'amc', at = outlet) => server.addJob(asha, at, { scheduledDate, jobType });
  const [approved, mended, waiting] = [
    await add('2020-01-05'),
    await add('2020-01-06', 'recce'),
    await add('2020-02-01'),
  ];
  const [cancelled, postponed, reassigned] = [
    await add('2020-01-07'),
    await add('2020-01-08'),
    await add('2020-01-09'),
  ];
  await add('2020-02-02', 'recce', moved);
  const change = (id, action) => call('/jobs/changes', { ...action, jobs: { ids: [id] } });
  await change(cancelled, { action: 'cancel' });
  await change(postponed, { action: 'reschedule', scheduledDate: '2099-01-01' });
  await change(reassigned, { action: 'reassign', assigneeId: vik.user.id });
  const south = (await call('/regions', { name: 'South' })).body.id;
  await call(`/outlets/${moved.id}`, { ...moved, regionId: south }, 'PUT');
  for (const id of [approved, mended, waiting]) await submit(server, asha, id);
  await review(server, approved, 'approved');
  await review(server, mended, 'returned');
  await submit(server, asha, mended, { volts: 231 });
  await review(server, mended, 'approved', { round: 2 });

  server.clock.aheadMs = 2.5 * DAY;
  await server.call(vik, '/auth/me');
  const jobs = await server.services.db.selectFrom('jobs').selectAll().execute();
  const keyOf = ({ regionId, jobType, status }) => `${regionId} ${jobType} ${status}`;
  for (const month of ['', '2020-01', '2099-01']) {
    const { progress } = (await call(`/dashboard${month && `?month=${month}`}`)).body;
    const counted = progress.flatMap((tally) => Array(tally.count).fill(keyOf(tally)));
    expect(counted.sort()).toEqual(
      jobs
        .filter((job) => job.scheduledDate.startsWith(month))
        .map(keyOf)
        .sort(),
    );
  }

  const { body } = await call('/dashboard');
  expect(body.months).toEqual(['2099-01', '2020-02', '2020-01']);
  expect(Object.fromEntries(body.overdue.map(({ regionId, count }) => [regionId, count]))).toEqual({
    [outlet.regionId]: 1,
    [south]: 1,
  });
  expect(body.backlog.map(({ count }) => count)).toEqual([0, 0, 1, 0, 0, 0, 0, 0]);
  expect(body.firstTime).toEqual([{ id: asha.user.id, name: 'Asha', approved: 1, returned: 1 }]);
  expect(body.silent.map(({ name }) => name)).toEqual(['Asha', 'supervisor', 'supervisor', 'supervisor']);
  expect(body).toMatchObject({ lateWork: 0, heldEffects: 1 });
  expect((await call('/jobs?status=held')).body.rows).toMatchObject([{ id: approved }]);
});

test('a job queued by a server whose clock is ahead still counts in the backlog', async () => {
  const { server, call } = await useOffice();
  const technician = await server.addUser('technician');
  await submit(server, technician, await server.addJob(technician, await server.addOutlet()));
  server.clock.aheadMs = -60_000;
  expect((await call('/dashboard')).body.backlog[0]).toEqual({ days: 0, count: 1 });
});

test('a job whose files are on their way is submitted, but is not waiting for QC', async () => {
  const { server, phone, network, jobIds, submit: handIn } = await useField({ jobs: 2 });
  network.intercept = ({ method }) => method === 'PUT' && cut();
  await handIn(jobIds[0]);
  await handIn(jobIds[1], [photo()]);
  await phone.sync.run();
  const ops = await server.addUser('ops');
  const listed = async (status) =>
    (await server.call(ops, `/api/jobs?status=${status}`)).body.rows?.map(({ id }) => id);
  expect(await listed('submitted')).toHaveLength(2);
  expect(await listed('waiting')).toEqual([jobIds[0]]);
  expect(await listed('uploading')).toEqual([jobIds[1]]);
  expect((await server.call(ops, '/api/dashboard')).body.backlog[0].count).toBe(1);
});

import { getJobView, getQcQueue } from '@field-service/client';
import { expect, test } from 'vitest';
import { usePhone } from '../support/phones.ts';
import { submit, useOffice } from './office.ts';

const plan = {
  requestId: 'first',
  outlets: { filter: {} },
  jobType: 'amc',
  firstDate: '2027-01-09',
  perDay: 2,
  weekdays: [1, 2, 3, 4, 5, 6],
};

test('lists search literally, sort, page and refuse unknown filters', async () => {
  const { server, call, rows } = await useOffice();
  await Promise.all(Array.from({ length: 51 }, (_, n) => server.addOutlet({ name: `Shop ${100 + n}` })));
  await server.addOutlet({ name: '100% किराना', region: 'South' });
  expect(await rows('/outlets?search=0%25')).toMatchObject([{ name: '100% किराना', regionName: 'South' }]);
  expect((await call('/outlets?search=SHOP&order=desc&page=2')).body).toMatchObject({
    total: 51,
    capped: false,
    rows: [{ name: 'Shop 100' }],
  });
  expect((await call('/outlets?region=South')).status).toBe(400);
  expect((await call('/outlets?page=0')).status).toBe(400);
});

test('codes, serials and region names stay unique', async () => {
  const { server, call } = await useOffice();
  const outlet = await server.addOutlet({ code: '007' });
  const { id: south } = (await call('/regions', { name: 'South' })).body;
  const unit = { serial: 'AB-12', model: 'Visi', status: 'installed', outletId: outlet.id };
  expect((await call('/equipment', unit)).status).toBe(200);
  expect((await call('/equipment', { ...unit, serial: 'ab 12' })).body.error).toBe('serial_taken');
  expect((await call('/outlets', outlet)).body.error).toBe('code_taken');
  expect((await call(`/regions/${south}`, { name: 'north' }, 'PUT')).body.error).toBe('name_taken');
});

test("an outlet's units and waiting work follow it to a new region", async () => {
  const { server, call, rows } = await useOffice();
  const technician = await server.addUser('technician');
  const outlet = await server.addOutlet();
  await call('/equipment', { serial: 'A1', model: 'Visi', status: 'installed', outletId: outlet.id });
  const jobId = await server.addJob(technician, outlet);
  const phone = await submit(server, technician, jobId);
  const north = await usePhone(server, await server.addUser('supervisor'));
  const south = await usePhone(server, await server.addUser('supervisor', { regions: ['South'] }));
  const queues = () =>
    Promise.all(
      [north, south].map(async (reviewer) => {
        await reviewer.sync.run();
        return (await getQcQueue(reviewer)).length;
      }),
    );
  expect(await queues()).toEqual([1, 0]);

  const { id: regionId } = (await call('/regions', { name: 'South' })).body;
  await call(`/outlets/${outlet.id}`, { ...outlet, name: 'Moved Shop', regionId }, 'PUT');
  expect(await queues()).toEqual([0, 1]);
  expect(await rows(`/equipment?regionId=${regionId}`)).toHaveLength(1);
  await phone.sync.run();
  expect((await getJobView(phone, jobId)).outlet.name).toBe('Moved Shop');
});

test('the last ops user cannot be locked out', async () => {
  const { server, ops, call } = await useOffice();
  const change = (columns) => call(`/users/${ops.user.id}`, { ...ops.user, active: true, ...columns }, 'PUT');
  expect((await change({ active: false })).body.error).toBe('last_ops_user');
  expect((await change({ role: 'technician' })).body.error).toBe('last_ops_user');
  await server.addUser('ops');
  expect((await change({ role: 'technician' })).status).toBe(200);
});

test('a revoked or deactivated phone stays signed out', async () => {
  const { server, call } = await useOffice();
  const [lost, left] = [await server.addUser('technician'), await server.addUser('technician')];
  const [session] = (await call(`/users/${lost.user.id}/sessions`)).body;
  await call(`/sessions/${session.id}`, undefined, 'DELETE');
  expect((await server.call(left, '/auth/me')).status).toBe(200);
  for (const active of [false, true]) await call(`/users/${left.user.id}`, { ...left.user, active }, 'PUT');
  for (const who of [lost, left]) expect((await server.call(who, '/auth/me')).status).toBe(401);
});

test('a rollout spreads over technicians and working days, and a repeat adds nothing', async () => {
  const { server, call, rows } = await useOffice();
  const assigneeIds = [(await server.addUser('technician')).user.id, (await server.addUser('technician')).user.id];
  const outlets = await Promise.all(Array.from({ length: 6 }, () => server.addOutlet()));
  await server.addOutlet({ name: 'Far Shop', region: 'South' });
  const unit = (await call('/equipment', { model: 'Visi', status: 'in_service', outletId: outlets[0].id })).body;

  const replies = await Promise.all([1, 2].map(() => call('/jobs', { ...plan, assigneeIds })));
  expect(replies.map(({ body }) => body.done).sort()).toEqual([0, 6]);
  expect(replies[0].body.skipped).toMatchObject([{ name: 'Far Shop', reason: expect.stringContaining('South') }]);
  for (const id of assigneeIds)
    expect((await rows(`/jobs?assigneeId=${id}`)).map((job) => job.scheduledDate)).toEqual([
      '2027-01-09',
      '2027-01-09',
      '2027-01-11',
    ]);
  const [job] = await rows(`/jobs?outletId=${outlets[0].id}`);
  expect((await server.getJob(job.id)).equipmentId).toBe(unit.id);
});

test('a bulk change skips work that was handed in, and says why', async () => {
  const { server, call } = await useOffice();
  const [technician, other] = [await server.addUser('technician'), await server.addUser('technician')];
  const outlet = await server.addOutlet();
  const [open, handedIn] = [await server.addJob(technician, outlet), await server.addJob(technician, outlet)];
  await submit(server, technician, handedIn);
  for (const change of [
    { action: 'reschedule', scheduledDate: '2027-02-01' },
    { action: 'reassign', assigneeId: other.user.id },
    { action: 'cancel' },
  ]) {
    expect((await call('/jobs/changes', { ...change, jobs: { filter: {} } })).body).toMatchObject({
      done: 1,
      skipped: [{ id: handedIn, reason: expect.stringContaining('submitted') }],
    });
  }
  expect(await server.getJob(open)).toMatchObject({
    status: 'cancelled',
    scheduledDate: '2027-02-01',
    assigneeId: other.user.id,
  });
  expect((await call('/jobs/changes', { action: 'cancel', jobs: { filter: { region: 'x' } } })).status).toBe(400);
});

test("a job is overdue by the server's time zone", async () => {
  const { server, rows } = await useOffice({ TIME_ZONE: 'Asia/Kolkata' });
  const scheduledDate = new Date().toISOString().slice(0, 10);
  await server.addJob(await server.addUser('technician'), await server.addOutlet(), { scheduledDate });
  for (const [utc, overdue] of [
    ['18:00', 0],
    ['19:00', 1],
  ]) {
    server.clock.aheadMs = Date.parse(`${scheduledDate}T${utc}Z`) - Date.now();
    expect(await rows('/jobs?status=overdue')).toHaveLength(overdue);
  }
});

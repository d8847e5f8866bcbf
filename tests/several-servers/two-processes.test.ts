// Needs PostgreSQL and S3, so only `npm run test:services` runs it.

import { join } from 'node:path';
import { getJobView, getThread, getUnsentCount, requestCode, systemClock, verifyCode } from '@field-service/client';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { setContracts } from '../../apps/server/src/lifecycle/contracts.ts';
import { createEquipment } from '../../apps/server/src/outlets/equipment.ts';
import { connectAs } from '../support/api-client.ts';
import { photo, useField } from '../support/field.ts';
import { createManualClock } from '../support/manual-clock.ts';
import { usePhone, useStorage } from '../support/phones.ts';
import { spawnServer } from '../support/server-process.ts';

/** They share the database and the bucket, and no folder. */
async function useTwoProcesses(environment) {
  const servers = await Promise.all(
    ['one', 'other'].map((name) => spawnServer({ ...environment, DATA_DIR: join(environment.DATA_DIR, name) })),
  );
  onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())));
  return servers;
}

test('a code, a session, a nudge and a sign-out from one process hold on the other', async () => {
  const environment = await useStorage();
  const {
    server,
    technician: { user },
    jobId,
  } = await useField({ environment });
  const [one, other] = await useTwoProcesses(environment);
  const via = ({ url }) => ({ fetch, clock: systemClock, serverUrl: url });
  await requestCode(via(one), user);
  await expect.poll(() => one.lastCode(user.email)).toBeTruthy();
  const request = { email: user.email, code: one.lastCode(user.email) };
  const session = await verifyCode(via(other), request);
  await expect(verifyCode(via(one), request)).rejects.toMatchObject({ code: 'code_used' });

  const phone = await usePhone(one, session, { clock: createManualClock() });
  phone.sync.start();
  await expect.poll(() => phone.status.get().live && !phone.status.get().syncing).toBe(true);
  await connectAs(other, await server.addUser('ops')).post('/messages', {
    id: 'hello',
    conversationId: `job.${jobId}`,
    text: 'Hello',
    sentAt: 1,
  });
  await expect.poll(async () => (await getThread(phone, `job.${jobId}`)).messages).toMatchObject([{ text: 'Hello' }]);
  await connectAs(other, session).post('/auth/sign-out', {});
  await expect.poll(() => phone.status.get()).toMatchObject({ live: false, failure: { status: 401 } });
});

test.each([0, 1])(
  'requests go to both in turn, process %i is killed amid the uploads, and nothing is lost',
  async (victim) => {
    const environment = await useStorage();
    let servers = [];
    let requests = 0;
    let parts = 0;
    function balance(url, init) {
      if (init.method === 'PUT' && ++parts === 4) void servers[victim].stop();
      return fetch(
        servers.length > 0 ? url.replace(new URL(url).origin, servers[requests++ % servers.length].url) : url,
        init,
      );
    }
    const { server, phone, submit, isInQc, jobIds } = await useField({
      jobs: 4,
      environment,
      platform: { fetch: balance },
    });
    servers = await useTwoProcesses(environment);
    for (const jobId of jobIds) await submit(jobId, [photo(1_500_000)]);
    await phone.sync.run();
    expect(await getUnsentCount(phone)).toBeGreaterThan(0);
    servers = servers.toSpliced(victim, 1);
    await phone.sync.retry();
    expect(await Promise.all(jobIds.map(isInQc))).toEqual(Array(4).fill(true));
    expect(await verifyRecords(server.services)).toMatchObject({ files: 4, faults: [] });
  },
);

test('processes that start together make each contract visit once', async () => {
  const environment = await useStorage();
  const { server, technician, outlet } = await useField({ jobs: 0, environment });
  const units = Array.from({ length: 450 }, (_, index) => ({
    id: `unit-${index}`,
    outletId: outlet.id,
    serial: `S${index}`,
    model: 'Cooler',
    status: 'in_service',
  }));
  await server.services.write(async (tx) => {
    await createEquipment(tx, null, units);
    await setContracts(tx, null, units, {
      assigneeId: technician.user.id,
      intervalDays: 90,
      nextDue: new Date().toISOString().slice(0, 10),
      endsOn: null,
    });
  });
  const servers = await useTwoProcesses(environment);
  const visited = async () =>
    (await server.services.db.selectFrom('jobs').select('equipmentId').execute())
      .map(({ equipmentId }) => equipmentId)
      .sort();
  await expect.poll(async () => (await visited()).length).toBeGreaterThanOrEqual(units.length);
  expect(await Promise.all(servers.map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);
  expect(await visited()).toEqual(units.map(({ id }) => id).sort());
});

test('a process whose database connections are cut serves and nudges again', async () => {
  const environment = await useStorage();
  const { server, technician, outlet, phone } = await useField({
    environment,
    platform: { clock: createManualClock() },
  });
  await using other = await spawnServer({ ...environment, PGAPPNAME: 'cut' });
  phone.connection.serverUrl = other.url;
  phone.sync.start();
  await expect.poll(() => phone.status.get().live && !phone.status.get().syncing).toBe(true);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'cut' and datname = current_database()`.execute(
    server.services.db,
  );
  const jobId = await server.addJob(technician, outlet);
  await expect.poll(() => getJobView(phone, jobId)).not.toBeNull();
});

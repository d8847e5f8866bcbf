import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { restoreInto, startTestServer, takeBackup } from '@field-service/server/testing';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { makeReport } from '../../apps/server/src/reports/service-report.ts';
import { useFleet } from '../lifecycle/support.ts';
import { useServer, useStorage } from '../support/phones.ts';

/** It is already 1 February in India. */
const LATE_IN_JANUARY = Date.UTC(2027, 0, 31, 20);

function useMachineZone(zone) {
  vi.stubEnv('TZ', zone);
  onTestFinished(() => vi.unstubAllEnvs());
}

async function open(environment) {
  const server = await startTestServer(environment, () => LATE_IN_JANUARY);
  onTestFinished(() => server.close());
  const ops = await server.addUser('ops');
  return {
    ...server,
    choose: (name) => server.call(ops, '/api/installation/time-zone', { name }, 'PUT'),
    /** What the office, a read and a write each go by. */
    seen: async () => ({
      ...(await server.call(ops, '/api/installation')).body.timeZone,
      today: (await server.call(ops, '/api/setup')).body.today,
      inWrites: await server.services.write(async (tx) => tx.timeZone),
    }),
  };
}

const INDIA = { name: 'Asia/Kolkata', source: 'chosen', today: '2027-02-01', inWrites: 'Asia/Kolkata' };

test('the zone that the office chooses holds at once, and after a restore on another machine', async () => {
  useMachineZone('UTC');
  const server = await open(await useStorage());
  expect(await server.seen()).toEqual({ name: 'UTC', source: 'machine', today: '2027-01-31', inWrites: 'UTC' });
  expect(await server.choose('India')).toMatchObject({ status: 400, body: { error: 'invalid' } });
  expect((await server.choose('Asia/Kolkata')).status).toBe(200);
  expect(await server.seen()).toEqual(INDIA);
  expect(
    await server.services.db.selectFrom('audit_log').select('detail').where('action', '=', 'time_zone.set').execute(),
  ).toEqual([{ detail: JSON.stringify({ from: 'UTC', to: 'Asia/Kolkata' }) }]);

  const backup = join(server.dataDir, 'backup');
  await takeBackup(server.services, backup);
  const elsewhere = await useStorage();
  await restoreInto(elsewhere, backup);
  expect(await (await open(elsewhere)).seen()).toEqual(INDIA);
});

test('TIME_ZONE overrides the choice, and taking the variable away shifts nothing', async () => {
  const environment = await useStorage();
  const first = await open(environment);
  await first.choose('America/Lima');
  await first.close();

  const overridden = await open({ ...environment, TIME_ZONE: 'Asia/Kolkata' });
  expect(await overridden.choose('UTC')).toMatchObject({ status: 409, body: { error: 'time_zone_fixed' } });
  expect(await overridden.seen()).toEqual({ ...INDIA, source: 'setting' });
  await overridden.close();
  expect(await (await open(environment)).seen()).toEqual(INDIA);
});

test("an upgraded installation keeps its machine's zone, even when it moves, until the office confirms one", async () => {
  const environment = await useStorage({ local: true });
  await cp(join(import.meta.dirname, '../stored-data/0.1.0/server'), environment.DATA_DIR, { recursive: true });
  useMachineZone('Asia/Dhaka');
  await (await useServer(environment)).close();
  useMachineZone('UTC');
  expect(await (await open(environment)).seen()).toEqual({
    name: 'Asia/Dhaka',
    source: 'machine',
    today: '2027-02-01',
    inWrites: 'Asia/Dhaka',
  });
});

test("a report's times are the company's, whatever the settings and the machine say", async () => {
  const { server, visit, approve } = await useFleet();
  const job = await server.getJob(await approve(await visit('recce', await server.addOutlet(), '')));
  const report = await makeReport({ ...server.services, timeZone: () => 'Asia/Kathmandu' }, job, 'en');
  const page = await (await getDocument({ data: new Uint8Array(report) }).promise).getPage(1);
  expect((await page.getTextContent()).items.map(({ str }) => str).join('')).toContain('GMT+5:45');
});

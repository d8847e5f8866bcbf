import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestServer } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { connectAs, pushVisit, uploadFiles } from '../support/api-client.ts';
import { useServer, useStorage } from '../support/phones.ts';
import { sampleFile } from '../support/sample-files.ts';
import { spawnServer } from '../support/server-process.ts';
import { FULL_FORM, makeVisit, PHOTOS_PER_JOB, photoOf } from '../support/workload.ts';

const KILLS = 50;
const CLIENTS = 4;

test(`nothing that was confirmed is missing after ${KILLS} kills under load`, { timeout: 600_000 }, async () => {
  const environment = await useStorage();
  const setUp = await startTestServer(environment);
  const template = await setUp.publish('amc', FULL_FORM);
  const technician = await setUp.addUser('technician');
  const outlet = await setUp.addOutlet();
  // Closed, so that each start must recover the database by itself.
  await setUp.close();

  const confirmed = { visits: [], files: [], inQc: [], messages: [] };
  async function sendVisit(api) {
    const visit = makeVisit(
      randomUUID(),
      'phone',
      Array.from({ length: PHOTOS_PER_JOB }, () => photoOf(sampleFile('image/jpeg', 20_000))),
    );
    const { id } = Object.assign(visit.job, {
      outletId: outlet.id,
      templateId: template.id,
      scheduledDate: '2027-01-06',
    });
    await pushVisit(api, JSON.stringify(visit.push));
    confirmed.visits.push(visit);
    confirmed.messages.push(
      (await api.post('/messages', { id, conversationId: `job.${id}`, text: 'Done', sentAt: 1 })).id,
    );
    for (const some of [[...visit.files].slice(0, 1), [...visit.files].slice(1)].map((files) => new Map(files))) {
      await uploadFiles(api, some);
      confirmed.files.push(...some.keys());
    }
    confirmed.inQc.push(id);
  }

  for (let kill = 0; kill < KILLS; kill++) {
    await using server = await spawnServer(environment);
    const api = connectAs(server, technician);
    const load = Promise.allSettled(
      Array.from({ length: CLIENTS }, async () => {
        for (;;) await sendVisit(api);
      }),
    );
    // Each kill falls at another point of the clients' work.
    const enough = confirmed.files.length + 1 + ((kill * 7) % 30);
    while (confirmed.files.length < enough) expect(await Promise.race([load, sleep(1)])).toBeUndefined();
    await server.stop('SIGKILL');
    for (const { reason } of await load) expect(reason.code).toMatch(/ECONN|EPIPE|UND_ERR_SOCKET/);
  }

  const server = await useServer(environment);
  const { db } = server.services;
  const idsIn = async (query) => new Set((await query.select('id').execute()).map(({ id }) => id));
  const missing = (ids, kept) => ids.filter((id) => !kept.has(id));
  expect(confirmed.inQc.length).toBeGreaterThan(10);
  expect(missing(confirmed.inQc, await idsIn(db.selectFrom('jobs').where('frozenRound', '=', 1)))).toEqual([]);
  expect(missing(confirmed.files, await idsIn(db.selectFrom('media_items').where('storedAt', 'is not', null)))).toEqual(
    [],
  );
  expect(missing(confirmed.messages, await idsIn(db.selectFrom('messages')))).toEqual([]);
  for (const { job, answers } of confirmed.visits)
    expect(JSON.parse((await server.getJob(job.id)).answers)).toMatchObject(
      Object.fromEntries(answers.map(({ fieldKey, value }) => [fieldKey, { value }])),
    );
  expect((await verifyRecords(server.services)).faults).toEqual([]);
});

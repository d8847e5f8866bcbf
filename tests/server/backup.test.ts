import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { decide, getQcQueue, getThread, getUnsentCount, sendText } from '@field-service/client';
import { restoreInto, takeBackup } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { photo, useField } from '../support/field.ts';
import { useServer, useStorage } from '../support/phones.ts';
import { runCli } from '../support/server-process.ts';

test('after a restore from an older backup, phones send again what it lacks', async () => {
  const environment = await useStorage();
  const { server, technician, outlet, phone, phoneOf, submit, jobId } = await useField({ environment });
  const supervisor = await server.addUser('supervisor');
  const backup = join(environment.DATA_DIR, 'backup');
  expect(await runCli(environment, 'backup', backup)).toMatchObject({ code: 0 });

  await server.publish('amc');
  const laterJobId = await server.addJob(technician, await server.addOutlet({ name: 'New Shop' }));
  await phone.sync.run();
  for (const id of [jobId, laterJobId]) await submit(id, [photo()]);
  await sendText(phone, { conversationId: `job.${laterJobId}`, title: outlet.name }, 'Done');
  await phone.sync.run();
  const reviewer = await phoneOf(supervisor);
  await decide(reviewer, { targetType: 'job', targetId: jobId, round: 1, decision: 'approved', remark: '' });
  await reviewer.sync.run();
  await server.close();

  const elsewhere = await useStorage();
  expect(await runCli(elsewhere, 'restore', backup)).toMatchObject({ code: 0 });
  const restored = await useServer(elsewhere);
  // The decision comes first, and must wait for its round.
  for (const [device, { user }] of [
    [reviewer, supervisor],
    [phone, technician],
  ]) {
    device.connection.serverUrl = restored.url;
    await device.sync.run();
    expect(device.status.get().failure.status).toBe(401);
    device.connection.token = (await restored.signIn(user)).token;
    await device.sync.run();
    expect(await getUnsentCount(device)).toBe(0);
  }
  await reviewer.sync.run();
  expect((await restored.getJob(jobId)).status).toBe('approved');
  expect(await getQcQueue(reviewer)).toMatchObject([{ id: laterJobId, outletName: 'New Shop' }]);
  expect((await getThread(reviewer, `job.${laterJobId}`)).messages).toMatchObject([{ text: 'Done' }]);
  expect(await verifyRecords(restored.services)).toMatchObject({ files: 2, faults: [] });
});

// With PostgreSQL and S3 at hand, these go from one kind of storage to the other.
test.each([
  [true, false],
  [false, true],
])('a backup taken under load restores whole (from local: %s, to local: %s)', async (fromLocal, toLocal) => {
  const { server, phone, submit, jobIds } = await useField({
    jobs: 12,
    environment: await useStorage({ local: fromLocal }),
  });
  await submit(jobIds[0], [photo()]);
  await phone.sync.run();
  for (const id of jobIds.slice(1)) await submit(id, [photo(1000)]);
  const backup = join(server.dataDir, 'backup');
  await Promise.all([phone.sync.run(), takeBackup(server.services, backup)]);

  const target = await useStorage({ local: toLocal });
  expect((await restoreInto(target, backup)).faults).toEqual([]);
  const restored = await useServer(target);
  expect(restored.services.install).toEqual(server.services.install);
  expect(await restored.getJob(jobIds[0])).toEqual(await server.getJob(jobIds[0]));
  expect(await verifyRecords(restored.services)).toMatchObject({
    faults: [],
    files: expect.toSatisfy((count) => count > 0),
  });
});

test('a damaged backup, or one of another installation, changes nothing', async () => {
  const { server } = await useField();
  const backup = join(server.dataDir, 'backup');
  await takeBackup(server.services, backup);
  await expect(takeBackup(server.services, backup)).rejects.toThrow('is not empty');

  const environment = await useStorage();
  const other = await useField({ environment });
  await other.server.close();
  await expect(restoreInto(environment, backup)).rejects.toThrow('another installation');
  await writeFile(join(backup, 'tables/jobs.ndjson.gz'), 'cut short');
  await expect(restoreInto(environment, backup)).rejects.toThrow('jobs is missing or damaged');
  expect((await (await useServer(environment)).getJob(other.jobId)).status).toBe('assigned');
});

import { expect, test } from 'vitest';
import { useServer } from '../support/phones.ts';

async function twoJobs() {
  const server = await useServer();
  await server.publish('amc');
  const technician = await server.addUser('technician');
  const outlet = await server.addOutlet();
  const push = (answers, who = technician) =>
    server.call(who, '/sync/push', { changes: { answers: { updated: answers } } });
  return { server, push, ids: [await server.addJob(technician, outlet), await server.addJob(technician, outlet)] };
}

const volts = (jobId, value) => ({
  id: `${jobId}.volts`,
  jobId,
  fieldKey: 'volts',
  value,
  round: 1,
  deviceId: 'one',
  rev: 1,
  updatedAt: 1,
});

test('a bad row refuses only its own job, and a repeat changes nothing', async () => {
  const { server, push, ids } = await twoJobs();
  const answers = [volts(ids[0], '{'), volts(ids[1], '230')];
  expect((await push(answers)).body.rejected).toMatchObject([
    { id: answers[0].id, message: expect.stringContaining('must be JSON text') },
  ]);
  const stored = await Promise.all(ids.map(server.getJob));
  expect(stored.map((job) => job.status)).toEqual(['assigned', 'draft']);
  await push(answers);
  expect(await Promise.all(ids.map(server.getJob))).toEqual(stored);
});

test('another technician can neither write nor pull a job', async () => {
  const { server, push, ids } = await twoJobs();
  const other = await server.addUser('technician');
  expect((await push([volts(ids[0], '230')], other)).body.rejected).toMatchObject([{ error: 'forbidden' }]);
  expect((await server.call(other, '/sync/pull?since=0')).body.changes.jobs).toBeUndefined();
});

test('the audit log cannot be changed', async () => {
  const { server } = await twoJobs();
  await expect(server.services.db.deleteFrom('audit_log').execute()).rejects.toThrow('append-only');
});

test('the API describes itself', async () => {
  expect((await (await useServer()).call(null, '/openapi.json')).body.paths).toHaveProperty(['/sync/push']);
});

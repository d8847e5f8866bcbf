import { expect, test } from 'vitest';
import { useField } from '../support/field.ts';

const answer = (jobId, fieldKey, value, deviceId = 'one') => ({
  ...{ id: `${jobId}.${fieldKey}`, jobId, fieldKey, value },
  ...{ round: 1, deviceId, rev: 1, updatedAt: 1 },
});

const push = async (server, who, table, updated) =>
  (await server.call(who, '/sync/push', { changes: { [table]: { updated } } })).body.rejected;

test('an answer of 9,000 nested brackets is refused, and its job still opens in the office', async () => {
  const { server, technician, jobId } = await useField();
  const nested = answer(jobId, 'note', '['.repeat(9000) + ']'.repeat(9000));
  expect(await push(server, technician, 'answers', [nested])).toMatchObject([
    { error: 'invalid', message: expect.stringContaining('nested at most 8 deep') },
  ]);
  expect((await server.call(await server.addUser('ops'), `/api/jobs/${jobId}`)).status).toBe(200);
});

test('a job takes a bounded amount of text from a bounded number of devices, and a page of such jobs ends early', async () => {
  const { server, technician, outlet, jobId } = await useField();
  const devices = Array.from({ length: 101 }, (_, index) => answer(jobId, 'note', '"x"', `device-${index}`));
  expect((await push(server, technician, 'answers', devices))[0]).toMatchObject({ reason: 'too_many_devices' });

  const fields = Array.from({ length: 40 }, (_, index) => ({
    key: `q${index}`,
    kind: 'text',
    label: { en: 'Q' },
    required: false,
  }));
  await server.publish('amc', [{ id: 'all', title: { en: 'All' }, fields }]);
  const fill = (id, count) =>
    push(
      server,
      technician,
      'answers',
      fields.slice(0, count).map(({ key }) => answer(id, key, `"${'x'.repeat(29_000)}"`)),
    );
  expect((await fill(await server.addJob(technician, outlet), 40))[0]).toMatchObject({ reason: 'too_much_text' });
  for (let filled = 0; filled < 6; filled++)
    expect(await fill(await server.addJob(technician, outlet), 30)).toEqual([]);
  const counts = [];
  for (
    let page = { timestamp: 0, hasMore: true, changes: {} };
    page.hasMore;
    counts.push(page.changes.answers.updated.length / 30)
  )
    page = (await server.call(technician, `/sync/pull?since=${page.timestamp}`)).body;
  expect(counts).toEqual([4, 2]);
});

test("another phone's write gets its turn while 2,000 new outlets are taken in", async () => {
  const { server, technician, outlet, jobId } = await useField();
  const { db } = server.services;
  const stalls = Array.from({ length: 2000 }, (_, index) => ({
    ...{
      id: `stall-${index}`,
      name: ['Café Ñandú', 'CAFÉ ÑANDÚ'][index] ?? `Stall ${index}`,
      regionId: outlet.regionId,
    },
    ...{ lat: 13 + index / 1000, lng: 77 },
  }));
  const stallsSoFar = async () =>
    (await db.selectFrom('outlets').select('id').where('id', 'like', 'stall-%').execute()).length;
  const pushing = push(server, technician, 'outlets', stalls);
  await expect.poll(stallsSoFar, { interval: 1 }).toBeGreaterThan(0);
  // Asked for straight from the writer, so that its place in the queue is all that counts.
  const ahead = await server.services.write(
    async (tx) => (await tx.db.selectFrom('outlets').select('id').execute()).length,
  );
  expect(ahead).toBeLessThan(stalls.length);
  expect(await push(server, technician, 'answers', [answer(jobId, 'volts', '230')])).toEqual([]);
  expect([await pushing, await stallsSoFar()]).toEqual([[], stalls.length]);
  expect(
    await db.selectFrom('outlets').select(['id', 'duplicateOf']).where('duplicateOf', 'is not', null).execute(),
  ).toEqual([{ id: 'stall-1', duplicateOf: 'stall-0' }]);
});

test('a record that one push repeats is taken in once', async () => {
  const { server, jobId } = await useField();
  const decision = { id: 'again', targetType: 'job', targetId: jobId, round: 1, decision: 'approved', decidedAt: 1 };
  const rejected = await push(server, await server.addUser('supervisor'), 'qc_decisions', Array(20_000).fill(decision));
  expect(rejected.map(({ reason }) => reason)).toEqual(['not_in_review']);
});

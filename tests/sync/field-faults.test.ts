// Faults that users of other offline apps have reported. Those of camera, keypad and storage are in apps/mobile/tests.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import {
  addCapture,
  asFailure,
  decide,
  getJobView,
  getThread,
  getUnsentCount,
  hasLostFiles,
  observeJobList,
  observeNotices,
  observeUnsent,
  openPhone,
  reopenJob,
  setAnswer,
  systemClock,
  TIMEOUT_MS,
} from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { DAY } from '@field-service/domain';
import { readWhole, SHORT_FORM } from '@field-service/server/testing';
import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { expect, onTestFinished, test } from 'vitest';
import { prepareDatabase } from '../../packages/client/src/store/adapter.ts';
import { schema } from '../../packages/client/src/store/schema.ts';
import { cut, photo, useField } from '../support/field.ts';
import { createManualClock } from '../support/manual-clock.ts';
import { current } from '../support/phones.ts';

test('an unsent draft is migrated by a newer app, and refused but never erased by an older one', async () => {
  const { server, technician, jobId } = await useField();
  const open = () => nodePlatform(join(server.dataDir, 'phone'));
  const phone = await openPhone(open(), server.url, technician);
  await phone.sync.run();
  await setAnswer(phone, jobId, 'note', 'unsent');
  await phone.close();

  const platform = open();
  onTestFinished(() => platform.sql.close());
  const newer = { ...schema, version: schema.version + 1 };
  await expect(prepareDatabase(platform.sql, newer, schemaMigrations({ migrations: [] }))).rejects.toMatchObject({
    code: 'database_version',
  });
  const steps = [addColumns({ table: 'answers', columns: [{ name: 'added', type: 'number' }] })];
  await prepareDatabase(platform.sql, newer, schemaMigrations({ migrations: [{ toVersion: newer.version, steps }] }));
  await expect(openPhone(platform, server.url, technician)).rejects.toThrow('Update the app');
  expect(await platform.sql.query('select value, added, _status from answers', [])).toEqual([
    { value: '"unsent"', added: 0, _status: 'created' },
  ]);
});

test('a job whose third upload is cut halfway waits outside QC, and the upload goes on from there', async () => {
  const { server, phone, network, submit, isInQc, jobId } = await useField();
  const photos = [photo(1000), photo(1000), photo(3_000_000)];
  const [, , third] = await submit(jobId, photos);
  let sent = 0;
  let broken = true;
  network.intercept = ({ path, body }) => {
    if (!path.includes(third.id)) return;
    // Parts grow with the link's speed, so on a fast one the part that passes halfway is also the last.
    if (broken && (sent > 1_000_000 || sent + body.length >= third.sizeBytes)) return cut();
    sent += body.length;
  };
  await phone.sync.run();
  expect([await isInQc(), sent > 0]).toEqual([false, true]);
  broken = false;
  await phone.sync.retry();
  expect([await isInQc(), sent]).toEqual([true, third.sizeBytes]);
  expect((await readWhole(server.services.files, third.remoteKey)).equals(photos[2].bytes)).toBe(true);
});

test.each(['/sync/push', '/files/'])('work stays pending when a Wi-Fi login page answers %s', async (route) => {
  const { phone, network, submit, isInQc, badge, jobId } = await useField();
  await submit(jobId, [photo()]);
  network.intercept = ({ path }) => path.startsWith(route) && new Response('<html>Sign in to this Wi-Fi');
  await phone.sync.run();
  expect([await badge(), await isInQc()]).toEqual(['pending', false]);
  network.intercept = null;
  await phone.sync.retry();
  expect([await badge(), await isInQc()]).toEqual(['synced', true]);
});

test('200 queued jobs drain by themselves through a 100 KB limit that drops every third request', async () => {
  const hurried = {
    ...systemClock,
    after: (ms, callback) => systemClock.after(ms === TIMEOUT_MS ? ms : ms / 100, callback),
  };
  const { phone, network, submit, isInQc, jobIds } = await useField({ jobs: 200, platform: { clock: hurried } });
  for (const jobId of jobIds) {
    await setAnswer(phone, jobId, 'note', 'n'.repeat(3000));
    await submit(jobId);
  }
  let requests = 0;
  let tooLarge = 0;
  network.intercept = ({ body }) =>
    ++requests % 3 === 0
      ? cut()
      : body?.length > 100_000 && ++tooLarge && new Response('<html>Too large', { status: 413 });
  phone.sync.start();
  await expect.poll(() => getUnsentCount(phone), { timeout: 45_000 }).toBe(0);
  expect(tooLarge).toBeGreaterThan(0);
  expect(await Promise.all(jobIds.map(isInQc))).not.toContain(false);
});

test.each(['invalid', 'without its photo'])(
  'a first job that is %s blocks no other, says why, and can be mended',
  async (fault) => {
    const { phone, submit, isInQc, jobIds, jobId } = await useField({ jobs: 3 });
    const [item] = await submit(jobId, [photo()]);
    for (const other of jobIds.slice(1)) await submit(other, [photo()]);
    if (fault === 'invalid')
      await phone.store.write((edits) => edits.patch('answers', `${jobId}.volts`, { value: '9999' }));
    else await phone.platform.files.remove(`${item.id}.jpg`);
    await phone.sync.run();
    expect(await Promise.all(jobIds.map(isInQc))).toEqual([false, true, true]);

    const view = await getJobView(phone, jobId);
    if (fault === 'invalid') {
      expect(view.job).toMatchObject({ status: 'draft', problem: '"Volts" must be at most 480.' });
    } else {
      expect([view.syncState, hasLostFiles(view)]).toEqual(['failed', true]);
      await reopenJob(phone, jobId);
      await addCapture(phone, jobId, 'photo', photo(), item.id);
    }
    await submit(jobId);
    await phone.sync.run();
    expect([await isInQc(), await getUnsentCount(phone)]).toEqual([true, 0]);
  },
);

test('a server that never answers leaves the last sync time and the badges as they were', async () => {
  const clock = createManualClock();
  const { phone, submit, badge } = await useField({ platform: { clock } });
  const { lastSyncAt } = phone.status.get();
  await using silent = createServer(() => clock.advance(TIMEOUT_MS)).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  phone.connection.serverUrl = `http://127.0.0.1:${silent.address().port}`;
  await submit();
  await phone.sync.run();
  silent.closeAllConnections();
  expect(phone.status.get()).toMatchObject({ lastSyncAt, syncing: false, failure: { code: 'unreachable' } });
  expect(await badge()).toBe('pending');
});

test("a month-old job reaches its new holder whole in one pass, and the old holder's draft reaches the record", async () => {
  const { server, phone, phoneOf, jobId } = await useField();
  const ops = await server.addUser('ops');
  await server.call(ops, '/messages', {
    id: 'early',
    conversationId: `job.${jobId}`,
    text: 'Use the back door',
    sentAt: 1,
  });
  const item = await addCapture(phone, jobId, 'photo', photo());
  server.clock.aheadMs = 31 * DAY;
  const other = await server.addUser('technician', { regions: ['South'] });
  const otherPhone = await phoneOf(other);
  await server.call(ops, '/api/jobs/changes', {
    action: 'reassign',
    jobs: { ids: [jobId] },
    assigneeId: other.user.id,
  });

  await otherPhone.sync.run();
  expect(await getJobView(otherPhone, jobId)).toMatchObject({
    job: { status: 'assigned', round: 2 },
    outlet: { name: 'Corner Shop' },
    steps: SHORT_FORM,
    media: new Map(),
  });
  expect((await getThread(otherPhone, `job.${jobId}`)).messages).toMatchObject([{ id: 'early' }]);

  await phone.sync.run();
  expect(await current(observeJobList(phone))).toEqual([]);
  expect(await current(observeNotices(phone))).toMatchObject([{ subject: 'Corner Shop', error: 'superseded' }]);
  expect([await getUnsentCount(phone), await phone.platform.files.list()]).toEqual([0, []]);
  expect((await server.call(ops, `/api/jobs/${jobId}`)).body).toMatchObject({
    lateWork: [{ answers: { photo: [item.id] } }],
    evidence: { [item.id]: { url: expect.any(String) } },
  });
});

test('a photo that is deleted after a sync stays deleted', async () => {
  const { technician, phone, phoneOf, jobId } = await useField();
  await addCapture(phone, jobId, 'photo', photo());
  await phone.sync.run();
  await setAnswer(phone, jobId, 'photo', []);
  await phone.sync.run();
  await phone.sync.run();
  for (const device of [phone, await phoneOf(technician)])
    expect((await getJobView(device, jobId)).answers).toEqual({ photo: [] });
});

test('after the session expires the form works on, and everything goes after signing in', async () => {
  const { server, technician, phone, submit, isInQc, jobIds } = await useField({ jobs: 3 });
  for (const jobId of jobIds.slice(1)) await submit(jobId, [photo()]);
  server.clock.aheadMs = 91 * DAY;
  await phone.sync.run();
  expect(phone.status.get().failure.status).toBe(401);
  await submit(jobIds[0], [photo()]);
  phone.connection.token = (await server.signIn(technician.user)).token;
  await phone.sync.run();
  expect(await Promise.all(jobIds.map(isInQc))).toEqual([true, true, true]);
});

test('a draft keeps an option that a later version drops, through QC, a return and a resubmission', async () => {
  const { server, technician, outlet, phone, phoneOf, submit, isInQc } = await useField({ jobs: 0 });
  const formWith = (options) => [
    ...SHORT_FORM,
    {
      id: 'door',
      title: { en: 'Door' },
      fields: [{ key: 'door', kind: 'choice', label: { en: 'Door' }, required: true, options }],
    },
  ];
  await server.publish('amc', formWith(['glass', 'solid']));
  const jobId = await server.addJob(technician, outlet);
  await phone.sync.run();
  await setAnswer(phone, jobId, 'door', 'solid');
  await server.publish('amc', formWith(['glass']));
  const reviewer = await phoneOf('supervisor');
  for (const round of [1, 2]) {
    await phone.sync.run();
    await submit(jobId);
    await phone.sync.run();
    await reviewer.sync.run();
    expect(await isInQc(jobId)).toBe(true);
    expect(await getJobView(reviewer, jobId)).toMatchObject({
      steps: formWith(['glass', 'solid']),
      answers: { door: 'solid' },
    });
    await decide(reviewer, { targetType: 'job', targetId: jobId, round, decision: 'returned', remark: 'Look again' });
    await reviewer.sync.run();
  }
});

test('a full phone says so, keeps what it had, and leaves no half capture', async () => {
  const { phone, submit, isInQc, jobId } = await useField();
  await setAnswer(phone, jobId, 'note', 'kept');
  await phone.store.select('pragma max_page_count = 1');
  expect(await setAnswer(phone, jobId, 'note', 'न'.repeat(4000)).catch(asFailure)).toMatchObject({
    code: 'storage_full',
  });
  await phone.store.select('pragma max_page_count = 100000');

  const { files } = phone.platform;
  const { write } = files;
  files.write = (name, bytes) =>
    write(name, bytes.slice(0, 10)).then(() => Promise.reject(new Error('write failed: ENOSPC')));
  expect(await addCapture(phone, jobId, 'photo', photo()).catch(asFailure)).toMatchObject({ code: 'storage_full' });
  expect([(await getJobView(phone, jobId)).answers, await files.list()]).toEqual([{ note: 'kept' }, []]);

  files.write = write;
  await submit(jobId, [photo()]);
  await phone.sync.run();
  expect([await isInQc(), (await getJobView(phone, jobId)).answers.note]).toEqual([true, 'kept']);
});

test('a full server says so, and the phone keeps the file until there is room', async () => {
  const { server, phone, submit, isInQc, jobId } = await useField({ environment: { LOG_LEVEL: 'silent' } });
  const { files } = server.services;
  const { put } = files;
  files.put = () => Promise.reject(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  await submit(jobId, [photo()]);
  await phone.sync.run();
  expect(await current(observeUnsent(phone))).toMatchObject([{ id: jobId, problem: 'server_full' }]);
  files.put = put;
  await phone.sync.retry();
  expect(await isInQc()).toBe(true);
});

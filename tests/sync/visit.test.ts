import {
  addCapture,
  decide,
  ensureFile,
  getJobView,
  getQcQueue,
  observeJobList,
  requestCode,
  setAnswer,
  submitJob,
  systemClock,
  verifyCode,
} from '@field-service/client';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { current, usePhone, useServer } from '../support/phones.ts';

test('a mailed code signs a user in, once', async () => {
  const server = await useServer();
  const { user } = await server.addUser('technician');
  const connection = { fetch, clock: systemClock, serverUrl: server.url };
  await requestCode(connection, { email: user.email.toUpperCase() });
  const request = { email: user.email, code: server.lastCode(user.email) };
  expect((await verifyCode(connection, request)).user).toEqual(user);
  await expect(verifyCode(connection, request)).rejects.toMatchObject({ code: 'code_used' });
});

test('a visit is filled in, returned, mended and approved', async () => {
  const { server, jobId, phone } = await useField();
  const reviewer = await usePhone(server, await server.addUser('supervisor'));
  const capture = photo();
  const item = await addCapture(phone, jobId, 'photo', capture);
  await setAnswer(phone, jobId, 'volts', 190);
  await submitJob(phone, jobId);
  expect(await current(observeJobList(phone))).toMatchObject([{ status: 'submitted', syncState: 'pending' }]);

  await phone.sync.run();
  expect(phone.status.get().failure).toBeNull();
  expect(await current(observeJobList(phone))).toMatchObject([{ status: 'submitted', syncState: 'synced' }]);
  await reviewer.sync.run();
  expect(await getQcQueue(reviewer)).toMatchObject([
    { id: jobId, flags: [{ code: 'out_of_band', fieldKey: 'volts' }] },
  ]);
  expect(await reviewer.platform.files.read(await ensureFile(reviewer, item))).toEqual(capture.bytes);

  await decide(reviewer, {
    targetType: 'job',
    targetId: jobId,
    round: 1,
    decision: 'returned',
    remark: 'Measure again',
  });
  await reviewer.sync.run();
  await phone.sync.run();
  expect((await getJobView(phone, jobId)).job).toMatchObject({ status: 'returned', qcRemark: 'Measure again' });

  await setAnswer(phone, jobId, 'volts', 230);
  await submitJob(phone, jobId);
  await phone.sync.run();
  await reviewer.sync.run();
  expect(await getQcQueue(reviewer)).toMatchObject([{ id: jobId, round: 2, flags: [] }]);
  await decide(reviewer, { targetType: 'job', targetId: jobId, round: 2, decision: 'approved', remark: '' });
  await reviewer.sync.run();
  await phone.sync.run();
  expect((await getJobView(phone, jobId)).job.status).toBe('approved');
  await expect(setAnswer(phone, jobId, 'volts', 1)).rejects.toMatchObject({ code: 'read_only' });
});

import { addCapture, getJobView, getQcQueue, setAnswer, submitJob } from '@field-service/client';
import { expect, test } from 'vitest';
import { usePhone } from '../support/phones.ts';
import { sampleFile } from '../support/sample-files.ts';
import { review, submit, useOffice } from './office.ts';

/** Asha does the job offline while operations change it. */
async function useLateWork(action, { complete = true } = {}) {
  const office = await useOffice();
  const { server, call } = office;
  const [asha, vik] = [
    await server.addUser('technician', { name: 'Asha' }),
    await server.addUser('technician', { name: 'Vik' }),
  ];
  const jobId = await server.addJob(asha, await server.addOutlet());
  const phone = await usePhone(server, asha);
  await phone.sync.run();
  await setAnswer(phone, jobId, 'note', 'Sent in time');
  await phone.sync.run();
  await call('/jobs/changes', { action, assigneeId: vik.user.id, jobs: { ids: [jobId] } });
  const bytes = new Uint8Array(sampleFile('image/jpeg', 2000));
  await addCapture(phone, jobId, 'photo', {
    kind: 'photo',
    mime: 'image/jpeg',
    bytes,
    place: { lat: 12.97, lng: 77.59 },
  });
  if (complete) {
    await setAnswer(phone, jobId, 'volts', 222);
    await submitJob(phone, jobId);
  }
  await phone.sync.run();
  const record = async (id = jobId) => (await call(`/jobs/${id}`)).body;
  const [late] = (await record()).lateWork;
  const settle = (how) => call(`/late-work/${late.id}`, { action: how });

  async function expectInQc(id) {
    const job = await record(id);
    expect(job).toMatchObject({
      status: 'submitted',
      assigneeName: 'Asha',
      answers: { volts: 222, note: 'Sent in time' },
    });
    const file = await fetch(server.url + job.evidence[job.answers.photo[0]].url);
    expect(new Uint8Array(await file.arrayBuffer())).toEqual(bytes);
    const reviewer = await usePhone(server, await server.addUser('supervisor'));
    await reviewer.sync.run();
    expect(await getQcQueue(reviewer)).toMatchObject([{ id, round: job.round }]);
    await phone.sync.run();
    expect((await getJobView(phone, id)).job.status).toBe('submitted');
    expect(await office.rows('/jobs?status=late')).toEqual([]);
  }
  return { ...office, jobId, vik, late, record, settle, expectInQc };
}

test.each(['reassign', 'cancel'])('late work takes its job back after a %s', async (action) => {
  const { jobId, late, rows, call, settle, expectInQc } = await useLateWork(action);
  expect(late).toMatchObject({ authorName: 'Asha', state: 'open', answers: { volts: 222 } });
  expect(await rows('/jobs?status=late')).toMatchObject([{ id: jobId }]);
  expect((await call('/dashboard')).body.lateWork).toBe(1);
  for (const { body } of [await settle('send'), await settle('send')]) expect(body).toEqual({ id: jobId });
  await expectInQc(jobId);
});

test('late work becomes a job of its own once another has handed the job in', async () => {
  const { server, jobId, vik, rows, record, settle, expectInQc } = await useLateWork('reassign');
  await submit(server, vik, jobId);
  await review(server, jobId, 'approved', { round: 2 });
  const [first, second] = await Promise.all([settle('send'), settle('send')]);
  expect(second).toEqual(first);
  await expectInQc(first.body.id);
  expect(await rows('/jobs')).toHaveLength(2);
  expect(await record()).toMatchObject({
    status: 'approved',
    assigneeName: 'Vik',
    answers: { volts: 230 },
    lateWork: [{ state: 'sent' }],
  });
});

test('unfinished late work cannot go to QC, but can be dismissed', async () => {
  const { record, settle } = await useLateWork('reassign', { complete: false });
  expect((await settle('send')).body).toEqual({
    error: 'incomplete',
    message: expect.stringContaining('"Volts" needs an answer'),
  });
  expect(await record()).toMatchObject({ status: 'assigned', assigneeName: 'Vik', lateWork: [{ state: 'open' }] });
  await settle('dismiss');
  expect((await settle('send')).body.error).toBe('settled');
  expect((await record()).trail.at(-1)).toMatchObject({ action: 'job.late_work_dismissed', actorName: 'ops' });
});

import { expect, test } from 'vitest';
import { roundNumber, roundsBefore } from '../../apps/office/src/jobs/record/round-numbers.ts';
import { review, submit, useOffice } from './office.ts';

test("each technician's rounds are counted from 1, and compared only with their own", async () => {
  const { server, call } = await useOffice();
  const [first, second, namesake] = [
    await server.addUser('technician'),
    await server.addUser('technician', { name: 'Asha' }),
    await server.addUser('technician', { name: 'Asha' }),
  ];
  const jobId = await server.addJob(first, await server.addOutlet());
  const record = async () => (await call(`/jobs/${jobId}`)).body;
  const reassign = ({ user }) =>
    call('/jobs/changes', { action: 'reassign', assigneeId: user.id, jobs: { ids: [jobId] } });
  await reassign(second);
  await submit(server, second, jobId);
  await review(server, jobId, 'returned', { round: 2 });
  await reassign(namesake);
  const reassigned = await record();
  expect(roundNumber(reassigned, reassigned.round)).toBe(1);
  expect(roundsBefore(reassigned, reassigned.round)).toEqual([]);

  await submit(server, namesake, jobId, { volts: 231 });
  await review(server, jobId, 'returned', { round: 3 });
  await submit(server, namesake, jobId, { volts: 232 });
  const job = await record();
  expect(job.rounds.map(({ round }) => roundNumber(job, round))).toEqual([1, 1, 2]);
  expect(roundsBefore(job, job.round)).toMatchObject([{ answers: { volts: 231 } }]);
});

import { addCapture, getJobView, hasLostFiles, setAnswer, submitJob, systemClock } from '@field-service/client';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { usePhone, useServer } from '../support/phones.ts';

/** A submitted job with one photo, on a phone whose uploads go through `put`. */
async function submittedWithPhoto(put) {
  const server = await useServer();
  await server.publish('amc');
  const technician = await server.addUser('technician');
  const jobId = await server.addJob(technician, await server.addOutlet());
  const phone = await usePhone(server, technician, {
    clock: { ...systemClock, now: () => Date.now() + server.clock.aheadMs },
    fetch: (url, init) => (init.method === 'PUT' ? put(() => fetch(url, init), server) : fetch(url, init)),
  });
  await phone.sync.run();
  await addCapture(phone, jobId, 'photo', photo(60_000));
  await setAnswer(phone, jobId, 'volts', 230);
  await submitJob(phone, jobId);
  return {
    server,
    phone,
    state: async () => [(await getJobView(phone, jobId)).syncState, (await server.getJob(jobId)).frozenRound],
  };
}

test('an upload backs off for 30 s, 2 min and 10 min, then waits for Retry', async () => {
  let tries = 0;
  const { server, phone, state } = await submittedWithPhoto((send) =>
    ++tries <= 4 ? Promise.resolve(new Response('<html>Wi-Fi login')) : send(),
  );
  await phone.sync.run();
  for (const [index, wait] of [30_000, 120_000, 600_000].entries()) {
    server.clock.aheadMs += wait / 2;
    await phone.sync.run();
    expect([tries, ...(await state())]).toEqual([index + 1, 'pending', 0]);
    server.clock.aheadMs += wait / 2;
    await phone.sync.run();
  }
  await phone.sync.run();
  expect([tries, ...(await state())]).toEqual([4, 'failed', 0]);
  await phone.sync.retry();
  expect(await state()).toEqual(['synced', 1]);
});

test('an expired upload URL is replaced within the pass', async () => {
  const statuses = [];
  const { phone, state } = await submittedWithPhoto(async (send, server) => {
    server.clock.aheadMs = 16 * 60_000;
    const response = await send();
    statuses.push(response.status);
    return response;
  });
  await phone.sync.run();
  expect(statuses.slice(0, 2)).toEqual([403, 200]);
  expect(await state()).toEqual(['synced', 1]);
});

test('small files go in one request, and a damaged one among them holds no other back', async () => {
  const { phone, network, submit, isInQc, jobIds } = await useField({ jobs: 3 });
  const puts = [];
  network.intercept = ({ method, path }) => void (method === 'PUT' && puts.push(path));
  await submit(jobIds[0], [photo(100), photo(200), photo(300)]);
  await phone.sync.run();
  expect(puts).toEqual(['/media/files']);

  const [damaged] = await submit(jobIds[1], [photo(100)]);
  await submit(jobIds[2], [photo(100), photo(100)]);
  await phone.platform.files.write(`${damaged.id}.jpg`, new Uint8Array(damaged.sizeBytes));
  await phone.sync.run();
  expect(await Promise.all(jobIds.map(isInQc))).toEqual([true, false, true]);
  expect(hasLostFiles(await getJobView(phone, jobIds[1]))).toBe(true);
});

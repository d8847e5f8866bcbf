import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { LIMITS } from '@field-service/domain';
import { expect, test } from 'vitest';
import { freePorts } from '../../scripts/daemons.ts';
import { photo, useField } from '../support/field.ts';
import { useStorage } from '../support/phones.ts';
import { runCli, spawnServer } from '../support/server-process.ts';

test('logs are lines of JSON without a token, a link or a signed URL', async () => {
  const environment = await useStorage();
  const { technician, phone, submit, jobId } = await useField({ environment });
  await using server = await spawnServer({ ...environment, LOG_LEVEL: 'debug' });
  phone.connection.serverUrl = server.url;
  await submit(jobId, [photo()]);
  phone.sync.start();
  await phone.sync.run();
  for (const path of ['/files/jobs/a/b.jpg?signature=SECRET', '/app/sign-in?linkToken=SECRET', '/nowhere?token=SECRET'])
    await (await fetch(server.url + path)).text();
  await server.stop('SIGTERM');
  expect(server.lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'PUT', route: '/files/*', status: 200 }),
  );
  expect(server.lines.filter((line) => line.includes(technician.token) || /SECRET|signature=/.test(line))).toEqual([]);
});

test('on being told to stop, the server finishes the request under way and exits, sockets or not', async () => {
  const environment = await useStorage();
  const { technician, phone, jobId } = await useField({ environment });
  await using server = await spawnServer(environment);
  phone.connection.serverUrl = server.url;
  phone.sync.start();
  await expect.poll(() => phone.status.get().live).toBe(true);
  const slow = request(`${server.url}/messages`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${technician.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const stopped = server.stop('SIGTERM');
  await expect.poll(() => phone.status.get().live).toBe(false);
  const [response] = await once(
    slow.end(JSON.stringify({ id: 'last', conversationId: `job.${jobId}`, text: 'Bye', sentAt: 1 })),
    'response',
  );
  expect([response.resume().statusCode, await stopped]).toEqual([200, 0]);
});

test('metrics are served on their own port only', async () => {
  const [port] = await freePorts(1);
  const { server, phone, submit } = await useField({ environment: { METRICS_PORT: `${port}` } });
  await submit();
  await phone.sync.run();
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain('field_service_jobs_waiting 1');
  expect(metrics).toContain('field_service_request_seconds_count{method="POST",route="/sync/push",status="200"} 1');
  expect((await server.call(null, '/metrics')).status).toBe(404);
});

test('a server that others can reach says at start that nobody will get a code', async () => {
  await using server = await spawnServer({ ...(await useStorage()), PUBLIC_URL: 'https://field.example.com' });
  await expect.poll(() => server.lines.join()).toContain('nobody will get a sign-in code');
});

test.each([
  [{ TIME_ZONE: 'India' }, 'TIME_ZONE: must be a time zone'],
  [{ S3_BUCKET: 'photos' }, 'S3 needs all of'],
  [{ DATABASE_URL: 'postgres://127.0.0.1:CLOSED/field' }, 'DATABASE_URL: the database cannot be opened'],
  [
    {
      S3_BUCKET: 'photos',
      S3_ENDPOINT: 'http://127.0.0.1:CLOSED',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'key',
    },
    'Files cannot be stored',
  ],
])('%j is refused at start', async (settings, message) => {
  const [closed] = await freePorts(1);
  const environment = {
    ...(await useStorage({ local: true })),
    PORT: '0',
    ...JSON.parse(JSON.stringify(settings).replace('CLOSED', closed)),
  };
  expect(await runCli(environment, 'serve')).toEqual({ code: 1, output: expect.stringContaining(message) });
});

test('sizes, counts and rates past their limits are refused', async () => {
  const { server, technician, jobId } = await useField();
  const statusOf = async (path, body) => (await server.call(technician, path, body)).status;
  const ids = (count) => Array.from({ length: count }, (_, index) => `id${index}`);
  expect(await statusOf('/sync/push', { changes: { jobs: { updated: ids(5001).map((id) => ({ id })) } } })).toBe(413);
  expect(await statusOf('/media/upload-urls', { ids: ids(LIMITS.idsPerRequest + 1) })).toBe(400);
  expect(
    await statusOf('/messages', {
      id: 'long',
      conversationId: `job.${jobId}`,
      text: 'x'.repeat(LIMITS.textLength + 1),
      sentAt: 1,
    }),
  ).toBe(400);

  // Refused on its stated length, before any of it is sent.
  const large = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${technician.token}`,
      'content-type': 'application/json',
      'content-length': LIMITS.pushBytes + 1,
    },
  });
  large.flushHeaders();
  expect((await once(large, 'response'))[0].statusCode).toBe(413);
  large.destroy();

  const codes = [];
  for (const _ of ids(6)) codes.push(await statusOf('/auth/request', technician.user));
  expect(codes).toEqual([200, 200, 200, 200, 200, 429]);
  const reports = await Promise.all(ids(121).map((id) => statusOf(`/reports/${id}`)));
  expect(reports.filter((status) => status === 429)).toHaveLength(1);
});

test('an install is filled from the command line before its server has first run', async () => {
  const environment = await useStorage();
  for (const [kind, text] of Object.entries({
    outlets: 'name,code,region\nKiosk,K1,North',
    users: 'email,role,region\ntech@example.com,technician,North',
    jobs: 'outlet,type,technician,date\nK1,recce,tech@example.com,2027-04-13',
  })) {
    const file = join(environment.DATA_DIR, `${kind}.csv`);
    await writeFile(file, text);
    const { output } = await runCli(environment, 'import', kind, file, '--json');
    expect(JSON.parse(output)).toEqual({ created: 1, updated: 0, unchanged: 0, errors: [] });
  }
});

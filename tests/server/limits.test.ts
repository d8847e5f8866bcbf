// Whatever a request oversteps, the reply names the limit in plain words.
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { LIMITS } from '@field-service/domain';
import { expect, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { photo, useField } from '../support/field.ts';
import { useServer } from '../support/phones.ts';

/** How the validation library and the web framework word things when left to themselves. */
const LIBRARY_WORDS = /Invalid \w+:|Expected |[Rr]eceived |undefined|\[object |Request body is too large|Rate limit/;

const idsOf = (count: number): string[] => Array.from({ length: count }, (_, index) => `id${index}`);

test('each limit is named, with the place where it was passed', async () => {
  const server = await useServer();
  const ops = await server.addUser('ops');
  const refusalOf = async (path: string, body?: unknown) => (await server.call(ops, path, body)).body.message;
  const cancel = (jobs: unknown) => refusalOf('/api/jobs/changes', { action: 'cancel', jobs });

  expect(await cancel({ ids: idsOf(26_000) })).toBe('jobs.ids: takes at most 1,000 items, but has 26,000');
  expect(await cancel({ ids: ['a/b'] })).toBe('jobs.ids.0: must be 1 to 64 letters, digits, - or _');
  expect(await cancel({ filter: { stauts: 'draft' } })).toBe('jobs.filter.stauts: is not known here');
  expect(await cancel({ filter: { order: 'up' } })).toBe('jobs.filter.order: must be one of asc, desc');
  expect(await cancel(undefined)).toBe('jobs: is missing');
  expect(await refusalOf('/api/jobs/changes', { action: 'burn' })).toBe(
    'action: must be one of reassign, reschedule, cancel',
  );
  expect(await refusalOf('/api/regions', { name: 'x'.repeat(201) })).toBe(
    'name: takes at most 200 characters, but has 201',
  );
  expect(await refusalOf('/api/regions', { name: 7 })).toBe('name: must be text');
  expect(await refusalOf('/sync/pull?pageSize=251')).toBe('pageSize: must be at most 250');
  expect(await refusalOf('/api/regions', { name: 'x'.repeat(2 ** 20) })).toBe('This request takes at most 1 MB.');
  expect(await refusalOf('/sync/push', { changes: 'x'.repeat(LIMITS.pushBytes) })).toBe(
    'This request takes at most 4 MB.',
  );
  expect(await refusalOf('/auth/request', { email: 'x'.repeat(70_000) })).toBe('This request takes at most 64 KB.');
  expect(await refusalOf('/api/regions', Array(100_001).fill(0))).toBe('This request takes at most 100,000 values.');
  expect(await refusalOf('/api/regions', { name: '",'.repeat(200_000) })).toMatch(/^name: takes at most 200/);
  for (let asked = 0; asked < 20; asked++) await refusalOf('/api/reports/en');
  expect((await server.call(ops, '/api/reports/en')).body).toEqual({
    error: 'too_many_requests',
    message: 'This can be asked for 20 times a minute. Wait a minute, then try again.',
  });
});

test('a body that does not say how long it is meets the same limit', async () => {
  const server = await useServer();
  const { token } = await server.addUser('ops');
  const send = async (padding: number) => {
    const response = await fetch(`${server.url}/api/regions`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: new Blob([JSON.stringify({ name: 'South', padding: 'x'.repeat(padding) })]).stream(),
      duplex: 'half',
    });
    return response.json();
  };
  expect(await send(2 ** 20)).toEqual({ error: 'too_large', message: 'This request takes at most 1 MB.' });
  expect(await send(2 ** 19)).toHaveProperty('id');
});

test('uploads that stall or are cut off hold up no other, and leave nothing behind', async () => {
  const { server, technician, phone, jobIds, submit, isInQc } = await useField({ jobs: 2 });
  const start = (sentBytes: number) =>
    new Promise<ReturnType<typeof request>>((resolve) => {
      const headers = { authorization: `Bearer ${technician.token}`, 'content-length': LIMITS.mediaBytes };
      const upload = request(`${server.url}/media/files?ids=a`, { method: 'PUT', headers }).on('error', () => {});
      upload.write(Buffer.alloc(sentBytes), () => resolve(upload));
    });
  // More than the server keeps in memory, so the photo that follows waits on disk.
  const stalled = await Promise.all(Array.from({ length: 8 }, () => start(LIMITS.mediaBytes - 1)));
  await submit(jobIds[0], [photo(2_000_000)]);
  await phone.sync.run();
  expect(await isInQc(jobIds[0])).toBe(true);

  for (const upload of stalled) upload.destroy();
  await Promise.all(Array.from({ length: 8 }, async () => (await start(LIMITS.mediaBytes)).destroy()));
  await submit(jobIds[1], [photo(2_000_000)]);
  await phone.sync.run();
  expect(await isInQc(jobIds[1])).toBe(true);
  expect((await readdir(server.dataDir)).filter((name) => name.endsWith('.tmp'))).toEqual([]);
});

test('no route answers odd input in a library’s words, or with a fault of the server', async () => {
  const server = await useServer();
  const { user } = await server.addUser('ops');
  const odd = [null, true, -1, 0.5, 1e300, '', 'x'.repeat(5000), '\0', [], [null], idsOf(6000), {}, { odd: 1 }];
  /** The names of a schema's properties, at any depth. */
  const keysOf = (schema: unknown): string[] =>
    typeof schema === 'object' && schema !== null
      ? [...Object.keys(schema.properties ?? {}), ...Object.values(schema).flatMap(keysOf)]
      : [];
  const { paths } = (await server.call(null, '/openapi.json')).body;
  const faults: string[] = [];
  let tried = 0;
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(operations)) {
      if (method === 'head' || (!requestBody && parameters.length === 0)) continue;
      // A session for each route, which has its own allowance of requests.
      const session = await server.signIn(user);
      const url = path
        .replace('{format}', 'csv')
        .replace('{kind}', 'outlets')
        .replace(/\{.*?\}/g, 'en');
      const keys = keysOf(requestBody);
      const bodies = requestBody
        ? [...odd, ...odd.map((value) => Object.fromEntries(keys.map((key) => [key, value])))]
        : [];
      const queries = parameters
        .filter((parameter) => parameter.in === 'query')
        .flatMap(({ name }) => [`?${name}=${'9'.repeat(400)}`, `?${name}=a&${name}=%00`]);
      for (const [query, body] of [...bodies.map((json) => ['', json]), ...queries.map((text) => [text])]) {
        const response = await fetch(server.url + url + query, {
          method: method.toUpperCase(),
          headers: {
            authorization: `Bearer ${session.token}`,
            ...(body !== undefined && { 'content-type': 'application/json' }),
          },
          body: JSON.stringify(body),
        });
        const text = await response.text();
        tried += 1;
        if (response.status >= 500 || (!response.ok && LIBRARY_WORDS.test(text)))
          faults.push(`${method} ${url}${query.slice(0, 30)} ${JSON.stringify(body)?.slice(0, 60)}: ${text}`);
      }
    }
  }
  expect(faults).toEqual([]);
  expect(tried).toBeGreaterThan(500);
});

test('an answer that is too long is called so', async () => {
  const { server, technician, jobId } = await useField();
  const stamp = { round: 1, deviceId: 'a', rev: 1, updatedAt: 1 };
  const answers = Object.entries({ volts: 230, note: 'x'.repeat(4001) }).map(([fieldKey, value]) => ({
    id: `${jobId}.${fieldKey}`,
    jobId,
    fieldKey,
    value: JSON.stringify(value),
    ...stamp,
  }));
  const { body } = await server.call(technician, '/sync/push', {
    changes: { jobs: { updated: [{ id: jobId, status: 'submitted', ...stamp }] }, answers: { updated: answers } },
  });
  expect(body.rejected).toMatchObject([{ message: '"Note" takes at most 4,000 characters.' }]);
});

test('half of a character is stored the same way in a record and in its audit entry', async () => {
  const { server, technician, outlet } = await useField();
  const lines = JSON.stringify([{ name: 'Tube', qty: 1, unit: 'm' }]);
  const sheet = { id: 'tube', outletId: outlet.id, status: 'submitted', lines, deviceId: 'a', rev: 1, updatedAt: 1 };
  const { body } = await server.call(technician, '/sync/push', {
    changes: { material_submissions: { updated: [{ ...sheet, note: 'Cut \ud83d, whole \u{1f44d}' }] } },
  });
  expect(body.rejected).toEqual([]);
  expect((await verifyRecords(server.services)).faults).toEqual([]);
  const { note } = await server.services.db.selectFrom('material_submissions').select('note').executeTakeFirstOrThrow();
  expect(note).toBe('Cut \ufffd, whole \u{1f44d}');
});

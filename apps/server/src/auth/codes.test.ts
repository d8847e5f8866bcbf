import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '@field-service/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';

async function useAccount() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { user } = await server.addUser('technician');
  const outbox = join(server.dataDir, 'outbox');
  const read = new Set<string>();
  let latest = '';
  const verify = (code: string) => server.call(null, '/auth/verify', { email: user.email, code });
  return {
    server,
    user,
    verify,
    /** What the owner finds at the top of their inbox. */
    latestCode: () => latest,
    guess: () => verify(latest === '000000' ? '111111' : '000000'),
    async request() {
      const reply = await server.call(null, '/auth/request', { email: user.email });
      for (const name of await readdir(outbox).catch(() => [])) {
        if (read.has(name)) continue;
        read.add(name);
        latest = (await readFile(join(outbox, name), 'utf8')).match(/Subject: ([\d ]+) is your/)[1];
      }
      return reply;
    },
  };
}

test('a code that no longer works is refused with its cause', async () => {
  const { server, request, verify, latestCode } = await useAccount();
  await request();
  const used = latestCode();
  expect((await verify(used)).status).toBe(200);
  expect((await verify(used)).body.error).toBe('code_used');

  await request();
  const expired = latestCode();
  server.clock.aheadMs = 11 * MINUTE;
  await request();
  expect((await verify(expired)).body.error).toBe('code_expired');
  expect((await verify(latestCode())).status).toBe(200);
  expect((await server.call(null, '/auth/verify', { linkToken: 'stale' })).body).toEqual({
    error: 'link_expired',
    message: 'link expired',
  });
});

test('a switched-off account is told so, and an unknown address that it has no account', async () => {
  const { server, user, request, verify, latestCode } = await useAccount();
  await request();
  await server.call(await server.addUser('ops'), `/api/users/${user.id}`, { ...user, active: false }, 'PUT');
  for (const { body } of [await request(), await verify(latestCode())])
    expect(body).toEqual({ error: 'account_off', message: expect.stringContaining('Unsent work stays safe') });
  expect((await server.call(null, '/auth/request', { email: 'nobody@example.com' })).body).toEqual({
    error: 'no_account',
    message: 'no account for this e-mail',
  });
});

test('however many codes were asked for, the latest mail works, and mails slow down', async () => {
  const { server, request, verify, latestCode } = await useAccount();
  const mailed: number[] = [];
  for (let round = 0; round < 8; round++) {
    server.clock.aheadMs += 11 * MINUTE;
    mailed.push(0);
    while ((await request()).status === 200) mailed[round]++;
  }
  expect(mailed).toEqual([5, 5, 5, 5, 5, 5, 1, 1]);
  expect((await verify(latestCode())).status).toBe(200);
});

test('ten wrong tries make codes long, and no number of tries ends a long one', async () => {
  const { server, request, verify, guess, latestCode } = await useAccount();
  // Waiting between tries earns no more of them.
  for (let round = 0; round < 2; round++) {
    server.clock.aheadMs += 3000 * MINUTE;
    expect((await request()).body).toEqual({ ok: true });
    for (let tries = 0; tries < 4; tries++) await guess();
  }
  await request();
  for (let tries = 0; tries < 2; tries++) expect((await guess()).body.error).toBe('wrong_code');
  expect((await verify(latestCode())).body.error).toBe('too_many_tries');

  expect((await request()).body).toEqual({ ok: true, digits: 16 });
  expect(latestCode()).toMatch(/^(\d{4} ){3}\d{4}$/);
  for (let tries = 0; tries < 20; tries++) expect((await guess()).body.error).toBe('wrong_code');
  expect((await verify(latestCode())).status).toBe(200);
  expect((await request()).body).toEqual({ ok: true });
});

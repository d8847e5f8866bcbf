import { DAY } from '@field-service/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';
import { clearOldSessions } from './old-sessions.ts';
import { startSession } from './sessions.ts';

async function useCompany() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { user: operator } = await server.addUser('ops');
  const asOps = async (path: string, json?: unknown, method?: string) =>
    (await server.call(await server.signIn(operator), `/api${path}`, json, method)).body;
  return {
    server,
    asOps,
    refusalOf: async (who) => (await server.call(who, '/sync/pull')).body,
    async revoke({ user }) {
      for (const { id } of await asOps(`/users/${user.id}/sessions`))
        await asOps(`/sessions/${id}`, undefined, 'DELETE');
    },
    setActive: ({ user }, active: boolean) => asOps(`/users/${user.id}`, { ...user, active }, 'PUT'),
  };
}

test('only a device that was signed out on purpose is told the epoch', async () => {
  const { server, asOps, refusalOf, revoke, setActive } = await useCompany();
  const [lost, dismissed, idle] = await Promise.all([1, 2, 3].map(() => server.addUser('technician')));
  const { epoch } = (await server.call(lost, '/sync/pull')).body;
  await revoke(lost);
  await setActive(dismissed, false);
  expect(await asOps(`/users/${lost.user.id}/sessions`)).toEqual([]);

  server.clock.aheadMs = 91 * DAY;
  expect(await refusalOf(lost)).toMatchObject({ error: 'device_signed_out', epoch });
  expect(await refusalOf(dismissed)).toMatchObject({ error: 'account_off', epoch });
  expect(await refusalOf(idle)).toEqual({ error: 'session_ended', message: expect.any(String) });
  await setActive(dismissed, true);
  expect(await refusalOf(dismissed)).toMatchObject({ error: 'device_signed_out', epoch });
});

test('operations see who holds unsent work, also on a phone that can no longer send it', async () => {
  const { server, asOps, setActive } = await useCompany();
  const { user } = await server.addUser('technician', { name: 'Asha' });
  const signIn = async () => ({
    user,
    token: await startSession(server.services, user.id, { deviceId: 'phone', deviceName: 'Redmi' }),
  });
  const first = await signIn();
  await server.call(first, '/auth/unsent', { count: 1 });
  expect(await asOps('/unsent-work')).toMatchObject([{ name: 'Asha', deviceName: 'Redmi', standing: 'signed_in' }]);
  await setActive(first, false);
  await server.call(first, '/auth/unsent', { count: 3 });
  expect(await asOps('/unsent-work')).toMatchObject([{ count: 3, standing: 'deactivated' }]);
  await setActive(first, true);
  expect(await asOps('/unsent-work')).toMatchObject([{ count: 3, standing: 'signed_out' }]);

  const second = await signIn();
  for (const who of [null, { token: `${second.token.slice(0, -8)}AAAAAAAA` }])
    expect((await server.call(who, '/auth/unsent', { count: 0 })).status).toBe(401);
  expect(await asOps('/unsent-work')).toMatchObject([{ count: 3, standing: 'signed_in' }]);
  await server.call(second, '/auth/unsent', { count: 0 });
  expect(await asOps('/unsent-work')).toEqual([]);
});

test('old sessions and codes are cleared, but a lost phone and unsent work are remembered for a year', async () => {
  const { server, revoke } = await useCompany();
  const { db, write } = server.services;
  const [lost, holder, left] = await Promise.all(
    ['Lost', 'Holder', 'Left'].map((name) => server.addUser('technician', { name })),
  );
  await revoke(lost);
  await server.call(holder, '/auth/unsent', { count: 2 });
  await server.call(left, '/auth/sign-out', {});
  await server.call(null, '/auth/request', left.user);
  async function keptAfter(days: number) {
    server.clock.aheadMs = days * DAY;
    await write(clearOldSessions);
    const rows = await db.selectFrom('sessions').innerJoin('users', 'users.id', 'userId').select('name').execute();
    return [...new Set(rows.map(({ name }) => name))].sort();
  }
  expect(await keptAfter(89)).toEqual(['Holder', 'Left', 'Lost', 'ops']);
  expect(await db.selectFrom('sign_in_codes').selectAll().execute()).toEqual([]);
  expect(await keptAfter(91)).toEqual(['Holder', 'Lost']);
  expect(await keptAfter(366)).toEqual([]);
});

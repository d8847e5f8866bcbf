import { execFileSync } from 'node:child_process';
import { chmod, chown } from 'node:fs/promises';
import { join } from 'node:path';
import { getJobView } from '@field-service/client';
import { restoreInto, takeBackup } from '@field-service/server/testing';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startPostgres } from '../../scripts/daemons.ts';
import { useField } from '../support/field.ts';
import { createManualClock } from '../support/manual-clock.ts';
import { useServer, useStorage } from '../support/phones.ts';
import { useSilentProxy } from '../support/silent-proxy.ts';

test('when the connections go silent amid a write, /health says so, and writes and nudges come back', {
  timeout: 180_000,
}, async () => {
  const environment = await useStorage();
  const { server, technician, outlet, phone, jobId } = await useField({
    environment,
    platform: { clock: createManualClock() },
  });
  const backup = join(server.dataDir, 'backup');
  await takeBackup(server.services, backup);
  const proxy = await useSilentProxy(environment.DATABASE_URL);
  const cutOff = await useServer({ ...environment, DATABASE_URL: proxy.address });
  phone.connection.serverUrl = cutOff.url;
  phone.sync.start();
  await expect.poll(() => phone.status.get().live && !phone.status.get().syncing).toBe(true);
  const send = async () =>
    (await cutOff.call(technician, '/messages', { id: 'one', conversationId: `job.${jobId}`, text: 'Hi', sentAt: 1 }))
      .status;
  const health = async () => (await cutOff.call(null, '/health')).status;

  proxy.goSilentAt('insert into "messages"');
  const hanging = send();
  await expect.poll(proxy.isSilent).toBe(true);
  proxy.mend();
  // A new connection can read, but the writes wait behind the silent one.
  expect(await health()).toBe(503);
  // This waits for the lock that the silent write left behind, and its nudge goes unheard.
  const laterJobId = await server.addJob(technician, outlet);
  expect(await hanging).toBe(500);

  await expect.poll(health, { timeout: 60_000 }).toBe(200);
  await expect.poll(() => getJobView(phone, laterJobId), { timeout: 60_000 }).not.toBeNull();
  expect(await send()).toBe(200);
  const lastJobId = await server.addJob(technician, outlet);
  await expect.poll(() => getJobView(phone, lastJobId)).not.toBeNull();

  const { rows } = await sql`select pg_terminate_backend(pid) from pg_locks where locktype = 'advisory'
    and database = (select oid from pg_database where datname = current_database())`.execute(server.services.db);
  expect(rows.length).toBeGreaterThan(0);
  const holders = async () =>
    (
      await sql`select 1 from pg_locks where locktype = 'advisory'
        and database = (select oid from pg_database where datname = current_database())`.execute(server.services.db)
    ).rows.length;
  await expect.poll(holders).toBe(2);
  await expect(restoreInto(environment, backup)).rejects.toMatchObject({ code: 'in_use' });
});

test('a time zone that is chosen on one process holds on the other', async () => {
  const environment = await useStorage();
  const [one, other] = [await useServer(environment), await useServer(environment)];
  await one.call(await one.addUser('ops'), '/api/installation/time-zone', { name: 'Pacific/Fiji' }, 'PUT');
  expect(await other.services.write(async (tx) => tx.timeZone)).toBe('Pacific/Fiji');
  await expect.poll(other.services.timeZone).toBe('Pacific/Fiji');
});

test('a connection starts with no parameter that PgBouncer would refuse', async () => {
  const environment = await useStorage();
  const proxy = await useSilentProxy(environment.DATABASE_URL);
  await (await useServer({ ...environment, DATABASE_URL: proxy.address })).addUser('ops');
  // After eight bytes of length and version come names and values in turn.
  const names = proxy.greetings.flatMap((greeting) =>
    greeting
      .slice(8, -2)
      .split('\0')
      .filter((_, index) => index % 2 === 0),
  );
  expect(new Set(names)).toEqual(new Set(['user', 'database', 'client_encoding']));
});

test('sslmode means what it means to psql', async () => {
  const environment = await useStorage();
  const [key, certificate] = ['key.pem', 'certificate.pem'].map((name) => join(environment.DATA_DIR, name));
  execFileSync(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=db.invalid', '-keyout', key, '-out', certificate],
    { stdio: 'ignore' },
  );
  // Under root, PostgreSQL runs as `nobody`, and it insists on owning its key.
  await chmod(environment.DATA_DIR, 0o755);
  if (process.getuid() === 0) await chown(key, 65534, 65534);
  await using secured = await startPostgres('--ssl=on', `--ssl_key_file=${key}`, `--ssl_cert_file=${certificate}`);
  const plain = environment.DATABASE_URL;
  const tls = secured.environment.DATABASE_URL;

  const attempt = async (address, query) => {
    const server = await useServer({
      ...(await useStorage({ local: true })),
      DATABASE_URL: `${address}?${query}`,
    }).catch((error) => error);
    if (server instanceof Error) return server.code;
    const { rows } = await sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`.execute(server.services.db);
    await server.close();
    return rows[0].ssl ? 'encrypted' : 'plain';
  };
  for (const [address, query, outcome] of [
    [tls, 'sslmode=require', 'encrypted'],
    [tls, 'sslmode=no-verify', 'encrypted'],
    [tls, 'sslmode=prefer', 'encrypted'],
    [tls, 'sslmode=disable', 'plain'],
    [tls, `sslmode=verify-ca&sslrootcert=${certificate}`, 'encrypted'],
    [tls, `sslmode=verify-full&sslrootcert=${certificate}`, 'bad_setting'],
    [tls, 'sslmode=verify-full', 'bad_setting'],
    [tls, 'sslmode=verify-ca', 'bad_setting'],
    [plain, 'sslmode=prefer', 'plain'],
    [plain, 'sslmode=require', 'bad_setting'],
  ])
    expect(await attempt(address, query), query).toBe(outcome);
});

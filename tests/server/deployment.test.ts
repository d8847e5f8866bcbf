import { once } from 'node:events';
import { globSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { chmod, cp, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { takeBackup } from '@field-service/server/testing';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { freePorts } from '../../scripts/daemons.ts';
import { photo, useField } from '../support/field.ts';
import { useServer, useStorage } from '../support/phones.ts';
import { CLI, runCli, spawnServer } from '../support/server-process.ts';

const askForCode = (url, email, headers = {}) =>
  fetch(`${url}/auth/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ email }),
  });

const openToOthers = (folder) =>
  ['.', ...readdirSync(folder, { recursive: true })].filter((name) => statSync(join(folder, name)).mode & 0o077);

test('a sign-in code never goes into the log of a service', async () => {
  const environment = await useStorage();
  const { user } = await (await useServer(environment)).addUser('ops');
  await using server = await spawnServer(environment);
  expect((await askForCode(server.url, user.email)).status).toBe(200);
  await server.stop('SIGTERM');
  expect(server.lastCode(user.email)).toMatch(/^\d{6}$/);
  expect(server.lines.filter((line) => line.includes(user.email))).toEqual([]);
  expect(server.lines.join()).toContain(join(environment.DATA_DIR, 'outbox'));
});

test('a terminal is shown the code', async () => {
  const environment = await useStorage();
  const { user } = await (await useServer(environment)).addUser('ops');
  const asTerminal = 'data:text/javascript,process.stdout.isTTY=true';
  await using server = await spawnServer(environment, [process.execPath, '--import', asTerminal, CLI, 'serve']);
  await askForCode(server.url, user.email);
  await expect.poll(() => server.lines.join()).toContain(`${user.email}: ${server.lastCode(user.email)}`);
});

test('a second server on one SQLite folder is refused, commands are not, and a kill frees the folder', async () => {
  const environment = await useStorage({ local: true });
  await using first = await spawnServer(environment);
  const { port } = new URL(first.url);
  expect(await runCli({ ...environment, PORT: port }, 'serve')).toEqual({
    code: 1,
    output: expect.stringContaining(`Another server is running on ${environment.DATA_DIR}`),
  });
  expect(await runCli(environment, 'user', 'add', 'ops@example.com', '--role', 'ops')).toMatchObject({ code: 0 });

  await first.stop('SIGKILL');
  await using second = await spawnServer(environment);
  expect((await askForCode(second.url, 'ops@example.com')).status).toBe(200);
});

test('nothing in a folder that was open to all can be read by other users', async () => {
  const environment = await useStorage({ local: true });
  await chmod(environment.DATA_DIR, 0o755);
  const { server, technician, phone, submit, jobId } = await useField({ environment });
  await submit(jobId, [photo()]);
  await phone.sync.run();
  await askForCode(server.url, technician.user.email);
  await takeBackup(server.services, join(server.dataDir, 'backup'));
  expect(openToOthers(server.dataDir)).toEqual([]);
});

test("an earlier version's data is made private, and a folder that holds other things too is left open", async () => {
  const { DATA_DIR } = await useStorage({ local: true });
  await cp(join(import.meta.dirname, '../stored-data/0.1.0/server'), DATA_DIR, { recursive: true });
  await writeFile(join(DATA_DIR, 'notes.txt'), 'Not ours');
  for (const name of ['.', 'notes.txt', 'files', 'field-service.sqlite']) await chmod(join(DATA_DIR, name), 0o755);
  await useServer({ DATA_DIR });
  expect(openToOthers(DATA_DIR).filter((name) => !name.includes('/'))).toEqual(['.', 'notes.txt']);
});

test('on being told to stop, the server does not wait for a stalled request or a silent socket', async () => {
  const environment = await useStorage();
  const { token } = await (await useServer(environment)).addUser('ops');
  await using server = await spawnServer(environment);
  // A bare socket, which never answers the server's goodbye.
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const [, silent] = await once(request(`${server.url}/live`, { headers }).end(), 'upgrade');
  onTestFinished(() => silent.destroy());
  const stalled = request(`${server.url}/messages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(stalled, 'continue');
  const [code, [error]] = await Promise.all([server.stop('SIGTERM'), once(stalled, 'error')]);
  // Had it waited until its last limit, the code would be 1.
  expect([code, error.code]).toEqual([0, 'ECONNRESET']);
});

test('a log that cannot be written does not end the server', async () => {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  await using _server = await spawnServer({ ...(await useStorage()), PORT: `${port}`, LOG_LEVEL: 'debug' }, [
    'sh',
    '-c',
    `echo ${url}; exec "$0" "$1" serve > /dev/full`,
    process.execPath,
    CLI,
  ]);
  await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('/health says 507 from a write that found no room until there is room again', async () => {
  const { server, technician, jobId } = await useField({ environment: await useStorage({ local: true }) });
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.services.db);
  await allowPages(1);
  const send = async (id) =>
    (
      await server.call(technician, '/messages', {
        id,
        conversationId: `job.${jobId}`,
        text: 'अ'.repeat(2000),
        sentAt: 1,
      })
    ).status;
  let sent = 0;
  while ((await send(`message-${sent}`)) === 200) sent++;
  expect(await server.call(null, '/health')).toMatchObject({ status: 507, body: { error: 'server_full' } });

  await allowPages(1_000_000);
  expect([(await server.call(null, '/health')).status, await send(`message-${sent}`)]).toEqual([200, 200]);
});

test('behind a proxy with no PUBLIC_URL, mail holds no dead link, and the log and the office say what to set', async () => {
  const environment = await useStorage();
  const { user, token } = await (await useServer(environment)).addUser('ops');
  await using server = await spawnServer(environment);
  const proxied = { 'x-forwarded-for': '127.0.0.2', 'x-forwarded-proto': 'https' };
  expect((await askForCode(server.url, user.email, proxied)).status).toBe(200);
  const [mail] = globSync(join(environment.DATA_DIR, 'outbox/*')).map((path) => readFileSync(path, 'utf8'));
  expect(mail).toContain(server.lastCode(user.email));
  expect(mail).not.toContain('http://');
  await expect.poll(() => server.lines.join()).toContain('Set PUBLIC_URL');

  const needsIt = async (headers) =>
    (
      await (
        await fetch(`${server.url}/api/installation`, { headers: { authorization: `Bearer ${token}`, ...headers } })
      ).json()
    ).needsPublicUrl;
  expect([await needsIt(proxied), await needsIt({})]).toEqual([true, false]);
});

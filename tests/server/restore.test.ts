import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { freeSpace, getUnsentCount } from '@field-service/client';
import { restoreInto, startTestServer, takeBackup, verifyRecords } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { useServer, useStorage } from '../support/phones.ts';
import { runCli, spawnServer } from '../support/server-process.ts';

const dyingAt = (DIE_AT) => ({
  DIE_AT,
  NODE_OPTIONS: `--import=${new URL('../support/die-at-statement.ts', import.meta.url)}`,
});

/** A stopped installation with one job in its backup, and one more since. */
async function useBackedUp() {
  const environment = await useStorage();
  const { server, technician, outlet, jobId } = await useField({ environment });
  const backup = join(environment.DATA_DIR, 'backup');
  await takeBackup(server.services, backup);
  const laterJobId = await server.addJob(technician, outlet);
  await server.close();
  return { environment, backup, jobId, laterJobId };
}

async function jobsIn(environment) {
  const server = await startTestServer(environment);
  const jobs = await server.services.db.selectFrom('jobs').select('id').execute();
  await server.close();
  return jobs.map(({ id }) => id).sort();
}

test('a restore is refused while a server runs, and goes ahead once that is killed', async () => {
  const { environment, backup, jobId, laterJobId } = await useBackedUp();
  await using server = await spawnServer(environment);
  expect(await runCli(environment, 'restore', backup)).toEqual({
    code: 1,
    output: expect.stringMatching(/^A server or a command is using .* Nothing was changed\.\n$/),
  });
  expect(await jobsIn(environment)).toEqual([jobId, laterJobId].sort());

  await server.stop('SIGKILL');
  await restoreInto(environment, backup);
  expect(await jobsIn(environment)).toEqual([jobId]);
});

test.each(['^create table "users"', '^insert into "jobs"', '^update "change_counter" set "epoch"'])(
  'a restore that is killed at %s leaves the installation as it was',
  async (statement) => {
    const { environment, backup, jobId, laterJobId } = await useBackedUp();
    expect((await runCli({ ...environment, ...dyingAt(statement) }, 'restore', backup)).code).toBe('SIGKILL');
    expect(await jobsIn(environment)).toEqual([jobId, laterJobId].sort());
  },
);

test('a new machine whose restore was killed does not open as an empty installation', async () => {
  const { backup, jobId } = await useBackedUp();
  const fresh = await useStorage();
  expect((await runCli({ ...fresh, ...dyingAt('^insert into "jobs"') }, 'restore', backup)).code).toBe('SIGKILL');
  await expect(jobsIn(fresh)).rejects.toThrow('A restore into this database did not finish');

  await restoreInto(fresh, backup);
  expect(await jobsIn(fresh)).toEqual([jobId]);
});

test('a first start that is killed while it makes the tables starts the next time', async () => {
  const environment = await useStorage();
  expect((await runCli({ ...environment, ...dyingAt('^create table "jobs"') }, 'verify')).code).toBe('SIGKILL');
  expect(await jobsIn(environment)).toEqual([]);
});

test('a stored file that cannot be read is named, and the others are backed up and checked', async () => {
  const environment = await useStorage({ local: true });
  const { server, phone, submit, jobId } = await useField({ environment });
  await submit(jobId, [photo(), photo()]);
  await phone.sync.run();
  await server.background.run();
  const [spoilt, sound] = await readdir(join(server.dataDir, 'files/jobs', jobId));
  const key = `jobs/${jobId}/${spoilt}`;
  // Reading a folder fails even for root, who may read any file.
  await rm(join(server.dataDir, 'files', key));
  await mkdir(join(server.dataDir, 'files', key));
  const fault = `File ${key} cannot be read (EISDIR).`;

  const backup = join(server.dataDir, 'backup');
  expect(await runCli(environment, 'backup', backup)).toEqual({ code: 1, output: expect.stringContaining(fault) });
  expect(await readdir(join(backup, 'files/jobs', jobId))).toEqual([sound]);
  expect(await verifyRecords(server.services)).toMatchObject({ files: 2, faults: [fault] });
  expect((await restoreInto(await useStorage(), backup)).faults).toEqual([expect.stringContaining(key)]);
});

test('a backup onto a file, or into one, is refused in a sentence', async () => {
  const { services, dataDir } = await useServer();
  const file = join(dataDir, 'notes.txt');
  await writeFile(file, 'Notes');
  for (const place of [file, join(file, 'backup')])
    await expect(takeBackup(services, place)).rejects.toMatchObject({
      code: 'bad_folder',
      message: expect.stringContaining(`${place} cannot be made a folder`),
    });
});

test('a SQLite file that is no database is named', async () => {
  const environment = await useStorage({ local: true });
  const file = join(environment.DATA_DIR, 'field-service.sqlite');
  await cp(import.meta.filename, file);
  await expect(startTestServer(environment)).rejects.toThrow(`${file} cannot be opened`);
});

test('a restore lists the work that it takes away, and finds in its own store the photos that a phone has freed', async () => {
  const environment = await useStorage();
  const { server, technician, phone, submit, jobId } = await useField({ environment, jobs: 2 });
  const backup = join(environment.DATA_DIR, 'backup');
  await runCli(environment, 'backup', backup);
  await submit(jobId, [photo(500)]);
  await phone.sync.run();
  await freeSpace(phone);
  expect(await phone.platform.files.list()).toEqual([]);
  await server.close();

  const { output } = await runCli(environment, 'restore', backup);
  expect(output).toContain('changed after the backup: 1, listed there');
  const listed = await readFile(join(output.match(/kept in (.+)\.\n/)[1], 'work-since-backup.csv'), 'utf8');
  expect(listed).toContain(`${jobId},amc,submitted,Corner Shop`);
  const restored = await useServer(environment);
  Object.assign(phone.connection, { serverUrl: restored.url, token: (await restored.signIn(technician.user)).token });
  await phone.sync.run();
  expect([(await restored.getJob(jobId)).frozenRound, await getUnsentCount(phone)]).toEqual([1, 0]);
});

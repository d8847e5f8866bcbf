// Fills a real file system: a small tmpfs in a mount namespace of its own, which needs Linux but not root.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { restoreInto } from '@field-service/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { useField } from '../support/field.ts';
import { useStorage } from '../support/phones.ts';
import { CLI, spawnServer } from '../support/server-process.ts';

/** Gives the words to put before a command that is to see the disk at `folder`. */
async function useSmallDisk(folder) {
  const holder = spawn('unshare', ['-rm', 'sh', '-c', 'mount -t tmpfs -o size=16m disk "$0" && echo && cat', folder], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => holder.kill());
  await once(holder.stdout, 'data');
  return ['nsenter', `--target=${holder.pid}`, '--user', '--mount', '--preserve-credentials'];
}

test('on a full disk the server starts, says so and can be backed up, and carries on once there is room', async () => {
  const source = await useStorage({ local: true });
  const { server: first, technician, jobId } = await useField({ environment: source });
  await first.close();
  const { DATA_DIR } = await useStorage({ local: true });
  const inside = await useSmallDisk(DATA_DIR);
  const run = (...words) =>
    promisify(execFile)(inside[0], [...inside.slice(1), ...words], { env: { PATH: process.env.PATH, DATA_DIR } }).catch(
      (failure) => failure,
    );
  const command = (...words) => run(process.execPath, CLI, ...words);
  const fill = async () =>
    expect((await run('sh', '-c', 'cat /dev/zero >> "$DATA_DIR/filler"')).stderr).toMatch(/space/);
  await run('cp', '-a', `${source.DATA_DIR}/.`, DATA_DIR);

  await fill();
  const backup = join(source.DATA_DIR, 'backup');
  expect(await command('backup', backup)).toEqual({ stdout: `Backed up to ${backup}.\n`, stderr: '' });
  expect((await restoreInto(await useStorage(), backup)).faults).toEqual([]);

  await fill();
  await using server = await spawnServer({ DATA_DIR, LOG_LEVEL: 'info' }, [...inside, process.execPath, CLI, 'serve']);
  await fill();
  const headers = { authorization: `Bearer ${technician.token}`, 'content-type': 'application/json' };
  const statuses = async () => [
    (await fetch(`${server.url}/health`)).status,
    (await fetch(`${server.url}/sync/pull?since=0`, { headers })).status,
    (
      await fetch(`${server.url}/messages`, {
        method: 'POST',
        headers,
        body: JSON.stringify({ id: 'one', conversationId: `job.${jobId}`, text: 'Hi', sentAt: 1 }),
      })
    ).status,
  ];
  expect(await statuses()).toEqual([507, 200, 507]);
  expect((await command('backup', join(source.DATA_DIR, 'beside'))).stderr).toBe('');
  for (const words of [
    ['backup', join(DATA_DIR, 'backup')],
    ['user', 'add', 'ops@example.com', '--role', 'ops'],
  ])
    expect(await command(...words)).toMatchObject({ code: 1, stderr: expect.stringMatching(/^The disk .*full.*\n$/) });

  await run('rm', join(DATA_DIR, 'filler'));
  expect(await statuses()).toEqual([200, 200, 200]);
});

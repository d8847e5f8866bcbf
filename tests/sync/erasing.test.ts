import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import * as client from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import { expect, onTestFinished, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { current } from '../support/phones.ts';
import { backUp } from './restoring.ts';

/** A field whose phone can be closed and opened again. */
async function useHandset(options = {}) {
  const field = await useField(options);
  const { server, technician } = field;
  const folder = join(server.dataDir, 'handset');
  async function open({ on = server, at = folder, ...overrides } = {}) {
    const platform = { ...nodePlatform(at), ...overrides };
    const phone = await client.openPhone(platform, on.url, await on.signIn(technician.user));
    onTestFinished(phone.close);
    return phone;
  }
  async function submitOn(phone, jobId) {
    const item = await client.addCapture(phone, jobId, 'photo', photo(500));
    await client.setAnswer(phone, jobId, 'volts', 230);
    await client.submitJob(phone, jobId);
    return item;
  }
  return { ...field, folder, open, submitOn };
}

const idsIn = async (phone, table) => (await phone.store.select(`select id from ${table}`)).map(({ id }) => id);

test('signing out with everything confirmed leaves nothing, and ends the session', async () => {
  const { server, open, submitOn, folder, jobId } = await useHandset();
  const phone = await open();
  await phone.sync.run();
  await submitOn(phone, jobId);
  await phone.sync.run();
  expect(await client.signOut(phone)).toEqual({ unsent: 0, erased: true });
  expect(existsSync(folder)).toBe(false);
  expect((await server.call(phone.connection, '/auth/me')).status).toBe(401);
});

test('an answer that is typed while Sign out waits is kept, and only what was confirmed goes', async () => {
  const { server, open, submitOn, jobIds, isInQc } = await useHandset({ jobs: 2 });
  await server.addOutlet({ name: 'Another shop' });
  const phone = await open({
    async fetch(url, init) {
      if (url.endsWith('/sync/epoch')) await client.setAnswer(phone, jobIds[1], 'note', 'just now');
      return fetch(url, init);
    },
  });
  await phone.sync.run();
  await submitOn(phone, jobIds[0]);
  await phone.sync.run();
  expect(await isInQc(jobIds[0])).toBe(true);
  expect(await client.signOut(phone)).toEqual({ unsent: 1, erased: false });

  const again = await open();
  expect(await idsIn(again, 'jobs')).toEqual([jobIds[1]]);
  expect([await idsIn(again, 'outlets'), await again.platform.files.list()]).toEqual([[expect.any(String)], []]);
  await again.sync.run();
  expect((await server.getJob(jobIds[1])).answers).toContain('just now');
  expect([await idsIn(again, 'jobs'), await idsIn(again, 'outlets')].map((ids) => ids.length)).toEqual([2, 2]);
});

test.each(['Sign out', 'Free space'])(
  '%s erases no own work after a restore that the phone has not heard of',
  async (button) => {
    const { server, open, submitOn, jobId } = await useHandset();
    const restore = await backUp(server);
    const phone = await open();
    await phone.sync.run();
    await submitOn(phone, jobId);
    await phone.sync.run();
    const restored = await restore(phone);
    await (button === 'Sign out' ? client.signOut(phone) : client.freeSpace(phone));
    await phone.close();
    await (await open({ on: restored })).sync.run();
    expect(await restored.getJob(jobId)).toMatchObject({ status: 'submitted', frozenRound: 1 });
  },
);

test('offline, Free space takes only downloads, and Sign out erases nothing', async () => {
  const { open, submitOn, submit, phone: other, jobIds } = await useHandset({ jobs: 2 });
  const [fromElsewhere] = await submit(jobIds[1], [photo(500)]);
  await other.sync.run();
  const phone = await open();
  await phone.sync.run();
  const own = await submitOn(phone, jobIds[0]);
  await phone.sync.run();
  await client.ensureThumbnail(phone, fromElsewhere);
  const { freeableBytes, downloadedBytes } = await current(client.observeStorage(phone));
  expect([freeableBytes - downloadedBytes, downloadedBytes > 0]).toEqual([own.sizeBytes, true]);

  phone.sync.setOnline(false);
  await client.freeSpace(phone);
  expect(await phone.platform.files.list()).toEqual([`${own.id}.jpg`]);
  expect(await client.signOut(phone)).toEqual({ unsent: 0, erased: false });
  const again = await open();
  expect([(await idsIn(again, 'jobs')).length, await again.platform.files.list()]).toEqual([2, [`${own.id}.jpg`]]);
});

test('unsent typing outlasts Sign out, and goes a week after its job', async () => {
  const { server, open, jobId } = await useHandset();
  const phone = await open();
  await phone.sync.run();
  await client.keepTyping(phone, `job.${jobId} message`, 'The door is');
  await client.signOut(phone);
  const again = await open();
  await again.sync.run();
  expect(await client.readTyping(again, `job.${jobId} message`)).toBe('The door is');
  const assigneeId = (await server.addUser('technician')).user.id;
  await server.call(await server.addUser('ops'), '/api/jobs/changes', {
    action: 'reassign',
    jobs: { ids: [jobId] },
    assigneeId,
  });
  await again.sync.run();
  expect(await client.readTyping(again, `job.${jobId} message`)).toBe('The door is');
  server.clock.aheadMs = 8 * 86_400_000;
  await again.sync.run();
  expect(await client.readTyping(again, `job.${jobId} message`)).toBeNull();
});

test('an outlet of a region that was taken away stays only as long as a job needs it', async () => {
  const { server, technician, phone, jobId, outlet } = await useField();
  const ops = await server.addUser('ops');
  await server.addOutlet({ name: 'Next door' });
  const unit = { serial: 'VC-1', model: 'Visi', status: 'in_service', outletId: outlet.id };
  const { id: equipmentId } = (await server.call(ops, '/api/equipment', unit)).body;
  const ids = [jobId, await server.addJob(technician, outlet, { equipmentId })];
  await phone.sync.run();
  await server.call(
    ops,
    `/api/users/${technician.user.id}`,
    { ...technician.user, active: true, regionIds: [] },
    'PUT',
  );
  await phone.sync.run();
  const held = () => Promise.all(['regions', 'outlets', 'equipment'].map((table) => idsIn(phone, table)));
  expect(await held()).toEqual([[], [outlet.id], [equipmentId]]);
  const assigneeId = (await server.addUser('technician')).user.id;
  await server.call(ops, '/api/jobs/changes', { action: 'reassign', jobs: { ids }, assigneeId });
  await phone.sync.run();
  expect(await held()).toEqual([[], [], []]);
});

test("a copy of a phone's data on a second phone takes an identity of its own", async () => {
  const { server, open, folder, jobId, isInQc } = await useHandset();
  const first = await open({ installId: 'first' });
  await first.sync.run();
  await first.close();
  const at = join(server.dataDir, 'copy');
  await cp(folder, at, { recursive: true });
  const [original, copy] = [await open({ installId: 'first' }), await open({ at, installId: 'second' })];
  for (const note of ['one', 'two', 'three']) await client.setAnswer(original, jobId, 'note', note);
  await original.sync.run();
  await client.setAnswer(copy, jobId, 'volts', 230);
  await client.submitJob(copy, jobId);
  await copy.sync.run();
  expect(await isInQc()).toBe(true);
  expect(original.memory.current.deviceId).toBe(first.memory.current.deviceId);
});

test('a capture that the disk cuts short without an error gets no row', async () => {
  const { phone, jobId } = await useField();
  const { files } = phone.platform;
  const { write } = files;
  files.write = (name, bytes) => write(name, bytes.slice(0, 100));
  await expect(client.addCapture(phone, jobId, 'photo', photo(500))).rejects.toMatchObject({ code: 'storage_full' });
  expect([await idsIn(phone, 'media_items'), await files.list()]).toEqual([[], []]);
});

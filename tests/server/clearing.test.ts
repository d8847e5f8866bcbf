// What the server clears by itself, and above all what it never does.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  addCapture,
  getUnsentCount,
  retryMessage,
  saveMaterials,
  sendClip,
  setAnswer,
  setMaterialsPhoto,
  startMaterials,
  submitMaterials,
} from '@field-service/client';
import { DAY } from '@field-service/domain';
import { cancelJob, readWhole, reassignJob, takeBackup, verifyRecords } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { clip, cut, photo, useField } from '../support/field.ts';
import { backUp } from '../sync/restoring.ts';

async function useYears(jobs = 1) {
  const field = await useField({ jobs });
  const { server, phone, technician } = field;
  const { db, files } = server.services;
  const supervisor = await server.addUser('supervisor');
  return {
    ...field,
    /** Takes a photo, sends it, and takes it out of the answer again. */
    async discard(jobId: string) {
      const item = await addCapture(phone, jobId, 'photo', photo(500));
      await phone.sync.run();
      await setAnswer(phone, jobId, 'photo', []);
      return item;
    },
    async decide(targetId: string, decision: string, round = 1, targetType = 'job') {
      await phone.sync.run();
      const row = { id: `${targetId}-${round}`, targetType, targetId, round, decision, remark: 'Seen', decidedAt: 1 };
      const { body } = await server.call(await server.signIn(supervisor.user), '/sync/push', {
        changes: { qc_decisions: { updated: [row] } },
      });
      expect(body.rejected).toEqual([]);
      await phone.sync.run();
    },
    /** Each stretch ends with the server's scheduled work. The technician stays signed in. */
    async wait(...stretchesInDays: number[]) {
      for (const days of stretchesInDays) {
        server.clock.aheadMs += days * DAY;
        await server.call(technician, '/auth/me');
        await server.background.run();
      }
    },
    async stateOf({ id, remoteKey }: { id: string; remoteKey: string }) {
      const row = await db.selectFrom('media_items').select('storedAt').where('id', '=', id).executeTakeFirst();
      const bytes = await readWhole(files, remoteKey);
      if (!row) return bytes ? 'bytes only' : 'gone';
      return row.storedAt === null ? (bytes ? 'set aside' : 'declared') : bytes ? 'stored' : 'lost';
    },
  };
}

const general = ({ user }) => ({ conversationId: `general.${user.id}`, title: '' });
const cutMessages = ({ path, method }) => path === '/messages' && method === 'POST' && cut();

test('a file that nothing names goes after 90 days, and no evidence ever does', async () => {
  const { server, phone, phoneOf, technician, outlet, jobIds, submit, discard, decide, wait, stateOf } =
    await useYears(5);
  const [approved, open, reassigned, cancelled, contested] = jobIds;
  const cancel = async (id: string) => {
    const job = await server.getJob(id);
    await server.services.write((tx) => cancelJob(tx, null, job));
  };

  const retaken = await discard(approved);
  const [ofReturnedRound] = await submit(approved, [photo(500)]);
  await decide(approved, 'returned');
  await setAnswer(phone, approved, 'photo', []);
  const [ofApprovedRound] = await submit(approved, [photo(500)]);
  await decide(approved, 'approved', 2);

  const discardedInOpenJob = await discard(open);
  const inDraft = await addCapture(phone, open, 'photo', photo(500));
  const inCancelledDraft = await addCapture(phone, cancelled, 'photo', photo(500));
  const inLateWork = await addCapture(phone, reassigned, 'photo', photo(500));
  const lostToOtherDevice = await addCapture(phone, contested, 'photo', photo(500));
  await phone.sync.run();
  const second = await phoneOf(await server.signIn(technician.user));
  await setAnswer(second, contested, 'photo', []);
  await second.sync.run();
  const [job, other] = [await server.getJob(reassigned), await server.addUser('technician')];
  await server.services.write((tx) => reassignJob(tx, null, job, other.user.id));
  for (const id of [reassigned, cancelled, contested]) await cancel(id);

  const sheetId = await startMaterials(phone, outlet.id, null);
  async function photographMaterials() {
    await setMaterialsPhoto(phone, sheetId, photo(500));
    await phone.sync.run();
    return phone.store.get('media_items', (await phone.store.get('material_submissions', sheetId)).photoId);
  }
  const [retakenForMaterials, ofMaterials] = [await photographMaterials(), await photographMaterials()];
  await saveMaterials(phone, sheetId, { lines: [{ name: 'Tube', qty: 1, unit: 'm' }], note: '' });
  await submitMaterials(phone, sheetId);
  await sendClip(phone, general(technician), { ...clip(500), durationS: 2 });
  await decide(sheetId, 'approved', 1, 'material');
  const { db } = server.services;
  const inMessage = await db
    .selectFrom('media_items')
    .selectAll()
    .where('kind', '=', 'voice')
    .executeTakeFirstOrThrow();
  const neverSent = { ...retaken, id: 'never-sent', remoteKey: `jobs/${approved}/never-sent.jpg` };
  await server.call(technician, '/sync/push', { changes: { media_items: { updated: [neverSent] } } });

  const unnamed = [retaken, retakenForMaterials, neverSent];
  const kept = {
    ofReturnedRound,
    ofApprovedRound,
    discardedInOpenJob,
    inDraft,
    inCancelledDraft,
    inLateWork,
    lostToOtherDevice,
    ofMaterials,
    inMessage,
  };
  async function expectAll(states: string[]) {
    expect(await Promise.all(unnamed.map(stateOf))).toEqual(states);
    for (const [name, item] of Object.entries(kept)) expect(await stateOf(item), name).toBe('stored');
    expect((await verifyRecords(server.services)).faults).toEqual([]);
    const folder = join(server.dataDir, `backup-${server.clock.aheadMs}`);
    expect((await takeBackup(server.services, folder)).faults).toEqual([]);
  }
  await wait(89);
  await expectAll(['stored', 'stored', 'declared']);
  await wait(2);
  await expectAll(['set aside', 'set aside', 'gone']);
  await wait(3);
  await expectAll(['gone', 'gone', 'gone']);
  await wait(89, 89, 89, 89);
  await expectAll(['gone', 'gone', 'gone']);
});

test('the 90 days count from the last change to the work', async () => {
  const { jobId, phone, submit, discard, decide, wait, stateOf } = await useYears();
  const item = await addCapture(phone, jobId, 'photo', photo(500));
  await phone.sync.run();
  await wait(80);
  await discard(jobId);
  await submit(jobId);
  await decide(jobId, 'approved');
  await wait(11, 3, 75);
  expect(await stateOf(item)).toBe('stored');
  await wait(2, 3);
  expect(await stateOf(item)).toBe('gone');
});

test.each([
  ['set aside', [50, 41]],
  ['gone', [50, 41, 3]],
])('a message that comes when its clip is %s still gets its clip', async (state, days) => {
  const { server, phone, network, technician, wait, stateOf } = await useYears();
  await phone.sync.run();
  network.intercept = cutMessages;
  await sendClip(phone, general(technician), { ...clip(500), durationS: 2 });
  await phone.sync.run();
  const item = await server.services.db.selectFrom('media_items').selectAll().executeTakeFirstOrThrow();
  await wait(...days);
  expect(await stateOf(item)).toBe(state);

  network.intercept = null;
  await phone.sync.run();
  for (const { id } of await phone.store.select('select id from messages where problem is not null'))
    await retryMessage(phone, id);
  await phone.sync.run();
  await wait(3);
  expect([await stateOf(item), await getUnsentCount(phone)]).toEqual(['stored', 0]);
});

test('a phone that still has a discarded photo to send, whose row was cleared, ends up with nothing unsent', async () => {
  const { phone, network, jobId, submit, discard, decide, wait, stateOf } = await useYears();
  network.intercept = ({ method }) => method === 'PUT' && cut();
  const item = await discard(jobId);
  await submit(jobId);
  await decide(jobId, 'approved');
  await wait(50, 41);
  expect(await stateOf(item)).toBe('gone');

  network.intercept = null;
  // The first try finds the row gone, and the next declares it again.
  await phone.sync.retry();
  await phone.sync.retry();
  expect(await getUnsentCount(phone)).toBe(0);
});

test('after a restore, a second phone does not wait to send a cleared photo of which it has only the row', async () => {
  const { server, phone, phoneOf, technician, jobId, submit, discard, decide, wait, stateOf } = await useYears();
  const item = await addCapture(phone, jobId, 'photo', photo(500));
  await phone.sync.run();
  const second = await phoneOf(await server.signIn(technician.user));
  await discard(jobId);
  await submit(jobId, [photo(500)]);
  await decide(jobId, 'approved');
  await second.sync.run();
  expect(await second.store.get('media_items', item.id)).toBeDefined();
  await wait(50, 41, 3);
  expect(await stateOf(item)).toBe('gone');

  const restored = await (await backUp(server))(second);
  await second.sync.run();
  expect(await getUnsentCount(second)).toBe(0);
  expect(await verifyRecords(restored.services)).toMatchObject({ files: 1, faults: [] });
});

test('a file that a backup left out is not taken for stored when a message names it after the restore', async () => {
  const { server, phone, network, technician, wait } = await useYears();
  network.intercept = cutMessages;
  await sendClip(phone, general(technician), { ...clip(500), durationS: 2 });
  await phone.sync.run();
  await wait(50, 41);
  const restored = await (await backUp(server))();
  const { remoteKey } = await restored.services.db.selectFrom('media_items').selectAll().executeTakeFirstOrThrow();
  const message = { id: 'late', ...general(technician), voiceMediaKey: remoteKey, sentAt: 1 };
  expect((await restored.call(await restored.signIn(technician.user), '/messages', message)).status).toBe(200);
  restored.clock.aheadMs += 3 * DAY;
  await restored.background.run();
  expect(await verifyRecords(restored.services)).toMatchObject({ files: 0, faults: [] });
});

test('mail in the outbox goes after a week, and sessions and codes once they can no longer be used', async () => {
  const { server, technician, wait } = await useYears();
  const { db } = server.services;
  await server.call(null, '/auth/request', { email: technician.user.email });
  const mails = async () => (await readdir(join(server.dataDir, 'outbox'))).length;
  await wait(6);
  expect(await mails()).toBe(1);
  await wait(2);
  expect(await mails()).toBe(0);
  await wait(80, 80, 80, 80, 80);
  expect(await db.selectFrom('sign_in_codes').select('userId').execute()).toEqual([]);
  expect(await db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: technician.user.id }]);
});

import * as client from '@field-service/client';
import { HOUR } from '@field-service/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { photo, useField } from '../support/field.ts';
import { createManualClock } from '../support/manual-clock.ts';
import { current } from '../support/phones.ts';
import { sampleFile } from '../support/sample-files.ts';
import { scene } from '../support/scenes.ts';
import { backUp } from './restoring.ts';

const approval = (targetId) => ({ targetType: 'job', targetId, round: 1, decision: 'approved', remark: '' }) as const;

async function useOffice(options = {}) {
  const field = await useField(options);
  const { server } = field;
  const ops = await server.addUser('ops');
  const api = async (path, body?, method?) => (await server.call(ops, `/api${path}`, body, method)).body;
  const change = ({ user }, changes) => api(`/users/${user.id}`, { ...user, active: true, ...changes }, 'PUT');
  return { ...field, api, change };
}

test("a job on which the server fails holds up none of its phone's others, and goes once the fault is mended", async () => {
  const { server, phone, submit, isInQc, jobIds, jobId } = await useField({
    jobs: 3,
    environment: { LOG_LEVEL: 'silent' },
  });
  const setRevs = (revs) => server.services.db.updateTable('jobs').set({ revs }).where('id', '=', jobId).execute();
  await setRevs('damaged');
  for (const id of jobIds) await submit(id);
  await phone.sync.run();
  expect(await current(client.observeUnsent(phone))).toMatchObject([{ id: jobId, refusal: 'server_fault' }]);
  expect(await Promise.all(jobIds.map(isInQc))).toEqual([false, true, true]);
  await setRevs('[]');
  await phone.sync.run();
  expect([await isInQc(), await client.getUnsentCount(phone)]).toEqual([true, 0]);
});

test.each(['the region is taken away', 'the outlet leaves the region', 'its author is promoted'])(
  'a job and materials that were started offline are kept when %s',
  async (event) => {
    const { server, technician, phone, outlet, submit, isInQc, api, change } = await useOffice({ jobs: 0 });
    const place = event.includes('outlet')
      ? outlet.id
      : { name: 'New stall', regionId: outlet.regionId, addressText: '', pin: null };
    const id = await client.startUnplannedJob(phone, {
      outlet: place,
      jobType: 'amc',
      equipmentId: null,
      scheduledDate: '2027-01-06',
    });
    await submit(id, [photo(500)]);
    const materialsId = await client.startMaterials(phone, outlet.id, null);
    await client.saveMaterials(phone, materialsId, { lines: [{ name: 'Gasket', qty: 1, unit: 'pcs' }], note: '' });
    await client.submitMaterials(phone, materialsId);
    const { regionId } = await server.addOutlet({ region: 'South' });
    if (event.includes('outlet')) await api(`/outlets/${outlet.id}`, { ...outlet, regionId }, 'PUT');
    else await change(technician, event.includes('promoted') ? { role: 'supervisor' } : { regionIds: [regionId] });

    await phone.sync.run();
    expect(await client.getUnsentCount(phone)).toBe(0);
    expect(await current(client.observeNotices(phone))).toMatchObject([{ reason: 'left_region' }]);
    expect((await api('/materials')).rows).toMatchObject([{ id: materialsId, status: 'submitted' }]);
    const { lateWork } = await api(`/jobs/${id}`);
    expect(lateWork).toMatchObject([{ reason: 'left_region', answers: { volts: 230 } }]);
    await api(`/late-work/${lateWork[0].id}`, { action: 'send' });
    expect(await isInQc(id)).toBe(true);
    await phone.sync.run();
    expect(await current(client.observeNotices(phone))).toEqual([]);
  },
);

test('a decision from a region that was taken away is refused once, and not applied when the region returns', async () => {
  const { server, phone, phoneOf, submit, isInQc, jobId, change } = await useOffice();
  await submit();
  await phone.sync.run();
  const supervisor = await server.addUser('supervisor');
  const pushes = [];
  const reviewer = await phoneOf(supervisor, {
    fetch(url, init) {
      if (url.includes('/sync/push')) pushes.push(JSON.parse(init.body));
      return fetch(url, init);
    },
  });
  await client.decide(reviewer, approval(jobId));
  await change(supervisor, { regionIds: [] });
  await reviewer.sync.run();
  const notices = await current(client.observeNotices(reviewer));
  expect(notices).toMatchObject([{ subject: 'Corner Shop', reason: 'not_your_review' }]);
  expect([await client.getUnsentCount(reviewer), await reviewer.store.select('select id from jobs')]).toEqual([0, []]);

  await client.dismissNotice(reviewer, notices[0].id);
  await change(supervisor, {});
  await reviewer.sync.run();
  // The same request again, as a proxy may send it.
  expect((await server.call(supervisor, '/sync/push', pushes[0])).body.rejected).toMatchObject([
    { error: 'forbidden' },
  ]);
  expect([await isInQc(), await current(client.observeNotices(reviewer))]).toEqual([true, []]);
  expect(await client.getQcQueue(reviewer)).toMatchObject([{ id: jobId }]);
});

test('a decision that stands is not called refused when its reply was lost and its region then taken away', async () => {
  const { server, phone, phoneOf, submit, jobId, change } = await useOffice();
  await submit();
  await phone.sync.run();
  const supervisor = await server.addUser('supervisor');
  const reviewer = await phoneOf(supervisor);
  await client.decide(reviewer, approval(jobId));
  reviewer.connection.fetch = (url, init) => fetch(url, init).then(() => Promise.reject(new Error('cut')));
  await reviewer.sync.run();
  await change(supervisor, { regionIds: [] });
  reviewer.connection.fetch = fetch;
  await reviewer.sync.run();
  expect([await client.getUnsentCount(reviewer), await current(client.observeNotices(reviewer))]).toEqual([0, []]);
  expect((await server.getJob(jobId)).status).toBe('approved');
});

test('an approval comes back after a restore that has also lost its reviewer the region', async () => {
  const { server, technician, phone, phoneOf, submit, jobId, change } = await useOffice();
  const supervisor = await server.addUser('supervisor', { regions: [] });
  const restore = await backUp(server);
  await change(supervisor, { regionIds: technician.user.regionIds });
  await submit();
  await phone.sync.run();
  const reviewer = await phoneOf(supervisor);
  await client.decide(reviewer, approval(jobId));
  await reviewer.sync.run();
  const restored = await restore(reviewer, phone);
  for (const device of [reviewer, phone]) await device.sync.run();
  expect((await restored.getJob(jobId)).status).toBe('approved');
});

test('reassigning a returned job makes no late work, until its old holder sends a correction', async () => {
  const { server, phone, phoneOf, submit, jobId, api } = await useOffice();
  await submit();
  await phone.sync.run();
  const reviewer = await phoneOf('supervisor');
  await client.decide(reviewer, { ...approval(jobId), decision: 'returned', remark: 'Add a note' });
  await reviewer.sync.run();
  await phone.sync.run();
  const assigneeId = (await server.addUser('technician')).user.id;
  await api('/jobs/changes', { action: 'reassign', jobs: { ids: [jobId] }, assigneeId });
  expect(await api(`/jobs/${jobId}`)).toMatchObject({ lateWork: [], rounds: [{ answers: { volts: 230 } }] });
  await client.setAnswer(phone, jobId, 'note', 'Added');
  await phone.sync.run();
  expect((await api(`/jobs/${jobId}`)).lateWork).toMatchObject([{ answers: { volts: 230, note: 'Added' } }]);
});

test.each([
  ['back, and put right before the sync', -3 * HOUR, 0, false],
  ['back, with a restart, and put right', -3 * HOUR, 0, true],
  ['back by less than the time since the last sync', -3 * HOUR, 5 * HOUR, false],
  ['forward, and put right', 3 * HOUR, 0, false],
])('work is flagged when the clock was set %s', async (_, errorMs, sinceSyncMs, restarts) => {
  const time = createManualClock();
  let wrongBy = 0;
  const clock = { ...time, now: () => time.now() + wrongBy, elapsed: time.now };
  const { server, technician, phone, jobIds } = await useField({ jobs: 2, platform: { clock } });
  async function visit(device, id) {
    await client.setAnswer(device, id, 'volts', 230);
    await client.submitJob(device, id);
  }
  time.advance(sinceSyncMs);
  server.clock.aheadMs = sinceSyncMs;
  await visit(phone, jobIds[0]);
  wrongBy = errorMs;
  const device = restarts ? await client.openPhone(phone.platform, server.url, technician) : phone;
  await visit(device, jobIds[1]);
  wrongBy = 0;
  await device.sync.run();
  const flags = await Promise.all(jobIds.map(async (id) => JSON.parse((await server.getJob(id)).flags)));
  expect(flags).toMatchObject([[], [{ code: 'wrong_clock', minutes: 180 }]]);
});

test("a signature does not count as a photo field's answer, and the phone is told which field", async () => {
  const { phone, submit, isInQc, jobId } = await useField();
  const bytes = sampleFile('image/png', 500);
  const signature = { kind: 'signature', mime: 'image/png', bytes, place: null, signerName: 'A', strokes: 1 } as const;
  const { id } = await client.addCapture(phone, jobId, 'photo', signature);
  await client.setAnswer(phone, jobId, 'photo', [id]);
  await submit();
  await phone.sync.run();
  expect(await isInQc()).toBe(false);
  expect((await client.getJobView(phone, jobId)).faults).toEqual([{ fieldKey: 'photo', code: 'wrong_file' }]);
});

test('an outlet that is added with a rough position keeps it with its accuracy, until a better one is approved', async () => {
  const { server, phone, phoneOf, outlet, submit } = await useField();
  const pin = { lat: 13, lng: 77.6, accuracyM: 150 };
  const place = { name: 'New stall', regionId: outlet.regionId, addressText: '', pin };
  const id = await client.startUnplannedJob(phone, {
    outlet: place,
    jobType: 'amc',
    equipmentId: null,
    scheduledDate: '2027-01-06',
  });
  await client.setAnswer(phone, id, 'gps', { lat: 13.001, lng: 77.6, accuracyM: 8, capturedAt: Date.now() });
  await submit(id);
  await phone.sync.run();
  const reviewer = await phoneOf('supervisor');
  expect(await client.getJobView(reviewer, id)).toMatchObject({
    outlet: pin,
    flags: [{ code: 'rough_pin', accuracyM: 150 }],
  });
  await client.decide(reviewer, { ...approval(id), movePin: true });
  await reviewer.sync.run();
  const { rows } = await sql`select lat, "accuracyM" from outlets where name = 'New stall'`.execute(server.services.db);
  expect(rows).toEqual([{ lat: 13.001, accuracyM: null }]);
});

test('a job that was started offline keeps its unit, though that has since left the region', async () => {
  const { server, phone, outlet, submit, api } = await useOffice({ jobs: 0 });
  const add = async (serial, outletId) =>
    (await api('/equipment', { serial, model: 'Visi', status: 'in_service', outletId })).id;
  const far = await server.addOutlet({ region: 'South' });
  const [moved, foreign] = [await add('VC-1', outlet.id), await add('VC-2', far.id)];
  await phone.sync.run();
  const ids = [];
  for (const equipmentId of [moved, foreign]) {
    ids.push(
      await client.startUnplannedJob(phone, {
        outlet: outlet.id,
        jobType: 'amc',
        equipmentId,
        scheduledDate: '2027-01-06',
      }),
    );
    await submit(ids.at(-1));
  }
  await api(`/equipment/${moved}`, { serial: 'VC-1', model: 'Visi', status: 'in_service', outletId: far.id }, 'PUT');
  await phone.sync.run();
  expect(await Promise.all(ids.map(server.getJob))).toMatchObject([{ equipmentId: moved }, { equipmentId: null }]);
});

test('a cancelled job shows its technician the late work, which a restore then brings back without telling them again', async () => {
  const { server, phone, submit, jobId, api } = await useOffice();
  const ops = await server.addUser('ops');
  const restore = await backUp(server);
  const [item] = await submit(jobId, [photo(500)]);
  await api('/jobs/changes', { action: 'cancel', jobs: { ids: [jobId] } });
  await phone.sync.run();
  const answers = { volts: 230, photo: [item.id] };
  expect(await client.getJobView(phone, jobId)).toMatchObject({ job: { status: 'cancelled' }, answers });
  const notices = await current(client.observeNotices(phone));
  expect(notices).toMatchObject([{ reason: 'cancelled' }]);
  await client.dismissNotice(phone, notices[0].id);

  const restored = await restore(phone);
  await phone.sync.run();
  const office = await restored.signIn(ops.user);
  const { status, lateWork } = (await restored.call(office, `/api/jobs/${jobId}`)).body;
  expect([status, lateWork]).toMatchObject(['cancelled', [{ answers }]]);
  expect(await current(client.observeNotices(phone))).toEqual([]);
  expect((await restored.call(office, `/api/late-work/${lateWork[0].id}`, { action: 'send' })).status).toBe(200);
});

test("a refused return's notes are the reviewer's draft again, and the office sees that nobody reviews the region", async () => {
  const { server, phone, phoneOf, submit, jobId, outlet, change, api } = await useOffice();
  await submit();
  await phone.sync.run();
  const supervisor = await server.addUser('supervisor');
  const reviewer = await phoneOf(supervisor);
  const written = { remark: 'Measure again', fieldNotes: { volts: 'Too high' } };
  await client.decide(reviewer, { ...approval(jobId), decision: 'returned', ...written });
  await change(supervisor, { regionIds: [] });
  await reviewer.sync.run();
  expect((await api('/dashboard')).unsupervised).toEqual([{ regionId: outlet.regionId, count: 1 }]);
  await change(supervisor, {});
  await reviewer.sync.run();
  expect(await client.readReviewDraft(reviewer, jobId, 1)).toMatchObject(written);
  expect((await api('/dashboard')).unsupervised).toEqual([]);
});

test('of two jobs that reach QC in one instant with the same photo, only one is ever flagged', async () => {
  const { server, phone, phoneOf, submit, jobIds } = await useOffice({ jobs: 2 });
  const stillAt = Date.now();
  Object.defineProperty(server.clock, 'aheadMs', { get: () => stillAt - Date.now() });
  const same = { ...photo(), bytes: await scene(1) };
  for (const id of jobIds) await submit(id, [same]);
  await phone.sync.run();
  const flagged = async () => {
    await server.background.run();
    return (await Promise.all(jobIds.map(server.getJob))).map(({ flags }) => flags.includes('reused_photo'));
  };
  const before = await flagged();
  expect(before.toSorted()).toEqual([false, true]);
  const original = jobIds[before.indexOf(false)];
  const reviewer = await phoneOf('supervisor');
  await client.decide(reviewer, { ...approval(original), decision: 'returned', remark: 'Again' });
  await reviewer.sync.run();
  await phone.sync.run();
  await submit(original);
  await phone.sync.run();
  expect(await flagged()).toEqual(before);
});

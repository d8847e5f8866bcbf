// After a restore, phones and the office each bring back a part of what happened, in any order.
import { createHmac } from 'node:crypto';
import * as client from '@field-service/client';
import { expect, test } from 'vitest';
import { useField } from '../support/field.ts';
import { current } from '../support/phones.ts';
import { backUp } from './restoring.ts';

async function useCompany(jobs = 1) {
  const base = await useField({ jobs, environment: { TIME_ZONE: 'UTC' } });
  const { server, technician, outlet, phone } = base;
  const ops = await server.addUser('ops');
  const apiOf = (on) => async (path, body?, method?) => {
    const reply = await on.call(await on.signIn(ops.user), `/api${path}`, body, method);
    if (reply.status >= 400) throw new Error(`${path} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const api = apiOf(server);
  const unit = { serial: 'VC-1', model: 'Visi', status: 'in_service', outletId: outlet.id };
  async function plannedJob() {
    const unitId = (await api('/equipment', unit)).id;
    const nextDue = new Date().toISOString().slice(0, 10);
    await api('/contracts', { units: { ids: [unitId] }, assigneeId: technician.user.id, intervalDays: 90, nextDue });
    const id = (await api('/jobs?status=assigned&jobType=amc')).rows[0].id;
    await phone.sync.run();
    return { unitId, id };
  }
  return { ...base, api, apiOf, unit, plannedJob };
}
const change = (api, id, action, more = {}) => api('/jobs/changes', { action, jobs: { ids: [id] }, ...more });
const reassign = (api, id, to) => change(api, id, 'reassign', { assigneeId: to.user.id });
const sync = async (...phones) => {
  for (const phone of phones) await phone.sync.run();
};
async function visit(phone, id, volts) {
  await client.setAnswer(phone, id, 'volts', volts);
  await client.submitJob(phone, id);
}
const decide = (phone, targetId, round, decision = 'approved') =>
  client.decide(phone, { targetType: 'job', targetId, round, decision, remark: 'Seen' });
const notices = async (phone) => (await current(client.observeNotices(phone))).map(({ reason }) => reason);
const brief = ({ status, answers, lateWork }) => ({
  status,
  answers,
  late: lateWork.map((w) => `${w.reason} ${w.state}`),
});

/** Puts on a phone's job the seal that 0.1.0 would have given it. */
async function giveOldSeal(server, phone, id) {
  const { assigneeId, outletId, templateId, firstRound } = await phone.store.get('jobs', id);
  const seal = createHmac('sha256', server.services.install.secret)
    .update(`seal ${JSON.stringify(['job', id, assigneeId, outletId, templateId, firstRound])}`)
    .digest('base64url')
    .slice(0, 16);
  await phone.store.write((edits) => edits.patchQuietly('jobs', id, { seal }));
}

test('a visit waiting in QC becomes late work when a lost hand-over comes back', async () => {
  const { server, phone, phoneOf, api, apiOf, jobId } = await useCompany();
  const b = await server.addUser('technician');
  const restore = await backUp(server);
  await visit(phone, jobId, 230);
  await reassign(api, jobId, b);
  const phoneB = await phoneOf(b);
  const office = apiOf(await restore(phone, phoneB));
  await sync(phone);
  expect((await office(`/jobs/${jobId}`)).status).toBe('submitted');
  await sync(phoneB, phone);
  const job = await office(`/jobs/${jobId}`);
  expect(job).toMatchObject({ assigneeId: b.user.id, lateWork: [{ state: 'open', answers: { volts: 230 } }] });
});

test("a held approval is not applied to another technician's unseen visit", async () => {
  const { server, phone, phoneOf, api, apiOf, jobId } = await useCompany();
  const [b, c] = [await server.addUser('technician'), await server.addUser('technician')];
  const [phoneB, phoneC, reviewer] = [await phoneOf(b), await phoneOf(c), await phoneOf('supervisor')];
  const restore = await backUp(server);
  await reassign(api, jobId, b);
  await sync(phoneB);
  await visit(phoneB, jobId, 230);
  await sync(phoneB, reviewer);
  await decide(reviewer, jobId, 2);
  await sync(reviewer);
  const office = apiOf(await restore(phone, phoneB, phoneC, reviewer));
  await reassign(office, jobId, c);
  await sync(reviewer, phoneB, phoneC);
  await visit(phoneC, jobId, 110);
  await sync(phoneC);
  expect(brief(await office(`/jobs/${jobId}`))).toMatchObject({ status: 'submitted', answers: { volts: 110 } });
  await sync(reviewer);
  expect(await notices(reviewer)).toEqual(['overtaken']);
});

test.each(['the store', 'another region'])(
  'an approved visit survives a restore when its unit was later moved to %s',
  async (where) => {
    const { server, phone, phoneOf, api, apiOf, unit, plannedJob } = await useCompany(0);
    const far = await server.addOutlet({ region: 'South', name: 'Far' });
    const south = await server.addUser('technician');
    await api(`/users/${south.user.id}`, { ...south.user, active: true, regionIds: [far.regionId] }, 'PUT');
    const reviewer = await phoneOf('supervisor');
    const { id, unitId } = await plannedJob();
    const restore = await backUp(server);
    await visit(phone, id, 230);
    await sync(phone);
    const to = where === 'the store' ? { outletId: null, status: 'removed' } : { outletId: far.id };
    await api(`/equipment/${unitId}`, { ...unit, ...to }, 'PUT');
    await sync(phone, reviewer);
    await decide(reviewer, id, 1);
    await sync(reviewer, phone);
    expect((await api(`/jobs/${id}`)).status).toBe('approved');
    const office = apiOf(await restore(phone, reviewer));
    await sync(phone, reviewer, phone);
    expect({ ...brief(await office(`/jobs/${id}`)), told: await notices(phone) }).toEqual({
      ...{ status: 'approved', answers: { volts: 230 }, late: [], told: [] },
    });
  },
);

test.each(['cancel', 'reschedule'])('a %s comes back although its unit was also moved', async (action) => {
  const { server, phone, api, apiOf, unit, plannedJob } = await useCompany(0);
  const other = await server.addOutlet({ name: 'B' });
  const { id, unitId } = await plannedJob();
  const restore = await backUp(server);
  await api(`/equipment/${unitId}`, { ...unit, outletId: other.id }, 'PUT');
  await change(api, id, action, action === 'cancel' ? {} : { scheduledDate: '2027-03-01' });
  await sync(phone);
  const { status, scheduledDate } = await api(`/jobs/${id}`);
  const restored = await restore(phone);
  await sync(phone, phone);
  const after = await apiOf(restored)(`/jobs/${id}`);
  expect([after.status, after.scheduledDate]).toEqual([status, scheduledDate]);
});

test('late work that was sent to QC and approved comes back after a restore', async () => {
  const { server, phone, phoneOf, api, apiOf, jobId } = await useCompany();
  const reviewer = await phoneOf('supervisor');
  await visit(phone, jobId, 230);
  await change(api, jobId, 'cancel');
  await sync(phone);
  for (const { id } of await current(client.observeNotices(phone))) await client.dismissNotice(phone, id);
  const restore = await backUp(server);
  await api(`/late-work/${(await api(`/jobs/${jobId}`)).lateWork[0].id}`, { action: 'send' });
  await sync(reviewer);
  await decide(reviewer, jobId, 2);
  await sync(reviewer, phone);
  expect((await api(`/jobs/${jobId}`)).status).toBe('approved');
  const office = apiOf(await restore(phone, reviewer));
  await sync(phone, reviewer, phone);
  expect(brief(await office(`/jobs/${jobId}`))).toEqual({
    status: 'approved',
    answers: { volts: 230 },
    late: ['cancelled sent'],
  });
  expect(await notices(phone)).toEqual([]);
});

test('a cancellation made after a restore stands against an older hand-over', async () => {
  const { server, phoneOf, api, apiOf, jobId } = await useCompany();
  const b = await server.addUser('technician');
  const restore = await backUp(server);
  await reassign(api, jobId, b);
  const phoneB = await phoneOf(b);
  const office = apiOf(await restore(phoneB));
  await change(office, jobId, 'cancel');
  await sync(phoneB);
  expect((await office(`/jobs/${jobId}`)).status).toBe('cancelled');
});

test.each(['stood', 'came second'])('two held decisions, the one that %s arriving first', async (first) => {
  const { server, phone, phoneOf, apiOf, jobId } = await useCompany();
  const [one, two] = [await phoneOf('supervisor'), await phoneOf('supervisor')];
  const restore = await backUp(server);
  await visit(phone, jobId, 230);
  await sync(phone, one, two);
  await decide(one, jobId, 1);
  await sync(one, phone);
  await decide(two, jobId, 1, 'returned');
  const office = apiOf(await restore(phone, one, two));
  await sync(...(first === 'stood' ? [one, two] : [two, one]), phone, one, two);
  const { status } = await office(`/jobs/${jobId}`);
  expect({ status, told: [...(await notices(one)), ...(await notices(two))] }).toEqual({
    status: 'approved',
    told: ['already_approved'],
  });
});

test("a reviewer's typed notes outlast a restore", async () => {
  const { server, phone, phoneOf, jobId } = await useCompany();
  const reviewer = await phoneOf('supervisor');
  const restore = await backUp(server);
  await visit(phone, jobId, 230);
  await sync(phone, reviewer);
  await client.keepReviewDraft(reviewer, jobId, 1, { fieldNotes: { volts: 'Too high' }, remark: null, movePin: false });
  await restore(phone, reviewer);
  await sync(reviewer, phone, reviewer);
  expect(await client.getQcQueue(reviewer)).toMatchObject([{ id: jobId }]);
  expect((await client.readReviewDraft(reviewer, jobId, 1)).fieldNotes).toEqual({ volts: 'Too high' });
});

test('a cancelled job under a seal of 0.1.0 stays cancelled', async () => {
  const { server, technician, outlet, phone, api } = await useCompany(0);
  const restore = await backUp(server);
  const id = await server.addJob(technician, outlet);
  await change(api, id, 'cancel');
  await sync(phone);
  await giveOldSeal(server, phone, id);
  const restored = await restore(phone);
  await sync(phone);
  expect((await restored.getJob(id)).status).toBe('cancelled');
});

test.each(['this release', '0.1.0'])(
  'offline work stays on its unit when that is replaced, with a seal of %s',
  async (release) => {
    const { server, outlet, phone, phoneOf, api, plannedJob } = await useCompany(0);
    const field = (key, kind, role) => ({ key, kind, role, label: { en: key }, required: true });
    const fields = [field('old', 'text', 'serial'), field('fresh', 'text', 'new_serial')];
    await server.publish('replacement', [{ id: 'swap', title: { en: 'Swap' }, fields }]);
    const { id, unitId } = await plannedJob();
    if (release === '0.1.0') {
      await giveOldSeal(server, phone, id);
    }
    await visit(phone, id, 230);
    const b = await server.addUser('technician');
    const swap = await server.addJob(b, outlet, { jobType: 'replacement', equipmentId: unitId });
    const phoneB = await phoneOf(b);
    await client.setAnswer(phoneB, swap, 'old', 'VC-1');
    await client.setAnswer(phoneB, swap, 'fresh', 'VC-2');
    await client.submitJob(phoneB, swap);
    await sync(phoneB);
    const reviewer = await phoneOf('supervisor');
    await decide(reviewer, swap, 1);
    await sync(reviewer);
    expect((await api(`/jobs/${id}`)).serial).toBe('VC-2');
    await sync(phone);
    expect(await api(`/jobs/${id}`)).toMatchObject({ status: 'submitted', serial: 'VC-1' });
  },
);

// A round is filed under the outlet, unit and form that its phone was given, whatever a restore or the office did since.
import * as client from '@field-service/client';
import { SHORT_FORM, verifyRecords } from '@field-service/server/testing';
import { describe, expect, test } from 'vitest';
import { useField } from '../support/field.ts';
import { backUp } from './restoring.ts';

const field = (key, kind, role?) => ({ key, kind, role, label: { en: key }, required: true });
const RELOCATION = [{ id: 'move', title: { en: 'Move' }, fields: [field('to', 'outlet', 'destination')] }];
const WIDER_FORM = [...SHORT_FORM, { id: 'more', title: { en: 'More' }, fields: [field('amps', 'number')] }];

async function useCompany() {
  const base = await useField({ jobs: 0, environment: { TIME_ZONE: 'UTC' } });
  const { server, technician, phone, outlet } = base;
  await server.publish('relocation', RELOCATION);
  const ops = await server.addUser('ops');
  const reviewer = await base.phoneOf('supervisor');
  const apiOf = (on) => async (path, body?, method?) =>
    (await on.call(await on.signIn(ops.user), `/api${path}`, body, method)).body;
  const api = apiOf(server);
  const unit = { serial: 'VC-1', model: 'Visi', status: 'in_service', outletId: outlet.id };

  async function visit(jobId, answers) {
    for (const [key, value] of Object.entries(answers)) await client.setAnswer(phone, jobId, key, value);
    await client.submitJob(phone, jobId);
  }
  async function approve(targetId) {
    await phone.sync.run();
    await reviewer.sync.run();
    await client.decide(reviewer, { targetType: 'job', targetId, round: 1, decision: 'approved', remark: '' });
    await reviewer.sync.run();
    await phone.sync.run();
  }
  return {
    ...base,
    reviewer,
    api,
    apiOf,
    unit,
    visit,
    approve,
    addUnit: async (more = {}) => (await api('/equipment', { ...unit, ...more })).id,
    /** Starts a contract whose first visit is due in this many days. */
    contract: (id, days = 0) =>
      api('/contracts', {
        units: { ids: [id] },
        assigneeId: technician.user.id,
        intervalDays: 90,
        nextDue: new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10),
      }),
    openJob: async () => (await api('/jobs?status=assigned&jobType=amc')).rows[0].id,
    async relocate(equipmentId, to) {
      const id = await server.addJob(technician, outlet, { jobType: 'relocation', equipmentId });
      await phone.sync.run();
      await visit(id, { to });
      await approve(id);
      return id;
    },
  };
}

describe.each(['technician', 'supervisor'])('after a restore, with the %s syncing first', (first) => {
  async function restoreAndSync({ phone, reviewer, apiOf }, restore) {
    const restored = await restore(phone, reviewer);
    const order = first === 'technician' ? [phone, reviewer] : [reviewer, phone];
    for (const device of [...order, ...order]) await device.sync.run();
    for (const device of order)
      expect([device.status.get().failure, await client.getUnsentCount(device)]).toEqual([null, 0]);
    expect((await verifyRecords(restored.services)).faults).toEqual([]);
    return apiOf(restored);
  }

  test("a contract's job that is created again on an older form takes its visit whole", async () => {
    const company = await useCompany();
    const { server, phone } = company;
    await company.contract(await company.addUnit(), 20);
    const restore = await backUp(server);
    await server.publish('amc', WIDER_FORM);
    server.clock.aheadMs = 10 * 86_400_000;
    await server.background.run();
    const id = await company.openJob();
    await phone.sync.run();
    await company.visit(id, { volts: 230, amps: 2 });
    await company.approve(id);
    const api = await restoreAndSync(company, restore);
    expect(await api(`/jobs/${id}`)).toMatchObject({
      ...{ status: 'approved', templateVersion: 2, answers: { volts: 230, amps: 2 } },
      ...{ lateWork: [], effect: { state: 'applied' } },
    });
  });

  test.each(['a visit', 'the office'])(
    'maintenance stays at the new outlet to which %s moved its unit',
    async (mover) => {
      const company = await useCompany();
      const { server, phone } = company;
      const unitId = await company.addUnit();
      await company.contract(unitId);
      const id = await company.openJob();
      const restore = await backUp(server);
      const { id: outletId } = await server.addOutlet({ name: 'New shop', lat: 13.5 });
      if (mover === 'a visit') await company.relocate(unitId, outletId);
      else await company.api(`/equipment/${unitId}`, { ...company.unit, outletId }, 'PUT');
      await phone.sync.run();
      await company.visit(id, { volts: 230 });
      await company.approve(id);
      const api = await restoreAndSync(company, restore);
      expect(await api(`/jobs/${id}`)).toMatchObject({ status: 'approved', outletId, effect: { state: 'applied' } });
      expect([(await api(`/equipment/${unitId}`)).outletId, (await api('/jobs?status=held')).total]).toEqual([
        outletId,
        0,
      ]);
    },
  );

  test('a relocation to an outlet that is newer than the backup is applied', async () => {
    const company = await useCompany();
    const unitId = await company.addUnit();
    const restore = await backUp(company.server);
    const { id: outletId } = await company.server.addOutlet({ name: 'New shop', lat: 13.5 });
    const id = await company.relocate(unitId, outletId);
    const api = await restoreAndSync(company, restore);
    expect((await api(`/jobs/${id}`)).effect.state).toBe('applied');
    expect(await api(`/equipment/${unitId}`)).toMatchObject({ outletId, outletName: 'New shop' });
  });
});

test('jobs come back as their phone last knew them: cancelled, on another day, on their units, in any region', async () => {
  const { server, technician, phone, outlet, api, apiOf, addUnit } = await useCompany();
  const [old, oldUnit] = [await server.addJob(technician, outlet), await addUnit()];
  const { regionId } = await server.addOutlet({ region: 'South' });
  const restore = await backUp(server);
  const far = await server.addOutlet({ name: 'Far shop', regionId });
  await api(`/equipment/${oldUnit}`, { serial: 'VC-1', model: 'Visi', status: 'in_service', outletId: far.id }, 'PUT');
  const ids = [
    old,
    await server.addJob(technician, outlet),
    await server.addJob(technician, outlet, { equipmentId: await addUnit({ serial: 'VC-2' }) }),
    await server.addJob(technician, far, { equipmentId: oldUnit }),
  ];
  await phone.sync.run();
  await client.setAnswer(phone, ids[1], 'volts', 230);
  await phone.sync.run();
  await api('/jobs/changes', { action: 'cancel', jobs: { ids: ids.slice(0, 2) } });
  await api('/jobs/changes', { action: 'reschedule', jobs: { ids: [ids[2]] }, scheduledDate: '2027-03-01' });
  await phone.sync.run();
  const shown = (office) =>
    Promise.all(
      ids.map(async (id) => {
        const { status, scheduledDate, outletName, serial, answers, lateWork } = await office(`/jobs/${id}`);
        return { status, scheduledDate, outletName, serial, answers, lateWork };
      }),
    );
  const before = await shown(api);
  expect(before.map(({ status, serial }) => `${status} ${serial}`)).toEqual([
    'cancelled null',
    'cancelled null',
    'assigned VC-2',
    'assigned VC-1',
  ]);
  const restored = await restore(phone);
  await phone.sync.run();
  expect(await shown(apiOf(restored))).toEqual(before);
});

test("what the office changes after a restore stands against a phone's older knowledge", async () => {
  const { server, technician, phone, outlet, api, apiOf } = await useCompany();
  const id = await server.addJob(technician, outlet);
  const restore = await backUp(server);
  const move = (office, scheduledDate) =>
    office('/jobs/changes', { action: 'reschedule', jobs: { ids: [id] }, scheduledDate });
  await move(api, '2027-03-01');
  await phone.sync.run();
  const restored = await restore(phone);
  await move(apiOf(restored), '2027-04-01');
  await phone.sync.run();
  expect((await client.getJobView(phone, id)).job.scheduledDate).toBe('2027-04-01');
});

test('work done offline stays where it was done when the office moves its job, also if the move is pulled first', async () => {
  const company = await useCompany();
  const { server, phone, outlet, network, api } = company;
  const unitId = await company.addUnit();
  await company.contract(unitId);
  const id = await company.openJob();
  await phone.sync.run();
  await company.visit(id, { volts: 230 });
  await api(`/equipment/${unitId}`, { ...company.unit, outletId: (await server.addOutlet({ name: 'B' })).id }, 'PUT');
  const fault = Response.json({ error: 'server_fault', message: '' }, { status: 500 });
  network.intercept = ({ path }) => path === '/sync/push' && fault.clone();
  await phone.sync.run();
  network.intercept = null;
  await phone.sync.run();
  expect(await server.getJob(id)).toMatchObject({ outletId: outlet.id, frozenRound: 1 });
});

test('work from a second phone that was given other terms is kept as late work under those terms', async () => {
  const company = await useCompany();
  const { server, technician, phone, outlet, api } = company;
  const unitId = await company.addUnit();
  await company.contract(unitId);
  const id = await company.openJob();
  await phone.sync.run();
  await api(`/equipment/${unitId}`, { ...company.unit, outletId: (await server.addOutlet({ name: 'B' })).id }, 'PUT');
  const second = await company.phoneOf(technician);
  await client.setAnswer(second, id, 'volts', 110);
  await client.submitJob(second, id);
  await second.sync.run();
  await company.visit(id, { volts: 230 });
  await phone.sync.run();
  const job = await api(`/jobs/${id}`);
  expect(job).toMatchObject({ outletName: 'B', answers: { volts: 110 }, lateWork: [{ outletName: outlet.name }] });
  const copy = await api(`/late-work/${job.lateWork[0].id}`, { action: 'send' });
  expect(await api(`/jobs/${copy.id}`)).toMatchObject({ outletId: outlet.id, answers: { volts: 230 } });
});

test('a phone cannot choose its outlet, unit or form, nor change a unit', async () => {
  const { server, technician, phone, outlet, addUnit, api } = await useCompany();
  const unitId = await addUnit();
  const id = await server.addJob(technician, outlet, { equipmentId: unitId });
  await phone.sync.run();
  const before = await server.getJob(id);
  const row = { ...(await phone.store.get('jobs', id)), status: 'draft' };
  const other = {
    outletId: (await server.addOutlet()).id,
    equipmentId: await addUnit({ serial: 'VC-2' }),
    templateId: (await server.publish('amc')).id,
  };
  for (const [column, value] of Object.entries(other)) {
    await server.call(technician, '/sync/push', { changes: { jobs: { updated: [{ ...row, [column]: value }] } } });
    expect((await server.getJob(id))[column]).toBe(before[column]);
  }
  const seal = (await phone.store.get('equipment', unitId)).seal
    .replace(outlet.id, other.outletId)
    .replace('false', 'true');
  const pushed = await server.call(technician, '/sync/push', {
    changes: { equipment: { updated: [{ id: unitId, seal }] } },
  });
  expect([pushed.body.rejected[0].error, (await api(`/equipment/${unitId}`)).outletId]).toEqual([
    'read_only',
    outlet.id,
  ]);
});

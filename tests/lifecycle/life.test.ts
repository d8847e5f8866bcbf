import { getJobView, observeDecidedJobs } from '@field-service/client';
import { addDays, DAY } from '@field-service/domain';
import { expect, test } from 'vitest';
import { verifyRecords } from '../../apps/server/src/audit/verify.ts';
import { createDueJobs } from '../../apps/server/src/lifecycle/contracts.ts';
import { current, usePhone } from '../support/phones.ts';
import { useFleet } from './support.ts';

test('a cooler goes from survey to replacement, and its record follows', async () => {
  const { server, technician, api, visit, fill, approve, effectOf, unit, openJobs, today } = await useFleet();
  const [first, second] = [await server.addOutlet({ name: 'First' }), await server.addOutlet({ name: 'Second' })];
  const day = today();

  await approve(await visit('recce', first, ''));
  const [placeholder] = (await api(`/outlets/${first.id}`)).units;
  expect(placeholder).toMatchObject({ status: 'surveyed', serial: null });

  const installation = await visit('installation', first, 'VC-001', { model: 'Visi 300' });
  expect(await effectOf(installation)).toMatchObject({
    state: 'planned',
    units: [{ id: placeholder.id, serial: 'VC-001', status: ['surveyed', 'installed'] }],
  });
  expect((await api(`/equipment/${placeholder.id}`)).status).toBe('surveyed');
  await approve(installation);
  await approve(installation);
  expect(await unit('VC-001')).toMatchObject({
    id: placeholder.id,
    status: 'installed',
    model: 'Visi 300',
    outletId: first.id,
    facts: { installedOn: day },
    timeline: { length: 2 },
  });

  await approve(await visit('deployment', first, 'vc 001', { agreement_no: 'AG-7' }));
  expect(await unit('VC-001')).toMatchObject({
    status: 'in_service',
    facts: { agreement: 'AG-7', inServiceOn: day },
    contract: { nextDue: addDays(day, 90), intervalDays: 90 },
  });

  await server.background.run();
  expect(await openJobs()).toEqual([]);
  server.clock.aheadMs = 80 * DAY;
  await Promise.all([server.background.run(), createDueJobs(server.services)]);
  const planned = await openJobs();
  expect(planned).toMatchObject([
    { jobType: 'amc', scheduledDate: addDays(day, 90), outletId: first.id, assigneeId: technician.user.id },
  ]);
  await fill(planned[0].id, 'VC-001');
  server.clock.aheadMs = 83 * DAY;
  await approve(planned[0].id);
  expect(await unit('VC-001')).toMatchObject({
    status: 'in_service',
    facts: { lastServicedOn: addDays(day, 80), condition: 'working' },
    contract: { nextDue: addDays(day, 180) },
  });

  await approve(await visit('changeover', first, 'VC-001', { change: ['branding'], to_brand: 'Fizz' }));
  expect(await unit('VC-001')).toMatchObject({
    status: 'in_service',
    outletId: first.id,
    facts: { brand: 'Fizz', configuration: 'branding' },
  });

  server.clock.aheadMs = 170 * DAY;
  await server.background.run();
  await approve(await visit('relocation', first, 'VC-001', { move: 'other_outlet', destination: second.id }));
  expect(await unit('VC-001')).toMatchObject({ status: 'in_service', outletId: second.id });
  expect(await openJobs()).toMatchObject([{ jobType: 'amc', outletId: second.id }]);

  await approve(await visit('refurbishment', second, 'VC-001', { grade_out: 'b' }));
  expect(await unit('VC-001')).toMatchObject({
    status: 'in_service',
    outletId: second.id,
    facts: { grade: 'b', refurbishedOn: today() },
  });

  await approve(
    await visit('replacement', second, 'VC-001', { new_serial: 'VC-002', model: 'Visi 450', old_goes_to: 'scrap' }),
  );
  const [old, fresh] = [await unit('VC-001'), await unit('VC-002')];
  expect(old).toMatchObject({
    status: 'removed',
    outletId: null,
    contract: null,
    facts: { replacedBy: 'VC-002', whereabouts: 'scrap', retiredOn: today() },
  });
  expect(fresh).toMatchObject({
    status: 'in_service',
    outletId: second.id,
    model: 'Visi 450',
    facts: { replaces: 'VC-001', agreement: 'AG-7' },
    contract: { nextDue: addDays(day, 180) },
  });
  expect((await server.getJob((await openJobs())[0].id)).equipmentId).toBe(fresh.id);
  expect(old.timeline.map(({ jobType }) => jobType).reverse()).toEqual([
    'recce',
    'installation',
    'deployment',
    'amc',
    'changeover',
    'relocation',
    'refurbishment',
    'replacement',
  ]);
  expect((await api(`/outlets/${second.id}`)).timeline.map(({ jobType }) => jobType)).toEqual([
    'replacement',
    'refurbishment',
    'relocation',
  ]);
  expect((await verifyRecords(server.services)).faults).toEqual([]);
});

/** A fleet with the unit VC-001 in service at `first`, under contract. */
async function inService() {
  const fleet = await useFleet();
  const [first, second] = [
    await fleet.server.addOutlet({ name: 'First' }),
    await fleet.server.addOutlet({ name: 'Second' }),
  ];
  const { id } = await fleet.api('/equipment', {
    serial: 'VC-001',
    model: 'Visi',
    status: 'in_service',
    outletId: first.id,
  });
  await fleet.api('/contracts', {
    units: { ids: [id] },
    assigneeId: fleet.technician.user.id,
    intervalDays: 30,
    nextDue: addDays(fleet.today(), 7),
  });
  return { ...fleet, first, second, id };
}

test('row 16: a relocation approved before its installation is held, and then applied in the order of the work', async () => {
  const { server, api, visit, approve, effectOf, unit, supervisor } = await useFleet();
  const [first, second] = [await server.addOutlet(), await server.addOutlet()];
  const installation = await visit('installation', first, 'VC-001');
  const relocation = await approve(
    await visit('relocation', first, 'VC-001', { move: 'other_outlet', destination: second.id }),
  );
  expect((await api('/jobs?status=held')).rows).toMatchObject([{ id: relocation, status: 'approved' }]);
  const reviewer = await usePhone(server, supervisor);
  await reviewer.sync.run();
  expect(await current(observeDecidedJobs(reviewer))).toMatchObject([{ id: relocation, clash: 'unknown_unit' }]);

  await approve(installation);
  expect((await effectOf(relocation)).state).toBe('applied');
  expect(await unit('VC-001')).toMatchObject({
    outletId: second.id,
    timeline: [{ jobId: relocation }, { jobId: installation }],
  });
});

test('a serial that is live elsewhere is shown before approval, held after it, and never overwritten', async () => {
  const { api, visit, approve, effectOf, unit, first, second, id, server, ops } = await inService();
  const jobId = await visit('installation', second, 'VC-001');
  expect(await effectOf(jobId)).toMatchObject({ state: 'planned', clash: 'serial_live_elsewhere' });
  await approve(jobId);
  expect((await unit('VC-001')).outletId).toBe(first.id);
  expect((await api(`/jobs/${jobId}/effect`, { action: 'retry' })).error).toBe('still_held');
  await server.call(
    ops,
    `/api/equipment/${id}`,
    { serial: 'VC-001', model: 'Visi', status: 'removed', outletId: null },
    'PUT',
  );
  await api(`/jobs/${jobId}/effect`, { action: 'retry' });
  expect(await unit('VC-001')).toMatchObject({ outletId: second.id, status: 'installed' });
});

test('an older visit that is approved last neither clashes nor overwrites a later one', async () => {
  const { visit, approve, unit, first, second, server, today } = await inService();
  const older = await visit('amc', first, 'VC-001', { result: 'needs_part' });
  server.clock.aheadMs = 2 * DAY;
  await approve(await visit('relocation', first, 'VC-001', { move: 'other_outlet', destination: second.id }));
  await approve(await visit('amc', second, 'VC-001'));
  await approve(older);
  expect(await unit('VC-001')).toMatchObject({
    outletId: second.id,
    facts: { lastServicedOn: today(), condition: 'working' },
  });
});

test('a reversal puts the unit, its contract and its jobs back, on the record, and later approvals first', async () => {
  const { api, visit, approve, effectOf, unit, openJobs, first, second, id, server } = await inService();
  const before = await unit('VC-001');
  const replacement = await approve(await visit('replacement', first, 'VC-001', { new_serial: 'VC-002' }));
  const relocation = await approve(
    await visit('relocation', first, 'VC-002', { move: 'other_outlet', destination: second.id }),
  );
  const reverse = (jobId) => api(`/jobs/${jobId}/effect`, { action: 'reverse', reason: 'Wrong shop' });
  expect((await reverse(replacement)).error).toBe('changed_since');
  for (const jobId of [relocation, replacement, replacement]) expect(await reverse(jobId)).toEqual({ id: jobId });

  expect({ ...(await unit('VC-001')), timeline: [] }).toEqual(before);
  expect(await unit('VC-002')).toMatchObject({ status: 'removed', outletId: null, contract: null });
  expect(await server.getJob((await openJobs())[0].id)).toMatchObject({ equipmentId: id, outletId: first.id });
  expect([(await server.getJob(replacement)).status, (await effectOf(replacement)).state]).toEqual([
    'approved',
    'reversed',
  ]);
  expect((await api(`/jobs/${replacement}`)).trail.filter(({ action }) => action === 'effect.reversed')).toHaveLength(
    1,
  );
});

test('a unit in the depot has no maintenance', async () => {
  const { visit, approve, unit, openJobs, first, server } = await inService();
  await approve(await visit('relocation', first, 'VC-001', { move: 'to_depot' }));
  server.clock.aheadMs = 60 * DAY;
  await server.background.run();
  expect(await unit('VC-001')).toMatchObject({ status: 'removed', facts: { whereabouts: 'depot' } });
  expect(await openJobs()).toEqual([]);
});

test.each([
  [{ visit_outcome: 'shop_closed' }, 'amc', {}],
  [{ visit_outcome: 'cooler_missing' }, 'amc', { missingSince: expect.any(String) }],
  [{ result: 'needs_workshop' }, 'refurbishment', { condition: 'needs_workshop', lastServicedOn: expect.any(String) }],
])('an AMC with %j opens one %s job, whose phone shows the visit', async (given, jobType, facts) => {
  const { visit, approve, unit, openJobs, first, id, server, technician, today } = await inService();
  const jobId = await approve(await visit('amc', first, 'VC-001', given, { equipmentId: id }));
  await approve(jobId);
  const followUps = (await openJobs()).filter(({ scheduledDate }) => scheduledDate === addDays(today(), 3));
  expect(followUps).toMatchObject([{ jobType }]);
  expect((await unit('VC-001')).facts).toEqual(facts);
  const phone = await usePhone(server, technician);
  await phone.sync.run();
  expect((await getJobView(phone, followUps[0].id)).pastVisits).toMatchObject([
    { jobId, jobType: 'amc', result: { hi: expect.any(String) } },
  ]);
});

test('a visit that a wrong approval cancelled is planned again, under the terms set since', async () => {
  const { api, visit, approve, unit, openJobs, first, id, server, technician, today } = await inService();
  const scrapped = await approve(await visit('refurbishment', first, 'VC-001', { grade_out: 'scrap' }));
  expect(await openJobs()).toEqual([]);
  const terms = { assigneeId: technician.user.id, intervalDays: 60, nextDue: addDays(today(), 7) };
  await api('/contracts', { units: { ids: [id] }, ...terms, endsOn: today() });
  await api(`/jobs/${scrapped}/effect`, { action: 'reverse', reason: 'Wrong unit' });
  await createDueJobs(server.services);
  expect((await unit('VC-001')).contract).toMatchObject({ ...terms, endsOn: null });
  expect(await openJobs()).toMatchObject([{ jobType: 'amc', scheduledDate: terms.nextDue }]);
});

test("a contract's visit stays one job when its date or its unit is moved by hand", async () => {
  const { api, fill, approve, unit, openJobs, second, id, server, ops, technician, today } = await inService();
  for (const nextDue of [addDays(today(), 10), addDays(today(), 7)]) {
    await api('/contracts', { units: { ids: [id] }, assigneeId: technician.user.id, intervalDays: 30, nextDue });
    expect(await openJobs()).toMatchObject([{ scheduledDate: nextDue }]);
  }
  await server.call(ops, `/api/equipment/${id}`, { ...(await unit('VC-001')), outletId: second.id }, 'PUT');
  const [planned] = await openJobs();
  expect(planned.outletId).toBe(second.id);
  await api('/jobs/changes', { action: 'reschedule', jobs: { ids: [planned.id] }, scheduledDate: today() });
  await approve(await fill(planned.id, 'VC-001'));
  expect((await unit('VC-001')).contract.nextDue).toBe(addDays(today(), 37));
});

test("a replacement brings its unit in although the old one's overhaul was approved first", async () => {
  const { visit, approve, unit, first, server } = await inService();
  const replacement = await visit('replacement', first, 'VC-001', { new_serial: 'VC-002' });
  server.clock.aheadMs = DAY;
  await approve(await visit('refurbishment', first, 'VC-001', { place: 'workshop' }));
  await approve(replacement);
  expect((await unit('VC-001')).facts).toMatchObject({ whereabouts: 'stock', replacedBy: 'VC-002' });
  expect(await unit('VC-002')).toMatchObject({ outletId: first.id, contract: { intervalDays: 30 } });
});

test('a failed installation says nothing of the unit that stands there already', async () => {
  const { visit, approve, unit, openJobs, first, server } = await inService();
  await approve(await visit('installation', first, '', { visit_outcome: 'cooler_missing' }));
  const revisit = (await openJobs()).find(({ jobType }) => jobType === 'installation');
  expect([(await unit('VC-001')).facts, (await server.getJob(revisit.id)).equipmentId]).toEqual([{}, null]);
});

test('any work on a missing unit finds it, and a visit to a shut shop can be reversed after it', async () => {
  const { api, visit, approve, unit, first } = await inService();
  const shut = await approve(await visit('changeover', first, '', { visit_outcome: 'shop_closed' }));
  await approve(await visit('changeover', first, '', { visit_outcome: 'cooler_missing' }));
  await approve(await visit('changeover', first, 'VC-001', { change: ['shelves'] }));
  expect(await api(`/jobs/${shut}/effect`, { action: 'reverse', reason: 'It was open' })).toEqual({ id: shut });
  expect((await unit('VC-001')).facts).toEqual({ configuration: 'shelves' });
});

test('lists find outlets by their units and open jobs, and units that are missing or have no visit due', async () => {
  const { api, visit, approve, first, today } = await inService();
  await api('/equipment', { serial: 'VC-002', model: 'Visi', status: 'in_service', outletId: null });
  await approve(await visit('amc', first, '', { visit_outcome: 'cooler_missing' }));
  for (const [list, found] of Object.entries({
    'outlets?equipped=yes': { name: 'First' },
    'outlets?equipped=no': { name: 'Second' },
    'outlets?planned=yes': { name: 'First' },
    'outlets?planned=no': { name: 'Second' },
    'equipment?status=missing': { serial: 'VC-001' },
    'equipment?covered=yes': { serial: 'VC-001', nextDue: addDays(today(), 7) },
    'equipment?covered=no': { serial: 'VC-002' },
  }))
    expect((await api(`/${list}`)).rows, list).toMatchObject([found]);
});

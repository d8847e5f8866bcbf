import { setAnswer, submitJob, systemClock } from '@field-service/client';
import { HOUR } from '@field-service/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { usePhone } from '../support/phones.ts';
import { scene } from '../support/scenes.ts';
import { useFleet } from './support.ts';

async function photographer() {
  const fleet = await useFleet();
  const { server, visit } = fleet;
  /** Submits a failed visit, whose only photo is this one, and returns the outlets where a reviewer is told it was used. */
  async function submit(name, photo, { region = 'North', ...more } = {}) {
    const jobId = await visit(
      'amc',
      await server.addOutlet({ name, region }),
      '',
      { visit_outcome: 'shop_closed' },
      { photos: { shopfront: photo }, ...more },
    );
    await server.background.run();
    const flags = JSON.parse((await server.getJob(jobId)).flags);
    return { jobId, flags, usedAt: flags.flatMap(({ match }) => match?.outletName ?? []) };
  }
  return { ...fleet, submit };
}

test('resized and recompressed copies are found, but not other shots of the scene, nor dark frames', async () => {
  const { submit } = await photographer();
  const photo = await scene(1);
  const dark = (seed) => scene(seed, { light: 0.05 });
  const usedAt = async (bytes) => (await submit('Later', await bytes)).usedAt;
  expect((await submit('Original', photo)).usedAt).toEqual([]);
  for (const other of [
    scene(1, { shift: 12 }),
    scene(1, { shift: -25, light: 1.05 }),
    scene(2),
    dark(3),
    dark(4),
    dark(3),
  ])
    expect(await usedAt(other)).toEqual([]);
  for (const copy of [photo, sharp(photo).jpeg({ quality: 30 }).toBuffer(), sharp(photo).resize(500).jpeg().toBuffer()])
    expect(await usedAt(copy)).toEqual(['Original']);
});

test('an identical file is found in anyone else’s work, and in another region is shown only to operations', async () => {
  const { server, submit, api, supervisor, technician } = await photographer();
  const [near, far] = [await scene(1), await scene(2)];
  const [colleague, stranger] = [
    await server.addUser('technician'),
    await server.addUser('technician', { regions: ['South'] }),
  ];
  await submit('Next door', near, { author: colleague.user });
  await submit('Down south', far, { author: stranger.user, region: 'South' });
  const [local, distant] = [await submit('Here', near), await submit('There', far)];
  expect([local.usedAt, distant.usedAt]).toEqual([['Next door'], []]);

  const [{ match }] = (await api(`/jobs/${distant.jobId}`)).flags;
  expect(match.outletName).toBe('Down south');
  const mayOpen = async (who, { remoteKey }) =>
    (await server.call(who, '/media/download-urls', { keys: [remoteKey] })).body.downloads.length === 1;
  expect([
    await mayOpen(supervisor, local.flags[0].match),
    await mayOpen(supervisor, match),
    await mayOpen(technician, local.flags[0].match),
  ]).toEqual([true, false, false]);
  expect(JSON.stringify((await server.call(technician, '/sync/pull')).body.changes.jobs)).not.toContain('Next door');
});

test('each odd fact of a visit is flagged, and none blocks it', async () => {
  const { server, api, technician, visit } = await useFleet();
  const outlet = await server.addOutlet();
  const { id } = await api('/equipment', {
    serial: 'VC-001',
    model: 'Visi',
    status: 'in_service',
    outletId: outlet.id,
  });
  const gps = { lat: 12.98, lng: 77.59, accuracyM: 140, capturedAt: Date.now(), mocked: true };
  const job = await server.getJob(await visit('amc', outlet, 'VC-007', { gps, supply_v: 170 }, { equipmentId: id }));
  expect(job.frozenRound).toBe(1);
  expect(
    JSON.parse(job.flags)
      .map(({ code }) => code)
      .sort(),
  ).toEqual(['mocked_location', 'off_site', 'out_of_band', 'poor_accuracy', 'serial_mismatch']);

  await server.publish('recce');
  const jobId = await server.addJob(technician, outlet, { jobType: 'recce' });
  const phone = await usePhone(server, technician, { clock: { ...systemClock, now: () => Date.now() - 3 * HOUR } });
  await phone.sync.run();
  await setAnswer(phone, jobId, 'volts', 230);
  await submitJob(phone, jobId);
  await phone.sync.run();
  expect(JSON.parse((await server.getJob(jobId)).flags)).toEqual([
    { code: 'wrong_clock', fieldKey: null, minutes: 180 },
  ]);
});

test.each([
  ['cooler', 4, []],
  ['cooler', -20, [{ min: 1, max: 8 }]],
  ['freezer', -20, []],
  ['freezer', 4, [{ min: -25, max: -18 }]],
])('a %s at %d °C is held to its own band', async (cabinet_kind, cabinet_c, missed) => {
  const { server, visit } = await useFleet();
  const jobId = await visit('deployment', await server.addOutlet(), 'VC-001', { cabinet_kind, cabinet_c });
  const flags = JSON.parse((await server.getJob(jobId)).flags);
  expect(flags.filter(({ fieldKey }) => fieldKey === 'cabinet_c')).toMatchObject(missed);
});

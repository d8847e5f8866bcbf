import { readFile, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { test } from './support/devices.ts';
import { fillForm, submitForm } from './support/form.ts';
import { sessionOf } from './support/work.ts';

test('offline, an outlet is added where the technician stands, with its first job', async ({ signIn, server }) => {
  const tech = await signIn('tech');
  await tech.button(/Sunrise Provisions/).waitFor();
  await tech.setOffline(true);
  await tech.tap('New job');
  await tech.tap('Add an outlet here');
  await tech.page.getByLabel('Outlet name').fill('Chemist Annex');
  await tech.tap('Capture position');
  await tech.tap('Use position');
  await tech.picture('new-outlet');
  await tech.tap('Next');
  await tech.tap('Start');
  await fillForm(tech, 'recce', { steps: 1 });
  await tech.page.getByRole('radio', { name: 'Owner refused' }).click();
  await tech.page.getByTestId('field-outcome_note').getByRole('textbox').fill('Come back later');
  await submitForm(tech);
  await tech.setOffline(false);
  await expect(tech.button(/Chemist Annex/)).toContainText('Synced');
  const job = await server.services.db
    .selectFrom('jobs')
    .innerJoin('outlets', 'outlets.id', 'outletId')
    .selectAll()
    .where('name', '=', 'Chemist Annex')
    .executeTakeFirstOrThrow();
  expect(job).toMatchObject({ jobType: 'recce', frozenRound: 1, lat: 12.976 });
  expect(JSON.parse(job.flags)).toEqual([{ code: 'possible_duplicate', fieldKey: null, outletName: 'City Chemist' }]);
});

test('a rough position is kept for a new outlet, and a refusal is told once, in Hindi', async ({ signIn, server }) => {
  const hindi = async (file) => JSON.parse(await readFile(`apps/mobile/src/locales/hi/${file}.json`, 'utf8'));
  const tech = await signIn('tech', { geolocation: { latitude: 13.2, longitude: 77.7, accuracy: 150 } });
  await tech.button(/Sunrise Provisions/).waitFor();
  await tech.setOffline(true);
  await tech.tap('New job');
  await tech.tap('Add an outlet here');
  await tech.page.getByLabel('Outlet name').fill('Basement Stall');
  await tech.tap('Capture position');
  await tech.tap('Accept with flag');
  await tech.tap('Next');
  await tech.tap('Start');
  await tech.page.getByRole('radio', { name: 'Owner refused' }).click();
  await tech.tap('Back');
  await tech.tab('Drafts');
  await tech.tap(/Basement Stall/);
  await expect(tech.text('Accurate to 150 m')).toBeVisible();
  await tech.tap('Back');
  await tech.tab('Settings');
  await tech.tap(/English/);
  await tech.page.getByRole('radio', { name: 'हिन्दी' }).click();
  await tech.tab((await hindi('common')).tabs.jobs);

  const { user } = await sessionOf(server, 'tech');
  await server.call(
    await sessionOf(server, 'ops'),
    `/api/users/${user.id}`,
    { ...user, active: true, regionIds: [] },
    'PUT',
  );
  await tech.setOffline(false);
  const notice = tech.text((await hindi('failures')).refusal.left_region);
  await expect(notice).toBeVisible();
  await expect(tech.text(/operations/i)).toBeHidden();
  await tech.picture('refused-in-hindi');
  await tech.tap((await hindi('common')).dismiss);
  await expect(notice).toBeHidden();
  const outlets = server.services.db.selectFrom('outlets').selectAll().where('name', '=', 'Basement Stall');
  expect(await outlets.execute()).toMatchObject([{ lat: 13.2, lng: 77.7, accuracyM: 150 }]);
});

test("scanning a unit's code offline finds its job, and fills in its serial", async ({ signIn }) => {
  prepareZXingModule({
    overrides: { wasmBinary: await readFile(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'))) },
  });
  const { svg } = await writeBarcode('vc-ben-104', { format: 'QRCode' });
  const film = test.info().outputPath('camera.mjpeg');
  await writeFile(
    film,
    await sharp(Buffer.from(svg), { density: 600 })
      .resize(640, 480, { fit: 'contain', background: 'white' })
      .jpeg()
      .toBuffer(),
  );
  const tech = await signIn('tech', { args: [`--use-file-for-fake-video-capture=${film}`] });
  await tech.button(/Sunrise Provisions/).waitFor();
  await tech.setOffline(true);
  await tech.tap('Scan a unit');
  await expect(tech.page.getByRole('heading', { name: 'City Chemist' })).toBeVisible();
  await tech.tap('Start');
  await fillForm(tech, 'amc', { steps: 1 });
  await tech.tap('Next');
  await tech.page.getByRole('radio', { name: 'Yes' }).click();
  await tech.press(tech.page.getByTestId('field-serial').getByRole('button', { name: 'Scan' }));
  await expect(tech.page.getByTestId('field-serial').getByRole('textbox')).toHaveValue('vc-ben-104');
});

test('a new job at an outlet first offers the one that is already open there', async ({ signIn }) => {
  const tech = await signIn('tech');
  await tech.tap('New job');
  await tech.tap(/Station Canteen.*BEN-109/);
  await expect(tech.text('You already have work here.')).toBeVisible();
  await tech.picture('already-open');
  await tech.tap(/^Site survey Draft/);
  await expect(tech.button('Continue')).toBeVisible();
});

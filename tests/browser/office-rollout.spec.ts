import {
  addCapture,
  getJobView,
  observeJobList,
  requestCode,
  setAnswer,
  submitJob,
  systemClock,
  verifyCode,
} from '@field-service/client';
import { test as base, expect } from '@playwright/test';
import readWorkbook from 'read-excel-file/node';
import sharp from 'sharp';
import { runCli, spawnServer } from '../support/server-process.ts';
import { onPhone } from './support/node-phone.ts';
import { officeOn } from './support/office.ts';

const REGIONS = ['North', 'South', 'East', 'West'];

/** The `serve` command on an empty folder, with its first user. */
const test = base.extend({
  server: async ({ baseURL: _ }, use, testInfo) => {
    const environment = { DATA_DIR: testInfo.outputPath('data') };
    await runCli(environment, 'user', 'add', 'ops@example.com', '--role', 'ops');
    await using server = await spawnServer(environment);
    await use(server);
  },
});

const lines = (heading, count, lineOf) => [heading, ...Array.from({ length: count }, (_, n) => lineOf(n))].join('\r\n');

test('from an empty install to a four-region rollout, and one visit back', async ({ page, server }) => {
  const { signIn, click, open, field, pick, save, upload, download } = officeOn(page, server);
  await signIn();
  await open('Import outlets');
  await upload(
    'Choose a file',
    'outlets.csv',
    lines(
      'Shop name;Code;Beat;Latitude;Longitude',
      5000,
      (n) => `दुकान ${n};${String(n).padStart(5, '0')};${REGIONS[n % 4]};12,${1000 + n};77,5`,
    ),
  );
  await page.getByRole('combobox', { name: 'Region' }).selectOption('Beat');
  await click('Import 5,000 rows');
  await expect(page.getByText('5,000 created, 0 changed')).toBeVisible();
  await page.getByRole('tab', { name: 'Users' }).click();
  await upload(
    'Choose a file',
    'users.csv',
    lines(
      'Email,Name,Role,Region',
      120,
      (n) => `t${n}@example.com,Person ${n},${n < 116 ? 'Technician' : 'Supervisor'},${REGIONS[n % 4]}`,
    ),
  );
  await click('Import 120 rows');
  await expect(page.getByText('120 created, 0 changed')).toBeVisible();

  await open('Outlets');
  await open('दुकान 0');
  await click('Add job');
  await pick('Job type', 'AMC');
  await pick('Technician', /^Person 0$/);
  await click('Create job');
  await click('Done');

  await open('Forms');
  await open('AMC');
  await page.getByLabel('New field').fill('Pavement temperature');
  await click('Add field');
  await page.getByLabel('Kind').selectOption('Number');
  await page.getByLabel('Required').check();
  await click('Check and publish');
  await save('Publish');
  await expect(page.getByText('Version 2 is published')).toBeVisible();

  await open('Outlets');
  await click('Select all found');
  await click('Create jobs');
  await pick('Job type', 'AMC');
  await click('Choose all technicians');
  await field('Jobs a day for each').fill('10');
  await click('Create jobs');
  await expect(page.getByRole('dialog', { name: '4,999 jobs created' })).toContainText(
    '1 skipped. A job of this type is already open there.दुकान 0',
  );
  await click('Done');

  const connection = { fetch, clock: systemClock, serverUrl: server.url };
  const email = 't0@example.com';
  await requestCode(connection, { email });
  await expect.poll(() => server.lastCode(email)).toBeTruthy();
  let visited: string;
  await onPhone(server, await verifyCode(connection, { email, code: server.lastCode(email) }), async (phone) => {
    const listed = await new Promise((resolve, reject) => observeJobList(phone).subscribe(resolve, reject));
    const views = await Promise.all(listed.map(({ id }) => getJobView(phone, id)));
    const versions = Map.groupBy(views, ({ job }) => job.templateVersion);
    expect(versions.get(1).map(({ outlet }) => outlet.code)).toEqual(['00000']);
    // The region's other 1,249 outlets, shared among its 29 technicians.
    expect([43, 44]).toContain(versions.get(2).length);
    [visited] = versions.get(2);
    const { id } = visited.job;
    const place = { lat: visited.outlet.lat, lng: visited.outlet.lng };
    const bytes = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    await addCapture(phone, id, 'shopfront', { kind: 'photo', mime: 'image/jpeg', bytes, place });
    const answers = {
      gps: { ...place, accuracyM: 8, capturedAt: Date.now() },
      visit_outcome: 'shop_closed',
      outcome_note: 'दुकान बंद',
      pavement_temperature: -2.5,
    };
    for (const [key, value] of Object.entries(answers)) await setAnswer(phone, id, key, value);
    await submitJob(phone, id);
  });

  await open('Overview');
  await page.getByRole('link', { name: '1 Waiting for QC' }).click();
  await expect(page.getByRole('row').nth(1)).toContainText(visited.outlet.name);
  await click('Clear filters');
  await expect(page.getByText('Found: 5,000 jobs')).toBeVisible();
  const [
    {
      data: [headings, ...rows],
    },
  ] = await readWorkbook(await download('Export', 'Excel'));
  const jobs = rows.map((cells) => Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])));
  expect(jobs).toHaveLength(5000);
  expect(jobs.filter((job) => job['Form version'] === 1)).toMatchObject([{ 'Outlet code': '00000' }]);
  expect(jobs.filter((job) => job.Status === 'submitted')).toMatchObject([
    {
      'Job id': visited.job.id,
      'Outlet code': visited.outlet.code,
      Technician: 'Person 0',
      'What happened? [outcome_note]': 'दुकान बंद',
      'Pavement temperature [pavement_temperature]': -2.5,
    },
  ]);
});

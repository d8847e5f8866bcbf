import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays } from '@field-service/domain';
import { startTestServer, type TestServer } from '@field-service/server/testing';
import { expect, test } from '@playwright/test';
import writeWorkbook from 'write-excel-file/node';
import { officeOn } from './support/office.ts';

let server: TestServer;
test.beforeEach(async () => {
  server = await startTestServer({ TIME_ZONE: 'UTC' });
  await server.addUser('ops', { email: 'ops@example.com', name: 'Olivia', regions: [] });
});
test.afterEach(() => server.close());

test('operations go from an empty install to a first job by hand, accessibly', async ({ page }) => {
  const { click, field, open, pick, save, askForCode, enterCode, checkAccess } = officeOn(page, server);
  await askForCode('ops@example.com');
  await checkAccess('sign-in');
  await enterCode('ops@example.com');
  await expect(page.getByText('1 of 7 steps done')).toBeVisible();
  await checkAccess('start');

  await open('Regions');
  await click('Add region');
  await field('Name').fill('North');
  await save();

  await open('Users');
  await click('Add user');
  await field('Name').fill('Asha Rao');
  await field('E-mail').fill('asha@example.com');
  await pick('Regions', 'North');
  await save();
  await click('Olivia');
  await field('Active').uncheck();
  await click('Save');
  await expect(page.getByText('last active operations user')).toBeVisible();
  await checkAccess('user');
  await field('Active').check();
  await save();

  await open('Outlets');
  await click('Add outlet');
  await field('Name').fill('Sharma Stores');
  await field('Latitude').fill('12,97');
  await field('Longitude').fill('77.59');
  await click('Save');
  await expect(page.getByText('Must be chosen')).toBeVisible();
  await checkAccess('outlet');
  await pick('Region', 'North');
  await save();

  await open('Equipment');
  await click('Add unit');
  await field('Serial').fill('VC-0042');
  await field('Model').fill('Visi 400');
  await pick('Outlet', 'Sharma Stores');
  await save();
  await expect(page.getByRole('row', { name: 'VC-0042' })).toContainText('Sharma Stores');

  await server.publish('amc');
  await server.addOutlet({ name: 'Far Shop', region: 'South' });
  await open('Outlets');
  await click('Select all found');
  await checkAccess('outlets');
  await click('Create jobs');
  await pick('Job type', 'AMC');
  await click('Choose all technicians');
  await checkAccess('rollout');
  await click('Create jobs');
  await expect(page.getByRole('dialog', { name: '1 job created' })).toContainText('Far Shop');
  await checkAccess('outcome');
  await click('Done');
  await expect(page.getByRole('button', { name: 'Create jobs' })).toBeHidden();

  await open('Jobs');
  await expect(page.getByRole('row', { name: 'Asha Rao' })).toContainText('Assigned');
  await page.getByLabel('Select Sharma Stores').check();
  await checkAccess('jobs');
  await click('Cancel jobs');
  await click('Cancel 1 job');
  await click('Done');
  await expect(page.getByRole('row', { name: 'Asha Rao' })).toContainText('Cancelled');

  async function fillInJob(): Promise<void> {
    await click('Add job');
    await pick('Outlet', 'Sharma Stores');
    await pick('Job type', 'AMC');
    await pick('Technician', 'Asha Rao');
    await field('Date').fill('2031-05-04');
  }
  await fillInJob();
  await checkAccess('new-job');
  await click('Create job');
  await click('Done');
  await page.getByLabel('From', { exact: true }).fill('2031-05-04');
  await expect(page.getByRole('row', { name: 'Asha Rao' })).toHaveText([/May 4, 2031.*Assigned/]);

  await fillInJob();
  await click('Create job');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already open');
  await checkAccess('second-job');
  await page.getByLabel('Add it even if').check();
  await click('Create job');
  await click('Done');
  await expect(page.getByRole('row', { name: 'Asha Rao' })).toHaveCount(2);
});

test("a list's search, order and page live in its address", async ({ page }) => {
  await Promise.all(Array.from({ length: 51 }, (_, n) => server.addOutlet({ name: `Shop ${100 + n}` })));
  const { click, askForCode, enterCode } = officeOn(page, server);
  await askForCode('ops@example.com', 'outlets?page=2');
  await enterCode('ops@example.com');
  await expect(page.getByRole('row').nth(1)).toContainText('Shop 150');
  await page.getByRole('searchbox').fill('shop 12');
  await click('Name');
  await expect(page.getByRole('row').nth(1)).toContainText('Shop 129');
  await page.reload();
  await expect(page.getByRole('row').nth(1)).toContainText('Shop 129');
  await expect(page.getByRole('searchbox')).toHaveValue('shop 12');
});

test('on a phone, operations move overdue work and sign a lost device out', async ({ page }) => {
  await server.publish('amc');
  const [asha, vik] = [
    await server.addUser('technician', { name: 'Asha' }),
    await server.addUser('technician', { name: 'Vik' }),
  ];
  const lastMonth = `${addDays(`${new Date().toISOString().slice(0, 7)}-01`, -1).slice(0, 7)}-15`;
  const jobId = await server.addJob(asha, await server.addOutlet(), { scheduledDate: lastMonth });
  await server.addJob(asha, await server.addOutlet(), { scheduledDate: '2099-01-01' });
  const { signIn, click, open, pick, checkAccess } = officeOn(page, server);
  await signIn('jobs');
  await page.setViewportSize({ width: 360, height: 640 });
  await click('Period');
  await page.getByRole('menuitem', { name: 'Last month' }).click();
  await expect(page.getByRole('row', { name: 'Asha' })).toHaveText([/overdue/]);
  await click('Filters (2)');
  await expect(page.getByLabel('From', { exact: true })).toBeVisible();
  await checkAccess('narrow-jobs');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  await click('Select all found');
  await click('Reassign jobs');
  await pick('Technician', 'Vik (North)');
  await click('Reassign 1 job');
  await click('Done');
  expect((await server.getJob(jobId)).assigneeId).toBe(vik.user.id);

  await click('Menu');
  await open('Users');
  await click('Asha');
  await click('Sign this device out');
  await expect(page.getByText('No device')).toBeVisible();
  expect((await server.call(asha, '/sync/pull?since=0')).status).toBe(401);
});

test('a workbook with a sheet for each region is imported sheet by sheet', async ({ page }) => {
  const sheets = ['North', 'South'].map((sheet) => ({ sheet, data: [['Store Name'], [`${sheet} Kiosk`]] }));
  const { signIn, click, open, upload } = officeOn(page, server);
  await signIn('import');
  await upload('Choose a file', 'shops.xlsx', await writeWorkbook(sheets).toBuffer());
  for (const { sheet } of sheets) {
    await page.getByLabel('Sheet').selectOption(sheet);
    await expect(page.getByText('No column holds the region')).toBeVisible();
    await page.getByLabel('Region for every row').fill(sheet);
    await page.keyboard.press('Enter');
    await click('Import 1 row');
    await expect(page.getByText('1 created')).toBeVisible();
  }
  await open('Open outlets');
  await expect(page.getByRole('row', { name: 'Kiosk' })).toHaveText([/North Kiosk.*North/, /South Kiosk.*South/]);
});

test('a mailed link is spent by a click, not by opening it', async ({ page }) => {
  const { click, askForCode } = officeOn(page, server);
  await askForCode('ops@example.com');
  const outbox = join(server.dataDir, 'outbox');
  const quotedPrintable = await readFile(join(outbox, (await readdir(outbox))[0]), 'utf8');
  const [link] = quotedPrintable
    .replace(/=\r?\n/g, '')
    .replaceAll('=3D', '=')
    .match(/http\S+/);
  await page.goto(link);
  await page.reload();
  await click('Sign in');
  await expect(page.getByRole('heading', { name: 'Get started' })).toBeVisible();
  await page.goto(link);
  await click('Sign in');
  await expect(page.getByRole('alert')).toContainText('expired');
});

test('field staff are pointed to the phone app', async ({ page }) => {
  const { user } = await server.addUser('technician');
  const { askForCode, enterCode } = officeOn(page, server);
  await askForCode(user.email);
  await enterCode(user.email);
  await expect(page.getByRole('alert')).toContainText('phone app');
});

import { expect } from '@playwright/test';
import { test as base } from '../browser/support/devices.ts';
import { fillForm, startJob, submitForm } from '../browser/support/form.ts';
import { officeOn } from '../browser/support/office.ts';
import { spawnServer } from '../support/server-process.ts';

const test = base.extend({
  async server({ environment }, use, info) {
    await using demo = await spawnServer({ ...environment, DATA_DIR: info.outputPath('data') }, [
      process.env.INSTALLED_COMMAND,
      'demo',
    ]);
    await use(demo);
  },
});

test('on the installed package, a visit is done, approved, reported and exported', async ({ signIn, server, page }) => {
  const technician = await signIn('tech');
  await technician.setOffline(true);
  await startJob(technician, 'City Chemist');
  await fillForm(technician, 'amc');
  await submitForm(technician);
  await technician.setOffline(false);

  const supervisor = await signIn('supervisor');
  await supervisor.tap(/City Chemist/);
  await supervisor.tap('Approve');
  await expect(technician.button(/City Chemist/)).toContainText(/Approved.*Synced/);

  const office = officeOn(page, server);
  await office.signIn('jobs?status=approved&search=City+Chemist');
  const workbook = await office.download('Export', /Excel/);
  await office.open('City Chemist');
  expect(String(await office.download('PDF report', 'English'))).toMatch(/^%PDF/);
  await office.open('Import');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await office.upload('Choose a file', 'jobs.xlsx', workbook);
  await expect(page.getByText('1 unchanged')).toBeVisible();
});

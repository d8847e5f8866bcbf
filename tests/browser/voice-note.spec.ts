import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { fillForm, startJob, submitForm } from './support/form.ts';

test('a shut shop is reported with a voice note, which the supervisor plays and approves', async ({ signIn }) => {
  const tech = await signIn('tech');
  await startJob(tech, 'City Chemist');
  await fillForm(tech, 'amc', { steps: 1 });
  await tech.page.getByRole('radio', { name: 'Shop closed' }).click();
  await tech.page.getByTestId('field-outcome_note').getByRole('textbox').fill('Shutter down');
  await tech.tap('Record voice note');
  await tech.tap('Start recording');
  await expect(tech.text(/^0:0[3-9]/)).toBeVisible();
  await tech.tap('Stop');
  await tech.tap('Use recording');
  await expect(tech.button('Use recording')).toBeHidden();
  await submitForm(tech);
  await expect(tech.button(/City Chemist/)).toContainText('Synced');

  const supervisor = await signIn('supervisor');
  await supervisor.tap('Region');
  await supervisor.page.getByRole('radio', { name: 'Bengaluru' }).click();
  await supervisor.tap(/City Chemist/);
  await supervisor.tap('Enlarge: Shop front');
  await supervisor.tap('Zoom in');
  await expect(supervisor.button('Zoom out')).toBeEnabled();
  await supervisor.tap('Close');
  await supervisor.tap('Play');
  await expect(supervisor.text(/^0:0[1-9] \//)).toBeVisible();
  await supervisor.tap('Approve');
  await expect(supervisor.button('Sync now')).toBeVisible();
  await expect(async () => {
    await tech.tap('Sync now');
    await expect(tech.button(/City Chemist/)).toContainText('Approved', { timeout: 2000 });
  }).toPass({ timeout: 20_000 });
});

import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { fillForm, startJob } from './support/form.ts';

test('unsent work waits for its own user on a shared phone', async ({ signIn }) => {
  const phone = await signIn('tech');
  await startJob(phone, 'City Chemist');
  await phone.setOffline(true);
  await fillForm(phone, 'amc', { steps: 1 });
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.text('Sign out with unsent work?')).toBeVisible();
  await phone.tap('Sign out');
  await phone.page.getByLabel('Work e-mail').waitFor();
  await phone.setOffline(false);

  await phone.signIn('tech2@example.com');
  await phone.tab('Drafts');
  await expect(phone.button(/Station Canteen/)).toBeVisible();
  await expect(phone.button(/City Chemist/)).toBeHidden();
  await phone.tab('Settings');
  await phone.tap('Sign out');

  await phone.signIn('tech@example.com');
  await phone.tab('Drafts');
  await expect(phone.button(/City Chemist/)).toContainText('Synced');
});

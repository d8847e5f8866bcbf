import { expect } from '@playwright/test';
import type { Device } from './support/device.ts';
import { test } from './support/devices.ts';
import { fillForm, startJob } from './support/form.ts';
import { jobAt } from './support/work.ts';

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

async function signOutOffline(phone: Device): Promise<void> {
  await phone.setOffline(true);
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.text(/cannot sign in again until/)).toBeVisible();
  await phone.tap('Sign out');
  await phone.page.getByLabel('Work e-mail').waitFor();
  await phone.setOffline(false);
}

test('offline, Sign out asks first and erases nothing, for any number of people on one browser', async ({
  server,
  signIn,
}) => {
  const phone = await signIn('tech');
  await phone.setOffline(true);
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.text('Sign out while offline?')).toBeVisible();
  await phone.picture('offline');
  await phone.tap('Cancel');
  await phone.tab('Jobs');
  await startJob(phone, 'City Chemist');
  await fillForm(phone, 'amc', { steps: 1 });
  await phone.tap('Close');
  await phone.tap('Back');
  await signOutOffline(phone);

  // The browser's SQLite has room for six files, of which a journal takes one.
  for (let others = 0; others < 5; others++) {
    await phone.signIn((await server.addUser('technician')).user.email);
    await signOutOffline(phone);
  }
  await phone.restart();
  await phone.signIn('tech@example.com');
  await phone.tab('Drafts');
  await expect(phone.button(/City Chemist/)).toContainText('Synced');
});

test('an answer given while Sign out waits on a slow link is kept', async ({ server, signIn }) => {
  const phone = await signIn('tech', { serviceWorkers: 'block' });
  const link = Promise.withResolvers<void>();
  // The app's own time-outs must not end the wait, however slow this machine is.
  await phone.page.evaluate(() => {
    AbortController.prototype.abort = () => {};
  });
  await phone.page.route(/\/(sync|auth)\//, async (route) => {
    await link.promise;
    await (route.request().url().includes('/sync/push') ? route.abort() : route.continue());
  });
  await phone.tab('Settings');
  await phone.tap('Retry');
  await phone.tap('Sign out');
  await phone.tab('Jobs');
  await startJob(phone, 'City Chemist');
  await phone.tap('Capture position');
  await phone.tap('Use position');
  await expect(phone.button('Use position')).toBeHidden();
  link.resolve();
  await expect(phone.text('Sign out with unsent work?')).toBeVisible();
  await phone.picture('unsent');
  await phone.tap('Sign out');
  await phone.page.getByLabel('Work e-mail').waitFor();
  await phone.page.unrouteAll();

  await phone.signIn('tech@example.com');
  await expect.poll(async () => (await jobAt(server, 'City Chemist')).status).toBe('draft');
});

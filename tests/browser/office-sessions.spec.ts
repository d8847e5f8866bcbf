import { expect, type Page } from '@playwright/test';
import { issueCode } from '../../apps/server/src/auth/codes.ts';
import { test } from './support/devices.ts';
import { officeOn } from './support/office.ts';
import { sessionOf } from './support/work.ts';

test.use({ viewport: { width: 1280, height: 800 } });

async function openMessages(office: Page): Promise<Page> {
  const opened = office.context().waitForEvent('page');
  await office.getByRole('link', { name: /^Messages/ }).click();
  return opened;
}

test('the office and its Messages have one sign-in and one sign-out', async ({ page, server }, info) => {
  const office = officeOn(page, server);
  const liveSessions = () =>
    server.services.db.selectFrom('sessions').select('userId').where('endedBy', 'is', null).execute();
  await office.signIn();
  let messages = await openMessages(page);
  await expect(messages.getByText(/Spare gaskets/).first()).toBeVisible();
  await office.click('Sign out');
  await expect(messages.getByLabel('Work e-mail')).toBeVisible();
  expect(await liveSessions()).toEqual([]);
  await messages.close();

  // Another user's link, while Messages is closed.
  await office.signIn();
  messages = await openMessages(page);
  await expect(messages.getByText(/Spare gaskets/).first()).toBeVisible();
  await messages.close();
  const { user } = await server.addUser('ops', { name: 'Meera', email: 'meera@example.com' });
  await server.services.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  await page.goto(`${server.url}/office/sign-in?linkToken=${(await issueCode(server.services, user.email)).linkToken}`);
  await office.click('Sign in');
  await expect(page.getByText(/ops@example.com.*meera@example.com/)).toBeVisible();
  await page.screenshot({ path: info.outputPath('switch.png') });
  await office.click('Sign in as Meera');
  await expect(page.getByRole('navigation')).toBeVisible();
  expect(await liveSessions()).toEqual([{ userId: user.id }]);
  messages = await openMessages(page);
  await messages.getByRole('tab', { name: 'Settings' }).click();
  await expect(messages.getByText('meera@example.com')).toBeVisible();

  await server.call(await sessionOf(server, 'tech'), '/auth/unsent', { count: 3 });
  await office.open('Users');
  await expect(page.getByRole('row', { name: /tech@example.com/ })).toContainText('3 items');
  await page.screenshot({ path: info.outputPath('users.png') });
  await office.click('Unsent work (1)');
  await expect(page.getByRole('dialog').getByRole('row', { name: /Demo Technician/ })).toContainText('3 items');
  await page.screenshot({ path: info.outputPath('unsent.png'), animations: 'disabled' });

  await messages.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign in to the back office')).toBeVisible();
});

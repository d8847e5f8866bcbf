import { startTestServer } from '@field-service/server/testing';
import { expect, test } from '@playwright/test';
import { officeOn } from './support/office.ts';

// As a proxy in front would.
test.use({ timezoneId: 'Asia/Kathmandu', extraHTTPHeaders: { 'x-forwarded-proto': 'https' } });

test("the office is asked for the company's time zone, is offered its own, and can change it later", async ({
  page,
}) => {
  const server = await startTestServer();
  await using _closing = { [Symbol.asyncDispose]: server.close };
  await server.addUser('ops', { email: 'ops@example.com' });
  const { signIn, click, field, save, checkAccess } = officeOn(page, server);
  await signIn();
  await expect(page.getByText('1 of 7 steps done')).toBeVisible();
  await expect(page.getByText(`PUBLIC_URL=${server.url}`)).toBeVisible();
  await checkAccess('checklist');

  await server.publish('amc');
  await server.addJob(await server.addUser('technician'), await server.addOutlet());
  await page.reload();
  await expect(page.getByText("the server's own time zone, until you choose")).toBeVisible();
  await checkAccess('unchosen');
  await click('Choose zone');
  await expect(field('Time zone')).toHaveValue('Asia/Kathmandu (Nepal Time)');
  await checkAccess('dialog');
  await save();
  await expect(page.getByText('reports follow Asia/Kathmandu (Nepal Time).')).toBeVisible();

  await click('Change zone');
  await field('Time zone').fill('india standard');
  await page.getByRole('option', { name: /Kolkata/ }).click();
  await save();
  await expect(page.getByText('reports follow Asia/Kolkata (India Standard Time).')).toBeVisible();
  expect(server.services.timeZone()).toBe('Asia/Kolkata');
});

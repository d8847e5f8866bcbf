import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '@field-service/server/testing';
import { expect, test } from '@playwright/test';

test('sign-in names each failure, and opening a link does not spend it', async ({ page, context }) => {
  const server = await startTestServer();
  const { user } = await server.addUser('technician');
  const tap = (name) => page.getByRole('button', { name }).click({ delay: 400 });
  await page.goto(`${server.url}/app/sign-in?linkToken=stale`);
  await tap('Sign in here');
  await expect(page.getByText('Link expired.')).toBeVisible();
  await page.getByLabel('Work e-mail').fill('nobody@example.com');
  await tap('Send code');
  await expect(page.getByText('No account for this e-mail.')).toBeVisible();
  await context.setOffline(true);
  await page.getByLabel('Work e-mail').fill(user.email);
  await tap('Send code');
  await expect(page.getByText('Try again when online.')).toBeVisible();
  await context.setOffline(false);
  await tap('Send code');
  await page.getByLabel('Six-digit code').waitFor();

  const outbox = join(server.dataDir, 'outbox');
  const mail = await readFile(join(outbox, (await readdir(outbox))[0]), 'utf8');
  const [link] = mail
    .replace(/=\r?\n/g, '')
    .replaceAll('=3D', '=')
    .match(/http:\S+/);
  await page.goto(link);
  await page.reload();
  await tap('Sign in here');
  await expect(page.getByText('No jobs assigned')).toBeVisible();
  await context.close();
  await server.close();
});

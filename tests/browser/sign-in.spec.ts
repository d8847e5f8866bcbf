import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '@field-service/server/testing';
import { expect, test } from '@playwright/test';
import { issueCode } from '../../apps/server/src/auth/codes.ts';
import { openDevice } from './support/device.ts';
import { test as withDevices } from './support/devices.ts';
import { sessionOf } from './support/work.ts';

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

withDevices("another user's link asks first, and a lost phone shows only Sign-in", async ({ server, signIn }) => {
  const phone = await signIn('tech');
  const ops = await sessionOf(server, 'ops');
  const { db } = server.services;
  const signedIn = () =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['sessions.id', 'email'])
      .where('endedBy', 'is', null)
      .where('role', '=', 'technician')
      .execute();
  async function openLink() {
    const { linkToken } = await issueCode(server.services, 'tech2@example.com');
    await phone.page.goto(`${server.url}/app/sign-in?linkToken=${linkToken}`);
    await phone.tap('Sign in here');
    await expect(phone.text(/tech@example.com.*tech2@example.com/)).toBeVisible();
  }
  await openLink();
  await phone.picture('switch');
  await phone.tap('Cancel');
  await expect(phone.button(/City Chemist/)).toBeVisible();
  await expect.poll(signedIn).toMatchObject([{ email: 'tech@example.com' }]);

  await openLink();
  await phone.tap(/^Sign in as/);
  await expect(phone.button('Sync now')).toBeVisible();
  const sessions = await signedIn();
  expect(sessions).toMatchObject([{ email: 'tech2@example.com' }]);

  await server.call(ops, `/api/sessions/${sessions[0].id}`, undefined, 'DELETE');
  await expect(phone.text(/Operations signed this phone out/)).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.picture('lost');
});

withDevices(
  'after a stranger has guessed and used up the codes, their owner still signs in',
  async ({ server }, info) => {
    const email = 'tech@example.com';
    for (let round = 0; round < 2; round++) {
      const { code } = await issueCode(server.services, email);
      for (let tries = 0; tries < 5; tries++)
        await server.call(null, '/auth/verify', { email, code: code === '000000' ? '111111' : '000000' });
    }
    const codes = await Promise.all([1, 2, 3, 4, 5].map(() => issueCode(server.services, email)));
    const phone = await openDevice(server);
    try {
      await phone.page.getByLabel('Work e-mail').fill(email);
      await phone.tap('Send code');
      await expect(phone.text(/Use the latest e-mail/)).toBeVisible();
      await phone.page.getByLabel('16-digit code').fill(codes[4].code.replace(/\d{4}(?!$)/g, '$& '));
      await phone.page.screenshot({ path: info.outputPath('long-code.png') });
      await phone.tap('Sign in');
      await expect(phone.button('Sync now')).toBeVisible();
    } finally {
      await phone.close();
    }
  },
);

withDevices(
  'a phone whose session a restore has ended does not claim that all is sent, and errors follow the language',
  async ({ signIn, server }) => {
    const tech = await signIn('tech');
    await tech.tab('Settings');
    await expect(tech.text('Everything has been sent.')).toBeVisible();
    await server.services.write(({ db }) => db.deleteFrom('sessions').execute());
    await tech.tap('Retry');
    await expect(tech.text('Sign in again, so that this phone can check')).toBeVisible();
    await expect(tech.text('Everything has been sent.')).toBeHidden();
    await tech.tap('Sign in');
    await tech.page.getByLabel('E-mail').fill('nobody@example.com');
    await tech.tap('Send code');
    await expect(tech.text('No account for this e-mail')).toBeVisible();
    await tech.tap(/English/);
    await tech.page.getByRole('radio', { name: 'हिन्दी' }).click();
    await expect(tech.text('इस ईमेल का कोई खाता नहीं है')).toBeVisible();
  },
);

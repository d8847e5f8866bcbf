import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { fillForm, startJob, submitForm } from './support/form.ts';
import { sessionOf } from './support/work.ts';

test('a long Job List keeps up with a search that narrows and widens on a slow phone', async ({ signIn, server }) => {
  const session = await sessionOf(server, 'tech');
  await Promise.all(
    Array.from({ length: 60 }, async (_, index) =>
      server.addJob(
        session,
        await server.addOutlet({ name: `Kirana ${index}`, code: `K-${index}`, region: 'Bengaluru' }),
      ),
    ),
  );
  const { page, button } = await signIn('tech');
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  const search = page.getByLabel('Search outlets');
  for (const words of ['lotus', 'kirana 17', 'royal']) {
    await search.fill('');
    await search.pressSequentially(words, { delay: 20 });
    await expect(button(new RegExp(words, 'i'))).toBeVisible();
  }
  await expect(page.getByRole('tab', { name: '1 Assigned', exact: true })).toBeVisible();
});

test('after Submit the list tells how far the job has got, drops the search and offers the next job', async ({
  signIn,
}) => {
  const tech = await signIn('tech');
  await startJob(tech, 'City Chemist');
  await tech.setOffline(true);
  await fillForm(tech, 'amc', { steps: 1 });
  await tech.page.getByRole('radio', { name: 'Shop closed' }).click();
  await tech.page.getByTestId('field-outcome_note').getByRole('textbox').fill('Shutter down');
  await submitForm(tech);
  await expect(tech.text('The phone sends it by itself')).toBeVisible();
  await expect(tech.page.getByRole('tab', { name: '7 Assigned' })).toBeVisible();
  await tech.setOffline(false);
  await expect(tech.text('Sent to your supervisor.')).toBeVisible();
  await tech.tap('Open the next job');
  await expect(tech.page.getByRole('heading', { name: 'Green Leaf Mart' })).toBeVisible();
});

test('a job shows its own unread messages and materials', async ({ signIn }) => {
  const tech = await signIn('tech');
  await tech.tab('Returned');
  await tech.tap(/Temple Road Kiosk.*89 Main Road/);
  await expect(tech.button('Message about this job 1 unread')).toBeVisible();
  await expect(tech.button(/^Materials/)).toBeHidden();
  await tech.tap('Back');
  await tech.tab('Submitted');
  await tech.tap(/Garden Eatery/);
  await tech.tap(/Materials · Submitted.*Door gasket/);
  await expect(tech.text('1.5 m')).toBeVisible();
});

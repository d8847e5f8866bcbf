import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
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

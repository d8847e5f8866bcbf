import { expect, type Locator } from '@playwright/test';
import { test } from './support/devices.ts';
import { startJob } from './support/form.ts';

test("the browser can put the app on the home screen, where it keeps clear of the system's bars", async ({
  signIn,
}) => {
  const tech = await signIn('tech');
  const { page } = tech;
  const browser = await page.context().newCDPSession(page);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  const insets = { top: 47, bottom: 34, left: 24, right: 24 };
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
  async function sidesCovered(control: Locator): Promise<string[]> {
    const edges = await control.evaluate((element) => {
      const { top, left, bottom, right } = element.getBoundingClientRect();
      return { top, left, bottom: innerHeight - bottom, right: innerWidth - right };
    });
    return Object.keys(insets).filter((side) => edges[side] < insets[side]);
  }
  const isClear = (control: Locator) => expect.poll(() => sidesCovered(control)).toEqual([]);
  await isClear(page.getByRole('heading', { name: 'Jobs', exact: true }));
  await isClear(page.getByRole('tab', { name: 'Messages' }));
  await startJob(tech, 'City Chemist');
  await isClear(tech.button('Close'));
  await isClear(tech.button('Next'));
  await tech.picture('form');
  await tech.tap('Add photo');
  await tech.tap('Take photo');
  await isClear(tech.button('Use photo'));
  await tech.tap('Close');
  await isClear(tech.button('Discard'));
  await tech.picture('dialog');
});

import { expect } from '@playwright/test';
import { test } from './support/devices.ts';

test('the browser can put the app on the home screen', async ({ signIn }) => {
  const { page } = await signIn('tech');
  const browser = await page.context().newCDPSession(page);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { seedDemo, startTestServer } from '@field-service/server/testing';
import { type BrowserContext, test as base, chromium, expect } from '@playwright/test';

/** Chromium at phone size with a profile on disk, so that it can be restarted. */
async function openDevice(
  server,
  launchOptions,
  {
    email,
    permissions = ['camera', 'microphone', 'geolocation'],
    viewport = { width: 360, height: 640 },
    args = [],
    ...options
  },
) {
  const profile = await mkdtemp(join(tmpdir(), 'field-browser-'));
  let offline = false;
  let context: BrowserContext;
  const device = {
    page: null,
    server,
    async launch() {
      context = await chromium.launchPersistentContext(profile, {
        ...launchOptions,
        ...options,
        args: [...launchOptions.args, ...args],
        channel: 'chromium',
        offline,
        permissions,
        viewport,
        geolocation: { latitude: 12.976, longitude: 77.59, accuracy: 10 },
      });
      device.page = await context.newPage();
      await device.page.goto(`${server.url}/app/`);
    },
    async restart() {
      await context.close();
      await device.launch();
    },
    async setOffline(value) {
      await device.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
      offline = value;
      await context.setOffline(value);
    },
    moveTo: (latitude) => context.setGeolocation({ latitude, longitude: 77.59, accuracy: 10 }),
    text: (text) => device.page.getByText(text).filter({ visible: true }).first(),
    button: (name) =>
      device.page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .filter({ visible: true })
        .last(),
    /** The app takes two taps in quick succession as one, so this pauses as a person would. */
    async press(control) {
      await control.waitFor();
      await device.page.waitForTimeout(400);
      await control.click();
    },
    tap: (name) => device.press(device.button(name)),
    async signIn(address) {
      await device.page.getByLabel('Work e-mail').fill(address);
      await device.tap('Send code');
      await device.page.getByLabel('Six-digit code').waitFor();
      await device.page.getByLabel('Six-digit code').fill(server.lastCode(address));
      await device.tap('Sign in');
      await expect(device.button('Sync now')).toBeVisible();
    },
    /** Kept with the test's results, for a person to look at. */
    picture: (name) => device.page.screenshot({ path: base.info().outputPath(`${name}.png`) }),
    tab: (name) => device.page.getByRole('tab', { name }).click(),
    async close() {
      await context.close();
      await rm(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  await device.launch();
  await device.signIn(email);
  return device;
}

/** `signIn` gives a device on a demo server of this test's own, whose settings are `environment`. */
export const test = base.extend({
  environment: [{}, { option: true }],
  async server({ environment }, use) {
    const server = await startTestServer(environment);
    await seedDemo(server.services);
    await use(server);
    await server.close();
  },
  async signIn({ launchOptions, server }, use) {
    const devices = [];
    await use(async (name, options = {}) => {
      devices.push(await openDevice(server, launchOptions, { email: `${name}@example.com`, ...options }));
      return devices.at(-1);
    });
    for (const device of devices) await device.close();
  },
});

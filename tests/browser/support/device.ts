/// <reference lib="dom" />
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestServer } from '@field-service/server/testing';
import { type BrowserContextOptions, chromium, expect, type Locator, type Page } from '@playwright/test';
import config from '../../../playwright.config.ts';

/** `lastingStorage: false` leaves it to Chromium, which refuses a page that is not installed. */
export type DeviceOptions = BrowserContextOptions & { args?: string[]; lastingStorage?: boolean };
export type Device = Awaited<ReturnType<typeof openDevice>>;
type Name = string | RegExp;

const WAIT = { timeout: 60_000 };
const HOME = { latitude: 12.976, longitude: 77.59, accuracy: 10 };

/** The app takes two quick taps on one button as one, so each button is marked with its last. */
function markTaps(): void {
  addEventListener(
    'click',
    ({ target }) => {
      const button = (target as Element).closest('[role="button"]');
      button?.setAttribute('data-tapped', 'now');
      setTimeout(() => button?.setAttribute('data-tapped', String(performance.now())));
    },
    true,
  );
}

function outwaitDoubleTap(button: Element): Promise<void> | undefined {
  const tapped = button.getAttribute('data-tapped');
  if (tapped === null) return;
  return new Promise((resolve) =>
    setTimeout(resolve, 360 - (tapped === 'now' ? 0 : performance.now() - Number(tapped))),
  );
}

/** Playwright has no name for this permission. */
function grantLastingStorage(): void {
  if (navigator.storage) navigator.storage.persist = async () => true;
}

/** The app in Chromium at phone size, with a profile on disk so that it can be restarted. */
export async function openDevice(
  server: TestServer,
  { args = [], lastingStorage = true, ...options }: DeviceOptions = {},
) {
  const profile = await mkdtemp(join(tmpdir(), 'field-browser-'));
  const { launchOptions } = config.use ?? {};
  let offline = false;

  async function launch(prepare?: (page: Page) => Promise<unknown>): Promise<Page> {
    const context = await chromium.launchPersistentContext(profile, {
      ...launchOptions,
      args: [...(launchOptions?.args ?? []), ...args],
      channel: 'chromium',
      permissions: ['camera', 'microphone', 'geolocation'],
      viewport: { width: 360, height: 640 },
      geolocation: HOME,
      offline,
      ...options,
    });
    await context.addInitScript(markTaps);
    if (lastingStorage) await context.addInitScript(grantLastingStorage);
    const page = context.pages()[0] ?? (await context.newPage());
    await prepare?.(page);
    await page.goto(`${server.url}/app/`);
    return page;
  }

  const device = {
    page: await launch(),
    server,
    /** `prepare` is given the new page before the app loads. */
    async restart(prepare?: (page: Page) => Promise<unknown>): Promise<void> {
      await device.page.context().close();
      device.page = await launch(prepare);
    },
    async setOffline(value: boolean): Promise<void> {
      await device.page.waitForFunction(() => navigator.serviceWorker.controller, null, WAIT);
      offline = value;
      await device.page.context().setOffline(value);
    },
    moveTo: (latitude: number): Promise<void> => device.page.context().setGeolocation({ ...HOME, latitude }),
    text: (text: Name): Locator => device.page.getByText(text).filter({ visible: true }).first(),
    button: (name: Name): Locator =>
      device.page
        .getByRole('button', { name, exact: typeof name === 'string' })
        .filter({ visible: true })
        .last(),
    async press(control: Locator): Promise<void> {
      await control.evaluate(outwaitDoubleTap);
      await control.click();
    },
    tap: (name: Name): Promise<void> => device.press(device.button(name)),
    tab: (name: Name): Promise<void> => device.page.getByRole('tab', { name }).click(),
    async enterCode(address: string): Promise<void> {
      const code = device.page.getByLabel('Six-digit code');
      await device.page.getByLabel('E-mail').fill(address);
      await device.tap('Send code');
      await code.waitFor();
      await code.fill(server.lastCode(address));
      await device.tap('Sign in');
    },
    /** Resolves once the first sync is through. */
    async signIn(address: string): Promise<void> {
      await device.enterCode(address);
      await expect(device.button('Sync now')).toBeVisible(WAIT);
      await expect(device.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0, WAIT);
    },
    async close(): Promise<void> {
      await device.page.context().close();
      await rm(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  return device;
}

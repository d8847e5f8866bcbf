// Makes the README's pictures from the demo.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { seedDemo, startTestServer } from '@field-service/server/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { openDevice } from '../tests/browser/support/device.ts';
import { buildWeb } from './build-web.ts';
import { ensureChromium } from './chromium.ts';
import { ROOT } from './run.ts';

const FOLDER = join(ROOT, 'docs/screenshots');
const DESK = { viewport: { width: 1280, height: 760 } };

async function save(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  // Pictures are fetched once the screen is there.
  await page.waitForTimeout(2000);
  await sharp(await page.screenshot())
    .png({ palette: true, dither: 0 })
    .toFile(join(FOLDER, `${name}.png`));
}

ensureChromium();
await buildWeb();
await mkdir(FOLDER, { recursive: true });
await using open = new AsyncDisposableStack();
const server = open.adopt(await startTestServer(), ({ close }) => close());
await seedDemo(server.services);

const phone = open.adopt(
  await openDevice(server, { viewport: { width: 360, height: 720 }, deviceScaleFactor: 2 }),
  ({ close }) => close(),
);
await phone.signIn('tech@example.com');
await save(phone.page, 'job-list');
await phone.tab('Drafts');
await phone.tap(/Station Canteen/);
await phone.tap('Continue');
await save(phone.page, 'form-step');

const desk = open.adopt(await openDevice(server, DESK), ({ close }) => close());
await desk.signIn('supervisor@example.com');
await desk.tap(/Market Juice Bar.*Demo Technician ·/);
await save(desk.page, 'qc-review');

await desk.page.goto(`${server.url}/office/`);
await desk.enterCode('ops@example.com');
await desk.page.getByRole('region', { name: 'Job type' }).first().waitFor();
await save(desk.page, 'office-dashboard');

import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { typeset } from '../../apps/server/src/reports/typesetting.ts';
import { test } from './support/devices.ts';
import { publishDocument } from './support/work.ts';

test('a 200-page manual of 30 MB opens on one page, and a damaged file says so', async ({ signIn, server }) => {
  const pictures = new Map();
  for (let page = 1; page <= 200; page++)
    pictures.set(
      `${page}.jpg`,
      await sharp(randomBytes(480 * 480 * 3), { raw: { width: 480, height: 480, channels: 3 } })
        .jpeg({ quality: 84 })
        .toBuffer(),
    );
  const manual = await typeset(
    '#for n in range(1, 201) [= Page #n \n #image(str(n) + ".jpg") #pagebreak(weak: true)]',
    null,
    pictures,
  );
  expect(manual.length).toBeGreaterThan(30_000_000);
  await publishDocument(server, 'Big manual', manual);
  await publishDocument(server, 'Broken manual', Buffer.from('%PDF-1.7 and nothing more'));

  const tech = await signIn('tech');
  await tech.tab('Documents');
  await expect(tech.button(/Cooler service guide/)).toContainText('On this phone');
  await tech.tap(/Big manual.*Available when online/);
  await expect(tech.page.getByRole('img', { name: 'Page 1 of 200' }).locator('canvas')).toBeVisible();
  await tech.page.getByLabel('Page', { exact: true }).fill('187');
  await tech.tap('Zoom in');
  await expect(tech.page.locator('[data-page="187"] canvas')).toHaveJSProperty('width', 720);
  await expect(tech.page.locator('canvas')).toHaveCount(1);
  await tech.tap('Back');
  await tech.tap(/Broken manual/);
  await expect(tech.text('This file cannot be shown')).toBeVisible();
  await tech.tap('Back');
  await tech.tap(/Clearances/);
  await expect(tech.page.getByRole('img', { name: 'Clearances around a cooler' })).toBeVisible();
});

import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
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

/**
 * Pages 1 to 4 hold black bars as CCITT, JBIG2, JPEG 2000 and a CCITT mask, encoded by libtiff and OpenJPEG. Page 5 has
 * a drawn bar and a broken picture, and page 6 only a broken mask.
 */
const SCANS = new URL('samples/scanned-manual.pdf', import.meta.url);
/** The share of pages 1 to 4 that was black when they were encoded. */
const INKED = [0.14, 0.17, 0.2, 0.24];

function inkedShare(canvas: HTMLCanvasElement): number {
  const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
  let inked = 0;
  for (let red = 0; red < pixels.length; red += 4) if (Number(pixels[red]) < 128) inked++;
  return inked / (canvas.width * canvas.height);
}

test('scanned pages are drawn offline, and a page or a browser that fails says so', async ({ signIn, server }) => {
  await publishDocument(server, 'Scanned manual', await readFile(SCANS), ['amc']);
  const tech = await signIn('tech');
  await tech.tab('Documents');
  await expect(tech.button(/Scanned manual/)).toContainText('On this phone');
  await tech.setOffline(true);
  await tech.tap(/Scanned manual/);
  const drawn = (page: number) => tech.page.locator(`[data-page="${page}"] canvas`);
  for (const [index, share] of INKED.entries()) {
    expect(await drawn(index + 1).evaluate(inkedShare), `page ${index + 1}`).toBeCloseTo(share, 1.7);
    await expect(tech.page.getByRole('alert')).toHaveCount(0);
    await tech.button('Next page').click();
  }
  await expect(tech.text('Part of this page cannot be shown.')).toBeVisible();
  await expect(drawn(5)).toBeVisible();
  await tech.picture('partly-drawn');
  await tech.button('Next page').click();
  await expect(tech.text('This page is empty, or cannot be shown.')).toBeVisible();
  await tech.page.getByLabel('Page', { exact: true }).fill('1');
  await expect(drawn(1)).toBeVisible();
  await expect(tech.button('Open in another app')).toBeHidden();

  // Chrome before 119 and Safari before 17.4 lack this, and the PDF reader does not bring its own.
  await tech.tap('Back');
  await tech.page.evaluate(() => Reflect.deleteProperty(Promise, 'withResolvers'));
  await tech.tap(/Scanned manual/);
  await expect(tech.text('The PDF reader did not start')).toBeVisible();
  await tech.picture('old-browser');
  const download = tech.page.waitForEvent('download');
  await tech.tap('Open in another app');
  expect((await download).suggestedFilename()).toBe('Scanned manual.pdf');
});

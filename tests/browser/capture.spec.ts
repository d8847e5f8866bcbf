import { readFile, writeFile } from 'node:fs/promises';
import { setAnswer } from '@field-service/client';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { Device } from './support/device.ts';
import { test } from './support/devices.ts';
import { onPhone } from './support/node-phone.ts';
import { jobAt, sessionOf } from './support/work.ts';

/** The files of one kind that the browser holds for the signed-in user. */
async function keptFiles({ page }: Device, mime: string): Promise<Buffer[]> {
  const files = await page.evaluate(async (type) => {
    const resultOf = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const found = (await indexedDB.databases()).find(({ name }) => name?.startsWith('evidence-'));
    const database = await resultOf(indexedDB.open(found?.name ?? ''));
    const blobs: Blob[] = await resultOf(database.transaction('files').objectStore('files').getAll());
    database.close();
    return Promise.all(blobs.filter((blob) => blob.type === type).map((blob) => blob.bytes()));
  }, mime);
  return files.map((bytes) => Buffer.from(bytes));
}

/** Presses the shutter in the same instant as it is drawn, which no wait from outside the page can do. */
function shootAtOnce(): void {
  new MutationObserver((_changes, observer) => {
    const shutter = document.querySelector<HTMLElement>('[aria-label="Take photo"]');
    if (!shutter) return;
    observer.disconnect();
    shutter.click();
  }).observe(document.body, { childList: true, subtree: true });
}

/** Chromium's test camera takes a focus mode without ever reporting it, so this notes what it is asked for. */
function noteFocusModes(): Set<string> {
  const modes = new Set<string>();
  const { applyConstraints } = MediaStreamTrack.prototype;
  MediaStreamTrack.prototype.applyConstraints = function (constraints) {
    for (const { focusMode } of constraints?.advanced ?? []) if (focusMode) modes.add(focusMode);
    return applyConstraints.call(this, constraints);
  };
  return modes;
}

/** How far the ink of a picture reaches, as shares of its width and height. */
async function inkedArea(png: Buffer): Promise<number[]> {
  const { width, height } = await sharp(png).metadata();
  const { info } = await sharp(png).trim({ background: 'white' }).toBuffer({ resolveWithObject: true });
  const [left, top] = [-(info.trimOffsetLeft ?? 0), -(info.trimOffsetTop ?? 0)];
  return [left / width, top / height, (left + info.width) / width, (top + info.height) / height];
}

test('a signature stays whole when the phone is turned, and photos are in focus and of full size', async ({
  signIn,
  server,
}) => {
  const { id } = await jobAt(server, 'City Chemist');
  await onPhone(server, await sessionOf(server, 'tech'), (phone) => setAnswer(phone, id, 'signer_role', 'owner'));
  const tech = await signIn('tech', { viewport: { width: 640, height: 360 } });
  const { page } = tech;
  await page.goto(`${server.url}/app/jobs/${id}/form`);
  await tech.tap('Get signature');
  await page.getByLabel("Signer's name").fill('Shop owner');
  const pad = page.getByLabel('Signature pad');
  await pad.evaluate((element) => element.scrollIntoView());
  const { x = 0, y = 0, width = 0, height = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.move(x + 0.1 * width, y + 0.1 * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.9 * width, y + 0.6 * height, { steps: 12 });
  await page.mouse.up();
  await page.setViewportSize({ width: 360, height: 640 });
  await tech.picture('turned');
  await tech.tap('Use signature');
  await expect(tech.text('Signed by Shop owner')).toBeVisible();
  // The phone also holds a document that is a PNG.
  const pictures = await Promise.all((await keptFiles(tech, 'image/png')).map(inkedArea));
  expect.soft(pictures).toContainEqual([0.1, 0.1, 0.9, 0.6].map((share) => expect.closeTo(share, 1)));

  await tech.tap('Steps');
  await tech.tap(/^Arriv/);
  const focusModes = await page.evaluateHandle(noteFocusModes);
  await page.evaluate(shootAtOnce);
  await tech.tap('Add photo');
  await tech.tap('Use photo');
  await expect(tech.button('Enlarge: Photo 1')).toBeVisible();

  await tech.tap('Add photo');
  await tech.button('Take photo').waitFor();
  const camera = await page.locator('video').evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
  await expect.poll(() => focusModes.evaluate((modes) => [...modes])).toEqual(['continuous']);
  // As a browser may when the light is switched on.
  await camera.evaluate((track) => track.applyConstraints({ width: 640, height: 480 }));
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 640);
  await tech.tap('Take photo');
  await tech.tap('Use photo');
  await expect(tech.button('Enlarge: Photo 2')).toBeVisible();
  const photos = await Promise.all((await keptFiles(tech, 'image/jpeg')).map((photo) => sharp(photo).metadata()));
  expect(photos.map((photo) => photo.width)).toEqual([1920, 1920]);
});

test('of several labels in view, the scanner reads the one in its box', async ({ signIn }) => {
  prepareZXingModule({
    overrides: { wasmBinary: await readFile(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'))) },
  });
  async function label(text: string, left: number, top: number) {
    const { svg } = await writeBarcode(text, { format: 'QRCode' });
    return { input: await sharp(Buffer.from(svg), { density: 600 }).resize(116).png().toBuffer(), left, top };
  }
  const film = test.info().outputPath('camera.mjpeg');
  await writeFile(
    film,
    await sharp({ create: { width: 640, height: 480, channels: 3, background: 'white' } })
      .composite([await label('ABOVE', 262, 0), await label('AIMED-AT', 290, 200), await label('BESIDE', 0, 180)])
      .jpeg()
      .toBuffer(),
  );
  const tech = await signIn('tech', { args: [`--use-file-for-fake-video-capture=${film}`] });
  await tech.tap('Scan a unit');
  await expect(tech.page.getByLabel('Search outlets')).toHaveValue('AIMED-AT');
});

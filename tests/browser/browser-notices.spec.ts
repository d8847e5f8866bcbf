import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { openDevice } from './support/device.ts';
import { test } from './support/devices.ts';

test('the web app says when its storage may not last, and offers a new version', async ({ server }, info) => {
  // A deployment, as a browser sees it: the worker's script changes.
  let version = 1;
  const front = createServer(async (asked, reply) => {
    const url = server.url + asked.url;
    if (!url.endsWith('/service-worker.js'))
      return asked.pipe(
        request(url, { method: asked.method, headers: asked.headers }, (answer) =>
          answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
        ).on('error', () => reply.destroy()),
      );
    reply.writeHead(200, { 'content-type': 'text/javascript', 'service-worker-allowed': '/app' });
    reply.end(`${await (await fetch(url)).text()}\n// ${version}`);
  });
  await new Promise<void>((listening) => front.listen(0, '127.0.0.1', listening));
  const url = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  const phone = await openDevice({ ...server, url }, { lastingStorage: false });
  try {
    await phone.signIn('tech@example.com');
    await expect(phone.text(/This browser may delete/)).toBeVisible();
    await phone.page.screenshot({ path: info.outputPath('storage.png') });
    await phone.tap('Dismiss');

    await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
    version++;
    await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(phone.text('A new version is ready.')).toBeVisible();
    await phone.page.screenshot({ path: info.outputPath('update.png') });
    await Promise.all([phone.page.waitForEvent('load'), phone.tap('Update')]);
    await expect(phone.button('Sync now')).toBeVisible();
    expect(await phone.page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
    await expect(phone.text(/This browser may delete|A new version/)).toBeHidden();
    await phone.tab('Settings');
    await phone.text(/This browser may delete/).scrollIntoViewIfNeeded();
    await phone.page.screenshot({ path: info.outputPath('settings.png') });
  } finally {
    await phone.close();
    front.close();
    front.closeAllConnections();
  }
});

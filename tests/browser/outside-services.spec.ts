import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { test } from './support/devices.ts';
import { sessionOf } from './support/work.ts';

/** Stands in for PostHog, and records what it is sent. */
const withPostHog = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async posthog({}, use) {
    const seen = { paths: [], events: [], status: 200, host: '' };
    const standIn = createServer(async (request, response) => {
      const body = await buffer(request);
      if (request.method !== 'OPTIONS') seen.paths.push(request.url);
      if (request.method === 'POST')
        seen.events.push(...JSON.parse(request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body).batch);
      response
        .writeHead(request.method === 'OPTIONS' ? 200 : seen.status, {
          'access-control-allow-origin': '*',
          'access-control-allow-headers': '*',
        })
        .end('{"status":1}');
    });
    await once(standIn.listen(0, '127.0.0.1'), 'listening');
    seen.host = `http://127.0.0.1:${standIn.address().port}`;
    await use(seen);
    standIn.close();
  },
  environment: ({ posthog }, use) => use({ POSTHOG_KEY: 'phc_test', POSTHOG_HOST: posthog.host }),
});

withPostHog(
  'events wait offline, hold only a user id, and are dropped when their upload fails',
  async ({ signIn, server, posthog }) => {
    const supervisor = await signIn('supervisor');
    const approve = async (name) => {
      await supervisor.tap(name);
      await supervisor.tap('Approve');
      await expect(supervisor.button('Sync now')).toBeVisible();
    };
    await supervisor.button(/Lakeview Stores/).waitFor();
    await supervisor.setOffline(true);
    await approve(/Lakeview Stores.*Demo Technician ·/);
    await supervisor.restart();
    expect(posthog.events).toEqual([]);
    posthog.status = 503;
    await supervisor.setOffline(false);
    await expect.poll(() => posthog.events.length).toBe(1);

    posthog.status = 200;
    await approve(/Market Juice Bar.*Demo Technician ·/);
    await expect.poll(() => posthog.events.length).toBe(2);
    await supervisor.page.route('**/sync/pull*', (route) => route.abort(), { times: 1 });
    await supervisor.tap('Sync now');
    await expect
      .poll(() => posthog.events.map(({ event }) => event))
      .toEqual(['qc_decided', 'qc_decided', 'sync_failed']);
    expect(new Set(posthog.events.map(({ uuid }) => uuid)).size).toBe(3);
    const { user } = await sessionOf(server, 'supervisor');
    for (const event of posthog.events) {
      expect(event.distinct_id).toBe(user.id);
      expect(Object.keys(event.properties).filter((name) => !/^\$(lib|lib_version|geoip_disable)$/.test(name))).toEqual(
        [],
      );
    }
    expect(new Set(posthog.paths)).toEqual(new Set(['/batch/']));
  },
);

test('with nothing set up, the app contacts only its own server and draws the map itself', async ({
  signIn,
  server,
}) => {
  const supervisor = await signIn('supervisor');
  const hosts = new Set();
  await supervisor.restart();
  supervisor.page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await supervisor.tap(/Market Juice Bar.*Demo Technician ·/);
  await expect(supervisor.text('Captured 801 m from the pin. The ring is 500 m.')).toBeVisible();
  await expect(supervisor.page.getByRole('img', { name: 'Drawing of the outlet' })).toBeVisible();
  await expect(supervisor.page.getByTestId('google-map')).toHaveCount(0);
  await supervisor.tap('Approve');
  await supervisor.tap('Sync now');
  expect(hosts).toEqual(new Set([server.url]));
});

test.describe('with a maps key', () => {
  test.use({ environment: { GOOGLE_MAPS_KEY: 'test-key' } });

  test("Google's map is asked for, and the drawing stays when it fails", async ({ signIn }) => {
    const tech = await signIn('tech');
    const keys = [];
    // The request ends here, and never leaves the machine.
    await tech.page.context().route(/^https:/, (route) => {
      keys.push(new URL(route.request().url()).searchParams.get('key'));
      return route.abort();
    });
    await tech.tap(/Sunrise Provisions/);
    await expect.poll(() => keys).toEqual(['test-key']);
    await expect(tech.page.getByTestId('google-map')).toHaveCount(0);
    await expect(tech.text('Outlet pin: 12.97000, 77.59000')).toBeVisible();
  });
});

import { seedDemo, startTestServer, type TestServer } from '@field-service/server/testing';
import { test as base } from '@playwright/test';
import { type Device, type DeviceOptions, openDevice } from './device.ts';

/** A picture is kept with the test's results, for a person to look at. */
type TestDevice = Device & { picture(name: string): Promise<unknown> };

type Fixtures = {
  environment: Record<string, string>;
  server: TestServer;
  signIn(name: string, options?: DeviceOptions): Promise<TestDevice>;
};

/** `signIn` gives a device on a demo server of this test's own, whose settings are `environment`. */
export const test = base.extend<Fixtures>({
  environment: [{}, { option: true }],
  async server({ environment }, use) {
    const server = await startTestServer(environment);
    await seedDemo(server.services);
    await use(server);
    await server.close();
  },
  async signIn({ server }, use, info) {
    const devices: Device[] = [];
    await use(async (name, options) => {
      const device = await openDevice(server, options);
      devices.push(device);
      await device.signIn(`${name}@example.com`);
      return Object.assign(device, {
        picture: (title: string) => device.page.screenshot({ path: info.outputPath(`${title}.png`) }),
      });
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

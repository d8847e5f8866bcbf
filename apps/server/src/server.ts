import { SECOND } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { type Background, startBackground } from './background.ts';
import { buildApp } from './http/app.ts';
import { unlessDiskFull } from './http/errors.ts';
import { publicUrlOf } from './http/public-url.ts';
import { pinZone } from './installation/time-zone.ts';
import { Refusal } from './refusal.ts';
import type { Services } from './services.ts';

export type RunningServer = { app: FastifyInstance; url: string; background: Background; close(): Promise<void> };

/** How long requests under way are given on closing. A phone sends again whatever was cut off. */
const GRACE_MS = 10 * SECOND;

/** Listens until closed, and then closes the services too. */
export async function startServer(services: Services): Promise<RunningServer> {
  await unlessDiskFull(pinZone(services));
  const app = await buildApp(services);
  const background = startBackground(services, (err) => app.log.error({ err }, 'scheduled work failed'));
  app.addHook('onClose', async () => {
    await background.stop();
    await services.close();
  });
  const { LISTEN_HOST: host, PORT: port } = services.settings;
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Refusal(400, 'bad_setting', `PORT: ${port} is already in use on ${host}. Choose another port.`);
  }
  async function close(): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close().finally(() => clearTimeout(cutOff));
  }
  return { app, background, url: publicUrlOf(app, services.settings), close };
}

import type { FastifyInstance } from 'fastify';
import { buildApp } from './http/app.ts';
import { publicUrlOf } from './http/public-url.ts';
import type { Services } from './services.ts';

export type RunningServer = { app: FastifyInstance; url: string; close(): Promise<void> };

/** Listens until closed, and then closes the services too. */
export async function startServer(services: Services): Promise<RunningServer> {
  const app = await buildApp(services);
  app.addHook('onClose', () => services.close());
  await app.listen({ host: services.settings.LISTEN_HOST, port: services.settings.PORT });
  return { app, url: publicUrlOf(app, services.settings), close: () => app.close() };
}

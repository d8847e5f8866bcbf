import type { FastifyInstance } from 'fastify';
import { buildApp } from './http/app.ts';
import { publicUrlOf } from './http/public-url.ts';
import { Refusal } from './refusal.ts';
import type { Services } from './services.ts';

export type RunningServer = { app: FastifyInstance; url: string; close(): Promise<void> };

/** Listens until closed, and then closes the services too. */
export async function startServer(services: Services): Promise<RunningServer> {
  const app = await buildApp(services);
  app.addHook('onClose', () => services.close());
  const { LISTEN_HOST: host, PORT: port } = services.settings;
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Refusal(400, 'bad_setting', `PORT: ${port} is already in use on ${host}. Choose another port.`);
  }
  return { app, url: publicUrlOf(app, services.settings), close: () => app.close() };
}

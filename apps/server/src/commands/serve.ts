import { Command } from 'commander';
import { type RunningServer, startServer } from '../server.ts';
import { openServices, type Services } from '../services.ts';
import { readSettings } from '../settings.ts';
import { publishStarters } from '../templates/starters/publish.ts';

/** Serves until the process is told to stop, then lets requests under way finish. */
export async function serveUntilStopped(services: Services): Promise<RunningServer> {
  const server = await startServer(services);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  return server;
}

export const serveCommand = new Command('serve').description('run the server on real data').action(async () => {
  const services = await openServices(readSettings(process.env), { kind: 'real' });
  await services.write(publishStarters);
  const { url } = await serveUntilStopped(services);
  console.log(`Field Service is running at ${url}`);
});

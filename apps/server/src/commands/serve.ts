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
  const { url, app } = await serveUntilStopped(services);
  const { SMTP_URL, PUBLIC_URL, LISTEN_HOST, DATA_DIR } = services.settings;
  const isLocal = (host: string): boolean => /^(localhost|127\..*|\[?::1\]?)$/.test(host);
  if (!SMTP_URL && !(isLocal(LISTEN_HOST) && isLocal(new URL(url).hostname)))
    app.log.warn(
      `SMTP_URL is not set, so nobody will get a sign-in code by mail. Codes are printed here and kept in ${DATA_DIR}/outbox.`,
    );
  if (!PUBLIC_URL && !isLocal(LISTEN_HOST)) app.log.warn(`PUBLIC_URL is not set, so sign-in links lead to ${url}.`);
  app.log.info(`Field Service is running at ${url}`);
});

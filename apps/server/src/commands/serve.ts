import { randomUUID } from 'node:crypto';
import { Command } from 'commander';
import { Refusal } from '../refusal.ts';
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

/** A wrong bucket or key would otherwise show only when the first photo came. */
async function checkFileStore({ files, close }: Services): Promise<void> {
  const key = `start-${randomUUID()}`;
  try {
    await files.put(key, new Uint8Array(1));
    await files.remove(key);
  } catch (error) {
    await close();
    throw new Refusal(
      400,
      'bad_setting',
      `Files cannot be stored (${(error as Error).message}). Check S3_* or DATA_DIR.`,
    );
  }
}

export const serveCommand = new Command('serve').description('run the server on real data').action(async () => {
  const services = await openServices(readSettings(process.env), { kind: 'real' });
  await checkFileStore(services);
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

import { SECOND } from '@field-service/domain';
import { Command } from 'commander';
import { checkFileStore } from '../files/store-check.ts';
import { unlessDiskFull } from '../http/errors.ts';
import { isLoopback } from '../http/public-url.ts';
import { outboxOf } from '../mail/mailer.ts';
import { type RunningServer, startServer } from '../server.ts';
import { openServices, type Services } from '../services.ts';
import { readSettings } from '../settings.ts';
import { publishStarters } from '../templates/starters/publish.ts';

/** Under the 30 s that Kubernetes allows. Ending amid a write loses nothing that was confirmed. */
const EXIT_WITHIN_MS = 20 * SECOND;

/** Serves until the process is told to stop, then lets requests under way finish. */
export async function serveUntilStopped(services: Services): Promise<RunningServer> {
  // The log may lie on the very disk that is full.
  process.stdout.on('error', () => {});
  const server = await startServer(services);
  function stop(): void {
    setTimeout(() => {
      server.app.log.error(`Work was still under way ${EXIT_WITHIN_MS / SECOND} s after the signal to stop.`);
      process.exit(1);
    }, EXIT_WITHIN_MS).unref();
    void server.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  return server;
}

async function adviseOnSettings({ url, app: { log } }: RunningServer, { settings, readZone }: Services): Promise<void> {
  const { SMTP_URL, PUBLIC_URL, LISTEN_HOST } = settings;
  const isPrivate = isLoopback(LISTEN_HOST) && isLoopback(new URL(url).hostname);
  if (!SMTP_URL)
    log[isPrivate ? 'info' : 'warn'](
      `SMTP_URL is not set, so nobody will get a sign-in code by mail. Codes are kept in ${outboxOf(settings)}, and printed only to a terminal.`,
    );
  if (!PUBLIC_URL && !isPrivate) log.warn('PUBLIC_URL is not set. Set it to the address that people open.');
  const { name, source } = await readZone();
  if (source === 'machine')
    log.warn(`Days and pay months follow ${name} until the company's time zone is chosen in the back office.`);
}

export const serveCommand = new Command('serve').description('run the server on real data').action(async () => {
  const services = await openServices(readSettings(process.env), { kind: 'real', purpose: 'serve' });
  // On a full disk the server still starts: people can read, and it carries on once there is room.
  let isFull = false;
  for (const step of [() => checkFileStore(services.files), () => services.write(publishStarters)])
    isFull = !(await unlessDiskFull(step())) || isFull;
  const server = await serveUntilStopped(services);
  server.app.log.info(`Field Service is running at ${server.url}`);
  if (isFull) server.app.log.error('The disk is full. Nothing can be stored until space is freed.');
  await adviseOnSettings(server, services);
});

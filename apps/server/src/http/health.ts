import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Done, SECOND } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { checkFileStore } from '../files/store-check.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { isDiskFull } from './errors.ts';
import { route } from './route.ts';

const ANSWER_WITHIN_MS = 5 * SECOND;
/** About one photo. */
const TRIAL_BYTES = 500_000;
const LOW_BYTES = 10 * TRIAL_BYTES;

/** Call before the other routes are added, since it watches their replies. */
export function serveHealth(app: FastifyInstance, { write, files, settings }: Services): void {
  // A quota, or PostgreSQL's own disk, shows only in a write that fails.
  let wasFull = false;
  app.addHook('onError', async (_request, _reply, error) => {
    wasFull ||= isDiskFull(error);
  });

  async function tryStoring(): Promise<void> {
    await checkFileStore(files, TRIAL_BYTES);
    await write(async ({ db }) => {
      await db.deleteFrom('meta').where('key', '=', 'trial').execute();
      // Random, since PostgreSQL would compress anything else.
      const value = randomBytes(TRIAL_BYTES / 2).toString('hex');
      await db.insertInto('meta').values({ key: 'trial', value }).execute();
    });
    await write(({ db }) => db.deleteFrom('meta').where('key', '=', 'trial').execute());
  }

  async function check(): Promise<'well'> {
    // Reading would not do: it may work on a new connection while every write waits behind a silent one.
    await write(async () => {});
    const { bavail, bsize } = await statfs(settings.DATA_DIR);
    if (wasFull || bavail * bsize < LOW_BYTES) await tryStoring();
    wasFull = false;
    return 'well';
  }

  // Callers share one check, so that they cannot pile up behind a database that hangs.
  let checking: Promise<'well'> | undefined;
  route(app, {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server can store work: 503 if its database does not answer, 507 if a disk is full',
    access: 'public',
    reply: Done,
    async handle({ request }) {
      checking ??= check().finally(() => {
        checking = undefined;
      });
      const outcome = await Promise.race([checking, sleep(ANSWER_WITHIN_MS, 'late', { ref: false })]).catch((err) => {
        if (isDiskFull(err)) throw err;
        request.log.error({ err }, 'health check failed');
      });
      if (outcome === 'well') return { ok: true as const };
      throw new Refusal(503, 'unavailable', "The server's database or file store does not answer.");
    },
  });
}

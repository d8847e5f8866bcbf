import { randomBytes, randomUUID } from 'node:crypto';
import { isDiskFull } from '../http/errors.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import type { Db } from './tables.ts';
import type { Write } from './writer.ts';

export type InstallKind = 'real' | 'demo';

/** What identifies this installation, whichever process or address serves it. */
export type Install = {
  serverId: string;
  kind: InstallKind;
  secret: Uint8Array;
};

const WRONG_KIND = {
  real: 'This database holds real data, so the demo will not touch it. Point DATA_DIR at another folder.',
  demo: 'This database holds the demo, whose accounts anyone can use. Point DATA_DIR at another folder.',
};

/** `kind` is what the caller insists on; without it, either kind opens and a new database is real. */
export async function openInstall(db: Db, write: Write, settings: Settings, kind?: InstallKind): Promise<Install> {
  const fresh = { serverId: randomUUID(), kind: kind ?? 'real', secret: randomBytes(32).toString('hex') };
  const readMeta = async () =>
    Object.fromEntries((await db.selectFrom('meta').selectAll().execute()).map(({ key, value }) => [key, value]));
  const prepared = write(async (tx) => {
    // Brings a restored counter up to the clock, so that no phone sees it run backwards.
    tx.nextSeq();
    await tx.db
      .insertInto('meta')
      .values(Object.entries(fresh).map(([key, value]) => ({ key, value })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  // An installation that exists opens on a full disk too, to be read and backed up.
  await prepared.catch(async (error: unknown) => {
    if (!isDiskFull(error) || !('serverId' in (await readMeta()))) throw error;
  });
  const meta = (await readMeta()) as typeof fresh;
  if (kind && meta.kind !== kind) throw new Refusal(409, 'wrong_database', WRONG_KIND[meta.kind]);
  return {
    serverId: meta.serverId,
    kind: meta.kind,
    secret: Buffer.from(settings.SESSION_SECRET ?? meta.secret),
  };
}

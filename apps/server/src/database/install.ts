import { randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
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
export async function openInstall(write: Write, settings: Settings, kind?: InstallKind): Promise<Install> {
  const fresh = {
    serverId: randomUUID(),

    kind: kind ?? 'real',
    secret: randomBytes(32).toString('hex'),
  };
  const rows = await write(async ({ db, nextSeq }) => {
    // Brings a restored counter up to the clock, so that no phone sees it run backwards.
    nextSeq();
    await db
      .insertInto('meta')
      .values(Object.entries(fresh).map(([key, value]) => ({ key, value })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return db.selectFrom('meta').selectAll().execute();
  });
  const meta = Object.fromEntries(rows.map(({ key, value }) => [key, value])) as typeof fresh;
  if (kind && meta.kind !== kind) throw new Refusal(409, 'wrong_database', WRONG_KIND[meta.kind]);
  return {
    serverId: meta.serverId,

    kind: meta.kind,
    secret: Buffer.from(settings.SESSION_SECRET ?? meta.secret),
  };
}

// Due dates, pay months, exports and reports go by one time zone, the company's, which is kept in the database.

import type { CompanyZone } from '@field-service/domain';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import type { Bus } from '../live/bus.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';

type Stored = { timeZone?: string; timeZoneSource?: 'machine' | 'chosen' };

export type FollowedZone = {
  /** The company's time zone. Inside `write`, use the transaction's. */
  timeZone(): string;
  /** Reads it afresh, and says where it comes from. */
  readZone(): Promise<CompanyZone>;
};

const machineZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';

export const zoneInEffect = (settings: Settings, stored: string | null | undefined): string =>
  settings.TIME_ZONE ?? stored ?? machineZone();

async function readStored(db: Db): Promise<Stored> {
  const rows = await db.selectFrom('meta').selectAll().where('key', 'in', ['timeZone', 'timeZoneSource']).execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export async function storeZone({ db, notify }: Tx, zone: Required<Stored>): Promise<void> {
  await db
    .insertInto('meta')
    .values(Object.entries(zone).map(([key, value]) => ({ key, value })))
    .onConflict((conflict) => conflict.column('key').doUpdateSet(({ ref }) => ({ value: ref('excluded.value') })))
    .execute();
  notify('everyone', 'time_zone');
}

/** Keeps the zone at hand, and hears when any process changes it. */
export async function followCompanyZone(db: Db, bus: Bus, settings: Settings): Promise<FollowedZone> {
  let name: string;
  async function readZone(): Promise<CompanyZone> {
    const { timeZone, timeZoneSource = 'machine' } = await readStored(db);
    name = zoneInEffect(settings, timeZone);
    return { name, source: settings.TIME_ZONE ? 'setting' : timeZoneSource };
  }
  let stale = false;
  // A read that fails is made up for at the next notice of any kind.
  bus.subscribe((notices) => {
    if (!stale && !notices.some(({ topic }) => topic === 'time_zone')) return;
    stale = false;
    readZone().catch(() => {
      stale = true;
    });
  });
  await readZone();
  return { timeZone: () => name, readZone };
}

/**
 * Stores the zone that a server starts with, so that commands, other machines and backups go by it too. Commands
 * store none: a shell often lacks the server's environment.
 */
export async function pinZone({ write, settings, install, readZone }: Services): Promise<void> {
  await write(async (tx) => {
    const stored = await readStored(tx.db);
    // A demo runs on its user's own machine.
    const timeZoneSource =
      settings.TIME_ZONE || install.kind === 'demo' ? 'chosen' : (stored.timeZoneSource ?? 'machine');
    if (stored.timeZone !== tx.timeZone || stored.timeZoneSource !== timeZoneSource)
      await storeZone(tx, { timeZone: tx.timeZone, timeZoneSource });
  });
  await readZone();
}

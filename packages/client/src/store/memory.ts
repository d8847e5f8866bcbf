import { type AppConfig, MINUTE } from '@field-service/domain';
import type { Platform } from '../platform.ts';
import type { Store } from './store.ts';

/** The few facts that a phone keeps about itself and its server. */
export type Remembered = {
  deviceId: string;
  /** The installation that `deviceId` was made on. */
  installId?: string;
  launches: number;
  clockOffsetMs: number;
  epoch: string | null;
  /** The scope that the local records are complete for. */
  scope: string | null;
  lastSyncAt: number | null;
  /** The same moment by the server's clock. */
  serverTime?: number;
  /** The server's time when the pull from nothing began, until that pull has reached its end. */
  firstPullBegan: number | null;
  config: AppConfig;
  /** The last lost decision that the user was told of, since a pull from 0 brings them all again. */
  toldUpTo?: number;
};

export type Memory = {
  readonly current: Remembered;
  update(changes: Partial<Remembered>): Promise<void>;
  nextRev(): number;
};

const KEY = 'memory';
const REVS_PER_LAUNCH = 100_000_000;
const FIRST_MINUTE = Date.UTC(2027, 0, 1);
/** Keeps every rev a safe integer, whatever the clock says. */
const LAST_COUNTED_MINUTE = 50_000_000;

export async function openMemory({ database }: Store, { randomId, installId, clock }: Platform): Promise<Memory> {
  let current: Remembered = (await database.localStorage.get<Remembered>(KEY)) ?? {
    deviceId: randomId(),
    launches: 0,
    clockOffsetMs: 0,
    epoch: null,
    scope: null,
    lastSyncAt: null,
    firstPullBegan: null,
    config: { mapsKey: null, posthog: null },
  };
  async function update(changes: Partial<Remembered>): Promise<void> {
    await database.localStorage.set(KEY, { ...current, ...changes });
    current = { ...current, ...changes };
  }
  // Two phones under one id would each have the other's edits dropped as repeats.
  const identity = installId === current.installId ? {} : { installId, deviceId: randomId() };
  // Each launch takes a fresh block of revs, so the counter rises for ever without a write for each edit. It also
  // keeps up with the clock, so that a phone put back to an older backup of itself does not use its revs twice.
  const minute = Math.min(Math.floor((clock.now() - FIRST_MINUTE) / MINUTE), LAST_COUNTED_MINUTE);
  await update({ ...identity, launches: Math.max(current.launches + 1, minute) });
  let rev = current.launches * REVS_PER_LAUNCH;
  return {
    get current() {
      return current;
    },
    update,
    nextRev: () => ++rev,
  };
}

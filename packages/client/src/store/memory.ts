import type { AppConfig } from '@field-service/domain';
import type { Store } from './store.ts';

/** The few facts that a phone keeps about itself and its server. */
export type Remembered = {
  deviceId: string;
  launches: number;
  clockOffsetMs: number;
  epoch: string | null;
  /** The scope that the local records are complete for. */
  scope: string | null;
  lastSyncAt: number | null;
  /** The server's time when the pull from nothing began, until that pull has reached its end. */
  firstPullBegan: number | null;
  config: AppConfig;
};

export type Memory = {
  readonly current: Remembered;
  update(changes: Partial<Remembered>): Promise<void>;
  nextRev(): number;
};

const KEY = 'memory';
const REVS_PER_LAUNCH = 100_000_000;

export async function openMemory({ database }: Store, randomId: () => string): Promise<Memory> {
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
  // Each launch takes a fresh block of revs, so the counter rises for ever without a write for each edit.
  await update({ launches: current.launches + 1 });
  let rev = current.launches * REVS_PER_LAUNCH;
  return {
    get current() {
      return current;
    },
    update,
    nextRev: () => ++rev,
  };
}

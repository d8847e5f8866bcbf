import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@field-service/domain';
import { clearOldSessions } from './auth/old-sessions.ts';
import { clearStalledUploads, clearUnnamedFiles } from './files/clearing.ts';
import { createDueJobs } from './lifecycle/contracts.ts';
import { clearOldMail } from './mail/old-mail.ts';
import { checkNextPhotos } from './qc/reused-photos.ts';
import type { Services } from './services.ts';

/** Storing work comes first, so while jobs pour into the QC Queue only one is checked in each such pause. */
const RUSH_PAUSE_MS = 500;
const RUSH_JOBS = 3;

export type Background = {
  /** Does all that is due now. */
  run(): Promise<void>;
  stop(): Promise<void>;
};

/** Scheduled work. Every process does it; each piece is claimed in a write, so it happens once. */
export function startBackground(services: Services, onError: (error: unknown) => void): Background {
  let stopped = false;

  /** One run at a time, and one more if asked meanwhile. */
  function inTurn(work: () => Promise<void>): () => Promise<void> {
    let current = Promise.resolve();
    let queued = false;
    return () => {
      if (queued) return current;
      queued = true;
      current = current.then(() => {
        queued = false;
        return stopped ? undefined : work().catch(onError);
      });
      return current;
    };
  }

  let arrivals: number[] = [];
  const checkPhotos = inTurn(async () => {
    while (!stopped && (await checkNextPhotos(services, onError))) {
      if (performance.now() - (arrivals.at(-RUSH_JOBS) ?? -Infinity) < RUSH_PAUSE_MS) await sleep(RUSH_PAUSE_MS);
    }
  });
  const keepHouse = inTurn(async () => {
    // One that fails must not keep the others from their turn.
    await createDueJobs(services).catch(onError);
    await services.write(clearOldSessions).catch(onError);
    await services.write(clearStalledUploads).catch(onError);
    await clearOldMail(services).catch(onError);
  });
  const clearFiles = inTurn(async () => {
    while (!stopped && (await clearUnnamedFiles(services)));
  });
  const run = async (): Promise<void> => void (await Promise.all([checkPhotos(), keepHouse(), clearFiles()]));

  const unsubscribe = services.bus.subscribe((notices) => {
    if (!notices.some(({ topic }) => topic === 'photos')) return;
    arrivals = [...arrivals, performance.now()].slice(-RUSH_JOBS);
    void checkPhotos();
  });
  const timer = setInterval(run, 10 * MINUTE);
  void run();
  return {
    run,
    async stop() {
      stopped = true;
      clearInterval(timer);
      unsubscribe();
      await run();
    },
  };
}

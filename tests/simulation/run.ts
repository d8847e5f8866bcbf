// The long run: `npm run simulate -- [runs] [first seed]`, spread over the machine's cores.
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { simulate } from './simulation.ts';

const RUNS_PER_SEED = 100;

if (isMainThread) {
  const [runs = 10_000, firstSeed = 1000] = process.argv.slice(2).map(Number);
  const totals: Record<string, number> = {};
  await Readable.from(Array(Math.ceil(runs / RUNS_PER_SEED)).keys()).forEach(
    async (index) => {
      // Shrinking takes minutes, so it is left for when a failed seed is run by itself.
      const share = {
        seed: firstSeed + index,
        runs: Math.min(RUNS_PER_SEED, runs - index * RUNS_PER_SEED),
        shrink: runs <= RUNS_PER_SEED,
      };
      try {
        const [counts] = await once(new Worker(import.meta.filename, { workerData: share }), 'message');
        for (const [event, count] of Object.entries<number>({ passed: share.runs, ...counts }))
          totals[event] = (totals[event] ?? 0) + count;
        console.log(`Seed ${share.seed} kept every promise.`);
      } catch (error) {
        console.log(`Seed ${share.seed} failed.`, share.shrink ? error : (error.cause ?? error).message);
        process.exitCode = 1;
      }
    },
    { concurrency: availableParallelism() },
  );
  console.table(totals);
} else {
  parentPort.postMessage(await simulate(workerData));
}

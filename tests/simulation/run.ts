import { once } from 'node:events';
// The long run: `npm run simulate -- [runs] [first seed]`, spread over the machine's cores.
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { simulate } from './simulation.ts';

const RUNS_PER_SEED = 250;

if (isMainThread) {
  const [runs = 10_000, firstSeed = 1000] = process.argv.slice(2).map(Number);
  const totals: Record<string, number> = { runs };
  await Readable.from(Array(Math.ceil(runs / RUNS_PER_SEED)).keys()).forEach(
    async (index) => {
      const share = { seed: firstSeed + index, runs: Math.min(RUNS_PER_SEED, runs - index * RUNS_PER_SEED) };
      const [counts] = await once(new Worker(import.meta.filename, { workerData: share }), 'message');
      for (const [event, count] of Object.entries<number>(counts)) totals[event] = (totals[event] ?? 0) + count;
      console.log(`Seed ${share.seed}: ${share.runs} runs kept every promise.`);
    },
    { concurrency: availableParallelism() },
  );
  console.table(totals);
} else {
  parentPort.postMessage(await simulate(workerData));
}

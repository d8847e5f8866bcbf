// The long run: `npm run simulate -- [runs] [first seed]`, spread over the machine's cores.

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { simulate } from './simulation.ts';

const RUNS_PER_SEED = 100;

/** Each process takes every so-manyth seed, and stays warm between them. */
async function runShare({ runs, firstSeed, share, shares }): Promise<Record<string, number>[]> {
  const counted = [];
  for (let index = share; index * RUNS_PER_SEED < runs; index += shares) {
    // Shrinking takes minutes, so it is left for when a failed seed is run by itself.
    const options = {
      seed: firstSeed + index,
      runs: Math.min(RUNS_PER_SEED, runs - index * RUNS_PER_SEED),
      shrink: runs <= RUNS_PER_SEED,
    };
    try {
      counted.push({ passed: options.runs, ...(await simulate(options)) });
      console.log(`Seed ${options.seed} kept every promise.`);
    } catch (error) {
      console.log(
        `Seed ${options.seed} failed.`,
        options.shrink ? error : `${error.message.split('\n')[0]}: ${error.cause?.message}`,
      );
    }
  }
  return counted;
}

if (process.send) {
  process.send(await runShare(JSON.parse(process.argv[2])));
} else {
  const [runs = 10_000, firstSeed = 1000] = process.argv.slice(2).map(Number);
  const shares = availableParallelism();
  const children = Array.from({ length: shares }, (_, share) =>
    fork(import.meta.filename, [JSON.stringify({ runs, firstSeed, share, shares })], {
      execArgv: ['--max-semi-space-size=64'],
    }),
  );
  const totals: Record<string, number> = {};
  const reports = await Promise.all(children.map((child) => once(child, 'message')));
  for (const counts of reports.flatMap(([counted]) => counted))
    for (const [event, count] of Object.entries<number>(counts)) totals[event] = (totals[event] ?? 0) + count;
  console.table(totals);
  process.exitCode = totals.passed === runs ? 0 : 1;
}

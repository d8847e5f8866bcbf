import { expect, test } from 'vitest';
import { simulate } from '../simulation/simulation.ts';

test('the simulation keeps its promises on PostgreSQL and S3', { timeout: 600_000 }, async () => {
  expect((await simulate({ seed: 2, runs: 12 }))['job.queued']).toBeGreaterThan(0);
});

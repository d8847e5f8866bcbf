// Plans in which the long simulation once found a broken promise, shrunk to the steps that matter.

import { expect, test } from 'vitest';
import plans from './found-faults.json' with { type: 'json' };
import { runPlan } from './simulation.ts';

test.each(Object.entries(plans))('%s', async (_, steps) => {
  await expect(runPlan(steps, () => {})).resolves.toBeUndefined();
});

import { expect, test } from 'vitest';
import { simulate } from './simulation.ts';

test('200 seeded runs keep every promise, and meet every kind of trouble', { timeout: 900_000 }, async () => {
  const counts = await simulate({ seed: 1, runs: 200 });
  const events = [
    'killedBefore',
    'killedAfter',
    'diskFull',
    'restored',
    'signedOutWithWork',
    'job.approved',
    'job.returned',
    'job.late_work',
    'job.answers_superseded',
    'job.decision_superseded',
    'material.superseded',
    'messages',
    'files',
  ];
  expect(events.filter((event) => !counts[event])).toEqual([]);
});

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { plans, type Step } from './plan.ts';
import { runPlan, simulate } from './simulation.ts';

// To shrink a failure, which takes minutes: `npm run simulate -- 100 1` or `100 2`.
test('200 seeded runs keep every promise, and meet every kind of trouble', { timeout: 900_000 }, async () => {
  const counts = [
    await simulate({ seed: 1, runs: 100, shrink: false }),
    await simulate({ seed: 2, runs: 100, shrink: false }),
  ];
  const events = [
    'killedBefore',
    'killedAfter',
    'diskFull',
    'restored',
    'stalledInServer',
    'overtakenInServer',
    'uploadFailed',
    'wiped',
    'copied',
    'signedOutWithWork',
    'signedOutByOperations',
    'answeredWhileSigningOut',
    'contestedAnswers',
    'decidedOutOfRegion',
    'job.approved',
    'job.returned',
    'job.moved',
    'job.late_work',
    'job.decision_superseded',
    'effect.applied',
    'effect.held',
    'outlet.changed',
    'material.superseded',
    'messages',
    'files',
  ];
  expect(events.filter((event) => !counts.some((counted) => counted[event]))).toEqual([]);
});

test('a plan runs the same way each time, overlapping requests included', { timeout: 300_000 }, async () => {
  async function trace(steps: Step[]): Promise<string[]> {
    const events: string[] = [];
    await runPlan(
      steps,
      (event) => events.push(event),
      (send) => async (call) => {
        const answer = await send(call);
        events.push(`${call.method} ${call.url.split(/[/?]/)[1]} ${call.body?.length} ${answer.status}`);
        return answer;
      },
    );
    return events;
  }
  for (const steps of await fc.sample(plans, { seed: 3, numRuns: 4 }))
    expect(await trace(steps)).toEqual(await trace(steps));
});

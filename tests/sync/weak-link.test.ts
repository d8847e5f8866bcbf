import { expect, test } from 'vitest';
import { sendOverWeakLink } from '../support/weak-link.ts';

test('ten photos cross a 2G link that keeps being cut, while messages and new jobs get through', {
  timeout: 300_000,
}, async () => {
  const { sentOverSize, cuts, messagesAtS, newJobAtS, inQcAtS } = await sendOverWeakLink(20);

  expect(cuts).toBeGreaterThan(10);
  expect(sentOverSize).toBeLessThanOrEqual(1.2);
  expect(Math.max(messagesAtS, newJobAtS)).toBeLessThan(inQcAtS);
});

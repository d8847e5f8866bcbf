import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps}/*/src/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: process.env.TEST_DATABASE_URL
      ? ['tests/simulation/**', 'packages/**', 'apps/office/**']
      : ['tests/several-servers/**'],
    // Much of a test is waiting for the disk or a link.
    maxWorkers: availableParallelism() + 1,
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

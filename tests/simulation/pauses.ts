// Lets the simulation halt a request inside the server, so that others can overlap it in an order that repeats.
import { AsyncLocalStorage } from 'node:async_hooks';
import type { TestServer } from '@field-service/server/testing';

const pauses = new AsyncLocalStorage<() => Promise<void> | undefined>();

/** Makes a request, which waits for `pause` after each read that it makes outside a transaction. */
export const withPauses = <Result>(pause: () => Promise<void> | undefined, request: () => Result): Result =>
  pauses.run(pause, request);

/** Those reads are where another request can come between. A transaction has an executor of its own, and runs whole. */
export function allowPauses({ services: { db } }: TestServer): void {
  const executor = db.getExecutor();
  const execute = executor.executeQuery.bind(executor);
  executor.executeQuery = (async (...query: Parameters<typeof execute>) => {
    const result = await execute(...query);
    await pauses.getStore()?.();
    return result;
  }) as typeof execute;
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Live, openPhone, type Platform } from '@field-service/client';
import { nodePlatform } from '@field-service/client/node';
import type { Session } from '@field-service/domain';
import { createTestStorage, startTestServer } from '@field-service/server/testing';
import { onTestFinished } from 'vitest';

/** A server that is closed when the running test ends. */
export async function useServer(environment: Record<string, string> = {}) {
  const server = await startTestServer(environment);
  onTestFinished(() => server.close());
  return server;
}

/** An empty installation that is removed when the running test ends. */
export async function useStorage(options = {}) {
  const { environment, remove } = await createTestStorage(options);
  onTestFinished(remove);
  return environment;
}

/** The real client in a folder of its own, closed when the running test ends. */
export async function usePhone(server: { url: string }, session: Session, overrides: Partial<Platform> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'field-phone-'));
  const phone = await openPhone({ ...nodePlatform(folder), ...overrides }, server.url, session);
  onTestFinished(async () => {
    await phone.close();
    await rm(folder, { recursive: true });
  });
  return phone;
}

/** What a screen would show now. */
export function current<Value>(live: Live<Value>) {
  return new Promise<Value>((resolve, reject) => {
    const unsubscribe = live.subscribe((value) => {
      unsubscribe();
      resolve(value);
    }, reject);
  });
}

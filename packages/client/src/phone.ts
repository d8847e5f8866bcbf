import { type AppConfig, LIMITS, MAX_PAGE_SIZE, type Session, type User } from '@field-service/domain';
import type { Connection } from './api/http.ts';
import { createPace, type Pace } from './api/pace.ts';
import { type Chat, createChat } from './chat/chat.ts';
import { createServerTransport } from './chat/server-transport.ts';
import { eraseStrayFiles } from './erasing/erase.ts';
import type { Failure } from './failure.ts';
import { createUploader } from './files/uploads.ts';
import type { Platform } from './platform.ts';
import { type ClockWatch, watchClock } from './store/clock-watch.ts';
import { type Memory, openMemory } from './store/memory.ts';
import { createSignal, type Signal } from './store/signal.ts';
import { openStore, type Store } from './store/store.ts';
import { createSyncEngine, type SyncEngine } from './sync/engine.ts';

export type PhoneStatus = {
  user: User;
  online: boolean;
  /** On Wi-Fi, where files are fetched ahead. */
  unmetered: boolean;
  /** Whether the server can nudge this phone. */
  live: boolean;
  closed: boolean;
  config: AppConfig;
  syncing: boolean;
  lastSyncAt: number | null;
  /** Why the last pass stopped short. Status 401 means that the user must sign in again. */
  failure: Failure | null;
  /** The upload under way. */
  upload: { id: string; sentBytes: number; sizeBytes: number } | null;
};

/** What syncing works with. */
export type Device = {
  platform: Platform;
  connection: Connection;
  store: Store;
  memory: Memory;
  status: Signal<PhoneStatus>;
  pace: Record<'push' | 'pull' | 'upload' | 'download', Pace>;
  /** The time by the server's clock, as far as the phone knows it. */
  now(): number;
  clockWatch: ClockWatch;
};

/** One user's data on one server, open on this device. Queries and actions take it as their first argument. */
export type Phone = Device & { sync: SyncEngine; chat: Chat; close(): Promise<void> };

const KB = 1024;

export async function openPhone(platform: Platform, serverUrl: string, { token, user }: Session): Promise<Phone> {
  const store = await openStore(platform.sql);
  const memory = await openMemory(store, platform);
  const now = (): number => Math.max(0, Math.round(platform.clock.now() + memory.current.clockOffsetMs));
  const [lastEdit] = await store.select<{ at: number | null }>(
    "select max(updatedAt) as at from jobs where _status in ('created', 'updated')",
  );
  const device: Device = {
    platform,
    connection: { fetch: platform.fetch, clock: platform.clock, serverUrl, token },
    store,
    memory,
    status: createSignal<PhoneStatus>({
      user,
      online: true,
      unmetered: false,
      live: false,
      closed: false,
      config: memory.current.config,
      syncing: false,
      lastSyncAt: memory.current.lastSyncAt,
      failure: null,
      upload: null,
    }),
    pace: {
      push: createPace(KB, 48 * KB, LIMITS.pushBytes / 4),
      pull: createPace(1, MAX_PAGE_SIZE, MAX_PAGE_SIZE),
      upload: createPace(4 * KB, 24 * KB, 2048 * KB),
      download: createPace(8 * KB, 48 * KB, 4096 * KB),
    },
    now,
    clockWatch: watchClock(platform.clock, now, Math.max(memory.current.serverTime ?? 0, lastEdit?.at ?? 0)),
  };
  await eraseStrayFiles(device);
  const requestSync = (): void => sync.request();
  const chat = createChat(
    device,
    platform.createChatTransport?.(device) ?? createServerTransport(device, requestSync),
    requestSync,
  );
  const sync = createSyncEngine(device, createUploader(device), chat);
  return {
    ...device,
    sync,
    chat,
    async close() {
      device.status.update({ closed: true });
      await sync.stop();
      await store.close();
    },
  };
}

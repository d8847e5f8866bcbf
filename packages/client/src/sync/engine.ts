import { MINUTE, SECOND } from '@field-service/domain';
import type { Chat } from '../chat/chat.ts';
import { erase } from '../erasing/erase.ts';
import { asFailure, Failure } from '../failure.ts';
import { prefetch } from '../files/prefetch.ts';
import { reviveUploads, type Uploader } from '../files/uploads.ts';
import { noteEvent, sendEvents } from '../monitoring.ts';
import type { Device } from '../phone.ts';
import { createPuller } from './pull.ts';
import { pushChanges } from './push.ts';

const INTERVAL_MS = 5 * MINUTE;
const UPLOAD_WAIT_MS = 15 * SECOND;
/** The waits after passes that failed one after another without getting anywhere. */
const RETRY_MS = [2 * SECOND, 10 * SECOND, 30 * SECOND, 2 * MINUTE];

export type SyncEngine = {
  /** Resolves after a pass that began no earlier than this call. It never rejects: see `status.failure`. */
  run(): Promise<void>;
  /** Asks for a pass without waiting for it, if automatic syncing has been started. */
  request(): void;
  /** The user's Retry: every waiting or failed item goes now. */
  retry(): Promise<void>;
  /** Syncs now, and from then on by itself. */
  start(): void;
  setOnline(online: boolean): void;
  stop(): Promise<void>;
};

export function createSyncEngine(device: Device, uploader: Uploader, chat: Chat): SyncEngine {
  const { status, memory } = device;
  const { clock } = device.platform;
  const puller = createPuller(device);
  let mode: 'manual' | 'automatic' | 'stopped' = 'manual';
  let current: Promise<void> = Promise.resolve();
  let queued: Promise<void> | null = null;
  let cancelTimer = (): void => {};
  let failedPasses = 0;
  let uploadsGoOn = false;
  let reconnected = false;
  let prefetching = false;
  let stopListening = (): void => {};

  function schedule(ms: number): void {
    cancelTimer();
    if (mode === 'automatic') cancelTimer = clock.after(ms, request);
  }

  /** On a weak link uploads take minutes; new jobs must not wait for them. */
  async function uploadForAWhile(): Promise<void> {
    if (uploadsGoOn) return;
    const uploads = uploader.run();
    let cancelWait = (): void => {};
    const waited = new Promise<'waited'>((resolve) => {
      cancelWait = clock.after(UPLOAD_WAIT_MS, () => resolve('waited'));
    });
    if ((await Promise.race([uploads, waited]).finally(cancelWait)) !== 'waited') return;
    uploadsGoOn = true;
    void uploads
      .catch((error: unknown) => status.update({ failure: asFailure(error) }))
      .then(() => {
        uploadsGoOn = false;
        request();
      });
  }

  async function pass(): Promise<void> {
    if (reconnected) await reviveUploads(device, false);
    reconnected = false;
    const pushed = await pushChanges(device);
    if (pushed.acceptedAny) failedPasses = 0;
    // A server that cannot store, or was restored, still has news, so only a dead link or session ends the pass here.
    if (pushed.failure && pushed.failure.code !== 'restored' && (pushed.failure.status ?? 0) < 500)
      throw pushed.failure;
    const chatFailure = await chat.flush().catch(asFailure);
    await uploadForAWhile();
    const complete = await puller.run(() => {
      // Signing out must not wait for the rest of a long pull.
      if (mode === 'stopped') throw new Failure('unreachable', 'The account was closed.');
      failedPasses = 0;
    });
    if (!complete) return pass();
    // The pull has just confirmed the epoch.
    await erase(device, 'sync', memory.current.epoch);
    if (pushed.failure ?? chatFailure) throw pushed.failure ?? chatFailure;
    await memory.update({ lastSyncAt: clock.now(), serverTime: device.now() });
    await sendEvents(device);
  }

  function fetchAhead(): void {
    if (prefetching || uploadsGoOn || mode !== 'automatic') return;
    prefetching = true;
    // What is not fetched now is fetched after the next pass, or when it is opened.
    void prefetch(device)
      .catch(() => {})
      .then(() => {
        prefetching = false;
      });
  }

  async function passAndReschedule(): Promise<void> {
    queued = null;
    if (mode === 'stopped') return;
    status.update({ syncing: true });
    try {
      await pass();
      failedPasses = 0;
      const uploadWait = uploadsGoOn ? null : await uploader.getWait();
      schedule(Math.min(INTERVAL_MS, Math.max(SECOND, uploadWait ?? INTERVAL_MS)));
      status.update({ syncing: false, failure: null, lastSyncAt: memory.current.lastSyncAt });
      fetchAhead();
    } catch (error) {
      // Once for each run of failures. On a full phone even this cannot be saved.
      if (!status.get().failure && status.get().online)
        await device.store.write((edits) => noteEvent(device, edits, 'sync_failed')).catch(() => {});
      schedule(RETRY_MS[failedPasses++] ?? INTERVAL_MS);
      status.update({ syncing: false, failure: asFailure(error) });
    }
  }

  function run(): Promise<void> {
    queued ??= current.then(passAndReschedule);
    current = queued;
    return queued;
  }

  function request(): void {
    if (mode === 'automatic' && status.get().online) void run();
  }

  return {
    run,
    request,
    async retry() {
      await reviveUploads(device, true);
      await run();
    },
    start() {
      if (mode !== 'manual') return;
      mode = 'automatic';
      stopListening = chat.listen();
      request();
    },
    setOnline(online) {
      if (online === status.get().online) return;
      status.update({ online });
      reconnected = online;
      failedPasses = 0;
      request();
    },
    async stop() {
      mode = 'stopped';
      cancelTimer();
      stopListening();
      await uploader.stop();
      await current;
      await chat.flush().catch(() => {});
    },
  };
}

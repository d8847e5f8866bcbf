import { Message, MessagesReply, SECOND } from '@field-service/domain';
import { getLastPulledAt } from '@nozbe/watermelondb/sync/impl/index.js';
import { call } from '../api/http.ts';
import type { Device } from '../phone.ts';
import { createSignal } from '../store/signal.ts';
import { epochQuery } from '../sync/epoch.ts';
import { keepSocket } from './live-socket.ts';
import type { ChatTransport } from './transport.ts';

const POLL_MS = 10 * SECOND;

/** Fetches messages when the socket says that there are some, and every few seconds while there is no socket. */
export function createServerTransport(device: Device, requestSync: () => void): ChatTransport {
  const { connection, status, store, platform } = device;
  const link = createSignal({ live: false });

  function subscribe(listener: (messages: Message[]) => Promise<void>): () => void {
    let since = 0;
    let fetching: Promise<unknown> = Promise.resolve();
    let queued = false;
    let cancelPoll = (): void => {};

    async function fetchNews(): Promise<void> {
      queued = false;
      const pulled = await getLastPulledAt(store.database);
      for (let more = (pulled ?? 0) > 1; more; ) {
        const reply = await call(
          connection,
          `/messages?since=${Math.max(since, pulled ?? 0)}&pageSize=25`,
          MessagesReply,
        );
        await listener(reply.messages);
        since = reply.timestamp;
        more = reply.hasMore;
      }
    }

    function fetchSoon(): void {
      // Each pull brings messages too, so one that fails here is only late.
      if (!queued) fetching = fetching.then(fetchNews).catch(() => {});
      queued = true;
    }

    function poll(): void {
      cancelPoll = platform.clock.after(POLL_MS, () => {
        const { online, failure } = status.get();
        if (online && !link.get().live && failure?.status !== 401) fetchSoon();
        poll();
      });
    }

    poll();
    const closeSocket = keepSocket(device, (nudge) => {
      if (nudge === (link.get().live ? 'lost' : 'ready')) link.update({ live: nudge === 'ready' });
      if (nudge === 'messages') fetchSoon();
      if (nudge === 'sync' || nudge === 'ready') requestSync();
    });
    return () => {
      cancelPoll();
      closeSocket();
    };
  }

  return {
    send: (message) => call(connection, `/messages${epochQuery(device)}`, Message, { json: message }),
    subscribe,
    onConnectionChange: (listener) => link.subscribe(() => listener(link.get().live)),
  };
}

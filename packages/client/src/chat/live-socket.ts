import { HEARTBEAT_MS, MINUTE, type Nudge, SECOND, SOCKET_SIGNED_OUT } from '@field-service/domain';
import { TIMEOUT_MS } from '../api/http.ts';
import type { Device } from '../phone.ts';
import type { Socket } from '../platform.ts';

const RECONNECT_MS = [SECOND, 3 * SECOND, 10 * SECOND, 30 * SECOND];
/** A link can die without either end being told. */
const SILENCE_MS = 2.2 * HEARTBEAT_MS;

/** Keeps a socket to the server open while the phone is online, until the returned function is called. */
export function keepSocket(
  { platform, connection, status }: Device,
  hear: (nudge: Nudge | 'lost') => void,
): () => void {
  let socket: Socket | null = null;
  let cancelTimer = (): void => {};
  let failures = 0;
  let refusedToken: string | undefined;
  let wanted = false;

  function wait(ms: number, then: () => void): void {
    cancelTimer();
    cancelTimer = platform.clock.after(ms, then);
  }

  function drop(): void {
    cancelTimer();
    const dropped = socket;
    socket = null;
    dropped?.close();
    hear('lost');
  }

  function retry(): void {
    drop();
    // Spread out, so that a restarted server does not get every phone in the same instant.
    wait((RECONNECT_MS[failures++] ?? MINUTE) * (0.5 + Math.random()), connect);
  }

  function connect(): void {
    const { token = '' } = connection;
    const opened = platform.openSocket?.(`${connection.serverUrl.replace(/^http/i, 'ws')}/live`);
    if (!opened) return;
    socket = opened;
    wait(TIMEOUT_MS, retry);
    opened.addEventListener('open', () => opened.send(token));
    opened.addEventListener('message', ({ data }) => {
      if (socket !== opened) return;
      failures = 0;
      wait(SILENCE_MS, retry);
      hear(data as Nudge);
    });
    opened.addEventListener('close', ({ code }) => {
      if (socket !== opened) return;
      if (code !== SOCKET_SIGNED_OUT) return retry();
      refusedToken = token;
      follow();
      // The pass that this starts is what tells the user to sign in.
      hear('sync');
    });
  }

  function follow(): void {
    if (wanted === (status.get().online && connection.token !== refusedToken)) return;
    wanted = !wanted;
    failures = 0;
    if (wanted) connect();
    else drop();
  }

  const unsubscribe = status.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    drop();
  };
}

import websocket, { type WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, type Nudge, SECOND, SOCKET_SIGNED_OUT } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { authenticate } from '../auth/sessions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { type Audience, audiencesOf } from './bus.ts';

const SIGN_IN_WAIT_MS = 15 * SECOND;
const SOCKETS_PER_USER = 20;
const TRY_LATER = 1013;
const GOING_AWAY = 1001;
const GOODBYE_MS = 2 * SECOND;

type Listener = { socket: WebSocket; token: string; audiences: Audience[]; answered: boolean };

/** A phone's first message is its token, which a URL would leak into logs. After that it only hears nudges. */
export async function socketRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: 1024 },
    async preClose() {
      const { clients } = app.websocketServer;
      for (const socket of clients) socket.close(GOING_AWAY);
      app.websocketServer.close();
      // The library would wait 30 s for a phone that has lost its signal to say goodbye.
      setTimeout(() => {
        for (const socket of clients) socket.terminate();
      }, GOODBYE_MS).unref();
    },
  });
  const byAudience = new Map<Audience, Set<Listener>>();
  const say = ({ socket }: Listener, nudge: Nudge): void => socket.send(nudge);

  function leave(listener: Listener): void {
    for (const audience of listener.audiences) byAudience.get(audience)?.delete(listener);
    listener.audiences = [];
  }

  /** Done again whenever access may have changed, so that a socket obeys the same rule as a request. */
  async function admit(listener: Listener): Promise<void> {
    const { socket } = listener;
    try {
      const { user } = await authenticate(services, listener.token);
      leave(listener);
      if (socket.readyState !== socket.OPEN) return;
      if ((byAudience.get(`user:${user.id}`)?.size ?? 0) >= SOCKETS_PER_USER) return socket.close(TRY_LATER);
      listener.audiences = audiencesOf(user);
      for (const audience of listener.audiences)
        byAudience.set(audience, (byAudience.get(audience) ?? new Set()).add(listener));
      say(listener, 'ready');
    } catch (error) {
      leave(listener);
      socket.close(error instanceof Refusal ? SOCKET_SIGNED_OUT : TRY_LATER);
    }
  }

  const unsubscribe = services.bus.subscribe((notices) => {
    for (const [topic, some] of Map.groupBy(notices, (notice) => notice.topic)) {
      for (const listener of new Set(some.flatMap(({ audience }) => [...(byAudience.get(audience) ?? [])]))) {
        if (topic === 'access') void admit(listener);
        else if (topic === 'sync' || topic === 'messages') say(listener, topic);
      }
    }
  });

  // A browser's script cannot see pings, so the phone is also told in words that the link is alive.
  const heartbeat = setInterval(() => {
    for (const listener of byAudience.get('everyone') ?? []) {
      if (!listener.answered) listener.socket.terminate();
      listener.answered = false;
      listener.socket.ping();
      say(listener, 'alive');
    }
  }, HEARTBEAT_MS);

  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    unsubscribe();
  });

  app.get('/live', { websocket: true }, (socket) => {
    const timeout = setTimeout(() => socket.close(SOCKET_SIGNED_OUT), SIGN_IN_WAIT_MS);
    const listener: Listener = { socket, token: '', audiences: [], answered: true };
    socket.once('message', (token) => {
      clearTimeout(timeout);
      listener.token = String(token);
      void admit(listener);
    });
    socket.on('pong', () => {
      listener.answered = true;
    });
    socket.on('close', () => {
      clearTimeout(timeout);
      leave(listener);
    });
  });
}

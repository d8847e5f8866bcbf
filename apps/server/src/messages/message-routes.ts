import { Message, MessagesReply, OutgoingMessage, ROLES, SinceQuery } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { EpochQuery, requireEpoch } from '../sync/epoch.ts';
import { pull } from '../sync/pull.ts';
import { messageSource } from './message-pull.ts';
import { postMessage } from './posting.ts';

export function messageRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'POST',
    url: '/messages',
    summary: 'Send a message; a repeat of its id changes nothing',
    access: ROLES,
    perMinute: 600,
    query: EpochQuery,
    body: OutgoingMessage,
    reply: Message,
    handle: ({ user, body, query }) =>
      services.write((tx) => {
        requireEpoch(tx, query.epoch);
        return postMessage(tx, user, body);
      }),
  });

  route(app, {
    method: 'GET',
    url: '/messages',
    summary: "New messages in the caller's conversations",
    access: ROLES,
    query: SinceQuery,
    reply: MessagesReply,
    async handle({ user, query }) {
      const { changes, timestamp, hasMore } = await pull(services, user, query, [messageSource]);
      return { messages: changes.messages?.updated ?? [], timestamp, hasMore };
    },
  });
}

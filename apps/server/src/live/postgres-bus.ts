import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@field-service/domain';
import pg from 'pg';
import { chunksOf } from '../database/chunks.ts';
import { type Bus, createLocalBus } from './bus.ts';

const CHANNEL = 'field_service';
/** A notification's payload must stay under 8,000 bytes. */
const NOTICES_PER_PAYLOAD = 60;

/** Carries notices between the processes that share a database. One that is lost only delays a phone's next pass. */
export async function openPostgresBus(connectionString: string): Promise<Bus> {
  const local = createLocalBus();
  let client: pg.Client | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const listener = new pg.Client({ connectionString, keepAlive: true });
    listener.on('error', () => {});
    listener.on('notification', ({ payload, processId }) => {
      if (processId !== ownProcess) local.publish(JSON.parse(payload ?? '[]'));
    });
    await listener.connect();
    const { rows } = await listener.query('select pg_backend_pid() as pid');
    const ownProcess: number = rows[0].pid;
    await listener.query(`listen ${CHANNEL}`);
    listener.on('end', () => void listenAgain());
    client = listener;
    if (closed) await listener.end();
  }

  async function listenAgain(): Promise<void> {
    client = undefined;
    while (!closed && !client) {
      await sleep(SECOND, null, { ref: false });
      if (!closed) await listen().catch(() => {});
    }
    // Whatever was said meanwhile went unheard.
    local.publish([{ audience: 'everyone', topic: 'access' }]);
  }

  await listen();
  let sending: Promise<unknown> = Promise.resolve();
  return {
    subscribe: local.subscribe,
    publish(notices) {
      local.publish(notices);
      const payloads = [...chunksOf(notices, NOTICES_PER_PAYLOAD)].map((chunk) => JSON.stringify(chunk));
      sending = sending
        .then(() =>
          client?.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads]),
        )
        .catch(() => {});
    },
    async close() {
      closed = true;
      await local.close();
      await sending;
      await client?.end();
    },
  };
}

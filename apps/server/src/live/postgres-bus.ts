import { chunksOf } from '../database/chunks.ts';
import { keepConnection } from '../database/postgres-connection.ts';
import { type Bus, createLocalBus, type Notice } from './bus.ts';

const CHANNEL = 'field_service';
/** A notification's payload must stay under 8,000 bytes. */
const NOTICES_PER_PAYLOAD = 60;

/** Makes every process and phone look again, after a spell in which this one could neither hear nor be heard. */
const CATCH_UP: Notice[] = [
  { audience: 'everyone', topic: 'access' },
  { audience: 'everyone', topic: 'time_zone' },
];

/** Carries notices between the processes that share a database. One that is lost only delays a phone's next pass. */
export async function openPostgresBus(address: string): Promise<Bus> {
  const local = createLocalBus();
  const connection = await keepConnection(
    address,
    async (client) => {
      const { rows } = await client.query('select pg_backend_pid() as pid');
      client.on('notification', ({ payload, processId }) => {
        if (processId !== rows[0].pid) local.publish(JSON.parse(payload ?? '[]'));
      });
      await client.query(`listen ${CHANNEL}`);
    },
    () => publish(CATCH_UP),
  );

  function publish(notices: Notice[]): void {
    local.publish(notices);
    const payloads = [...chunksOf(notices, NOTICES_PER_PAYLOAD)].map((chunk) => JSON.stringify(chunk));
    connection.send('select pg_notify($1, payload) from unnest($2::text[]) as payload', [CHANNEL, payloads]);
  }

  return {
    subscribe: local.subscribe,
    publish,
    async close() {
      await local.close();
      await connection.close();
    },
  };
}

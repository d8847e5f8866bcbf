import { existsSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { createTestStorage, startTestServer } from '@field-service/server/testing';
import { createManualClock } from '../support/manual-clock.ts';
import { type Account, createAccount } from './account.ts';
import { createLedger } from './ledger.ts';
import { createNetwork, type Send } from './network.ts';

/** Stands between the network and the server, to break a promise on purpose. */
export type Tamper = (send: Send) => Send;

export type World = Awaited<ReturnType<typeof createWorld>>;

const IN_MEMORY = '/dev/shm';
/** A step that leads to more requests than this is a loop. */
const MOST_REQUESTS = 2000;

/** WatermelonDB starts each queued writer from a real timer, so an app may be busy with nothing in flight. */
const isWriting = (account: Account): boolean =>
  account.isRunning() && (account.phone?.store.database._workQueue._queue.length ?? 0) > 0;

/** Two technicians, each with a phone of their own and a third that they share, and two supervisors. */
export async function createWorld(note: (event: string) => void, tamper: Tamper = (send) => send) {
  const clock = createManualClock(Date.UTC(2027, 0, 6));
  const storage = await createTestStorage({ parent: existsSync(IN_MEMORY) ? IN_MEMORY : undefined });
  const start = () => startTestServer(storage.environment, clock.now);
  let server = await start();
  const faults: string[] = [];

  const send: Send = async ({ method, url, headers, body: payload }) => {
    const reply = await server.app.inject({ method: method as 'GET', url, headers, payload });
    if (reply.statusCode >= 500) faults.push(`${method} ${url} failed: ${reply.body}`);
    return { status: reply.statusCode, type: String(reply.headers['content-type']), body: reply.rawPayload };
  };
  const network = createNetwork(tamper(send));

  await server.publish('amc');
  const outlets = [await server.addOutlet(), await server.addOutlet({ region: 'South', lat: 8 })] as const;
  const asha = await server.addUser('technician', { name: 'Asha' });
  const bala = await server.addUser('technician', { name: 'Bala', regions: ['North', 'South'] });
  const north = await server.addUser('supervisor');
  const both = await server.addUser('supervisor', { regions: ['North', 'South'] });
  const accounts: Account[] = [];
  for (const [name, { user }] of Object.entries({ asha, ashaShared: asha, bala, balaShared: bala, north, both }))
    accounts.push(createAccount(name, await server.signIn(user), clock, network, note));
  const shared = accounts.filter(({ name }) => name.endsWith('Shared')) as [Account, Account];

  const world = {
    clock,
    network,
    storage,
    accounts,
    outlets,
    faults,
    note,
    technicians: [asha, bala],
    /** The supervisor whose regions change. */
    north: accounts.find(({ name }) => name === 'north') as Account,
    ops: await server.addUser('ops'),
    /** The shared phone's accounts, the one that is signed in first. */
    shared,
    /** In the order of their making, since the server's ids are random. */
    jobIds: [await server.addJob(asha, outlets[0]), await server.addJob(bala, outlets[1])],
    ledger: createLedger(),
    backup: null as string | null,
    restored: false,
    get server() {
      return server;
    },

    async asOps(url: string, body: object, method = 'POST'): Promise<number> {
      const headers = { authorization: `Bearer ${world.ops.token}`, 'content-type': 'application/json' };
      return (await send({ method, url, headers, body: JSON.stringify(body) })).status;
    },

    /** Lets everything happen that can without time passing. */
    async settle(): Promise<void> {
      for (let requests = 0; requests < MOST_REQUESTS; requests++) {
        do await setImmediate();
        while (accounts.some(isWriting));
        const killed = accounts.find((account) => account.phone && !account.isRunning());
        if (killed) await killed.launch();
        else if (!(await network.deliverNext())) return;
      }
      throw new Error('The phones never stop sending.');
    },

    async restart(meanwhile?: () => Promise<unknown>): Promise<void> {
      network.cutConnections();
      await server.close();
      await meanwhile?.();
      server = await start();
    },

    async [Symbol.asyncDispose](): Promise<void> {
      for (const account of accounts) await account.close();
      await server.close();
      await storage.remove();
    },
  };
  for (const account of accounts) if (account !== shared[1]) await account.launch();
  await world.settle();
  return world;
}

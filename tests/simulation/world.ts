import { existsSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import type { Session } from '@field-service/domain';
import { createTestStorage, startTestServer, type TestServer } from '@field-service/server/testing';
import { createManualClock } from '../support/manual-clock.ts';
import { type Account, createAccount } from './account.ts';
import { watchReplies } from './checks/replies.ts';
import { FIRST_DAY, foundCompany } from './company.ts';
import { createLedger } from './ledger.ts';
import { createNetwork, type Send } from './network.ts';
import { allowPauses } from './pauses.ts';
import { attendToSession } from './sessions.ts';
import { createWitness } from './witness.ts';

/** Stands between the network and the server, to break a promise on purpose or to listen. */
export type Tamper = (send: Send) => Send;

export type World = Awaited<ReturnType<typeof createWorld>>;

const IN_MEMORY = '/dev/shm';
/** A step that leads to more moves than this is a loop. */
const MOST_MOVES = 5000;

/** WatermelonDB starts each queued writer from a real timer, so an app may be busy with nothing in flight. */
const isWriting = (account: Account): boolean =>
  account.isRunning() && (account.phone?.store.database._workQueue._queue.length ?? 0) > 0;

/** Two technicians, each with a phone of their own and a third that they share, and two supervisors. */
export async function createWorld(note: (event: string) => void, tamper: Tamper = (send) => send) {
  const clock = createManualClock(Date.parse(FIRST_DAY));
  const storage = await createTestStorage({ parent: existsSync(IN_MEMORY) ? IN_MEMORY : undefined });
  async function start(): Promise<TestServer> {
    const started = await startTestServer({ ...storage.environment, TIME_ZONE: 'UTC' }, clock.now);
    // Scheduled work runs on real timers. It has run once by now, and a plan's steps call for it again.
    await started.background.stop();
    allowPauses(started);
    return started;
  }
  let server = await start();
  const faults: string[] = [];
  const witness = createWitness();

  const inject: Send = async ({ method, url, headers, body: payload }) => {
    const reply = await server.app.inject({ method: method as 'GET', url, headers, payload });
    if (reply.statusCode >= 500) faults.push(`${method} ${url} failed: ${reply.body}`);
    return { status: reply.statusCode, type: String(reply.headers['content-type']), body: reply.rawPayload };
  };
  const send = watchReplies(inject, () => server, { faults, outOfRegion: witness.outOfRegion });
  const network = createNetwork(tamper(send), note);

  const { asha, bala, north, both, ops, regionIds } = await foundCompany(server);
  const accounts: Account[] = [];
  for (const [name, { user }] of Object.entries({ asha, ashaShared: asha, bala, balaShared: bala, north, both }))
    accounts.push(createAccount(name, await server.signIn(user), clock, network, note));
  const shared = accounts.filter(({ name }) => name.endsWith('Shared')) as [Account, Account];
  const seen = { jobs: new Set<string>(), outlets: new Set<string>(), equipment: new Set<string>() };

  const world = {
    clock,
    network,
    storage,
    accounts,
    regionIds,
    /** What went wrong on the way, for the checks at the end to report. */
    faults,
    note,
    witness,
    technicians: [asha, bala] as Session[],
    staff: [north, both, asha, bala] as Session[],
    ops,
    /** The shared phone's two accounts. */
    shared,
    ledger: createLedger(),
    /** The number of the step being taken. */
    serial: 0,
    backup: null as string | null,
    restored: false,
    /** Whether a restore has undone a change to a user's regions, or to an outlet's. */
    regionsLost: false,
    get server() {
      return server;
    },

    /** The server's rows in the order in which they first appeared, since their ids are random. */
    async list<Name extends keyof typeof seen>(table: Name) {
      const rows = await server.services.db.selectFrom(table).selectAll().orderBy('seq').execute();
      for (const { id } of rows) seen[table].add(id);
      return [...seen[table]].flatMap((id) => rows.find((row) => row.id === id) ?? []);
    },

    /** Operations send nothing malformed, so such a reply means that the simulation is out of step with the API. */
    async asOps(url: string, body?: object, method = 'POST'): Promise<void> {
      const headers = {
        authorization: `Bearer ${world.ops.token}`,
        ...(body && { 'content-type': 'application/json' }),
      };
      const answer = await send({ method, url, headers, body: JSON.stringify(body) });
      if ([400, 401, 403].includes(answer.status)) faults.push(`${method} ${url} was refused: ${answer.body}`);
    },

    /** Lets everything happen that can without time passing, or stops after that many moves of the network. */
    async settle(moves = Infinity): Promise<void> {
      for (let moved = 0; moved < MOST_MOVES; ) {
        do await setImmediate();
        while (accounts.some(isWriting));
        let attended = false;
        for (const account of accounts) attended ||= await attendToSession(world, account);
        if (!attended && (moved >= moves || !(await network.moveNext()))) return;
        if (!attended) moved += 1;
      }
      throw new Error('The phones never stop sending.');
    },

    async restart(meanwhile?: () => Promise<unknown>): Promise<void> {
      network.cutConnections();
      await world.settle(0);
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

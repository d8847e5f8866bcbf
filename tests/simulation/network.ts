import { withPauses } from './pauses.ts';
import type { Fate } from './plan.ts';

export type Call = { method: string; url: string; headers: Record<string, string>; body: string | Buffer | undefined };
export type Answer = { status: number; type: string; body: string | Buffer };
export type Send = (call: Call) => Promise<Answer>;

/** Who sends a request and what becomes of it. `depth` chooses how far it gets if it stalls. */
export type Journey = { sender: string; fate: Fate; depth: number };

/** The next part of one request's journey. */
type Leg = () => Promise<unknown>;

const SERVER_FAULT: Answer = {
  status: 500,
  type: 'application/json',
  body: '{"error":"server_fault","message":"The server failed. Try again."}',
};
const LOGIN_PAGE: Answer = { status: 200, type: 'text/html', body: '<html>Sign in to this Wi-Fi</html>' };

/** About how many times a pull reads the database. Other requests do so once or twice before they write. */
const READS_OF_A_PULL = 18;

export type Network = ReturnType<typeof createNetwork>;

/**
 * Requests wait until the simulation moves them on. Several can be inside the server, but only one moves at a time,
 * which is what makes a run repeatable. `note` hears when one is halted.
 */
export function createNetwork(send: Send, note: (event: string) => void) {
  const justSent: { sender: string; leg: Leg }[] = [];
  const waiting: Leg[] = [];
  const heldUp: Leg[] = [];
  const open = new Set<() => void>();
  let serverStarts = 0;

  /** Runs a request until it ends, or until `queueAfter` names a queue in which the rest of it waits after that read. */
  function runInLegs(request: Leg, queueAfter: (read: number) => Leg[] | undefined): Promise<void> {
    const startedUnder = serverStarts;
    let leg = Promise.withResolvers<void>();
    let halt: PromiseWithResolvers<void> | undefined;
    let reads = 0;
    async function resume(): Promise<void> {
      if (startedUnder !== serverStarts) return;
      leg = Promise.withResolvers();
      halt?.resolve();
      halt = undefined;
      await leg.promise;
    }
    function pause(): Promise<void> | undefined {
      const queue = halt ? undefined : queueAfter(reads++);
      if (queue) {
        note(queue === heldUp ? 'stalledInServer' : 'overtakenInServer');
        halt = Promise.withResolvers();
        queue.push(resume);
        leg.resolve();
      }
      return halt?.promise;
    }
    withPauses(pause, request).then(
      () => leg.resolve(),
      (error) => leg.reject(error),
    );
    return leg.promise;
  }

  function fetch(url: string, init: RequestInit, { sender, fate, depth }: Journey): Promise<Response> {
    const { promise, resolve, reject } = Promise.withResolvers<Response>();
    const body = init.body instanceof Uint8Array ? Buffer.from(init.body) : (init.body as string | undefined);
    const deliver = () => send({ method: init.method ?? 'GET', url, headers: { ...(init.headers as object) }, body });
    const cut = (): void => {
      open.delete(cut);
      reject(new TypeError('fetch failed'));
    };
    const reply = ({ status, type, body }: Answer): void => {
      open.delete(cut);
      resolve(new Response(body, { status, headers: { 'content-type': type } }));
    };
    const answer = () => deliver().then(reply);
    const stallsAt = depth % (url.startsWith('/sync/pull') ? READS_OF_A_PULL : 2);
    const fates: Record<Fate, Leg> = {
      delivered: () => runInLegs(answer, () => (network.overlapping && waiting.length > 0 ? waiting : undefined)),
      stalls: () => runInLegs(answer, (read) => (read === stallsAt ? heldUp : undefined)),
      dropped: async () => cut(),
      replyLost: () => deliver().then(cut),
      twiceAtOnce: () => Promise.all([deliver(), deliver()]).then(([, second]) => reply(second)),
      repeatedLater: () => answer().then(() => heldUp.push(deliver)),
      late: () => fates.dropped().then(() => heldUp.push(deliver)),
      slowRequest: async () => heldUp.push(fates.delivered),
      slowReply: () => deliver().then((given) => heldUp.push(async () => reply(given))),
      failsBefore: async () => reply(SERVER_FAULT),
      failsAfter: () => deliver().then(() => reply(SERVER_FAULT)),
      loginPage: async () => reply(LOGIN_PAGE),
    };
    open.add(cut);
    init.signal?.addEventListener('abort', cut);
    justSent.push({ sender, leg: fates[fate] });
    return promise;
  }

  const network = {
    /** While set, a request in the server gives way to the others after each of its reads. */
    overlapping: false,
    fetch,
    /** Resolves to whether anything was waiting. */
    async moveNext(): Promise<boolean> {
      // Which of two busy phones sends first depends on real timers.
      justSent.sort((one, other) => one.sender.localeCompare(other.sender));
      waiting.push(...justSent.splice(0).map(({ leg }) => leg));
      const next = waiting.shift();
      await next?.();
      return next !== undefined;
    },
    release: (choice: number) => void waiting.push(...heldUp.splice(choice % heldUp.length, 1)),
    releaseAll: () => void waiting.push(...heldUp.splice(0).reverse()),
    /** Requests inside the server end with it. Those on their way may still arrive, but nobody hears their replies. */
    cutConnections(): void {
      serverStarts += 1;
      for (const cut of open) cut();
    },
  };
  return network;
}

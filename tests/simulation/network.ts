import type { Fate } from './plan.ts';

export type Call = { method: string; url: string; headers: Record<string, string>; body: string | Buffer | undefined };
export type Answer = { status: number; type: string; body: string | Buffer };
export type Send = (call: Call) => Promise<Answer>;

const SERVER_FAULT: Answer = {
  status: 500,
  type: 'application/json',
  body: '{"error":"server_fault","message":"The server failed. Try again."}',
};
const LOGIN_PAGE: Answer = { status: 200, type: 'text/html', body: '<html>Sign in to this Wi-Fi</html>' };

export type Network = ReturnType<typeof createNetwork>;

/** Requests wait until the simulation delivers them, one at a time, which is what makes a run repeatable. */
export function createNetwork(send: Send) {
  const waiting: (() => Promise<unknown>)[] = [];
  const heldUp: (() => Promise<unknown>)[] = [];
  const open = new Set<() => void>();

  function fetch(url: string, init: RequestInit, fate: Fate): Promise<Response> {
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
    const fates: Record<Fate, () => Promise<unknown>> = {
      delivered: () => deliver().then(reply),
      dropped: async () => cut(),
      replyLost: () => deliver().then(cut),
      twiceAtOnce: () => Promise.all([deliver(), deliver()]).then(([, second]) => reply(second)),
      repeatedLater: () => fates.delivered().then(() => heldUp.push(deliver)),
      late: () => fates.dropped().then(() => heldUp.push(deliver)),
      slowRequest: async () => heldUp.push(fates.delivered),
      slowReply: () => deliver().then((answer) => heldUp.push(async () => reply(answer))),
      failsBefore: async () => reply(SERVER_FAULT),
      failsAfter: () => deliver().then(() => reply(SERVER_FAULT)),
      loginPage: async () => reply(LOGIN_PAGE),
    };
    open.add(cut);
    init.signal?.addEventListener('abort', cut);
    waiting.push(fates[fate]);
    return promise;
  }

  return {
    fetch,
    /** Resolves to whether anything was waiting. */
    async deliverNext(): Promise<boolean> {
      const next = waiting.shift();
      await next?.();
      return next !== undefined;
    },
    release: (choice: number) => void waiting.push(...heldUp.splice(choice % heldUp.length, 1)),
    releaseAll: () => void waiting.push(...heldUp.splice(0).reverse()),
    /** Requests that are held up may still arrive, but nobody hears their replies. */
    cutConnections(): void {
      for (const cut of open) cut();
    },
  };
}

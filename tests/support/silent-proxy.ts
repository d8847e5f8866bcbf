import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands before a PostgreSQL on loopback, and can drop bytes without a word, as a firewall or a failover does. */
export async function useSilentProxy(address: string) {
  const target = new URL(address);
  const links: { near: Socket; far: Socket; silent: boolean }[] = [];
  const greetings: string[] = [];
  let silent = false;
  let lastWords: string | undefined;

  function goSilent(): void {
    silent = true;
    lastWords = undefined;
    for (const link of links) link.silent = true;
  }

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ port: Number(target.port), host: target.hostname, allowHalfOpen: true });
    const link = { near, far, silent };
    links.push(link);
    near.once('data', (bytes) => greetings.push(String(bytes)));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      from.setNoDelay();
      from.on('data', (bytes) => {
        if (lastWords && bytes.includes(lastWords)) goSilent();
        if (!link.silent) to.write(bytes);
      });
      for (const event of ['end', 'error']) from.on(event, () => link.silent || to.end());
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    for (const { near, far } of links) for (const socket of [near, far]) socket.destroy();
    server.close();
  });

  return {
    address: Object.assign(new URL(address), { port: (server.address() as AddressInfo).port }).href,
    /** The first bytes of each connection. */
    greetings,
    isSilent: () => silent,
    /** From the first bytes that hold this text, every connection is silent for good. */
    goSilentAt(text: string): void {
      lastWords = text;
    },
    /** Only new connections get through again. */
    mend(): void {
      silent = false;
    },
  };
}

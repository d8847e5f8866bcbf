import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export type LinkShape = { downBitsPerS: number; upBitsPerS: number; roundTripMs: number; cutEveryMs?: number };

const PACKET_BYTES = 1400;

/** One direction of a link, which all its connections share. */
function createLane(bitsPerS: number, delayMs: number) {
  let queue: { sentAt: number; bytes: number; arrive(): void }[] = [];
  let freeAt = 0;
  let timer: NodeJS.Timeout | undefined;
  function deliver(): void {
    while (queue[0] && queue[0].sentAt + delayMs <= performance.now()) {
      lane.bytes += queue[0].bytes;
      queue.shift()?.arrive();
    }
    timer = queue[0] && setTimeout(deliver, Math.max(0, queue[0].sentAt + delayMs - performance.now()));
  }
  const lane = {
    /** All that has left the sender, whether or not it arrived. */
    bytes: 0,
    send(bytes: number, arrive: () => void): void {
      freeAt = Math.max(freeAt, performance.now()) + (bytes * 8000) / bitsPerS;
      queue.push({ sentAt: freeAt, bytes, arrive });
      if (!timer) deliver();
    },
    cut(): void {
      for (const { sentAt, bytes } of queue) if (sentAt <= performance.now()) lane.bytes += bytes;
      queue = [];
      freeAt = 0;
    },
  };
  return lane;
}

/** A TCP proxy on loopback that behaves as a slow mobile link. */
export async function openLink(target: string, { downBitsPerS, upBitsPerS, roundTripMs, cutEveryMs }: LinkShape) {
  const up = createLane(upBitsPerS, roundTripMs / 2);
  const down = createLane(downBitsPerS, roundTripMs / 2);
  const sockets = new Set<Socket>();
  function carry(from: Socket, lane: typeof up, to: Socket): void {
    from.on('data', (data: Buffer) => {
      for (let start = 0; start < data.length; start += PACKET_BYTES) {
        const packet = data.subarray(start, start + PACKET_BYTES);
        lane.send(packet.length, () => to.write(packet));
      }
    });
  }
  const proxy = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: '127.0.0.1', port: Number(new URL(target).port), noDelay: true });
    for (const [from, lane, to] of [
      [near, up, far],
      [far, down, near],
    ] as const) {
      sockets.add(from.on('error', () => {}));
      from.on('close', () => sockets.delete(from) && lane.send(0, () => to.end()));
    }
    carry(far, down, near);
    // TCP's handshake.
    setTimeout(() => carry(near, up, far), roundTripMs);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  function cut(): void {
    link.cuts += 1;
    for (const socket of sockets) socket.destroy();
    up.cut();
    down.cut();
  }
  const cutter = cutEveryMs ? setInterval(cut, cutEveryMs) : undefined;
  const link = {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    up,
    down,
    cuts: 0,
    [Symbol.dispose](): void {
      clearInterval(cutter);
      cut();
      proxy.close();
    },
  };
  return link;
}

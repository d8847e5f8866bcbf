// Takes in request bodies so that no number of them can use up the server's memory, and a slow one holds up no other.
import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { LIMITS, showBytes, showCount } from '@field-service/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type Budget, createBudget, outsizeWork } from '../budget.ts';
import { Refusal } from '../refusal.ts';
import { countJsonValues } from './json-size.ts';
import { openScratchFile } from './scratch-files.ts';

/** A body up to this size costs little more than its connection does, and never waits. */
const SMALL_BYTES = LIMITS.signInBytes;
/** Bodies that are arriving or waiting share this much memory, and the rest lie on disk. */
const WAITING_BYTES = 32 * 1024 * 1024;

const tooLarge = (limit: number): Refusal =>
  new Refusal(413, 'too_large', `This request takes at most ${showBytes(limit)}.`);

export const cutOff = (): Refusal => new Refusal(400, 'invalid', 'The request was cut off.');

/** Checks each chunk of a JSON body. Parsed, a text of tiny values takes thirty times its size. */
function limitValues(limit: number): (chunk: Buffer) => void {
  const most = Math.ceil(limit / 2 ** 20) * LIMITS.jsonValuesPerMb;
  const count = countJsonValues();
  return (chunk) => {
    if (count(chunk) > most)
      throw new Refusal(413, 'too_large', `This request takes at most ${showCount(most)} values.`);
  };
}

/** Resolves once the reply has gone or the connection has closed, and the route's work has ended too. */
async function whenOver(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { socket } = request.raw;
  await new Promise<void>((resolve) => {
    const over = (): void => {
      socket.off('close', over);
      resolve();
    };
    if (socket.destroyed) return resolve();
    socket.once('close', over);
    reply.raw.once('close', over);
  });
  await request.work?.catch(() => {});
}

/** A large body is first received whole, at the sender's pace. Only then does it wait for its turn to be worked on. */
export function takeBodiesInTurn(app: FastifyInstance, scratchFolder: string): void {
  let waitingBytes = 0;
  // Apart, so that phones never queue behind a document or an import, nor records behind photos.
  const turns = {
    json: createBudget(LIMITS.pushBytes + 1024 * 1024),
    media: createBudget(3 * LIMITS.mediaBytes),
    office: createBudget(LIMITS.mediaBytes),
  };
  const turnFor = (limit: number): Budget =>
    limit > LIMITS.mediaBytes ? turns.office : limit === LIMITS.mediaBytes ? turns.media : turns.json;

  /** Whatever it adds to `held` must stay until the request is over. */
  async function receive(payload: Readable, limit: number, held: AsyncDisposableStack): Promise<Readable> {
    const turn = turnFor(limit);
    const checkValues = turn === turns.json ? limitValues(limit) : undefined;
    const chunks: Buffer[] = [];
    let file: FileHandle | undefined;
    let [size, inMemory] = [0, 0];
    try {
      for await (const chunk of payload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        size += chunk.length;
        if (size > limit) throw tooLarge(limit);
        checkValues?.(chunk);
        if (file || waitingBytes + chunk.length > WAITING_BYTES) {
          file ??= held.use(await openScratchFile(scratchFolder));
          await file.appendFile(chunk);
        } else {
          chunks.push(chunk);
          inMemory += chunk.length;
          waitingBytes += chunk.length;
        }
      }
      held.use(await (size > LIMITS.mediaBytes ? outsizeWork : turn).take(size));
    } finally {
      waitingBytes -= inMemory;
    }
    async function* replay(): AsyncGenerator<Buffer> {
      yield* chunks.splice(0);
      if (file) yield* file.createReadStream({ start: 0, highWaterMark: 1024 * 1024 });
    }
    return Readable.from(replay(), { objectMode: false });
  }

  app.addHook('preParsing', async (request, reply, payload) => {
    const { 'content-length': length = 0, 'transfer-encoding': encoding } = request.headers;
    const limit = request.routeOptions.bodyLimit as number;
    if (Number(length) > limit) throw tooLarge(limit);
    if (request.is404 || (!encoding && Number(length) <= SMALL_BYTES)) return payload;

    await using held = new AsyncDisposableStack();
    const body = await receive(payload, limit, held).catch((error: unknown) => {
      // The rest is thrown away, so that the sender gets to read the reply.
      payload.resume();
      throw request.raw.readableAborted ? cutOff() : error;
    });
    if (request.raw.socket.destroyed) throw cutOff();
    const kept = held.move();
    whenOver(request, reply)
      .then(() => kept.disposeAsync())
      .catch((err: unknown) => request.log.error({ err }, 'a request body could not be let go'));
    return body;
  });
}

import type { FastifyError, FastifyInstance } from 'fastify';
import { Refusal } from '../refusal.ts';

const CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

/** SQLITE_FULL, and SQLITE_IOERR_SHMSIZE: no room for the `-shm` file. */
const SQLITE_FULL = [13, 4874];
const POSTGRES_DISK_FULL = '53100';

export function isDiskFull(error: unknown): boolean {
  const { code = '', errcode = 0 } = (error ?? {}) as { code?: string; errcode?: number };
  return SQLITE_FULL.includes(errcode) || ['ENOSPC', 'EDQUOT', POSTGRES_DISK_FULL].includes(code);
}

/** Waits for a step that a full disk may put off, and says whether it was done. */
export const unlessDiskFull = (step: Promise<unknown>): Promise<boolean> =>
  step.then(
    () => true,
    (error: unknown) => (isDiskFull(error) ? false : Promise.reject(error)),
  );

/** Every failure leaves as `{error, message}`, and a fault of the server shows nothing of its insides. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    if (error instanceof Refusal)
      return reply.status(error.status).send({ ...error.detail, error: error.code, message: error.message });
    const status = error.statusCode ?? 500;
    if (status < 500) return reply.status(status).send({ error: CODES[status] ?? 'invalid', message: error.message });
    request.log.error({ err: error }, 'request failed');
    if (isDiskFull(error)) {
      return reply
        .status(507)
        .send({ error: 'server_full', message: "The server's disk is full. Try again once space has been freed." });
    }
    return reply.status(500).send({ error: 'server_fault', message: 'The server failed. Try again.' });
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.status(404).send({ error: 'not_found', message: 'There is no such route.' }),
  );
}

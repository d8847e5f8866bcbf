import { MINUTE, SECOND, UploadProgress, UploadUrlsReply } from '@field-service/domain';
import { call } from '../api/http.ts';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalFile } from '../store/schema.ts';
import { selectIds } from '../store/store.ts';

/** The waits after a first, second and third failure. After the fourth, the file is marked failed. */
const BACKOFF_MS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE] as const;

/** Few, so that a voice clip or a submitted job soon gets ahead of a long backlog. */
const FILES_PER_TURN = 8;

/** Trying again cannot mend these. */
const FINAL = new Set(['file_missing', 'hash_mismatch']);

type Ticket = UploadProgress & { url: string };

export type Uploader = {
  /** Uploads until nothing is due; resolves with whether any file was finished. */
  run(): Promise<boolean>;
  /** Milliseconds until a waiting file is due, or null if none waits. */
  getWait(): Promise<number | null>;
  stop(): Promise<void>;
};

/** The server must know a file's row before it takes the file. */
const WAITING = `from files join media_items on media_items.id = files.id left join jobs on jobs.id = media_items.jobId
  where files.uploadState = 'pending' and media_items._status = 'synced'`;

export function createUploader(device: Device): Uploader {
  const { store, connection, status, pace, platform } = device;
  const { clock } = platform;
  let running: Promise<boolean> | null = null;
  let stopped = false;
  const canGoOn = (): boolean => !stopped && status.get().online;

  /** A try set further ahead than any backoff was set by a clock that has since been put back. */
  const getDue = (): Promise<LocalFile[]> =>
    store.select<LocalFile>(
      `select files.* ${WAITING} and (nextTryAt <= ? or nextTryAt > ?)
       order by unlisted, conversationId is null, jobs.status is 'draft', capturedAt limit ${FILES_PER_TURN}`,
      clock.now(),
      clock.now() + BACKOFF_MS[2],
    );

  async function getTickets(files: LocalFile[]): Promise<Map<string, Ticket>> {
    const { uploads } = await call(connection, '/media/upload-urls', UploadUrlsReply, {
      json: { ids: files.map((file) => file.id) },
    });
    return new Map(uploads.map((upload) => [upload.id, upload]));
  }

  async function noteFailure(file: LocalFile, failure: Failure, progressed: boolean): Promise<void> {
    // Time offline or signed out is not the file's fault.
    if (!canGoOn() || failure.status === 401) return;
    await store.write(async (edits) => {
      const current = await store.get('files', file.id);
      if (!current) return;
      const final = FINAL.has(failure.code);
      if (final && current.unlisted) return edits.remove('files', file.id);
      const wait = final ? undefined : progressed ? 0 : BACKOFF_MS[current.failures];
      const failures = progressed ? 0 : current.failures + 1;
      edits.patch('files', file.id, {
        failures,
        problem: failure.code,
        uploadState: wait === undefined ? 'failed' : 'pending',
        nextTryAt: clock.now() + (wait ?? 0),
      });
    });
  }

  /** Sends parts until the ticket says that the file is stored, keeping the ticket up to date. */
  async function sendParts(file: LocalFile, ticket: Ticket): Promise<void> {
    const bytes = ticket.stored ? new Uint8Array() : await platform.files.read(file.name);
    if (!ticket.stored && bytes?.length !== file.sizeBytes)
      throw new Failure('file_missing', 'The file is no longer on this phone.');
    let renewed = false;
    while (bytes && !ticket.stored && canGoOn()) {
      status.update({ upload: { id: file.id, sentBytes: ticket.offset, sizeBytes: file.sizeBytes } });
      const part = bytes.slice(ticket.offset, ticket.offset + pace.upload.size);
      const started = clock.now();
      try {
        Object.assign(
          ticket,
          await call(connection, `${ticket.url}&offset=${ticket.offset}`, UploadProgress, {
            method: 'PUT',
            bytes: part,
          }),
        );
        pace.upload.succeeded(part.length, clock.now() - started);
        renewed = false;
      } catch (error) {
        if (asFailure(error).status !== 403 || renewed) throw error;
        Object.assign(ticket, (await getTickets([file])).get(file.id));
        renewed = true;
      }
    }
  }

  async function upload(file: LocalFile, ticket: Ticket | undefined): Promise<boolean> {
    const from = ticket?.offset ?? 0;
    try {
      if (!ticket) throw new Failure('not_declared', 'The server does not know this file.');
      await sendParts(file, ticket);
    } catch (error) {
      const failure = asFailure(error);
      if (failure.code === 'unreachable' || failure.status === 413) pace.upload.failed();
      await noteFailure(file, failure, (ticket?.offset ?? 0) > from);
      return false;
    }
    if (ticket.stored && file.absent) await store.write((edits) => edits.remove('files', file.id));
    else if (ticket.stored)
      await store.write((edits) =>
        edits.patch('files', file.id, { uploadState: 'uploaded', failures: 0, problem: null }),
      );
    return ticket.stored;
  }

  async function runAll(): Promise<boolean> {
    let finishedAny = false;
    for (let due = await getDue(); due.length > 0 && canGoOn(); due = await getDue()) {
      const tickets = await getTickets(due).catch(asFailure);
      if (tickets instanceof Failure) {
        for (const file of due) await noteFailure(file, tickets, false);
        break;
      }
      for (const file of due) finishedAny = (canGoOn() && (await upload(file, tickets.get(file.id)))) || finishedAny;
    }
    return finishedAny;
  }

  return {
    run() {
      running ??= runAll().finally(() => {
        running = null;
        status.update({ upload: null });
      });
      return running;
    },
    async getWait() {
      const [next] = await store.select<{ at: number | null }>(`select min(nextTryAt) as at ${WAITING}`);
      return typeof next?.at === 'number' ? Math.max(0, next.at - clock.now()) : null;
    },
    async stop() {
      stopped = true;
      await running?.catch(() => {});
    },
  };
}

/** Makes every unsent file due now. `afresh` starts the backoff over, and tries refused messages again; without it a failed file gets one try. */
export function reviveUploads({ store }: Device, afresh: boolean): Promise<void> {
  return store.write(async (edits) => {
    for (const { id, failures } of await store.select<LocalFile>(
      "select * from files where uploadState in ('pending', 'failed') and (failures > 0 or problem is not null)",
    )) {
      edits.patch('files', id, { uploadState: 'pending', nextTryAt: 0, failures: afresh ? 0 : failures });
    }
    for (const id of afresh
      ? await selectIds(store, 'select id from messages where position is null and problem is not null')
      : [])
      edits.patch('messages', id, { problem: null });
  });
}

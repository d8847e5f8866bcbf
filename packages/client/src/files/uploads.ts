import { MINUTE, SECOND } from '@field-service/domain';
import { asFailure, Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { LocalFile } from '../store/schema.ts';
import { getTickets, sendParts, sendTogether, type Ticket } from './transfer.ts';

/** The waits after a first, second and third failure. After the fourth, the file is marked failed. */
const BACKOFF_MS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE] as const;

/** Few, so that a voice clip or a submitted job soon gets ahead of a long backlog. */
const FILES_PER_TURN = 8;

/** Trying again cannot mend these. The app makes only files that the server takes, so a refused one is damaged. */
const FINAL_PROBLEMS = new Map([
  ['file_missing', 'file_missing'],
  ['hash_mismatch', 'hash_mismatch'],
  ['wrong_content', 'hash_mismatch'],
  ['too_many_pixels', 'hash_mismatch'],
]);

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
  const { store, status, pace, platform } = device;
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

  /** After a restore, a phone offers every file that it has a row for, also those that another device discarded. */
  async function isListed(id: string): Promise<boolean> {
    const found = await store.select(
      `select 1 from answers where instr(value, ?1) union all select 1 from material_submissions where photoId = ?1
       union all select 1 from messages where voiceId = ?1`,
      id,
    );
    return found.length > 0;
  }

  async function noteFailure(file: LocalFile, failure: Failure, progressed: boolean): Promise<void> {
    // Time offline or signed out is not the file's fault.
    if (!canGoOn() || failure.status === 401) return;
    await store.write(async (edits) => {
      const current = await store.get('files', file.id);
      if (!current) return;
      const final = FINAL_PROBLEMS.get(failure.code);
      if (final && (current.unlisted || (current.absent && !(await isListed(file.id)))))
        return edits.remove('files', file.id);
      // The server clears a file that nothing has named for months. The next push declares it again.
      if (failure.code === 'not_declared') edits.patch('media_items', file.id, {});
      const wait = final ? undefined : progressed ? 0 : BACKOFF_MS[current.failures];
      const failures = progressed ? 0 : current.failures + 1;
      edits.patch('files', file.id, {
        failures,
        problem: final ?? failure.code,
        uploadState: wait === undefined ? 'failed' : 'pending',
        nextTryAt: clock.now() + (wait ?? 0),
      });
    });
  }

  async function upload(file: LocalFile, ticket: Ticket | undefined): Promise<boolean> {
    const from = ticket?.offset ?? 0;
    try {
      if (!ticket) throw new Failure('not_declared', 'The server does not know this file.');
      await sendParts(device, file, ticket, canGoOn);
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
      const tickets = await getTickets(device, due).catch(asFailure);
      if (tickets instanceof Failure) {
        for (const file of due) await noteFailure(file, tickets, false);
        break;
      }
      for (const [index, file] of due.entries()) {
        if (!canGoOn()) break;
        await sendTogether(device, due.slice(index), tickets);
        finishedAny = (await upload(file, tickets.get(file.id))) || finishedAny;
      }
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

/** Makes every unsent file due now. `afresh` starts the backoff over; without it a failed file gets one try. */
export function reviveUploads({ store }: Device, afresh: boolean): Promise<void> {
  return store.write(async (edits) => {
    for (const { id, failures } of await store.select<LocalFile>(
      "select * from files where uploadState in ('pending', 'failed') and (failures > 0 or problem is not null)",
    )) {
      edits.patch('files', id, { uploadState: 'pending', nextTryAt: 0, failures: afresh ? 0 : failures });
    }
  });
}

import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Audience, Bus, Notice, Topic } from '../live/bus.ts';
import type { Db } from './tables.ts';

export type Tx = {
  db: Db;
  now: number;
  /** A change-counter value of its own for one record. */
  nextSeq(): number;
  /** Tells connected phones, once the change is committed. */
  notify(audience: Audience, topic?: Topic): void;
};

/**
 * The only way to change the database. Writes run one after another, across processes too, each all or
 * nothing, and resolve once on disk. Everyone waits for the work, so it must do no file or network I/O.
 */
export type Write = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

type Task = { work(tx: Tx): Promise<unknown>; resolve(result: unknown): void; reject(error: unknown): void };

const GROUP_SIZE = 64;

export function createWriter(db: Db, bus: Bus, now: () => number): { write: Write; drained(): Promise<void> } {
  const waiting: Task[] = [];
  let running: Promise<void> | null = null;

  /** Writes that wait together share one commit, and so one flush of the disk. */
  async function commit(group: Task[]): Promise<void> {
    const notices: Notice[] = [];
    const outcomes: (() => void)[] = [];
    await db.transaction().execute(async (transaction) => {
      // Locked until commit, the counter's values become visible in order, so that a pull can miss none.
      const locked = await transaction
        .updateTable('change_counter')
        .set({ value: sql.ref('value') })
        .returning('value')
        .executeTakeFirstOrThrow();
      let last = locked.value;
      const nextSeq = (): number => {
        last = Math.max(last + 1, now());
        return last;
      };
      const notify: Tx['notify'] = (audience, topic = 'sync') => void notices.push({ audience, topic });
      for (const task of group) {
        await sql`savepoint task`.execute(transaction);
        try {
          const result = await task.work({ db: transaction, now: now(), nextSeq, notify });
          outcomes.push(() => task.resolve(result));
        } catch (error) {
          // A full disk ends the whole transaction, savepoint and all; its error is the one to report.
          await sql`rollback to savepoint task`.execute(transaction).catch(() => Promise.reject(error));
          outcomes.push(() => task.reject(error));
        }
        await sql`release savepoint task`.execute(transaction);
      }
      if (last !== locked.value) await transaction.updateTable('change_counter').set({ value: last }).execute();
    });
    for (const settle of outcomes) settle();
    if (notices.length > 0) bus.publish(notices);
  }

  async function run(): Promise<void> {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join this group.
      await setImmediate();
      const group = waiting.splice(0, GROUP_SIZE);
      await commit(group).catch((error: unknown) => {
        for (const task of group) task.reject(error);
      });
    }
    running = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        running ??= run();
      }),
    drained: async () => {
      await running;
    },
  };
}

import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Audience, Bus, Notice, Topic } from '../live/bus.ts';
import { chunksOf } from './chunks.ts';
import type { Db, Tables, Tally } from './tables.ts';

export type Tx = {
  db: Db;
  now: number;
  /** A change-counter value of its own for one record. */
  nextSeq(): number;
  /** Whether the database was ever restored, so that phones may know more than it does. */
  restored: boolean;
  /** Changes with each restore. */
  epoch: string;
  timeZone: string;
  /** Changes one of the dashboard's counts. Those of a whole commit are summed and written once. */
  tally(of: Tally, by: number): void;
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

async function addTallies(db: Db, changes: Tables['tallies'][]): Promise<void> {
  const sums = [...Map.groupBy(changes, (row) => `${row.regionId} ${row.subject} ${row.status} ${row.period}`).values()]
    .map((rows) => ({ ...(rows[0] as Tally), count: rows.reduce((sum, row) => sum + row.count, 0) }))
    .filter(({ count }) => count !== 0);
  for (const chunk of chunksOf(sums)) {
    await db
      .insertInto('tallies')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['status', 'period', 'regionId', 'subject'])
          .doUpdateSet({ count: sql`tallies.count + excluded.count` }),
      )
      .execute();
  }
}

export function createWriter(
  db: Db,
  bus: Bus,
  now: () => number,
  timeZone: string,
): { write: Write; drained(): Promise<void> } {
  const waiting: Task[] = [];
  let running: Promise<void> | null = null;

  /** Writes that wait together share one commit, and so one flush of the disk. */
  async function commit(group: Task[]): Promise<void> {
    const notices = new Map<string, Notice>();
    const tallies: Tables['tallies'][] = [];
    const outcomes: (() => void)[] = [];
    await db.transaction().execute(async (transaction) => {
      // Locked until commit, the counter's values become visible in order, so that a pull can miss none.
      const locked = await transaction
        .updateTable('change_counter')
        .set({ value: sql.ref('value') })
        .returning(['value', 'epoch', 'restored'])
        .executeTakeFirstOrThrow();
      let last = locked.value;
      const nextSeq = (): number => {
        last = Math.max(last + 1, now());
        return last;
      };
      const notify: Tx['notify'] = (audience, topic = 'sync') =>
        void notices.set(`${audience} ${topic}`, { audience, topic });
      const tally: Tx['tally'] = (of, count) => void tallies.push({ ...of, count });
      const { epoch, restored } = locked;
      const shared = { db: transaction, epoch, restored: restored === 1, timeZone, nextSeq, notify, tally };
      for (const task of group) {
        await sql`savepoint task`.execute(transaction);
        const talliedBefore = tallies.length;
        try {
          const result = await task.work({ ...shared, now: now() });
          outcomes.push(() => task.resolve(result));
        } catch (error) {
          // A full disk ends the whole transaction, savepoint and all; its error is the one to report.
          await sql`rollback to savepoint task`.execute(transaction).catch(() => Promise.reject(error));
          tallies.length = talliedBefore;
          outcomes.push(() => task.reject(error));
        }
        await sql`release savepoint task`.execute(transaction);
      }
      await addTallies(transaction, tallies);
      if (last !== locked.value) await transaction.updateTable('change_counter').set({ value: last }).execute();
    });
    for (const settle of outcomes) settle();
    if (notices.size > 0) bus.publish([...notices.values()]);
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

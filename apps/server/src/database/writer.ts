import { setImmediate } from 'node:timers/promises';
import { CompiledQuery, sql } from 'kysely';
import type { Audience, Bus, Notice, Topic } from '../live/bus.ts';
import { prepared } from './prepared.ts';
import type { Db, Tables, Tally } from './tables.ts';
import { addTallies } from './tallies.ts';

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
const SAVEPOINT = CompiledQuery.raw('savepoint task');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint task');
const RELEASE = CompiledQuery.raw('release savepoint task');

const lockCounter = prepared((db, _none: object) =>
  db
    .updateTable('change_counter')
    .set({ value: sql.ref('value') })
    .returningAll()
    .returning(sql<string | null>`(select value from meta where key = 'timeZone')`.as('storedZone')),
);
const setCounter = prepared((db, counter: { value: number }) => db.updateTable('change_counter').set(counter));

export function createWriter(
  db: Db,
  bus: Bus,
  now: () => number,
  zoneOf: (stored: string | null) => string,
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
      const [locked] = (await lockCounter(transaction, {})).rows as [
        Tables['change_counter'] & { storedZone: string | null },
      ];
      let last = locked.value;
      const nextSeq = (): number => {
        last = Math.max(last + 1, now());
        return last;
      };
      const notify: Tx['notify'] = (audience, topic = 'sync') =>
        void notices.set(`${audience} ${topic}`, { audience, topic });
      const tally: Tx['tally'] = (of, count) => void tallies.push({ ...of, count });
      const { epoch, restored } = locked;
      const timeZone = zoneOf(locked.storedZone);
      const shared = { db: transaction, epoch, restored: restored === 1, timeZone, nextSeq, notify, tally };
      for (const task of group) {
        await transaction.executeQuery(SAVEPOINT);
        const talliedBefore = tallies.length;
        try {
          const result = await task.work({ ...shared, now: now() });
          outcomes.push(() => task.resolve(result));
        } catch (error) {
          // A full disk ends the whole transaction, savepoint and all; its error is the one to report.
          await transaction.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
          tallies.length = talliedBefore;
          outcomes.push(() => task.reject(error));
        }
        await transaction.executeQuery(RELEASE);
      }
      await addTallies(transaction, tallies);
      if (last !== locked.value) await setCounter(transaction, { value: last });
    });
    for (const settle of outcomes) settle();
    if (notices.size > 0) bus.publish([...notices.values()]);
  }

  async function run(): Promise<void> {
    while (waiting.length > 0) {
      // Requests join this group for as long as each turn of the event loop brings more.
      for (let gathered = 0; gathered < Math.min(waiting.length, GROUP_SIZE); await setImmediate())
        gathered = waiting.length;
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

import { hash } from 'node:crypto';
import { type Clock, openPhone, type Phone, type Platform, type SqlValue } from '@field-service/client';
import { openNodeSql } from '@field-service/client/node';
import type { Session } from '@field-service/domain';
import type { Network } from './network.ts';
import type { Fate, Mishap } from './plan.ts';

export type Account = ReturnType<typeof createAccount>;

/** What an action fails with when the phone itself lets it down. */
export const PHONE_TROUBLE = /^killed$|disk is full|database is closed/;

/** One user's storage on one phone, and the app while it runs on that. `note` hears of each mishap. */
export function createAccount(
  name: string,
  session: Session,
  clock: Clock,
  network: Network,
  note: (event: string) => void,
  databaseFile = ':memory:',
) {
  let sql = openNodeSql(databaseFile);
  let blank = true;
  let ids = 0;
  let running: { alive: boolean } = { alive: false };

  async function wipe(): Promise<void> {
    const old = sql;
    sql = openNodeSql(':memory:');
    blank = true;
    account.files.clear();
    account.wipes += 1;
    note('wiped');
    await old.close();
  }

  /** After a kill the app's code runs on, but nothing that it does has any effect, which comes to the same. */
  function platformOf(app: { alive: boolean }): Platform {
    function guard<Given extends unknown[], Result>(use: (...given: Given) => Promise<Result>, writes = false) {
      return async (...given: Given): Promise<Result> => {
        const { mishap } = account;
        const struck =
          app.alive && mishap && mishap.after-- <= 0 && (writes || mishap.kind !== 'diskFull') && mishap.kind;
        if (struck) {
          account.mishap = null;
          note(struck);
          if (struck === 'diskFull') throw new Error('database or disk is full');
          if (struck === 'killedAfter') use(...given).catch(() => {});
          app.alive = false;
        }
        const result = app.alive && (await use(...given));
        if (!app.alive) throw new Error('killed');
        return result as Result;
      };
    }
    let closed = false;
    function whileOpen() {
      if (closed) throw new Error('The database is closed.');
      return sql;
    }
    const isCutOff = ({ method }: RequestInit) => !account.online || (account.uploadsFail && method === 'PUT');
    const { files } = account;
    return {
      sql: {
        query: guard(async (query, values) => whileOpen().query(query, values)) as typeof sql.query,
        transaction: guard(async (statements) => whileOpen().transaction(statements), true),
        async close() {
          closed = true;
        },
      },
      files: {
        write: guard(async (file, bytes) => void files.set(file, bytes), true),
        read: guard(async (file) => files.get(file) ?? null),
        remove: guard(async (file) => void files.delete(file)),
        list: guard(async () => [...files.keys()]),
      },
      wipe: guard(wipe),
      installId: name,
      fetch: guard((url, init) =>
        network.fetch(url, init, {
          sender: name,
          fate: isCutOff(init) ? 'dropped' : (account.fates.shift() ?? 'delivered'),
          depth: account.stallDepth,
        }),
      ),
      clock: {
        now: () => clock.now() + account.clockErrorMs,
        after: (ms, callback) => clock.after(ms, () => app.alive && callback()),
      },
      randomId: () => `${name}-${++ids}`,
      sha256: async (bytes) => hash('sha256', bytes),
    };
  }

  const account = {
    name,
    session,
    files: new Map<string, Uint8Array>(),
    /** Null while its user is signed out. */
    phone: null as Phone | null,
    /** Whether Sign out is under way. */
    leaving: false,
    /** The step at which its user will sign in again. */
    signsInAt: null as number | null,
    wipes: 0,
    online: true,
    uploadsFail: false,
    clockErrorMs: 0,
    fates: [] as Fate[],
    stallDepth: 0,
    mishap: null as Mishap | null,
    isRunning: () => running.alive,
    /** Reads the database from outside the app. */
    select: async <Row>(query: string, ...values: SqlValue[]) => (blank ? [] : sql.query<Row>(query, values)),

    async launch(): Promise<void> {
      account.stop();
      running = { alive: true };
      const { mishap } = account;
      account.phone = await openPhone(platformOf(running), '', account.session).catch((error) => {
        if (account.mishap === mishap) throw error;
        return null;
      });
      if (!account.phone) return account.launch();
      blank = false;
      account.phone.sync.setOnline(account.online);
      account.phone.sync.start();
    },
    stop(): void {
      // The app stores the user's profile whenever it changes.
      if (account.phone) account.session = { ...account.session, user: account.phone.status.get().user };
      running.alive = false;
      account.phone = null;
      account.leaving = false;
    },
    close(): Promise<void> {
      account.stop();
      return sql.close();
    },
  };
  return account;
}

/** Tells devices apart without asking them: a copy is another account, and a wiped phone begins anew. */
export const deviceOf = ({ name, wipes }: Account): string => `${name} ${wipes}`;

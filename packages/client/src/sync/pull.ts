import { type LooseRow, type LostDecision, Profile, type PullReply } from '@field-service/domain';
import { synchronize } from '@nozbe/watermelondb/sync/index.js';
import { call } from '../api/http.ts';
import { erase } from '../erasing/erase.ts';
import type { Rule } from '../erasing/rules.ts';
import type { Device } from '../phone.ts';
import { HIDEABLE, type LocalTable, PHONE_ONLY, TABLES } from '../store/schema.ts';
import { AMONG, selectIds } from '../store/store.ts';
import { resolveConflict } from './conflicts.ts';
import { noticeEpoch, OWN_OUTLETS, STALE } from './epoch.ts';
import { fetchPage } from './fetch-page.ts';
import { noteLostDecisions } from './notices.ts';

export type Puller = {
  /** Pulls to the end. Returns false if it met a restored server instead, which must be pushed to first. */
  run(onPage: () => void): Promise<boolean>;
};

const idsIn = (reply: PullReply, table: string): string[] => reply.changes[table]?.updated.map((row) => row.id) ?? [];

async function existing({ store }: Device, table: LocalTable, ids: string[]): Promise<string[]> {
  return ids.length === 0 ? [] : selectIds(store, `select id from ${table} where id ${AMONG}`, JSON.stringify(ids));
}

/** WatermelonDB would destroy a deleted record along with its unsent changes, so a deletion only hides it. */
async function toLocalChanges(device: Device, reply: PullReply): Promise<PullReply['changes']> {
  const changes: PullReply['changes'] = {};
  for (const table of TABLES) {
    const pulled = reply.changes[table];
    if (!pulled || PHONE_ONLY.has(table)) continue;
    const updated: LooseRow[] = HIDEABLE.includes(table)
      ? [
          ...pulled.updated.map((row) => ({ ...row, hidden: 0 })),
          ...(await existing(device, table, pulled.deleted)).map((id) => ({ id, hidden: 1 })),
        ]
      : pulled.updated;
    changes[table] = { created: [], updated, deleted: [] };
  }
  return changes;
}

/** Work comes whole, so a confirmed answer or decision that is not with it did not stand. */
async function dropOverruled(device: Device, reply: PullReply): Promise<void> {
  const workIds = [
    ...(await existing(device, 'jobs', idsIn(reply, 'jobs'))),
    ...(await existing(device, 'material_submissions', idsIn(reply, 'material_submissions'))),
  ];
  if (workIds.length === 0) return;
  const unlisted = (table: LocalTable, column: string): Rule => [
    table,
    `${column} ${AMONG} and id not ${AMONG}`,
    JSON.stringify(workIds),
    JSON.stringify(idsIn(reply, table)),
  ];
  await erase(device, { rules: [unlisted('answers', 'jobId'), unlisted('qc_decisions', 'targetId')] }, reply.epoch);
}

function hideUnsent({ store, status }: Device, sent: Set<string>): Promise<void> {
  return store.write(async (edits) => {
    for (const table of HIDEABLE) {
      for (const { id } of await store.select<{ id: string }>(
        `select id from ${table} where not hidden and _status != 'created'`,
      )) {
        if (!sent.has(`${table} ${id}`)) edits.patchQuietly(table, id, { hidden: 1 });
      }
    }
    // Work that was begun during this pull may be at an outlet that a restore has lost.
    const confirmed = `select id from outlets where _status = 'synced' and id in (${OWN_OUTLETS})`;
    for (const id of await selectIds(store, confirmed, status.get().user.id))
      if (!sent.has(`outlets ${id}`)) edits.patch('outlets', id, { hidden: 1 });
  });
}

export function createPuller(device: Device): Puller {
  const { connection, memory, status, store } = device;
  // A pull from 0 for a changed scope. Only the end is remembered, so after a crash it starts again.
  let refetch: { scope: string; epoch: string; since: number; began: number; sent: Set<string> } | null = null;

  /** The next page, which comes down while the one before it is stored. */
  let ahead: Promise<PullReply> | null = null;

  const fetchFrom = (since: number): Promise<PullReply> =>
    fetchPage(device, since, refetch?.began ?? memory.current.firstPullBegan);

  async function pullPage(): Promise<'more' | 'done' | 'restored'> {
    let outcome: 'more' | 'done' | 'restored' = 'more';
    let applied: PullReply | undefined;
    await synchronize({
      database: store.database,
      sendCreatedAsUpdated: true,
      conflictResolver: resolveConflict,
      async pullChanges({ lastPulledAt }) {
        const nothing = { changes: {}, timestamp: lastPulledAt ?? 1 };
        const reply = await (ahead ?? fetchFrom(refetch?.since ?? nothing.timestamp));
        ahead = null;
        if (await noticeEpoch(device, reply.epoch)) {
          outcome = 'restored';
          return nothing;
        }
        if (memory.current.scope === null) await memory.update({ scope: reply.scope, firstPullBegan: reply.now });
        if (
          refetch
            ? refetch.scope !== reply.scope || refetch.epoch !== reply.epoch
            : memory.current.scope !== reply.scope
        ) {
          status.update({ user: await call(connection, '/auth/me', Profile) });
          // Cut short, it must start again even if the scope has changed back by then.
          await memory.update({ scope: STALE });
          refetch = { scope: reply.scope, epoch: reply.epoch, since: 0, began: reply.now, sent: new Set() };
          return nothing;
        }
        ahead = reply.hasMore ? fetchFrom(reply.timestamp) : null;
        // Its failure is met when its turn comes, if it does.
        ahead?.catch(() => {});
        await dropOverruled(device, reply);
        await noteLostDecisions(device, (reply.changes.lost_decisions?.updated ?? []) as LostDecision[]);
        applied = reply;
        // A pull from 0 keeps its own place, and WatermelonDB takes one that goes back for an error.
        const { timestamp } = refetch && reply.hasMore ? nothing : reply;
        return { changes: await toLocalChanges(device, reply), timestamp };
      },
    });
    if (!applied) return outcome;
    if (refetch) {
      refetch.since = applied.timestamp;
      for (const table of HIDEABLE) for (const id of idsIn(applied, table)) refetch.sent.add(`${table} ${id}`);
    }
    return applied.hasMore ? 'more' : 'done';
  }

  return {
    async run(onPage) {
      ahead = null;
      for (let page = await pullPage(); page !== 'done'; page = await pullPage()) {
        if (page === 'restored') return false;
        onPage();
      }
      if (memory.current.firstPullBegan) await memory.update({ firstPullBegan: null });
      if (refetch) {
        await hideUnsent(device, refetch.sent);
        await memory.update({ scope: refetch.scope });
        refetch = null;
      }
      return true;
    },
  };
}

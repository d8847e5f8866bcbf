// What the checks need to know of how things came about, noted at the time and never asked of the code under test.
import { dismissNotice } from '@field-service/client';
import type { Answer, Job } from '@field-service/domain';
import type { TestServer } from '@field-service/server/testing';
import { decodeJwt } from 'jose';
import { type Account, deviceOf } from './account.ts';
import { attempt } from './actions/turn.ts';
import type { Call, Send } from './network.ts';
import { withPauses } from './pauses.ts';
import type { ServerRecord } from './server-record.ts';

/** `at` is the true time, whatever the phone's clock said. */
type Typing = { device: string; row: Answer; at: number; clockIsRight: boolean };

export type Filing = Pick<Job, 'outletId' | 'equipmentId' | 'templateId'>;

export function createWitness(serverNow: () => TestServer) {
  const unread = new Set<string>();

  /** The decisions in a push that are new to the server, on work outside their sender's regions. */
  async function findOutOfRegion({ url, headers, body }: Call): Promise<string[]> {
    const decisions = url.startsWith('/sync/push') && JSON.parse(body as string).changes.qc_decisions?.updated;
    if (!decisions) return [];
    const { db } = serverNow().services;
    const userId = decodeJwt(headers.authorization.slice('Bearer '.length)).sub as string;
    const { regionIds } = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    const found: string[] = [];
    for (const { id, targetType, targetId } of decisions) {
      const table = targetType === 'job' ? 'jobs' : 'material_submissions';
      const work = await db.selectFrom(table).select('regionId').where('id', '=', targetId).executeTakeFirst();
      const known = await db.selectFrom('qc_decisions').select('id').where('id', '=', id).executeTakeFirst();
      if (work && !known && !regionIds.includes(work.regionId)) found.push(id);
    }
    return found;
  }

  const witness = {
    typings: [] as Typing[],
    /** By job and round, how the phones that worked on it had it filed. */
    filings: new Map<string, Filing[]>(),
    /** Jobs that operations have reassigned or cancelled since the last restore. */
    changedJobs: new Set<string>(),
    /** Units that operations have ever moved. */
    movedUnits: new Set<string>(),
    /** Decisions that the server first heard of from someone who no longer had the region. */
    outOfRegion: new Set<string>(),
    /** Each time that a notice has come up, as its device and its id. */
    notices: [] as { device: string; id: string }[],
    /** At the last restore: what the server held until then, and the jobs on technicians' phones. */
    lastRestore: null as { before: ServerRecord; jobsOnPhones: Job[] } | null,

    async noteWorkOn(account: Account, jobId: string): Promise<void> {
      const [job] = await account.select<Job>('select * from jobs where id = ?', jobId);
      if (!job) return;
      const { outletId, equipmentId, templateId, round } = job;
      const key = `${jobId} ${round}`;
      witness.filings.set(key, [...(witness.filings.get(key) ?? []), { outletId, equipmentId, templateId }]);
    },

    watch:
      (send: Send): Send =>
      async (call) => {
        const look = () =>
          withPauses(
            () => undefined,
            () => findOutOfRegion(call),
          );
        const found = await look();
        const startedAt = serverNow().services.now();
        const answer = await send(call);
        // One that stalled may have been judged after the regions changed.
        if (
          [200, 409].includes(answer.status) &&
          serverNow().services.now() === startedAt &&
          !String(answer.body).includes('"restored"')
        )
          for (const id of found) witness.outOfRegion.add(id);
        return answer;
      },

    /** As users do: each notice is read and dismissed. */
    async readNotices(accounts: Account[]): Promise<void> {
      for (const account of accounts.filter(({ phone, leaving }) => phone && !leaving)) {
        const device = deviceOf(account);
        for (const { id } of await account.select<{ id: string }>('select id from refusals where stored')) {
          if (!unread.has(`${device} ${id}`)) witness.notices.push({ device, id });
          unread.add(`${device} ${id}`);
          await attempt(dismissNotice(account.phone, id));
          if ((await account.select('select id from refusals where id = ?', id)).length === 0)
            unread.delete(`${device} ${id}`);
        }
      }
    },

    async noteRestore(accounts: Account[], before: ServerRecord): Promise<void> {
      const jobsOnPhones: Job[] = [];
      for (const { select, session } of accounts) {
        jobsOnPhones.push(
          ...(await select<Job>('select * from jobs where not hidden and assigneeId = ?', session.user.id)),
        );
        // The refusal may be lost with the restore, and this phone has not heard of it.
        for (const { id } of await select<{ id: string }>('select id from qc_decisions'))
          witness.outOfRegion.delete(id);
      }
      witness.lastRestore = { before, jobsOnPhones };
      witness.changedJobs.clear();
    },
  };
  return witness;
}

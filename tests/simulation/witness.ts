// What the checks need to know of how things came about, noted at the time and never asked of the code under test.
import { dismissNotice } from '@field-service/client';
import type { Answer, Job } from '@field-service/domain';
import { type Account, deviceOf } from './account.ts';
import { attempt } from './actions/turn.ts';
import type { ServerRecord } from './server-record.ts';

/** `at` is the true time, whatever the phone's clock said. */
type Typing = { device: string; row: Answer; at: number; clockIsRight: boolean };

type HeldJob = Job & { seal: string | null };

type Filing = Pick<Job, 'outletId' | 'equipmentId' | 'templateId'>;

export function createWitness() {
  const unread = new Set<string>();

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
    lastRestore: null as { before: ServerRecord; jobsOnPhones: HeldJob[] } | null,

    async noteWorkOn(account: Account, jobId: string): Promise<void> {
      const [job] = await account.select<Job>('select * from jobs where id = ?', jobId);
      if (!job) return;
      const { outletId, equipmentId, templateId, round } = job;
      const key = `${jobId} ${round}`;
      witness.filings.set(key, [...(witness.filings.get(key) ?? []), { outletId, equipmentId, templateId }]);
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
      const jobsOnPhones: HeldJob[] = [];
      for (const { select, session } of accounts) {
        jobsOnPhones.push(
          ...(await select<HeldJob>('select * from jobs where not hidden and assigneeId = ?', session.user.id)),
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

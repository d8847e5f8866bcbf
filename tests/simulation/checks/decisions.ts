// A decision either stands or its reviewer is told, once. One that was refused never stands.
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { none, same } from './same.ts';

export function checkDecisions({ witness, ledger, restored, note }: World, record: ServerRecord): void {
  const { decisions, audit, jobs, materials } = record;
  const standing = decisions.filter(({ outcome }) => outcome === 'applied');
  none(
    "Applied from outside its reviewer's regions",
    standing.filter(({ id }) => witness.outOfRegion.has(id)),
  );
  for (const _ of witness.outOfRegion) note('decidedOutOfRegion');

  for (const { targetId, decision, round } of standing) {
    const work = [...jobs, ...materials].find(({ id }) => id === targetId);
    if (decision === 'approved')
      same(`Approval of ${targetId} undone`, [work?.status, work?.round], ['approved', round]);
  }
  none(
    'Decided by nobody',
    [...jobs, ...materials].filter(
      ({ id, status, round }) =>
        (status === 'approved' || status === 'returned') &&
        !standing.some((one) => one.targetId === id && one.round === round && one.decision === status),
    ),
  );

  const queued = audit
    .filter(({ action }) => action.endsWith('.queued'))
    .map(({ targetId, detail }) => `${targetId} ${detail.round}`);
  none(
    'Held though its round has come',
    decisions.filter(({ outcome, targetId, round }) => outcome === 'held' && queued.includes(`${targetId} ${round}`)),
  );

  // A restore has a decision judged afresh, so its reviewer may rightly hear of it again.
  for (const { row, device } of ledger.entries().filter(({ kind }) => kind === 'decision')) {
    const told = witness.notices.filter(
      (notice) => notice.device === device && notice.id.endsWith(` ${row.id}`),
    ).length;
    const stands = standing.some(({ id }) => id === row.id);
    if (!restored) same(`Times told of decision ${row.id}`, told, stands ? 0 : 1);
  }
}

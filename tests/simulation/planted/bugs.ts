// Plausible bugs, each as one change to the source. `caughtBy` names tests that fail with it.

export type PlantedBug = { name: string; file: string; right: string; wrong: string; caughtBy: string[] };

const SIMULATION = 'tests/simulation/promises.test.ts';

export const PLANTED_BUGS: PlantedBug[] = [
  {
    name: "every phone is sent every region's outlets",
    file: 'apps/server/src/outlets/outlet-pull.ts',
    right: "regionalSource('outlets', OUTLET_COLUMNS, 'regionId');",
    wrong: `loneSource('outlets', 0.1, async (db, { after, upTo, limit }) => {
      const changed = db.selectFrom('outlets').select([...OUTLET_COLUMNS, 'seq']).where('seq', '>', after);
      const rows = await changed.where('seq', '<=', upTo).orderBy('seq').limit(limit).execute();
      return rows.map((row) => ({ ...row, seal: null }));
    });`,
    caughtBy: ['tests/server/access.test.ts', SIMULATION],
  },
  {
    name: 'between two devices the earlier answer wins',
    file: 'packages/domain/src/work/edits.ts',
    right: 'return edit.updatedAt > current.updatedAt;',
    wrong: 'return edit.updatedAt < current.updatedAt;',
    caughtBy: ['tests/sync/refusals.test.ts', SIMULATION],
  },
  {
    name: 'a pull ends at the counter as it is after the reading, and skips what changed meanwhile',
    file: 'apps/server/src/sync/pull.ts',
    right: 'timestamp: range.upTo,',
    wrong:
      "timestamp: range.upTo < head ? range.upTo : (await db.selectFrom('change_counter').selectAll().executeTakeFirstOrThrow()).value,",
    caughtBy: [SIMULATION],
  },
  {
    name: "a phone erases whenever the server answers, though the server's epoch is another",
    file: 'packages/client/src/erasing/erase.ts',
    right: 'epoch !== null && epoch === memory.current.epoch',
    wrong: 'epoch !== null && memory.current.epoch !== null',
    caughtBy: ['tests/sync/erasing.test.ts', SIMULATION],
  },
  {
    name: 'a file whose upload has failed counts as sent, and is erased',
    file: 'packages/client/src/erasing/erase.ts',
    right: "coalesce(uploadState, 'uploaded') = 'uploaded'",
    wrong: "coalesce(uploadState, 'uploaded') != 'pending'",
    caughtBy: [SIMULATION],
  },
  {
    name: "a job's seal does not cover its unit",
    file: 'apps/server/src/sync/seal.ts',
    right: "['job', ...coveredBy(job),",
    wrong: "['job', ...coveredBy({ ...job, equipmentId: null }),",
    caughtBy: ['tests/sync/restored-rounds.test.ts'],
  },
  {
    name: 'work done offline is filed where the office has since moved its job',
    file: 'apps/server/src/jobs/adoption.ts',
    right: 'const terms = given.givenAt < 0 ?',
    wrong: 'const terms = !ahead ? stored : given.givenAt < 0 ?',
    caughtBy: ['tests/sync/restored-rounds.test.ts', SIMULATION],
  },
  {
    name: 'a unit that leaves a region stays on its phones',
    file: 'apps/server/src/outlets/equipment.ts',
    right: 'before.regionId !== { ...before, ...change }.regionId',
    wrong: 'change.regionId === null',
    caughtBy: ['tests/sync/refusals.test.ts', SIMULATION],
  },
  {
    name: "a technician is sent the flags and effect that are for the job's reviewer",
    file: 'apps/server/src/jobs/job-pull.ts',
    right: "flags: '[]',\n            effect: null,",
    wrong: '',
    caughtBy: ['tests/server/access.test.ts', 'tests/lifecycle/flags.test.ts', SIMULATION],
  },
  {
    name: 'a supervisor can still decide in a region that was taken away',
    file: 'apps/server/src/qc/decisions.ts',
    right: 'whyNotReviewer(user, sealed, work',
    wrong:
      "whyNotReviewer(user, sealed || (!!work && (await hasWorkedAt(tx.db, user, { ...work, id: work.outletId }, 'supervisor'))), work",
    caughtBy: ['tests/sync/refusals.test.ts', SIMULATION],
  },
  {
    name: 'a decision on an earlier round is applied to the resubmission',
    file: 'apps/server/src/qc/decisions.ts',
    right: "outcome === 'applied' && round === work.round &&",
    wrong: "outcome === 'applied' &&",
    caughtBy: [SIMULATION],
  },
  {
    name: "an approved visit settles its contract's date, but a job is still created for that date",
    file: 'apps/server/src/lifecycle/contracts.ts',
    right: 'nextDue, nextJobOn: laterOf(nextDue, before.nextJobOn) }',
    wrong: 'nextDue }',
    caughtBy: ['tests/lifecycle/contract-dates.test.ts'],
  },
];

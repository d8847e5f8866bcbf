import { distanceM, type Point } from '@field-service/domain';
import { expect, test } from 'vitest';
import { review, submit, useOffice } from './office.ts';

const PLAN = {
  requestId: 'first',
  outlets: { filter: {} },
  jobType: 'amc',
  firstDate: '2027-01-11',
  perDay: 8,
  weekdays: [1, 2, 3, 4, 5],
};

/** An office with a technician for each list of regions. */
async function useTeam(...regionLists: string[][]) {
  const office = await useOffice();
  const technicians = await Promise.all(regionLists.map((regions) => office.server.addUser('technician', { regions })));
  const assigneeIds = technicians.map(({ user }) => user.id);
  let seed = 1;
  function random(): number {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed / 2_147_483_647;
  }
  return {
    ...office,
    technicians,
    rollOut: async (changes = {}) => (await office.call('/jobs', { ...PLAN, assigneeIds, ...changes })).body,
    /** The same outlets on every run, over 30 km by 30. */
    scatter(count: number, region = 'North') {
      const near = (degrees: number): string => (degrees + random() * 0.27).toFixed(6);
      const lines = Array.from(
        { length: count },
        (_, n) => `Shop ${n},${region}${n},${region},${near(12)},${near(77)}`,
      );
      return office.importFile('outlets', ['name,code,region,lat,lng', ...lines].join('\n'));
    },
    getVisits: () =>
      office.server.services.db
        .selectFrom('jobs')
        .innerJoin('outlets', 'outlets.id', 'outletId')
        .select(['assigneeId', 'scheduledDate', 'lat', 'lng', 'addressText', 'outlets.regionId'])
        .execute(),
  };
}

type Visit = { assigneeId: string; scheduledDate: string };
const patchesOf = <Row extends Visit>(visits: Row[]): Row[][] => [
  ...Map.groupBy(visits, (visit) => visit.assigneeId).values(),
];
const daysOf = <Row extends Visit>(visits: Row[]): Row[][] => [
  ...Map.groupBy(visits, (visit) => visit.assigneeId + visit.scheduledDate).values(),
];

/** How far apart the two furthest outlets of a group are, on average. */
const meanWidthKm = (groups: Point[][]): number =>
  groups.reduce((sum, group) => sum + Math.max(...group.flatMap((from) => group.map((to) => distanceM(from, to)))), 0) /
  groups.length /
  1000;

test('a technician gets a compact patch, and neighbouring outlets each day', async () => {
  const { scatter, rollOut, getVisits } = await useTeam(...Array(9).fill(['North']));
  await scatter(600);
  await rollOut();
  const visits = await getVisits();
  expect(new Set(patchesOf(visits).map(({ length }) => length))).toEqual(new Set([66, 67]));
  // Dealt out blindly, they would be about 37 and 29 km wide.
  expect(meanWidthKm(patchesOf(visits))).toBeLessThan(16);
  expect(meanWidthKm(daysOf(visits))).toBeLessThan(5);
});

test('outlets without a pin are kept together by address', async () => {
  const { server, scatter, rollOut, getVisits } = await useTeam(['North']);
  await scatter(4);
  for (const house of [1, 2, 30, 400])
    for (const street of ['Market Road, Hosur', 'Temple Street, Hosur', 'Market Road, Salem'])
      await server.addOutlet({ lat: null, lng: null, addressText: `${house} ${street}` });
  await rollOut({ perDay: 4 });
  const streets = daysOf(await getVisits()).map(
    (day) => new Set(day.map(({ addressText }) => addressText.replace(/\d+/, ''))).size,
  );
  expect(streets).toEqual([1, 1, 1, 1]);
});

test('someone who works in two regions gets an even load, and one region a day', async () => {
  const { scatter, rollOut, getVisits } = await useTeam(['North'], ['North', 'South'], ['South']);
  await scatter(30);
  await scatter(30, 'South');
  await rollOut();
  const visits = await getVisits();
  expect(patchesOf(visits)).toHaveLength(3);
  for (const { length } of patchesOf(visits)) expect([19, 20, 21]).toContain(length);
  for (const day of daysOf(visits)) expect(new Set(day.map(({ regionId }) => regionId)).size).toBe(1);
});

test.for([{}, { planned: 'no' }])('a repeat finishes a cut-off run without crowding a day: %o', async (filter) => {
  const { server, scatter, rollOut, getVisits } = await useTeam(['North'], ['North']);
  await scatter(640);
  await rollOut({ outlets: { filter } });
  const whole = await getVisits();
  // Jobs are written in the order of their ids, so a cut-off run lacks the last ones.
  const { db } = server.services;
  await db
    .deleteFrom('jobs')
    .where('id', 'in', db.selectFrom('jobs').select('id').orderBy('id', 'desc').limit(140))
    .execute();
  expect(await rollOut({ outlets: { filter } })).toEqual({ done: 140, unchanged: 500, skipped: [] });
  const inOrder = (visits: Visit[]): string[] => visits.map((visit) => JSON.stringify(visit)).sort();
  expect(inOrder(await getVisits())).toEqual(inOrder(whole));
});

test('an outlet with an open job of the type is named, and takes no slot', async () => {
  const {
    server,
    call,
    rows,
    technicians: [technician],
    rollOut,
  } = await useTeam(['North']);
  await server.publish('recce');
  const jobAt = async (name: string, options = {}) =>
    server.addJob(technician, await server.addOutlet({ name }), options);
  await jobAt('assigned');
  await jobAt('another type', { jobType: 'recce' });
  await call('/jobs/changes', { action: 'cancel', jobs: { ids: [await jobAt('cancelled')] } });
  for (const status of ['submitted', 'returned', 'approved']) {
    const id = await jobAt(status);
    await submit(server, technician, id);
    if (status !== 'submitted') await review(server, id, status);
  }
  const { done, skipped } = await rollOut({ perDay: 1 });
  expect(done).toBe(3);
  expect(skipped.map(({ name }) => name).sort()).toEqual(['assigned', 'returned', 'submitted']);
  expect(skipped[0].reason).toContain('already open');
  expect((await rows(`/jobs?from=${PLAN.firstDate}`)).map((job) => job.scheduledDate)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
  ]);

  const secondUnit = { requestId: 'second', outlets: { ids: [skipped[0].id] }, evenIfOpen: true };
  expect(await rollOut(secondUnit)).toEqual({ done: 1, unchanged: 0, skipped: [] });
  expect(await rollOut(secondUnit)).toEqual({ done: 0, unchanged: 1, skipped: [] });
});

test('two rollouts at once give an outlet one job', async () => {
  const { scatter, rollOut, getVisits } = await useTeam(...Array(9).fill(['North']));
  await scatter(600);
  const outcomes = await Promise.all(['one', 'other'].map((requestId) => rollOut({ requestId })));
  expect(await getVisits()).toHaveLength(600);
  expect(outcomes.map(({ done, skipped }) => done + skipped.length)).toEqual([600, 600]);
});

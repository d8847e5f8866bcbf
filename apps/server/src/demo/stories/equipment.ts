// What approvals, imports and contracts make of units.

import { DAY } from '@field-service/domain';
import type { JobRow } from '../../database/tables.ts';
import { createDueJobs, setContracts } from '../../lifecycle/contracts.ts';
import { changeEffect } from '../../lifecycle/reversal.ts';
import { failedVisit, type Team } from '../sample-team.ts';

/** One unit goes from its survey to the scrap yard, with ten days between visits. */
async function tellOneLife(team: Team): Promise<void> {
  const [first, second] = [await team.addOutlet('Charminar Stores'), await team.addOutlet('Pearl Bakery')];
  const serial = 'VC-LIFE-1';
  const stages = [
    ['recce', first, {}],
    ['installation', first, {}],
    ['deployment', first, {}],
    ['changeover', first, {}],
    ['amc', first, {}],
    ['relocation', first, { move: 'other_outlet', destination: second.id }],
    ['replacement', second, { new_serial: 'VC-LIFE-2' }],
    ['refurbishment', second, { place: 'workshop', grade_out: 'scrap' }],
  ] as const;
  for (const [index, [jobType, outlet, given]] of stages.entries()) {
    const inDays = 10 * (index - stages.length);
    const job = await team.addJob(jobType, outlet, { inDays });
    await team.approve(job, { serial, given, at: team.services.now() + inDays * DAY });
  }
}

async function addOddUnits(team: Team): Promise<void> {
  // An approved survey leaves a placeholder, which has neither serial nor model.
  await team.approve(await team.addJob('recce', await team.addOutlet('Banyan Tiffins')));
  const outlet = await team.addOutlet('Old Bazaar Cold Drinks');
  await team.addUnit(outlet, { model: '', status: 'installed' });
  await team.addUnit(outlet, { serial: null });
  const missing = failedVisit('cooler_missing', 'The owner says that it was taken away last month.');
  await team.approve(await team.addJobAt('Bus Stand Kiosk'), missing);
}

async function addContracts({ services, ops, technician, day, addOutlet, addUnit }: Team): Promise<void> {
  const set = async (name: string, nextDue: string, endsOn: string | null): Promise<void> => {
    const unit = await addUnit(await addOutlet(name));
    const terms = { assigneeId: technician.id, intervalDays: 30, nextDue, endsOn };
    await services.write((tx) => setContracts(tx, ops.id, [unit], terms));
  };
  await set('Metro Fresh', day(7), day(365));
  await set('College Canteen', day(-10), day(-20));
  await createDueJobs(services);
}

/** An approval for each way in which a visit can be at odds with the records. */
async function addHeldChanges(team: Team): Promise<void> {
  const { services, ops } = team;
  const bare = await team.addOutlet('Fort View Dhaba');
  const stocked = await team.addOutlet('Twin City Mart');
  const unit = await team.addUnit(stocked);
  const settle = (job: JobRow, action: 'dismiss' | 'reverse', reason: string): Promise<void> =>
    services.write((tx) => changeEffect(tx, ops.id, job, { action, reason }));

  await team.approve(await team.addJob('changeover', bare), { serial: 'VC-UNKNOWN' });
  const elsewhere = await team.approve(await team.addJob('changeover', bare, { unit }));
  await settle(elsewhere, 'dismiss', 'The job was made for the wrong shop.');
  await team.approve(await team.addJob('installation', bare), { serial: `${unit.serial}` });
  await team.approve(await team.addJob('installation', bare), { serial: 'VC-LIFE-1' });
  await team.approve(await team.addJob('replacement', stocked, { unit }), { given: { new_plate_readable: 'no' } });
  const astray = { move: 'other_outlet', destination: 'not-on-the-list' };
  await team.approve(await team.addJob('relocation', stocked, { unit }), { given: astray });

  const moved = await team.addUnit(stocked, { serial: 'VC-MOVED' });
  const [earlier, later] = [
    await team.addJob('relocation', stocked, { unit: moved, inDays: -1 }),
    await team.addJob('relocation', stocked, { unit: moved }),
  ];
  await team.approve(later, { given: { move: 'to_depot' } });
  await team.approve(earlier, { given: { move: 'other_outlet', destination: bare.id }, at: services.now() - DAY });

  const mistaken = await team.approve(await team.addJobAt('Rose Garden Cafe', 'changeover'));
  await settle(mistaken, 'reverse', 'The photos are of another shop.');
}

export async function addEquipmentStories(team: Team): Promise<void> {
  await tellOneLife(team);
  await addOddUnits(team);
  await addContracts(team);
  await addHeldChanges(team);
}

// Jobs that the office changed while a technician was doing them.

import type { User } from '@field-service/domain';
import type { JobRow } from '../../database/tables.ts';
import { cancelJob, reassignJob } from '../../jobs/assignment.ts';
import { requireJob } from '../../jobs/job-record.ts';
import { settleLateWork } from '../../jobs/late-sending.ts';
import { editUnits } from '../../lifecycle/unit-changes.ts';
import { assignmentOf, sealJob } from '../../sync/seal.ts';
import { updateUsers } from '../../users/user-changes.ts';
import { failedVisit, type Team } from '../sample-team.ts';

const SHUT = failedVisit('shop_closed', 'Closed for the afternoon.');
const LATE = { ...SHUT, isContested: true };

export async function addLateWorkStories(team: Team): Promise<void> {
  const { services, ops, technician } = team;
  const { db, write } = services;
  const leaver = await team.hire('technician', 'former', 'Former Technician');
  const reassign = ({ id }: JobRow, to: User): Promise<JobRow> =>
    write(async (tx) => reassignJob(tx, ops.id, await requireJob(tx.db, id), to.id));

  async function settle({ id }: JobRow, action: 'send' | 'dismiss'): Promise<void> {
    const late = await db.selectFrom('late_work').select('id').where('jobId', '=', id).executeTakeFirstOrThrow();
    await settleLateWork(services, ops.id, late.id, action);
  }

  for (const [name, action] of [
    ['Railway Colony Stores', null],
    ['Cinema Lane Cool Bar', 'send'],
    ['Fruit Market Stall', 'dismiss'],
  ] as const) {
    const job = await team.addJobAt(name, 'amc', { by: leaver });
    await reassign(job, technician);
    await team.visit(job, { ...LATE, author: leaver });
    if (action) await settle(job, action);
  }

  const cancelled = await team.addJobAt('Ring Road Motel');
  await write((tx) => cancelJob(tx, ops.id, cancelled));
  await team.visit(cancelled, LATE);

  const handedIn = await team.addJobAt('University Bookshop Cafe');
  await team.visit(handedIn, SHUT);
  await team.visit(handedIn, { ...LATE, device: 'spare-phone' });

  const returned = await team.addJobAt('Temple Street Coffee', 'amc', { by: leaver });
  await team.visit(returned, { ...SHUT, author: leaver });
  await team.decide(returned, 'The shop opens at four. Please go again.');
  await team.visit(await reassign(returned, technician), SHUT);

  const [before, after] = [await team.addOutlet('Old Mill Canteen'), await team.addOutlet('New Mill Canteen')];
  const unit = await team.addUnit(before);
  const moved = await team.addJob('amc', before, { unit, by: leaver });
  await write((tx) => editUnits(tx, ops.id, [{ ...unit, outletId: after.id }]));
  await reassign(moved, technician);
  await team.visit(moved, { ...LATE, author: leaver, seal: sealJob(services.install, assignmentOf(moved)) });

  await team.addJobAt('New Colony Kirana', 'amc', { by: leaver });
  const { locale, ...account } = { ...leaver, regionIds: [] };
  await write((tx) => updateUsers(tx, ops.id, [{ ...account, active: true }]));
  const unplanned = await team.startInField('recce', await team.addOutlet('Border Road Stores'));
  await team.visit(unplanned, { ...LATE, author: { ...account, locale } });
  await write((tx) => updateUsers(tx, ops.id, [{ ...account, active: false }]));
}

// What must hold once all is quiet. Each rule is stated afresh in this folder, not taken from the product's code.
import { verifyRecords } from '@field-service/server/testing';
import { readServerRecord, type ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { checkApprovals } from './approvals.ts';
import { checkDecisions } from './decisions.ts';
import { checkPhone } from './holdings.ts';
import { checkNothingDoubled, checkNothingLost } from './keeping.ts';
import { checkOrder } from './order.ts';
import { checkFiling, checkRestoredJobs, checkRestoredUnits } from './rounds.ts';
import { none } from './same.ts';

/** Throws at the first broken promise. Returns the server's record. */
export async function checkPromises(world: World): Promise<ServerRecord> {
  const record = await readServerRecord(world.server);
  none('Failed on the way', world.faults);
  checkNothingLost(world, record);
  checkNothingDoubled(record);
  checkOrder(world, record);
  checkFiling(world, record);
  checkRestoredJobs(world, record);
  checkRestoredUnits(world, record);
  checkDecisions(world, record);
  checkApprovals(world, record);
  none('Damaged record', (await verifyRecords(world.server.services)).faults);
  for (const account of world.accounts) await checkPhone(world, account, record);
  return record;
}

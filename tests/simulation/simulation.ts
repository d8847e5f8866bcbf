import type { Phone } from '@field-service/client';
import { MINUTE, type Role } from '@field-service/domain';
import * as fc from 'fast-check';
import { checkPromises } from './checks.ts';
import {
  ANYONES_ACTIONS,
  type Hand,
  pick,
  SUPERVISOR_ACTIONS,
  TECHNICIAN_ACTIONS,
  type Turn,
} from './field-actions.ts';
import { type Action, plans, type Step } from './plan.ts';
import { createWorld, type Tamper, type World } from './world.ts';
import { setRegions, WORLD_ACTIONS } from './world-actions.ts';

const WAITING_WORDS =
  "select id from qc_decisions where _status != 'synced' union select id from messages where position is null";
const STEP_MS = 400;
const MOST_QUIET_ROUNDS = 10;

const ACTIONS: Record<Action, (hand: Hand) => Promise<unknown>> = {
  ...TECHNICIAN_ACTIONS,
  ...SUPERVISOR_ACTIONS,
  ...ANYONES_ACTIONS,
  ...WORLD_ACTIONS,
};

const mayDo = (role: Role, action: Action): boolean =>
  !(action in (role === 'technician' ? SUPERVISOR_ACTIONS : TECHNICIAN_ACTIONS));

async function take(turn: Turn): Promise<void> {
  const { world, action, who, fates, mishap } = turn;
  const able = world.accounts.filter(({ phone, session }) => phone && mayDo(session.user.role, action));
  const account = pick(able, who) as Hand['account'];
  account.fates = [...fates];
  account.mishap = mishap ? { ...mishap } : account.mishap;
  await ACTIONS[action]({ ...turn, account, phone: account.phone as Phone });
  await world.settle();
  world.clock.advance(STEP_MS);
  await world.settle();
}

/** The faults stop and everyone is signed in, but nobody presses anything. */
async function calmDown(world: World): Promise<void> {
  for (const account of world.accounts) {
    Object.assign(account, { fates: [], mishap: null, online: true });
    if (!account.phone) await account.launch();
  }
  world.network.releaseAll();
  await world.settle();
  let before = '';
  for (let round = 0; round < MOST_QUIET_ROUNDS; round++) {
    // A decision or message in a region that has since been taken away rightly waits until it is given back.
    if ((await world.north.select(WAITING_WORDS)).length > 0) await setRegions(world, 2);
    for (const { phone } of world.accounts) for (const online of [false, true]) phone?.sync.setOnline(online);
    await world.settle();
    const { db } = world.server.services;
    const after = JSON.stringify(await db.selectFrom('change_counter').selectAll().execute());
    if (after === before) return;
    before = after;
    world.clock.advance(10 * MINUTE);
  }
  throw new Error('Stuck: the server keeps changing.');
}

export async function runPlan(steps: Step[], note: (event: string) => void, tamper?: Tamper): Promise<void> {
  await using world = await createWorld(note, tamper);
  for (const [index, step] of steps.entries()) {
    await take({ ...step, world, serial: index + 1 });
    note('steps');
  }
  await calmDown(world);
  const { audit, messages, storedHashes } = await checkPromises(world);
  for (const { action } of audit) note(action);
  for (const _ of messages) note('messages');
  for (const _ of storedHashes) note('files');
}

export type Options = { seed: number; runs: number; tamper?: Tamper; shrink?: boolean };

/** Rejects with the failing plan, or resolves with how often each kind of event came about. */
export async function simulate({ seed, runs, tamper, shrink = true }: Options): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  const note = (event: string): void => {
    counts[event] = (counts[event] ?? 0) + 1;
  };
  await fc.assert(
    fc.property(plans, (steps) => runPlan(steps, note, tamper)),
    { seed, numRuns: runs, endOnFailure: !shrink },
  );
  return counts;
}

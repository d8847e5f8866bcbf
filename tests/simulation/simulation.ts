import { MINUTE, type Role } from '@field-service/domain';
import * as fc from 'fast-check';
import { ANYONES_ACTIONS } from './actions/any-phone.ts';
import { TECHNICIAN_ACTIONS } from './actions/field-work.ts';
import { OFFICE_ACTIONS } from './actions/office.ts';
import { SUPERVISOR_ACTIONS, wholeVisit } from './actions/reviewing.ts';
import { SURROUNDINGS } from './actions/surroundings.ts';
import { type Hand, handOf, pick, type Turn } from './actions/turn.ts';
import { checkPromises } from './checks/promises.ts';
import { type Action, plans, type Step } from './plan.ts';
import { createWorld, type Tamper, type World } from './world.ts';

const STEP_MS = 400;
const MOST_QUIET_ROUNDS = 10;

const ONLY_FOR = { technician: { ...TECHNICIAN_ACTIONS, wholeVisit }, supervisor: SUPERVISOR_ACTIONS };

const ACTIONS: Record<Action, (hand: Hand) => Promise<unknown>> = {
  ...ONLY_FOR.technician,
  ...ONLY_FOR.supervisor,
  ...ANYONES_ACTIONS,
  ...OFFICE_ACTIONS,
  ...SURROUNDINGS,
};

const mayDo = (role: Role, action: Action): boolean =>
  !(action in (role === 'technician' ? ONLY_FOR.supervisor : ONLY_FOR.technician));

async function take(turn: Turn): Promise<void> {
  const { world, action, who, what, how, fates = [], mishap, pace } = turn;
  world.serial = turn.serial;
  world.network.overlapping = pace === 'overlapped';
  await world.settle(0);
  const account = pick(
    world.accounts.filter(({ phone, session }) => phone && mayDo(session.user.role, action)),
    who,
  );
  if (!account) return;
  account.fates = [...fates];
  account.stallDepth = what + how;
  account.mishap = mishap ? { ...mishap } : account.mishap;
  await ACTIONS[action](handOf(turn, account));
  await world.settle(pace === 'hurried' ? what % 3 : Infinity);
  world.clock.advance(STEP_MS);
  await world.settle(pace === 'hurried' ? 0 : Infinity);
  await world.witness.readNotices(world.accounts);
}

/**
 * No phone can prove to a restored server that it was given a region after the backup. What it began there and never
 * sent is shown as refused, until operations give the region again.
 */
async function giveLostRegions(world: World): Promise<void> {
  for (const { select, session } of world.regionsLost ? world.accounts : []) {
    if ((await select("select id from refusals where not stored and reason = 'not_your_region'")).length === 0)
      continue;
    const { user } = session;
    await world.asOps(`/api/users/${user.id}`, { ...user, active: true, regionIds: world.regionIds }, 'PUT');
    world.note('regionGivenAgain');
  }
}

/** The faults stop and everyone signs in, but nobody presses anything. */
async function calmDown(world: World): Promise<void> {
  world.serial = Infinity;
  world.network.overlapping = false;
  for (const account of world.accounts) Object.assign(account, { fates: [], mishap: null, online: true });
  world.network.releaseAll();
  await world.settle();
  let before = '';
  for (let round = 0; round < MOST_QUIET_ROUNDS; round++) {
    for (const account of world.accounts) {
      if (!account.phone) account.signsInAt = 0;
      for (const online of [false, true]) account.phone?.sync.setOnline(online);
    }
    await world.settle();
    await world.witness.readNotices(world.accounts);
    await giveLostRegions(world);
    const { db } = world.server.services;
    const after = JSON.stringify(await db.selectFrom('change_counter').selectAll().execute());
    if (after === before && world.accounts.every(({ phone, leaving }) => phone && !leaving)) return;
    before = after;
    world.clock.advance(10 * MINUTE);
  }
  throw new Error('Stuck: the server keeps changing, or a Sign out never ends.');
}

export async function runPlan(steps: Step[], note: (event: string) => void, tamper?: Tamper): Promise<void> {
  await using world = await createWorld(note, tamper);
  for (const [index, step] of steps.entries()) {
    await take({ ...step, world, serial: index + 1 });
    note('steps');
  }
  await calmDown(world);
  const { audit, messages, storedHashes, decisions } = await checkPromises(world);
  for (const { action } of audit) note(action);
  for (const { outcome } of decisions) note(`decision.${outcome}`);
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

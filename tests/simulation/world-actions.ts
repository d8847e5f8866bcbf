// What operations do, and what happens around the phones.
import { join } from 'node:path';
import { getUnsentCount, type Phone } from '@field-service/client';
import { generalConversationId, jobConversationId, MINUTE, SECOND, type Session } from '@field-service/domain';
import { restoreInto, takeBackup } from '@field-service/server/testing';
import { knowsOfRestore, pick, type Turn } from './field-actions.ts';
import { readServerRecord } from './server-record.ts';
import type { World } from './world.ts';

const technicianOf = ({ world, who }: Turn) => pick(world.technicians, who) as Session;

const changeJob = ({ world, what }: Turn, change: object) =>
  world.asOps('/api/jobs/changes', { ...change, jobs: { ids: [pick(world.jobIds, what)] } });

/** Gives the northern supervisor the first `count` regions. */
export function setRegions(world: World, count: number): Promise<number> {
  const { user } = world.north.session;
  const regionIds = world.outlets.slice(0, count).map(({ regionId }) => regionId);
  return world.asOps(`/api/users/${user.id}`, { ...user, active: true, regionIds }, 'PUT');
}

export const WORLD_ACTIONS = {
  async assign(turn: Turn) {
    const { server, outlets, jobIds } = turn.world;
    jobIds.push(await server.addJob(technicianOf(turn), outlets[turn.what % 2 ? 0 : 1]));
  },
  reassign: (turn: Turn) => changeJob(turn, { action: 'reassign', assigneeId: technicianOf(turn).user.id }),
  cancel: (turn: Turn) => changeJob(turn, { action: 'cancel' }),
  publish: ({ world }: Turn) => world.server.publish('amc'),
  changeRegions: ({ world, how }: Turn) => setRegions(world, 1 + (how % 2)),

  opsMessage(turn: Turn) {
    const { world, what, how, serial } = turn;
    const conversationId =
      how % 2
        ? jobConversationId(pick(world.jobIds, what) as string)
        : generalConversationId(technicianOf(turn).user.id);
    return world.asOps('/messages', {
      id: `ops-${serial}`,
      conversationId,
      text: `ops ${serial}`,
      sentAt: world.clock.now(),
    });
  },

  /** As on signing out: the storage is wiped unless something in it waits to be sent. */
  async switchUser({ world }: Turn) {
    const [leaving, coming] = world.shared;
    const unsent = await getUnsentCount(leaving.phone as Phone).catch(() => 1);
    const wipes = unsent === 0 && (await knowsOfRestore(world, leaving));
    leaving.stop();
    if (wipes) await leaving.wipe();
    world.note(wipes ? 'wiped' : 'signedOutWithWork');
    world.shared.reverse();
    await coming.launch();
  },

  release: async ({ world, what }: Turn) => world.network.release(what),
  wait: async ({ world, how }: Turn) => world.clock.advance(how % 2 ? 20 * SECOND : 16 * MINUTE),
  restart: ({ world }: Turn) => world.restart(),

  async backup({ world, serial }: Turn) {
    world.backup = join(world.server.dataDir, `backup-${serial}`);
    await takeBackup(world.server.services, world.backup);
    world.ledger.noteBackup(await readServerRecord(world.server));
  },

  async restore({ world }: Turn) {
    const { backup, storage } = world;
    if (!backup) return;
    await world.ledger.noteRestore();
    await world.restart(() => restoreInto(storage.environment, backup));
    world.restored = true;
    world.note('restored');
    world.ops = await world.server.signIn(world.ops.user);
    for (const account of world.accounts) {
      account.session = await world.server.signIn(account.session.user);
      if (account.phone) account.phone.connection.token = account.session.token;
    }
  },
};

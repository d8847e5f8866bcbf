// What happens around the phones: time passes, held-up requests arrive, and the server is restarted or restored.
import { join } from 'node:path';
import { DAY, MINUTE, SECOND } from '@field-service/domain';
import { restoreInto, takeBackup } from '@field-service/server/testing';
import { createDueJobs } from '../../../apps/server/src/lifecycle/contracts.ts';
import { FIRST_DAY } from '../company.ts';
import { readServerRecord, type ServerRecord } from '../server-record.ts';
import type { Turn } from './turn.ts';

/** Within the week for which a supervisor's phone keeps decided work. */
const MOST_DAYS = 5;

const regionsIn = ({ users, audit }: ServerRecord): string =>
  JSON.stringify([
    users.map(({ regionIds }) => regionIds),
    audit.filter(({ action, detail }) => action === 'outlet.changed' && detail.regionId),
  ]);

async function backup({ world, serial }: Turn): Promise<void> {
  world.backup = join(world.server.dataDir, `backup-${serial}`);
  await takeBackup(world.server.services, world.backup);
  world.ledger.noteBackup(await readServerRecord(world.server));
}

export const SURROUNDINGS = {
  async allSync({ world }: Turn) {
    for (const { phone } of world.accounts) phone?.sync.request();
  },

  release: async ({ world, what }: Turn) => world.network.release(what),
  wait: async ({ world, how }: Turn) => world.clock.advance(how % 2 ? 20 * SECOND : 16 * MINUTE),

  async nextDay({ world }: Turn) {
    if (world.clock.now() < Date.parse(FIRST_DAY) + MOST_DAYS * DAY) world.clock.advance(DAY);
    await createDueJobs(world.server.services);
  },

  restart: ({ world }: Turn) => world.restart(),
  backup,

  /** A restore ends every session. Mostly, users have signed in again before their phones next ask for anything. */
  async restore(turn: Turn) {
    const { world, how } = turn;
    const { backup: folder, storage } = world;
    if (!folder) return backup(turn);
    const lost = await readServerRecord(world.server);
    await world.restart(async () => {
      await restoreInto(storage.environment, folder);
      await world.ledger.noteRestore();
      await world.witness.noteRestore(world.accounts, lost);
    });
    world.restored = true;
    const kept = await readServerRecord(world.server);
    world.regionsLost ||= regionsIn(kept) !== regionsIn(lost);
    world.note('restored');
    world.ops = await world.server.signIn(world.ops.user);
    for (const account of how % 4 === 0 ? [] : world.accounts) {
      account.session = await world.server.signIn(account.session.user);
      if (account.phone) account.phone.connection.token = account.session.token;
    }
  },
};

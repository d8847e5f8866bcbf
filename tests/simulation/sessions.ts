// What the app does about signing in and out, around the client's own `signOut`.
import { getSignOutEpoch, type Phone, signOut } from '@field-service/client';
import { type Account, PHONE_TROUBLE } from './account.ts';
import type { World } from './world.ts';

/** The steps that a user takes to notice that their session has ended. */
const STEPS_UNTIL_NOTICED = 2;

const CONFIRMED_JOBS = `select id from jobs where _status = 'synced'
  except select jobId from answers where _status != 'synced'
  except select targetId from qc_decisions where _status != 'synced'
  except select coalesce(jobId, substr(conversationId, 5)) from media_items join files using (id) where uploadState != 'uploaded'
  except select substr(conversationId, 5) from messages where position is null`;

async function signIn(world: World, account: Account): Promise<void> {
  account.signsInAt = null;
  account.session = await world.server.signIn(account.session.user);
  if (!account.phone) return account.launch();
  account.phone.connection.token = account.session.token;
  account.phone.status.update({ failure: null });
  account.phone.sync.request();
}

/** Begins Sign out and does not wait for it. Once it is over, `next` signs in after that many steps. */
export function beginSignOut(world: World, account: Account, next: Account, steps: number, epoch?: string): void {
  const phone = account.phone as Phone;
  account.leaving = true;
  account.signsInAt = null;
  signOut(phone, epoch).then(
    async ({ unsent }) => {
      if (account.phone !== phone) return;
      if (unsent > 0) world.note('signedOutWithWork');
      account.stop();
      next.signsInAt = world.serial + steps;
      // Only a phone that has heard from this server can know what it has confirmed.
      if (!epoch || world.restored || phone.memory.current.epoch === null) return;
      for (const { id } of await account.select<{ id: string }>(CONFIRMED_JOBS))
        world.faults.push(`Job ${id} stays on ${account.name}, which operations signed out.`);
    },
    (error: Error) => {
      if (!PHONE_TROUBLE.test(error.message)) world.faults.push(`Sign out failed: ${error.stack}`);
      if (account.phone !== phone) return;
      account.stop();
      account.signsInAt = world.serial;
    },
  );
}

/** Opens a killed app again, and acts on a session that has ended. Resolves to whether it did anything. */
export async function attendToSession(world: World, account: Account): Promise<boolean> {
  const failure = account.leaving ? null : account.phone?.status.get().failure;
  const epoch = getSignOutEpoch(failure ?? null);
  if (account.phone && !account.isRunning()) {
    await account.launch();
  } else if (epoch) {
    world.note('signedOutByOperations');
    beginSignOut(world, account, account, STEPS_UNTIL_NOTICED, epoch);
  } else if (account.signsInAt !== null && account.signsInAt <= world.serial) {
    await signIn(world, account);
  } else {
    if (failure?.status === 401) account.signsInAt ??= world.serial + STEPS_UNTIL_NOTICED;
    return false;
  }
  return true;
}

// What anyone does on, or with, their phone.
import { join } from 'node:path';
import * as client from '@field-service/client';
import { generalConversationId, jobConversationId, MINUTE } from '@field-service/domain';
import { type Account, createAccount, PHONE_TROUBLE } from '../account.ts';
import { beginSignOut } from '../sessions.ts';
import { clipOf, keep } from './captures.ts';
import { edit, OPEN, onJob } from './field-work.ts';
import { attempt, type Hand, handOf, pick, pickId } from './turn.ts';

const CLOCK_ERRORS_MS = [0, 90_000, -90_000, 40 * 86_400_000, -400 * 86_400_000];
const MOST_COPIES = 2;
const UPLOAD_TRIES = 4;

async function addresseeOf(hand: Hand): Promise<client.Addressee> {
  const jobId = hand.how % 3 > 0 && (await pickId(hand, 'jobs', 'true'));
  return {
    conversationId: jobId ? jobConversationId(jobId) : generalConversationId(hand.account.session.user.id),
    title: '',
  };
}

async function clip(hand: Hand): Promise<void> {
  const to = await addresseeOf(hand);
  const voiceId = await keep(hand, clipOf(hand), (recorded) => client.sendClip(hand.phone, to, recorded));
  if (voiceId) await hand.world.ledger.enter(hand.account, 'message', voiceId, true);
}

/** It asks the server first, and the user does not wait for that. */
async function freeSpace({ world, phone }: Hand): Promise<void> {
  client.freeSpace(phone).catch((error: Error) => {
    if (!PHONE_TROUBLE.test(error.message)) world.faults.push(`Free space failed: ${error.stack}`);
  });
}

/** Half the time, a technician answers a field while Sign out waits for the server. */
async function signOut(hand: Hand, next: Account, stepsAway: number): Promise<void> {
  const { world, account, phone, what, how } = hand;
  if (account.leaving) return;
  beginSignOut(world, account, next, stepsAway);
  if (what % 2 === 0 || account.session.user.role !== 'technician') return;
  await world.settle(how % 3);
  if (account.phone !== phone) return;
  await onJob(OPEN, async (_, jobId) => {
    if (await edit(hand, jobId)) world.note('answeredWhileSigningOut');
  })(hand);
}

export const ANYONES_ACTIONS = {
  sync: async ({ phone }: Hand) => phone.sync.request(),

  async message(hand: Hand) {
    const text = `message ${hand.serial}`;
    const finished = await attempt(client.sendText(hand.phone, await addresseeOf(hand), text));
    await hand.world.ledger.enter(hand.account, 'message', text, finished);
  },

  clip,

  /** A clip, and any other file that waits, fails to go until the phone gives up. Its user may then try to make room. */
  async failUploads(hand: Hand) {
    const { world, account, how } = hand;
    account.uploadsFail = true;
    await clip(hand);
    for (let tries = 0; tries < UPLOAD_TRIES; tries++) {
      await world.settle();
      world.clock.advance(10 * MINUTE);
    }
    await world.settle();
    account.uploadsFail = false;
    if ((await account.select("select id from files where uploadState = 'failed'")).length > 0)
      world.note('uploadFailed');
    if (account.phone && how % 2 > 0) await freeSpace(handOf(hand, account));
  },

  /** Whether it arrives does not matter here, only whether its copy outstays its work. */
  async openFile({ account, phone, what }: Hand) {
    const file = pick(await account.select<client.RemoteFile>('select * from media_items order by sha256'), what);
    if (file) client.ensureFile(phone, file).catch(() => {});
  },

  freeSpace,

  signOut: (hand: Hand) => signOut(hand, hand.account, hand.how % 4),

  async switchUser(hand: Hand) {
    const { shared } = hand.world;
    const [leaving, coming] = shared[0].phone ? shared : shared.toReversed();
    if (leaving.phone) await signOut(handOf(hand, leaving), coming, 0);
  },

  /** As a device transfer does: the database and the files go across, but the session does not. */
  async copyPhone({ world, account, serial }: Hand) {
    if (account.leaving || world.accounts.filter(({ name }) => name.includes('Copy')).length >= MOST_COPIES) return;
    const name = `${account.name}Copy${serial}`;
    const file = join(world.storage.environment.DATA_DIR, `${name}.sqlite`);
    await account.select('vacuum into ?', file);
    const copy = createAccount(name, account.session, world.clock, world.network, world.note, file);
    for (const [fileName, bytes] of account.files) copy.files.set(fileName, bytes);
    copy.signsInAt = serial;
    world.accounts.push(copy);
    world.note('copied');
  },

  async toggleSignal({ account, phone }: Hand) {
    account.online = !account.online;
    phone.sync.setOnline(account.online);
  },

  async setClock({ account, how }: Hand) {
    account.clockErrorMs = pick(CLOCK_ERRORS_MS, how) as number;
  },
};

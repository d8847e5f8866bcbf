// What people do on their phones.
import { hash } from 'node:crypto';
import * as client from '@field-service/client';
import { generalConversationId, jobConversationId } from '@field-service/domain';
import { sampleFile } from '../support/sample-files.ts';
import type { Account } from './account.ts';
import type { Step } from './plan.ts';
import type { World } from './world.ts';

/** `serial` differs for each step of a run, and makes each value one of a kind. */
export type Turn = Step & { world: World; serial: number };
export type Hand = Turn & { account: Account; phone: client.Phone };

export const pick = <Item>(items: readonly Item[], choice: number): Item | undefined => items[choice % items.length];

const OPEN = "status in ('assigned', 'draft', 'returned')";
const EXPECTED_FAILURES = /^killed$|disk is full/;

/** Resolves to whether the user was told that it worked. */
const attempt = (action: Promise<unknown>): Promise<boolean> =>
  action.then(
    () => true,
    (error: Error) => {
      if (!EXPECTED_FAILURES.test(error.message)) throw error;
      return false;
    },
  );

async function pickId({ account, what }: Hand, table: string, where: string): Promise<string | undefined> {
  const rows = await account.select<{ id: string }>(
    `select id from ${table} where not hidden and ${where} order by rowid`,
  );
  return pick(rows, what)?.id;
}

const onJob = (where: string, act: (hand: Hand, jobId: string) => Promise<unknown>) => async (hand: Hand) => {
  const jobId = await pickId(hand, 'jobs', where);
  if (jobId) await act(hand, jobId);
};

/** Some are large enough to go in parts. */
const bytesOf = ({ action, serial, how }: Hand): Uint8Array =>
  new Uint8Array(sampleFile(action === 'clip' ? 'audio/mpeg' : 'image/jpeg', how % 4 === 0 ? 30_000 : 200, serial));

const photoOf = (hand: Hand) => ({ kind: 'photo', mime: 'image/jpeg', bytes: bytesOf(hand), place: null }) as const;

/** Resolves to the media id, if the capture was saved. */
async function enterFile(hand: Hand, saving: Promise<unknown>): Promise<string | undefined> {
  const row = await hand.world.ledger.enter(hand.account, 'file', hash('sha256', bytesOf(hand)), await attempt(saving));
  return row?.id as string | undefined;
}

async function answer(
  { world, account, phone }: Hand,
  jobId: string,
  fieldKey: string,
  value: unknown,
): Promise<boolean> {
  await world.ledger.noteIfUnsent(account, `${jobId}.${fieldKey}`);
  const finished = await attempt(client.setAnswer(phone, jobId, fieldKey, value));
  await world.ledger.enter(account, 'answer', `${jobId}.${fieldKey} ${JSON.stringify(value)}`, finished);
  return finished;
}

async function readAnswer({ account }: Hand, jobId: string, fieldKey: string): Promise<string | undefined> {
  const [row] = await account.select<{ value: string }>(
    'select value from answers join jobs on jobs.id = jobId where jobId = ? and fieldKey = ? and answers.round >= firstRound',
    jobId,
    fieldKey,
  );
  return row?.value;
}

async function editMaterials(hand: Hand): Promise<string | undefined> {
  const { world, account, phone, serial } = hand;
  if (
    !(await pickId(hand, 'material_submissions', OPEN)) &&
    (await pickId(hand, 'outlets', `id = '${world.outlets[0].id}'`))
  )
    await attempt(client.startMaterials(phone, world.outlets[0].id, null));
  const id = await pickId(hand, 'material_submissions', OPEN);
  if (!id) return;
  const content = { lines: [{ name: 'Copper pipe', qty: serial, unit: 'm' }], note: `materials ${serial}` };
  const finished = await attempt(client.saveMaterials(phone, id, content));
  await world.ledger.enter(account, 'materials', content.note, finished);
  return finished ? id : undefined;
}

async function addresseeOf(hand: Hand): Promise<client.Addressee> {
  const jobId = hand.how % 3 > 0 && (await pickId(hand, 'jobs', 'true'));
  return {
    conversationId: jobId ? jobConversationId(jobId) : generalConversationId(hand.account.session.user.id),
    title: '',
  };
}

export const TECHNICIAN_ACTIONS = {
  edit: onJob(OPEN, (hand, jobId) =>
    hand.how % 3 > 0 ? answer(hand, jobId, 'note', `note ${hand.serial}`) : answer(hand, jobId, 'volts', hand.serial),
  ),

  capture: onJob(OPEN, async (hand, jobId) => {
    if (!(await enterFile(hand, client.addCapture(hand.phone, jobId, 'photo', photoOf(hand))))) return;
    await hand.world.ledger.enter(
      hand.account,
      'answer',
      `${jobId}.photo ${await readAnswer(hand, jobId, 'photo')}`,
      true,
    );
  }),

  removePhoto: onJob(OPEN, async (hand, jobId) => {
    const listed: string[] = JSON.parse((await readAnswer(hand, jobId, 'photo')) ?? '[]');
    if (listed.length > 0) await answer(hand, jobId, 'photo', listed.slice(1));
  }),

  submit: onJob(OPEN, async (hand, jobId) => {
    if ((await readAnswer(hand, jobId, 'volts')) || (await answer(hand, jobId, 'volts', hand.serial)))
      await attempt(client.submitJob(hand.phone, jobId));
  }),

  reopen: onJob("status = 'submitted' and frozenRound < round", ({ phone }, jobId) =>
    attempt(client.reopenJob(phone, jobId)),
  ),

  async startJob(hand: Hand) {
    const { regionId } = hand.world.outlets[0];
    const known = hand.how % 2 > 0 && (await pickId(hand, 'outlets', `regionId = '${regionId}'`));
    const outlet = known || { name: `Stall ${hand.serial}`, regionId, addressText: '', pin: null };
    if ((await hand.account.select('select id from form_templates')).length === 0) return;
    await attempt(
      client
        .startUnplannedJob(hand.phone, { outlet, jobType: 'amc', equipmentId: null, scheduledDate: '2027-01-06' })
        .then((id) => hand.world.jobIds.push(id)),
    );
  },

  editMaterials,

  async photographMaterials(hand: Hand) {
    const id = await editMaterials(hand);
    const photoId = id && (await enterFile(hand, client.setMaterialsPhoto(hand.phone, id, photoOf(hand))));
    if (photoId) await hand.world.ledger.enter(hand.account, 'materials', photoId, true);
  },

  async submitMaterials(hand: Hand) {
    const id = (await pickId(hand, 'material_submissions', `${OPEN} and lines != '[]'`)) ?? (await editMaterials(hand));
    if (!id) return;
    await attempt(client.submitMaterials(hand.phone, id));
    // What a device submits is its last value, even if it was typed on another.
    const [own] = await hand.account.select<{ note: string }>(
      'select note from material_submissions where id = ? and deviceId = ?',
      id,
      hand.phone.memory.current.deviceId,
    );
    if (own) await hand.world.ledger.enter(hand.account, 'materials', own.note, true);
  },
};

export const SUPERVISOR_ACTIONS = {
  async decide({ world, account, phone, what, how, serial }: Hand) {
    if (how % 5 > 0) phone.sync.request();
    await world.settle();
    const remark = `remark ${serial}`;
    let finished = false;
    await attempt(
      client.getQcQueue(phone).then(async (queue) => {
        const item = pick(queue, what);
        if (!item) return;
        const { targetType, id: targetId, round } = item;
        await client.decide(phone, {
          targetType,
          targetId,
          round,
          remark,
          decision: how % 3 > 0 ? 'returned' : 'approved',
        });
        finished = true;
      }),
    );
    await world.ledger.enter(account, 'decision', remark, finished);
  },
};

/** Until a phone has heard of a restore, it takes for confirmed what the server has lost. */
export async function knowsOfRestore(world: World, { phone }: Account): Promise<boolean> {
  const { epoch } = await world.server.services.db
    .selectFrom('change_counter')
    .select('epoch')
    .executeTakeFirstOrThrow();
  return phone?.memory.current.epoch === epoch;
}

const CLOCK_ERRORS_MS = [0, 90_000, -90_000, 40 * 86_400_000, -400 * 86_400_000];

export const ANYONES_ACTIONS = {
  sync: async ({ phone }: Hand) => phone.sync.request(),

  async message(hand: Hand) {
    const text = `message ${hand.serial}`;
    const finished = await attempt(client.sendText(hand.phone, await addresseeOf(hand), text));
    await hand.world.ledger.enter(hand.account, 'message', text, finished);
  },

  async clip(hand: Hand) {
    const clip = { ...photoOf(hand), kind: 'voice', mime: 'audio/mpeg', durationS: 2 } as const;
    const voiceId = await enterFile(hand, client.sendClip(hand.phone, await addresseeOf(hand), clip));
    if (voiceId) await hand.world.ledger.enter(hand.account, 'message', voiceId, true);
  },

  async freeSpace({ world, account, phone }: Hand) {
    if (await knowsOfRestore(world, account)) await attempt(client.freeSpace(phone));
  },

  async toggleSignal({ account, phone }: Hand) {
    account.online = !account.online;
    phone.sync.setOnline(account.online);
  },

  async setClock({ account, how }: Hand) {
    account.clockErrorMs = pick(CLOCK_ERRORS_MS, how) as number;
  },
};

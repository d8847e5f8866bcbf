// What technicians do on their phones.
import * as client from '@field-service/client';
import type { Step } from '@field-service/domain';
import { deviceOf } from '../account.ts';
import { FIRST_DAY } from '../company.ts';
import { keep, photoOf } from './captures.ts';
import { attempt, type Hand, handOf, pick, pickId } from './turn.ts';

export const OPEN = "status in ('assigned', 'draft', 'returned')";

/** The outlets that the app offers to choose from. */
const OFFERED = 'regionId in (select id from regions where not hidden)';

export const onJob = (where: string, act: (hand: Hand, jobId: string) => Promise<unknown>) => async (hand: Hand) => {
  const jobId = await pickId(hand, 'jobs', where);
  if (jobId) await act(hand, jobId);
};

async function answer(hand: Hand, jobId: string, fieldKey: string, value: unknown): Promise<boolean> {
  const { world, account, phone } = hand;
  await world.ledger.noteIfUnsent(account, `${jobId}.${fieldKey}`);
  const finished = await attempt(client.setAnswer(phone, jobId, fieldKey, value));
  await enterAnswer(hand, jobId, fieldKey, JSON.stringify(value), finished);
  return finished;
}

async function enterAnswer(
  { world, account, phone }: Hand,
  jobId: string,
  key: string,
  json: string,
  finished: boolean,
) {
  const row = await world.ledger.enter(account, 'answer', `${jobId}.${key} ${json}`, finished);
  if (!row) return;
  const at = world.clock.now();
  world.witness.typings.push({ device: deviceOf(account), row, at, clockIsRight: phone.now() === at });
  await world.witness.noteWorkOn(account, jobId);
}

async function readAnswer({ account }: Hand, jobId: string, fieldKey: string): Promise<string | undefined> {
  const [row] = await account.select<{ value: string }>(
    'select value from answers join jobs on jobs.id = jobId where jobId = ? and fieldKey = ? and answers.round >= firstRound',
    jobId,
    fieldKey,
  );
  return row?.value;
}

/** The keys of the job's version of its form. */
async function readKeys({ account }: Hand, jobId: string): Promise<string[]> {
  const [form] = await account.select<{ steps: string }>(
    'select steps from form_templates join jobs on templateId = form_templates.id where jobs.id = ?',
    jobId,
  );
  return (JSON.parse(form.steps) as Step[]).flatMap(({ fields }) => fields.map(({ key }) => key));
}

export const edit = (hand: Hand, jobId: string): Promise<boolean> =>
  hand.how % 3 > 0 ? answer(hand, jobId, 'note', `note ${hand.serial}`) : answer(hand, jobId, 'volts', hand.serial);

/** Answers what the form asks for, the field that only its version has included, and submits. */
export async function submit(hand: Hand, jobId: string): Promise<void> {
  const { world, account, phone, serial, how } = hand;
  const elsewhere = `${OFFERED} and id != (select outletId from jobs where id = '${jobId}')`;
  for (const key of await readKeys(hand, jobId)) {
    const value =
      (key === 'volts' && serial) ||
      (key === 'destination' && (await pickId({ ...hand, what: how }, 'outlets', elsewhere, 'name'))) ||
      (key === 'verdict' && how % 7 === 6 && 'needs_another_visit') ||
      (key.startsWith('new_') && `new ${serial}`);
    if (await readAnswer(hand, jobId, key)) continue;
    if (value ? !(await answer(hand, jobId, key, value)) : key === 'destination') return;
  }
  await attempt(client.submitJob(phone, jobId));
  await world.witness.noteWorkOn(account, jobId);
}

/** For an outlet, or now and then for a job. */
async function startMaterials(hand: Hand): Promise<void> {
  const jobId = (hand.how % 4 === 1 && (await pickId(hand, 'jobs', 'true'))) || null;
  const where = jobId ? `id = (select outletId from jobs where id = '${jobId}')` : OFFERED;
  const outletId = await pickId({ ...hand, what: 0 }, 'outlets', where, 'name');
  if (outletId) await attempt(client.startMaterials(hand.phone, outletId, jobId));
}

async function editMaterials(hand: Hand): Promise<string | undefined> {
  const { world, account, phone, serial } = hand;
  if (!(await pickId(hand, 'material_submissions', OPEN))) await startMaterials(hand);
  const id = await pickId(hand, 'material_submissions', OPEN);
  if (!id) return;
  const content = { lines: [{ name: 'Copper pipe', qty: serial, unit: 'm' }], note: `materials ${serial}` };
  const finished = await attempt(client.saveMaterials(phone, id, content));
  await world.ledger.enter(account, 'materials', content.note, finished);
  return finished ? id : undefined;
}

export const TECHNICIAN_ACTIONS = {
  edit: onJob(OPEN, edit),

  /** The second edit is made without sight of the first, and either may arrive first. */
  editOnTwoPhones: onJob(OPEN, async (hand, jobId) => {
    const { world, account, how, serial } = hand;
    await answer(hand, jobId, 'note', `note ${serial}`);
    world.clock.advance(100);
    await world.settle(0);
    const others = world.accounts.filter(
      (other) => other !== account && other.phone && other.session.user.id === account.session.user.id,
    );
    const other = pick(others, how);
    const second = other && handOf(hand, other);
    if (!second || !(await pickId(second, 'jobs', `id = '${jobId}' and ${OPEN}`))) return;
    await answer(second, jobId, 'note', `second note ${serial}`);
    (how % 4 < 2 ? second : hand).phone.sync.request();
  }),

  capture: onJob(OPEN, async (hand, jobId) => {
    if (!(await keep(hand, photoOf(hand), (photo) => client.addCapture(hand.phone, jobId, 'photo', photo)))) return;
    await enterAnswer(hand, jobId, 'photo', (await readAnswer(hand, jobId, 'photo')) as string, true);
  }),

  removePhoto: onJob(OPEN, async (hand, jobId) => {
    const listed: string[] = JSON.parse((await readAnswer(hand, jobId, 'photo')) ?? '[]');
    if (listed.length > 0) await answer(hand, jobId, 'photo', listed.slice(1));
  }),

  submit: onJob(OPEN, submit),

  reopen: onJob("status = 'submitted' and frozenRound < round", ({ phone }, jobId) =>
    attempt(client.reopenJob(phone, jobId)),
  ),

  /** At a new outlet, or at a known one and on a unit there if it has any. */
  async startJob(hand: Hand) {
    const { account, phone, how, serial } = hand;
    const regionId = pick(phone.status.get().user.regionIds, how >> 2);
    if (!regionId || (await account.select("select id from form_templates where jobType = 'amc'")).length === 0) return;
    const known = how % 2 > 0 && (await pickId(hand, 'outlets', `regionId = '${regionId}'`, 'name'));
    const outlet = known || { name: `Stall ${serial}`, regionId, addressText: '', pin: null };
    const equipmentId = (known && (await pickId(hand, 'equipment', `outletId = '${known}'`, 'serial'))) || null;
    await attempt(client.startUnplannedJob(phone, { outlet, jobType: 'amc', equipmentId, scheduledDate: FIRST_DAY }));
  },

  editMaterials,

  async photographMaterials(hand: Hand) {
    const id = await editMaterials(hand);
    const photoId = id && (await keep(hand, photoOf(hand), (photo) => client.setMaterialsPhoto(hand.phone, id, photo)));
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

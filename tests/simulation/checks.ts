// What must hold once all is quiet. Who may see what is stated here afresh, not taken from the server's code.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { getUnsentCount, type Phone } from '@field-service/client';
import { verifyRecords } from '@field-service/server/testing';
import type { Account } from './account.ts';
import { isKept } from './ledger.ts';
import { readServerRecord, type ServerRecord } from './server-record.ts';
import type { World } from './world.ts';

type Row = { id: string } & Record<string, unknown>;
type Work = ServerRecord['jobs' | 'materials'][number];

const WORK_COLUMNS = ['status', 'round', 'frozenRound', 'qcRemark', 'decidedAt'];

function same(label: string, found: unknown, expected: unknown): void {
  assert.deepEqual(
    found,
    expected,
    `${label}\nfound    ${JSON.stringify(found)}\nexpected ${JSON.stringify(expected)}`,
  );
}

const repeatsIn = (keys: unknown[]): unknown[] => keys.filter((key, index) => keys.indexOf(key) !== index);

/** The files that a restore took and no phone can give back. */
const lostFiles = (world: World, { media, storedHashes }: ServerRecord) =>
  media.filter(({ id }) => world.restored && !storedHashes.has(id));

function checkNothingLost(world: World, record: ServerRecord): void {
  const lost = world.ledger.entries().filter((entry) => !isKept(entry, record));
  same(
    'Lost',
    lost.map(({ kind, account, value }) => `${account.name}'s ${kind} ${value}`),
    [],
  );
  const excused = lostFiles(world, record).flatMap(({ jobId, submissionId }) => [jobId, submissionId]);
  const stuck = [...record.jobs, ...record.materials].filter(
    ({ id, status, round, frozenRound }) => status === 'submitted' && frozenRound < round && !excused.includes(id),
  );
  same('Stuck before QC', stuck, []);
}

function checkNothingDoubled({ messages, decisions, audit, jobs }: ServerRecord): void {
  same('Doubled message', repeatsIn(messages.map(({ text, voiceId }) => text ?? voiceId)), []);
  const standing = decisions.filter(({ outcome }) => outcome === 'applied');
  same('Doubled decision', repeatsIn(standing.map(({ targetId, round }) => `${targetId} ${round}`)), []);
  const once = audit.filter(({ action }) => /\.(created|queued|approved|returned)$/.test(action));
  const events = once.map(({ action, targetId, detail }) => `${action} ${targetId} ${JSON.parse(detail).round}`);
  same('Doubled audit entry', repeatsIn(events), []);
  for (const { targetId, decision } of standing) {
    const job = jobs.find(({ id }) => id === targetId);
    if (job && decision === 'approved') same(`Approval of ${targetId} undone`, job.status, 'approved');
  }
}

/** Apart from what came too late, what stands is some device's last value, and messages keep their writer's order. */
function checkOrder(world: World, { jobs, lateWork, messages }: ServerRecord): void {
  const entries = world.ledger.entries();
  for (const job of jobs.filter(({ id }) => !world.restored && !lateWork.some(({ jobId }) => jobId === id))) {
    for (const [fieldKey, { value }] of Object.entries<{ value: string }>(JSON.parse(job.answers))) {
      const standing = `${job.id}.${fieldKey} ${value}`;
      assert(
        entries.some((entry) => entry.value === standing),
        `Out of order: ${standing} beat a later edit.`,
      );
    }
  }
  const written = entries.filter(({ kind }) => kind === 'message');
  for (const thread of Map.groupBy(written, ({ account, row }) => `${account.name} ${row.conversationId}`).values()) {
    const ids = thread.map(({ row }) => row.id);
    same(
      'Out of order',
      messages.map(({ id }) => id).filter((id) => ids.includes(id)),
      ids,
    );
  }
}

function shareOf(userId: string, record: ServerRecord) {
  const user = record.users.find(({ id }) => id === userId);
  const authorOf = (work: Work) => ('assigneeId' in work ? work.assigneeId : work.submitterId);
  const concerns = (work: Work) =>
    user?.role === 'technician' ? authorOf(work) === userId : user?.regionIds.includes(work.regionId);
  const isTheirs = (work: Work) =>
    concerns(work) && (user?.role === 'technician' || (work.frozenRound === work.round && work.status !== 'cancelled'));
  const jobs = record.jobs.filter(isTheirs);
  const materials = record.materials.filter(isTheirs);
  const conversationIds = [`general.${userId}`, ...record.jobs.filter(concerns).map(({ id }) => `job.${id}`)];
  const firstRounds = new Map(
    [...jobs, ...materials].map((work) => [work.id, 'firstRound' in work ? work.firstRound : 1]),
  );
  return {
    jobs,
    materials,
    conversationIds,
    ids: [...firstRounds.keys(), ...conversationIds],
    answers: jobs.flatMap((job) =>
      Object.entries<object>(JSON.parse(job.answers)).map(([key, answer]) => ({ id: `${job.id}.${key}`, ...answer })),
    ),
    messages: record.messages.filter(({ conversationId }) => conversationIds.includes(conversationId)),
    decisions: record.decisions.filter(
      ({ targetId, round, outcome }) => outcome === 'applied' && round >= (firstRounds.get(targetId) ?? Infinity),
    ),
  };
}

async function checkPhone(world: World, account: Account, record: ServerRecord): Promise<void> {
  const { name, select, files } = account;
  const share = shareOf(account.session.user.id, record);
  same(`Stuck: ${name} fails to sync`, account.phone?.status.get().failure?.message, undefined);

  // What only a restore leaves behind, each shown to the user as failed: a file that is gone, a message to a job that is.
  const stranded = await select<Row>(
    `select coalesce(jobId, submissionId, conversationId) as id from files join media_items using (id) where problem = 'file_missing'
     union select conversationId from messages where position is null and problem in ('forbidden', 'unknown_clip')`,
  );
  if (!world.restored) same(`Stuck: ${name} has failed items`, stranded, []);
  same(`Stuck: ${name} has unsent work`, await getUnsentCount(account.phone as Phone), stranded.length);
  const excused = stranded.flatMap(({ id }) => [id, id.replace(/^job\./, '')]).filter((id) => !share.ids.includes(id));

  const held = await select<Row>(
    `select id from jobs union select id from material_submissions union select jobId from answers union select targetId from qc_decisions
     union select conversationId from messages union select coalesce(jobId, submissionId, conversationId) from media_items`,
  );
  same(
    `Leaked to ${name}`,
    held.filter(({ id }) => !share.ids.includes(id) && !excused.includes(id)),
    [],
  );

  async function compare(table: string, owner: string, expected: { id: string }[], columns: string[]): Promise<void> {
    const lines = (rows: { id: string }[]) =>
      rows.map((row) => JSON.stringify(['id', ...columns].map((column) => (row as Row)[column]))).sort();
    const rows = (await select<Row>(`select * from ${table}`)).filter((row) => !excused.includes(row[owner] as string));
    // A message that a restore took stays with those who had read it.
    const compared =
      table === 'messages' && world.restored
        ? rows.filter((row) => record.messages.some(({ id }) => id === row.id))
        : rows;
    same(`Disagreement: ${name}'s ${table}`, lines(compared), lines(expected));
  }
  await compare('jobs', 'id', share.jobs, [...WORK_COLUMNS, 'firstRound', 'assigneeId', 'templateId']);
  await compare('material_submissions', 'id', share.materials, [...WORK_COLUMNS, 'lines', 'note', 'photoId']);
  await compare('answers', 'jobId', share.answers, ['value', 'round']);
  await compare('qc_decisions', 'targetId', share.decisions, ['decision', 'round']);
  await compare('messages', 'conversationId', share.messages, ['text', 'voiceId', 'position']);

  for (const file of await select<{ name: string; sha256: string }>(
    'select name, sha256 from files join media_items using (id) where not absent',
  ))
    same(`Damaged file ${file.name} on ${name}`, hash('sha256', files.get(file.name) ?? ''), file.sha256);
}

/** Throws at the first broken promise. Returns the server's record. */
export async function checkPromises(world: World): Promise<ServerRecord> {
  const record = await readServerRecord(world.server);
  same('The server failed', world.faults, []);
  checkNothingLost(world, record);
  checkNothingDoubled(record);
  checkOrder(world, record);
  same('Damaged record', (await verifyRecords(world.server.services)).faults, []);
  for (const account of world.accounts) await checkPhone(world, account, record);
  return record;
}

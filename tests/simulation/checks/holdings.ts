// Each phone holds all that is its user's, as the server has it, and nothing else.
import { hash } from 'node:crypto';
import { getUnsentCount, type Phone } from '@field-service/client';
import type { Account } from '../account.ts';
import type { ServerRecord } from '../server-record.ts';
import type { World } from '../world.ts';
import { none, same } from './same.ts';

type Row = { id: string } & Record<string, unknown>;
type Work = ServerRecord['jobs' | 'materials'][number];

const WORK_COLUMNS = ['status', 'round', 'frozenRound', 'qcRemark', 'decidedAt', 'outletId'];

const linesOf = (rows: { id: string }[], columns: string[]): string[] =>
  rows.map((row) => JSON.stringify(['id', ...columns].map((column) => (row as Row)[column]))).sort();

function shareOf(userId: string, record: ServerRecord) {
  const user = record.users.find(({ id }) => id === userId);
  const regionIds: string[] = JSON.parse(user.regionIds);
  const regionOf = (outletId: string | null) => record.outlets.find(({ id }) => id === outletId)?.regionId;
  const isLocal = (outletId: string | null) => regionIds.includes(regionOf(outletId));
  const authorOf = (work: Work) => ('assigneeId' in work ? work.assigneeId : work.submitterId);
  const concerns = (work: Work) => (user.role === 'technician' ? authorOf(work) === userId : isLocal(work.outletId));
  const isTheirs = (work: Work) =>
    concerns(work) && (user.role === 'technician' || (work.frozenRound === work.round && work.status !== 'cancelled'));
  const jobs = record.jobs.filter(isTheirs);
  const materials = record.materials.filter(isTheirs);
  const conversationIds = [`general.${userId}`, ...record.jobs.filter(concerns).map(({ id }) => `job.${id}`)];
  const firstRounds = new Map(
    [...jobs, ...materials].map((work) => [work.id, 'firstRound' in work ? work.firstRound : 1]),
  );
  // A cancelled job shows what its technician sent too late, if that was done on the job as it stands.
  const shownOn = (job: ServerRecord['jobs'][number]): string =>
    record.lateWork.findLast(
      (late) =>
        job.status === 'cancelled' &&
        late.jobId === job.id &&
        late.authorId === userId &&
        (['outletId', 'equipmentId', 'templateId'] as const).every((term) => late[term] === job[term]),
    )?.answers ?? job.answers;
  return {
    jobs,
    materials,
    regionIds,
    outlets: record.outlets.filter(({ id }) => isLocal(id)),
    units: record.units.filter(({ outletId }) => isLocal(outletId)),
    ids: [...firstRounds.keys(), ...conversationIds],
    answers: jobs.flatMap((job) =>
      Object.entries<object>(JSON.parse(shownOn(job))).map(([key, answer]) => ({ id: `${job.id}.${key}`, ...answer })),
    ),
    messages: record.messages.filter(({ conversationId }) => conversationIds.includes(conversationId)),
    decisions: record.decisions.filter(
      ({ targetId, round, outcome }) => outcome === 'applied' && round >= (firstRounds.get(targetId) ?? Infinity),
    ),
  };
}

type Share = ReturnType<typeof shareOf>;

async function checkWork(world: World, account: Account, record: ServerRecord, share: Share): Promise<void> {
  const { name, select } = account;
  // What only a restore leaves behind, each shown to the user as failed: a file that is gone, a message to a job that is.
  const stranded = await select<Row>(
    `select coalesce(jobId, submissionId, conversationId) as id from files join media_items using (id) where problem = 'file_missing'
     union select conversationId from messages where position is null and problem in ('forbidden', 'unknown_clip')`,
  );
  if (!world.restored) none(`Stuck: ${name} has failed items`, stranded);
  const refused = await select<Row>('select id, reason, message from refusals where not stored');
  none(`Stuck: ${name} is refused for ever`, refused);
  same(`Stuck: ${name} has unsent work`, await getUnsentCount(account.phone as Phone), stranded.length);
  const excused = stranded.flatMap(({ id }) => [id, id.replace(/^job\./, '')]).filter((id) => !share.ids.includes(id));

  const held = await select<Row>(
    `select id from jobs union select id from material_submissions union select jobId from answers union select targetId from qc_decisions
     union select conversationId from messages union select id from conversations
     union select coalesce(jobId, submissionId, (select conversationId from messages where voiceId = media_items.id), conversationId) from media_items`,
  );
  none(
    `Leaked to ${name}`,
    held.filter(({ id }) => !share.ids.includes(id) && !excused.includes(id)),
  );

  async function compare(table: string, owner: string, expected: { id: string }[], columns: string[]): Promise<void> {
    const rows = (await select<Row>(`select * from ${table}`)).filter((row) => !excused.includes(row[owner] as string));
    // A message that a restore took stays with those who had read it.
    const isOnServer = (row: Row) =>
      record.messages.some(({ id, conversationId }) => id === row.id && conversationId === row.conversationId);
    const compared = table === 'messages' && world.restored ? rows.filter(isOnServer) : rows;
    same(`Disagreement: ${name}'s ${table}`, linesOf(compared, columns), linesOf(expected, columns));
  }
  await compare('jobs', 'id', share.jobs, [
    ...WORK_COLUMNS,
    'firstRound',
    'assigneeId',
    'templateId',
    'equipmentId',
    'scheduledDate',
  ]);
  await compare('material_submissions', 'id', share.materials, [...WORK_COLUMNS, 'lines', 'note', 'photoId']);
  await compare('answers', 'jobId', share.answers, ['value', 'round']);
  await compare('qc_decisions', 'targetId', share.decisions, ['decision', 'round']);
  await compare('messages', 'conversationId', share.messages, ['text', 'voiceId', 'position']);
  if (account.session.user.role === 'technician')
    none(
      `Leaked to ${name}: what is for reviewers`,
      await select("select id from jobs where flags != '[]' or effect is not null"),
    );
}

/** The user's regions with their outlets and units, up to date; and from elsewhere only what held work names. */
async function checkPlaces({ name, select }: Account, record: ServerRecord, share: Share): Promise<void> {
  const idsOf = async (query: string) => (await select<Row>(query)).map(({ id }) => id).sort();
  same(`Leaked to ${name}, or missing: regions`, await idsOf('select id from regions'), share.regionIds.toSorted());
  const knownIds = [...record.outlets, ...record.units].map(({ id }) => id);
  const destinations = await idsOf("select value ->> '$' as id from answers where fieldKey = 'destination'");
  for (const [table, local, columns, needed, allowed] of [
    [
      'outlets',
      share.outlets,
      ['name', 'regionId', 'addressText', 'visits'],
      'select outletId as id from jobs union select outletId from material_submissions',
      destinations,
    ],
    [
      'equipment',
      share.units,
      ['serial', 'outletId', 'model', 'status', 'visits'],
      'select equipmentId as id from jobs where equipmentId is not null',
      [],
    ],
  ] as const) {
    const rows = await select<Row>(`select * from ${table}`);
    const [localIds, neededIds] = [local.map(({ id }) => id), await idsOf(needed)];
    none(
      `Leaked to ${name}: ${table}`,
      rows.filter(({ id }) => ![...localIds, ...neededIds, ...allowed].includes(id)),
    );
    none(
      `Missing from ${name}: ${table} of its work`,
      neededIds.filter((id) => knownIds.includes(id) && !rows.some((row) => row.id === id)),
    );
    const shown = rows.filter(({ id, hidden }) => localIds.includes(id) && !hidden);
    same(`Disagreement: ${name}'s ${table}`, linesOf(shown, [...columns]), linesOf(local, [...columns]));
  }
}

/** Each file in the phone's folder is whole, and is the evidence or the clip of something that the phone holds. */
async function checkFiles({ name, select, files }: Account): Promise<void> {
  const media = await select<{ id: string; sha256: string | null }>(
    'select id, sha256 from media_items union select voiceId, null from messages where voiceId is not null',
  );
  none(
    `Leaked to ${name}: files`,
    [...files.keys()].filter((file) => !media.some(({ id }) => file.startsWith(`${id}.`))),
  );
  for (const file of await select<{ name: string; sha256: string }>(
    'select name, sha256 from files join media_items using (id) where not absent',
  ))
    same(`Damaged file ${file.name} on ${name}`, hash('sha256', files.get(file.name) ?? ''), file.sha256);
}

export async function checkPhone(world: World, account: Account, record: ServerRecord): Promise<void> {
  const share = shareOf(account.session.user.id, record);
  same(`Stuck: ${account.name} fails to sync`, account.phone?.status.get().failure?.message, undefined);
  await checkWork(world, account, record, share);
  await checkPlaces(account, record, share);
  await checkFiles(account);
}

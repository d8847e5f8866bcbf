// What is checked of each request as it passes, since the state at the end no longer shows it. A phone erases what is
// not its user's, for one, but it should never have been sent it.
import { unpackRows } from '@field-service/domain';
import type { TestServer } from '@field-service/server/testing';
import { decodeJwt } from 'jose';
import type { Answer, Call, Send } from '../network.ts';
import { withPauses } from '../pauses.ts';

type Db = TestServer['services']['db'];
type Caller = { id: string; role: string; regionIds: string };

export type Findings = { faults: string[]; outOfRegion: Set<string> };

const never = () => undefined;

/** The decisions in a push that are new to the server, on work outside their sender's regions. */
async function findOutOfRegion(db: Db, { regionIds }: Caller, { body }: Call): Promise<string[]> {
  const found: string[] = [];
  for (const { id, targetType, targetId, seal } of JSON.parse(body as string).changes.qc_decisions?.updated ?? []) {
    const table = targetType === 'job' ? 'jobs' : 'material_submissions';
    const work = await db.selectFrom(table).select('regionId').where('id', '=', targetId).executeTakeFirst();
    const known = await db.selectFrom('qc_decisions').select('id').where('id', '=', id).executeTakeFirst();
    // One that has a seal stood before a restore, which may have lost its reviewer the region too.
    if (work && !known && !seal && !regionIds.includes(work.regionId)) found.push(id);
  }
  return found;
}

/** The records in a page that are not its caller's to see. Work brings its own outlet and unit along. */
async function findLeaks(db: Db, caller: Caller, { body }: Answer): Promise<string[]> {
  const { changes } = JSON.parse(String(body));
  const rowsOf = (table: string) => unpackRows(table, changes[table]?.columns ?? {});
  const isLocal = (regionId: unknown) => JSON.parse(caller.regionIds).includes(regionId);
  const outlets = await db.selectFrom('outlets').select(['id', 'regionId']).execute();
  const work = [...rowsOf('jobs'), ...rowsOf('material_submissions')];
  const isOfWork = (id: unknown) => work.some((row) => row.id === id);
  const isTheirs = (row: Record<string, unknown>) =>
    caller.role === 'technician'
      ? (row.assigneeId ?? row.submitterId) === caller.id
      : isLocal(row.regionId) && row.frozenRound === row.round;
  const mayBeSent: Record<string, (row: Record<string, unknown>) => boolean> = {
    regions: ({ id }) => isLocal(id),
    outlets: ({ id, regionId }) => isLocal(regionId) || work.some(({ outletId }) => outletId === id),
    equipment: ({ id, outletId }) =>
      isLocal(outlets.find((outlet) => outlet.id === outletId)?.regionId) ||
      work.some(({ equipmentId }) => equipmentId === id),
    jobs: isTheirs,
    material_submissions: isTheirs,
    answers: ({ jobId }) => isOfWork(jobId),
    qc_decisions: ({ targetId }) => isOfWork(targetId),
  };
  return Object.entries(mayBeSent).flatMap(([table, allows]) =>
    rowsOf(table).flatMap((row) => (allows(row) ? [] : `Sent to the wrong phone: ${table} ${row.id}`)),
  );
}

export function watchReplies(send: Send, serverNow: () => TestServer, { faults, outOfRegion }: Findings): Send {
  return async (call) => {
    const [path] = call.url.split('?');
    const { db, now } = serverNow().services;
    const startedAt = now();
    const isPush = path === '/sync/push';
    if (!isPush && path !== '/sync/pull') return send(call);
    const userId = decodeJwt(call.headers.authorization.slice('Bearer '.length)).sub as string;
    const caller = await withPauses(never, () =>
      db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    );
    const decisions = isPush ? await withPauses(never, () => findOutOfRegion(db, caller, call)) : [];

    const answer = await send(call);
    if (answer.body.includes('"server_fault"')) faults.push(`${call.url} failed: ${answer.body}`);
    // A request that was overtaken by a later step may have been judged before or after the office changed a region.
    if (now() !== startedAt || !answer.body.includes(isPush ? '"rejected"' : '"changes"')) return answer;
    for (const id of decisions) outOfRegion.add(id);
    if (!isPush) faults.push(...(await withPauses(never, () => findLeaks(db, caller, answer))));
    return answer;
  };
}

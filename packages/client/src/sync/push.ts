import { isStored, type LooseRow, PushReply, type PushRequest, type Rejection, unitOf } from '@field-service/domain';
import { synchronize } from '@nozbe/watermelondb/sync/index.js';
import { call } from '../api/http.ts';
import { asFailure, type Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import { NEVER_PUSHED, TABLES } from '../store/schema.ts';
import { epochQuery } from './epoch.ts';
import { noteRefusals } from './refusals.ts';

type Pushed = { table: string; row: LooseRow };
type Unit = { key: string; table: string; id: string; rows: Pushed[]; bytes: number };

export type PushOutcome = { acceptedAny: boolean; failure: Failure | null };

const JOB_COLUMNS = [
  'round',
  'currentStep',
  'submittedAt',
  'clockErrorMs',
  'deviceId',
  'rev',
  'outletId',
  'equipmentId',
  'templateId',
  'scheduledDate',
  'firstRound',
  'seal',
];

const ANY_UNPUSHED = `${TABLES.filter((table) => !NEVER_PUSHED.has(table))
  .map((table) => `select 1 from ${table} where _status in ('created', 'updated')`)
  .join(' union all ')} limit 1`;

function toWire(table: string, { _status, _changed, hidden, ...row }: LooseRow): LooseRow {
  if (table === 'equipment') return { id: row.id, seal: row.seal };
  if (table !== 'jobs' && table !== 'material_submissions') return row;
  // Decided work is sent only to a restored server, which must hear of the submission and not of the decision.
  const status = row.status === 'approved' || row.status === 'returned' ? 'submitted' : row.status;
  if (table !== 'jobs') return { ...row, status };
  return { id: row.id, status, ...Object.fromEntries(JOB_COLUMNS.map((column) => [column, row[column]])) };
}

function toUnits(changes: PushRequest['changes']): Unit[] {
  const units = new Map<string, Unit>();
  for (const [table, { created, updated }] of Object.entries(changes)) {
    for (const raw of [...created, ...updated]) {
      const row = toWire(table, raw);
      const leader = unitOf(table, row);
      const key = `${leader.table} ${leader.id}`;
      const unit = units.get(key) ?? { key, ...leader, rows: [], bytes: 0 };
      units.set(key, unit);
      unit.rows.push({ table, row });
      unit.bytes += JSON.stringify(row).length;
    }
  }
  return [...units.values()];
}

function nextBatch(units: Unit[], bytes: number): Unit[] {
  let total = 0;
  const firstLeftOut = units.findIndex((unit, index) => {
    total += unit.bytes;
    return index > 0 && total > bytes;
  });
  return firstLeftOut < 0 ? [...units] : units.slice(0, firstLeftOut);
}

function send(device: Device, batch: Unit[]): Promise<PushReply> {
  const { connection, memory, platform } = device;
  const changes: PushRequest['changes'] = {};
  for (const { table, row } of batch.flatMap((unit) => unit.rows)) {
    changes[table] ??= { created: [], updated: [], deleted: [] };
    changes[table].updated.push(row);
  }
  return call(connection, `/sync/push${epochQuery(device)}`, PushReply, {
    json: { changes, clockOffsetMs: memory.current.clockOffsetMs, phoneTime: Math.round(platform.clock.now()) },
  });
}

/** Sends the units in batches, and returns the rows that must stay unsynced. It never throws: that would undo the accepted batches. */
async function sendAll(device: Device, units: Unit[], outcome: PushOutcome): Promise<{ table: string; id: string }[]> {
  const { pace, platform } = device;
  const refused: Rejection[] = [];
  while (units.length > 0 && !outcome.failure) {
    const batch = nextBatch(units, pace.push.size);
    const started = platform.clock.now();
    let rejected: Rejection[];
    try {
      const reply = await send(device, batch);
      pace.push.succeeded(
        batch.reduce((sum, unit) => sum + unit.bytes, 0),
        platform.clock.now() - started,
      );
      outcome.acceptedAny = true;
      rejected = reply.rejected;
    } catch (error) {
      const failure = asFailure(error);
      pace.push.failed();
      if (failure.status !== 413) outcome.failure = failure;
      if (failure.status !== 413 || batch.length > 1) continue;
      rejected = batch
        .flatMap((unit) => unit.rows)
        .map(({ table, row }) => ({ table, id: row.id, error: failure.code, message: failure.message }));
    }
    try {
      await noteRefusals(device, batch, rejected);
    } catch (error) {
      // The batch stays unsent, so that the server says again what the phone could not write down.
      outcome.failure = asFailure(error);
      break;
    }
    units.splice(0, batch.length);
    refused.push(...rejected.filter((rejection) => !isStored(rejection)));
  }
  return [...refused, ...units.flatMap((unit) => unit.rows).map(({ table, row }) => ({ table, id: row.id }))];
}

export async function pushChanges(device: Device): Promise<PushOutcome> {
  const outcome: PushOutcome = { acceptedAny: false, failure: null };
  if ((await device.store.select(ANY_UNPUSHED)).length === 0) return outcome;
  await synchronize({
    database: device.store.database,
    // `synchronize` always pulls first; an empty pull lets the push go ahead of uploads and the real pull.
    pullChanges: async ({ lastPulledAt }) => ({ changes: {}, timestamp: lastPulledAt ?? 1 }),
    async pushChanges({ changes }) {
      const experimentalRejectedIds: Record<string, string[]> = {};
      for (const { table, id } of await sendAll(device, toUnits(changes), outcome)) {
        experimentalRejectedIds[table] ??= [];
        experimentalRejectedIds[table].push(id);
      }
      return { experimentalRejectedIds };
    },
  });
  return outcome;
}

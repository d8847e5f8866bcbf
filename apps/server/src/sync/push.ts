import {
  furthestOff,
  PushedDecision,
  type PushReply,
  type PushRequest,
  type Rejection,
  type Reviewed,
  rejectionFor,
  type User,
  unitOf,
} from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { isDiskFull } from '../http/errors.ts';
import { acceptJob } from '../jobs/job-push.ts';
import { jobReview } from '../jobs/review.ts';
import { acceptUnit } from '../lifecycle/unit-push.ts';
import { acceptMaterials } from '../materials/material-push.ts';
import { materialReview } from '../materials/material-rows.ts';
import { acceptClip } from '../messages/posting.ts';
import { acceptOutlet } from '../outlets/outlet-push.ts';
import { acceptDecision, type ReviewTarget } from '../qc/decisions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { acceptTemplate } from '../templates/template-pull.ts';
import { requireEpoch } from './epoch.ts';
import { type PushUnit, rowsOf } from './push-unit.ts';

type Accept = (tx: Tx, unit: PushUnit) => Promise<Rejection[]>;

async function acceptDecisions(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  for (const decision of rowsOf(unit, 'qc_decisions', PushedDecision)) {
    const target: ReviewTarget<Reviewed> = decision.targetType === 'job' ? jobReview : materialReview;
    rejected.push(...(await acceptDecision(tx, unit, target, decision)));
  }
  return rejected;
}

/** By the table of the record that leads the unit, in the order in which later ones need earlier ones. */
const ACCEPTORS = new Map<string, Accept>([
  ['form_templates', acceptTemplate],
  ['outlets', acceptOutlet],
  ['equipment', acceptUnit],
  ['jobs', acceptJob],
  ['material_submissions', acceptMaterials],
  ['media_items', acceptClip],
  ['qc_decisions', acceptDecisions],
]);

const refuseTable: Accept = () => Promise.reject(new Refusal(403, 'read_only', 'Phones cannot write to this table.'));

const MOST_UNITS = 5000;
/** More than 4 MB of real rows. Each refused row is named in the reply, so tiny ones would make it huge. */
const MOST_ROWS = 50_000;

/** How much of a push waits for the writer at a time, so that other people's writes get their turn in between. */
const UNITS_A_TURN = 32;
const ROWS_A_TURN = 1000;

const ORDER = [...ACCEPTORS.values()];

type Unit = PushUnit & { accept: Accept };

function* turnsOf(units: Unit[]): Generator<Unit[]> {
  let turn: Unit[] = [];
  let rows = 0;
  for (const unit of units) {
    rows += unit.rows.length;
    if (turn.push(unit) < UNITS_A_TURN && rows < ROWS_A_TURN) continue;
    yield turn;
    turn = [];
    rows = 0;
  }
  if (turn.length > 0) yield turn;
}

const rejectAll = ({ rows }: Unit, rejection: Omit<Rejection, 'table' | 'id'>): Rejection[] =>
  rows.map(({ table, row }) => ({ table, id: row.id, ...rejection }));

/** `onFault` hears of an error that one unit caused, which then refuses that unit alone. */
export async function push(
  { db, write, install, now }: Services,
  user: User,
  { changes, phoneTime, clockOffsetMs: measuredOffsetMs }: PushRequest,
  knownEpoch?: string,
  onFault: (error: unknown) => void = console.error,
): Promise<PushReply> {
  const clockOffsetMs = furthestOff(measuredOffsetMs, phoneTime === undefined ? 0 : now() - phoneTime);
  const lists = Object.values(changes).flatMap(({ created, updated, deleted }) => [created, updated, deleted]);
  if (lists.reduce((sum, list) => sum + list.length, 0) > MOST_ROWS)
    throw new Refusal(413, 'too_large', `A push takes at most ${MOST_ROWS.toLocaleString('en')} rows.`);
  const rejected: Rejection[] = [];
  const units = new Map<string, Unit>();
  for (const [table, { created, updated, deleted }] of Object.entries(changes)) {
    for (const id of deleted)
      rejected.push({
        table,
        id,
        error: 'read_only',
        message: 'Phones cannot delete records. Clear an answer with null.',
      });
    const rows = [...created, ...updated];
    // Several devices' edits of one answer may come together. Of any other record, only the last copy counts.
    for (const row of table === 'answers' ? rows : new Map(rows.map((one) => [one.id, one])).values()) {
      const { table: leader, id } = unitOf(table, row);
      const key = `${leader} ${id}`;
      const accept = ACCEPTORS.get(leader) ?? refuseTable;
      const unit = units.get(key) ?? { id, rows: [], user, clockOffsetMs, install, accept };
      units.set(key, unit);
      unit.rows.push({ table, row });
    }
  }

  if (units.size + rejected.length > MOST_UNITS)
    throw new Refusal(413, 'too_large', `A push takes at most ${MOST_UNITS} jobs or other records.`);

  let epoch: string | undefined;

  /** A write for each unit, so that a refusal undoes only its own; a turn's units still share a commit. */
  async function store(unit: Unit): Promise<Rejection[]> {
    let ownError: unknown;
    try {
      return await write((tx) => {
        requireEpoch(tx, knownEpoch);
        epoch = tx.epoch;
        return unit.accept(tx, unit).catch((error: unknown) => {
          ownError = error;
          throw error;
        });
      });
    } catch (error) {
      // A restore, a full disk or a failed commit concerns the whole push.
      if (error !== ownError || isDiskFull(error as NodeJS.ErrnoException)) throw error;
      if (error instanceof Refusal) {
        const { reason = error.code, ...detail } = error.detail;
        return rejectAll(unit, { error: error.code, reason: String(reason), detail, message: error.message });
      }
      onFault(error);
      return rejectAll(unit, rejectionFor('server_fault'));
    }
  }

  const ordered = [...units.values()].sort((one, other) => ORDER.indexOf(one.accept) - ORDER.indexOf(other.accept));
  const outcomes: Rejection[][] = [rejected];
  for (const turn of turnsOf(ordered)) outcomes.push(...(await Promise.all(turn.map(store))));
  epoch ??= (await db.selectFrom('change_counter').select('epoch').executeTakeFirstOrThrow()).epoch;
  return { epoch, rejected: outcomes.flat() };
}

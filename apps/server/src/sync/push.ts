import {
  PushedDecision,
  type PushReply,
  type PushRequest,
  type Rejection,
  type Reviewed,
  type User,
  unitOf,
} from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { acceptJob } from '../jobs/job-push.ts';
import { jobReview } from '../jobs/review.ts';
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
    rejected.push(...(await acceptDecision(tx, unit.user, target, decision)));
  }
  return rejected;
}

/** By the table of the record that leads the unit, in the order in which later ones need earlier ones. */
const ACCEPTORS = new Map<string, Accept>([
  ['form_templates', acceptTemplate],
  ['outlets', acceptOutlet],
  ['jobs', acceptJob],
  ['material_submissions', acceptMaterials],
  ['media_items', acceptClip],
  ['qc_decisions', acceptDecisions],
]);

const refuseTable: Accept = () => Promise.reject(new Refusal(403, 'read_only', 'Phones cannot write to this table.'));

const MOST_UNITS = 5000;

const ORDER = [...ACCEPTORS.values()];

export async function push(
  { db, write, install }: Services,
  user: User,
  { changes, clockOffsetMs }: PushRequest,
  knownEpoch?: string,
): Promise<PushReply> {
  const deletions: Rejection[] = [];
  const units = new Map<string, PushUnit & { accept: Accept }>();
  for (const [table, { created, updated, deleted }] of Object.entries(changes)) {
    for (const id of deleted)
      deletions.push({
        table,
        id,
        error: 'read_only',
        message: 'Phones cannot delete records. Clear an answer with null.',
      });
    for (const row of [...created, ...updated]) {
      const { table: leader, id } = unitOf(table, row);
      const key = `${leader} ${id}`;
      const accept = ACCEPTORS.get(leader) ?? refuseTable;
      const unit = units.get(key) ?? { id, rows: [], user, clockOffsetMs, install, accept };
      units.set(key, unit);
      unit.rows.push({ table, row });
    }
  }

  if (units.size + deletions.length > MOST_UNITS)
    throw new Refusal(413, 'too_large', `A push takes at most ${MOST_UNITS} jobs or other records.`);

  let epoch: string | undefined;
  // A write for each unit, so that a refusal undoes only its own; they still share a commit.
  const outcomes = await Promise.all(
    [...units.values()]
      .sort((one, other) => ORDER.indexOf(one.accept) - ORDER.indexOf(other.accept))
      .map((unit) =>
        write((tx) => {
          requireEpoch(tx, knownEpoch);
          epoch = tx.epoch;
          return unit.accept(tx, unit);
        }).catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.code === 'restored') throw error;
          return unit.rows.map(({ table, row }) => ({ table, id: row.id, error: error.code, message: error.message }));
        }),
      ),
  );
  epoch ??= (await db.selectFrom('change_counter').select('epoch').executeTakeFirstOrThrow()).epoch;
  return { epoch, rejected: [...deletions, ...outcomes.flat()] };
}

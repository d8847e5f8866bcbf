import { PushedDecision, type PushRequest, type Rejection, type User, unitOf } from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { acceptJob } from '../jobs/job-push.ts';
import { jobReview } from '../jobs/review.ts';
import { acceptDecision } from '../qc/decisions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { type PushUnit, rowsOf } from './push-unit.ts';

type Accept = (tx: Tx, unit: PushUnit) => Promise<Rejection[]>;

async function acceptDecisions(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  for (const decision of rowsOf(unit, 'qc_decisions', PushedDecision))
    rejected.push(...(await acceptDecision(tx, unit, jobReview, decision)));
  return rejected;
}

/** By the table of the record that leads the unit. */
const ACCEPTORS = new Map<string, Accept>([
  ['jobs', acceptJob],
  ['qc_decisions', acceptDecisions],
]);

const refuseTable: Accept = () => Promise.reject(new Refusal(403, 'read_only', 'Phones cannot write to this table.'));

export async function push(
  { write, install }: Services,
  user: User,
  { changes, clockOffsetMs }: PushRequest,
): Promise<Rejection[]> {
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
      const unit = units.get(key) ?? { id, rows: [], user, clockOffsetMs, restored: install.restored, accept };
      units.set(key, unit);
      unit.rows.push({ table, row });
    }
  }

  // A write for each unit, so that a refusal undoes only its own; they still share a commit.
  const outcomes = await Promise.all(
    [...units.values()].map((unit) =>
      write((tx) => unit.accept(tx, unit)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        return unit.rows.map(({ table, row }) => ({ table, id: row.id, error: error.code, message: error.message }));
      }),
    ),
  );
  return [...deletions, ...outcomes.flat()];
}

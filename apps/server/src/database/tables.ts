// Times are epoch milliseconds, yes/no is 1/0 and nested data is JSON text, which both databases store alike.
// `seq` is the change counter's value at a row's last change; pulls are ranges of it.
import type {
  EffectSummary,
  Job,
  MaterialName,
  MaterialSubmission,
  QcDecision,
  Reason,
  Records,
  Region,
  Terms,
  Unit,
} from '@field-service/domain';
import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { ConversationTables } from './tables/conversations.ts';
import type { FileTables } from './tables/files.ts';
import type { FormTables } from './tables/forms.ts';

export type * from './tables/accounts.ts';
export type * from './tables/conversations.ts';
export type * from './tables/files.ts';

export type OutletRow = Omit<Records['outlets'], 'seal'> & {
  /** The name as it is compared. */
  nameKey: string;
  /** For an outlet added in the field, a known one that it may repeat. */
  duplicateOf: string | null;
  createdAt: number;
  seq: number;
};

export type EquipmentRow = Omit<Records['equipment'], 'seal'> &
  Pick<Unit, 'movedAt' | 'visitedAt'> & {
    regionId: string | null;
    /** The serial as it is compared. */
    serialKey: string | null;
    /** JSON: `Placing`, the unit as the office last added or moved it. */
    placing: string | null;
    /** JSON: `UnitFacts`. */
    facts: string;
    seq: number;
  };

export type JobRow = Omit<Job, 'assigneeName'> & {
  /** JSON: `StoredAnswers`. On the job's own row, since they are always read and written together. */
  answers: string;
  /** JSON: pairs of a device id and its highest `rev` by field key; the job's own status has an empty key. */
  revs: string;
  /** The device that submitted the present round. */
  submittedFrom: string | null;
  /** How far that device's clock was behind the server's. */
  clockOffsetMs: number;
  /** JSON: ids of earlier assignees, whose late work is still taken in. */
  formerAssignees: string;
  /** The day in `TIME_ZONE` on which the server took the approval. Stored, so that a paid month never shifts. */
  approvedOn: string | null;
  /** `seq` when the office last changed what its seal covers; 0 if never. A job that follows its unit keeps its own. */
  givenAt: number;
  createdBy: string | null;
  createdAt: number;
  seq: number;
  /** `seq` at the last change that concerned supervisors, so that their pulls skip everything else. */
  reviewSeq: number | null;
};

export type MaterialRow = Omit<MaterialSubmission, 'submitterName'> & {
  /** The edit that stands. */
  deviceId: string;
  rev: number;
  editedAt: number;
  /** JSON: the highest `rev` seen from each device. */
  revs: string;
  createdAt: number;
  seq: number;
  reviewSeq: number | null;
};

/** What the approval of one job does to the equipment. */
export type EffectRow = {
  jobId: string;
  outletId: string;
  destinationId: string | null;
  serialKey: string | null;
  newSerialKey: string | null;
  visitAt: number;
  state: Exclude<EffectSummary['state'], 'planned'>;
  /** JSON: the units and contracts before and after, which a reversal needs. */
  changes: string;
  /** Why it was reversed or dismissed. */
  reason: string | null;
};

export type ContractRow = {
  id: string;
  equipmentId: string;
  assigneeId: string;
  intervalDays: number;
  /** The first visit that has not been approved, and the first that has no job yet. */
  nextDue: string;
  nextJobOn: string;
  endsOn: string | null;
};

export type Tally = { regionId: string; subject: string; status: string; period: string };

export type LateWorkRow = Terms & {
  id: string;
  jobId: string;
  authorId: string;
  reason: 'reassigned' | 'cancelled' | 'left_region' | 'in_review';
  /** JSON: `StoredAnswers`. */
  answers: string;
  submittedAt: number | null;
  state: 'open' | 'sent' | 'dismissed';
  updatedAt: number;
};

export type DecisionRow = QcDecision & {
  /** `held` waits for its round, after a restore; `superseded` came second. */
  outcome: 'applied' | 'held' | 'superseded' | 'refused';
  /** Why it was refused, which a repeat of it is told too. */
  refusal: Reason | null;
  /** 1 if it came back after a restore under the server's seal. */
  sealed: 0 | 1;
  /** `seq` at which it was superseded after being held, when no push was there to be answered. */
  lostAt: number | null;
  receivedAt: number;
};

export type AuditRow = {
  chain: string;
  position: number;
  at: number;
  actorId: string | null;
  action: string;
  targetId: string;
  detail: string;
  hash: string;
};

export type Tables = AccountTables &
  ConversationTables &
  FileTables &
  FormTables & {
    meta: { key: string; value: string };
    /** One row. Every write and pull reads it, so it is where a running server learns of a restore. */
    change_counter: { value: number; epoch: string; restored: 0 | 1 };
    departures: { audience: string; tableName: string; recordId: string; seq: number };
    regions: Region & { seq: number };
    outlets: OutletRow;
    equipment: EquipmentRow;
    jobs: JobRow;
    late_work: LateWorkRow;
    material_submissions: MaterialRow;
    material_names: MaterialName & { seq: number };
    effects: EffectRow;
    effect_units: { unitId: string; jobId: string };
    contracts: ContractRow;
    tallies: Tally & { count: number };
    qc_decisions: DecisionRow;
    audit_log: AuditRow;
    audit_chains: { chain: string; length: number; hash: string };
  };

export type Db = Kysely<Tables>;

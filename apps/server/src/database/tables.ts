// Times are epoch milliseconds, yes/no is 1/0 and nested data is JSON text, which both databases store alike.
// `seq` is the change counter's value at a row's last change; pulls are ranges of it.
import type {
  Equipment,
  FormTemplate,
  Job,
  Outlet,
  PulledMedia,
  QcDecision,
  Region,
  Role,
} from '@field-service/domain';
import type { Kysely } from 'kysely';

export type UserRow = {
  id: string;
  email: string;
  name: string;
  role: Role;
  regionIds: string;
  locale: string;
  active: 0 | 1;
  createdAt: number;
};

export type OutletRow = Outlet & { createdAt: number; seq: number };

export type EquipmentRow = Equipment & { regionId: string | null; seq: number };

export type JobRow = Omit<Job, 'assigneeName'> & {
  /** JSON: `StoredAnswers`. On the job's own row, since they are always read and written together. */
  answers: string;
  /** JSON: the highest `rev` seen, by `<deviceId>.<fieldKey>`; the job's own status has an empty field key. */
  revs: string;
  /** The device that submitted the present round. */
  submittedFrom: string | null;
  /** How far that device's clock was behind the server's. */
  clockOffsetMs: number;
  /** JSON: ids of earlier assignees, whose late work is still taken in. */
  formerAssignees: string;
  createdBy: string | null;
  createdAt: number;
  seq: number;
  /** `seq` at the last change that concerned supervisors, so that their pulls skip everything else. */
  reviewSeq: number | null;
};

export type LateWorkRow = {
  id: string;
  jobId: string;
  authorId: string;
  reason: 'reassigned' | 'cancelled' | 'in_review';
  /** JSON: `StoredAnswers`. */
  answers: string;
  submittedAt: number | null;
  state: 'open' | 'sent' | 'dismissed';
  updatedAt: number;
};

export type MediaRow = PulledMedia & { storedAt: number | null };

export type DecisionRow = QcDecision & {
  /** `held` waits for its round, after a restore; `superseded` came second. */
  outcome: 'applied' | 'held' | 'superseded';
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

export type Tables = {
  meta: { key: string; value: string };
  change_counter: { value: number };
  departures: { audience: string; tableName: string; recordId: string; seq: number };
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    deviceId: string | null;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
  };
  sign_in_codes: { linkHash: string; codeHash: string; userId: string; tries: number; createdAt: number };
  regions: Region & { seq: number };
  outlets: OutletRow;
  equipment: EquipmentRow;
  form_templates: FormTemplate & { publishedAt: number; seq: number };
  jobs: JobRow;
  late_work: LateWorkRow;
  media_items: MediaRow;
  upload_parts: { mediaId: string; offset: number; length: number; bytes: Uint8Array; receivedAt: number };
  qc_decisions: DecisionRow;
  audit_log: AuditRow;
  audit_chains: { chain: string; length: number; hash: string };
};

export type Db = Kysely<Tables>;

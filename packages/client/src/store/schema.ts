import type { Job, Records } from '@field-service/domain';
import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb/Schema/index.js';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';

/** 1 once the record has left the user's scope. It is purged when nothing of it waits to be sent. */
type Hideable = { hidden: number };

export type LocalJob = Job & Hideable & { deviceId: string | null; rev: number | null };

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** A file on this phone, under the id of its media item or document. */
export type LocalFile = {
  id: string;
  name: string;
  sizeBytes: number;
  /** Null for a copy that was downloaded. */
  uploadState: UploadState | null;
  /** 1 once no answer lists it: it still goes, last, but its job does not wait for it. */
  unlisted: number;
  failures: number;
  nextTryAt: number;
  /** The error code of the last failure. */
  problem: string | null;
};

/** What the server said against a pushed unit. With `stored` it is only news, kept until dismissed. */
export type Refusal = {
  id: string;
  unitTable: string;
  unitId: string;
  subject: string;
  error: string;
  message: string;
  stored: number;
};

export type Rows = Omit<Records, 'jobs' | 'outlets' | 'equipment' | 'regions'> & {
  jobs: LocalJob;
  outlets: Records['outlets'] & Hideable;
  equipment: Records['equipment'] & Hideable;
  regions: Records['regions'] & Hideable;
  files: LocalFile;
  refusals: Refusal;
};
export type LocalTable = keyof Rows;

/** Their rows are never dirty, so they never travel. */
export const PHONE_ONLY: ReadonlySet<string> = new Set<LocalTable>(['files', 'refusals']);

type Column = Omit<ColumnSchema, 'name'>;
const text: Column = { type: 'string' };
const number: Column = { type: 'number' };
const maybe = (column: Column): Column => ({ ...column, isOptional: true });
const indexed = (column: Column): Column => ({ ...column, isIndexed: true });

const reviewed = {
  outletId: indexed(text),
  regionId: text,
  status: text,
  round: number,
  frozenRound: number,
  submittedAt: maybe(number),
  queuedAt: maybe(number),
  decidedAt: maybe(number),
  qcRemark: maybe(text),
  problem: maybe(text),
  updatedAt: number,
  deviceId: maybe(text),
  rev: maybe(number),
  hidden: number,
};

const COLUMNS: { [Name in LocalTable]: Record<Exclude<keyof Rows[Name], 'id'>, Column> } = {
  regions: { name: text, hidden: number },
  outlets: {
    name: text,
    code: text,
    regionId: text,
    lat: maybe(number),
    lng: maybe(number),
    addressText: text,
    hidden: number,
  },
  equipment: { outletId: indexed(maybe(text)), serial: maybe(text), model: text, status: text, hidden: number },
  form_templates: { jobType: text, version: number, steps: text },
  jobs: {
    ...reviewed,
    jobType: text,
    equipmentId: maybe(text),
    assigneeId: text,
    assigneeName: text,
    templateId: text,
    templateVersion: number,
    scheduledDate: text,
    firstRound: number,
    currentStep: number,
    flags: text,
    fieldNotes: text,
    returnedAnswers: maybe(text),
  },
  answers: {
    jobId: indexed(text),
    fieldKey: text,
    value: text,
    round: number,
    deviceId: text,
    rev: number,
    updatedAt: number,
  },
  media_items: {
    ownerId: text,
    jobId: indexed(maybe(text)),
    submissionId: maybe(text),
    conversationId: maybe(text),
    fieldKey: text,
    kind: text,
    mime: text,
    sizeBytes: number,
    sha256: text,
    capturedAt: number,
    lat: maybe(number),
    lng: maybe(number),
    durationS: maybe(number),
    remoteKey: text,
  },
  qc_decisions: {
    targetType: text,
    targetId: indexed(text),
    round: number,
    reviewerId: text,
    reviewerName: text,
    decision: text,
    remark: text,
    fieldNotes: text,
    decidedAt: number,
  },
  files: {
    name: text,
    sizeBytes: number,
    uploadState: indexed(maybe(text)),
    unlisted: number,
    failures: number,
    nextTryAt: number,
    problem: maybe(text),
  },
  refusals: { unitTable: text, unitId: text, subject: text, error: text, message: text, stored: number },
};

export const TABLES = Object.keys(COLUMNS) as LocalTable[];

/** Tables whose rows a pulled deletion hides. The others live and die with their job. */
export const HIDEABLE = TABLES.filter((table) => 'hidden' in COLUMNS[table]);

export const schema = appSchema({
  version: 1,
  tables: TABLES.map((name) =>
    tableSchema({
      name,
      columns: Object.entries<Column>(COLUMNS[name]).map(([column, kind]) => ({ name: column, ...kind })),
    }),
  ),
});

/** A change to a released schema raises its version and adds its steps here. */
export const migrations = schemaMigrations({ migrations: [] });

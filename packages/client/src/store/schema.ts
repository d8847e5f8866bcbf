import type { Conversation, MaterialSubmission, Message, Records, ReferenceDocument } from '@field-service/domain';
import { appSchema, type ColumnSchema, tableSchema } from '@nozbe/watermelondb/Schema/index.js';
import { addColumns, createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';

/** 1 once the record has left the user's scope. It is purged when nothing of it waits to be sent. */
type Hideable = { hidden: number };

/** The stamp of this phone's last edit. */
type Stamped = { deviceId: string | null; rev: number | null };

/** `clockErrorMs` is the furthest that the phone's clock was seen to have gone back during this round. */
export type LocalJob = Records['jobs'] & Hideable & Stamped & { clockErrorMs: number | null };
export type LocalMaterials = MaterialSubmission & Hideable & Stamped;

/** Until the server has given it a position, a message waits in the order of `localOrder`. */
export type LocalMessage = Omit<Message, 'position'> & {
  position: number | null;
  localOrder: number;
  problem: string | null;
};

export type MonitoredEvent = { id: string; name: 'job_submitted' | 'sync_failed' | 'qc_decided'; at: number };

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** A file on this phone. It has the id of its media item or document, unless it is a thumbnail of that. */
export type LocalFile = {
  id: string;
  recordId: string;
  /** 1 if the phone lacks the bytes, and only has to ask a restored server whether it still has them. */
  absent: number;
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
  /** The exact cause, by which the app words it. Null in a row that 0.1.0 stored. */
  reason: string | null;
  /** JSON: the values that its wording needs. */
  detail: string | null;
  message: string;
  stored: number;
};

export type Rows = Pick<Records, 'form_templates' | 'answers' | 'media_items' | 'qc_decisions' | 'material_names'> & {
  jobs: LocalJob;
  material_submissions: LocalMaterials;
  /** `readUpTo` is the position of the last message that the user has seen. */
  conversations: Conversation & Hideable & { readUpTo: number };
  messages: LocalMessage;
  documents: ReferenceDocument & Hideable;
  events: MonitoredEvent;
  outlets: Records['outlets'] & Hideable;
  equipment: Records['equipment'] & Hideable;
  regions: Records['regions'] & Hideable;
  files: LocalFile;
  refusals: Refusal;
  /** Words that are typed but not yet sent. `recordId` is the job, materials or conversation that they are for. */
  typing: { id: string; recordId: string; text: string; typedAt: number };
};
export type LocalTable = keyof Rows;

export const PHONE_ONLY: ReadonlySet<string> = new Set<LocalTable>(['files', 'refusals', 'events', 'typing']);

/** Their rows are never dirty. Messages go out one by one through the chat, which keeps their order. */
export const NEVER_PUSHED: ReadonlySet<string> = new Set([...PHONE_ONLY, 'conversations', 'messages']);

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
    accuracyM: maybe(number),
    addressText: text,
    seal: maybe(text),
    visits: text,
    hidden: number,
  },
  equipment: {
    outletId: indexed(maybe(text)),
    serial: maybe(text),
    model: text,
    seal: maybe(text),
    status: text,
    visits: text,
    hidden: number,
  },
  form_templates: { jobType: text, version: number, steps: text, seal: maybe(text) },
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
    effect: maybe(text),
    faults: maybe(text),
    clockErrorMs: maybe(number),
    seal: maybe(text),
  },
  material_submissions: {
    ...reviewed,
    jobId: maybe(text),
    submitterId: text,
    submitterName: text,
    lines: text,
    note: text,
    photoId: maybe(text),
  },
  material_names: { name: text, unit: text },
  conversations: { jobId: maybe(text), jobType: maybe(text), title: text, readUpTo: number, hidden: number },
  messages: {
    conversationId: indexed(text),
    authorId: text,
    authorName: text,
    text: maybe(text),
    voiceMediaKey: maybe(text),
    voiceId: maybe(text),
    voiceBytes: maybe(number),
    durationS: maybe(number),
    sentAt: number,
    position: indexed(maybe(number)),
    localOrder: number,
    aboutTitle: maybe(text),
    aboutJobType: maybe(text),
    problem: maybe(text),
  },
  documents: { title: text, mime: text, remoteKey: text, sizeBytes: number, jobTypes: text, hidden: number },
  events: { name: text, at: number },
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
    movePin: number,
    submission: maybe(text),
    seal: maybe(text),
  },
  files: {
    name: text,
    recordId: text,
    absent: number,
    sizeBytes: number,
    uploadState: indexed(maybe(text)),
    unlisted: number,
    failures: number,
    nextTryAt: number,
    problem: maybe(text),
  },
  refusals: {
    unitTable: text,
    unitId: text,
    subject: text,
    error: text,
    reason: maybe(text),
    detail: maybe(text),
    message: text,
    stored: number,
  },
  typing: { recordId: text, text, typedAt: number },
};

export const TABLES = Object.keys(COLUMNS) as LocalTable[];

/** Tables whose rows a pulled deletion hides. The others live and die with their job. */
export const HIDEABLE = TABLES.filter((table) => 'hidden' in COLUMNS[table]);

const columnsOf = (table: LocalTable): ColumnSchema[] =>
  Object.entries<Column>(COLUMNS[table]).map(([name, kind]) => ({ name, ...kind }));

export const schema = appSchema({
  version: 2,
  tables: TABLES.map((name) => tableSchema({ name, columns: columnsOf(name) })),
});

const added = <Name extends LocalTable>(table: Name, ...names: (keyof Rows[Name])[]): ReturnType<typeof addColumns> =>
  addColumns({ table, columns: columnsOf(table).filter(({ name }) => names.includes(name as keyof Rows[Name])) });

/** A change to a released schema raises its version and adds its steps here. */
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        createTable({ name: 'typing', columns: columnsOf('typing') }),
        added('refusals', 'reason', 'detail'),
        added('jobs', 'faults', 'clockErrorMs'),
        added('outlets', 'accuracyM', 'seal'),
        added('equipment', 'seal'),
        added('messages', 'aboutTitle', 'aboutJobType'),
        added('qc_decisions', 'submission', 'seal'),
      ],
    },
  ],
});

/** Work as it begins on this phone. */
export const UNREVIEWED = {
  status: 'draft',
  round: 1,
  frozenRound: 0,
  submittedAt: null,
  queuedAt: null,
  decidedAt: null,
  qcRemark: null,
  problem: null,
  hidden: 0,
} as const;

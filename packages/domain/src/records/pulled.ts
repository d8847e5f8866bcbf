// The records that the server sends to phones. Columns marked JSON hold JSON text.

import type { Message } from '../api/messages.ts';
import type { Wording } from '../forms/template.ts';
import type { Progress } from '../work/status.ts';
import type { EquipmentStatus, JobType, Role } from './basics.ts';
import type { MediaItem } from './media.ts';
import type { Answer } from './pushed.ts';

export type User = { id: string; email: string; name: string; role: Role; regionIds: string[]; locale: string };

export type Region = { id: string; name: string };

export type Outlet = {
  id: string;
  name: string;
  code: string;
  regionId: string;
  lat: number | null;
  lng: number | null;
  addressText: string;
};

export type Equipment = {
  id: string;
  outletId: string | null;
  serial: string | null;
  model: string;
  status: EquipmentStatus;
};

export type FormTemplate = {
  id: string;
  jobType: JobType;
  version: number;
  /** JSON: `Step[]`. */
  steps: string;
};

/** The columns of anything that goes through QC. */
export type Reviewed = Progress & {
  id: string;
  outletId: string;
  regionId: string;
  submittedAt: number | null;
  /** When the last frozen round entered the QC Queue. */
  queuedAt: number | null;
  /** When it was last approved, returned or cancelled. */
  decidedAt: number | null;
  qcRemark: string | null;
  /** Why the server kept a submission as a draft. */
  problem: string | null;
  updatedAt: number;
};

export type Job = Reviewed & {
  jobType: JobType;
  equipmentId: string | null;
  assigneeId: string;
  assigneeName: string;
  templateId: string;
  templateVersion: number;
  scheduledDate: string;
  /** The round in which the present assignee took over; earlier answers are not part of this job's form. */
  firstRound: number;
  /** The template step last edited, from 0. */
  currentStep: number;
  /** JSON: `SubmissionFault[]`, which are `problem` as codes. They count only while that is set. */
  faults: string | null;
  /** JSON: `Flag[]`. */
  flags: string;
  /** JSON: `FieldNotes` of the last return. */
  fieldNotes: string;
  /** JSON: `Answers` as they were when last returned, or null. */
  returnedAnswers: string | null;
  /** JSON: `EffectSummary`, what approval will do or did to the equipment; null before QC. */
  effect: string | null;
};

/** `code` is a `FaultCode`, or `wrong_file` for a file that was not captured for its field. */
export type SubmissionFault = { fieldKey: string; code: string; limit?: number };

export type QcDecision = {
  id: string;
  targetType: 'job' | 'material';
  targetId: string;
  round: number;
  reviewerId: string;
  reviewerName: string;
  decision: 'approved' | 'returned';
  remark: string;
  /** JSON: `FieldNotes`. */
  fieldNotes: string;
  movePin: 0 | 1;
  /** Which submission the reviewer saw; null if their app did not say. */
  submission: string | null;
  decidedAt: number;
};

export type PulledMedia = MediaItem & { ownerId: string; remoteKey: string };

export type MaterialSubmission = Reviewed & {
  jobId: string | null;
  submitterId: string;
  submitterName: string;
  /** JSON: `MaterialLine[]`. */
  lines: string;
  note: string;
  photoId: string | null;
};

/** A name and unit from an approved submission, offered to everyone so that spellings agree. */
export type MaterialName = { id: string; name: string; unit: string };

export type Conversation = { id: string; jobId: string | null; jobType: JobType | null; title: string };

export type ReferenceDocument = {
  id: string;
  title: string;
  mime: string;
  remoteKey: string;
  sizeBytes: number;
  /** JSON: the `JobType[]` that it is linked to. */
  jobTypes: string;
};

/** What everyone in a region may know of an approved visit. */
export type PastVisit = { jobId: string; at: number; jobType: JobType; result: Wording | null };

/** JSON: the latest `PastVisit[]`, newest first. */
type Visited = { visits: string };

/** The server's signature, by which it recognises a record that a restore has lost. */
type Sealed = { seal: string | null };

/** A decision that was waiting after a restore and did not stand. `at` is the counter's value when it was settled. */
export type LostDecision = { id: string; at: number; subject: string; reason: string; detail: string };

export type Records = {
  regions: Region;
  /** `accuracyM` is that of a pin which was captured in the field. Outlets and units are sealed when they come with work. */
  outlets: Outlet & Visited & Sealed & { accuracyM: number | null };
  equipment: Equipment & Visited & Sealed;
  form_templates: FormTemplate & Sealed;
  jobs: Job & Sealed;
  answers: Answer;
  material_submissions: MaterialSubmission & Pick<Answer, 'deviceId' | 'rev'>;
  material_names: MaterialName;
  media_items: PulledMedia;
  qc_decisions: QcDecision & Sealed;
  lost_decisions: LostDecision;
  conversations: Conversation;
  messages: Message;
  documents: ReferenceDocument;
};
export type Table = keyof Records;

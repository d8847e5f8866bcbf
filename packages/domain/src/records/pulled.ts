// The records that the server sends to phones. Columns marked JSON hold JSON text.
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
  /** JSON: `Flag[]`. */
  flags: string;
  /** JSON: `FieldNotes` of the last return. */
  fieldNotes: string;
  /** JSON: `Answers` as they were when last returned, or null. */
  returnedAnswers: string | null;
};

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
  decidedAt: number;
};

export type PulledMedia = MediaItem & { ownerId: string; remoteKey: string };

export type Records = {
  regions: Region;
  outlets: Outlet;
  equipment: Equipment;
  form_templates: FormTemplate;
  jobs: Job;
  answers: Answer;
  media_items: PulledMedia;
  qc_decisions: QcDecision;
};
export type Table = keyof Records;

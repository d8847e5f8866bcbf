// What each occasion would erase, as SQL conditions. `erase.ts` holds back whatever the server has not confirmed.
import { DAY, KEEP_DECIDED_MS, KEEP_MESSAGES_MS, type Role } from '@field-service/domain';
import type { LocalTable } from '../store/schema.ts';

/** Rules run in order, and each sees the tables as the earlier ones leave them. */
export type Rule = [table: LocalTable, where: string, ...values: string[]];

/** Work can leave a phone and come back, as it does after a restore, so what was typed for it outlasts it a while. */
const KEEP_TYPING_MS = 7 * DAY;

const WORK_IDS = 'select id from jobs union all select id from material_submissions';
const CLIP_IDS = 'select voiceId from messages where voiceId is not null';
const OWN_REGIONS = 'select id from regions where not hidden';

/** Rows whose job, materials or messages have gone. */
const LEFT_BEHIND: Rule[] = [
  ['answers', 'jobId not in (select id from jobs)'],
  ['qc_decisions', `targetId not in (${WORK_IDS})`],
  [
    'media_items',
    `case when conversationId is null then coalesce(jobId, submissionId) not in (${WORK_IDS}) else id not in (${CLIP_IDS}) end`,
  ],
  ['conversations', 'id not in (select conversationId from messages)'],
];

/** An earlier photo that a flag shows belongs to no record here, so it stays while its job waits for review. */
const UNNAMED_FILES: Rule = [
  'files',
  `recordId not in (select id from media_items union all select id from documents union all ${CLIP_IDS})
     and not exists (select 1 from jobs where status = 'submitted' and instr(flags, recordId))`,
];

/** What has left the user's scope or grown old. Work may bring an outlet or unit from elsewhere, which goes with it. */
export function afterSync(role: Role, now: number): Rule[] {
  const decided = role === 'technician' ? "('approved', 'cancelled')" : "('approved', 'returned')";
  const over = `hidden or (status in ${decided} and decidedAt < ${now - KEEP_DECIDED_MS[role]})`;
  return [
    ['jobs', over],
    ['material_submissions', over],
    [
      'messages',
      `conversationId in (select id from conversations where hidden)
         or (position < ${now - KEEP_MESSAGES_MS} and conversationId not in (select 'job.' || id from jobs))`,
    ],
    ...LEFT_BEHIND,
    [
      'equipment',
      `hidden or coalesce(outletId, '') not in (select id from outlets where not hidden and regionId in (${OWN_REGIONS}))`,
    ],
    ['outlets', `hidden or regionId not in (${OWN_REGIONS})`],
    ['regions', 'hidden'],
    ['documents', 'hidden'],
    // Operations have sent the late work to QC, so there is nothing left to ask them for.
    [
      'refusals',
      `stored and reason in ('reassigned', 'cancelled', 'left_region')
         and unitId in (select id from jobs where status in ('submitted', 'approved') and frozenRound = round and not hidden)`,
    ],
    [
      'typing',
      `typedAt < ${now - KEEP_TYPING_MS} and recordId not like 'general.%'
         and recordId not in (${WORK_IDS} union all select 'job.' || id from jobs union all select id from conversations)`,
    ],
    UNNAMED_FILES,
  ];
}

/** Everything but the user's unsent typing, and notices that they have yet to dismiss. */
export const ON_SIGN_OUT: Rule[] = [
  ['jobs', 'true'],
  ['material_submissions', 'true'],
  ['messages', 'true'],
  ...LEFT_BEHIND,
  ['equipment', 'true'],
  ['outlets', 'true'],
  ['regions', 'true'],
  ['documents', 'true'],
  ['material_names', 'true'],
  UNNAMED_FILES,
];

/** The files of work that is still open must show offline. */
export const SPARE_FILES = `recordId not in (
  select media_items.id from media_items
    left join jobs on jobs.id = media_items.jobId left join material_submissions as sheet on sheet.id = submissionId
  where coalesce(jobs.status, sheet.status) in ('draft', 'returned'))`;
